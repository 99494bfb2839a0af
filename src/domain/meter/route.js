// Decides which runs the worker really visited. The rest were false positions.
import { lastOf } from '../lists';
import { driftMetres, isElsewhere, metresBetween } from './geometry';
import { isPossible, isWitnessed, withPaceFrom } from './links';
import { secondsAt, travels } from './runs';

/** A place that cannot have been reached, but is held this long, may mean that the last was stuck. */
const LASTING_S = 100;
/** A place seen for less than this, and off the way, is a stray fix. */
const STRAY_S = 10;
/** A route keeps these where it can, in this order, and then the most seconds at places. */
const WEIGHTS = { start: 1e12, travel: 1e9, seenBefore: 1e6, other: 1 };

const isStray = (run) => secondsAt(run) < STRAY_S;
const isSamePlace = (a, b) => !isElsewhere(lastOf(a.points), b.points[0]);
const lasts = (run) => secondsAt(run) >= LASTING_S;

/** The heaviest sequence of `runs` whose links are all possible, leading on from `from` if given. */
function bestChain(from, runs, start) {
  const weightOf = (run, i) => {
    if (run === start) return WEIGHTS.start;
    if (travels(run)) return WEIGHTS.travel;
    const isReturn = [from, ...runs.slice(0, i)].some((old) => old && isSamePlace(old, run));
    if (isStray(run)) return isReturn ? STRAY_S : WEIGHTS.other;
    return secondsAt(run) + (isReturn ? WEIGHTS.seenBefore : WEIGHTS.other);
  };
  const heaviest = (chains) => chains.reduce((a, b) => (b.weight > a.weight ? b : a));
  const nothing = { runs: [], end: from, weight: 0 };
  const endingAt = [];
  runs.forEach((run, end) => {
    const leads = endingAt.filter(
      (chain, i) => chain && isPossible(chain.end, run, runs.slice(i + 1, end)),
    );
    if (!from || isPossible(from, run, runs.slice(0, end))) leads.push(nothing);
    const lead = leads.length > 0 && heaviest(leads);
    endingAt.push(
      lead && {
        runs: [...lead.runs, run],
        end: withPaceFrom(lead.end, run),
        weight: lead.weight + weightOf(run, end),
      },
    );
  });
  return heaviest([nothing, ...endingAt.filter(Boolean)]).runs;
}

/** How much longer the way is for calling at `run`, where error cannot explain that. */
function detourMetres(before, run, after) {
  const [left, next] = [lastOf(before.points), after.points[0]];
  const [first, last] = [run.points[0], lastOf(run.points)];
  const extra = metresBetween(left, first) + metresBetween(last, next) - metresBetween(left, next);
  const isOnTheWay = extra < Math.max(driftMetres(left, first), metresBetween(left, next) / 2);
  return isOnTheWay ? 0 : extra;
}

const wasUntracked = (untracked, before, after) =>
  untracked.some(({ from, to }) => from < after.points[0].t && (to ?? Infinity) > before.until);

function judge(from, chain, untracked) {
  let before = from;
  return chain.map((run, i) => {
    const after = chain[i + 1];
    const metres = before && after ? detourMetres(before, run, after) : 0;
    const isExplained =
      metres === 0 ||
      isWitnessed(before, run) ||
      isWitnessed(withPaceFrom(before, run), after) ||
      (wasUntracked(untracked, before, run) && wasUntracked(untracked, run, after));
    if (!isExplained) {
      const doubt = { from: before.until, to: after.points[0].t, metres, reason: 'detour' };
      return isStray(run) ? { run, verdict: 'false' } : { run, verdict: 'doubt', doubt };
    }
    before = withPaceFrom(before, run);
    return { run, verdict: 'visited' };
  });
}

/**
 * Gives `{ run, verdict }` for the runs that matter, in order. `from` is the run that the road
 * ends with, or null. The verdicts are:
 *   visited  the worker went there from the run before
 *   doubt    it lies between two silences and off the way, which fits an errand and a false position
 *   jumped   the worker is there, but cannot have come from the run before
 *   false    a stray fix
 */
export function chooseRoute(from, runs, untracked) {
  const chain = bestChain(from, runs, from ? null : runs.find(lasts));
  const beyond = bestChain(null, runs.slice(runs.indexOf(lastOf(chain)) + 1));
  const verdicts = judge(from, chain, untracked);
  if (!beyond.some((run) => lasts(run) || travels(run))) return verdicts;
  const [landing, ...onward] = beyond;
  return [...verdicts, { run: landing, verdict: 'jumped' }, ...judge(landing, onward, untracked)];
}
