// Cuts a meter's trips down to what lies between a shift's times.
import { lastOf, sum } from '../lists';
import { NOTABLE_M } from '../meter';
import { cutTo, MINUTE, overlaps, startOfClockMinute } from '../time';

/** Less than this left of a trip is no trip. */
const LEAST_TRIP_M = 10;

function shareWithin(span, times) {
  const { from, to } = cutTo(span, times);
  return from < to ? (to - from) / (span.to - span.from) : 0;
}

function shareSeenWithin(leg, times) {
  if (leg.from >= times.from && leg.to <= times.to) return 1;
  const inside = leg.byMinute.map((metres, i) => {
    const from = startOfClockMinute(leg.from) + i * MINUTE;
    return metres && metres * shareWithin(cutTo({ from, to: from + MINUTE }, leg), times);
  });
  return sum(inside) / (sum(leg.byMinute) || 1);
}

export const gapsOf = (trips) =>
  trips.flatMap(({ parts }) => parts.flat()).filter(({ gap }) => gap);

export const silenceOf = ({ gap, to }) => ({ from: gap.from, to });

/** A silence with a stay in it is not shared out: its trip was made on one side of the time. */
const isUndatable = (leg, times) =>
  leg.gap?.isTimed === false && shareWithin(silenceOf(leg), times) < 1;

function metresWithin(leg, times) {
  if (isUndatable(leg, times)) return 0;
  return leg.metres * (leg.gap ? shareWithin(silenceOf(leg), times) : shareSeenWithin(leg, times));
}

/** `whole` keeps the uncut times, by which a trip is known whatever the shift's times. */
const lineOf = (span, times, fields) => ({
  ...cutTo(span, times),
  whole: { from: span.from, to: span.to },
  straightMetres: 0,
  ...fields,
});

function lineOfLegs(legs, mode, times) {
  const metresOf = (some) => sum(some.map((leg) => metresWithin(leg, times)));
  return lineOf({ from: legs[0].from, to: lastOf(legs).to }, times, {
    mode,
    metres: metresOf(legs),
    straightMetres: metresOf(legs.filter(({ gap }) => gap)),
  });
}

const cutTrip = ({ mode, parts }, times) => ({
  ...lineOfLegs(parts.flat(), mode, times),
  parts: parts.map((legs) => lineOfLegs(legs, mode, times)).filter(({ metres }) => metres > 0),
});

/** Returns the trips, and the doubts as trips of the mode "unconfirmed", in order. */
export function tripsWithin({ trips, doubts }, times) {
  const undatable = gapsOf(trips)
    .filter((leg) => isUndatable(leg, times) && leg.metres >= NOTABLE_M)
    .map((leg) => ({ ...silenceOf(leg), metres: leg.metres, reason: 'undated' }));
  const unconfirmed = [...doubts, ...undatable]
    .filter((doubt) => overlaps(doubt, times))
    .map(({ metres, reason, ...span }) =>
      lineOf(span, times, { mode: 'unconfirmed', metres, reason }),
    );
  return [...trips.map((trip) => cutTrip(trip, times)), ...unconfirmed]
    .filter(({ metres }) => metres >= LEAST_TRIP_M)
    .sort((a, b) => a.from - b.from);
}
