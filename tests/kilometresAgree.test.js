// Seeded days of driving, typing, switching, retiming and restarts, through the real screens.
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { sum } from '../src/domain/lists';
import { MINUTE } from '../src/domain/time';
import { fill, openNewestShift, shown, stopShift, typedIn } from './screens/steps';
import { inBatchesOf, latestShift, send } from './tracking/helpers';
import { liveKm, onShift } from './tracking/screens';

const LEGS = {
  drive: (day, size) => day.drive(500 + 40 * size, { every: 10 }),
  walk: (day, size) => day.walk(300 + 4 * size, { every: 30 }),
  silent: (day, size) => day.drive(2000 + 40 * size, { silent: true }).stay(60, { every: 20 }),
  falsePlace: (day, size) => day.stay(300, { off: 500 + 50 * size, every: 30 }).stay(60),
  dropOff: (day, size) =>
    day
      .drive(900)
      .stay(90, { every: 15 })
      .drive(500 + 20 * size),
  stay: (day) => day.stay(420, { every: 60 }),
};

const clockOf = (time) => new Date(time).toTimeString().slice(0, 5);
const gpsKmShown = () => within(screen.getByTestId('gps-km')).getByText(/^[\d.]+ km$/);
const minuteAt = (share, from, to) => clockOf(from + (share / 100) * (to - from));

const RESET = 'Reset km to GPS value';
const nameOf = ({ props }) => props.accessibilityLabel;
const isOn = ({ props }) => props.accessibilityState.checked;
const hundredthsIn = (text) => Math.round(100 * text.match(/\d+\.\d\d/)[0]);
const missedKm = () => (screen.queryByLabelText('Missed km') ? Number(typedIn('Missed km')) : 0);

/** The list's figure is in the Km field, unless a typed total differs from it. */
function listKm() {
  const beside = screen.queryByLabelText(/^Use the list/);
  return beside ? hundredthsIn(nameOf(beside)) / 100 : Number(typedIn('Km'));
}

function expectLinesToAddUp() {
  const lines = [
    ...screen.queryAllByTestId('trip').filter(isOn).map(nameOf),
    ...screen.queryAllByLabelText(/^Show \d+ more/).map(nameOf),
  ];
  expect(sum(lines.map(hundredthsIn)) + 100 * missedKm()).toBe(Math.round(100 * listKm()));
  expect(
    screen.queryAllByLabelText(/ 0\.00 km$/).filter(({ props }) => props.role === 'switch'),
  ).toEqual([]);
}

/** Makes a change, undoes it, and makes it again. */
async function undoably(change, undo) {
  const figures = [];
  for (const step of [change, undo, change]) {
    figures.push(listKm());
    await step();
  }
  expect([figures[2], listKm()]).toEqual(figures.slice(0, 2));
}

async function openAll(phone) {
  const closed = screen
    .queryAllByTestId('open-parts')
    .filter(({ props }) => !props.accessibilityState.expanded);
  await phone.run(() => closed.forEach(fireEvent.press));
}

async function switchOne(phone, size, testId) {
  if (screen.queryByLabelText(/^Show \d+ more/)) await phone.tap(/^Show \d+ more/);
  const lines = () => screen.queryAllByTestId(testId);
  const chosen = lines()[size % lines().length];
  const others = () =>
    lines().flatMap((line) => (line === chosen ? [] : [nameOf(line), isOn(line)]));
  async function press() {
    const before = others();
    await phone.run(() => void fireEvent.press(chosen));
    expect(others()).toEqual(before);
  }
  if (chosen) await undoably(press, press);
}

function retime(phone, label, time) {
  const before = shown(new RegExp(`^${label}: `)).slice(-5);
  return undoably(
    () => fill(phone, { [label]: time }),
    () => fill(phone, { [label]: before }),
  );
}

const EDITS = {
  type: (phone, size) => fill(phone, { Km: String(size) }),
  async missed(phone, size) {
    if (screen.queryByText('Add missed km')) await phone.tap('Add missed km');
    await fill(phone, { 'Missed km': String(size) });
  },
  switch: (phone, size) => switchOne(phone, size, 'trip'),
  async part(phone, size) {
    await openAll(phone);
    await switchOne(phone, size, 'part');
  },
  async reset(phone) {
    if (screen.queryByText(RESET)) await phone.tap(RESET);
    expect(gpsKmShown()).toHaveTextContent(`${typedIn('Km')} km`);
  },
  start(phone, size) {
    const { createdAt, endAt } = latestShift(phone);
    const middle = (createdAt + (endAt ?? Date.now())) / 2 - MINUTE;
    return retime(phone, 'Start time', minuteAt(size, createdAt - MINUTE, middle));
  },
  end(phone, size) {
    const { startAt, endAt } = latestShift(phone);
    if (endAt === null) return undefined;
    return retime(
      phone,
      'End time',
      minuteAt(size, (startAt + endAt) / 2 + MINUTE, endAt + 9 * MINUTE),
    );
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

  let typed = null;
  function expectFigures() {
    expectLinesToAddUp();
    expect(Number(typedIn('Km'))).toBe(typed ?? listKm());
  }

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

    for (const [kind, size] of edits) {
      await EDITS[kind](phone, size);
      if (kind === 'type' || kind === 'reset') typed = kind === 'type' ? size : null;
      expectFigures();
    }
    // These arrive while the form is open.
    const fixes = route.next((leg) => legs.forEach(([kind, size]) => LEGS[kind](leg, size)));
    const [late = [], ...prompt] = inBatchesOf(batch, fixes);
    for (const some of isRunning ? [...prompt, late] : []) await send(phone, some);
    expectFigures();
    const figure = Number(typedIn('Km'));
    const gpsKm = parseFloat(gpsKmShown().children[0]);
    await phone.tap('Save');
    if (screen.queryByText(/^Keep /)) await phone.tap(/^Keep /);
    expect(Number(latestShift(phone).km)).toBe(figure);
    expect(Math.abs(latestShift(phone).gpsKm - gpsKm)).toBeLessThanOrEqual(0.005);

    await phone.tap('Home');
    if (isRunning) expect(liveKm()).toBe(figure);
  }
});
