// Saving the whole log as a file, restoring one, and repairing a damaged log. Each copies the log's
// rows, tells `onProgress` the share that is done, and gives the `losses` that damage caused.
import { checkBackup, countContents, countReplaced, endAtLastSign } from '../db/backups';
import { adoptNextLog, buildNextLog, withDamagedDb, withDb } from '../db/connection';
import { copyLog } from '../db/copyLog';
import { LogError } from '../db/failures';
import { onboarded } from '../db/flags';
import { deleteNextFile } from '../db/logFile';
import { getSettings, updateSettings } from '../db/settings';
import { backupName } from '../domain/fileNames';
import { wallOf } from '../domain/zones';
import { phoneZone } from '../utils/phoneZone';
import { pickDatabase, shareDatabase } from './sharedFiles';
import { forgetLog, withGpsOff } from './tracking';

const copyRows = (source, copy, onProgress) =>
  copyLog(source, copy, { zone: phoneZone(), onProgress });

export const shareBackup = (now, onProgress, toFolder) =>
  shareDatabase(
    { name: backupName(wallOf(now, phoneZone()), toFolder), toFolder },
    async (backup) => {
      const losses = await withDb((log) => copyRows(log, backup, onProgress));
      await updateSettings(backup, { isPro: false, proCheckedAt: null, backedUpAt: now });
      return { losses };
    },
  );

/**
 * Builds a log with `fill(next)`. Nothing changes until the worker has seen that, and `adopt` is
 * called.
 */
async function proposeLog(fill) {
  const discard = async () => deleteNextFile();
  const proposal = await buildNextLog(async (next) => ({
    ...(await fill(next)),
    holds: await countContents(next),
    isSetUp: (await getSettings(next)).isSetUp,
  })).catch(async (error) => {
    await discard();
    throw error;
  });

  async function adopt(options) {
    await adoptNextLog(options);
    // A log that lost its settings is not one whose erasing was cut short.
    if (!proposal.isSetUp) await onboarded.clear();
  }
  return { ...proposal, adopt, discard: () => discard().catch(() => {}) };
}

async function fillFromBackup(backup, next, onProgress) {
  await checkBackup(backup);
  const losses = await copyRows(backup, next, onProgress);
  if (losses.settings && (await countContents(next)).shifts === 0) throw new LogError('damaged');
  // Pro and a diagnostics opt-out belong to this install, not to the file. Settings that cannot
  // be read may have held an opt-out.
  const own = await withDb(getSettings).catch(() => null);
  await updateSettings(next, {
    isSetUp: !losses.settings,
    isPro: own?.isPro ?? false,
    proCheckedAt: own?.proCheckedAt ?? null,
    ...(!own?.diagnosticsEnabled && { diagnosticsEnabled: false }),
  });
  return {
    losses,
    wasRunning: await endAtLastSign(next),
    replaces: await withDb((log) => countReplaced(log, next)).catch(() => null),
  };
}

/**
 * Lets the worker pick a backup. Resolves to null, or to what it `holds`, whether a shift
 * `wasRunning` in it, what it `replaces` (null if that is unreadable), and `restore` and `discard`.
 */
export async function pickBackup(onProgress) {
  const picked = await pickDatabase();
  if (!picked) return null;
  onProgress?.(0);
  const { adopt, ...proposal } = await proposeLog((next) =>
    fillFromBackup(picked.db, next, onProgress),
  ).finally(picked.discard);
  let restoring = null;
  const restore = ({ isDamaged } = {}) =>
    (restoring = withGpsOff(async () => {
      await adopt({ keepsOld: isDamaged || !proposal.replaces });
      await forgetLog();
    }));
  // The screen can go away during a restore, which must not lose the log that it is putting in place.
  const discard = () => Promise.allSettled([restoring]).then(proposal.discard);
  return { ...proposal, restore, discard };
}

/**
 * Resolves to what a repair `holds`, and to `repair`, which copies again since GPS may have gone
 * on.
 */
export async function planRepair(onProgress) {
  const propose = (listener) =>
    proposeLog(async (next) => ({
      losses: await withDamagedDb((log) => copyRows(log, next, listener)),
    }));
  const { holds, losses, discard } = await propose(onProgress);
  await discard();
  return { holds, losses, repair: async () => (await propose()).adopt({ keepsOld: true }) };
}
