// Puts fixes on the phone's clock. Android's can carry satellite time, which may be minutes from it.
// A clock is `{ offset, rival }`: what to add to a fix's time, and another offset that is on trial.
import { HOUR, SECOND } from '../time';

/** A fix may seem this far ahead of its delivery, or this far behind, on a clock that is right. */
export const AHEAD = 5 * SECOND;
const BEHIND = 15 * SECOND;
/** A late batch lags once. Another clock lags by the same amount again, this much later. */
const TRIAL = 8 * SECOND;
const MOST_HELD = 60;

/** Some receivers miss the GPS week counter's rollover, and date every fix this much too early. */
const ROLLOVER = 1024 * 7 * 24 * HOUR;

export const newDating = () => ({ offset: 0, rival: null });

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

export const dated = ({ offset }, fix) => (offset ? { ...fix, t: fix.t + offset } : fix);

/**
 * `lag` is how old the freshest of `fixes` seemed when it was delivered. Returns the next clock, the
 * same object if unchanged, and the fixes to use now. While an offset is on trial, the fixes that
 * `mustWait` are held back until it is known when they were taken.
 */
export function afterDelivery(dating, { fixes, lag, now }, mustWait) {
  const { offset, rival } = dating;
  const held = rival?.held ?? [];
  if (lag >= offset - AHEAD && lag <= offset + BEHIND) {
    return { dating: rival ? { offset, rival: null } : dating, fixes: [...held, ...fixes] };
  }
  const isDue = !rival || now - rival.at >= TRIAL;
  if (rival && isDue && Math.abs(lag - rival.lag) <= AHEAD) {
    const proven = { offset: Math.min(lag, rival.lag), rival: null };
    return { dating: proven, fixes: [...held, ...fixes] };
  }
  const waits = (fix) => mustWait(dated(dating, fix));
  const waiting = fixes.filter(waits);
  if (!isDue && waiting.length === 0) return { dating, fixes };
  const onTrial = isDue ? { lag, at: now } : rival;
  const queue = [...held, ...waiting];
  return {
    dating: { offset, rival: { ...onTrial, held: queue.slice(-MOST_HELD) } },
    fixes: [...queue.slice(0, -MOST_HELD), ...fixes.filter((fix) => !waits(fix))],
  };
}
