import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildLog, LOGS } from '../bench/logs';
import * as step from './screens/steps';
import { fill, shows } from './screens/steps';
import { MONDAY_9AM, openApp } from './support/phone';
import { PLATFORMS } from './tracking/helpers';

const settingsOf = (phone) => phone.database.query('SELECT * FROM settings')[0];

async function phoneWithWork(options) {
  const phone = await openApp(options);
  await step.addClient(phone, 'Client A', '60', { Notes: 'MARKED' });
  await step.addShift(phone, { Km: '5' });
  return phone;
}

function changed(bytes, sql) {
  const sqlite = new global.SqlJs.Database(new Uint8Array(bytes));
  sqlite.run(sql);
  return sqlite.export();
}

test('a five-year log, restored on a fresh install, exports the same bytes', async () => {
  async function exportAll(phone) {
    await step.buyPro(phone);
    await phone.tap('Summary');
    await phone.tap('Export');
    await fill(phone, { 'First day': '2021-01-01' });
    await phone.tap('Export CSV');
    await phone.tap('Back');
    return phone.files.shared.at(-1).text;
  }
  const { bytes } = await buildLog(LOGS['5y'], MONDAY_9AM, global.SqlJs);
  const old = await openApp({ databaseBytes: bytes });
  const csv = await exportAll(old);
  const backup = await step.saveBackup(old);
  old.kill();

  const fresh = await openApp({ onboarded: false, locale: { timeZone: 'Australia/Perth' } });
  await step.pickBackup(fresh, backup);
  shows(/saved Mon 12 Oct, holds 30 clients and 2500 shifts/);
  await fresh.tap('Restore');
  expect(settingsOf(fresh)).toMatchObject({ isPro: 0, defaultKmRate: '0.99' });
  expect(csv.split('\r\n')).toHaveLength(2502);
  expect(await exportAll(fresh)).toBe(csv);
}, 180_000);

describe.each(PLATFORMS)('on %s', (os) => {
  test('saving warns, is remembered, and leaves Pro out of the file', async () => {
    const phone = await phoneWithWork({ os });
    await step.buyPro(phone);
    await phone.tap('Save a backup: Never saved');
    shows(/client notes and the locations/);
    await phone.tap('Save');
    shows('Last saved Mon 12 Oct, 09:00');

    const [{ uri, bytes }] = phone.files.shared;
    expect(uri).toMatch(/shift-log-backup-2026-10-12\.db$/);
    expect(new global.SqlJs.Database(bytes).exec('SELECT isPro FROM settings')[0].values).toEqual([
      [0],
    ]);
    expect(settingsOf(phone).isPro).toBe(1);
  });

  test('restoring asks first, ends a running shift, and keeps Pro and the opt-out', async () => {
    const phone = await phoneWithWork({ os });
    const backup = await step.saveBackup(phone);
    await step.buyPro(phone);
    await phone.tap('Share diagnostics');
    await phone.tap('Home');
    await phone.tap('Start shift');
    await phone.tap('Settings');
    await step.pickBackup(phone, backup);
    shows(/replaces .* 1 client and 2 shifts/);
    await phone.tap('Cancel');
    expect(phone.shifts()).toHaveLength(2);

    await step.pickBackup(phone, backup);
    await phone.tap('Restore');
    shows('Start');
    expect(phone.shifts()).toMatchObject([{ km: '5.00' }]);
    expect(phone.gps.isOn()).toBe(false);
    expect(settingsOf(phone)).toMatchObject({ isPro: 1, diagnosticsEnabled: 0 });
    expect(phone.files.others()).toEqual([phone.files.shared[0].uri]);

    await step.eraseAll(phone);
    expect(phone.files.others()).toEqual([]);
    expect(phone.files.stored.has('content://documents/1')).toBe(os === 'android');
  });
});

test('an older file is migrated', async () => {
  const phone = await openApp();
  await phone.tap('Settings');
  await step.pickBackup(phone, readFileSync(join(__dirname, 'fixtures', 'schema-1.db')));
  await phone.tap('Restore');
  expect(phone.shifts().map(({ zone }) => zone)).toEqual(Array(3).fill('Australia/Sydney'));
  expect(settingsOf(phone)).toMatchObject({ currency: 'NZD', isPro: 0 });
});

test.each([
  ['a timesheet', () => Buffer.from('date,client\r\n'.repeat(50)), /not a backup/],
  ['an empty file', () => Buffer.alloc(0), /not a backup/],
  [
    'another app’s database',
    () => changed([], 'CREATE TABLE shifts (a); PRAGMA user_version = 1'),
    /not a backup/,
  ],
  [
    'a backup with a trigger added',
    (own) => changed(own, 'CREATE TRIGGER t AFTER INSERT ON shifts BEGIN DELETE FROM clients; END'),
    /not a backup/,
  ],
  ['half a backup', (own) => own.subarray(0, own.length / 2), /damaged/],
  ['a backup with a bad page', (own) => Buffer.from(own).fill(0xff, 3 * 4096, 4 * 4096), /damaged/],
  ['a newer backup', (own) => changed(own, 'PRAGMA user_version = 99'), /newer version/],
])('%s is refused, and changes nothing', async (_, make, message) => {
  const phone = await phoneWithWork();
  const file = make(await step.saveBackup(phone));
  const before = phone.database.bytes();
  await step.pickBackup(phone, file);
  shows(message);
  expect(phone.database.bytes().equals(before)).toBe(true);
  expect(phone.files.others()).toHaveLength(1);
});
