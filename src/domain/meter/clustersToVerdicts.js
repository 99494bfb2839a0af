// Decides which clusters the worker really visited. The rest were false positions.
import { lastOf } from '../lists';
import { driftMetres, isElsewhere, metresBetween } from './geometry';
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

/** The heaviest sequence of `clusters` whose links are all possible, leading on from `from` if given. */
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

function judge(from, chain, untracked) {
  let before = from;
  return chain.map((cluster, i) => {
    const after = chain[i + 1];
    const metres = before && after ? detourMetres(before, cluster, after) : 0;
    const isExplained =
      metres === 0 ||
      isWitnessed(before, cluster) ||
      isWitnessed(withPaceFrom(before, cluster), after) ||
      (wasUntracked(untracked, before, cluster) && wasUntracked(untracked, cluster, after));
    if (!isExplained) {
      const doubt = { from: before.until, to: after.points[0].t, metres, reason: 'detour' };
      return isStray(cluster)
        ? { cluster, verdict: 'false' }
        : { cluster, verdict: 'doubt', doubt };
    }
    before = withPaceFrom(before, cluster);
    return { cluster, verdict: 'visited' };
  });
}

/**
 * Gives `{ cluster, verdict }` for the clusters that matter, in order. `from` is the cluster that the path
 * ends with, or null. The verdicts are:
 *   visited  the worker went there from the cluster before
 *   doubt    it lies between two silences and off the way, which fits an errand and a false position
 *   jumped   the worker is there, but cannot have come from the cluster before
 *   false    a stray fix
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
