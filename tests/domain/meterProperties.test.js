import * as fc from 'fast-check';

import { metresBetween, rebuildMeter } from '../../src/domain/meter';
import * as verdictsToPath from '../../src/domain/meter/verdictsToPath';
import { deliver, measure, reading } from '../support/meter';
import { trace } from '../support/traces';

const between = (min, max) => fc.integer({ min, max });
const leg = (method, ...args) => fc.tuple(...args).map((values) => [method, ...values]);

const signal = {
  every: fc.constantFrom(1, 5, 5, 30),
  accuracy: fc.constantFrom(4, 8, 20, 45, 90),
  silent: fc.constantFrom(false, false, false, true),
  heading: between(0, 359),
  off: fc.constantFrom(0, 0, 0, 0, 400, 6000),
};
const anyLeg = fc.oneof(
  leg('stay', between(10, 900), fc.record(signal)),
  leg('walk', between(20, 400), fc.record(signal)),
  leg('drive', between(50, 3000), fc.record({ ...signal, kmh: between(10, 260) })),
  leg('misreport', fc.record({ east: between(-3000, 3000), count: between(1, 6) })),
  leg('fix', fc.constantFrom({ lat: 0, lon: 0 }, { accuracy: -1 }, { lat: NaN }, { t: null })),
);
const ordinaryLeg = fc.oneof(
  leg('stay', between(10, 600)),
  leg('walk', between(150, 400), fc.record({ heading: signal.heading })),
  leg('drive', between(300, 3000), fc.record({ heading: signal.heading })),
);

function drawn(legs, options = {}) {
  const route = fc.array(legs, { minLength: 2, maxLength: 10, size: 'max' });
  return fc.tuple(fc.record({ seed: fc.nat(), ...options }), route).map(([settings, steps]) => {
    return steps.reduce((day, [method, ...args]) => day[method](...args), trace(settings)).fixes;
  });
}
const anyFixes = drawn(anyLeg);
const ordinaryFixes = drawn(ordinaryLeg, { every: fc.constantFrom(1, 5) });

const holds = (...args) => fc.assert(fc.property(...args), { seed: 20261003, numRuns: 60 });

const inBatches = (fixes, size) =>
  Array.from({ length: Math.ceil(fixes.length / size) }, (_, i) =>
    fixes.slice(i * size, (i + 1) * size),
  );

/** When the distance begins again after a jump, by the verdicts that made the final path. */
function landingsOf(points) {
  const applied = jest.spyOn(verdictsToPath, 'applyVerdict');
  rebuildMeter(points, []);
  const jumps = applied.mock.calls.filter(([, { verdict }]) => verdict === 'jumped');
  applied.mockRestore();
  return jumps.map(([, { cluster }]) => cluster.points[0].t);
}

function acceptedSteps({ points }) {
  const landings = landingsOf(points);
  const accepted = points.filter((point) => point.accepted);
  return accepted
    .slice(1)
    .map((to, i) => ({
      metres: metresBetween(accepted[i], to),
      seconds: (to.t - accepted[i].t) / 1000,
      ends: [accepted[i], to],
    }))
    .filter(({ ends: [a, b] }) => !landings.some((t) => a.t < t && t <= b.t));
}

function expectSound(shift) {
  const { metres } = reading(shift);
  const steps = acceptedSteps(shift);
  expect(metres).toBeCloseTo(
    steps.reduce((sum, step) => sum + step.metres, 0),
    6,
  );
  const breaksARule = ({ metres: length, seconds, ends }) =>
    length < 10 || length / seconds > 200 / 3.6 || ends.some(({ accuracy }) => accuracy > 50);
  expect(steps.filter(breaksARule)).toEqual([]);
}

test('the total is the haversine sum of accepted points, which obey the three rules', () => {
  holds(anyFixes, (fixes) => {
    expectSound(deliver(inBatches(fixes, 3)));
    expectSound(measure(fixes));
  });
});

test('that also holds when batches arrive backwards', () => {
  holds(anyFixes, between(20, 200), (fixes, size) => {
    expectSound(deliver(inBatches(fixes, size).reverse()));
  });
});

test('a restart from JSON after every fix changes nothing', () => {
  holds(anyFixes, (fixes) => {
    expect(deliver(inBatches(fixes, 1))).toEqual(deliver([fixes]));
  });
});

test('a meter made again from the points reads the same, and accepts the same points', () => {
  holds(anyFixes, (fixes) => {
    const shift = deliver(inBatches(fixes, 2));
    const { meter, ...changes } = rebuildMeter(shift.points, []);
    expect(changes).toEqual({ accept: [], reject: [] });
    expect(reading({ meter }).trips).toEqual(reading(shift).trips);
  });
});

test('batch size, order within a batch and repeated batches change nothing', () => {
  holds(ordinaryFixes, between(5, 24), (fixes, size) => {
    const messy = inBatches(fixes, size).flatMap((batch, i, batches) => [
      [...batch, ...batch].reverse(),
      batches[i - 1] ?? [],
    ]);
    expect(deliver(messy)).toEqual(deliver([fixes]));
  });
});

test('old duplicates change nothing', () => {
  holds(ordinaryFixes, between(1, 9), (fixes, stride) => {
    const running = deliver([fixes]);
    expect(deliver([fixes.filter((_, i) => i % stride === 0)], running)).toEqual(running);
  });
});

test('a late batch is not lost', () => {
  holds(ordinaryFixes, fc.nat(), between(1, 300), (fixes, position, size) => {
    const from = position % fixes.length;
    const onTime = [...fixes.slice(0, from), ...fixes.slice(from + size)];
    const { metres } = reading(deliver([fixes]));
    const error = reading(deliver([onTime, fixes.slice(from, from + size)])).metres - metres;
    expect(Math.abs(error)).toBeLessThan(Math.max(90, metres * 0.005));
  });
});

test('trips are in order, and cutting a shift in two never adds distance', () => {
  holds(anyFixes, fc.nat(), (fixes, place) => {
    const shift = measure(fixes);
    const counted = shift.trips.filter(({ mode }) => mode !== 'unconfirmed');
    expect(
      counted.filter((trip, i) => trip.from >= trip.to || trip.from < counted[i - 1]?.to),
    ).toEqual([]);
    const cut = Math.floor((shift.points[place % shift.points.length]?.t ?? 0) / 60_000) * 60_000;
    const halves = reading(shift, { endAt: cut }).metres + reading(shift, { startAt: cut }).metres;
    expect(halves).toBeLessThanOrEqual(shift.metres + 1e-6);
  });
});

test('the meter stays small, and inputs are left as they were', () => {
  holds(anyFixes, (fixes) => {
    const shift = deliver([fixes.filter((_, i) => i % 20 < 10)]);
    const before = JSON.stringify([shift, fixes]);
    expect(JSON.stringify(deliver([fixes], shift).meter).length).toBeLessThan(10_000);
    expect(JSON.stringify([shift, fixes])).toBe(before);
  });
});

test.each([5, 15, 30, 50])(
  'eight hours at a fix a second, one of them driving, store at most 1,430 points (%i m indoors)',
  (accuracy) => {
    const visit = (day) => day.stay(6300, { accuracy });
    const winding = (day, i) => day.drive(100, { heading: i * 40 });
    const { fixes } = trace({ every: 1 }).repeat(2, visit).repeat(600, winding).repeat(2, visit);
    expect(measure(fixes).points.length).toBeLessThanOrEqual(1430);
  },
);

test('a day with sparse indoor fixes and few corners stores at most 1,100 points', () => {
  const indoors = { accuracy: 20, every: 15 };
  const { fixes } = trace().stay(12600, indoors).drive(60000).stay(12600, indoors);
  expect(measure(fixes).points.length).toBeLessThanOrEqual(1100);
});
