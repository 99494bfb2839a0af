// Restore and repair say what will be lost, before the worker agrees.
import { fireEvent, screen } from '@testing-library/react-native';

import { buildLog } from '../bench/logs';
import * as step from './screens/steps';
import { lacks, shows } from './screens/steps';
import { MONDAY_9AM, openApp } from './support/phone';

const taps = async (phone, ...names) => {
  for (const name of names) await phone.tap(name);
};
const lost = (what) => `Missing from the file or changed since, and will be lost: ${what}.`;

test.each([
  ['nothing more', () => {}, 'the shift that is running now'],
  [
    'finishing a shift',
    async (phone) => {
      await phone.tap('Home');
      await step.stopShift(phone);
      await phone.tap('Back');
    },
    '1 shift',
  ],
  [
    'correcting a shift',
    async (phone) => {
      await taps(phone, 'Shifts', /5\.00 km/);
      await step.fill(phone, { Km: '6' });
      await phone.tap('Save');
    },
    '1 shift; the shift that is running now',
  ],
  [
    'adding a client',
    (phone) => step.addClient(phone, 'Client A'),
    '1 client; the shift that is running now',
  ],
])('after a backup and %s, Restore counts each loss once', async (_, work, what) => {
  const phone = await openApp();
  await step.addShift(phone, { Km: '5' });
  await taps(phone, 'Home', 'Start shift');
  const backup = await step.saveBackup(phone);
  await work(phone);
  await phone.tap('Settings');
  await step.pickBackup(phone, backup);
  shows(lost(what));
});

test('Repair says that a custom activity is lost, and what a shift has lost', async () => {
  const phone = await openApp();
  await step.addShift(phone, {});
  phone.database.query(
    "INSERT INTO activityTypes (id, label, sortOrder) VALUES (x'00', 'Swim', 9)",
  );
  phone.database.query("UPDATE shifts SET kmRate = '0/99'");
  await phone.launch();
  await phone.tap('Keep what can be read');
  shows(
    'Damage has cost 1 of your quick activities; a time, rate or km of 1 shift, marked in its notes.',
  );
});

describe('a long restore', () => {
  async function withLongBackup() {
    const phone = await openApp();
    phone.files.toPick = (
      await buildLog({ shifts: 600, clients: 3, points: 4 }, MONDAY_9AM, global.SqlJs)
    ).bytes;
    await phone.tap('Settings');
    return phone;
  }

  test('shows steady progress', async () => {
    const phone = await withLongBackup();
    const shares = [];
    await phone.run(() =>
      phone.require('src/services/backups').pickBackup((share) => shares.push(share)),
    );
    const steps = shares.slice(1).map((share, i) => share - shares[i]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.05);
    expect(shares.at(-1)).toBeGreaterThan(0.95);
  });

  test('can be cancelled while it reads', async () => {
    const phone = await withLongBackup();
    const resume = phone.database.holdAt(/INTO tracks/);
    await phone.run(() => void fireEvent.press(screen.getByLabelText('Restore from a backup')));
    await phone.tap('Cancel');
    await phone.run(resume);
    lacks(/Reading the backup|Restore this backup|cannot be restored/);
    expect(phone.database.statements.join()).not.toMatch(/INTO trackPoints/);
    expect([phone.shifts(), phone.files.others()]).toEqual([[], []]);
  });
});
