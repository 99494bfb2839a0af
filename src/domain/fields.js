import { z } from 'zod/v3';

import { strings } from '../i18n/strings';
import { kmText, rateText } from './decimals';
import { MOST_KM } from './limits';
import { comparable } from './names';
import { readTypedNumber, UNITS } from './typedNumber';

// Each field's rule, declared once. A field takes the typed text and gives the value to store.

const { errors } = strings;

function numberField({ unit, max, places, store, ifBlank }) {
  const faultOf = (value) => {
    if (value.lt(0) || value.gt(max)) return errors.outOfRange(max);
    if (places !== undefined && !value.round(places).eq(value)) return errors.decimals(places);
    return null;
  };
  return z.string().transform((text, context) => {
    const { value, problem } = readTypedNumber(text, unit);
    if (problem === 'blank' && ifBlank !== undefined) return ifBlank;
    const message = problem ? errors[problem] : faultOf(value);
    if (!message) return store(value.abs());
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

const RATE = { unit: UNITS.money, max: 10000, places: 4, store: rateText };
const KM = { unit: UNITS.km, max: MOST_KM, store: kmText };

export const rateField = numberField(RATE);
export const optionalRateField = numberField({ ...RATE, ifBlank: null });
export const kmField = numberField(KM);
export const missedKmField = numberField({ ...KM, ifBlank: kmText(0) });
export const breakField = numberField({
  unit: UNITS.minutes,
  max: 24 * 60,
  store: (value) => value.toNumber(),
  ifBlank: 0,
});

/** From this, a km rate is more likely to be cents. */
const HIGH_KM_RATE = 10;

export const kmRateWarning = (text) =>
  rateField.safeParse(text).data >= HIGH_KM_RATE ? strings.shift.highKmRate : undefined;

// Length is counted in characters, so that an emoji is not two.
export const textField = (max) =>
  z.string().refine(
    (text) => text.length <= max || [...text].length <= max,
    (text) => ({ message: errors.tooLong(max, [...text].length) }),
  );

export const nameField = (max) =>
  z
    .string()
    .trim()
    .refine((name) => comparable(name) !== '', errors.blankName)
    .pipe(textField(max));

/** Returns `data` to store when every field is right, and `errors` by field name. */
export function readForm(schema, values) {
  const { data, error } = schema.safeParse(values);
  const issues = error?.issues ?? [];
  return {
    data,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
  };
}
