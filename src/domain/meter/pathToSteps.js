// Tells travel from drift among trusted points.
import { lastOf } from '../lists';
import {
  driftMetres,
  isElsewhere,
  isStepApart,
  isTooFast,
  metresBetween,
  secondsBetween,
  stepMetres,
} from './geometry';

/** After this long without progress the worker has stopped, and must clear the drift to leave. */
const STOPPED_S = 120;
/** Until then progress takes one more step for each such period, so that drift cannot keep up. */
const STEP_PERIOD_S = 45;
/** Older points on the way out are more likely to be drift than the start of the trip. */
const TRAIL_S = 300;
/** A detour just before leaving, such as out of a car park, counts if the signal was this clear. */
const DETOUR_ACCURACY_M = 12;
const DETOUR_S = 150;

/**
 * `anchor` is the last accepted point, or the starting place until `hasMoved`. `trail` holds later
 * points, which count if a departure follows.
 */
export const newOdometer = (anchor) => ({ anchor, hasMoved: false, trail: [] });

const isUnderWay = ({ hasMoved, anchor }, point) =>
  hasMoved && secondsBetween(anchor, point) <= STOPPED_S;

function hasLeft(odometer, point) {
  const { anchor } = odometer;
  if (isElsewhere(anchor, point)) return true;
  const steps = 1 + secondsBetween(anchor, point) / STEP_PERIOD_S;
  const keepsPace = metresBetween(anchor, point) >= steps * stepMetres(anchor, point);
  return keepsPace && isUnderWay(odometer, point);
}

/** True while one point says that the worker has left and a second has yet to agree. */
const isLeaving = (odometer) =>
  odometer.trail.length > 0 && hasLeft(odometer, lastOf(odometer.trail));

function trailTo({ anchor, trail }, point) {
  const span = metresBetween(anchor, point);
  return trail.filter((passed) => {
    const age = secondsBetween(passed, point);
    const isOnTheWay = metresBetween(anchor, passed) < span && metresBetween(passed, point) < span;
    const isClearDetour = passed.accuracy <= DETOUR_ACCURACY_M && age <= DETOUR_S;
    return (isOnTheWay && age <= TRAIL_S) || isClearDetour;
  });
}

function credit(odometer, points) {
  let { anchor, hasMoved } = odometer;
  const steps = [];
  for (const point of points) {
    if (!isStepApart(anchor, point) || isTooFast(anchor, point)) continue;
    // After a stay, a step begins when the worker was last seen there.
    const setOffAt = isUnderWay({ hasMoved, anchor }, point) ? anchor.t : point.previousAt;
    steps.push({ start: anchor, end: point, setOffAt });
    anchor = point;
    hasMoved = true;
  }
  return { odometer: { anchor, hasMoved, trail: [] }, steps };
}

/**
 * Returns the next odometer, and the steps between the points that it accepted, which may include
 * earlier ones. `point.previousAt` is the time of the trusted point before it.
 */
export function advance(odometer, point) {
  const { anchor, trail } = odometer;
  const wayOut = [...trailTo(odometer, point), point];
  if (hasLeft(odometer, point)) {
    if (isLeaving(odometer)) return credit(odometer, [...trail, point]);
    const wasHalfway =
      trail.length > 0 && metresBetween(anchor, lastOf(trail)) >= driftMetres(anchor, point) / 2;
    if (wasHalfway || isUnderWay(odometer, point)) return credit(odometer, wayOut);
  }
  return { odometer: { ...odometer, trail: wayOut }, steps: [] };
}

/** Credits a departure, or a last leg, that no later point will confirm. */
export function closeOdometer(odometer) {
  const { trail } = odometer;
  const isMoving = trail.length > 0 && (isLeaving(odometer) || isUnderWay(odometer, lastOf(trail)));
  return isMoving ? credit(odometer, trail) : { odometer, steps: [] };
}
