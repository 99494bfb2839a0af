import * as fc from 'fast-check';

import { sumOf } from '../../src/domain/lists';
import { rebuildMeter } from '../../src/domain/meter';
import { withSwitched } from '../../src/domain/trips/tripChoices';
import { deliver, reading } from '../support/meter';
import { NORTH, SOUTH, trace } from '../support/traces';

const days = fc.array(
  fc.record({
    metres: fc.integer({ min: 600, max: 4000 }),
    wait: fc.constantFrom(90, 200, 600),
    isOff: fc.boolean(),
    isLate: fc.boolean(),
  }),
  { minLength: 3, maxLength: 6 },
);

test('no travel changes sides when late fixes come, or when the meter is made again', () => {
  const property = fc.property(fc.nat(), days, (seed, drives) => {
    const day = trace({ seed }).stay(60);
    // Each drive is there and back, so that one which has not arrived leaves no line.
    const drawn = drives.map(({ metres, wait, isOff, isLate }) => {
      const [from, first] = [day.now, day.fixes.length];
      day.drive(metres, { heading: NORTH }).drive(metres, { heading: SOUTH });
      const span = { from, to: day.now, late: isLate ? day.fixes.slice(first) : [] };
      day.stay(wait);
      return { ...span, km: metres / 500, isOff: isOff && !isLate };
    });
    const late = drawn.flatMap((drive) => drive.late);
    const before = deliver([day.fixes.filter((fix) => !late.includes(fix))]);
    const isOff = ({ from, to }) =>
      drawn.some(
        (drive) => drive.isOff && drive.from < (from + to) / 2 && (from + to) / 2 < drive.to,
      );
    const tripChoices = reading(before)
      .trips.flatMap(({ parts }) => parts)
      .filter(isOff)
      .reduce(withSwitched, []);

    const after = deliver([late], before);
    for (const shift of [after, rebuildMeter(after.points, [])]) {
      const { gpsKm, chosenKm } = reading(shift, { tripChoices });
      const off = sumOf(
        drawn.filter((drive) => drive.isOff),
        'km',
      );
      expect(Math.abs(gpsKm - chosenKm - off)).toBeLessThanOrEqual(0.01 + 0.02 * off);
    }
  });
  fc.assert(property, { seed: 20, numRuns: 60 });
});

test('a drive’s switch leaves alone an unconfirmed trip inside it', () => {
  const silent = { silent: true, heading: NORTH };
  const day = trace({ noise: 0, heading: NORTH }).stay(60).drive(2000, silent);
  const shift = deliver([day.stay(20, { off: 2500 }).drive(2000, silent).stay(60).fixes]);
  const { trips } = reading(shift);
  const [drive, errand] = ['vehicle', 'unconfirmed'].map((mode) =>
    trips.find((trip) => trip.mode === mode),
  );
  const tripChoices = [errand, drive].reduce(withSwitched, []);
  expect(reading(shift, { tripChoices }).chosenKm).toBe(errand.hundredths / 100);
});

test('a late fix that adds a few steps to a trip which is off does not switch it on', () => {
  const day = trace({ noise: 0, heading: NORTH }).drive(3000);
  const prompt = [...day.fixes];
  const late = day.drive(45, { kmh: 30 }).fixes.slice(prompt.length);
  const before = deliver([prompt]);
  const tripChoices = withSwitched([], reading(before).trips[0]);
  const after = reading(deliver([late], before), { tripChoices });
  expect(after.gpsKm).toBeGreaterThan(3.04);
  expect(after.chosenKm).toBe(0);
});
