import { insertDefaults } from './defaults';
import { getSettings } from './settings';

/** Empties the log, keeping the purchase and the diagnostics choice. */
export async function deleteEverything(db) {
  const { isPro, proCheckedAt, diagnosticsEnabled } = await getSettings(db);
  await db.execAsync(`
    DELETE FROM drafts;
    DELETE FROM trackPoints; DELETE FROM tracks; DELETE FROM activityLogs; DELETE FROM shifts;
    DELETE FROM clients; DELETE FROM activityTypes; DELETE FROM settings`);
  await insertDefaults(db, { isPro, proCheckedAt, diagnosticsEnabled });
}

/** Deleted text stays readable in the files until both are rewritten. Not for a transaction. */
export const scrubFiles = (db) => db.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
