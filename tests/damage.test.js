import { buildLog } from '../bench/logs';
import * as step from './screens/steps';
import { shows } from './screens/steps';
import { bytesOf } from './support/files';
import { MONDAY_9AM, openApp } from './support/phone';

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
  await phone.tap('Get started');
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
