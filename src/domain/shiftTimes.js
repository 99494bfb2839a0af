import { strings } from '../i18n/strings';
import { clockMinutesBetween, HOUR, MINUTE } from './time';

const { errors } = strings;

export const LONGEST_SHIFT = 24 * HOUR;

export const isRunning = (shift) => shift.endAt === null;

export const isTooLong = (startAt, endAt) =>
  clockMinutesBetween(startAt, endAt) * MINUTE > LONGEST_SHIFT;

export function endError(startAt, endAt) {
  if (endAt <= startAt) return errors.endBeforeStart;
  return isTooLong(startAt, endAt) ? errors.shiftTooLong : undefined;
}

export function runningStartError(startAt, now) {
  if (startAt > now) return errors.startInFuture;
  return isTooLong(startAt, now) ? errors.shiftTooLong : undefined;
}

/** Compared by the minutes shown, so that back-to-back shifts do not overlap. */
export const overlap = (a, b) =>
  clockMinutesBetween(a.startAt, b.endAt) > 0 && clockMinutesBetween(b.startAt, a.endAt) > 0;

/** Why Stop cannot take the present time as the end, or null where it can. */
export function reasonToAskForEnd({ startAt }, setBack, now) {
  if (isTooLong(startAt, now)) return 'tooLong';
  return setBack > 0 || now < startAt ? 'clockSetBack' : null;
}

/** Reads the answer to "When did the shift end?". A clock that was set back has no say in it. */
export function readEndForm({ endAt }, { startAt }, now, reason) {
  const inFuture = endAt > now && reason !== 'clockSetBack';
  const message = endError(startAt, endAt) ?? (inFuture && errors.endInFuture);
  return message ? { errors: { endAt: message } } : { errors: {}, data: { endAt } };
}
