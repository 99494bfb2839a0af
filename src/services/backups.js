// Saving the whole log as a file, restoring one, and repairing a damaged log.
import { copyDatabase, countContents, fillBackup, prepareBackup } from '../db/backups';
import { inTransaction, isLogSound, replaceLogFile, withDb } from '../db/connection';
import { scrubFiles } from '../db/erase';
import { onboarded } from '../db/flags';
import { salvage } from '../db/salvage';
import { getSettings, updateSettings } from '../db/settings';
import { backupName } from '../domain/fileNames';
import { wallOf } from '../domain/zones';
import { phoneZone } from '../utils/phoneZone';
import { pickDatabase, shareDatabase } from './sharedFiles';
import { forgetLog, withGpsOff } from './tracking';

export const shareBackup = (now) =>
  shareDatabase(backupName(wallOf(now, phoneZone())), (backup) =>
    withDb((log) => fillBackup(log, backup, now)),
  );

async function restore(backup) {
  // Pro and a diagnostics opt-out belong to this install, not to the file. Settings that cannot
  // be read may have held an opt-out.
  const own = await withDb(getSettings).catch(() => null);
  await updateSettings(backup, {
    isSetUp: true,
    isPro: own?.isPro ?? false,
    proCheckedAt: own?.proCheckedAt ?? null,
    ...(!own?.diagnosticsEnabled && { diagnosticsEnabled: false }),
  });
  await withGpsOff(async () => {
    if (await isLogSound()) await withDb((log) => copyDatabase(backup, log));
    else await replaceLogFile((next) => copyDatabase(backup, next));
    forgetLog();
  });
  // The restore stands without this, which only clears what is left of the old log.
  await withDb(scrubFiles).catch(() => {});
}

/**
 * Lets the worker pick a backup, and checks it. Resolves to null, or to what it `holds`, what it
 * `replaces` (null if that is unreadable), and `restore` and `discard`.
 */
export async function pickBackup() {
  const picked = await pickDatabase();
  if (!picked) return null;
  try {
    await prepareBackup(picked.db, phoneZone());
    return {
      holds: await countContents(picked.db),
      replaces: await withDb(countContents).catch(() => null),
      restore: () => restore(picked.db),
      discard: () => picked.discard().catch(() => {}),
    };
  } catch (error) {
    await picked.discard();
    throw error;
  }
}

/** Resolves to what the repaired log holds. */
export async function repairLog() {
  await replaceLogFile((next, old) => inTransaction(next, () => salvage(old, next, phoneZone())));
  // A log that lost its settings is not one whose erasing was cut short.
  if (!(await withDb(getSettings)).isSetUp) await onboarded.clear();
  return withDb(countContents);
}
