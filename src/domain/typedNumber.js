import { Big } from 'big.js';

/** What may stand around the digits in each kind of field. */
export const UNITS = {
  money:
    /^(?:[a-z]{0,3} ?[$€£¥]|aud|nzd) ?| ?(?:[$€£¥]|aud|nzd)? ?(?:(?:\/|per|p\/?) ?(?:h|hr|hour|km))?$/g,
  km: / ?(?:kms?|kilomet(?:re|er)s?)$/,
  minutes: / ?(?:m|mins?|minutes?)$/,
};

const LONGEST_NUMBER = 40;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^-?[1-9]\d{0,2}(?:(?:,\d{3})+\.|(?:\.\d{3})+,)\d*$/;
const PLAIN = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const CENTS = / ?(?:c|¢|cents?)$/;
const DOLLARS = /[$€£¥]/;
/** Fewer cents than this, with decimals, are dollars with a stray "c". */
const FEWEST_CENTS = 10;

/** Reads a number as people type it. Returns `{ value }`, a Big, or `{ problem }`. */
export function readTypedNumber(text, unit) {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  if (typed === '') return { problem: 'blank' };
  if (typed.length > LONGEST_NUMBER) return { problem: 'notANumber' };

  let digits = typed.replace(unit, '');
  const inCents = unit === UNITS.money && CENTS.test(digits);
  if (inCents) digits = digits.replace(CENTS, '');
  if (THOUSANDS_OR_DECIMALS.test(digits)) return { problem: 'ambiguous' };
  if (GROUPED.test(digits)) digits = digits.replace(/[.,](?=.*[.,])/g, '');
  if (!PLAIN.test(digits)) return { problem: 'notANumber' };

  const value = Big(digits.replace(',', '.'));
  const hasPoint = /[.,]/.test(digits);
  if (unit === UNITS.minutes && hasPoint) return { problem: 'hoursOrMinutes' };
  if (inCents && (DOLLARS.test(typed) || (hasPoint && value.lt(FEWEST_CENTS)))) {
    return { problem: 'dollarsOrCents' };
  }
  return { value: inCents ? value.div(100) : value };
}
