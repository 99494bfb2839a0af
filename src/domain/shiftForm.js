import { z } from 'zod/v3';

import { strings } from '../i18n/strings';
import { rateText } from './decimals';
import { breakField, kmField, rateField, readForm } from './fields';
import { payFor, ratesFor } from './pay';
import { endError, isRunning, runningStartError } from './shiftTimes';
import { clockMinutesBetween, dayOf, withPicked } from './time';

const schema = z.object({
  breakMinutes: breakField,
  hourlyRate: rateField,
  kmRate: rateField,
  km: kmField,
});

/**
 * `km` is null while it follows the trips, so that an open form has no old figure to write back.
 * `kmTypedAt` is when it was typed, if the shift was running then. `isRemeasured` is set once the
 * worker has switched a trip or reset the km.
 */
export const formOfShift = (shift, activities) => ({
  clientId: shift.clientId,
  startAt: shift.startAt,
  endAt: shift.endAt,
  breakMinutes: String(shift.breakMinutes),
  ...rateFields(shift),
  km: shift.kmEdited ? shift.km : null,
  kmTypedAt: shift.kmTypedAt,
  tripChoices: shift.tripChoices,
  isRemeasured: false,
  notes: shift.notes,
  activities,
});

const rateFields = ({ hourlyRate, kmRate }) => ({
  hourlyRate: rateText(hourlyRate),
  kmRate: rateText(kmRate),
});

export const withClient = (values, client, settings) => ({
  ...values,
  clientId: client?.id ?? null,
  ...rateFields(ratesFor(client, settings)),
});

/** For a new shift, where picking the day it was worked should not leave the end behind. */
export function withStartAndEndDay(values, startAt) {
  const sameDay = dayOf(values.startAt) === dayOf(values.endAt);
  const endAt = sameDay ? withPicked(values.endAt, 'date', new Date(startAt)) : values.endAt;
  return { ...values, startAt, endAt };
}

export const withTypedKm = (values, km, now) => ({
  ...values,
  km,
  kmTypedAt: isRunning(values) ? now : null,
});

export const withTripChoices = (values, tripChoices) => ({
  ...values,
  km: null,
  kmTypedAt: null,
  tripChoices,
  isRemeasured: true,
});

export const withKmReset = (values) => withTripChoices(values, []);

/** The typed figure as it would be saved, or undefined where there is none that can be read. */
export const typedKmOf = ({ km }) => kmField.safeParse(km).data;

function timeErrors(values, savedStartAt, now) {
  const { startAt, endAt } = values;
  if (isRunning(values)) {
    const message = startAt !== savedStartAt && runningStartError(startAt, now);
    return message ? { startAt: message } : {};
  }
  const message = endError(startAt, endAt);
  if (message) return { endAt: message };
  const length = clockMinutesBetween(startAt, endAt);
  const breakMinutes = breakField.safeParse(values.breakMinutes).data;
  return breakMinutes > length ? { breakMinutes: strings.errors.breakTooLong(length) } : {};
}

/**
 * `shownKm` is the shift's km where none is typed. In `data`, `km` is null unless the worker's own
 * figure is to be paid.
 */
export function readShiftForm(values, { savedStartAt, shownKm, now }) {
  const form = readForm(schema, { ...values, km: values.km ?? shownKm });
  const errors = { ...form.errors, ...timeErrors(values, savedStartAt, now) };
  if (Object.keys(errors).length > 0) return { errors };
  return { errors, data: { ...values, ...form.data, km: values.km && form.data.km } };
}

export const hasZeroRate = ({ hourlyRate }) => rateField.safeParse(hourlyRate).data === '0.00';

/** The pay for what is typed so far, or null while a field cannot be read. */
export function payOfForm(values, { shownKm, payUntil, roundingMinutes }) {
  const { data } = readShiftForm(values, { savedStartAt: values.startAt, shownKm, now: payUntil });
  if (!data) return null;
  return payFor({ ...data, endAt: payUntil, km: data.km ?? shownKm }, roundingMinutes);
}
