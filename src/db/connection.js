import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../constants/build';
import { createQueue } from '../utils/async';
import { insertDefaults } from './defaults';
import { migrationsAfter, SCHEMA_VERSION } from './migrations';

// One connection serves the screens and the background task, and every read and write waits its
// turn: expo-sqlite lets other statements join an open transaction.

export class NewerDatabaseError extends Error {}

const inTurn = createQueue();
let connection = null;
let rollbackOwed = false;

async function rollBack(db) {
  if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
  rollbackOwed = false;
}

/** For a `withDb` job that reads first, and only sometimes has to write. */
export async function inTransaction(db, work) {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // If this fails too, it is tried again before the next job, which must not see half a write.
    rollbackOwed = true;
    await rollBack(db).catch(() => {});
    throw error;
  }
}

async function prepare(db) {
  await db.execAsync('PRAGMA busy_timeout = 3000');
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError();
  await db.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  if (version === SCHEMA_VERSION) return;
  await inTransaction(db, async () => {
    await db.execAsync(migrationsAfter(version));
    if (version === 0) await insertDefaults(db);
  });
}

async function open() {
  // A shared native connection is destroyed on Android as soon as any of its holders is collected.
  const db = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  try {
    await prepare(db);
    return db;
  } catch (error) {
    await db.closeAsync().catch(() => {});
    throw error;
  }
}

async function onConnection(work) {
  connection ??= await open();
  if (rollbackOwed) await rollBack(connection);
  return work(connection);
}

/** Runs reads, or a single write. */
export const withDb = (work) =>
  inTurn(() =>
    onConnection(work).catch((error) => {
      // This is how Android reports a native connection that is gone.
      if (!String(error?.message).includes('NullPointerException')) throw error;
      connection = null;
      return onConnection(work);
    }),
  );

/** Runs writes that are kept all together or not at all. */
export const withTransaction = (work) => withDb((db) => inTransaction(db, work));
