// Seeded days of driving, typing, switching, retiming and restarts, through the real screens.
import { screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { MINUTE } from '../src/domain/time';
import { fill, openNewestShift, stopShift, typedIn } from './screens/steps';
import { inBatchesOf, latestShift, send } from './tracking/helpers';
import { liveKm, onShift } from './tracking/screens';

const LEGS = {
  drive: (day, size) => day.drive(500 + 40 * size, { every: 10 }),
  walk: (day, size) => day.walk(300 + 4 * size, { every: 30 }),
  silent: (day, size) => day.drive(2000 + 40 * size, { silent: true }).stay(60, { every: 20 }),
  falsePlace: (day, size) => day.stay(300, { off: 500 + 50 * size, every: 30 }).stay(60),
  stay: (day) => day.stay(420, { every: 60 }),
};

const clockOf = (time) => new Date(time).toTimeString().slice(0, 5);
const gpsKmShown = () => within(screen.getByTestId('gps-km')).getByText(/^[\d.]+ km$/);
const minuteAt = (share, from, to) => clockOf(from + (share / 100) * (to - from));

const EDITS = {
  type: (phone, size) => fill(phone, { Km: String(size) }),
  async switch(phone, size) {
    const trips = screen.queryAllByTestId('trip');
    if (trips.length > 0) await phone.tap(trips[size % trips.length].props.accessibilityLabel);
  },
  async reset(phone) {
    await phone.tap('Reset km to GPS value');
    expect(gpsKmShown()).toHaveTextContent(`${typedIn('Km')} km`);
  },
  start(phone, size) {
    const { createdAt, endAt } = latestShift(phone);
    const middle = (createdAt + (endAt ?? Date.now())) / 2 - MINUTE;
    return fill(phone, { 'Start time': minuteAt(size, createdAt - MINUTE, middle) });
  },
  end(phone, size) {
    const { startAt, endAt } = latestShift(phone);
    if (endAt === null) return undefined;
    return fill(phone, {
      'End time': minuteAt(size, (startAt + endAt) / 2 + MINUTE, endAt + 9 * MINUTE),
    });
  },
};

const anyOf = (table) => fc.tuple(fc.constantFrom(...Object.keys(table)), fc.nat(100));
const rounds = fc.array(
  fc.record({
    legs: fc.array(anyOf(LEGS), { minLength: 1, maxLength: 3 }),
    edits: fc.array(anyOf(EDITS), { minLength: 1, maxLength: 2 }),
    batch: fc.integer({ min: 4, max: 60 }),
    restarts: fc.boolean(),
  }),
  { minLength: 5, maxLength: 5 },
);

const days = fc.sample(fc.noBias(rounds), { seed: 12, numRuns: 6 }).map((day, n) => [n, day]);

test.each(days)('day %d: Home, Stop, the form and Save agree on the km', async (seed, day) => {
  const { phone, route, go } = await onShift({}, { seed });
  await go((leg) => leg.stay(600, { every: 60 }));

  for (const [index, { legs, edits, batch, restarts }] of day.entries()) {
    const isRunning = index < 3;
    if (index === 3) {
      const before = liveKm();
      await stopShift(phone);
      expect(Number(typedIn('Km'))).toBeCloseTo(before, 1);
      await phone.tap('Back');
    }
    if (restarts) await phone.launch();
    await openNewestShift(phone);
    expect(typedIn('Km')).toBe(latestShift(phone).km);

    for (const [kind, size] of edits) await EDITS[kind](phone, size);
    // These arrive while the form is open.
    const fixes = route.next((leg) => legs.forEach(([kind, size]) => LEGS[kind](leg, size)));
    for (const some of isRunning ? inBatchesOf(batch, fixes) : []) await send(phone, some);
    const shown = Number(typedIn('Km'));
    const gpsKm = parseFloat(gpsKmShown().children[0]);
    await phone.tap('Save');
    expect(Number(latestShift(phone).km)).toBe(shown);
    expect(Math.abs(latestShift(phone).gpsKm - gpsKm)).toBeLessThanOrEqual(0.005);

    await phone.tap('Home');
    if (isRunning) expect(liveKm()).toBe(shown);
  }
});
