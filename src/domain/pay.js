import { Big } from 'big.js';

import { clockMinutesBetween } from './time';

export const ROUNDING_CHOICES = [0, 6, 15];

const hundredths = (amount) => amount.times(100).round(0, Big.roundHalfUp).toNumber();

export function paidMinutes({ startAt, endAt, breakMinutes }, roundingMinutes) {
  const worked = Math.max(0, clockMinutesBetween(startAt, endAt) - breakMinutes);
  return roundingMinutes ? Math.ceil(worked / roundingMinutes) * roundingMinutes : worked;
}

/**
 * The one source of a shift's figures. All are whole numbers, so they can be summed exactly.
 * The total is rounded once, and the km share is what the hours leave, so the parts add up.
 */
export function payFor(shift, roundingMinutes) {
  const minutes = paidMinutes(shift, roundingMinutes);
  const km = Big(shift.km);
  const forHours = Big(shift.hourlyRate).times(minutes).div(60);
  const cents = hundredths(forHours.plus(km.times(shift.kmRate)));
  const hourCents = hundredths(forHours);
  return { minutes, kmHundredths: hundredths(km), hourCents, kmCents: cents - hourCents, cents };
}

/** The rates that a shift copies from its client, who may be missing. */
export const ratesFor = (client, settings) => ({
  hourlyRate: client?.hourlyRate ?? '0',
  kmRate: client?.kmRateOverride ?? settings.defaultKmRate,
});
