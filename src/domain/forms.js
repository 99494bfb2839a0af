import { z } from 'zod/v3';

import { strings } from '../i18n/strings';
import { dayOf } from './calendar';
import { currencyFor, isCurrency } from './currency';
import { nameField, optionalRateField, rateField, readForm, textField } from './fields';
import { FORMULA, isAmong } from './names';
import { ROUNDING_CHOICES } from './pay';

const reader = (schema) => (values) => readForm(schema, values);

export const formOfClient = (client) => ({
  name: client?.name ?? '',
  hourlyRate: client?.hourlyRate ?? '',
  kmRateOverride: client?.kmRateOverride ?? '',
  notes: client?.notes ?? '',
  archived: client?.archived ?? false,
});

export const readClientForm = reader(
  z.object({
    name: nameField(80),
    hourlyRate: rateField,
    kmRateOverride: optionalRateField,
    notes: textField(2000),
    archived: z.boolean(),
  }),
);

/** What onboarding offers. */
export const firstSettings = (locale) => ({
  defaultKmRate: '0.99',
  weekStartDay: 1,
  roundingMinutes: 0,
  currency: currencyFor(locale),
});

/** Reads any subset of the settings that a worker can change. */
export const readSettingsForm = reader(
  z
    .object({
      defaultKmRate: rateField,
      weekStartDay: z.number().int().min(0).max(6),
      currency: z.string().trim().toUpperCase().refine(isCurrency, strings.errors.currency),
      roundingMinutes: z.number().refine((minutes) => ROUNDING_CHOICES.includes(minutes)),
      diagnosticsEnabled: z.boolean(),
    })
    .partial(),
);

/** `otherLabels` are those of the other activities. The CSV joins labels with semicolons. */
export function readActivityTypeForm(values, otherLabels) {
  const label = nameField(40)
    .refine((name) => !isAmong(name, otherLabels), strings.errors.repeatedActivity)
    .refine((name) => !name.includes(';'), strings.errors.semicolon)
    .refine((name) => !FORMULA.test(name), strings.errors.formula);
  return readForm(z.object({ label }), values);
}

export const readActivityForm = reader(
  z.object({
    activityTypeId: z.string({ message: strings.errors.chooseActivity }),
    at: z.number(),
    note: textField(500),
  }),
);

export const readEraseForm = reader(
  z.object({
    word: z
      .string()
      .trim()
      .regex(/^DELETE$/, strings.errors.typeDelete),
  }),
);

export const dayRangeError = (firstDay, lastDay) =>
  dayOf(lastDay) < dayOf(firstDay) ? strings.errors.rangeBackwards : undefined;
