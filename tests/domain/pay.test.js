import * as fc from 'fast-check';

import { paidMinutes, payFor } from '../../src/domain/pay';
import { MINUTE } from '../../src/domain/time';

const at = (clock, day = '2026-10-12') => new Date(`${day}T${clock}`).getTime();

const shift = (fields) => ({
  startAt: at('09:00'),
  endAt: at('12:30'),
  breakMinutes: 0,
  hourlyRate: '60',
  km: '0',
  kmRate: '0.99',
  ...fields,
});

test.each([
  ['12:30', 18990],
  ['13:30', 24990],
])('09:00 to %s, with a 30 min break and 10 km, earns %i cents', (end, cents) => {
  expect(payFor(shift({ endAt: at(end), breakMinutes: 30, km: '10' }), 0).cents).toBe(cents);
});

test.each([
  ['09:00:10', '12:00:14', 0, 15, 180],
  ['09:00:59', '09:01:00', 0, 0, 1],
  ['09:00:00', '09:00:59', 0, 15, 0],
  ['09:00:00', '10:01:00', 0, 6, 66],
  ['09:00:00', '10:10:00', 10, 15, 60],
  ['09:00:00', '10:10:00', 9, 15, 75],
  ['09:00:00', '09:10:00', 20, 0, 0],
])('%s to %s, break %i, rounding %i, pays %i minutes', (from, to, breakMinutes, step, minutes) => {
  expect(paidMinutes({ startAt: at(from), endAt: at(to), breakMinutes }, step)).toBe(minutes);
});

test('half a cent rounds up, where binary floating point would round it down', () => {
  expect(payFor(shift({ endAt: at('10:30'), hourlyRate: '70.23' }), 0).cents).toBe(10535);
});

test('a shift is rounded once, and its parts still add up', () => {
  const halves = shift({ endAt: at('10:30'), hourlyRate: '70.23', km: '4.50' });
  expect(payFor(halves, 0)).toMatchObject({ hourCents: 10535, kmCents: 445, cents: 10980 });
});

test('earnings equal exact whole-number arithmetic', () => {
  const decimal = (units, places) => (units / 10 ** places).toFixed(places);
  const rate = fc.nat(100_000_000);
  fc.assert(
    fc.property(fc.nat(1440), rate, fc.nat(200_000), rate, (minutes, hourly, km, perKm) => {
      const pay = payFor(
        shift({
          endAt: at('09:00') + minutes * MINUTE,
          hourlyRate: decimal(hourly, 4),
          km: decimal(km, 2),
          kmRate: decimal(perKm, 4),
        }),
        0,
      );
      const partsOfCent = 600_000n;
      const exact = BigInt(minutes) * BigInt(hourly) * 100n + BigInt(km) * BigInt(perKm) * 60n;
      expect(pay.cents).toBe(Number((exact + partsOfCent / 2n) / partsOfCent));
      expect(pay.hourCents + pay.kmCents).toBe(pay.cents);
      expect(pay.kmCents).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1, numRuns: 500 },
  );
});
