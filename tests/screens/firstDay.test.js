import { Animated } from 'react-native';

import { bytesOf } from '../support/files';
import { createPhone, openApp } from '../support/phone';
import * as step from './steps';
import { shows, typedIn } from './steps';

test('on an iPhone, typing replaces the default km rate', async () => {
  const phone = await openApp({ os: 'ios' });
  await phone.tap('Settings');
  await phone.tap(/^Default km rate/);
  await phone.pressKeys('Default km rate', '1');
  expect(typedIn('Default km rate')).toBe('1');
});

test.each([true, false])('with Reduce Motion %p, a screen opens accordingly', async (isOn) => {
  const phone = Object.assign(createPhone(), { reducesMotion: isOn });
  await phone.launch();
  await phone.tap('Shifts');
  const spies = ['timing', 'spring'].map((name) => jest.spyOn(Animated, name));
  await phone.tap('Add a shift');
  const moves = spies.flatMap(({ mock }) => mock.calls).some(([, how]) => how.duration !== 0);
  spies.forEach((spy) => spy.mockRestore());
  expect(moves).toBe(!isOn);
});

test('on Android a backup can go to a folder, and is last saved only once it is there', async () => {
  const phone = await openApp({ os: 'android' });
  await step.addShift(phone, { Km: '5' });
  for (const name of ['Settings', 'Save a backup to a folder', 'Save']) await phone.tap(name);
  step.lacks(/could not be saved/);
  await phone.tap('Cancel');
  shows('Never saved');

  phone.files.folderToPick = 'content://tree/Documents';
  for (let times = 0; times < 2; times++)
    for (const name of ['Save a backup to a folder', 'Save']) await phone.tap(name);
  shows(/^Last saved/);
  const saved = [...phone.files.stored].filter(([uri]) => uri.startsWith('content://tree/'));
  expect(saved).toHaveLength(2);
  await step.pickBackup(phone, bytesOf(saved[1][1]));
  shows(/holds 0 clients and 1 shift/);
});
