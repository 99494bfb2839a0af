// Cuts points into clusters that hang together. A cluster is `{ points, until, rough }`: its first
// and its newest points, how long the phone went on claiming to be there, and the rough fix before
// it.
import { lastOf } from '../lists';
import {
  isElsewhere,
  isStepApart,
  isTooFast,
  metresBetween,
  noiseMetres,
  PACE_MARGIN,
  paceBetween,
  secondsBetween,
} from './geometry';
import { TRAIL_S } from './pathToSteps';

/** Room to start walking, or to speed up, between two points. */
const SLACK_M = 15;
/** After a longer silence the last pace reaches far enough to cover a false position. */
const PACE_MEMORY_S = 40;
/** Of two steps in a row on one journey, neither is this many times as fast as the other. */
export const PACE_RATIO = 3;
/** A car gains or loses speed no faster than this. */
export const BRISK_MPS2 = 3;

const newCluster = (point, rough) => ({ points: [point], until: point.t, rough });

export const secondsAt = ({ points, until }) => (until - points[0].t) / 1000;

/** Whether `point` carries on from the last of `points`, at about their pace. */
export function continues(points, point) {
  const [last, before] = [lastOf(points), points[points.length - 2]];
  const seconds = secondsBetween(last, point);
  const pace = before && seconds <= PACE_MEMORY_S ? paceBetween(before, last) : 0;
  const reach = noiseMetres(last, point) + SLACK_M + PACE_MARGIN * pace * seconds;
  return (
    metresBetween(last, point) <= reach && !(isTooFast(last, point) && isElsewhere(last, point))
  );
}

/** Three points that no single pace joined are still one journey, if they go on steadily. */
function isOnward(a, b, c) {
  const paces = [paceBetween(a, b), paceBetween(b, c)];
  const [slower, faster] = [Math.min(...paces), Math.max(...paces)];
  const isSteady =
    faster <= PACE_RATIO * slower && faster - slower <= (BRISK_MPS2 * secondsBetween(a, c)) / 2;
  const isFurther = metresBetween(a, c) > Math.max(metresBetween(a, b), metresBetween(b, c));
  // Otherwise any jump after a wait has the pace of some drive.
  const isOneCadence = secondsBetween(a, b) <= PACE_RATIO * secondsBetween(b, c);
  return isSteady && isOneCadence && isFurther && !isTooFast(a, b) && !isTooFast(b, c);
}

function extend(cluster, point) {
  const isKept = (old, i) => i === 0 || secondsBetween(old, point) <= TRAIL_S;
  const older = cluster.points.slice(0, -2).filter(isKept);
  return { ...cluster, points: [...older, ...cluster.points.slice(-2), point], until: point.t };
}

/** Adds a point to the newest cluster, or begins another with it. */
export function addToClusters(clusters, point, rough) {
  const last = lastOf(clusters);
  if (last && continues(last.points, point)) return [...clusters.slice(0, -1), extend(last, point)];
  const lone = clusters.slice(-2).flatMap(({ points }) => (points.length === 1 ? points : []));
  if (lone.length < 2 || !isOnward(...lone, point)) return [...clusters, newCluster(point, rough)];
  return [...clusters.slice(0, -2), extend(extend(clusters[clusters.length - 2], lone[1]), point)];
}

/** A false position stays where it is. Only a real phone moves off step by step. */
export function travels({ points }) {
  const steps = points.filter((point, i) => i > 0 && isStepApart(points[i - 1], point));
  return steps.length >= 2 && isElsewhere(points[0], lastOf(points));
}
