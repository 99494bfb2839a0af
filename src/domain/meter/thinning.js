// Chooses the fixes to store. Only stored fixes are measured.
import { isStepApart, secondsBetween } from './fix';
import { isUndecided } from './track';

/** Caps driving at about 720 points an hour, yet keeps every fix of an uneven 5 s cadence. */
const MIN_INTERVAL_S = 4.5;
/** A doubtful place needs witnesses even when the phone lies still. */
const UNDECIDED_INTERVAL_S = 15;
/** A still phone leaves a sign of life this often. */
const STILL_INTERVAL_S = 300;
/** Beyond this, the last stored point no longer shows when a sudden move began. */
const LEAD_IN_S = 10;

export function isWorthStoring(track, fix) {
  if (!track.last) return true;
  const seconds = secondsBetween(track.last, fix);
  if (isStepApart(track.last, fix)) return seconds >= MIN_INTERVAL_S;
  return seconds >= (isUndecided(track) ? UNDECIDED_INTERVAL_S : STILL_INTERVAL_S);
}

/** The fix before a jump is stored too, or a spike after a long rest would look like a slow trip. */
export function needsLeadIn(track, previous, fix) {
  if (!track.last || previous.t <= track.last.t) return false;
  return secondsBetween(track.last, fix) > LEAD_IN_S && isStepApart(previous, fix);
}
