// expo-sqlite's async API over real SQLite.
import { bytesOf } from './files';

const WRITE = /^\s*(INSERT|UPDATE|DELETE|CREATE|VACUUM|COMMIT)/;
const GROWS = /^\s*(INSERT|UPDATE|DELETE FROM|CREATE|VACUUM)/;
/** What a statement adds to the write-ahead log: a row's page, and its indexes'. */
const PAGES_A_WRITE = 4;
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'busy_timeout'];
const FOLDER = 'file:///documents/SQLite';
const LOG = `${FOLDER}/shift-log.db`;

const never = () => new Promise(() => {});

/** sql.js would write into the array that it is given. */
const sqliteOf = (file) =>
  (file.sqlite ??= new global.SqlJs.Database(new Uint8Array(file.bytes ?? 0)));

const countPages = (file) => sqliteOf(file).exec('PRAGMA page_count')[0].values[0][0];

function isInTransaction(file) {
  try {
    sqliteOf(file).run('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    return error.message.includes('within a transaction');
  }
}

/** Ends a connection as a kill does: its pragmas and its uncommitted work are lost. */
function disconnect(file) {
  if (!file.sqlite) return;
  if (isInTransaction(file)) file.sqlite.run('ROLLBACK');
  file.sqlite.run(CONNECTION_PRAGMAS.map((name) => `PRAGMA ${name} = 0`).join(';'));
}

/** The databases among a phone's `files`. `onKill` is told when a trap has killed the app. */
export function createDatabase(files, bytes, onKill) {
  const { stored } = files;
  stored.set(LOG, { bytes: bytes ?? [] });
  const log = () => stored.get(LOG);
  let traps = [];
  let writesFail = false;
  let generation = 0;

  function query(file, sql, values = []) {
    const statement = sqliteOf(file).prepare(sql);
    try {
      statement.bind(values);
      const rows = [];
      while (statement.step()) rows.push({ ...statement.getAsObject() });
      database.rowsRead += rows.length;
      return rows;
    } finally {
      statement.free();
    }
  }

  function sprungBy(sql) {
    const sprung = traps.filter((trap) => trap.pattern.test(sql) && trap.skip-- <= 0);
    traps = traps.filter((trap) => !sprung.includes(trap) || --trap.times > 0);
    return sprung[0];
  }

  /** The write-ahead log's file only grows, but is written from its start after a checkpoint. */
  const wal = { pages: 0, used: 0, logPages: 0, checkpointsAt: 1000 };

  function checkpoint() {
    const pages = files.room === Infinity ? 0 : countPages(log());
    // A checkpoint always needs a little room, and more where the log has grown since the last.
    const grown = wal.logPages ? pages - wal.logPages : 0;
    if (!files.takeRoom(Math.max(1, grown) * 4096)) return false;
    return Object.assign(wal, { used: 0, logPages: pages });
  }

  function findRoomFor(sql) {
    wal.checkpointsAt = Number(sql.match(/wal_autocheckpoint = (\d+)/)?.[1] ?? wal.checkpointsAt);
    if (!GROWS.test(sql)) return true;
    const used = wal.used + PAGES_A_WRITE;
    if (!files.takeRoom(Math.max(0, used - wal.pages) * 4096)) return false;
    Object.assign(wal, { used, pages: Math.max(used, wal.pages) });
    if (used >= wal.checkpointsAt) checkpoint();
    return true;
  }

  const setTrap = (trap) => traps.push({ skip: 0, times: 1, ...trap });

  const database = {
    /** Every statement that the app has sent. */
    statements: [],
    /** How many times a statement has killed it. */
    kills: 0,
    /** How many times it has closed a connection under a running call. */
    crashes: 0,
    rowsRead: 0,
    /** Shares the app's connection to its log, so it also sees an open transaction's work. */
    query: (sql, values) => query(log(), sql, values),
    isInTransaction: () => isInTransaction(log()),

    /** Fails `times` statements that match, after letting `skip` of them through. */
    failAt: (pattern, options) => setTrap({ pattern, message: 'disk I/O error', ...options }),
    /** Kills the app just before a statement that matches, or just `after` it. */
    killAt: (pattern, options) => setTrap({ pattern, kills: true, ...options }),
    /** Makes a statement that matches take until the returned function is called. */
    holdAt(pattern) {
      let resume;
      setTrap({ pattern, until: new Promise((resolve) => (resume = resolve)) });
      return resume;
    },
    /** Whether a trap is still waiting for its statement. */
    isArmed: () => traps.length > 0,
    failWrites(fail = true) {
      writesFail = fail;
    },
    clearFaults() {
      traps = [];
      writesFail = false;
    },
    /** As Android's collector does: the open connection is dead for good, and a new one works. */
    destroyConnection() {
      generation += 1;
      database.disconnect();
    },

    bytes: () => bytesOf(log()),
    /** Changes the log's file behind the app's back. */
    overwrite: (next) => Object.assign(log(), { sqlite: null, bytes: next }),
    disconnect: () => stored.forEach(disconnect),
    close: () => stored.forEach((file) => file.sqlite?.close()),

    /** Runs a statement, or a change to a file, unless a trap stops it. */
    execute(sql, run) {
      database.statements.push(sql);
      const trap = sprungBy(sql);
      if (trap?.kills) {
        if (trap.after) run();
        database.kills += 1;
        onKill();
        return never();
      }
      if (trap?.until) return trap.until.then(run);
      if (trap) throw new Error(trap.message);
      const lacksRoom = !findRoomFor(sql);
      if (lacksRoom || (writesFail && WRITE.test(sql))) throw new Error('database or disk is full');
      return run();
    },

    /** `whileAlive` wraps calls so that a dead runtime's never return. */
    moduleFor(whileAlive) {
      function openDatabaseAsync(name, _, folder = FOLDER) {
        const uri = `${folder}/${name}`;
        const file = stored.get(uri) ?? { bytes: [] };
        if (name !== ':memory:') stored.set(uri, file);
        let own = generation;
        let inFlight = 0;
        const send = async (sql, run) => {
          if (own === null) throw new Error('Access to closed resource');
          if (own !== generation) throw new Error('java.lang.NullPointerException');
          // Native calls run side by side, so one can outlast another that fails.
          for (let turns = 50 * inFlight++; turns > 0; turns--) await null;
          try {
            return await whileAlive({ execute: database.execute }).execute(sql, run);
          } finally {
            inFlight -= 1;
          }
        };
        const calls = whileAlive({
          execAsync: (sql) => send(sql, () => void sqliteOf(file).exec(sql)),
          runAsync: (sql, values) => send(sql, () => void query(file, sql, values)),
          getAllAsync: (sql, values) => send(sql, () => query(file, sql, values)),
          getFirstAsync: (sql, values) => send(sql, () => query(file, sql, values)[0] ?? null),
          isInTransactionAsync: () => isInTransaction(file),
          closeAsync() {
            if (inFlight > 0) database.crashes += 1;
            own = null;
            disconnect(file);
          },
        });
        return calls;
      }

      return whileAlive({ openDatabaseAsync });
    },
  };
  return database;
}
