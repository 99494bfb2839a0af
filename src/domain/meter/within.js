import { byTime, isElsewhere, metresBetween } from './fix';

/** If more of a step than this lies outside the times, the whole trip may have happened there. */
const MAX_CUT_MS = 5 * 60_000;

function shareWithin(start, end, from, to) {
  const inside = Math.max(0, Math.min(end, to) - Math.max(start, from));
  return end - start - inside > MAX_CUT_MS ? 0 : inside / (end - start);
}

/** The distance between two times. A step that straddles one of them counts in proportion. */
export function metresWithin(points, from, to) {
  let metres = 0;
  let anchor = null;
  let setOffAt = null;
  for (const point of [...points].sort(byTime)) {
    if (point.accepted) {
      if (anchor) metres += metresBetween(anchor, point) * shareWithin(setOffAt, point.t, from, to);
      anchor = point;
    }
    // A step starts when the worker was last seen at the anchor, which can be hours after it.
    if (anchor && !isElsewhere(anchor, point)) setOffAt = point.t;
  }
  return metres;
}
