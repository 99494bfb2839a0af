import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildLog, LOGS } from '../bench/logs';
import { DAY, MINUTE } from '../src/domain/time';
import * as step from './screens/steps';
import { fill, shows } from './screens/steps';
import { MONDAY_9AM, openApp } from './support/phone';
import { PLATFORMS } from './tracking/helpers';
import { onShift } from './tracking/screens';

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
  test('saving warns, is remembered once confirmed, and leaves Pro out of the file', async () => {
    const phone = await phoneWithWork({ os });
    await step.buyPro(phone);
    await phone.tap('Save a backup: Never saved');
    shows(/client notes and the locations/);
    await phone.tap('Save');
    await phone.tap('No');
    await phone.tap('Save a backup: Never saved');
    await phone.tap('Save');
    await phone.tap('Yes, saved');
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
    shows(
      'Missing from the file or changed since, and will be lost: the shift that is running now.',
    );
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
  ['a backup with a view added', (own) => changed(own, 'CREATE VIEW v AS SELECT 1'), /damaged/],
  ['the first page of a backup', (own) => own.subarray(0, 4096), /damaged/],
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

const fixture = (name) => readFileSync(join(__dirname, 'fixtures', `${name}.db`));
const withBadPage = (bytes, mark) => {
  const start = bytes.indexOf(mark) - (bytes.indexOf(mark) % 4096);
  return bytes.fill(0xff, start, start + 4096);
};

async function restoredOnNewPhone(bytes, ...words) {
  const phone = await openApp({ onboarded: false, now: Date.now() });
  await step.pickBackup(phone, bytes);
  words.forEach(shows);
  step.lacks(/replaces|will be lost/);
  await phone.tap('Restore');
  return phone;
}

test.each(['schema-1', 'schema-2', 'schema-2-backup', 'schema-3', 'schema-3-backup'])(
  '%s, restored, exports what it does as a log',
  async (name) => {
    const opened = await openApp({
      databaseBytes: fixture(name),
      now: MONDAY_9AM + 63 * MINUTE,
      access: 'denied',
    });
    opened.database.query("DELETE FROM shifts WHERE status = 'active'");
    await opened.launch();
    const csv = await step.exportWeek(opened);
    opened.kill();
    const completed = changed(fixture(name), "DELETE FROM shifts WHERE status = 'active'");
    expect(await step.exportWeek(await restoredOnNewPhone(completed))).toBe(csv);
  },
);

test('a trigger in a file is not brought along', async () => {
  const old = await phoneWithWork();
  const file = changed(
    await step.saveBackup(old),
    'CREATE TRIGGER t AFTER INSERT ON shifts BEGIN DELETE FROM clients; END',
  );
  old.kill();
  const { database } = await restoredOnNewPhone(file);
  expect(database.query("SELECT name FROM sqlite_schema WHERE type = 'trigger'")).toEqual([]);
});

test('a bad page of points costs a backup no shift, and a bad page of the backup only its own', async () => {
  const { bytes } = await buildLog({ shifts: 200, clients: 3 }, MONDAY_9AM, global.SqlJs);
  const marked = changed(
    bytes,
    "UPDATE trackPoints SET accuracyM = 'MARKED' WHERE recordedAt = (SELECT min(startAt) FROM shifts)",
  );
  const old = await openApp({ databaseBytes: withBadPage(Buffer.from(marked), 'MARKED') });
  old.database.query("UPDATE shifts SET notes = 'NOTED' WHERE rowid = 100");
  await old.tap('Settings');
  await old.tap(/^Save a backup/);
  await old.tap('Save');
  shows(/^Damage has cost GPS points of \d shifts?, but not the km/);
  const backup = old.files.shared[0].bytes;
  old.kill();
  (await restoredOnNewPhone(backup, /holds 3 clients and 200 shifts/)).kill();
  const phone = await restoredOnNewPhone(
    withBadPage(backup, 'NOTED'),
    /^Damage has cost \d\d shifts/,
  );
  expect(phone.shifts().length).toBeGreaterThan(170);
});

test('a shift that was running comes back ended at its last sign, and GPS stays off', async () => {
  const { phone: old, go } = await onShift({}, { noise: 0 });
  await go((route) => route.drive(5000));
  const backup = await step.saveBackup(old);
  await go((route) => route.drive(15_000));
  old.kill();
  const phone = await restoredOnNewPhone(backup, /ended at its last sign/);
  expect(phone.gps.isOn()).toBe(false);
  step.reads('today-shift', /09:00 – 09:05 · 0\.08 h · 5\.00 km/);
});

test('Summary says when a month of shifts has no backup', async () => {
  const phone = await phoneWithWork();
  await phone.tap('Summary', { wait: 29 * DAY });
  step.lacks(/has no backup/);
  await phone.pass(DAY);
  shows(/has no backup/);
  await step.saveBackup(phone);
  await phone.tap('Summary', { wait: 40 * DAY });
  step.lacks(/has no backup/);
});
