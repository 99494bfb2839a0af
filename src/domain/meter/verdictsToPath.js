// The part of a shift that is decided for good: its trusted points, measured.
import { lastOf } from '../lists';
import { isTooFast, metresBetween, NOTABLE_M, paceBetween } from './geometry';
import { lastSighting } from './links';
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

/** No two doubts share any time, since a switch is about the travel between two times. */
function withDoubt(path, doubt) {
  const from = Math.max(doubt.from, lastOf(path.doubts)?.to ?? 0);
  return doubt.metres < NOTABLE_M
    ? path
    : { ...path, doubts: [...path.doubts, { ...doubt, from }] };
}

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
  if (verdict === 'doubt') return withDoubt(path, doubt);
  const start = verdict === 'jumped' ? jumpTo(path, cluster.points[0], accepted) : path;
  const [first, ...rest] = cluster.points;
  const stayedUntil = start.end.length > 0 ? lastSighting(lastOf(start.end), cluster).t : 0;
  const points = [{ ...first, stayedUntil }, ...rest];
  return points.reduce((soFar, point) => extendPath(soFar, point, accepted), start);
}
