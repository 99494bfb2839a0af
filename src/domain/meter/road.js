// The part of a shift that is decided for good: its trusted points, measured.
import { lastOf } from '../lists';
import { isTooFast, metresBetween, paceBetween } from './geometry';
import { advance, closeOdometer, newOdometer } from './odometer';
import { addStep } from './stretches';

/** A shorter jump is the receiver correcting itself, and not worth a question. */
export const LEAST_DOUBT_M = 300;

/**
 * `end` holds the last two trusted points, and `doubts` the trips that may have happened.
 * `landings` are the times at which the distance begins again after a jump. `dropped` holds, as one
 * run, the false positions since the end.
 */
export const newRoad = () => ({
  end: [],
  odometer: null,
  stretches: [],
  doubts: [],
  landings: [],
  dropped: [],
});

/** The road's end as a run, so that links from it can be judged like any other. */
export function endOf({ end, odometer, dropped }) {
  if (end.length === 0) return null;
  const last = lastOf(end);
  const isMoving = end.length > 1 && odometer.hasMoved && odometer.anchor.t >= end[0].t;
  const pace = isMoving ? paceBetween(...end) : 0;
  return { points: [odometer.anchor, last], until: last.t, pace, dropped, isTrusted: true };
}

function withSteps(road, { odometer, steps }, accepted) {
  for (const { start, end } of steps) accepted.add(start.t).add(end.t);
  return { ...road, odometer, stretches: steps.reduce(addStep, road.stretches) };
}

/** In these functions, `accepted` collects the times of the points that the distance runs through. */
export function extendRoad(road, point, accepted) {
  const last = lastOf(road.end);
  if (!last) return { ...road, dropped: [], end: [point], odometer: newOdometer(point) };
  const moved = advance(road.odometer, { ...point, previousAt: last.t });
  return withSteps({ ...road, dropped: [], end: [last, point] }, moved, accepted);
}

export const closeRoad = (road, accepted) =>
  road.odometer ? withSteps(road, closeOdometer(road.odometer), accepted) : road;

const withDoubt = (road, doubt) =>
  doubt.metres < LEAST_DOUBT_M ? road : { ...road, doubts: [...road.doubts, doubt] };

/** The jump is no part of the distance. It is a doubt if the phone could have been stuck. */
function jumpTo(open, landing, accepted) {
  const road = closeRoad(open, accepted);
  const { anchor } = road.odometer;
  const metres = metresBetween(anchor, landing);
  const doubt = { from: anchor.t, to: landing.t, metres, reason: 'jump' };
  return {
    ...(isTooFast(anchor, landing) ? road : withDoubt(road, doubt)),
    end: [],
    landings: [...road.landings, landing.t],
  };
}

/** Notes the `runs` that were decided and did not become part of the road. */
export function withDropped(road, runs) {
  const since = [...road.dropped, ...runs].filter(({ until }) => until > lastOf(road.end)?.t);
  if (since.length === 0) return road;
  return { ...road, dropped: [{ points: [since[0].points[0]], until: lastOf(since).until }] };
}

/** Carries out one of `chooseRoute`'s verdicts. */
export function follow(road, { run, verdict, doubt }, accepted) {
  if (verdict === 'false') return road;
  if (verdict === 'doubt') return withDoubt(road, doubt);
  const start = verdict === 'jumped' ? jumpTo(road, run.points[0], accepted) : road;
  return run.points.reduce((soFar, point) => extendRoad(soFar, point, accepted), start);
}
