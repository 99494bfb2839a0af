// What Stop has to ask before a shift can end.
import { dayOf } from './calendar';
import { isRunning, isTooLong } from './shiftTimes';
import { HOUR } from './time';
import { shiftTime } from './tracking/shiftTime';
import { wallOf, wallStartOf } from './zones';

/**
 * A longer shift, or one that runs through this hour of the night, is a sleepover or a forgotten
 * Stop.
 */
const USUAL_SHIFT = 12 * HOUR;
const DEAD_OF_NIGHT = 3 * HOUR;

function mayBeForgotten({ startAt, zone }, now) {
  const nightOf = (time) => dayOf(wallOf(time, zone) - DEAD_OF_NIGHT);
  return now - startAt > USUAL_SHIFT || nightOf(now) > nightOf(startAt);
}

export const isLeftFromEarlierDay = (shift, now) =>
  isRunning(shift) &&
  mayBeForgotten(shift, now) &&
  dayOf(wallOf(now, shift.zone)) > wallStartOf(shift);

/** Why Stop cannot take the present time as the end, or null where it can. */
export function reasonToAskForEnd({ startAt }, track, phoneTime) {
  const now = shiftTime(track, phoneTime);
  if (isTooLong(startAt, now)) return 'tooLong';
  return now !== phoneTime || now < startAt ? 'clockChanged' : null;
}

/** Returns "confirm", or why to ask for the end. The worker vouched for the shift at `vouchedAt`. */
export const stopQuestion = (shift, track, phoneTime, vouchedAt = shift.startAt) =>
  reasonToAskForEnd(shift, track, phoneTime) ??
  (mayBeForgotten({ ...shift, startAt: vouchedAt }, phoneTime) ? 'long' : 'confirm');
