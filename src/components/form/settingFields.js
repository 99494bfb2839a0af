import { kmRateWarning } from '../../domain/fields';
import { strings } from '../../i18n/strings';
import { NUMERIC } from './TextField';

// Typed both in onboarding and in Settings.

export const KM_RATE_FIELD = {
  warningOf: kmRateWarning,
  label: strings.settings.defaultKmRate,
  hint: strings.settings.defaultKmRateHint,
  ...NUMERIC,
};

export const CURRENCY_FIELD = {
  label: strings.settings.currency,
  hint: strings.settings.currencyHint,
  autoCapitalize: 'characters',
  autoCorrect: false,
  selectTextOnFocus: true,
};
