// No care note is lost: to Undo, to Cancel, or to the phone ending the app.
import { fireEvent, screen } from '@testing-library/react-native';

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { MONDAY_9AM, openApp } from '../support/phone';
import { onShift } from '../tracking/screens';
import {
  addClient,
  choose,
  draftShift,
  fill,
  lacks,
  shown,
  shows,
  typedIn,
  workShift,
} from './steps';

const rowsOf = (phone, table) => phone.database.query(`SELECT * FROM ${table}`);
const hold = (phone, name) => phone.run(() => fireEvent(screen.getByLabelText(name), 'longPress'));

test('Undo takes back the latest activity, however it was logged, and only briefly', async () => {
  const { phone } = await onShift();
  await phone.tap('Medication prompt', { wait: HOUR });
  lacks('Undo');
  await hold(phone, 'Transport');
  await fill(phone, { Note: 'To the pool' });
  await phone.pass(MINUTE);
  await phone.tap('Save');
  lacks('Hold to add a note');
  expect(screen.getAllByText('Transport')).toHaveLength(3);
  await phone.tap('Undo Transport');
  expect(rowsOf(phone, 'activityLogs')).toMatchObject([{ activityTypeId: 'medication-prompt' }]);
});

describe.each([
  ['on Home', (phone) => hold(phone, 'Transport'), ['Save']],
  [
    'in the form',
    async (phone) => {
      await phone.tap('Edit this shift');
      await phone.tap('Add activity');
      await choose(phone, 'Activity', 'Transport');
    },
    ['Done', 'Save'],
  ],
])('an activity’s note %s', (_, open, saving) => {
  async function typed() {
    const { phone } = await onShift();
    await open(phone);
    await fill(phone, { Note: 'Felt dizzy' });
    await phone.pass(SECOND);
    return phone;
  }

  test('comes back after the app is ended', async () => {
    const phone = await typed();
    await phone.launch();
    if (saving.length > 1) await phone.tap('Open it');
    expect(typedIn('Note')).toBe('Felt dizzy');
    for (const button of saving) await phone.tap(button);
    expect(rowsOf(phone, 'activityLogs')).toMatchObject([
      { activityTypeId: 'transport', note: 'Felt dizzy' },
    ]);
    expect(rowsOf(phone, 'drafts')).toEqual([]);
  });

  test('is dropped by Cancel only after a question', async () => {
    const phone = await typed();
    await phone.tap('Cancel');
    await phone.tap('Keep editing');
    expect(typedIn('Note')).toBe('Felt dizzy');
    await phone.back();
    await phone.tap('Discard', { wait: 2 * SECOND });
    expect([...rowsOf(phone, 'drafts'), ...rowsOf(phone, 'activityLogs')]).toEqual([]);
  });
});

test('steady typing is stored within a second, and so is its last word', async () => {
  const phone = await openApp();
  await draftShift(phone, {});
  const stored = () => JSON.parse(rowsOf(phone, 'drafts')[0].changes).notes.length;
  for (let keys = 1; keys <= 20; keys++) {
    await fill(phone, { Notes: 'x'.repeat(keys) });
    await phone.pass(200);
  }
  expect(stored()).toBeGreaterThanOrEqual(15);
  await fill(phone, { Notes: 'x'.repeat(21) });
  await phone.pass(SECOND);
  expect(stored()).toBe(21);
});

test('a draft goes when its changes are typed back', async () => {
  const phone = await openApp();
  await workShift(phone, 60);
  for (const [notes, drafts] of [
    ['Respite', 1],
    ['', 0],
  ]) {
    await fill(phone, { Notes: notes });
    await phone.pass(SECOND);
    expect(rowsOf(phone, 'drafts')).toHaveLength(drafts);
  }
});

test('a discarded draft is not stored again by a phone that is locked as the form closes', async () => {
  const phone = await openApp();
  await draftShift(phone, { Notes: 'Respite' });
  await phone.tap('Back');
  await phone.tap('Discard', { wait: 0 });
  await phone.background();
  expect(rowsOf(phone, 'drafts')).toEqual([]);
});

describe('a new shift’s draft', () => {
  async function interrupted() {
    const phone = await openApp();
    await addClient(phone, 'Client A', '60');
    await addClient(phone, 'Client B', '70');
    await draftShift(phone, { 'Start time': '07:15', Notes: 'Respite' }, 'Client B');
    await phone.background();
    return phone;
  }

  test('keeps its time zone', async () => {
    const phone = await interrupted();
    phone.locale.timeZone = 'Australia/Perth';
    await phone.launch();
    await phone.tap('Open it');
    expect(shown(/^Start time/)).toBe('Start time: 07:15');
    await phone.tap('Save');
    expect(phone.shifts()).toMatchObject([{ zone: 'Australia/Sydney' }]);
  });

  test('leaves a filtered list’s + its client, and is kept', async () => {
    const phone = await interrupted();
    await phone.launch();
    await phone.tap('Shifts');
    await phone.tap('All clients');
    await phone.tap('Client A');
    await phone.tap('Add a shift');
    await phone.tap('Save');
    await phone.tap('Home');
    await phone.tap('Open it');
    await phone.tap('Save');
    expect(phone.shifts()).toMatchObject([
      { hourlyRate: '60.00', notes: '' },
      { hourlyRate: '70.00', notes: 'Respite' },
    ]);
  });

  test('drops a client who has been deleted, with their rates', async () => {
    const phone = await interrupted();
    phone.database.query("DELETE FROM clients WHERE name = 'Client B'");
    await phone.launch();
    await phone.tap('Open it');
    await phone.tap('Save');
    expect(phone.shifts()).toMatchObject([{ hourlyRate: '60.00', notes: 'Respite' }]);
  });
});

test('Export says when a shift in its range has unsaved changes', async () => {
  const phone = await openApp();
  await workShift(phone, 60);
  await fill(phone, { Km: '12' });
  await phone.background();
  await phone.launch();
  await phone.tap('Summary');
  await phone.tap('Export');
  shows(/in this range has changes/);
  await fill(phone, { 'First day': '2026-10-13' });
  lacks(/in this range has changes/);
});

test('correcting a 24-hour shift by an hour moves no activity', async () => {
  const phone = await openApp({ now: MONDAY_9AM + 2 * DAY });
  await draftShift(phone, {
    'Start date': '2026-10-12',
    'Start time': '09:00',
    'End date': '2026-10-13',
  });
  await phone.tap('Add activity');
  await choose(phone, 'Activity', 'Transport');
  await phone.tap('Done');
  await fill(phone, { 'Start time': '10:00', 'End time': '10:00' });
  await phone.tap('Save');
  expect(rowsOf(phone, 'activityLogs')).toMatchObject([{ at: MONDAY_9AM }]);
});
