import { ROUNDING_CHOICES } from '../domain/pay';
import { strings } from '../i18n/strings';

// The choices that more than one screen offers.

export const clientOptions = (clients) => [
  ...clients.map(({ id, name, archived }) => ({
    value: id,
    label: archived ? strings.clients.markArchived(name) : name,
  })),
  { value: null, label: strings.noClient },
];

export const WEEK_START_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((day) => ({
  value: day,
  label: strings.weekdays[day],
}));

export const ROUNDING_OPTIONS = ROUNDING_CHOICES.map((value) => ({
  value,
  label: strings.settings.roundingChoice(value),
}));
