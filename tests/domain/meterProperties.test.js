import * as fc from 'fast-check';
import { addFixes, metresBetween, metresWithin, newMeter } from '../../src/domain/meter';
import { deliver, measure, stop, trace } from '../support/traces';

const between = (min, max) => fc.integer({ min, max });
const leg = (method, ...args) => fc.tuple(...args).map((values) => [method, ...values]);

const signal = {
  every: fc.constantFrom(1, 5, 5, 30),
  accuracy: fc.constantFrom(4, 8, 20, 45, 90),
  silent: fc.constantFrom(false, false, false, true),
  heading: between(0, 359),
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

function acceptedSteps(points) {
  const accepted = points.filter((point) => point.accepted);
  return accepted.slice(1).map((to, i) => ({
    metres: metresBetween(accepted[i], to),
    seconds: (to.t - accepted[i].t) / 1000,
  }));
}

function expectSound({ meter, points }) {
  const steps = acceptedSteps(points);
  expect(meter.metres).toBe(steps.reduce((sum, step) => sum + step.metres, 0));
  expect(metresWithin(points, -Infinity, Infinity)).toBe(meter.metres);
  expect(
    steps.filter(({ metres, seconds }) => metres < 10 || metres / seconds > 200 / 3.6),
  ).toEqual([]);
  expect(points.filter(({ accuracy }) => !(accuracy > 0 && accuracy <= 50))).toEqual([]);
}

test('the total is the haversine sum of accepted points, which obey the three rules', () => {
  holds(anyFixes, (fixes) => {
    const running = deliver([fixes]);
    expectSound(running);
    expectSound(stop(running));
  });
});

test('that also holds when batches arrive backwards, or after Stop', () => {
  holds(anyFixes, between(20, 200), (fixes, size) => {
    const [first = [], ...rest] = inBatches(fixes, size);
    expectSound(deliver([first, ...rest].reverse()));
    expectSound(stop(deliver([first], measure(rest.flat()))));
    expectSound(stop(deliver(rest, measure(first))));
  });
});

test('a restart from JSON after every fix changes nothing', () => {
  holds(anyFixes, (fixes) => {
    expect(deliver(inBatches(fixes, 1))).toEqual(addFixes(newMeter(), fixes));
  });
});

test('batch size, order within a batch and repeated batches change nothing', () => {
  holds(anyFixes, between(20, 200), (fixes, size) => {
    const messy = inBatches(fixes, size).map((batch, i, batches) =>
      [...(batches[i - 1] ?? []), ...batch, ...batch].reverse(),
    );
    expect(deliver(messy)).toEqual(deliver([fixes]));
  });
});

test('old duplicates change nothing, before or after Stop, and nor does a second Stop', () => {
  holds(anyFixes, between(1, 9), (fixes, stride) => {
    const duplicates = fixes.filter((_, i) => i % stride === 0);
    const running = deliver([fixes]);
    const stopped = stop(running);
    expect(deliver([duplicates], running)).toEqual(running);
    expect(deliver([duplicates], stopped)).toEqual(stopped);
    expect(stop(stopped)).toEqual(stopped);
  });
});

test('a late batch is not lost, before or after Stop', () => {
  holds(ordinaryFixes, fc.nat(), between(1, 300), (fixes, position, size) => {
    const from = position % fixes.length;
    const late = fixes.slice(from, from + size);
    const onTime = [...fixes.slice(0, from), ...fixes.slice(from + size)];
    const { metres } = measure(fixes).meter;
    for (const shift of [deliver([onTime]), measure(onTime)]) {
      const error = stop(deliver([late], shift)).meter.metres - metres;
      expect(Math.abs(error)).toBeLessThan(Math.max(25, metres * 0.005));
    }
  });
});

test('live distance never falls, Stop never lowers it, and the state stays small', () => {
  holds(anyFixes, (fixes) => {
    let meter = newMeter();
    let largest = 0;
    const totals = fixes.map((fix) => {
      meter = addFixes(meter, [fix]).meter;
      largest = Math.max(largest, JSON.stringify(meter).length);
      return meter.metres;
    });
    totals.push(stop({ meter, points: [] }).meter.metres);
    expect(totals).toEqual([...totals].sort((a, b) => a - b));
    expect(largest).toBeLessThan(8000);
  });
});

test('inputs are left as they were', () => {
  holds(anyFixes, (fixes) => {
    const shift = deliver([fixes.filter((_, i) => i % 20 < 10)]);
    const before = JSON.stringify([shift, fixes]);
    deliver([fixes], shift);
    stop(shift);
    expect(JSON.stringify([shift, fixes])).toBe(before);
  });
});

test.each([5, 15, 30, 50])(
  'eight hours at a fix a second, one of them driving, store at most 1,100 points (%i m indoors)',
  (accuracy) => {
    const visit = (day) => day.stay(6300, { accuracy });
    const winding = (day, i) => day.drive(100, { heading: i * 40 });
    const { fixes } = trace({ every: 1 }).repeat(2, visit).repeat(600, winding).repeat(2, visit);
    expect(measure(fixes).points.length).toBeLessThanOrEqual(1100);
  },
);

test('the same budget holds when indoor fixes are sparse', () => {
  const indoors = { accuracy: 20, every: 15 };
  const { fixes } = trace().stay(12600, indoors).drive(60000).stay(12600, indoors);
  expect(measure(fixes).points.length).toBeLessThanOrEqual(1100);
});
