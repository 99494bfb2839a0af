// Chooses the fixes that become points. Every choice rests on saved state alone, so a fix that
// changes nothing needs no write, and a restart changes no result.
import { lastOf } from '../lists';
import { withoutMisdated } from './deliveriesToFixes';
import {
  FAST_MPS,
  isBeyondNoise,
  isElsewhere,
  isRepeat,
  isRough,
  isStepApart,
  paceBetween,
  secondsBetween,
  SILENCE_S,
} from './geometry';

/** Caps travel at 800 points an hour, yet keeps every fix of an uneven 5 s cadence. */
const INTERVAL_S = 4.5;
/** On foot, quicker steps mostly add up noise, and a later one is drift after a halt. */
const ON_FOOT_S = { least: 25, most: 75 };
/** In worse accuracy, short steps are as likely to be drift. */
const OUTDOORS_M = 22;
/** After a move, the next fix this much later is kept, to show whether the phone stayed there. */
const WITNESS_S = 14;
/** A still phone's place is noted this often. It must be well under a silence. */
export const SIGHTING_S = 45;
/** A still phone leaves a point this often. */
const STILL_INTERVAL_S = 300;
/** A phone that replays an old position is recognised for this many points. */
export const REMEMBERED = 6;

/** `recent` are the newest points, and `seen` the newest sighting, which may be no point. */
export const newThinner = () => ({ recent: [], seen: null });

export const afterPoint = ({ recent }, point) => ({
  recent: [...recent.slice(1 - REMEMBERED), point],
  seen: point,
});

export const repeatsRecent = ({ recent }, fix) => recent.some((point) => isRepeat(point, fix));

function isWorthKeeping({ recent }, fix) {
  const [last, before] = recent.filter((point) => !isRough(point)).reverse();
  if (!last) return true;
  const seconds = secondsBetween(last, fix);
  if (isBeyondNoise(last, fix)) return seconds >= INTERVAL_S;
  if (!before || !isStepApart(before, last)) return false;
  if (!isStepApart(last, fix)) return isElsewhere(before, last) && seconds >= WITNESS_S;
  if (paceBetween(last, fix) >= FAST_MPS) return seconds >= INTERVAL_S;
  return seconds >= ON_FOOT_S.least && seconds <= ON_FOOT_S.most && fix.accuracy <= OUTDOORS_M;
}

/**
 * Returns the next thinner and the new points: none, the fix, or the last sighting and the fix.
 * The final fix is always kept. The thinner is the same object where nothing needs saving.
 */
export function thin(thinner, fix, isFinal) {
  const { recent, seen } = thinner;
  if (!seen) return { thinner: afterPoint(thinner, fix), points: [fix] };
  const last = lastOf(recent);
  const isDue = secondsBetween(seen, fix) >= SIGHTING_S;
  const isStale = secondsBetween(last, fix) >= STILL_INTERVAL_S;

  if (isRepeat(seen, fix) || repeatsRecent(thinner, fix)) {
    // Kept now and then, to show how long the phone went on claiming that place.
    return isStale || isFinal ? keep(thinner, fix, true) : { thinner, points: [] };
  }
  const hasMoved = isRough(fix) ? isDue && isBeyondNoise(last, fix) : isWorthKeeping(thinner, fix);
  if (hasMoved || isFinal || (isDue && isStale)) {
    return keep(thinner, fix, isBeyondNoise(seen, fix));
  }
  return { thinner: isDue ? { recent, seen: fix } : thinner, points: [] };
}

/** Without the sighting before it, a jump after a long rest would look like a slow trip. */
function keep(thinner, fix, needsSighting) {
  const { recent, seen } = thinner;
  const points = needsSighting && seen.t > lastOf(recent).t ? [seen, fix] : [fix];
  return { thinner: points.reduce(afterPoint, thinner), points };
}

/**
 * Chooses from fixes that came late, in order, those that fill a hole among the stored `points`
 * around them. A fix that was thinned out once is thinned out again.
 */
export function thinLate(points, fixes) {
  const kept = [];
  let thinner = newThinner();
  let next = 0;
  for (const fix of withoutMisdated(points, fixes).filter((late) => !isRough(late))) {
    while (points[next]?.t <= fix.t) thinner = afterPoint(thinner, points[next++]);
    const last = lastOf(thinner.recent);
    if (last?.t === fix.t || repeatsRecent(thinner, fix)) continue;
    const after = points[next];
    const hasRoom =
      !after || (secondsBetween(fix, after) >= INTERVAL_S && isBeyondNoise(fix, after));
    const isStale = last && secondsBetween(last, fix) > STILL_INTERVAL_S + SILENCE_S;
    if (isStale || !last || (hasRoom && isWorthKeeping(thinner, fix))) {
      const step = keep(thinner, fix, Boolean(last) && isBeyondNoise(thinner.seen, fix));
      thinner = step.thinner;
      kept.push(...step.points);
    } else {
      thinner = { ...thinner, seen: fix };
    }
  }
  return kept;
}
