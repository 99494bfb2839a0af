// Sorts fixes as they were delivered into the new and the late, and marks those that may be
// misdated.
import { byTime, lastOf } from '../lists';
import {
  driftMetres,
  isElsewhere,
  isValidFix,
  metresBetween,
  PACE_MARGIN,
  paceBetween,
  secondsBetween,
  SILENCE_S,
} from './geometry';

/** Two clocks that matter differ by more than this. */
const FAR_EARLIER_S = 120;
/** Room for the worker to have set off since the newest fix. */
const SETTING_OFF_MPS = 5;

/**
 * Fixes dated far earlier may be misdated if they fill the time between two current ones, and begin
 * where the phone is now. A late batch is longer than that, or lies back along the way.
 */
function mayBeMisdated(group, [before, newest], nextAt) {
  const seconds = (nextAt - newest.t) / 1000;
  const span = Math.abs(secondsBetween(group[0], lastOf(group)));
  const pace = before.t < newest.t ? paceBetween(before, newest) : 0;
  const reach = driftMetres(newest, group[0]) + (PACE_MARGIN * pace + SETTING_OFF_MPS) * seconds;
  return span <= seconds && seconds <= 2 * SILENCE_S && metresBetween(newest, group[0]) <= reach;
}

function withSuspicions({ recent, seen }, fixes, now) {
  const dated = [];
  let pair = seen ? [recent.findLast(({ t }) => t < seen.t) ?? seen, seen] : null;
  let group = [];
  const endGroup = (nextAt) => {
    const suspicion = group.length > 0 &&
      mayBeMisdated(group, pair, nextAt) && { first: group[0], newest: pair[1] };
    group.forEach((fix) => dated.push(suspicion ? { ...fix, suspicion } : fix));
    group = [];
  };
  for (const fix of fixes) {
    if (pair && secondsBetween(fix, pair[1]) > FAR_EARLIER_S) {
      group.push(fix);
      continue;
    }
    endGroup(Math.max(fix.t, pair?.[1].t ?? fix.t));
    dated.push(fix);
    if (!pair || fix.t > pair[1].t) pair = [pair?.[1] ?? fix, fix];
  }
  endGroup(now);
  return dated;
}

/** Both lists are valid and in order. Of several fixes with one time, the first delivered is kept. */
export function sortFixes({ thinner }, delivered, now) {
  const fixes = withSuspicions(thinner, delivered.filter(isValidFix), now)
    .sort(byTime)
    .filter((fix, i, all) => fix.t !== all[i - 1]?.t);
  const seenAt = thinner.seen?.t ?? -Infinity;
  return {
    current: fixes.filter(({ t, suspicion }) => t > seenAt && !suspicion),
    late: fixes.filter(({ t }) => t < seenAt),
  };
}

/**
 * A suspect is only late if it lies between the stored `points` of its time, or back towards them.
 */
export function withoutMisdated(points, late) {
  function fits({ first, newest }) {
    const after = points.find(({ t }) => t > first.t) ?? newest;
    const neighbours = [points.findLast(({ t }) => t <= first.t) ?? after, after];
    const metresTo = (point) => metresBetween(first, point);
    return (
      neighbours.every((point) => metresTo(point) < metresBetween(...neighbours)) ||
      neighbours.some((point) => isElsewhere(point, newest) && metresTo(point) < metresTo(newest))
    );
  }
  return late.flatMap(({ suspicion, ...fix }) => (!suspicion || fits(suspicion) ? [fix] : []));
}
