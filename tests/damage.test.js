import { buildLog } from '../bench/logs';
import * as step from './screens/steps';
import { shows } from './screens/steps';
import { bytesOf } from './support/files';
import { MONDAY_9AM, openApp } from './support/phone';
import { onShift } from './tracking/screens';

const PAGE = 4096;

const keptFiles = (phone) => phone.files.others().filter((uri) => uri.includes('/damaged/'));
const sharesDiagnostics = (phone) =>
  phone.database.query('SELECT diagnosticsEnabled FROM settings')[0].diagnosticsEnabled === 1;
const count = (phone, table) => phone.database.query(`SELECT count(*) AS n FROM ${table}`)[0].n;

/** Overwrites the page that holds `mark`, or else the table's first. */
function damage(phone, table, mark) {
  const [{ rootpage }] = phone.database.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    table,
  ]);
  const bytes = phone.database.bytes();
  const page = mark ? Math.floor(bytes.indexOf(mark) / PAGE) : rootpage - 1;
  phone.database.overwrite(bytes.fill(0xff, page * PAGE, (page + 1) * PAGE));
  return bytes;
}

async function repair(phone) {
  shows('Your log is damaged');
  await phone.tap('Keep what can be read');
  await phone.tap('Repair');
  expect(phone.database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(phone.database.query('PRAGMA foreign_key_check')).toEqual([]);
}

test('with a bad page in the points, Stop still ends the shift then, with its km', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.travel(step.journey().drive(5000).fixes);
  damage(phone, 'trackPoints');
  await phone.tap('Stop shift');
  const confirmedAt = Date.now();
  await phone.tap('Stop', { wait: 11_000 });
  await repair(phone);

  expect(phone.shifts()).toMatchObject([{ status: 'completed', endAt: confirmedAt, km: '5.00' }]);
  expect(keptFiles(phone)).toHaveLength(1);
  await step.eraseAll(phone);
  expect(phone.files.others()).toEqual([]);
});

test('one bad page of shifts loses only those shifts', async () => {
  const { bytes } = await buildLog({ shifts: 200, clients: 3 }, MONDAY_9AM, global.SqlJs);
  const phone = await openApp({ databaseBytes: bytes });
  phone.database.query("UPDATE shifts SET notes = 'MARKED' WHERE rowid = 190");
  phone.kill();
  const damaged = damage(phone, 'shifts', 'MARKED');
  await phone.launch();
  await phone.pass(1000);
  await repair(phone);

  expect(count(phone, 'shifts')).toBeGreaterThan(170);
  expect(count(phone, 'shifts')).toBeLessThan(200);
  expect(count(phone, 'activityLogs')).toBe(4 * count(phone, 'shifts'));
  expect(count(phone, 'trackPoints')).toBe(40 * count(phone, 'shifts'));
  expect(bytesOf(phone.files.stored.get(keptFiles(phone)[0])).equals(damaged)).toBe(true);
  shows(/^1\d\d shifts kept/);
});

test('lost clients keep their shifts together, and lost settings are asked for again', async () => {
  const phone = await openApp();
  await step.addClient(phone, 'Client A');
  await step.addShift(phone, {});
  phone.kill();
  damage(phone, 'clients');
  damage(phone, 'settings');
  await phone.launch();
  await repair(phone);
  await phone.tap('Continue');
  await step.choose(phone, 'Round hours up', 'To 15 min');
  await phone.tap('Get started');
  expect(phone.database.query('SELECT roundingMinutes FROM settings')).toEqual([
    { roundingMinutes: 15 },
  ]);
  await phone.tap('Shifts');
  step.reads('shift-row', /Client \(name lost\).*60\.00/);
  expect(keptFiles(phone)).toHaveLength(1);
});

describe.each([
  ['a 0-byte file', () => []],
  ['a file with no header', (bytes) => bytes.fill(0xff, 0, PAGE)],
])('%s after onboarding', (_, spoil) => {
  async function damagedPhone() {
    const phone = await openApp();
    await step.addShift(phone, { Km: '7' });
    const backup = await step.saveBackup(phone);
    phone.kill();
    phone.database.overwrite(spoil(phone.database.bytes()));
    phone.database.statements.length = 0;
    await phone.launch();
    await phone.tap('Try again');
    expect(phone.database.statements.join()).not.toMatch(/CREATE|DROP|DELETE|INSERT/);
    return { phone, backup };
  }

  test('is damage, and starting again asks for the settings', async () => {
    const { phone } = await damagedPhone();
    await repair(phone);
    await phone.tap('Continue');
    expect(step.typedIn('Default km rate')).toBe('0.99');
    expect(sharesDiagnostics(phone)).toBe(false);
  });

  test('gives way to a backup, and is kept', async () => {
    const { phone, backup } = await damagedPhone();
    await step.pickBackup(phone, backup);
    await phone.tap('Restore');
    shows('Start');
    expect(phone.shifts()).toMatchObject([{ km: '7.00' }]);
    expect(sharesDiagnostics(phone)).toBe(false);
    expect(keptFiles(phone)).toHaveLength(1);
  });
});

async function drivenShift() {
  const { phone, go } = await onShift({}, { noise: 0, heading: 0 });
  await go((route) => route.drive(20_000).stay(180));
  return phone;
}

test('a log that is one page short keeps its shifts', async () => {
  const { bytes } = await buildLog({ shifts: 200, clients: 3 }, MONDAY_9AM, global.SqlJs);
  const phone = await openApp({ databaseBytes: bytes.subarray(0, -PAGE) });
  await repair(phone);
  shows(/^200 shifts kept/);
});

test.each([
  ['a zone', "UPDATE shifts SET zone = 'Australia/Sydnez'"],
  ['a switch list', "UPDATE shifts SET tripChoices = '[}'"],
  ['a rate', "UPDATE shifts SET kmRate = '0/99'"],
])('a bad byte in %s leads to Repair, and the shift can then be stopped', async (_, sql) => {
  const phone = await drivenShift();
  phone.database.query(sql);
  await phone.launch();
  await repair(phone);
  await step.stopShift(phone);
  expect(['Km', 'Notes'].map(step.typedIn)).toEqual([
    '20.00',
    expect.stringMatching(/^Damage changed/),
  ]);
});

test.each([
  ['a meter’s text', "UPDATE tracks SET meter = replace(meter, '{', '[')"],
  ['a meter’s figure', `UPDATE tracks SET meter = replace(meter, '"metres":', '"metres":1')`],
  ['the untracked times', "UPDATE tracks SET untracked = '[}'"],
  ['a draft', "INSERT INTO drafts (name, changes) VALUES ('new', '{]')"],
])('a bad byte in %s asks nothing, and changes no km', async (_, sql) => {
  const phone = await drivenShift();
  phone.database.query(sql);
  await phone.launch();
  await step.stopShift(phone);
  expect(step.typedIn('Km')).toBe('20.00');
});

test.each([[['tracks']], [['tracks', 'trackPoints']]])(
  'a shift that has lost its %p keeps its km when its end moves',
  async (tables) => {
    const phone = await drivenShift();
    await step.stopShift(phone);
    tables.forEach((table) => phone.database.query(`DELETE FROM ${table}`));
    await phone.launch();
    await step.openNewestShift(phone);
    await step.fill(phone, { 'End time': '09:22' });
    expect(step.typedIn('Km')).toBe('20.00');
  },
);

test('a backup holds nothing that was deleted, even where the log still does', async () => {
  const phone = await openApp();
  await step.addShift(phone, { Notes: 'MARKED' });
  phone.database.query('PRAGMA secure_delete = OFF');
  phone.database.query('DELETE FROM shifts');
  expect(phone.database.bytes().includes('MARKED')).toBe(true);
  expect((await step.saveBackup(phone)).includes('MARKED')).toBe(false);
});

test('a bad byte in the version is no dead end', async () => {
  const phone = await drivenShift();
  phone.database.query('PRAGMA user_version = 67');
  await phone.launch();
  await phone.tap('Keep what can be read');
  await phone.tap('Repair');
  step.reads('live-km', '20.00 km');
});

test('an end that damage has moved by years is not billed after a restore', async () => {
  const phone = await openApp();
  await step.addShift(phone, { 'Hourly rate': '60' });
  phone.database.query('UPDATE shifts SET endAt = endAt + (1 << 36)');
  await step.pickBackup(phone, await step.saveBackup(phone));
  await phone.tap('Restore');
  await step.openNewestShift(phone);
  step.reads('earnings', /\$0\.00$/);
  expect(step.typedIn('Notes')).toMatch(/^Damage changed/);
});

test('a shift whose row number is damaged hides none of its neighbours', async () => {
  const { bytes } = await buildLog({ shifts: 12, clients: 1 }, MONDAY_9AM, global.SqlJs);
  const phone = await openApp({ databaseBytes: bytes });
  const [{ rootpage }] = phone.database.query(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'shifts'",
  );
  // A look-up begins at the middle row of a page. Its number follows its two bytes of length.
  const file = phone.database.bytes();
  const page = (rootpage - 1) * PAGE;
  const rowNumberAt = page + file.readUInt16BE(page + 8 + 2 * 5) + 2;
  expect(file[rowNumberAt]).toBe(6);
  file[rowNumberAt] = 100;
  await phone.tap('Settings');
  await step.pickBackup(phone, file);
  shows(/holds 1 client and 12 shifts/);
});
