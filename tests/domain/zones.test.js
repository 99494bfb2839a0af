import * as fc from 'fast-check';

import { momentOf, wallOf, withWall } from '../../src/domain/zones';

const SYDNEY = 'Australia/Sydney';
const wall = (text) => Date.parse(`${text}Z`);

test('a wall time is what the zone’s clocks show, and leads back to its moment', () => {
  const zones = fc.constantFrom(
    SYDNEY,
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/St_Johns',
  );
  const times = fc.integer({ min: Date.UTC(2020, 0) / 1000, max: Date.UTC(2032, 0) / 1000 });
  fc.assert(
    fc.property(zones, times, (timeZone, seconds) => {
      const time = seconds * 1000;
      const shown = new Date(time).toLocaleString('sv', { timeZone }).replace(' ', 'T');
      expect(wallOf(time, timeZone)).toBe(wall(shown));
      expect(momentOf(wall(shown), timeZone, time)).toBe(time);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['+11:00', '+10:00'])('in the hour that happens twice, a pick stays at %s', (side) => {
  const at = (time) => Date.parse(`2027-04-04T${time}${side}`);
  expect(withWall(at('02:30:20'), SYDNEY, wall('2027-04-04T02:30'))).toBe(at('02:30:20'));
  expect(withWall(at('02:05'), SYDNEY, wall('2027-04-04T02:55'))).toBe(at('02:55'));
});

test('a time that the clocks skip becomes the hour after', () => {
  const moment = momentOf(wall('2026-10-04T02:30'), SYDNEY, Date.UTC(2026, 9, 5));
  expect(wallOf(moment, SYDNEY)).toBe(wall('2026-10-04T03:30'));
});

test('a phone that names a bare offset has that offset', () => {
  expect(wallOf(0, 'GMT+0930')).toBe(wall('1970-01-01T09:30'));
  expect(wallOf(0, 'GMT-03:00')).toBe(wall('1969-12-31T21:00'));
});
