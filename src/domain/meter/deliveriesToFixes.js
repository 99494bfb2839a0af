// Sorts fixes as they were delivered into the new and the late, and drops the misdated.
import { byTime, lastOf } from '../lists';
import {
  driftMetres,
  isValidFix,
  metresBetween,
  PACE_MARGIN,
  paceBetween,
  secondsBetween,
  SILENCE_S,
} from './geometry';
import { lastSeenAt } from './meter';

/** Batches overtake each other by less than this, and two clocks differ by more. */
const FAR_EARLIER_S = 120;
/** Room for the worker to have set off since the newest fix. */
const SETTING_OFF_MPS = 5;

/**
 * Fixes dated far earlier are misdated if they fill the time between two current ones, and begin
 * where the phone is now. A late batch is longer than that, or lies back along the way.
 */
function isMisdated(group, [before, newest], nextAt) {
  const seconds = (nextAt - newest.t) / 1000;
  const span = Math.abs(secondsBetween(group[0], lastOf(group)));
  const pace = before.t < newest.t ? paceBetween(before, newest) : 0;
  const reach = driftMetres(newest, group[0]) + (PACE_MARGIN * pace + SETTING_OFF_MPS) * seconds;
  return span <= seconds && seconds <= 2 * SILENCE_S && metresBetween(newest, group[0]) <= reach;
}

function withoutMisdated({ recent, seen }, fixes, now) {
  const dated = [];
  let pair = seen ? [recent.findLast(({ t }) => t < seen.t) ?? seen, seen] : null;
  let group = [];
  const endGroup = (nextAt) => {
    if (group.length > 0 && !isMisdated(group, pair, nextAt)) group.forEach((f) => dated.push(f));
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
export function sortFixes(meter, delivered, now) {
  const fixes = withoutMisdated(meter.thinner, delivered.filter(isValidFix), now)
    .sort(byTime)
    .filter((fix, i, all) => fix.t !== all[i - 1]?.t);
  const seenAt = lastSeenAt(meter);
  return {
    current: fixes.filter(({ t }) => t > seenAt),
    late: fixes.filter(({ t }) => t < seenAt),
  };
}
