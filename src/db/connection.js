import { openDatabaseAsync } from 'expo-sqlite';

import { createQueue } from '../utils/async';
import { phoneZone } from '../utils/phoneZone';
import { insertDefaults } from './defaults';
import { LogError, mentions, nullIfDamaged, showsDamage } from './failures';
import { onboarded } from './flags';
import { adoptNextFile, beginNextFile, logFileName } from './logFile';
import { isNewer, migrate, SCHEMA_VERSION, versionOf } from './migrations';
import { closestSchema } from './schemaShape';

// One connection serves the screens and the background task, and every read and write waits its
// turn: expo-sqlite lets other statements join an open transaction.

const inTurn = createQueue();
let connection = null;
let opening = null;
let rollbackOwed = false;
let onDamage = null;

async function rollBack(db) {
  if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
  rollbackOwed = false;
}

/** A `withDb` job that reads first, and only sometimes has to write, calls this itself. */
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
  const version = await versionOf(db);
  if (isNewer(version)) throw new LogError('newer');
  // An empty file where a log has been is no new log.
  const isLost = version === 0 && (await onboarded.isSet());
  if (isLost || version < 0 || version > SCHEMA_VERSION) throw new LogError('damaged');
  // By default the write-ahead log grows to 4 MB, which would use up a full phone's reserve.
  await db.execAsync(`PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = 128;
    PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON`);
  if (version === SCHEMA_VERSION) return;
  await inTransaction(db, async () => {
    await migrate(db, version, SCHEMA_VERSION, phoneZone());
    if (version === 0) await insertDefaults(db);
  });
}

// A shared native connection is destroyed on Android as soon as any of its holders is collected.
const openFile = (name) => openDatabaseAsync(name, { useNewConnection: true });

async function open() {
  const db = await openFile(await logFileName());
  try {
    await prepare(db);
    return db;
  } catch (error) {
    await db.closeAsync().catch(() => {});
    throw error;
  }
}

/** Lets SQLite start up while the first screen is drawn. The first job gets the outcome. */
export function openAhead() {
  opening = open();
  opening.catch(() => {});
}

async function disconnect() {
  await connection?.closeAsync().catch(() => {});
  connection = null;
}

async function onConnection(work) {
  connection ??= await (opening ?? open()).finally(() => (opening = null));
  if (rollbackOwed) await rollBack(connection);
  return work(connection);
}

function reconnecting(work) {
  return onConnection(work).catch((error) => {
    // This is how Android reports a native connection that is gone.
    if (!mentions(error, /NullPointerException/)) throw error;
    connection = null;
    return onConnection(work);
  });
}

async function examine() {
  const { integrity_check } = await connection.getFirstAsync('PRAGMA integrity_check(1)');
  const blank = await openFile(':memory:');
  const { misfits } = await closestSchema(connection, blank).finally(() => blank.closeAsync());
  return integrity_check === 'ok' && misfits === 0;
}

/** A check that cannot be made, such as on a log that is not open, is no evidence of damage. */
const isSound = () => examine().catch((error) => !mentions(error, /malformed|finalizing/));

/** Runs reads, or a single write. */
export const withDb = (work) =>
  inTurn(() =>
    reconnecting(work).catch(async (error) => {
      if (await showsDamage(error, isSound)) onDamage?.();
      throw error;
    }),
  );

/** Runs writes that are kept all together or not at all. */
export const withTransaction = (work) => withDb((db) => inTransaction(db, work));

/** `listener` hears of damage wherever it is met. */
export function reportDamageTo(listener) {
  onDamage = listener;
}

/**
 * Runs `read(db)` on the log as it is, with no upgrade. `db` is null where its file will not open.
 */
export const withDamagedDb = (read) =>
  inTurn(async () => {
    await disconnect();
    const db = await openFile(await logFileName()).catch(nullIfDamaged);
    return read(db).finally(() => db?.closeAsync().catch(() => {}));
  });

/** Has `fill(db)` build a new log beside the present one, and resolves to its result. */
export async function buildNextLog(fill) {
  const next = await openFile(await beginNextFile());
  return fill(next).finally(() => next.closeAsync());
}

/** Puts the log that was built last in the present one's place. */
export const adoptNextLog = ({ keepsOld }) =>
  inTurn(async () => {
    await disconnect();
    await adoptNextFile({ keepsOld });
  });
