// Days and weeks. These work on wall times: what a clock showed, written as if that were UTC. A wall
// day is always 24 hours long, and owes nothing to the zone that `Date` believes itself to be in.
import { startOfWeek } from 'date-fns/startOfWeek';

import { DAY } from './time';

export const isoDay = (wall) => new Date(wall).toISOString().slice(0, 10);

export const isoTime = (wall) => new Date(wall).toISOString().slice(11, 16);

/** The day for date-fns, which reads local dates. No zone changes its clocks at noon. */
export const noonOf = (wall) => new Date(`${isoDay(wall)}T12:00`);

export const dayOf = (wall) => Math.floor(wall / DAY) * DAY;

export function weekOf(wall, weekStartDay) {
  const first = startOfWeek(noonOf(wall), { weekStartsOn: weekStartDay });
  const from = Date.UTC(first.getFullYear(), first.getMonth(), first.getDate());
  return { from, to: from + 7 * DAY };
}

export const daysOfWeek = ({ from }) => Array.from({ length: 7 }, (_, index) => from + index * DAY);

export const lastDayOf = ({ to }) => to - DAY;

export const rangeOfDays = (firstDay, lastDay) => ({
  from: dayOf(firstDay),
  to: dayOf(lastDay) + DAY,
});

export const isWithin = (wall, { from, to }) => wall >= from && wall < to;

/** Gives `wall` the "date" or the "time" of `picked`. */
export function withPart(wall, part, picked) {
  const [day, clock] = part === 'date' ? [picked, wall] : [wall, picked];
  return dayOf(day) + clock - dayOf(clock);
}
