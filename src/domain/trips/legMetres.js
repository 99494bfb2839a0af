// Works out how much of one of the meter's legs was made between two times.
import { sum } from '../lists';
import { cutTo, MINUTE, startOfClockMinute } from '../time';

/** GPS that has slept indoors can wake this far down the street, or this long after its last fix. */
const WAKING = { metres: 1000, time: 3 * MINUTE };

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

/** GPS that wakes on the road, near the stay or soon after it, has seen the departure. */
export const wakesOnTheWay = ({ gap, metres, to }) =>
  gap.endsOnRoad && (metres < WAKING.metres || to - gap.from <= WAKING.time);

export const silenceOf = (leg) => ({ from: (wakesOnTheWay(leg) ? leg : leg.gap).from, to: leg.to });

/** Nobody knows when in its silence such a trip was made, so it is never shared out. */
export const isUndated = (leg) => Boolean(leg.gap) && !leg.gap.isTunnel && !wakesOnTheWay(leg);

export const isMostlyOutside = (leg, times) =>
  isUndated(leg) && shareWithin(silenceOf(leg), times) <= 0.5;

export function metresWithin(leg, times) {
  if (isUndated(leg)) return isMostlyOutside(leg, times) ? 0 : leg.metres;
  return leg.metres * (leg.gap ? shareWithin(silenceOf(leg), times) : shareSeenWithin(leg, times));
}

/** Gives all the time in which the leg may have been made. */
export const spanOf = ({ from, to, gap }) => ({ from: Math.min(from, gap?.from ?? from), to });
