// Notices a position that sticks while the phone is at speed. A still phone may repeat itself too.
import { lastOf } from '../lists';
import { openCause, withCause } from '../tracking/untracked';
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
export function frozenAfter(spells, points, point) {
  const last = lastOf(points);
  if (openCause(spells)) return isRepeat(last, point) ? spells : withCause(spells, null, point.t);
  const lasts = freezesAtSpeed(points, point) && secondsBetween(last, point) >= SIGHTING_S;
  return lasts ? withCause(spells, 'frozen', last.t) : spells;
}
