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
