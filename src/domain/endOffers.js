// The ends that a shift's log observed, for a worker who did not tap Stop in time.
import { dayOf } from './calendar';
import { groupRuns, lastOf, sumOf } from './lists';
import { isTooLong } from './shiftTimes';
import { clockMinutesBetween, startOfClockMinute } from './time';
import { shiftTime } from './tracking/shiftTime';
import { quietSpellsOf } from './tracking/signOfLife';
import { withStays } from './trips/dayLines';
import { measureShift } from './trips/measurement';
import { SLIVER_M } from './trips/tripChoices';
import { wallOf } from './zones';

/** The wait between a longer walk and a drive may be where the shift ended. */
const WALK_TO_CAR_M = 1000;

/** A few steps, a shuffle in a queue or the walk to the car are one departure with what follows. */
const leadsInto = (move, [next]) =>
  next.stay.isHalt &&
  sumOf(move, 'metres') <
    (lastOf(move).mode === 'foot' && next.mode === 'vehicle' ? WALK_TO_CAR_M : SLIVER_M);

/** Each departure has the `stay` that it ends, and the time `until` which its travel lasted. */
function departuresIn(measurement, startAt) {
  const parts = withStays(measurement, startAt).flatMap((trip) => trip.parts);
  const moves = groupRuns(parts, (_, next) => !next.setOffAt && next.stay.isHalt);
  const seen = moves.filter(([first]) => first.setOffAt);
  return groupRuns(seen, leadsInto).map((some) => {
    const [[{ stay }]] = some;
    const [{ setOffAt }] = some.find((move) => sumOf(move, 'metres') >= SLIVER_M) ?? some[0];
    const isFolded = stay.isHalt && !stay.isAtStart && !stay.isTurn;
    return { at: setOffAt, until: lastOf(lastOf(some)).to, stay, isFolded };
  });
}

/** Each day has one, so that a tap on the morning after does not hide the true one. */
const lastActivitiesOf = (times, zone) =>
  groupRuns(times, (a, b) => dayOf(wallOf(a, zone)) === dayOf(wallOf(b, zone))).map((day) => ({
    at: lastOf(day),
    reason: 'lastActivity',
  }));

/** Work that was logged after the last fix is the later sign. */
const lastSignsOf = (life, times) =>
  quietSpellsOf(life).map(({ from, to }) => ({
    at: times.findLast((at) => at > from && at < to) ?? from,
    reason: 'lastSign',
  }));

export const activitiesAfter = (activities, endAt) =>
  activities.filter(({ at }) => clockMinutesBetween(endAt, at) > 0).length;

/**
 * Returns `{ at, leftOutside }` with a `reason` or a `stay`, latest first and none after `until`.
 * `leftOutside` counts the activities after it. `presents` are offers for a clock that was changed.
 */
export function endOffers(
  { startAt, zone },
  { measurement, life, activities, until, presents = [] },
) {
  const times = activities.map(({ at }) => at).sort((a, b) => a - b);
  const isPossible = ({ at }) =>
    clockMinutesBetween(startAt, at) > 0 && at <= until && !isTooLong(startAt, at);
  return [
    ...presents,
    ...departuresIn(measurement, startAt),
    ...lastActivitiesOf(times, zone),
    ...lastSignsOf(life, times),
  ]
    .sort((a, b) => Boolean(a.isFolded) - Boolean(b.isFolded))
    .filter(isPossible)
    .filter(({ at }, i, all) => all.findIndex((one) => !clockMinutesBetween(one.at, at)) === i)
    .map((offer) => ({ ...offer, leftOutside: activitiesAfter(activities, offer.at) }))
    .sort((a, b) => b.at - a.at);
}

export function endsUpToNow({ shift, track, activities }, phoneTime) {
  const now = shiftTime(track, phoneTime);
  const presents =
    now === phoneTime
      ? []
      : [
          { at: now, reason: 'oldClock' },
          { at: phoneTime, reason: 'phoneClock' },
        ];
  return endOffers(shift, {
    measurement: measureShift(shift, track),
    life: track.life,
    activities,
    presents,
    until: Math.max(now, phoneTime),
  });
}

export const earlierEnds = ({ startAt, endAt, activities }, { zone, measurement, life }) =>
  endOffers(
    { startAt, zone },
    { measurement, life, activities, until: startOfClockMinute(endAt) - 1 },
  );

/** Finds the offer that ends a shift where the last parts of `trip`, all switched off, began. */
export function offerBeforeOffParts(offers, { parts }) {
  const firstOff = parts[parts.findLastIndex(({ isOn }) => isOn) + 1];
  return (
    firstOff && offers.find(({ at, until }) => at <= firstOff.setOffAt && firstOff.to <= until)
  );
}
