// A backup is a copy of the log's database, without Pro.
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { LogError, passesCheck, refuseFile } from './failures';
import { migrate, SCHEMA_VERSION, versionOf } from './migrations';
import { getSettings, updateSettings } from './settings';

/** SQLite does this in one transaction, so a kill leaves the destination as it was. */
export const copyDatabase = (sourceDatabase, destDatabase) =>
  backupDatabaseAsync({ sourceDatabase, destDatabase });

export async function fillBackup(log, backup, now) {
  await copyDatabase(log, backup);
  // With a write-ahead log, the backup would be more than one file.
  await backup.execAsync('PRAGMA journal_mode = DELETE');
  await updateSettings(backup, { isPro: false, proCheckedAt: null, backedUpAt: now });
}

export const countContents = (db) =>
  db.getFirstAsync(`
    SELECT count(*) AS shifts, (SELECT count(*) FROM clients) AS clients, max(startAt) AS lastAt,
      zone, (SELECT backedUpAt FROM settings) AS savedAt
    FROM shifts`);

async function schemaOf(db) {
  const sql =
    "SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY name";
  return JSON.stringify(await db.getAllAsync(sql, []));
}

async function schemaOfVersion(version) {
  const empty = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await migrate(empty, 0, version, 'UTC');
    return await schemaOf(empty);
  } finally {
    await empty.closeAsync();
  }
}

/** Checks a file's own copy and brings it up to date, or throws a `LogError`. */
export async function prepareBackup(db, zone) {
  const [version, schema] = await Promise.all([versionOf(db), schemaOf(db)]).catch(refuseFile);
  if (version > SCHEMA_VERSION)
    throw new LogError(schema.includes('oneActiveShift') ? 'newer' : 'foreign');
  if (version < 1 || schema !== (await schemaOfVersion(version))) throw new LogError('foreign');
  const isWhole =
    (await passesCheck(db, 'integrity_check')) &&
    !(await db.getFirstAsync('PRAGMA foreign_key_check')) &&
    (await getSettings(db));
  if (!isWhole) throw new LogError('damaged');
  await migrate(db, version, SCHEMA_VERSION, zone);
}
