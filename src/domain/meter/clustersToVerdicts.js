// Decides which clusters the worker really visited. The rest were false positions.
import { groupRuns, lastOf } from '../lists';
import {
  driftMetres,
  isElsewhere,
  metresBetween,
  NOTABLE_M,
  secondsBetween,
  SILENCE_S,
} from './geometry';
import { isPossible, isWitnessed, withPaceFrom } from './links';
import { secondsAt, travels } from './pointsToClusters';

/** A place that cannot have been reached, but is held this long, may mean that the last was stuck. */
const LASTING_S = 100;
/** A place seen for less than this, and off the way, is a stray fix. */
const STRAY_S = 10;
/** A chain keeps these where it can, in this order, and then the most seconds at places. */
const WEIGHTS = { start: 1e12, travel: 1e9, seenBefore: 1e6, other: 1 };

const isStray = (cluster) => secondsAt(cluster) < STRAY_S;
const isSamePlace = (a, b) => !isElsewhere(lastOf(a.points), b.points[0]);
const lasts = (cluster) => secondsAt(cluster) >= LASTING_S;

/**
 * The heaviest sequence of `clusters` whose links are all possible, leading on from `from` if
 * given.
 */
function bestChain(from, clusters, start) {
  const weightOf = (cluster, i) => {
    if (cluster === start) return WEIGHTS.start;
    if (travels(cluster)) return WEIGHTS.travel;
    const isReturn = [from, ...clusters.slice(0, i)].some(
      (old) => old && isSamePlace(old, cluster),
    );
    if (isStray(cluster)) return isReturn ? STRAY_S : WEIGHTS.other;
    return secondsAt(cluster) + (isReturn ? WEIGHTS.seenBefore : WEIGHTS.other);
  };
  const heaviest = (chains) => chains.reduce((a, b) => (b.weight > a.weight ? b : a));
  const nothing = { clusters: [], end: from, weight: 0 };
  const endingAt = [];
  clusters.forEach((cluster, end) => {
    const leads = endingAt.filter(
      (chain, i) => chain && isPossible(chain.end, cluster, clusters.slice(i + 1, end)),
    );
    if (!from || isPossible(from, cluster, clusters.slice(0, end))) leads.push(nothing);
    const lead = leads.length > 0 && heaviest(leads);
    endingAt.push(
      lead && {
        clusters: [...lead.clusters, cluster],
        end: withPaceFrom(lead.end, cluster),
        weight: lead.weight + weightOf(cluster, end),
      },
    );
  });
  return heaviest([nothing, ...endingAt.filter(Boolean)]).clusters;
}

/** How much longer the way is for calling at `cluster`, where error cannot explain that. */
function detourMetres(before, cluster, after) {
  const [left, next] = [lastOf(before.points), after.points[0]];
  const [first, last] = [cluster.points[0], lastOf(cluster.points)];
  const extra = metresBetween(left, first) + metresBetween(last, next) - metresBetween(left, next);
  const isOnTheWay = extra < Math.max(driftMetres(left, first), metresBetween(left, next) / 2);
  return isOnTheWay ? 0 : extra;
}

const wasUntracked = (untracked, before, after) =>
  untracked.some(({ from, to }) => from < after.points[0].t && (to ?? Infinity) > before.until);

/** Being on the move just before is no evidence for a trip that ends on the spot where it began. */
function isShown(before, place, after) {
  const [left, reached, next] = [lastOf(before.points), place.points[0], after.points[0]];
  const away = metresBetween(left, reached);
  const isRoundTrip = 2 * away >= NOTABLE_M && metresBetween(left, next) < away / 4;
  const hasSilence =
    secondsBetween(left, reached) > SILENCE_S || (next.t - place.until) / 1000 > SILENCE_S;
  if (isRoundTrip && hasSilence && !isStray(place)) return false;
  return isWitnessed(before, place) || isWitnessed(withPaceFrom(before, place), after);
}

/** Drift can cut the time at one place into several clusters. */
const placesOf = (chain) =>
  groupRuns(chain, (a, b) => isSamePlace(a, b) && !travels(b)).map((clusters) => ({
    points: [clusters[0].points[0], lastOf(lastOf(clusters).points)],
    ...(clusters.length === 1 && clusters[0]),
    until: lastOf(clusters).until,
    clusters,
  }));

function judge(from, chain, untracked) {
  let before = from;
  return placesOf(chain).flatMap((place, i, places) => {
    const after = places[i + 1];
    const metres = before && after ? detourMetres(before, place, after) : 0;
    const isExplained =
      metres === 0 ||
      isShown(before, place, after) ||
      (wasUntracked(untracked, before, place) && wasUntracked(untracked, place, after));
    if (!isExplained) {
      const doubt = { from: before.until, to: after.points[0].t, metres, reason: 'detour' };
      return isStray(place) ? [] : { cluster: lastOf(place.clusters), verdict: 'doubt', doubt };
    }
    before = withPaceFrom(before, place);
    return place.clusters.map((cluster) => ({ cluster, verdict: 'visited' }));
  });
}

/**
 * Gives `{ cluster, verdict }` for the clusters that matter, in order. `from` is the cluster that the path
 * ends with, or null. The verdicts are:
 *   visited  the worker went there from the cluster before
 *   doubt    it lies between two silences and off the way, which fits an errand and a false position
 *   jumped   the worker is there, but cannot have come from the cluster before
 */
export function judgeClusters(from, clusters, untracked) {
  const chain = bestChain(from, clusters, from ? null : clusters.find(lasts));
  const beyond = bestChain(null, clusters.slice(clusters.indexOf(lastOf(chain)) + 1));
  const verdicts = judge(from, chain, untracked);
  if (!beyond.some((cluster) => lasts(cluster) || travels(cluster))) return verdicts;
  const [landing, ...onward] = beyond;
  return [
    ...verdicts,
    { cluster: landing, verdict: 'jumped' },
    ...judge(landing, onward, untracked),
  ];
}
