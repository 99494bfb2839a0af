import { deliver, expectNear, measure, reading } from '../support/meter';
import { NORTH, SOUTH, trace } from '../support/traces';

const SEEDS = [1, 2, 3, 4, 5, 6];
const eachSecond = (draw) => SEEDS.map((seed) => draw(trace({ seed, every: 1 }).stay(60)));

test('side streets keep their corners', () => {
  for (const day of eachSecond((t) =>
    t.repeat(40, (_, i) => t.drive(230, { kmh: 40, heading: (i % 2) * 90 })),
  )) {
    expectNear(measure(day.fixes).metres, day.metres, 0.015);
  }
});

test.each([
  ['zigzag', { accuracy: 12, memory: 1 }],
  ['a stray fix', { alter: ({ lon }, n) => n % 23 === 2 && { lon: lon + 0.01 } }],
])('%s is no corner', (_, signal) => {
  for (const day of eachSecond((t) => t.drive(8000, { ...signal, kmh: 40, heading: NORTH }))) {
    expectNear(measure(day.fixes).metres, 8000);
  }
});

test('a walk owes nothing to passed fixes, which Android loses between its runtimes', () => {
  const { fixes } = trace().repeat(12, (t, i) => t.walk(110, { heading: (i % 2) * 90 }));
  const restarted = fixes.reduce((shift, fix) => deliver([[fix]], { ...shift, passed: [] }), {});
  expect(restarted.points).toEqual(deliver([fixes]).points);
});

test.each([9, 15, 30, 45])(
  'fixes that scatter by %d m from the moment of arrival make no progress',
  (accuracy) => {
    for (const day of eachSecond((t) =>
      t.drive(5000).stay(3600, { accuracy, noise: 0.66, memory: 0.1 }),
    )) {
      const { metres, trips } = measure(day.fixes);
      expectNear(metres, 5000, 0.05);
      expect(trips).toHaveLength(1);
    }
  },
);

test('indoor drift does not date a departure early', () => {
  for (const seed of SEEDS) {
    const setOffs = [];
    const { fixes } = trace({ seed, every: 1 }).repeat(10, (t, i) => {
      setOffs.push(t.stay(900, { accuracy: 25, noise: 0.66 }).now);
      t.drive(1000, { heading: i * 70 });
    });
    const errors = measure(fixes).trips.map(({ from }, i) => Math.abs(from - setOffs[i]));
    expect(Math.max(...errors)).toBeLessThan(60_000);
  }
});

describe.each([1, 5, 30])('with a fix every %d s, a position that', (every) => {
  const north = { heading: NORTH };
  const minutesFrozen = ({ fixes, now }) =>
    reading(measure(fixes)).untracked.map(({ from, to, cause }) => [
      cause,
      Math.round((Math.min(to, now) - from) / 60_000),
    ]);

  test.each([2000, 2017, 2034, 2050])(
    'freezes at speed after %d m is listed as not tracked',
    (metres) => {
      const day = trace({ every }).drive(metres, north);
      expect(minutesFrozen(day.drive(8000, day.stuck()))).toEqual([['frozen', 8]]);
    },
  );

  test('thaws on the way back is listed too', () => {
    const day = trace({ every }).drive(2000, north);
    const stuck = day.stuck();
    day
      .drive(3000, { ...stuck, ...north })
      .drive(3000, { ...stuck, heading: SOUTH })
      .stay(200)
      .drive(2000, { heading: SOUTH });
    expect(minutesFrozen(day)).toEqual([['frozen', 6]]);
  });

  test('repeats once the car has slowed and parked is not', () => {
    const day = trace({ every })
      .drive(2000, north)
      .drive(25, { ...north, kmh: 12 });
    expect(minutesFrozen(day.stay(1200, day.stuck()))).toEqual([]);
  });
});
