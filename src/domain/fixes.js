import { HOUR, MINUTE, SECOND } from './time';

/** Satellite time and the phone's clock may differ by this much. */
export const CLOCK_SKEW = 2 * MINUTE;

/** How long after Stop a fix still belongs to the shift. */
export const FINAL_FIX_WINDOW = 10 * SECOND;

/** Some receivers miss the GPS week counter's rollover, and date every fix this much too early. */
const ROLLOVER = 1024 * 7 * 24 * HOUR;

export const isClockSetBack = (seenAt, now) => seenAt !== null && now < seenAt - CLOCK_SKEW;

/** Turns a location as the phone reports it into a fix. */
export function toFix({ timestamp, coords }, now) {
  const t = Math.round(timestamp);
  return {
    t: now - t > ROLLOVER / 2 ? t + ROLLOVER : t,
    lat: coords?.latitude,
    lon: coords?.longitude,
    accuracy: coords?.accuracy,
  };
}
