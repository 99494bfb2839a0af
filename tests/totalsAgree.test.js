import * as fc from 'fast-check';
import Papa from 'papaparse';

import { weekOf } from '../src/domain/calendar';
import { HOUR, MINUTE } from '../src/domain/time';
import { timesheetCsv } from '../src/domain/timesheet';
import { summariseWeek } from '../src/domain/totals';
import { wallOf } from '../src/domain/zones';
import { storeShifts } from './screens/steps';
import { createPhone } from './support/phone';

const CLOCK_CHANGES = {
  'Australia/Sydney': ['2026-10-04', '2027-04-04'],
  'Australia/Lord_Howe': ['2026-10-04', '2027-04-04'],
  'America/Los_Angeles': ['2026-11-01', '2027-03-14'],
};

const hundredths = (max) => fc.nat(max).map((number) => (number / 100).toFixed(2));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const shiftsAround = (time) =>
  fc.array(
    fc
      .record({
        offset: fc.integer({ min: -8 * 24 * 60, max: 8 * 24 * 60 }),
        length: fc.integer({ min: 1, max: 24 * HOUR - MINUTE }),
        breakMinutes: fc.nat(45),
        hourlyRate: hundredths(15000),
        km: hundredths(20000),
        kmRate: hundredths(200),
        notes: fc.string({ unit: 'grapheme' }),
      })
      .map(({ offset, length, ...rest }) => {
        const startAt = time + offset * MINUTE;
        return { ...rest, startAt, endAt: startAt + length };
      }),
    { minLength: 20, maxLength: 40 },
  );

test.each(Object.entries(CLOCK_CHANGES))('the summary equals its CSV in %s', async (zone, days) => {
  const phone = createPhone({ locale: { timeZone: zone } });
  phone.startRuntime();
  const { withDb } = phone.require('src/db/connection');
  const { listCompletedShifts, listTimesheetShifts } = phone.require('src/db/shifts');
  await withDb(() => {});
  // Worked out apart from the app's own week rule.
  const localDate = new Intl.DateTimeFormat('en-CA', { timeZone: zone }).format;

  const cases = fc.constantFrom(...days).chain((day) => {
    const time = Date.parse(day);
    return fc.tuple(fc.constant(time), shiftsAround(time), fc.nat(6), fc.constantFrom(0, 6, 15));
  });
  await fc.assert(
    fc.asyncProperty(cases, async ([time, shifts, weekStartDay, rounding]) => {
      phone.database.query('DELETE FROM shifts');
      await storeShifts(phone, shifts);
      const week = weekOf(wallOf(time, zone), weekStartDay);
      const inWeek = await withDb((db) => listCompletedShifts(db, week));
      const { total, byDay, byClient } = summariseWeek(inWeek, week, rounding);
      const csv = timesheetCsv(await withDb((db) => listTimesheetShifts(db, week)), rounding);
      const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
      const added = (column, scale) => sum(rows.map((row) => Math.round(row[column] * scale)));

      expect(total).toMatchObject({
        shifts: rows.length,
        minutes: added('hours', 60),
        kmHundredths: added('km', 100),
        cents: added('earnings', 100),
      });
      expect(total.hourCents + total.kmCents).toBe(total.cents);
      for (const parts of [byDay, byClient]) {
        expect(sum(parts.map(({ cents }) => cents))).toBe(total.cents);
      }
      expect(new Date(week.from).getUTCDay()).toBe(weekStartDay);
      const dates = byDay.map(({ day }) => new Date(day).toISOString().slice(0, 10));
      const starts = shifts.map(({ startAt }) => localDate(startAt));
      expect(rows.map(({ date }) => date)).toEqual(starts.filter((d) => dates.includes(d)).sort());
    }),
    { seed: 1, numRuns: 40 },
  );
});
