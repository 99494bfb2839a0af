// Tells travel from drift among trusted points.
import { lastOf } from '../lists';
import {
  CLEAR_M,
  driftMetres,
  FAST_MPS,
  isElsewhere,
  isStepApart,
  isTooFast,
  metresBetween,
  OUTDOORS_M,
  paceBetween,
  secondsBetween,
  SILENCE_S,
  stepMetres,
} from './geometry';

/** After this long without progress the worker has stopped, and must clear the drift to leave. */
const STOPPED_S = 120;
/** Until then progress takes one more step for each such period, so that drift cannot keep up. */
const STEP_PERIOD_S = 45;
/** Older points on the way out are more likely to be drift than the start of the trip. */
export const TRAIL_S = 300;
/** A clear detour this soon before leaving, such as out of a car park, counts. */
const DETOUR_S = 150;

/**
 * `anchor` is the last accepted point, or the starting place until `hasMoved`, and `behind` the one
 * before. `trail` holds later points, which count if a departure follows.
 */
export const newOdometer = (anchor) => ({ anchor, behind: anchor, hasMoved: false, trail: [] });

const isUnderWay = ({ hasMoved, anchor }, point) =>
  hasMoved && secondsBetween(anchor, point) <= STOPPED_S;

/**
 * Staying under way takes progress. In poor signal, scatter keeps pace too, but it gets nowhere.
 */
function goesOn(odometer, point) {
  const { anchor, behind } = odometer;
  const gain = metresBetween(behind, point) - metresBetween(behind, anchor);
  return (
    isUnderWay(odometer, point) &&
    (point.accuracy < OUTDOORS_M || gain >= stepMetres(anchor, point))
  );
}

function hasLeft(odometer, point) {
  const { anchor } = odometer;
  if (isElsewhere(anchor, point)) return true;
  const steps = 1 + secondsBetween(anchor, point) / STEP_PERIOD_S;
  const keepsPace = metresBetween(anchor, point) >= steps * stepMetres(anchor, point);
  return keepsPace && goesOn(odometer, point);
}

/** True while one point says that the worker has left and a second has yet to agree. */
const isLeaving = (odometer) =>
  odometer.trail.length > 0 && hasLeft(odometer, lastOf(odometer.trail));

function trailTo(anchor, trail, point) {
  const span = metresBetween(anchor, point);
  return trail.filter((passed) => {
    const age = secondsBetween(passed, point);
    const isOnTheWay = metresBetween(anchor, passed) < span && metresBetween(passed, point) < span;
    const isClearDetour = passed.accuracy <= CLEAR_M && age <= DETOUR_S;
    return (isOnTheWay && age <= TRAIL_S) || isClearDetour;
  });
}

function withoutDrift({ anchor, trail }, point) {
  const last = lastOf(trail);
  if (!last) return trail;
  // A point beside the anchor, at which the phone went on resting, is no part of the way out.
  const wasAtRest =
    secondsBetween(last, point) > SILENCE_S &&
    metresBetween(anchor, last) < 2 * stepMetres(anchor, last);
  if (wasAtRest) return trail.slice(0, -1);
  if (paceBetween(last, point) < FAST_MPS) return trail;
  // A vehicle clears the premises in moments, so an earlier point in poor signal was drift.
  return trail.filter(
    (passed) =>
      passed === last ||
      passed.accuracy <= CLEAR_M ||
      secondsBetween(passed, point) <= STEP_PERIOD_S,
  );
}

function credit(odometer, points) {
  let { anchor, behind, hasMoved } = odometer;
  const steps = [];
  for (const point of points) {
    if (!isStepApart(anchor, point) || isTooFast(anchor, point)) continue;
    // After a stay, a step begins when the worker was last seen there.
    const setOffAt = isUnderWay({ hasMoved, anchor }, point) ? anchor.t : point.previousAt;
    steps.push({ start: anchor, end: point, setOffAt });
    [behind, anchor] = [anchor, point];
    hasMoved = true;
  }
  return { odometer: { anchor, behind, hasMoved, trail: [] }, steps };
}

/**
 * Returns the next odometer, and the steps between the points that it accepted, which may include
 * earlier ones. `point.previousAt` is the time of the trusted point before it.
 */
export function advance(odometer, point) {
  const { anchor } = odometer;
  const trail = withoutDrift(odometer, point);
  const wayOut = [...trailTo(anchor, trail, point), point];
  if (hasLeft(odometer, point)) {
    if (isLeaving(odometer)) return credit(odometer, [...trail, point]);
    const wasHalfway =
      lastOf(trail)?.accuracy < OUTDOORS_M &&
      metresBetween(anchor, lastOf(trail)) >= driftMetres(anchor, point) / 2;
    if (wasHalfway || goesOn(odometer, point)) return credit(odometer, wayOut);
  }
  return { odometer: { ...odometer, trail: wayOut }, steps: [] };
}

/** Credits a departure, or a last leg, that no later point will confirm. */
export function closeOdometer(odometer) {
  const { trail } = odometer;
  const isMoving = trail.length > 0 && (isLeaving(odometer) || isUnderWay(odometer, lastOf(trail)));
  return isMoving ? credit(odometer, trail) : { odometer, steps: [] };
}
