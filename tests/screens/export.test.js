import Papa from 'papaparse';

import { HOUR } from '../../src/domain/time';
import { openApp } from '../support/phone';
import { addClient, addShift, buyPro, fill, reads, shows, stopShift } from './steps';

const rowsOf = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function openExport(phone) {
  await phone.tap('Summary');
  await phone.tap('Export');
}

test('check 11: the phone writes the CSV and opens the share sheet', async () => {
  const phone = await openApp();
  await addClient(phone, 'Nguyễn, "B"');
  await phone.tap('Home');
  await phone.tap('Start shift');
  await phone.tap('Transport');
  await phone.tap('Personal care');
  await phone.pass(HOUR / 3);
  await stopShift(phone);
  await phone.tap('Back');
  await openExport(phone);
  await phone.tap('Export CSV');

  expect(phone.files.shared).toMatchObject([
    { uri: expect.stringMatching(/^file:.*2026-10-12-to-2026-10-18\.csv$/), mimeType: 'text/csv' },
  ]);
  expect(phone.files.shared[0].text).toBe(
    '\ufeffdate,client,start,end,break_min,hours,hourly_rate,km,km_rate,earnings,activities,notes\r\n' +
      '2026-10-12,"Nguyễn, ""B""",2026-10-12 09:00,2026-10-12 09:20,0,0.3333,60.00,0.00,0.00,20.00,Transport;Personal care,\r\n',
  );
});

test.each([
  ['a, "b"; 😀\nNguyễn', ''],
  ['=1+1', "'"],
  ['- took meds\nand slept', "'"],
  ['+61 400', "'"],
  ['@home', "'"],
])('the name and note %j reach the CSV whole and stay text', async (text, guard) => {
  const phone = await openApp();
  await addClient(phone, text);
  await addShift(phone, { Notes: text });
  await openExport(phone);
  await phone.tap('Export CSV');

  expect(rowsOf(phone.files.shared[0])).toMatchObject([
    { client: guard + text, notes: guard + text },
  ]);
});

test('the range includes its last day, and the clients can be narrowed', async () => {
  const phone = await openApp();
  await buyPro(phone);
  await addClient(phone, 'Client A');
  const late = { 'Start time': '23:58', 'End time': '23:59' };
  await addShift(phone, { 'Start date': '2026-10-05', ...late });
  await addShift(phone, { 'Start date': '2026-10-05' }, 'No client');
  await addShift(phone, { 'Start date': '2026-10-06', 'Start time': '00:00' });
  await openExport(phone);
  await fill(phone, { 'Last day': '2026-10-05' });
  shows('The last day cannot be before the first.');
  await fill(phone, { 'First day': '2026-10-05' });
  reads('preview', /Rows2/);

  await phone.tap(/^Clients: /);
  await phone.tap('Client A');
  await phone.tap('Done');
  reads('preview', /Rows1/);
  await phone.tap('Export CSV');
  expect(rowsOf(phone.files.shared[0])).toMatchObject([{ start: '2026-10-05 23:58' }]);
});

test('a failed write shows an error and opens no share sheet', async () => {
  const phone = await openApp();
  await addShift(phone, {});
  await openExport(phone);
  phone.files.writesFail = true;
  await phone.tap('Export CSV');

  shows(/could not be exported/);
  expect(phone.files.shared).toEqual([]);
});

test('an export is kept for the app it was shared with, and cleared by a later one', async () => {
  const phone = await openApp();
  await addShift(phone, {});
  await openExport(phone);
  for (const [lastDay, hoursLater, kept] of [
    ['2026-10-12', 0, 1],
    ['2026-10-13', 1, 2],
    ['2026-10-14', 25, 1],
  ]) {
    await phone.pass(hoursLater * HOUR);
    await fill(phone, { 'Last day': lastDay });
    await phone.tap('Export CSV');
    expect(phone.files.others().length).toBe(kept);
  }
});
