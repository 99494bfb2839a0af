// expo-sqlite's async API over real SQLite.

const WRITE = /^\s*(INSERT|UPDATE|DELETE|CREATE|VACUUM|COMMIT)/;
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'busy_timeout'];

const never = () => new Promise(() => {});

/** The database file of one phone. `onKill` is told when a statement has killed the app. */
export function createDatabase(bytes, onKill) {
  const sqlite = new global.SqlJs.Database(bytes);
  let traps = [];
  let writesFail = false;
  let generation = 0;

  function query(sql, values = []) {
    const statement = sqlite.prepare(sql);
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

  function isInTransaction() {
    try {
      sqlite.run('BEGIN; ROLLBACK');
      return false;
    } catch (error) {
      return error.message.includes('within a transaction');
    }
  }

  function sprungBy(sql) {
    const sprung = traps.filter((trap) => trap.pattern.test(sql) && trap.skip-- <= 0);
    traps = traps.filter((trap) => !sprung.includes(trap) || --trap.times > 0);
    return sprung[0];
  }

  function execute(sql, run) {
    database.statements.push(sql);
    const trap = sprungBy(sql);
    if (trap?.kills) {
      if (trap.after) run();
      database.kills += 1;
      onKill();
      return never();
    }
    if (trap) throw new Error(trap.message);
    if (writesFail && WRITE.test(sql)) throw new Error('database or disk is full');
    return run();
  }

  const setTrap = (trap) => traps.push({ skip: 0, times: 1, ...trap });

  const database = {
    /** Every statement that the app has sent. */
    statements: [],
    /** How many times a statement has killed it. */
    kills: 0,
    rowsRead: 0,
    /** Shares the app's connection, so it also sees an open transaction's work. */
    query,
    isInTransaction,

    /** Fails `times` statements that match, after letting `skip` of them through. */
    failAt: (pattern, options) => setTrap({ pattern, message: 'disk I/O error', ...options }),
    /** Kills the app just before a statement that matches, or just `after` it. */
    killAt: (pattern, options) => setTrap({ pattern, kills: true, ...options }),
    /** Whether a trap is still waiting for its statement. */
    isArmed: () => traps.length > 0,
    /** As Android's collector does: the open connection is dead for good, and a new one works. */
    destroyConnection() {
      generation += 1;
      database.disconnect();
    },
    failWrites(fail = true) {
      writesFail = fail;
    },
    clearFaults() {
      traps = [];
      writesFail = false;
    },

    bytes() {
      // sql.js closes and reopens the file to export it, which resets these.
      const pragmas = CONNECTION_PRAGMAS.map(
        (name) => `PRAGMA ${name} = ${Object.values(query(`PRAGMA ${name}`)[0])}`,
      );
      const file = Buffer.from(sqlite.export());
      sqlite.run(pragmas.join(';'));
      return file;
    },
    /** Ends the connection as a kill does: its pragmas and its uncommitted work are lost. */
    disconnect() {
      if (isInTransaction()) sqlite.run('ROLLBACK');
      sqlite.run(CONNECTION_PRAGMAS.map((name) => `PRAGMA ${name} = 0`).join(';'));
    },
    close: () => sqlite.close(),

    /** `whileAlive` wraps calls so that a dead runtime's never return. */
    moduleFor(whileAlive) {
      function open() {
        const own = generation;
        const send = (sql, run) => {
          if (own !== generation) throw new Error('java.lang.NullPointerException');
          return execute(sql, run);
        };
        return whileAlive({
          execAsync: (sql) => send(sql, () => void sqlite.exec(sql)),
          runAsync: (sql, values) => send(sql, () => void query(sql, values)),
          getAllAsync: (sql, values) => send(sql, () => query(sql, values)),
          getFirstAsync: (sql, values) => send(sql, () => query(sql, values)[0] ?? null),
          isInTransactionAsync: isInTransaction,
          closeAsync: () => void database.disconnect(),
        });
      }
      return whileAlive({ openDatabaseAsync: open });
    },
  };
  return database;
}
