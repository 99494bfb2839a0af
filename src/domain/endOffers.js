// The ends that a shift's log supports, for a worker who did not tap Stop in time.
import { isTooLong } from './shiftTimes';
import { clockMinutesBetween, MINUTE } from './time';

const MOST_SET_OFFS = 3;

/**
 * Returns `{ at, reason }`, latest first. None comes before logged work or after `until`. `lastFixAt`
 * is given where tracking went quiet, and `oldClockAt` and `phoneClockAt` where the clock was changed.
 */
export function endOffers(
  { startAt },
  { trips, activities, until, lastFixAt, oldClockAt, phoneClockAt },
) {
  const lastWorkAt = Math.max(startAt, ...activities.map(({ at }) => at));
  const isPossible = ({ at }) =>
    clockMinutesBetween(startAt, at) > 0 &&
    at >= lastWorkAt &&
    at <= until &&
    !isTooLong(startAt, at);

  const drives = trips.filter(({ mode }) => mode === 'vehicle');
  const setOffs = drives
    .map(({ from }, i) => ({ at: from, reason: i === drives.length - 1 ? 'lastSetOff' : 'setOff' }))
    .filter(isPossible);
  return [
    { at: oldClockAt, reason: 'oldClock' },
    { at: phoneClockAt, reason: 'phoneClock' },
    { at: lastFixAt, reason: 'lastSign' },
    ...setOffs.slice(-MOST_SET_OFFS),
    { at: lastWorkAt, reason: 'lastActivity' },
  ]
    .filter((offer) => offer.at && isPossible(offer))
    .filter(({ at }, i, all) => all.findIndex((one) => !clockMinutesBetween(one.at, at)) === i)
    .sort((a, b) => b.at - a.at);
}

/** For a shift's form. An end that is hardly earlier than its own is not worth offering. */
export const earlierEnds = (values, trips) =>
  endOffers(values, { trips, activities: values.activities, until: values.endAt - 2 * MINUTE });
