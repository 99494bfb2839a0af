import { isUsableFix } from '../meter';
import { MINUTE } from '../time';
import { canTrack } from './plan';

/** Longer than the slowest cadence of a working phone, 30 s, plus Android's batching. */
export const FRESH = MINUTE;

/** One old fix is normal, since phones start with their last known place. */
const MISDATED_IN_A_ROW = 3;

export const NO_SIGNAL = { usableAt: null, inaccurateAt: null, misdated: 0 };

/** What a delivery of `count` fixes says about the signal. `fresh` are the shift's, and recent. */
export function signalAfter(signal, { count, taken, fresh }, now) {
  if (fresh.some(isUsableFix)) return { ...NO_SIGNAL, usableAt: now };
  if (fresh.length > 0) return { ...signal, inaccurateAt: now, misdated: 0 };
  return { ...signal, misdated: signal.misdated + count - taken };
}

/** The chip, and the cause to explain. Only a usable fix that really arrived gives "tracking". */
export function gpsStatus(
  { access, startFailed, saveFailed, paused, signal },
  { isPastLimit, isFrozen },
  now,
) {
  const isFresh = (at) => at !== null && Math.abs(now - at) <= FRESH;
  const foregroundOnly = access === 'foreground' ? 'foregroundOnly' : null;

  if (isPastLimit) return { chip: 'paused', cause: 'tooLong' };
  if (access !== null && !canTrack(access)) return { chip: 'noPermission', cause: access };
  if (startFailed) return { chip: 'paused', cause: 'startFailed' };
  if (saveFailed) return { chip: 'paused', cause: 'saveFailed' };
  if (signal.misdated >= MISDATED_IN_A_ROW) return { chip: 'weak', cause: 'wrongDate' };
  if (paused && foregroundOnly) return { chip: 'paused', cause: foregroundOnly };
  if (isFrozen) return { chip: 'weak', cause: 'frozen' };
  if (isFresh(signal.usableAt)) return { chip: 'tracking', cause: foregroundOnly ?? 'none' };
  if (isFresh(signal.inaccurateAt)) return { chip: 'weak', cause: 'inaccurate' };
  return { chip: 'weak', cause: signal.usableAt === null ? 'searching' : 'stale' };
}
