// The part of a shift that is decided for good: its trusted points, measured.
import { lastOf } from '../lists';
import { isTooFast, metresBetween, NOTABLE_M, paceBetween } from './geometry';
import { advance, closeOdometer, newOdometer } from './pathToSteps';
import { addStep } from './stepsToLegs';

/**
 * `end` holds the last two trusted points, and `doubts` the trips that may have happened.
 * `dropped` holds, as one cluster, the false positions since the end.
 */
export const newPath = () => ({
  end: [],
  odometer: null,
  legs: [],
  doubts: [],
  dropped: [],
});

/** The path's end as a cluster, so that links from it can be judged like any other. */
export function endOf({ end, odometer, dropped }) {
  if (end.length === 0) return null;
  const last = lastOf(end);
  const isMoving = end.length > 1 && odometer.hasMoved && odometer.anchor.t >= end[0].t;
  const pace = isMoving ? paceBetween(...end) : 0;
  return { points: [odometer.anchor, last], until: last.t, pace, dropped, isTrusted: true };
}

function withSteps(path, { odometer, steps }, accepted) {
  for (const { start, end } of steps) accepted.add(start.t).add(end.t);
  return { ...path, odometer, legs: steps.reduce(addStep, path.legs) };
}

/**
 * In these functions, `accepted` collects the times of the points that the distance passes through.
 */
export function extendPath(path, point, accepted) {
  const last = lastOf(path.end);
  if (!last) return { ...path, dropped: [], end: [point], odometer: newOdometer(point) };
  const moved = advance(path.odometer, { ...point, previousAt: last.t });
  return withSteps({ ...path, dropped: [], end: [last, point] }, moved, accepted);
}

export const closePath = (path, accepted) =>
  path.odometer ? withSteps(path, closeOdometer(path.odometer), accepted) : path;

const withDoubt = (path, doubt) =>
  doubt.metres < NOTABLE_M ? path : { ...path, doubts: [...path.doubts, doubt] };

/** The jump is no part of the distance. It is a doubt if the phone could have been stuck. */
function jumpTo(open, landing, accepted) {
  const path = closePath(open, accepted);
  const { anchor } = path.odometer;
  const metres = metresBetween(anchor, landing);
  const doubt = { from: anchor.t, to: landing.t, metres, reason: 'jump' };
  return {
    ...(isTooFast(anchor, landing) ? path : withDoubt(path, doubt)),
    end: [],
  };
}

/** Notes the `clusters` that were decided and did not become part of the path. */
export function withDropped(path, clusters) {
  const since = [...path.dropped, ...clusters].filter(({ until }) => until > lastOf(path.end)?.t);
  if (since.length === 0) return path;
  return { ...path, dropped: [{ points: [since[0].points[0]], until: lastOf(since).until }] };
}

/** Carries out one of `judgeClusters`'s verdicts. */
export function applyVerdict(path, { cluster, verdict, doubt }, accepted) {
  if (verdict === 'false') return path;
  if (verdict === 'doubt') return withDoubt(path, doubt);
  const start = verdict === 'jumped' ? jumpTo(path, cluster.points[0], accepted) : path;
  return cluster.points.reduce((soFar, point) => extendPath(soFar, point, accepted), start);
}
