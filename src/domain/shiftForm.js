import { z } from 'zod/v3';

import { placeInside } from './activityTimes';
import { dayOf } from './calendar';
import { rateText } from './decimals';
import { breakField, kmField, missedKmField, rateField, readForm, textField } from './fields';
import { listValuesOf, readKm } from './kmForm';
import { MOST_NOTES } from './limits';
import { ratesFor } from './pay';
import { breakError, endError, isRunning, runningStartError } from './shiftTimes';
import { wallOf, withWall } from './zones';

const FIGURES = z.object({
  breakMinutes: breakField,
  hourlyRate: rateField,
  kmRate: rateField,
  km: kmField,
  missedKm: missedKmField,
});

/** Longer notes that are stored already stay whole, but cannot grow. */
const WITH_NOTES = FIGURES.extend({ notes: textField(MOST_NOTES) });

/** kmForm.js describes the km values. `leavesOutWalking` is a choice for new shifts to begin with. */
export const formOfShift = (shift, activities) => ({
  clientId: shift.clientId,
  startAt: shift.startAt,
  endAt: shift.endAt,
  breakMinutes: String(shift.breakMinutes),
  ...rateFields(shift),
  km: shift.kmEdited ? shift.km : null,
  missedKm: shift.missedKm > 0 ? shift.missedKm : '',
  typedOver: listValuesOf(shift),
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
  'missedKm',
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

/** A new shift's end moves to another day with its start, until it has a day of its own. */
export function withStartAndEndDay(values, startAt, zone) {
  const day = (time) => dayOf(wallOf(time, zone));
  const moved = day(values.endAt) === day(values.startAt) ? day(startAt) - day(values.startAt) : 0;
  const endAt = withWall(values.endAt, zone, wallOf(values.endAt, zone) + moved);
  return withTimes(values, { startAt, endAt }, zone);
}

function timeErrors(values, saved, now) {
  const { startAt, endAt } = values;
  const errors = isRunning(values)
    ? { startAt: startAt !== saved.startAt && runningStartError(startAt, now) }
    : { endAt: endError(startAt, endAt, saved.zone) };
  if (errors.startAt || errors.endAt) return errors;
  const breakMinutes = breakField.safeParse(values.breakMinutes).data;
  const error = breakError({ startAt, endAt: endAt ?? now, breakMinutes });
  return error && { breakMinutes: error };
}

/** Also returns what `readKm` does. In `data`, `km` is null unless a total was typed. */
export function readShiftForm(values, { shift, track }, now) {
  const reading = readKm(values, shift, track);
  const schema = values.notes.length <= shift.notes.length ? FIGURES : WITH_NOTES;
  const form = readForm(schema, { ...values, km: reading.km });
  const errors = { ...form.errors, ...reading.errors, ...timeErrors(values, shift, now) };
  if (Object.keys(errors).length > 0) return { ...reading, errors };
  return { ...reading, data: { ...values, ...form.data, km: values.km && form.data.km } };
}

const isZero = (rate) => rateField.safeParse(rate).data === '0.00';

export const zeroRatesOf = ({ hourlyRate, kmRate }) => [
  ...(isZero(hourlyRate) ? ['hourlyRate'] : []),
  ...(isZero(kmRate) ? ['kmRate'] : []),
];
