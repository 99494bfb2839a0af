// A shift goes by the clock that it began on, whatever the phone's clock is set to meanwhile.
import { MINUTE, SECOND } from '../time';

/** A phone corrects its own clock by less than this. */
const CLOCK_DRIFT = 2 * MINUTE;

/** All of a running shift's times are shift times. `track` is null until it is first saved. */
export const shiftTime = (track, phoneTime) => phoneTime + (track?.correction ?? 0);

/** `notBefore` is a shift time that is known to have passed. */
export function afterClockCheck(track, phoneTime, notBefore) {
  const lost = Math.max(track.life.aliveAt, notBefore) - shiftTime(track, phoneTime);
  if (lost <= CLOCK_DRIFT) return track;
  // The last sign came a little before the change, and people set clocks by whole minutes.
  return { ...track, correction: track.correction + MINUTE * Math.ceil((lost - SECOND) / MINUTE) };
}
