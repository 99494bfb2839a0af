// Backup, restore and repair all copy every readable, valid row into an empty database. Copying
// pages would bring their damage and their deleted text along.
import { isTooLong } from '../domain/shiftTimes';
import { strings } from '../i18n/strings';
import { copyPoints } from './copyPoints';
import { insertDefaults } from './defaults';
import { nullIfDamaged } from './failures';
import { migrate, SCHEMA_VERSION } from './migrations';
import { columnsOf, countRows, eachRowLookedUp, eachRowScanned } from './readableRows';
import { mended } from './rowRules';
import { IF_IT_FITS, insertRows } from './rows';
import { closestSchema, isLog } from './schemaShape';

const TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'trackPoints'";

/** Without this, SQLite refuses the whole of a file that is short, or has one bad line of schema. */
export async function forgivingDamage(db, read) {
  await db?.execAsync('PRAGMA writable_schema = ON').catch(nullIfDamaged);
  return read().finally(() => db?.execAsync('PRAGMA writable_schema = OFF').catch(() => {}));
}

/** A shift is kept whatever is wrong with it, and its notes then say so. */
function mendedShift(row, zone) {
  const shift = mended('shifts', row);
  if (!shift || !(shift.startAt ?? shift.endAt)) return null;
  const { startAt, endAt, createdAt, status } = shift;
  const hasTimes =
    startAt !== null &&
    (endAt === null ? status === 'active' : endAt > startAt && !isTooLong(startAt, endAt));
  if (hasTimes && shift === row) return row;
  const [trusted] = [startAt, endAt]
    .filter(Boolean)
    .sort((a, b) => Math.abs(a - createdAt) - Math.abs(b - createdAt));
  return {
    ...shift,
    ...(!hasTimes && { startAt: trusted, endAt: trusted + 1, status: 'completed' }),
    ...(shift.zone === null && { zone }),
    notes: `${strings.recovery.mendedShift}\n${shift.notes}`.trim(),
  };
}

/** Resolves to how many rows were `lost`, or null if that is unknown, and how many were `altered`. */
async function copyTable(source, copy, table, zone, advance) {
  const columns = await columnsOf(copy, table);
  const altered = new Set();

  function take(rows) {
    advance(rows.length);
    const valid = rows.flatMap((read) => {
      // Values are matched by their place, since damage can change a column's name.
      const values = Object.values(read);
      const row = Object.fromEntries(columns.map(({ name }, i) => [name, values[i] ?? null]));
      const sound = table === 'shifts' ? mendedShift(row, zone) : mended(table, row);
      if (sound && sound !== row) altered.add(row.id);
      return sound ?? [];
    });
    return insertRows(copy, table, valid, IF_IT_FITS);
  }

  await eachRowLookedUp(source, table, take);
  const expected = await countRows(source, table);
  if (expected !== (await countRows(copy, table))) await eachRowScanned(source, table, take);
  const known = expected ?? (await countRows(source, `${table} NOT INDEXED`));
  return {
    lost: known === null ? null : Math.max(0, known - (await countRows(copy, table))),
    altered: altered.size,
  };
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

/** Copying a shift's points takes about as long as this many rows of another table. */
const POINTS_IN_ROWS = 20;

/** Resolves to `advance(rows)`, which tells `onProgress` each whole percent that is done. */
async function beginProgress(source, tables, onProgress) {
  let [done, total] = [0, POINTS_IN_ROWS * (await countRows(source, 'shifts'))];
  for (const { name } of tables) total += await countRows(source, name);
  const percentAt = (rows) => Math.floor((100 * rows) / Math.max(1, total, rows));
  return (rows) => {
    const before = percentAt(done);
    done += rows;
    if (percentAt(done) > before) onProgress?.(percentAt(done) / 100);
  };
}

/** Resolves to each kind of loss, as a count or null if unknown. `source` is null if it won't open. */
export const copyLog = (source, copy, { zone, onProgress }) =>
  forgivingDamage(source, async () => {
    const version = source && (await isLog(source)) && (await closestSchema(source, copy)).version;
    await copy.execAsync('PRAGMA secure_delete = ON; BEGIN');
    await migrate(copy, 0, version || SCHEMA_VERSION, zone);
    const copied = {};
    const tables = await copy.getAllAsync(TABLES, []);
    const advance = version && (await beginProgress(source, tables, onProgress));
    for (const { name } of tables) {
      copied[name] = version
        ? await copyTable(source, copy, name, zone, advance)
        : { lost: null, altered: 0 };
    }
    const points = version ? await copyPoints(source, copy, () => advance(POINTS_IN_ROWS)) : 0;
    await migrate(copy, version || SCHEMA_VERSION, SCHEMA_VERSION, zone);
    const settings = 1 - (await countRows(copy, 'settings'));
    // Lost settings may have held an opt-out. They leave the log to be set up again.
    await insertDefaults(copy, { diagnosticsEnabled: false });
    await mendReferences(copy);
    await copy.execAsync('COMMIT');
    const { shifts, clients, activityLogs, activityTypes } = copied;
    const touched = ({ lost, altered }) => (lost === null ? null : lost + altered);
    return {
      shifts: shifts.lost,
      clients: touched(clients),
      activities: activityLogs.lost,
      settings,
      types: touched(activityTypes),
      shiftValues: shifts.altered,
      activityValues: activityLogs.altered,
      points,
    };
  });
