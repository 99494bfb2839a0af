// Reads whatever SQLite can still read of a table, a page of rows at a time.
import { nullIfDamaged } from './failures';

const PAGE = 200;

/** After this many pages in a row with nothing readable, the rest of a table is given up. */
const MOST_MISSES = 3;

/** Looks each row up by itself, halving the list until the unreadable ones stand alone. */
async function readByRowid(db, table, rowids) {
  const rows = await db
    .getAllAsync(`SELECT * FROM ${table} WHERE rowid IN (${rowids})`, [])
    .catch(nullIfDamaged);
  if (rows || rowids.length === 1) return rows ?? [];
  const half = rowids.length / 2;
  return [
    ...(await readByRowid(db, table, rowids.slice(0, half))),
    ...(await readByRowid(db, table, rowids.slice(half))),
  ];
}

/** Awaits `take(rows)` for the rows that can be looked up, in order. */
export async function eachRowLookedUp(db, table, take) {
  for (let first = 1, misses = 0; misses < MOST_MISSES; first += PAGE) {
    const rows = await readByRowid(
      db,
      table,
      Array.from({ length: PAGE }, (_, i) => first + i),
    );
    await take(rows);
    misses = rows.length > 0 ? 0 : misses + 1;
    if (misses < MOST_MISSES) continue;
    // Deleted rows can leave a longer gap.
    const next = await db
      .getFirstAsync(`SELECT min(rowid) AS rowid FROM ${table} WHERE rowid >= ?`, [first + PAGE])
      .catch(nullIfDamaged);
    if (next?.rowid >= first + PAGE && Number.isSafeInteger(next.rowid))
      [first, misses] = [next.rowid - PAGE, 0];
  }
}

/**
 * A damaged neighbour can hide a row from a look-up, but not from a scan that comes from its side.
 */
export async function eachRowScanned(db, table, take) {
  for (const order of ['ASC', 'DESC']) {
    const sql = `SELECT * FROM ${table} NOT INDEXED ORDER BY rowid ${order} LIMIT ? OFFSET ?`;
    for (let offset = 0, limit = PAGE, misses = 0; misses < PAGE / 4;) {
      const rows = await db.getAllAsync(sql, [limit, offset]).catch(nullIfDamaged);
      if (rows?.length === 0) break;
      await take(rows ?? []);
      if (rows || limit === 1) offset += limit;
      [limit, misses] = rows ? [Math.min(PAGE, 2 * limit), 0] : [1, misses + 1];
    }
  }
}

export const columnsOf = (db, table) => db.getAllAsync(`PRAGMA table_info(${table})`, []);

/**
 * Resolves to null where damage hides the count. SQLite counts by an index, which seldom shares
 * the table's damage.
 */
export const countRows = async (db, table) =>
  (await db.getFirstAsync(`SELECT count(*) AS count FROM ${table}`).catch(nullIfDamaged))?.count ??
  null;
