// Chooses the fixes that become points. Whether to keep one rests on saved state alone, so a fix
// that changes nothing needs no write. Only a turn is picked from the fixes that were passed over.
import { lastOf, median } from '../lists';
import { withoutMisdated } from './deliveriesToFixes';
import { freezesAtSpeed } from './frozenSpells';
import {
  CLEAR_M,
  FAST_MPS,
  isBeyondNoise,
  isElsewhere,
  isRepeat,
  isRough,
  isStepApart,
  OUTDOORS_M,
  paceBetween,
  secondsBetween,
  SIGHTING_S,
  SILENCE_S,
} from './geometry';
import { turnBetween } from './turns';

/** Caps a straight drive at 800 points an hour, yet keeps every fix of an uneven 5 s cadence. */
const INTERVAL_S = 4.5;
/** On foot, quicker steps mostly add up noise, and a later one is drift after a halt. */
const ON_FOOT_S = { least: 25, most: 75 };
/** After a move, the next fix this much later is kept, to show whether the phone stayed there. */
const WITNESS_S = 14;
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

/** Unlike the last point, the middle of the recent ones stays put while fixes scatter. */
function middleOf(points) {
  const [{ lon: meridian, accuracy }] = points;
  const eastward = ({ lon }) => ((lon - meridian + 540) % 360) - 180;
  return {
    lat: median(points.map(({ lat }) => lat)),
    lon: meridian + median(points.map(eastward)),
    accuracy,
  };
}

function isWorthKeeping({ recent }, fix) {
  const usable = recent.filter((point) => !isRough(point)).reverse();
  const [last, before] = usable;
  if (!last) return true;
  const seconds = secondsBetween(last, fix);
  if (seconds < INTERVAL_S) return false;
  if (!isStepApart(last, fix))
    return Boolean(before) && isElsewhere(before, last) && seconds >= WITNESS_S;
  // A walker who turns back passes the middle too, but in a signal that shows it.
  const mayBeScatter =
    !isElsewhere(last, fix) && (fix.accuracy >= CLEAR_M || seconds < ON_FOOT_S.least);
  if (mayBeScatter && !isBeyondNoise(middleOf(usable), fix)) return false;
  if (isBeyondNoise(last, fix)) return true;
  if (!before || !isStepApart(before, last)) return false;
  if (paceBetween(last, fix) >= FAST_MPS) return true;
  return seconds >= ON_FOOT_S.least && seconds <= ON_FOOT_S.most && fix.accuracy <= OUTDOORS_M;
}

const isReplayed = (thinner, fix) => isRepeat(thinner.seen, fix) || repeatsRecent(thinner, fix);

/** A fix that becomes no point is still saved now and then, as the newest sighting. */
export const isSighting = (thinner, fix) =>
  secondsBetween(thinner.seen, fix) >= SIGHTING_S && !isReplayed(thinner, fix);

/**
 * Returns the new points: the fix or none, after the last sighting or a turn among the `passed`
 * fixes. The final fix is always kept.
 */
export function thin(thinner, fix, { isFinal, passed }) {
  const { recent, seen } = thinner;
  if (!seen) return [fix];
  const last = lastOf(recent);
  const isDue = secondsBetween(seen, fix) >= SIGHTING_S;
  const isStale = secondsBetween(last, fix) >= STILL_INTERVAL_S;

  const stuck = lastOf(passed);
  if (stuck && !isFinal && freezesAtSpeed([...recent, stuck], fix)) return [stuck];
  if (isReplayed(thinner, fix)) {
    // Kept now and then, to show how long the phone went on claiming that place.
    const isKept = isStale || isFinal || (isDue && freezesAtSpeed(recent, fix));
    return isKept ? keep(thinner, fix, true) : [];
  }
  const hasMoved = isRough(fix) ? isDue && isBeyondNoise(last, fix) : isWorthKeeping(thinner, fix);
  const turn = hasMoved && !isRough(fix) && turnBetween(last, passed, fix);
  // A fix too close to the turn could not be counted, and would take the place of one that can.
  if (turn) return isFinal || isStepApart(turn, fix) ? [turn, fix] : [turn];
  const thaws = recent.length > 1 && isRepeat(last, recent[recent.length - 2]);
  const isKept = hasMoved || isFinal || thaws || (isDue && isStale);
  return isKept ? keep(thinner, fix, isBeyondNoise(seen, fix)) : [];
}

/** Without the sighting before it, a jump after a long rest would look like a slow trip. */
const keep = ({ recent, seen }, fix, needsSighting) =>
  needsSighting && seen.t > lastOf(recent).t ? [seen, fix] : [fix];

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
      !after || secondsBetween(fix, after) >= (isBeyondNoise(fix, after) ? INTERVAL_S : WITNESS_S);
    const isStale = last && secondsBetween(last, fix) > STILL_INTERVAL_S + SILENCE_S;
    if (isStale || !last || (hasRoom && isWorthKeeping(thinner, fix))) {
      const added = keep(thinner, fix, Boolean(last) && isBeyondNoise(thinner.seen, fix));
      thinner = added.reduce(afterPoint, thinner);
      kept.push(...added);
    } else {
      thinner = { ...thinner, seen: fix };
    }
  }
  return kept;
}
