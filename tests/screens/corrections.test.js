// Typing, switches and times, none of which undoes another.
import { screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { EAST, NORTH, SOUTH } from '../support/traces';
import { latestShift } from '../tracking/helpers';
import { onShift, tripLines } from '../tracking/screens';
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

const STAY = [600, { every: 60 }];
const exactShift = (options) => onShift(options, { noise: 0, heading: NORTH });
const km = () => Number(typedIn('Km'));

async function worked(draw) {
  const { phone, go } = await exactShift();
  await go((day) => draw(day.stay(5)).stay(20));
  await stopShift(phone);
  return phone;
}

async function switchWhileRunning(phone, name) {
  await phone.tap('Edit this shift');
  await phone.tap(name);
  await phone.tap('Save');
}

test('km typed on top stay on top when a walk is left out, and have a line', async () => {
  const phone = await worked((day) =>
    day
      .drive(13_970)
      .stay(...STAY)
      .walk(1415),
  );
  expect(tripLines()[1]).toMatch(/1\.41 km/);
  await fill(phone, { Km: '21.38' });
  await phone.tap('Leave out walking');
  expect(typedIn('Km')).toBe('19.97');
  reads('difference', /Added by you\+6\.00 km/);
  reads('footer-km', '19.97 km');
});

test.each([
  ['22.00', '9.99'],
  ['8.50', '8.50'],
  ['19.50', '8.61'],
])(
  '%s typed over 20.62 is %s without the drive home, until that is undone',
  async (typed, left) => {
    const phone = await worked((day) =>
      day
        .drive(8610)
        .stay(...STAY)
        .drive(12_010),
    );
    await fill(phone, { Km: typed, 'End time': '09:15' });
    expect(typedIn('Km')).toBe(left);
    await phone.tap('Save');
    expect(latestShift(phone)).toMatchObject({ km: left, kmEdited: 1 });
    await phone.launch();
    await openNewestShift(phone);
    await fill(phone, { 'End time': '09:31' });
    expect(typedIn('Km')).toBe(typed);
  },
);

test('an unconfirmed trip that is switched on is added to a typed figure', async () => {
  const silent = { silent: true };
  const phone = await worked((day) =>
    day
      .drive(10_000)
      .stay(...STAY)
      .drive(2000, silent)
      .stay(60)
      .drive(2000, { ...silent, heading: SOUTH }),
  );
  await fill(phone, { Km: '12' });
  await phone.tap(/Unconfirmed · 4\.00 km$/);
  expect(typedIn('Km')).toBe('16.00');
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
    'Stopped 2 min, where the shift began',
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
