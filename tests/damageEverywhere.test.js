// Damages each page of a log in turn, and seeded sectors and bytes. `npm test` tries a sample of
// these, `.ci/run` tries them all, and `npm run test:faults` tries more.
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { buildLog } from '../bench/logs';
import { MONDAY_9AM, openApp } from './support/phone';
import { sweep } from './support/sweeps';

const [PAGE, SECTOR] = [4096, 512];
const SHIFTS = 30;
const TRIES = Number(process.env.FAULT_SHIFTS ?? 40);

let sound;
beforeAll(async () => {
  sound = Buffer.from(
    (await buildLog({ shifts: SHIFTS, clients: 3, points: 8 }, MONDAY_9AM, global.SqlJs)).bytes,
  );
});

/** Places that hold something, so that damage there is not lost on empty space. */
function placesToDamage(seed, numRuns) {
  const used = [...sound.keys()].filter((at) => sound[at] !== 0);
  return fc.sample(fc.noBias(fc.nat(used.length - 1)), { seed, numRuns }).map((nth) => used[nth]);
}

function readableShiftIds(bytes) {
  const sqlite = new global.SqlJs.Database(new Uint8Array(bytes));
  const ids = Array.from({ length: SHIFTS }, (_, i) => {
    try {
      const [[id, , , startAt]] = sqlite.exec(
        `PRAGMA writable_schema = ON; SELECT * FROM shifts WHERE rowid = ${i + 1}`,
      )[0].values;
      return startAt && typeof id === 'string' && id;
    } catch {
      return null;
    }
  });
  sqlite.close();
  return ids.filter(Boolean);
}

async function expectWorkingApp(databaseBytes) {
  const readable = readableShiftIds(databaseBytes);
  const phone = await openApp({ databaseBytes, access: 'denied' });
  const { shareBackup, pickBackup } = phone.require('src/services/backups');
  const expectShifts = () =>
    expect(phone.shifts().map(({ id }) => id)).toEqual(expect.arrayContaining(readable));

  /** Damage can be met at launch, by Start, or by the other tabs as they load. */
  async function startShift() {
    for (let tries = 0; tries < 4 && !screen.queryByLabelText('Stop shift'); tries++) {
      if (screen.queryByText('Keep what can be read')) {
        await phone.tap('Keep what can be read', { wait: 0 });
        await phone.tap('Repair', { wait: 0 });
        expectShifts();
      } else if (screen.queryByText('Continue')) {
        await phone.tap('Continue', { wait: 0 });
        await phone.tap('Get started', { wait: 0 });
      } else {
        await phone.tap('Start shift', { wait: 300 });
      }
    }
    expect(screen.getByLabelText('Stop shift')).toBeTruthy();
  }

  await startShift();
  await phone.run(() => shareBackup(Date.now()));
  phone.files.toPick = phone.files.shared[0].bytes;
  await phone.run(async () => {
    const backup = await pickBackup();
    expect(Object.values(backup.losses)).toEqual(Array(8).fill(0));
    await backup.restore();
  });
  expectShifts();
  expect(phone.database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(phone.database.query('PRAGMA foreign_key_check')).toEqual([]);
  phone.kill();
}

test.each([
  [
    'each page',
    () => Array.from({ length: sound.length / PAGE }, (_, page) => page * PAGE),
    (bytes, at) => bytes.fill(0xff, at, at + PAGE),
  ],
  [
    'a sector',
    () => placesToDamage(1, TRIES / 4).map((at) => at - (at % SECTOR)),
    (bytes, at) => bytes.fill(0, at, at + SECTOR),
  ],
  [
    'a byte',
    () => placesToDamage(2, TRIES / 2),
    (bytes, at) => bytes.fill(bytes[at] ^ (1 << (at % 8)), at, at + 1),
  ],
])(
  'damage to %s leaves a working app, every readable shift, and a backup that restores',
  async (_, places, spoil) => {
    const faults = [];
    for (const at of sweep(places())) {
      await expectWorkingApp(spoil(Buffer.from(sound), at)).catch((error) =>
        faults.push(`at ${at}: ${error.message.slice(0, 200)}`),
      );
    }
    expect(faults).toEqual([]);
  },
  3_600_000,
);
