// Input and screens that could mislead.
import { screen } from '@testing-library/react-native';

import { HOUR } from '../../src/domain/time';
import { MONDAY_9AM, openApp } from '../support/phone';
import * as step from './steps';
import { addClient, addShift, choose, fill, lacks, reads, shows, typedIn } from './steps';

test('new notes stop at 20,000 characters, and longer stored ones stay whole', async () => {
  const phone = await openApp();
  const long = 'x'.repeat(100_000);
  await step.storeShifts(phone, [{ startAt: MONDAY_9AM - HOUR, endAt: MONDAY_9AM, notes: long }]);
  await addShift(phone, { Notes: 'y'.repeat(20_001) });
  reads('field Notes', /at most 20000 characters/);
  await fill(phone, { Notes: 'Kept' });
  await fill(phone, { Notes: 'y'.repeat(1e6) });
  reads('field Notes', /too much text/);
  expect(typedIn('Notes')).toBe('Kept');

  await phone.launch();
  await step.openNewestShift(phone);
  await fill(phone, { Km: '3' });
  await phone.tap('Save');
  expect(phone.shifts()).toMatchObject([{ notes: long, km: '3.00' }]);
});

test('a repeated client name is pointed out, and an old search does not hide the client', async () => {
  const phone = await openApp();
  await addClient(phone, 'Nguyễn');
  await fill(phone, { 'Search clients': 'zzz' });
  await phone.tap('Add a client');
  await fill(phone, { Name: ' nguyen ', 'Hourly rate': '60' });
  shows(/Another client has this name/);
  await phone.tap('Save');
  expect(screen.getAllByTestId('client-row')).toHaveLength(2);
});

test('Archive is saved at once, and an old shift can be given the archived client', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await addShift(phone, {});
  await phone.tap('Clients');
  await phone.tap(/^Client A, /);
  await fill(phone, { Notes: 'Moved away' });
  await phone.tap('Delete client');
  await phone.tap('Archive');
  await fill(phone, { Notes: '' });
  await phone.tap('Back');
  lacks('Discard your changes?');

  await addShift(phone, { 'Start date': '2026-10-01' }, 'Client A (archived)');
  expect(phone.shifts()[1]).toMatchObject({ hourlyRate: '60.00' });
});

test.each([
  [' transport', /Another activity has this name/],
  ['Swim; gym', /semicolon/],
  ['=1+1', /spreadsheet/],
])('the activity name %j is refused', async (name, message) => {
  const phone = await openApp();
  await step.buyPro(phone);
  await phone.tap(/^Quick activities: /);
  await phone.tap('Add an activity');
  await fill(phone, { Name: name });
  await phone.tap('Save');
  reads('field Name', message);
});

test('an older activity name can neither split the CSV’s list nor begin a formula', async () => {
  const phone = await openApp();
  phone.database.query("UPDATE activityTypes SET label = '=1;=2' WHERE id = 'transport'");
  await phone.launch();
  await phone.tap('Start shift');
  await phone.tap('Personal care');
  await phone.tap('=1;=2');
  await step.stopShift(phone);
  await phone.tap('Back');
  expect(await step.exportWeek(phone)).toContain(`,"Personal care;'=1,=2",`);
});

test('with Shifts filtered, + takes that client', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await addClient(phone, 'Client B', '70');
  await addShift(phone, {}, 'Client A');
  await phone.tap('All clients');
  await phone.tap('Client B');
  await phone.tap('Add a shift');
  expect(typedIn('Hourly rate')).toBe('70.00');
});

test('a km rate of 0 is pointed out', async () => {
  const phone = await openApp();
  await step.draftShift(phone, { 'Km rate': '0.99' });
  lacks(/km rate is 0/);
  await fill(phone, { 'Km rate': '0' });
  shows(/km rate is 0/);
});

test('Export says what it leaves out and until when it is free, as the paywall does', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.tap('Summary');
  await phone.tap('Export');
  shows('The running shift is left out until it stops.');
  shows(/until the end of Sun 18 Oct/);
  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.tap('Unlock Pro');
  shows(/a timesheet for another week than this one needs Pro/);
});

test('Summary never shows one week’s totals under another’s heading, and returns in a tap', async () => {
  const phone = await openApp();
  await addShift(phone, {});
  await phone.tap('Summary');
  const { withDb } = phone.require('src/db/connection');
  let release;
  withDb(() => new Promise((resolve) => (release = resolve)));
  await phone.tap('Previous week');
  shows('Last week');
  lacks('1.00 h');

  await phone.run(release);
  await phone.tap('Previous week');
  await phone.tap('Back to this week');
  reads('Hours', '1.00 h');
});

describe.each(['ios', 'android'])('on %s', (os) => {
  test('an app that reads a shared file late gets the client it was given', async () => {
    const phone = await openApp({ os });
    for (const name of ['Client A', 'O’Brien / B?']) {
      await addClient(phone, name);
      await addShift(phone, { Notes: `About ${name}` }, name);
    }
    await step.exportWeek(phone);
    for (const name of ['Client A', 'O’Brien / B?']) {
      await choose(phone, 'Clients', 'All clients');
      await phone.tap(name);
      await phone.tap('Done');
      await phone.tap('Export CSV');
    }
    await phone.tap('Export CSV');

    const { shared, stored } = phone.files;
    expect(new Set(shared.map(({ uri }) => uri)).size).toBe(4);
    expect(shared.map(({ uri }) => stored.get(uri).text)).toEqual(shared.map(({ text }) => text));
    expect(shared.slice(0, 3).map(({ uri }) => uri.split('/').at(-1))).toEqual([
      'timesheet-2026-10-12-to-2026-10-18.csv',
      'timesheet-Client-A-2026-10-12-to-2026-10-18.csv',
      'timesheet-O’Brien-B-2026-10-12-to-2026-10-18.csv',
    ]);
  });
});
