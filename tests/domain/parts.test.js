import { expectNear, measure, reading } from '../support/meter';
import { EAST, NORTH, trace } from '../support/traces';

const kmOfParts = ({ fixes }) =>
  measure(fixes).trips.map(({ parts }) => parts.map(({ metres }) => Math.round(metres / 1000)));

describe.each([1, 5, 15, 30])('with a fix every %d s', (every) => {
  const days = (draw) => [1, 2, 3, 4, 5, 6].map((seed) => draw(trace({ every, seed }).stay(60)));

  test.each([60, 75, 200])('a halt of %d s cuts a trip', (seconds) => {
    for (const day of days((t) =>
      t.drive(6000).drive(30, { kmh: 20 }).stay(seconds, { accuracy: 14 }).drive(11_000),
    )) {
      expect(kmOfParts(day)).toEqual([[6, 11]]);
    }
  });

  test('a short red light does not', () => {
    for (const day of days((t) => t.drive(6000).stay(20).drive(11_000))) {
      expect(kmOfParts(day)).toEqual([[17]]);
    }
  });
});

test.each([
  [
    'creeping up to it',
    5,
    (t) => t.drive(45, { kmh: 4, every: 40 }).stay(60).drive(40, { kmh: 30 }),
  ],
  [
    'fixes that fall well inside it',
    30,
    (t) => t.drive(160, { kmh: 20 }).stay(30).drive(160, { kmh: 20 }),
  ],
])('a halt is not hidden by %s', (_, every, halt) => {
  expect(kmOfParts(halt(trace({ every, noise: 0 }).drive(6000)).drive(11_000))).toEqual([[6, 11]]);
});

test('a long straight line is a part of its own', () => {
  expect(kmOfParts(trace().drive(3000).drive(5000, { silent: true }).drive(2000))).toEqual([
    [3, 5, 2],
  ]);
});

test('a slow walk is not a row of halts', () => {
  expect(kmOfParts(trace().walk(1000, { kmh: 2 }))).toEqual([[1]]);
});

test('a shift can be measured between any two cuts', () => {
  const shift = measure(
    trace().repeat(4, (t, i) =>
      t.drive(1000 * (i + 1), { heading: i % 2 ? NORTH : EAST }).stay(130),
    ).fixes,
  );
  const { parts } = shift.trips[0];
  expectNear(reading(shift, { startAt: parts[1].from, endAt: parts[2].to }).metres, 5000, 0.005);
});

test('ten hours of town traffic leave a small meter', () => {
  const block = (t, i) =>
    t
      .drive(900, { heading: NORTH })
      .drive(40, { kmh: 6, heading: NORTH })
      .stay(i % 8 ? 15 : 70);
  expect(JSON.stringify(measure(trace().repeat(360, block).fixes).meter).length).toBeLessThan(
    30_000,
  );
});

test('a minute’s drop-off up a driveway always cuts the trip', () => {
  for (let seed = 1; seed <= 40; seed++) {
    const day = trace({ seed, noise: 0.66 }).drive(6000, { heading: NORTH });
    day.drive(40, { heading: EAST, kmh: 10 }).stay(62).drive(40, { heading: 270, kmh: 10 });
    expect(kmOfParts(day.drive(9000, { heading: 180 }))).toEqual([[6, 9]]);
  }
});
