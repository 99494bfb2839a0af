// Finds the corner that a straight line between two points would cut.
import { median, sum } from '../lists';
import { FAST_MPS, isStepApart, metresBetween, PACE_MARGIN, secondsBetween } from './geometry';

/** A turn adds this share of its accuracy to the way, and of all that the passed fixes add. */
const LEAST_GAIN = { ofAccuracy: 0.3, ofExcess: 0.8 };

/** The one of the `passed` fixes at which a vehicle turned between `last` and `next`, if any. */
export function turnBetween(last, passed, next) {
  const gainOf = (fix) =>
    metresBetween(last, fix) + metresBetween(fix, next) - metresBetween(last, next);
  const way = [last, ...passed, next];
  const hops = way.slice(1).map((fix, i) => metresBetween(way[i], fix));
  const paces = hops.map((metres, i) => metres / secondsBetween(way[i], way[i + 1]));
  const usual = median(paces);
  // Zigzag makes the way longer too, but not at one fix. The pace to a stray fix stands out.
  const excess = sum(hops) - metresBetween(last, next);
  const isTurn = (fix, i) =>
    gainOf(fix) >= Math.max(LEAST_GAIN.ofAccuracy * fix.accuracy, LEAST_GAIN.ofExcess * excess) &&
    isStepApart(last, fix) &&
    Math.max(paces[i], paces[i + 1]) <= PACE_MARGIN * usual;
  return usual >= FAST_MPS && passed.filter(isTurn).sort((a, b) => gainOf(b) - gainOf(a))[0];
}
