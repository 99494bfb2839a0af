// What Stop has to ask before a shift can end.
import { isTooLong } from './shiftTimes';
import { HOUR } from './time';
import { shiftTime } from './tracking/shiftTime';

/** A longer shift is a sleepover, or a forgotten Stop. */
const USUAL_SHIFT = 12 * HOUR;

/** Why Stop cannot take the present time as the end, or null where it can. */
export function reasonToAskForEnd({ startAt }, track, phoneTime) {
  const now = shiftTime(track, phoneTime);
  if (isTooLong(startAt, now)) return 'tooLong';
  return now !== phoneTime || now < startAt ? 'clockChanged' : null;
}

/** "confirm", or the reason for asking when the shift ended. */
export const stopQuestion = (shift, track, phoneTime) =>
  reasonToAskForEnd(shift, track, phoneTime) ??
  (phoneTime - shift.startAt > USUAL_SHIFT ? 'long' : 'confirm');
