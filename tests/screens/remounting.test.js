// While GPS keeps the process alive, Android can mount the app again over the same runtime.
import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND } from '../../src/domain/time';
import { latestShift } from '../tracking/helpers';
import { confirmStop, exactShift } from '../tracking/screens';
import * as step from './steps';
import { fill, shows, typedIn } from './steps';

const onAndroid = () => exactShift({ os: 'android' });

test.each([0, SECOND])('a care note typed %d ms earlier comes back', async (wait) => {
  const { phone } = await onAndroid();
  await phone.run(() => fireEvent(screen.getByLabelText('Transport'), 'longPress'));
  await fill(phone, { Note: 'Felt dizzy' });
  await phone.pass(wait);
  await phone.remount();
  expect(typedIn('Note')).toBe('Felt dizzy');
});

test('a shift’s unsaved notes come back, with the km driven meanwhile', async () => {
  const { phone, go } = await onAndroid();
  await phone.tap('Edit this shift');
  await fill(phone, { Notes: 'Respite' });
  await phone.unmount();
  await go((day) => day.stay(5).drive(3000));
  await phone.mount();
  await phone.tap('Open it');
  expect(['Notes', 'Km'].map(typedIn)).toEqual(['Respite', '3.00']);
});

test('a Stop that is waiting for its final fix is completed', async () => {
  const { phone, go } = await onAndroid();
  await go((day) => day.drive(3000));
  phone.gps.hangs.add('getCurrentPositionAsync');
  await confirmStop(phone, 0);
  const endAt = Date.now();
  await phone.remount();
  await phone.pass(11 * SECOND);
  expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt, km: '3.00' });
  shows('Start');
});

test('an open dialog leaves no page hidden, and no listener or timer behind', async () => {
  const { phone } = await onAndroid();
  await phone.tap('Stop shift');
  await phone.unmount();
  await phone.pass(15 * SECOND);
  expect([phone.countListeners(), jest.getTimerCount()]).toEqual([0, 0]);
  await phone.mount();
  expect(screen.getByLabelText('Stop shift', { includeHiddenElements: false })).toBeTruthy();
});

describe('a restore', () => {
  async function withBackup() {
    const { phone } = await onAndroid();
    phone.files.toPick = await step.saveBackup(phone);
    await step.addShift(phone, { 'Start date': '2026-10-09' });
    await phone.tap('Settings');
    return phone;
  }
  const leftovers = (phone) => phone.files.others().filter((uri) => !uri.includes('backup-'));

  test('that is reading its file is dropped, with no copy left', async () => {
    const phone = await withBackup();
    fireEvent.press(screen.getByLabelText('Restore from a backup'));
    await phone.remount();
    expect(phone.shifts()).toHaveLength(2);
    expect(leftovers(phone)).toEqual([]);
  });

  test('that was confirmed is carried out', async () => {
    const phone = await withBackup();
    await phone.tap('Restore from a backup');
    phone.gps.hangs.add('stopLocationUpdatesAsync');
    await phone.tap('Restore', { wait: 0 });
    await phone.remount();
    await phone.pass(6 * SECOND);
    expect(phone.shifts()).toMatchObject([{ status: 'completed' }]);
    shows('Start');
  });
});
