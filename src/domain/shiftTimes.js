import { strings } from '../i18n/strings';
import { dayOf } from './calendar';
import { clockMinutesBetween, DAY, HOUR, MINUTE } from './time';
import { wallOf } from './zones';

const { errors } = strings;

export const LONGEST_SHIFT = 24 * HOUR;

const SLIP = 3 * MINUTE;
const OLD = 300 * DAY;

export const isRunning = (shift) => shift.endAt === null;

export const isTooLong = (startAt, endAt) =>
  clockMinutesBetween(startAt, endAt) * MINUTE > LONGEST_SHIFT;

export function endError(startAt, endAt, zone) {
  if (isTooLong(startAt, endAt)) return errors.endTooLate;
  if (endAt > startAt) return undefined;
  const isDayBefore = dayOf(wallOf(endAt, zone)) < dayOf(wallOf(startAt, zone));
  return isDayBefore ? errors.endDateBeforeStart : errors.endBeforeStart;
}

export function runningStartError(startAt, now) {
  if (startAt > now) return errors.startInFuture;
  return isTooLong(startAt, now) ? errors.shiftTooLong : undefined;
}

/** Compared by the minutes shown, so that back-to-back shifts do not overlap. */
export const overlap = (a, b) =>
  clockMinutesBetween(a.startAt, b.endAt) > 0 && clockMinutesBetween(b.startAt, a.endAt) > 0;

/** A Start that was probably tapped by mistake. */
export const isSlip = (shift, activities, now) =>
  now - shift.createdAt <= SLIP &&
  shift.startAt === shift.createdAt &&
  shift.gpsKm === 0 &&
  activities.length === 0 &&
  shift.notes === '' &&
  !shift.kmEdited;

/** These times can be saved, but are seldom meant. */
export function warningAboutTimes({ startAt, endAt }, now) {
  if (endAt !== null && clockMinutesBetween(now, endAt) > 0) return 'future';
  return now - startAt > OLD ? 'old' : null;
}

export function breakError({ startAt, endAt, breakMinutes }) {
  const length = Math.max(0, clockMinutesBetween(startAt, endAt));
  return breakMinutes > length ? errors.breakTooLong(length) : undefined;
}

/** Reads the answer to "When did the shift end?", which cannot be after `latest`. */
export function readEndForm({ endAt }, shift, latest) {
  const message =
    endError(shift.startAt, endAt, shift.zone) ??
    breakError({ ...shift, endAt }) ??
    (endAt > latest && errors.endInFuture);
  return message ? { errors: { endAt: message } } : { errors: {}, data: { endAt } };
}
