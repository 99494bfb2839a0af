import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

// Times are epoch milliseconds. A range is `{ from, to }`, and `to` is outside it.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const startOfClockMinute = (time) => Math.floor(time / MINUTE) * MINUTE;

/** Minutes between two times as their clocks read, so that a timesheet adds up by hand. */
export const clockMinutesBetween = (from, to) =>
  (startOfClockMinute(to) - startOfClockMinute(from)) / MINUTE;

export const dayOf = (time) => startOfDay(time).getTime();

export const daysAfter = (time, days) => addDays(time, days).getTime();

export function weekOf(time, weekStartDay) {
  const from = startOfWeek(time, { weekStartsOn: weekStartDay }).getTime();
  return { from, to: dayOf(daysAfter(from, 7)) };
}

export const daysOfWeek = ({ from }) =>
  Array.from({ length: 7 }, (_, index) => dayOf(daysAfter(from, index)));

export const lastDayOf = ({ to }) => dayOf(to - 1);

export const rangeOfDays = (firstDay, lastDay) => ({
  from: dayOf(firstDay),
  to: dayOf(daysAfter(lastDay, 1)),
});

const PARTS = {
  date: (date) => ({ year: date.getFullYear(), month: date.getMonth(), date: date.getDate() }),
  time: (date) => ({ hours: date.getHours(), minutes: date.getMinutes() }),
};

/**
 * Gives `time` the picked Date's "date" or "time". Picking what is already shown keeps the exact
 * moment, which matters in the hour that happens twice when daylight saving ends.
 */
export function withPicked(time, part, picked) {
  const [shown, wanted] = [new Date(time), picked].map(PARTS[part]);
  if (Object.keys(wanted).every((unit) => wanted[unit] === shown[unit])) return time;
  return startOfClockMinute(set(time, wanted).getTime());
}
