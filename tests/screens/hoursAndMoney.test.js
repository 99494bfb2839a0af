import { screen } from '@testing-library/react-native';

import { HOUR, SECOND } from '../../src/domain/time';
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

const NINE_TO_NOON = { 'Start time': '09:00', 'End time': '12:00' };

test('pay follows the minutes shown, and rounding applies to past shifts too', async () => {
  const phone = await openApp({ now: MONDAY_9AM + 10 * SECOND });
  await addClient(phone, 'Client A');
  await step.workShift(phone, 180.1);
  await phone.tap('Back');
  await addShift(phone, { 'Start time': '05:00', 'End time': '06:01' });
  await phone.tap('Settings');
  shows('Applies to every shift, past ones too.');
  await choose(phone, 'Round hours up', 'To 15 min');
  await phone.tap('Shifts');

  const [tracked, typed] = screen.getAllByTestId('shift-row');
  expect(tracked).toHaveTextContent(/\$180\.00.*3\.00 h/);
  expect(typed).toHaveTextContent(/\$75\.00.*1\.25 h/);
});

test.each([
  ['2026-10-03', '2026-10-04', /7\.00 h/],
  ['2027-04-03', '2027-04-04', /9\.00 h/],
])('22:00 to 06:00 from %s pays the time that really passed', async (from, to, hours) => {
  const phone = await openApp({ os: 'android' });
  const times = { 'Start time': '22:00', 'End date': to, 'End time': '06:00' };
  await draftShift(phone, { 'Start date': from, ...times });
  reads('paid-hours', hours);
});

test('saving a note moves neither time, even in the hour that happens twice', async () => {
  const phone = await openApp({ now: Date.parse('2027-04-04T02:10:20.300+10:00') });
  await step.workShift(phone, 30);
  const [{ startAt, endAt }] = phone.shifts();
  await fill(phone, { 'Start time': '02:10', Notes: 'Quiet night' });
  await phone.tap('Save');

  expect(phone.shifts()).toMatchObject([{ startAt, endAt, notes: 'Quiet night', kmEdited: 0 }]);
});

test('an overnight end needs its own date, and counts in the week of its start', async () => {
  const phone = await openApp();
  await addShift(phone, { 'Start date': '2026-10-11', 'Start time': '22:00', 'End time': '06:00' });
  reads('field End', /must be after the start/);
  expect(phone.shifts()).toEqual([]);

  await fill(phone, { 'End date': '2026-10-12' });
  await phone.tap('Save');
  await phone.tap('Summary');
  reads('Hours', '0.00 h');
  await phone.tap('Previous week');
  reads('Hours', '8.00 h');
  reads('by-day', /Sun 11 Oct8\.00 h/);
});

test.each([
  [{ 'End date': '2026-10-13', 'End time': '09:01' }, 'End', /at most 24 hours/],
  [{ 'End time': '09:00' }, 'End', /after the start/],
  [{ 'Break (minutes)': '181' }, 'Break (minutes)', /longer than the shift \(180 min\)/],
  [{ Km: '2001' }, 'Km', /0 to 2000/],
  [{ Km: '' }, 'Km', /Enter a number/],
  [{ 'Hourly rate': '1,200' }, 'Hourly rate', /thousands or decimals/],
  [{ 'Km rate': '10001' }, 'Km rate', /0 to 10000/],
])('%j is refused at its field', async (fields, field, message) => {
  const phone = await openApp();
  await addShift(phone, { ...NINE_TO_NOON, ...fields });

  reads(`field ${field}`, message);
  reads('earnings', '–');
  expect(phone.shifts()).toEqual([]);
});

test('a shift of exactly 24 hours, all of it break, is allowed', async () => {
  const phone = await openApp();
  const end = { 'End date': '2026-10-13', 'End time': '09:00' };
  await addShift(phone, { 'Start time': '09:00', ...end, 'Break (minutes)': '1440' });
  expect(phone.shifts()).toMatchObject([{ endAt: MONDAY_9AM + 24 * HOUR, breakMinutes: 1440 }]);
});

test('an overlap warns but saves, and shifts that touch do not overlap', async () => {
  const phone = await openApp();
  await addShift(phone, NINE_TO_NOON);
  await draftShift(phone, { 'Start time': '12:00', 'End time': '13:00' });
  lacks(/overlaps/);
  await fill(phone, { 'Start time': '11:59' });
  shows(/overlaps another shift: No client, Mon 12 Oct, 09:00 – 12:00/);
  await phone.tap('Save');

  expect(phone.shifts()).toHaveLength(2);
});

test('a running shift is listed, but left out of totals and exports', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.pass(HOUR);
  await phone.tap('Shifts');
  reads('shift-row', /Running/);
  await phone.tap('Summary');
  reads('Hours', '0.00 h');
  await phone.tap('Export');
  shows('There are no completed shifts in this range.');
});

test('a client’s new rate leaves existing shifts alone', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await addShift(phone, NINE_TO_NOON);
  await phone.tap('Clients');
  await phone.tap(/^Client A, /);
  await fill(phone, { 'Hourly rate': '80' });
  await phone.tap('Save');
  await step.workShift(phone, 60);

  expect(phone.shifts().map(({ hourlyRate }) => hourlyRate)).toEqual(['60.00', '80.00']);
});

test('changing the client refills both rates before Save, and no client is pointed out', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A', '60', { 'Km rate override': '0' });
  await addClient(phone, 'Client B', '70.23');
  await phone.tap('Settings');
  await phone.tap(/^Default km rate: /);
  await fill(phone, { 'Default km rate': '0.88' });
  await phone.tap('Save');
  const rates = () => [typedIn('Hourly rate'), typedIn('Km rate')];

  await draftShift(phone, NINE_TO_NOON);
  expect(rates()).toEqual(['60.00', '0.00']);
  await choose(phone, 'Client', 'Client B');
  expect(rates()).toEqual(['70.23', '0.88']);
  lacks(/hourly rate is 0/);
  await choose(phone, 'Client', 'No client');
  expect(rates()).toEqual(['0.00', '0.88']);
  shows(/hourly rate is 0/);

  await phone.tap('Save');
  await phone.tap('Summary');
  reads('by-client', /No client3\.00 h/);
});

test('the km that is shown is the km that is paid', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.travel(step.journey().drive(1234.9).fixes);
  await step.stopShift(phone);
  await fill(phone, { 'Km rate': '100' });

  expect(typedIn('Km')).toBe('1.23');
  reads('earnings', /\$123\.00/);
});
