import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { getCalendars } from 'expo-localization';

export const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;

export const formatTime = (time) => format(time, uses24HourClock ? 'HH:mm' : 'h:mm\u00a0aaa');

const year = (time) => (isThisYear(time) ? '' : ' yyyy');

export const formatDay = (time) => format(time, `EEE d MMM${year(time)}`);

export const formatLongDay = (time) => format(time, 'EEEE d MMMM');

export const formatWeekday = (time) => format(time, 'EEE');

export const formatDayAndTime = (time) => `${formatDay(time)}, ${formatTime(time)}`;

/** The time alone where it falls on the day of `reference`. */
export const formatTimeFrom = (reference, time) =>
  isSameDay(reference, time) ? formatTime(time) : formatDayAndTime(time);

export const formatTimeSpan = ({ startAt, endAt }) =>
  `${formatTime(startAt)} – ${formatTimeFrom(startAt, endAt)}`;

export const formatRange = ({ from, to }) =>
  `${format(from, 'd MMM')} – ${format(to - 1, 'd MMM yyyy')}`;

export function formatElapsed(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const twoDigits = (number) => String(number % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds)}`;
}

/** `amount` takes cents. `rate` takes a decimal, which may have up to four places. */
export function createMoneyFormat(currency) {
  const money = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
  return {
    amount: (cents) => money.format(cents / 100),
    rate: (rate) => money.format(Number(rate)),
  };
}
