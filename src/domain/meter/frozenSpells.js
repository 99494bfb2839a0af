// Notices a position that sticks while the phone is at speed. A still phone may repeat itself too.
import { lastOf } from '../lists';
import {
  AT_SPEED_MPS,
  isRepeat,
  isRough,
  metresBetween,
  PACE_MARGIN,
  secondsBetween,
  SIGHTING_S,
} from './geometry';
import { BRISK_MPS2 } from './pointsToClusters';

/** A car that stops slows down first. `points` are the newest, which `fix` may be repeating. */
export function freezesAtSpeed(points, fix) {
  const [a, b, c] = points.slice(-3);
  if (!c || !isRepeat(c, fix) || [a, b, c].some(isRough)) return false;
  const paceTo = (from, to) => metresBetween(from, to) / secondsBetween(from, to);
  const [before, last] = [paceTo(a, b), paceTo(b, c)];
  const couldHaveStopped =
    last < Math.min(before / PACE_MARGIN, (BRISK_MPS2 * secondsBetween(b, c)) / 2);
  return Math.min(before, last) >= AT_SPEED_MPS && !couldHaveStopped;
}

/** Spells are `{ from, to, cause }`, with `to` null while one lasts. */
export const isInSpell = (spells) => lastOf(spells)?.to === null;

export function frozenAfter(spells, points, point) {
  if (!isInSpell(spells)) {
    const lasts =
      freezesAtSpeed(points, point) && secondsBetween(lastOf(points), point) >= SIGHTING_S;
    return lasts ? [...spells, { from: lastOf(points).t, to: null, cause: 'frozen' }] : spells;
  }
  return isRepeat(lastOf(points), point)
    ? spells
    : [...spells.slice(0, -1), { ...lastOf(spells), to: point.t }];
}
