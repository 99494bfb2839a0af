// Chooses the fixes to store. Only stored fixes are measured.
import { isBeyondNoise, isStepApart, metresBetween, secondsBetween } from './fix';
import { isUnderWay } from './odometer';
import { isUndecided } from './track';

/** Caps travel at 800 points an hour, yet keeps every fix of an uneven 5 s cadence. */
const INTERVAL_S = 4.5;
/** Corners are extra points, paid for by up to this much time saved on straights and at stops. */
const SAVINGS_S = 120;
/** A fix is a corner when skipping it would shorten the route by this much. */
const CORNER_M = 1;
/** Faster than walking. Error changes slowly, so it adds little to steps at this pace. */
const RIDING_MPS = 3;
/** Fixes this far apart are each the only evidence of that part of the route. */
const SCARCE_S = 14;
/** A doubtful place needs witnesses even when the phone lies still. */
const UNDECIDED_INTERVAL_S = 15;
/** A still phone leaves a sign of life this often. */
const STILL_INTERVAL_S = 300;
/** Beyond this, the last stored point no longer shows when a sudden move began. */
const LEAD_IN_S = 10;

/** On foot, short steps mostly add up noise, so they wait for a later fix unless those are scarce. */
function hasMoved({ last, odometer }, fix, isScarce) {
  if (isBeyondNoise(last, fix)) return true;
  const isRiding = metresBetween(last, fix) >= RIDING_MPS * secondsBetween(last, fix);
  return isStepApart(last, fix) && (isScarce || isRiding) && isUnderWay(odometer, fix);
}

/** `previous` is the fix delivered just before, or null where that is unknown. */
export function isWorthStoring(track, fix, previous) {
  if (!track.last) return true;
  const seconds = secondsBetween(track.last, fix);
  const isScarce = previous !== null && secondsBetween(previous, fix) >= SCARCE_S;
  if (hasMoved(track, fix, isScarce)) return seconds >= INTERVAL_S;
  return seconds >= (isUndecided(track) ? UNDECIDED_INTERVAL_S : STILL_INTERVAL_S);
}

/** The fix before a jump is stored too, or a spike after a long rest would look like a slow trip. */
export const isLeadIn = ({ last }, fix, next) =>
  secondsBetween(last, next) > LEAD_IN_S && isBeyondNoise(fix, next);

export function isCorner(track, fix, next) {
  const { last } = track;
  const cut = metresBetween(last, fix) + metresBetween(fix, next) - metresBetween(last, next);
  return cut >= CORNER_M && hasMoved(track, fix, false);
}

/** Moves on the time up to which the storage allowance is spent. */
export const spendAllowance = (spentUntil, fix) =>
  Math.max(spentUntil, fix.t - SAVINGS_S * 1000) + INTERVAL_S * 1000;
