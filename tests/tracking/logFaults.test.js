// Kills and fails a restore and an erase at every one of their steps. `npm test` tries a sample.
import { buildLog } from '../../bench/logs';
import { MONDAY_9AM } from '../support/device';
import { nextPlace } from '../support/sweeps';
import { createScreenlessPhone } from './helpers';

const FAULTS = {
  killed: (database, skip) => database.killAt(/./, { skip }),
  'killed just after': (database, skip) => database.killAt(/./, { skip, after: true }),
  failed: (database, skip) => database.failAt(/./, { skip }),
};

const logOf = async (shifts) =>
  (await buildLog({ shifts, clients: 1 }, MONDAY_9AM, global.SqlJs)).bytes;

const restore = (phone) =>
  phone
    .require('src/services/backups')
    .pickBackup()
    .then((backup) => backup.restore());

const erase = (phone) => phone.require('src/services/eraseData').eraseAllData();

/** Returns what the next launch found after a fault at each step, up to a run that met none. */
async function outcomesOf(job, arm, databaseBytes, backup) {
  const outcomes = [];
  for (let skip = 0, isPast = false; !isPast; skip = nextPlace(skip)) {
    const phone = createScreenlessPhone({ databaseBytes });
    phone.files.toPick = backup;
    phone.files.stored.set('file:///cache/exports/1/timesheet.csv', { text: 'Client 1' });
    await phone.launch();
    arm(phone.database, skip);
    await phone.run(() => void job(phone).catch(() => {}));
    isPast = phone.database.isArmed();
    phone.database.clearFaults();

    await phone.launch();
    const { store } = phone.require('src/store');
    await phone.run(() => store.dispatch(phone.require('src/store/logActions').openLog()));
    const { failure, settings } = store.getState().log;
    const hasTraces =
      phone.database.bytes().includes('Client 1') || phone.files.others().length > 0;
    const setUp = settings?.isSetUp
      ? `rate ${settings.defaultKmRate}`
      : `onboarding, traces ${hasTraces}`;
    outcomes.push(failure ?? `${phone.shifts().length} shifts, ${setUp}`);
    phone.dispose();
  }
  return [...new Set(outcomes)].sort();
}

describe.each(Object.entries(FAULTS))('%s at any step', (_, arm) => {
  test('a restore leaves the old log or the new, whole', async () => {
    expect(await outcomesOf(restore, arm, await logOf(2), await logOf(5))).toEqual([
      '2 shifts, rate 0.99',
      '5 shifts, rate 0.99',
    ]);
  });

  test('a restore over a damaged log leaves that or the new', async () => {
    const damaged = (await logOf(2)).fill(0xff, 0, 4096);
    expect(await outcomesOf(restore, arm, damaged, await logOf(5))).toEqual([
      '5 shifts, rate 0.99',
      'damaged',
    ]);
  });

  test('an erase leaves the log whole, or gone without trace and waiting to be set up', async () => {
    expect(await outcomesOf(erase, arm, await logOf(2))).toEqual([
      '0 shifts, onboarding, traces false',
      '2 shifts, rate 0.99',
    ]);
  });
});
