// How much of one of the meter's legs was made between two times.
import { sum } from '../lists';
import { cutTo, MINUTE, startOfClockMinute } from '../time';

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
export const isUndatable = (leg, times) =>
  leg.gap?.isTimed === false && shareWithin(silenceOf(leg), times) < 1;

export function metresWithin(leg, times) {
  if (isUndatable(leg, times)) return 0;
  return leg.metres * (leg.gap ? shareWithin(silenceOf(leg), times) : shareSeenWithin(leg, times));
}

/** All the time in which the leg may have been made. */
export const spanOf = ({ from, to, gap }) => ({ from: Math.min(from, gap?.from ?? from), to });
