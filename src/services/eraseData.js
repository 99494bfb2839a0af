import { withDb, withTransaction } from '../db/connection';
import { deleteEverything, scrubFiles } from '../db/erase';
import { onboarded } from '../db/flags';
import { deleteDamagedFiles } from '../db/logFile';
import { deleteSharedFiles } from './sharedFiles';
import { forgetLog, withGpsOff } from './tracking';

/**
 * Removes the traces of an emptied log. The flag goes last, so a log that is not set up under a flag
 * that is set shows that this was cut short.
 */
export async function finishErasing() {
  deleteSharedFiles();
  await deleteDamagedFiles();
  await withDb(scrubFiles);
  await onboarded.clear();
}

export const eraseAllData = () =>
  withGpsOff(async () => {
    await withTransaction(deleteEverything);
    await forgetLog();
    await finishErasing();
  });
