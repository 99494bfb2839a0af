import { dayOf, daysOfWeek } from './calendar';
import { payFor } from './pay';
import { wallStartOf } from './zones';

const NOTHING = { shifts: 0, minutes: 0, kmHundredths: 0, hourCents: 0, kmCents: 0, cents: 0 };

const add = (total, pay) => ({
  shifts: total.shifts + 1,
  minutes: total.minutes + pay.minutes,
  kmHundredths: total.kmHundredths + pay.kmHundredths,
  hourCents: total.hourCents + pay.hourCents,
  kmCents: total.kmCents + pay.kmCents,
  cents: total.cents + pay.cents,
});

export const totalOf = (shifts, roundingMinutes) =>
  shifts.reduce((total, shift) => add(total, payFor(shift, roundingMinutes)), NOTHING);

/** Totals a week's completed shifts: in all, by client (most earned first) and by day of start. */
export function summariseWeek(shifts, week, roundingMinutes) {
  const totalWhere = (test) => totalOf(shifts.filter(test), roundingMinutes);
  const clientNames = new Map(shifts.map((shift) => [shift.clientId, shift.clientName]));
  return {
    completed: shifts,
    total: totalOf(shifts, roundingMinutes),
    byClient: [...clientNames]
      .map(([id, name]) => ({ id, name, ...totalWhere((shift) => shift.clientId === id) }))
      .sort((a, b) => b.cents - a.cents),
    byDay: daysOfWeek(week).map((day) => ({
      day,
      ...totalWhere((shift) => dayOf(wallStartOf(shift)) === day),
    })),
  };
}
