import { withDb, withTransaction } from '../db/connection';
import { deleteEverything, scrubFiles } from '../db/erase';
import { deleteCsvFiles } from './csvFiles';
import { onboarded } from './flags';
import { alignTracking, forgetUnsavedFixes, withGpsOff } from './tracking';

export async function eraseAllData() {
  try {
    await withGpsOff(async () => {
      await withTransaction(deleteEverything);
      forgetUnsavedFixes();
      await onboarded.clear();
      deleteCsvFiles();
      await withDb(scrubFiles);
    });
  } finally {
    // Where the erase failed, a running shift gets its GPS back.
    alignTracking();
  }
}
