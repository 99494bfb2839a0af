// Tells travel from drift among trusted points, and adds up the travel.
import {
  driftMetres,
  isStepApart,
  isTooFast,
  lastOf,
  metresBetween,
  secondsBetween,
  stepMetres,
} from './fix';

/** Slower progress than this is a stop, and the next departure must clear the drift again. */
const MIN_PACE_MPS = 0.4;
/** Older points on the way out are more likely to be drift than the start of the trip. */
const TRAIL_S = 300;

/** `anchor` is the last accepted point, or the starting place until the first departure. */
export const newOdometer = (anchor = null) => ({ metres: 0, anchor, trail: [] });

/** The distance that counts as travel widens from a step to the full drift as a stop goes on. */
function metresToLeave({ metres, anchor }, point) {
  const drift = driftMetres(anchor, point);
  if (metres === 0) return drift;
  const atLeastPace = MIN_PACE_MPS * secondsBetween(anchor, point);
  return Math.min(drift, Math.max(stepMetres(anchor, point), atLeastPace));
}

const hasLeft = (odometer, point) =>
  metresBetween(odometer.anchor, point) >= metresToLeave(odometer, point);

/** True while one point says that the worker has left and a second has yet to agree. */
export const isLeaving = (odometer) =>
  odometer.trail.length > 0 && hasLeft(odometer, lastOf(odometer.trail));

/** The recent points that lie on the way from the anchor to `point`. */
function trailTo({ anchor, trail }, point) {
  const span = metresBetween(anchor, point);
  return trail.filter(
    (passed) =>
      secondsBetween(passed, point) <= TRAIL_S &&
      metresBetween(anchor, passed) < span &&
      metresBetween(passed, point) < span,
  );
}

function credit(odometer, path) {
  let { metres, anchor } = odometer;
  const accepted = [];
  for (const point of path) {
    if (!isStepApart(anchor, point) || isTooFast(anchor, point)) continue;
    if (metres === 0) accepted.push(anchor);
    accepted.push(point);
    metres += metresBetween(anchor, point);
    anchor = point;
  }
  return { odometer: { metres, anchor, trail: [] }, accepted };
}

/** Returns the next odometer and the points that it accepted, which may include earlier ones. */
export function advance(odometer, point) {
  const { anchor, trail } = odometer;
  const path = [...trailTo(odometer, point), point];
  const drift = driftMetres(anchor, point);
  const isUnderWay = metresToLeave(odometer, point) < drift;
  const isSeconded = trail.length > 0 && metresBetween(anchor, lastOf(trail)) >= drift / 2;
  const hasLeftTwice = isLeaving(odometer);
  if (hasLeftTwice && hasLeft(odometer, point)) return credit(odometer, [...trail, point]);
  if (hasLeft(odometer, point) && (isUnderWay || isSeconded)) return credit(odometer, path);
  return { odometer: { ...odometer, trail: path }, accepted: [] };
}

/** Credits a departure that Stop cut short. */
export const closeOdometer = (odometer) =>
  isLeaving(odometer) ? credit(odometer, odometer.trail) : { odometer, accepted: [] };
