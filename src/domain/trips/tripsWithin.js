// Cuts a meter's trips down to the part that lies between a shift's times.
import { sum } from '../lists';
import { LEAST_DOUBT_M } from '../meter';
import { cutTo, MINUTE, overlaps, startOfClockMinute } from '../time';

/** Less than this left of a trip is no trip. */
const LEAST_TRIP_M = 10;

function shareWithin(span, times) {
  const { from, to } = cutTo(span, times);
  return from < to ? (to - from) / (span.to - span.from) : 0;
}

function shareSeenWithin(trip, times) {
  if (trip.from >= times.from && trip.to <= times.to) return 1;
  const inside = trip.byMinute.map((metres, i) => {
    const from = startOfClockMinute(trip.from) + i * MINUTE;
    return metres && metres * shareWithin(cutTo({ from, to: from + MINUTE }, trip), times);
  });
  return sum(inside) / (sum(trip.byMinute) || 1);
}

/** A silence with a stay in it is not shared out: its trip was made on one side of the time. */
const isUndatable = (gap, times) => !gap.isTimed && shareWithin(gap, times) < 1;

/** `whole` keeps the uncut times, by which a trip is known whatever the shift's times. */
const lineOf = (span, times, fields) => ({
  ...cutTo(span, times),
  whole: { from: span.from, to: span.to },
  straightMetres: 0,
  ...fields,
});

function cutTrip(trip, times) {
  const seen = trip.metres - sum(trip.gaps.map(({ metres }) => metres));
  const straightMetres = sum(
    trip.gaps.map((gap) => (isUndatable(gap, times) ? 0 : gap.metres * shareWithin(gap, times))),
  );
  const metres = seen * shareSeenWithin(trip, times) + straightMetres;
  return lineOf(trip, times, { mode: trip.mode, metres, straightMetres });
}

/** Returns the trips, and the doubts as trips of the mode "unconfirmed", in order. */
export function tripsWithin({ trips, doubts }, times) {
  const undatable = trips
    .flatMap(({ gaps }) => gaps)
    .filter((gap) => isUndatable(gap, times) && gap.metres >= LEAST_DOUBT_M)
    .map((gap) => ({ ...gap, reason: 'undated' }));
  const unconfirmed = [...doubts, ...undatable]
    .filter((doubt) => overlaps(doubt, times))
    .map(({ metres, reason, ...span }) =>
      lineOf(span, times, { mode: 'unconfirmed', metres, reason }),
    );
  return [...trips.map((trip) => cutTrip(trip, times)), ...unconfirmed]
    .filter(({ metres }) => metres >= LEAST_TRIP_M)
    .sort((a, b) => a.from - b.from);
}
