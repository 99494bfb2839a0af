import { screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time';
import { MONDAY_9AM, openApp } from '../support/phone';
import * as step from './steps';
import {
  addClient,
  addShift,
  choose,
  draftShift,
  fill,
  lacks,
  reads,
  shows,
  typedIn,
} from './steps';

const rowsOf = (phone, table) => phone.database.query(`SELECT * FROM ${table}`);

test('a mis-tapped activity can be undone, and only that one', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.tap('Transport');
  await phone.tap('Meal preparation');
  await phone.tap('Undo Meal preparation');
  lacks('Undo');
  expect(rowsOf(phone, 'activityLogs')).toMatchObject([{ activityTypeId: 'transport' }]);
});

describe('a form that the phone ends before Save', () => {
  async function killedWhileTyping(open) {
    const phone = await openApp();
    await open(phone);
    await fill(phone, { Notes: 'MARKED, and asked about respite', Km: '12' });
    await phone.background();
    await phone.launch();
    return phone;
  }

  test.each([
    ['a worked shift', (phone) => step.workShift(phone, 60)],
    ['a new shift', (phone) => draftShift(phone, {})],
  ])('comes back for %s, until it is saved', async (_, open) => {
    const phone = await killedWhileTyping(open);
    await phone.tap('Open it');
    shows(/brought back/);
    await phone.tap('Save');
    expect(phone.shifts()).toMatchObject([
      { notes: expect.stringMatching(/respite/), km: '12.00' },
    ]);
    expect(rowsOf(phone, 'drafts')).toEqual([]);
    lacks('Open it');
  });

  test('does not undo what the running shift did since', async () => {
    const phone = await killedWhileTyping(async (own) => {
      await own.tap('Start shift');
      await own.tap('Edit this shift');
      await own.tap('Add activity');
      await choose(own, 'Activity', 'Social support');
      await own.tap('Done');
    });
    await phone.tap('Transport', { wait: HOUR });
    await step.stopShift(phone);
    reads('paid-hours', /1\.00 h/);
    await phone.tap('Save');
    expect(rowsOf(phone, 'activityLogs')).toHaveLength(2);
  });

  test('is removed by Discard', async () => {
    const phone = await killedWhileTyping((own) => step.workShift(own, 60));
    await phone.tap('Open it');
    await phone.tap('Back');
    await phone.tap('Discard', { wait: 2000 });
    expect(rowsOf(phone, 'drafts')).toEqual([]);
  });

  test('is removed by Delete all data', async () => {
    const phone = await killedWhileTyping((own) => draftShift(own, {}));
    await step.eraseAll(phone);
    expect(phone.database.bytes().includes('MARKED')).toBe(false);
  });
});

test('activities land inside an overnight shift, move with its date, and are missed outside', async () => {
  const phone = await openApp();
  const night = { 'Start time': '22:00', 'End date': '2026-10-10', 'End time': '06:00' };
  await draftShift(phone, { 'Start date': '2026-10-09', ...night });
  await phone.tap('Add activity');
  await choose(phone, 'Activity', 'Medication prompt');
  await fill(phone, { 'Activity time': '02:00' });
  await phone.tap('Done');
  reads('activity', /Sat 10 Oct, 02:00/);
  await phone.tap('Save');

  await step.openNewestShift(phone);
  await fill(phone, { 'Start date': '2026-10-06', 'End date': '2026-10-07' });
  reads('activity', /Wed 7 Oct, 02:00/);
  lacks(/Outside the shift/);
  await fill(phone, { 'End time': '01:00' });
  reads('activity', /Outside the shift/);
});

test('a future or very old shift is pointed out, and does not choose Home’s client', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await addClient(phone, 'Client B');
  await addShift(phone, {}, 'Client A');
  await draftShift(phone, { 'Start date': '2016-10-12' }, 'Client B');
  shows(/from long ago/);
  await fill(phone, { 'Start date': '2026-11-12' });
  shows(/ends in the future/);
  await phone.tap('Save');
  await phone.tap('Home');
  expect(screen.getByLabelText('Client: Client A')).toBeTruthy();
});

test('an error that blanks the earnings shows at once, and names a wrong end date', async () => {
  const phone = await openApp();
  await draftShift(phone, { 'Break (minutes)': '45', 'End time': '08:30' });
  reads('field Break (minutes)', /longer than the shift/);
  await fill(phone, { 'End date': '2026-10-11' });
  reads('field End', /end date is before the start date/);
  await fill(phone, { 'End date': '2026-10-15' });
  reads('field End', /Check the end date/);
});

test('just after midnight, a new shift’s end follows its start day', async () => {
  const phone = await openApp({ now: MONDAY_9AM - 8.5 * HOUR });
  await draftShift(phone, {
    'Start date': '2026-10-08',
    'Start time': '09:00',
    'End time': '12:00',
  });
  reads('paid-hours', /3\.00 h/);
});

test('idle Home lists today’s shifts, and a running shift takes a break', async () => {
  const phone = await openApp();
  await addShift(phone, { 'Start date': '2026-10-13' });
  await phone.tap('Home');
  await phone.tap('Start shift', { wait: 90 * MINUTE });
  await phone.tap('Edit this shift');
  await fill(phone, { 'Break (minutes)': '30' });
  await phone.tap('Save');
  await step.stopShift(phone);
  await phone.tap('Back');
  reads('today-shift', /09:00 – 10:30 · 1\.00 h/);
  await phone.tap(/^09:00 – 10:30/);
  expect(typedIn('Break (minutes)')).toBe('30');
});

test('a later start time and then yesterday’s date bill no 23 hours', async () => {
  const phone = await openApp();
  await draftShift(phone, { 'Start time': '10:00', 'Start date': '2026-10-11' });
  reads('field End', /must be after the start/);
  await fill(phone, { 'End time': '12:00' });
  reads('paid-hours', /2\.00 h/);
});

test('a km rate of 99 is pointed out wherever it is typed', async () => {
  const phone = await openApp();
  await phone.tap('Settings');
  await phone.tap(/^Default km rate/);
  await fill(phone, { 'Default km rate': '99' });
  shows(/For 99 cents/);
  await phone.tap('Save');
  await draftShift(phone, {});
  reads('field Km rate', /For 99 cents/);
  await phone.tap('Back');
  await phone.tap('Clients');
  await phone.tap('Add a client');
  await fill(phone, { 'Km rate override': '99' });
  shows(/For 99 cents/);
});

test('a renamed client is not hidden by the old search', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await fill(phone, { 'Search clients': 'client' });
  await phone.tap(/^Client A/);
  await fill(phone, { Name: 'Participant A' });
  await phone.tap('Save');
  reads('client-row', /Participant A/);
});

test('a week has one heading after a move west', async () => {
  const phone = await openApp();
  const zones = ['Australia/Sydney', 'Australia/Perth', 'Australia/Perth'];
  const starts = [-8.5, -7, -4].map((hours) => MONDAY_9AM + hours * HOUR);
  await step.storeShifts(
    phone,
    starts.map((startAt, i) => ({ startAt, endAt: startAt + HOUR, zone: zones[i] })),
  );
  await phone.launch();
  await phone.tap('Shifts');
  expect(screen.getAllByText(/ – \d+ Oct 2026$/)).toHaveLength(2);
});

test('an export shows its two kinds of earnings, and is named for its clients', async () => {
  const phone = await openApp();
  for (const name of ['A', 'B']) await addClient(phone, `Client ${name}`);
  await addShift(phone, { Km: '10', 'Km rate': '0.99' });
  await phone.tap('Summary');
  await phone.tap('Export');
  reads('preview', /Hour earnings\S*60\.00Km earnings\S*9\.90/);
  for (const name of [/^Clients: /, 'Client A', 'Client B', 'Done', 'Export CSV'])
    await phone.tap(name);
  expect(phone.files.shared[0].uri).toMatch(/timesheet-2-clients-Client-A-Client-B-2026-10-12-to/);
});

test('a shift added just after another warns of no overlap until its times are entered', async () => {
  const phone = await openApp();
  await addShift(phone, {});
  await draftShift(phone, {});
  lacks(/overlaps/);
  await fill(phone, { 'Start time': '08:30' });
  shows(/overlaps/);
});

test('an end date that was picked first stays when the start date is picked', async () => {
  const phone = await openApp({ now: Date.parse('2027-01-06T09:00+11:00') });
  await draftShift(phone, { 'End date': '2027-01-04', 'Start date': '2027-01-04' });
  expect(step.shown(/^End date/)).toBe('End date: Mon 4 Jan');
});

test('a hidden activity can be added to a shift', async () => {
  const phone = await openApp();
  phone.database.query('UPDATE activityTypes SET hidden = 1');
  await phone.launch();
  await draftShift(phone, {});
  await phone.tap('Add activity');
  await choose(phone, 'Activity', 'Transport');
  for (const name of ['Done', 'Save']) await phone.tap(name);
  expect(rowsOf(phone, 'activityLogs')).toMatchObject([{ activityTypeId: 'transport' }]);
});

test('buying Pro takes away the message that no purchase was found', async () => {
  const phone = await openApp();
  for (const name of ['Settings', 'Restore purchase']) await phone.tap(name);
  shows(/has no Pro purchase/);
  await step.buyPro(phone);
  shows('Pro is unlocked');
  lacks(/has no Pro purchase/);
});
