// Copies whatever can still be read from a damaged log into an empty database.
import { MINUTE } from '../domain/time';
import { strings } from '../i18n/strings';
import { insertDefaults } from './defaults';
import { migrate, SCHEMA_VERSION, versionOf } from './migrations';
import { insertRows } from './rows';

const PAGE = 500;

/** How to get past an unreadable stretch: row by row and then in leaps, or in growing leaps of time. */
const BY_ROW = { key: 'rowid', mostMisses: 300, skip: (misses) => (misses < 200 ? 1 : 100) };
const BY_TIME = { key: 'recordedAt', mostMisses: 11, skip: (misses) => 2 ** misses * MINUTE };

/** Returns a function that copies the table's rows that match `where`, from a key on. */
async function copierOf(from, to, table, { key, mostMisses, skip }, where = '1') {
  const columns = (await to.getAllAsync(`PRAGMA table_info(${table})`, [])).map(({ name }) => name);
  const sql = `SELECT ${key} AS place, ${columns} FROM ${table}
    WHERE ${where} AND ${key} > ? ORDER BY ${key} LIMIT ?`;

  return async (after, ...values) => {
    let [last, limit, misses] = [after, PAGE, 0];
    while (misses < mostMisses) {
      const rows = await from.getAllAsync(sql, [...values, last, limit]).catch(() => null);
      if (rows) {
        await insertRows(
          to,
          table,
          rows.map(({ place, ...row }) => row),
          'ON CONFLICT DO NOTHING',
        );
        if (rows.length < limit) return;
        [last, limit, misses] = [rows.at(-1).place, Math.min(PAGE, 2 * limit), 0];
      } else if (limit > 1) {
        limit = 1;
      } else {
        last += skip(misses++);
      }
    }
  };
}

async function copyTables(from, to) {
  const tables = await to.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'trackPoints'",
    [],
  );
  for (const { name } of tables) await (await copierOf(from, to, name, BY_ROW))(0);
  const copyPoints = await copierOf(from, to, 'trackPoints', BY_TIME, 'shiftId = ?');
  for (const { id, createdAt } of await to.getAllAsync('SELECT id, createdAt FROM shifts', [])) {
    await copyPoints(createdAt - 1, id);
  }
}

/** Rows whose shift is lost go with it. A lost client or activity gets a stand-in name. */
async function mendReferences(db) {
  for (const table of ['tracks', 'activityLogs', 'drafts']) {
    await db.execAsync(`DELETE FROM ${table} WHERE shiftId NOT IN (SELECT id FROM shifts)`);
  }
  await db.runAsync(
    `INSERT INTO clients (id, name, hourlyRate, notes, archived, createdAt, updatedAt)
     SELECT clientId, ?, hourlyRate, '', 1, max(createdAt), createdAt FROM shifts
     WHERE clientId NOT NULL AND clientId NOT IN (SELECT id FROM clients) GROUP BY clientId`,
    [strings.recovery.lostClient],
  );
  await db.runAsync(
    `INSERT INTO activityTypes (id, label, sortOrder, hidden)
     SELECT activityTypeId, ?, 1000 + min(rowid), 1 FROM activityLogs
     WHERE activityTypeId NOT IN (SELECT id FROM activityTypes) GROUP BY activityTypeId`,
    [strings.recovery.lostActivity],
  );
}

/** `from` is null where the file would not open. Lost settings leave the log to be set up again. */
export async function salvage(from, to, zone) {
  const stated = from ? await versionOf(from).catch(() => 0) : 0;
  const version = stated > 0 && stated < SCHEMA_VERSION ? stated : SCHEMA_VERSION;
  await migrate(to, 0, version, zone);
  if (stated > 0) await copyTables(from, to);
  await migrate(to, version, SCHEMA_VERSION, zone);
  // Lost settings may have held an opt-out.
  await insertDefaults(to, { diagnosticsEnabled: false });
  await mendReferences(to);
}
