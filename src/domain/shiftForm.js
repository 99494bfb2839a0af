import { z } from 'zod/v3';

import { strings } from '../i18n/strings';
import { placeInside } from './activityTimes';
import { dayOf } from './calendar';
import { rateText } from './decimals';
import { breakField, kmField, rateField, readForm, textField } from './fields';
import { MOST_NOTES } from './limits';
import { payFor, ratesFor } from './pay';
import { endError, isRunning, runningStartError } from './shiftTimes';
import { clockMinutesBetween, DAY } from './time';
import { wallOf, withWall } from './zones';

const FIGURES = z.object({
  breakMinutes: breakField,
  hourlyRate: rateField,
  kmRate: rateField,
  km: kmField,
});

/** Longer notes that are stored already stay whole, but cannot grow. */
const WITH_NOTES = FIGURES.extend({ notes: textField(MOST_NOTES) });

/**
 * `km` is null while it follows the trips, so that an open form has no old figure to write back.
 * `kmTypedAt` is when it was typed, if the shift was running then. `isRemeasured` is set by Reset,
 * and `leavesOutWalking` by the walking button, for new shifts to begin with.
 */
export const formOfShift = (shift, activities) => ({
  clientId: shift.clientId,
  startAt: shift.startAt,
  endAt: shift.endAt,
  breakMinutes: String(shift.breakMinutes),
  ...rateFields(shift),
  km: shift.kmEdited ? shift.km : null,
  kmBasis: shift.kmBasis,
  kmTypedAt: shift.kmTypedAt,
  tripChoices: shift.tripChoices,
  isRemeasured: false,
  leavesOutWalking: null,
  notes: shift.notes,
  activities,
  openActivity: null,
  lastValidTimes: null,
});

const COLUMNS_IN_FORM = [
  'clientId',
  'startAt',
  'endAt',
  'breakMinutes',
  'hourlyRate',
  'kmRate',
  'kmBasis',
  'kmTypedAt',
  'tripChoices',
  'notes',
];

/** Picks the form's values that are stored in its shift as they are. */
export const shiftFieldsOf = (values) =>
  Object.fromEntries(COLUMNS_IN_FORM.map((column) => [column, values[column]]));

const rateFields = ({ hourlyRate, kmRate }) => ({
  hourlyRate: rateText(hourlyRate),
  kmRate: rateText(kmRate),
});

/** Another client brings their rates. The `saved` shift's own client brings back the shift's. */
export function withClient(values, client, { settings, saved }) {
  const clientId = client?.id ?? null;
  if (clientId === values.clientId) return values;
  return {
    ...values,
    clientId,
    ...rateFields(clientId === saved.clientId ? saved : ratesFor(client, settings)),
  };
}

/**
 * Sets `times`. Activities move only with the whole shift: when both its ends have another date.
 */
export function withTimes(values, times, zone) {
  const next = { ...values, ...times };
  if (isRunning(next)) return next;
  const before = values.lastValidTimes ?? { startAt: values.startAt, endAt: values.endAt };
  // Between the two dates, the times are invalid.
  if (endError(next.startAt, next.endAt, zone)) return { ...next, lastValidTimes: before };
  const [start, end] = ['startAt', 'endAt'].map(
    (edge) => dayOf(wallOf(next[edge], zone)) - dayOf(wallOf(before[edge], zone)),
  );
  const moved = (at) => placeInside(withWall(at, zone, wallOf(at, zone) + start), next, zone);
  const activities =
    start * end > 0
      ? next.activities.map((one) => ({ ...one, at: moved(one.at) })).sort((a, b) => a.at - b.at)
      : next.activities;
  return { ...next, activities, lastValidTimes: null };
}

/** For a new shift, where picking the day it was worked should not leave the end behind. */
export function withStartAndEndDay(values, startAt, { zone, endAt: offeredEnd }) {
  const wall = (time) => wallOf(time, zone);
  const moved = dayOf(wall(startAt)) - dayOf(wall(values.startAt));
  // An end that the worker has put before the start, and then the day before, make an overnight
  // shift.
  const isEndPicked = (wall(values.endAt) - wall(offeredEnd)) % DAY !== 0;
  const isOvernight = isEndPicked && values.endAt <= values.startAt && moved === -DAY;
  const endAt = withWall(values.endAt, zone, wall(values.endAt) + (isOvernight ? 0 : moved));
  return withTimes(values, { startAt, endAt }, zone);
}

function timeErrors(values, { savedStartAt, zone, now }) {
  const { startAt, endAt } = values;
  const errors = isRunning(values)
    ? { startAt: startAt !== savedStartAt && runningStartError(startAt, now) }
    : { endAt: endError(startAt, endAt, zone) };
  if (errors.startAt || errors.endAt) return errors;
  const length = Math.max(0, clockMinutesBetween(startAt, endAt ?? now));
  const breakMinutes = breakField.safeParse(values.breakMinutes).data;
  return breakMinutes > length ? { breakMinutes: strings.errors.breakTooLong(length) } : {};
}

/**
 * `shownKm` is the shift's km where none is typed. In `data`, `km` is null unless the worker's own
 * figure is to be paid.
 */
export function readShiftForm(values, { shownKm, savedNotes, ...times }) {
  const schema = values.notes.length <= savedNotes.length ? FIGURES : WITH_NOTES;
  const form = readForm(schema, { ...values, km: values.km ?? shownKm });
  const errors = { ...form.errors, ...timeErrors(values, times) };
  if (Object.keys(errors).length > 0) return { errors };
  return { errors, data: { ...values, ...form.data, km: values.km && form.data.km } };
}

const isZero = (rate) => rateField.safeParse(rate).data === '0.00';

export const zeroRatesOf = ({ hourlyRate, kmRate }) => [
  ...(isZero(hourlyRate) ? ['hourlyRate'] : []),
  ...(isZero(kmRate) ? ['kmRate'] : []),
];

/** The pay for a form's clean `data`. `payUntil` is its end, or the present while it runs. */
export const payOfForm = (data, { shownKm, payUntil, roundingMinutes }) =>
  payFor({ ...data, endAt: payUntil, km: data.km ?? shownKm }, roundingMinutes);
