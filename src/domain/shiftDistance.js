import { kmText } from './decimals';
import { CLOCK_SKEW, FINAL_FIX_WINDOW, isClockSetBack } from './fixes';
import { findGaps, metresWithin } from './meter';
import { isRunning, LONGEST_SHIFT } from './shiftTimes';
import { startOfClockMinute } from './time';

/**
 * The fixes that belong to a shift. Tracking began at `createdAt`, whatever the start was later
 * corrected to, so a cached fix from before the tap never counts.
 */
export function fixesOf(shift, track, fixes, now) {
  // Two stretches of road with the same times would be measured as a zigzag between them.
  if (isClockSetBack(track.life.lastFixAt, now)) return [];
  const last = Math.min(endOfTracking(shift, track), now + CLOCK_SKEW);
  return fixes.filter(({ t }) => t >= shift.createdAt && t <= last);
}

function endOfTracking(shift, track) {
  if (track.stoppedAt !== null) return track.stoppedAt;
  return isRunning(shift) ? shift.startAt + LONGEST_SHIFT : shift.endAt + FINAL_FIX_WINDOW;
}

function measuredRange(points, { startAt, endAt }) {
  // An end in the minute of Stop keeps the final fix, also when that minute was picked again.
  const stoppedAt = (points[points.length - 1]?.t ?? 0) - FINAL_FIX_WINDOW;
  const keepsAll = endAt === null || endAt >= startOfClockMinute(stoppedAt);
  return { from: startOfClockMinute(startAt), to: keepsAll ? Infinity : endAt };
}

/** The GPS distance between a shift's times. */
export function gpsKmBetween(points, times) {
  const { from, to } = measuredRange(points, times);
  return metresWithin(points, from, to) / 1000;
}

const sameTimes = (a, b) => a.startAt === b.startAt && a.endAt === b.endAt;

/** A stored shift's GPS distance once it has `times`. */
export const gpsKmAt = (shift, points, times) =>
  sameTimes(shift, times) ? shift.gpsKm : gpsKmBetween(points, times);

/** All that the shift's detail shows of GPS, for the times in its form. */
export function measurementAt(shift, points, times) {
  const { from, to } = measuredRange(points, times);
  return {
    // A single point has no distance, so it is no measurement.
    measured: points.length > 1,
    km: gpsKmAt(shift, points, times),
    gaps: findGaps(points).filter((gap) => gap.to > from && gap.from < to),
  };
}

/** The km that is paid follows GPS until the worker has typed their own. */
export const withGpsKm = (shift, gpsKm) => ({
  ...shift,
  gpsKm,
  km: shift.kmEdited ? shift.km : kmText(gpsKm),
});
