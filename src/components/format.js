import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import { dayOf, isoTime, noonOf } from '../domain/calendar';
import { wallOf } from '../domain/zones';

export const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;

// These take wall times.

const formatWall = (wall, pattern) => format(noonOf(wall), pattern);

// A time is read on a day with no change of the clocks, where every time exists.
export const formatTime = (wall) =>
  uses24HourClock
    ? isoTime(wall)
    : format(new Date(`2001-01-15T${isoTime(wall)}`), 'h:mm\u00a0aaa');

const year = (wall) =>
  new Date(wall).getUTCFullYear() === new Date().getFullYear() ? '' : ' yyyy';

export const formatDay = (wall) => formatWall(wall, `EEE d MMM${year(wall)}`);

export const formatLongDay = (wall) => formatWall(wall, 'EEEE d MMMM');

export const formatWeekday = (wall) => formatWall(wall, 'EEE');

export const formatRange = ({ from, to }) =>
  `${formatWall(from, 'd MMM')} – ${formatWall(to - 1, 'd MMM yyyy')}`;

/** Formats for moments, as the clocks of `zone` showed them. */
export function timesIn(zone) {
  const wall = (moment) => wallOf(moment, zone);
  const time = (moment) => formatTime(wall(moment));
  const day = (moment) => formatDay(wall(moment));
  const dayAndTime = (moment) => `${day(moment)}, ${time(moment)}`;
  /** The time alone where it falls on the day of `reference`. */
  const timeFrom = (reference, moment) =>
    dayOf(wall(reference)) === dayOf(wall(moment)) ? time(moment) : dayAndTime(moment);
  const span = ({ startAt, endAt }) => `${time(startAt)} – ${timeFrom(startAt, endAt)}`;
  return { time, day, dayAndTime, timeFrom, span };
}

export function formatElapsed(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const twoDigits = (number) => String(number % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds)}`;
}
