// Judges whether the worker could have got from the end of one cluster to the start of another.
import { lastOf, sum } from '../lists';
import {
  driftMetres,
  isElsewhere,
  isStepApart,
  isTooFast,
  metresBetween,
  noiseMetres,
  paceBetween,
  secondsBetween,
  SILENCE_S,
} from './geometry';
import { BRISK_MPS2, secondsAt, travels } from './pointsToClusters';

/** Slower than this is standing about. */
const MOVING_MPS = 0.7;
/** A car gains town speed briskly, then more only as the road allows. */
export const TOWN_MPS = 10;
const OPEN_ROAD_MPS2 = 0.5;
/** From one standstill to another, a trip takes this long plus its distance at this pace. */
const DOOR_TO_DOOR_S = 30;
const DOOR_TO_DOOR_MPS = 45;
/** A receiver that has lain still can take this long to notice that it is moving. */
const WAKING_S = 60;
/** Places are in line if the way between them is no more crooked than this, a right angle. */
const IN_LINE = 0.7;
/** A phone on the move that is silent for no longer than this is still on the same journey. */
const DROPOUT_S = 150;
/** Rough fixes understate their error by up to this factor. */
const ROUGH_MARGIN = 2;

/** Only a cluster that travels has a pace. A still one's is noise. */
function paceOnArrival(cluster) {
  const [first, , third] = cluster.points;
  return travels(cluster) ? paceBetween(first, third) : 0;
}

/** A place that is only glimpsed on the move is no standstill, so the pace carries through it. */
export function withPaceFrom(from, cluster) {
  if (!from) return { ...cluster, pace: secondsAt(cluster) === 0 ? MOVING_MPS : 0 };
  const isPassed = (cluster.until - from.until) / 1000 <= SILENCE_S;
  return { ...cluster, pace: isPassed ? from.pace : 0 };
}

const paceOfLink = (from, to) => Math.max(from.pace ?? 0, paceOnArrival(to));

function reachAt(pace, seconds) {
  const gain = Math.min((BRISK_MPS2 * seconds) / 2, TOWN_MPS + (OPEN_ROAD_MPS2 * seconds) / 2);
  return (pace + gain) * seconds;
}

/** A rough fix that fits the old place and not the new one shows that the phone had not left. */
export function lastSighting(left, { rough, points: [reached] }) {
  if (!rough || rough.t < left.t) return left;
  const fits = (point) =>
    metresBetween(rough, point) <= ROUGH_MARGIN * rough.accuracy + driftMetres(point, point);
  return fits(left) && !fits(reached) ? rough : left;
}

function isPossibleOnTheMove(from, to, pace) {
  const [left, reached] = [lastOf(from.points), to.points[0]];
  const [metres, seconds] = [metresBetween(left, reached), secondsBetween(left, reached)];
  const isWithinReach = (time, lag = 0) =>
    metres <= reachAt(pace, time) + noiseMetres(left, reached) + lag;
  if (from.pace >= MOVING_MPS || secondsAt(from) < WAKING_S) {
    return isWithinReach(seconds) && !isTooFast(left, reached);
  }
  // A place that may itself be false must lie back along the way, or one fix away, or behind a silence.
  const [, second, third] = to.points;
  const isBehind = metresBetween(left, third) - metres > IN_LINE * metresBetween(reached, third);
  const isBelieved = from.isTrusted || isBehind || seconds > SILENCE_S;
  return isBelieved
    ? isWithinReach(seconds, pace * WAKING_S)
    : isWithinReach(Math.min(seconds, secondsBetween(reached, second)));
}

/** A phone that reports seldom may be seen just once between two red lights. */
function isGlimpsedOnTheWay(left, cluster, reached) {
  const [glimpse] = cluster.points;
  const hops = [
    [left, glimpse],
    [glimpse, reached],
  ];
  const canHop = ([a, b]) =>
    isStepApart(a, b) && metresBetween(a, b) <= reachAt(0, secondsBetween(a, b));
  const way = metresBetween(left, glimpse) + metresBetween(glimpse, reached);
  return (
    secondsAt(cluster) === 0 && hops.every(canHop) && metresBetween(left, reached) >= IN_LINE * way
  );
}

/** Adds up the silences between `clusters` from which the phone came out somewhere else. */
function silentSeconds(clusters) {
  const silences = clusters.slice(1).map(({ points: [next] }, i) => {
    const { points, until } = clusters[i];
    const seconds = (next.t - Math.max(clusters[0].until, until)) / 1000;
    return seconds > SILENCE_S && isElsewhere(lastOf(points), next) ? seconds : 0;
  });
  return sum(silences);
}

/**
 * `from.pace` is set where that cluster ended on the move. `skipped` are the clusters between the
 * two, taken to be false: time spent at those is no time in which to travel, so waiting proves
 * nothing.
 */
export function isPossible(from, to, skipped) {
  const [left, reached] = [lastOf(from.points), to.points[0]];
  if (!isElsewhere(left, reached)) return true;
  // The place that a drive is seen to leave from is true, so any earlier one must lead there.
  const mayBeOrigin = (place) =>
    secondsAt(place) >= WAKING_S &&
    metresBetween(place.points[0], reached) < metresBetween(left, reached);
  const origin = travels(to) && !from.isTrusted ? skipped.findLastIndex(mayBeOrigin) : -1;
  if (origin >= 0) return isPossible(from, skipped[origin], skipped.slice(0, origin));
  const pace = paceOfLink(from, to);
  if (pace >= MOVING_MPS) return isPossibleOnTheMove(from, to, pace);
  const between = [...(from.dropped ?? []), ...skipped];
  if (between.length === 1 && isGlimpsedOnTheWay(left, between[0], reached)) return true;
  const [since, misplaced] = travels(to) ? [left, []] : [lastSighting(left, to), between];
  const unseen = silentSeconds([{ points: [left], until: since.t }, ...misplaced, to]);
  return metresBetween(left, reached) <= DOOR_TO_DOOR_MPS * (unseen - DOOR_TO_DOOR_S);
}

/** True where the phone was seen to make the link, or to be on its way just before or after. */
export function isWitnessed(from, to) {
  const [left, reached] = [lastOf(from.points), to.points[0]];
  const isBrief = secondsBetween(left, reached) <= DROPOUT_S;
  const pace = paceOfLink(from, to);
  const isNear = metresBetween(left, reached) <= pace * DROPOUT_S;
  return pace >= MOVING_MPS && (isBrief || isNear);
}
