// A switch is about its own travel, whatever comes after it.
import { screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { EAST, SOUTH } from '../support/traces';
import { latestShift } from '../tracking/helpers';
import { exactShift, tripLines, worked } from '../tracking/screens';
import {
  addClient,
  addShift,
  choose,
  fill,
  lacks,
  openNewestShift,
  reads,
  shows,
  stopShift,
  typedIn,
} from './steps';

const km = () => Number(typedIn('Km'));

async function switchWhileRunning(phone, name) {
  await phone.tap('Edit this shift');
  await phone.tap(name);
  await phone.tap('Save');
}

test.each([10, 90])(
  'an errand switched off %d s after parking leaves the next drive on',
  async (seconds) => {
    const { phone, go } = await exactShift();
    await go((day) => day.drive(4000).stay(seconds));
    await switchWhileRunning(phone, /Vehicle · 4\.00 km$/);
    await go((day) => day.stay(180 - seconds).drive(9000));
    reads('live-km', '9.00 km');
    await stopShift(phone);
    await phone.tap('1 stop on the way');
    await phone.tap(/Part 1 · 4\.00 km$/);
    expect(typedIn('Km')).toBe('13.00');
  },
);

test('an errand switched off on the move stays off past a red light', async () => {
  const { phone, go } = await exactShift();
  await go((day) => day.drive(2000));
  await switchWhileRunning(phone, /Vehicle · 2\.00 km$/);
  await go((day) => day.drive(500).stay(90).drive(3000));
  reads('live-km', '0.00 km');
});

test('of two unconfirmed places in a row, each has its own switch', async () => {
  const silent = { silent: true };
  const phone = await worked((day) =>
    day
      .stay(600)
      .repeat(2, (_, i) => day.stay(600, silent).stay(120, { off: i ? -3000 : 2000 }))
      .stay(600, silent)
      .stay(300),
  );
  await phone.tap(/Unconfirmed · 6\.0\d km$/);
  expect(km()).toBeCloseTo(6, 1);
});

test('a drive switched off stays off alone, across ten minutes of popping in', async () => {
  const { phone, go } = await exactShift();
  await go((day) => day.drive(2000));
  await switchWhileRunning(phone, /Vehicle · 2\.00 km$/);
  await go((day) => day.repeat(3, () => day.walk(130).walk(130, { heading: SOUTH })).drive(20_000));
  await stopShift(phone);
  await phone.tap('Leave out walking');
  expect(km()).toBeCloseTo(20, 1);
});

test('a late batch that joins two trips leaves only the switched one off', async () => {
  const { phone, route, go } = await exactShift();
  await go((day) => day.drive(10_000));
  const late = route.next((day) =>
    day.drive(3000, { heading: EAST }).drive(3000, { heading: 270 }),
  );
  await go((day) => day.fix().drive(2000));
  await switchWhileRunning(phone, /Vehicle · 2\.00 km$/);
  await phone.deliver(late);
  await stopShift(phone);
  expect(tripLines()).toEqual([expect.stringMatching(/ of 18\.0\d km$/)]);
  expect(km()).toBeCloseTo(16, 1);
});

test.each([/On foot/, 'Leave out walking'])(
  'the walk to the car stays off, and the drive counts (%s)',
  async (name) => {
    const { phone, go } = await exactShift();
    await go((day) => day.walk(150));
    await switchWhileRunning(phone, name);
    await go((day) => day.walk(50).drive(5000));
    await stopShift(phone);
    expect(km()).toBeCloseTo(5, 1);
    await phone.tap('2 parts');
    expect(
      screen.getAllByTestId('part').map(({ props }) => props.accessibilityState.checked),
    ).toEqual([false, true]);
  },
);

test('going back to a shift’s own client brings back its own rates', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A', '60');
  await addClient(phone, 'Client B', '70');
  await addShift(phone, { 'Hourly rate': '55', 'Km rate': '0.5' }, 'Client A');
  await openNewestShift(phone);
  await choose(phone, 'Client', 'Client B');
  shows(/have changed with the client/);
  expect(typedIn('Hourly rate')).toBe('70.00');
  await choose(phone, 'Client', 'Client A');
  expect(['Hourly rate', 'Km rate'].map(typedIn)).toEqual(['55.00', '0.50']);
});

test('a digit typed and deleted on a running shift leaves the km with GPS', async () => {
  const { phone, go } = await exactShift();
  await go((day) => day.drive(2000));
  await phone.tap('Edit this shift');
  lacks(/Typed km stay/);
  lacks('Reset km to GPS value');
  await fill(phone, { Km: '7' });
  await fill(phone, { Km: '' });
  await go((day) => day.drive(1000));
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '3.00', kmEdited: 0 });
});

test('new shifts begin with the last choice about walking', async () => {
  const { phone, go } = await exactShift();
  for (const [paid, choice] of [
    [1, 'Leave out walking'],
    [0, 'Reset km to GPS value'],
    [0, 'Count walking'],
    [1, 'Leave out walking'],
  ]) {
    await go((day) => day.stay(5).walk(1000));
    await stopShift(phone);
    expect(km()).toBeCloseTo(paid, 1);
    if (choice.startsWith('Reset')) await fill(phone, { Km: '3' });
    await phone.tap(choice);
    await phone.tap('Save');
    await phone.tap('Start shift');
  }
});

test('the list reads as the day did, and a trip opens to its parts', async () => {
  const phone = await worked((day) =>
    day
      .drive(6000)
      .stay(3900, { every: 60 })
      .drive(6000, { heading: SOUTH })
      .stay(120)
      .drive(11_000, { heading: EAST }),
  );
  await phone.tap('1 stop on the way');
  expect(screen.getAllByTestId('stay').map(({ children }) => children[0])).toEqual([
    'Stayed 1 h 5 min',
    'Stopped 2 min where the shift began',
  ]);
  await phone.tap(/Part 2 · 11\.00 km$/);
  await phone.tap(/Vehicle · 6\.00 of 17\.00 km$/);
  expect(typedIn('Km')).toBe('6.00');
  await phone.tap(/Vehicle · 17\.00 km$/);
  expect(typedIn('Km')).toBe('12.00');
});

test('a trip that GPS did not see counts, and says that it may not have happened', async () => {
  await worked((day) => day.drive(20_000, { silent: true }));
  expect(typedIn('Km')).toBe('20.00');
  reads('trip', /may not have happened/);
});
