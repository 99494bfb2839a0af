// Table and column names come from the code. Values are always bound.
import { checked } from './rowRules';

function bindable(value) {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Far below SQLite's limit on the values bound to one statement. */
const MOST_VALUES = 2000;

/** For `insertRows`: where the row exists already, these columns are written over it. */
export const overwrite = (columns) => ({
  onConflict: `ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
});

/** For `insertRows`: a row that exists already, or breaks any constraint, is left out. */
export const IF_IT_FITS = { or: 'OR IGNORE ' };

export async function insertRows(db, table, rows, { or = '', onConflict = '' } = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const slots = `(${columns.map(() => '?')})`;
  const rowsAtOnce = Math.floor(MOST_VALUES / columns.length);
  for (let first = 0; first < rows.length; first += rowsAtOnce) {
    const some = rows.slice(first, first + rowsAtOnce);
    await db.runAsync(
      `INSERT ${or}INTO ${table} (${columns}) VALUES ${some.map(() => slots)} ${onConflict}`,
      some.flatMap((row) => columns.map((column) => bindable(row[column]))),
    );
  }
}

export function updateRow(db, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values = [...Object.values(changes).map(bindable), id];
  return db.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, values);
}

/** Returns a function that checks a row of `table`, and turns its 0 and 1 back into `booleans`. */
export const readerOf =
  (table, booleans = []) =>
  (row) => ({
    ...checked(table, row),
    ...Object.fromEntries(booleans.map((column) => [column, row[column] === 1])),
  });
