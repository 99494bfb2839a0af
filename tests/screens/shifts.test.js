import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { HOUR, MINUTE } from '../../src/domain/time';
import { MONDAY_9AM, openApp } from '../support/phone';
import * as step from './steps';
import {
  addClient,
  addShift,
  choose,
  fill,
  lacks,
  NOT_SAVED,
  reads,
  shows,
  typedIn,
} from './steps';

const rowsOf = (phone, table) => phone.database.query(`SELECT * FROM ${table}`);

/** Stores a shift at each of `starts`, and returns a reader of the open list's props. */
async function openListOf(phone, starts) {
  await step.storeShifts(
    phone,
    starts.map((startAt) => ({ startAt, endAt: startAt + HOUR })),
  );
  await phone.launch();
  await phone.tap('Shifts');
  return () => screen.UNSAFE_getAllByType(FlatList)[0].props;
}

test('Home offers the last client worked for', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await addClient(phone, 'Client B');
  await phone.tap('Home');
  await choose(phone, 'Client', 'Client B');
  await step.workShift(phone, 90);
  await phone.launch();

  expect(screen.getByLabelText('Client: Client B')).toBeTruthy();
  reads('week-card', /1\.50 h.*\$90\.00/);
});

test('a double tap logs an activity once, and a long press adds a note', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.tap('Transport', { wait: 100 });
  await phone.tap('Transport');
  await phone.pass(5 * MINUTE);
  await phone.run(() => fireEvent(screen.getByLabelText('Personal care'), 'longPress'));
  await fill(phone, { Note: 'x'.repeat(501) });
  await phone.tap('Save');
  shows(/at most 500 characters/);

  await fill(phone, { Note: 'Shower' });
  phone.database.failWrites();
  await phone.tap('Save');
  shows(NOT_SAVED);
  phone.database.clearFaults();
  await phone.tap('Save');

  expect(rowsOf(phone, 'activityLogs')).toMatchObject([
    { activityTypeId: 'transport', note: '' },
    { activityTypeId: 'personal-care', note: 'Shower' },
  ]);
  shows('Logged 09:05');
});

test('an activity that could not be saved is not shown as logged', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  phone.database.failWrites();
  await phone.tap('Transport');

  shows(NOT_SAVED);
  lacks(/^Logged/);
});

test('activities are added, edited and deleted with the shift', async () => {
  const phone = await openApp();
  await step.draftShift(phone, {});
  for (const label of ['Transport', 'Social support']) {
    await phone.tap('Add activity');
    await phone.tap('Done');
    shows('Choose an activity.');
    await choose(phone, 'Activity', label);
    await phone.tap('Done');
  }
  await phone.tap('Save');
  await step.openNewestShift(phone);
  await phone.tap('Delete Transport, 08:00');
  await phone.tap('Edit Social support, 08:00');
  await fill(phone, { 'Activity time': '08:30', Note: 'Library' });
  await phone.tap('Done');
  await phone.tap('Save');

  expect(rowsOf(phone, 'activityLogs')).toMatchObject([
    { activityTypeId: 'social-support', at: MONDAY_9AM - 30 * MINUTE, note: 'Library' },
  ]);
});

test('a failed write keeps the shift form, and leaving it asks first', async () => {
  const phone = await openApp();
  phone.database.failWrites();
  await addShift(phone, { Km: '12,4', Notes: 'Kept' });
  shows(NOT_SAVED);
  await phone.tap('Back');
  await phone.tap('Keep editing');
  expect([typedIn('Km'), typedIn('Notes')]).toEqual(['12,4', 'Kept']);

  phone.database.clearFaults();
  await phone.run(() => [1, 2].forEach(() => fireEvent.press(screen.getByLabelText('Save'))));
  await phone.pass(1000);
  expect(phone.shifts()).toMatchObject([{ km: '12.40', notes: 'Kept' }]);
  reads('shift-row', /12\.40 km/);
});

test('deleting a running shift takes its points and activities, and switches GPS off', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.tap('Transport');
  await phone.travel(step.journey().drive(1000).fixes);
  expect(rowsOf(phone, 'trackPoints')).not.toEqual([]);
  await phone.tap('Edit this shift');
  await phone.tap('Delete shift');
  await phone.tap('Delete');

  for (const table of ['shifts', 'tracks', 'trackPoints', 'activityLogs']) {
    expect(rowsOf(phone, table)).toEqual([]);
  }
  expect(phone.gps.isOn()).toBe(false);
  shows('Start');
});

test('the list is grouped by week, newest first, and filters by client', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await addShift(phone, { 'Start date': '2026-10-11' }, 'No client');
  await addShift(phone, {});
  const lines = screen.getAllByText(/^\d+ Oct – |^Client A$|^No client$/);
  expect(lines.map(({ props }) => props.children)).toEqual([
    '12 Oct – 18 Oct 2026',
    'Client A',
    '5 Oct – 11 Oct 2026',
    'No client',
  ]);

  await phone.tap('All clients');
  await phone.tap('No client');
  reads('shift-row', /^No client/);
});

test('the list loads in pages, with no shift missed or repeated', async () => {
  const phone = await openApp();
  // Threes that share a start fall across the ends of pages.
  const starts = Array.from({ length: 50 }, (_, n) => MONDAY_9AM - Math.floor(n / 3) * 24 * HOUR);
  const list = await openListOf(phone, starts);

  for (const length of [20, 40, 50]) {
    expect(list().data).toHaveLength(length);
    await phone.run(list().onEndReached);
  }
  expect(new Set(list().data.map(({ id }) => id)).size).toBe(50);
  expect(list().data.map(({ startAt }) => startAt)).toEqual(starts);
});

test('the list still grows when the log changes just as its end is reached', async () => {
  const phone = await openApp();
  const starts = Array.from({ length: 30 }, (_, n) => MONDAY_9AM - (n + 1) * 24 * HOUR);
  const list = await openListOf(phone, starts);
  const { store } = phone.require('src/store');
  const { reloadLog } = phone.require('src/store/logActions');

  const { onEndReached } = list();
  await phone.run(() => store.dispatch(reloadLog()).then(onEndReached));
  expect(list().data).toHaveLength(30);
});

test('a failed read is not shown as an empty log', async () => {
  const phone = await openApp();
  phone.database.failAt(/ORDER BY startAt DESC/);
  await phone.tap('Shifts');
  shows(/could not be loaded/);
  lacks('No shifts yet');

  await phone.tap('Try again');
  shows('No shifts yet');
});

test('a tab out of view keeps up with the log, and needs no read when it is opened', async () => {
  const phone = await openApp();
  await step.workShift(phone, 90);
  await phone.tap('Back');
  phone.database.failAt(/FROM shifts/, { times: Infinity });

  await phone.tap('Shifts', { wait: 0 });
  reads('shift-row', /1\.50 h/);
  await phone.tap('Summary', { wait: 0 });
  reads('Hours', '1.50 h');
});

test('a read that failed out of view is tried again when its tab is opened', async () => {
  const phone = await openApp();
  await phone.pass(1000);
  phone.database.failAt(/ORDER BY startAt DESC/);
  await phone.tap('Start shift');
  await phone.tap('Shifts');

  lacks(/could not be loaded/);
  reads('shift-row', /Running/);
});

test('the filter lapses when its client is deleted', async () => {
  const phone = await openApp();
  await addShift(phone, {});
  await addClient(phone, 'Client A');
  await phone.tap('Shifts');
  await phone.tap('All clients');
  await phone.tap('Client A');
  shows('No shifts for this client');
  await phone.tap('Clients');
  await phone.tap(/^Client A, /);
  await phone.tap('Delete client');
  await phone.tap('Delete');
  await phone.tap('Shifts');

  shows('All clients');
  reads('shift-row', /^No client/);
});
