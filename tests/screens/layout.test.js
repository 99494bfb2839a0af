// The screens as a phone's layout engine places them, which is not always as a browser does.
import { Platform } from 'react-native';

import { MINUTE } from '../../src/domain/time';
import { openAppOn } from '../support/layout';
import { belowFold, faultsIn, nameOf } from '../support/layoutFaults';
import * as step from './steps';
import { LONG_NAME, TOUR } from './tour';

const DISPLAY = {
  // An iPhone SE.
  ios: { width: 375, height: 667, fontScale: 1, top: 20, bottom: 0 },
  // A small phone with large text, and three buttons at its foot.
  android: { width: 360, height: 640, fontScale: 1.5, top: 24, bottom: 48 },
}[Platform.OS];

const boxOf = async (phone, name) => (await phone.layOut()).findLast((box) => nameOf(box) === name);

test.each(TOUR)('layout: all can be read and tapped in $name', async ({ options, walk }) => {
  const phone = await openAppOn(DISPLAY, options);
  // A page stays mounted behind the next, so each fault is named only where it is first seen.
  const firstSeenAt = {};
  await walk(phone, async (sight) => {
    for (const fault of faultsIn(await phone.layOut(), DISPLAY, [LONG_NAME])) {
      firstSeenAt[fault] ??= sight;
    }
  });
  expect(firstSeenAt).toEqual({});
});

test('layout: Restore’s warning of lost shifts shows without scrolling', async () => {
  const phone = await openAppOn(DISPLAY);
  const backup = await step.saveBackup(phone);
  await step.addShift(phone, {});
  await phone.tap('Settings');
  await step.pickBackup(phone, backup);
  const warning = await boxOf(
    phone,
    'Missing from the file or changed since, and will be lost: 1 shift.',
  );
  expect(belowFold(warning)).toBe(0);
});

test('layout: Stop stays still when the line about GPS grows to two', async () => {
  const phone = await openAppOn(DISPLAY);
  await phone.tap('Start shift');
  const { top } = await boxOf(phone, 'Stop shift');
  await phone.travel(step.journey().drive(500).fixes);
  await phone.pass(10 * MINUTE);
  step.shows(/check your battery saver/);
  expect((await boxOf(phone, 'Stop shift')).top).toBeCloseTo(top);
});

test.each([
  { state: 'no clients yet' },
  { state: 'a client', client: 'Client A' },
  { state: 'a long name', client: LONG_NAME },
  { state: 'no client chosen', client: 'Client A', choice: 'No client' },
])('layout: with $state, Stop is where Start was', async ({ client, choice }) => {
  const phone = await openAppOn(DISPLAY);
  if (client) await step.addClient(phone, client);
  await phone.tap('Home');
  if (choice) await step.choose(phone, 'Client', choice);
  const { top } = await boxOf(phone, 'Start shift');
  await phone.tap('Start shift');
  expect((await boxOf(phone, 'Stop shift')).top).toBeCloseTo(top);
});
