// Puts fixes on shift time. Android's can carry satellite time, which may be minutes from it. A
// dating is `{ offset, rival }`: what to add to a fix's time, and another offset that is on trial.
// Lateness alone never changes the offset, since the phone can hold its deliveries back.
import { HOUR, SECOND } from '../time';

/** A fix may seem this far ahead of its delivery, or this far behind, on a clock that is right. */
export const AHEAD = 5 * SECOND;
const BEHIND = 15 * SECOND;
/** Held jobs run within this time of each other. An offset shows as the same lag after it. */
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
 * Deliveries come in bursts, and only the least lag of a burst says anything about the clock. The
 * rival keeps that lag for the latest burst and for the one `before`, so that they can be compared.
 */
function nextRival(rival, latest) {
  if (!rival) return latest;
  const { lag, at, isNeeded } = rival;
  if (Math.abs(latest.at - at) >= TRIAL) return { ...latest, before: { lag, isNeeded } };
  return latest.lag < lag ? { ...rival, ...latest, at } : rival;
}

/**
 * `newest` is the freshest of `fixes`, which came at `now`. Returns the next `dating`, the same
 * object if unchanged, the `fixes` to use, and the `delay` where they come steadily late. Fixes
 * whose date `cannotBeRight` are held back until it is known when they were taken.
 */
export function afterDelivery(dating, { fixes, newest, now }, cannotBeRight) {
  const { offset } = dating;
  const all = [...(dating.rival?.held ?? []), ...fixes];
  const lag = now - newest.t;
  if (lag >= offset - AHEAD && lag <= offset + BEHIND) {
    return { dating: dating.rival ? { offset, rival: null } : dating, fixes: all };
  }
  const isNeeded = cannotBeRight(newest);
  const rival = nextRival(dating.rival, { lag, at: now, isNeeded });
  if (lag === rival.lag && Math.abs(lag - rival.before?.lag) <= AHEAD) {
    if (rival.before.isNeeded) {
      return { dating: { offset: Math.min(lag, rival.before.lag), rival: null }, fixes: all };
    }
    if (!isNeeded && all.length === fixes.length) return { dating, fixes, delay: lag - offset };
  }
  const held = isNeeded ? all.filter(cannotBeRight).slice(-MOST_HELD) : [];
  return {
    dating: { offset, rival: { ...rival, held } },
    fixes: all.filter((fix) => !held.includes(fix)),
  };
}
