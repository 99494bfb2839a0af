import { isGap, lastOf, metresBetween } from './fix';
import { usableInOrder } from './meter';
import { closeTrack, extendTrack, newTrack } from './track';

function trustedPoints(points) {
  let track = newTrack();
  const trusted = [];
  for (const point of usableInOrder(points)) {
    const step = extendTrack(track, point);
    track = step.track;
    trusted.push(...step.trusted);
  }
  return [...trusted, ...closeTrack(track).trusted];
}

/** The silences during which the worker moved. Silences that touch are reported as one. */
export function findGaps(points) {
  const gaps = [];
  trustedPoints(points).forEach((point, i, trusted) => {
    const before = trusted[i - 1];
    if (!before || !isGap(before, point)) return;
    const touching = lastOf(gaps)?.to === before.t ? gaps.pop() : { from: before.t, metres: 0 };
    const metres = touching.metres + metresBetween(before, point);
    gaps.push({ from: touching.from, to: point.t, metres });
  });
  return gaps;
}
