// Reads and changes the km of a shift's form, which has these values for them:
//   km            the typed total, or null, so that an open form has no old figure to write back
//   missedKm      the missed km as typed
//   typedOver     the values that made up the list when the total was typed, or the form opened
//   isRemeasured  whether the worker has asked for the list as it measures today
import { strings } from '../i18n/strings';
import { kmField, missedKmField } from './fields';
import { MOST_KM } from './limits';
import { figuresFor, rivalListKm } from './shiftKm';
import { isRunning } from './shiftTimes';
import { measureShift } from './trips/measurement';
import { hasOwnChoices } from './trips/tripChoices';

export function listValuesOf({ startAt, endAt, tripChoices, missedKm }) {
  return { startAt, endAt, tripChoices, missedKm: missedKmField.safeParse(missedKm).data ?? '0' };
}

export const withListKm = (values) => ({ ...values, km: null, isRemeasured: true });

export const withKmReset = (values) => ({ ...withListKm(values), missedKm: '', tripChoices: [] });

/** Emptying the field of a running shift hands it back to the list. */
export const withTypedKm = (values, km) => ({
  ...values,
  km: isRunning(values) && km.trim() === '' ? null : km,
  typedOver: listValuesOf(values),
});

export const hasKmEdits = (values) =>
  values.km !== null || listValuesOf(values).missedKm > 0 || hasOwnChoices(values.tripChoices);

/** Returns the measurement as `gps`, the `km` to show, any rival `listKm`, and `errors`. */
export function readKm(values, shift, track) {
  const list = listValuesOf(values);
  const gps = measureShift({ ...shift, ...list, endAt: list.endAt ?? shift.endAt }, track);
  const { km } = figuresFor(shift, { ...values, ...list }, gps);
  const listKm = rivalListKm({ ...list, km: kmField.safeParse(km).data }, gps);
  const isTooFar = gps.chosenKm + Number(list.missedKm) > MOST_KM;
  const errors = isTooFar && list.missedKm > 0 ? { missedKm: strings.errors.tooFar(MOST_KM) } : {};
  return { gps, km, listKm, errors };
}

/** Both lists are measured on the same track, so only the worker's own changes can part them. */
export function isListChangedSinceTyped(values, shift, track) {
  const rivalOf = (list) => readKm({ ...values, ...list }, { ...shift, endAt: null }, track).listKm;
  return values.km !== null && ![undefined, rivalOf(values.typedOver)].includes(rivalOf(values));
}

export const kmIfEndingAt = (endAt, values, { shift, track }) =>
  kmField.safeParse(values.km).data ?? readKm({ ...values, endAt, km: null }, shift, track).km;
