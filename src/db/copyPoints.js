// Points are nearly all of a log, so they travel as one SQL text for each shift, and not as
// objects.
import { DAY, MINUTE } from '../domain/time';
import { nullIfDamaged } from './failures';
import { columnsOf } from './readableRows';

// Both formats keep a value exact, and turn whatever damage has left into a harmless SQL value.
// `quote` takes any value, but is the slower for numbers.
const isNumber = ({ type, notnull }) => type === 'REAL' && notnull;
const formatOf = (column) => (isNumber(column) ? '%!.17g' : '%s');
const valueOf = (column) => (isNumber(column) ? column.name : `quote(${column.name})`);
const readSql = (columns) => `
  SELECT group_concat(format('(${columns.map(formatOf)})', ${columns.map(valueOf)})) AS points
  FROM trackPoints
  WHERE shiftId = ? AND recordedAt >= ? AND recordedAt < ?
    AND lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180 AND accuracyM BETWEEN 0 AND 1e9`;

/** Points lie between the tap on Start and a day after the start, which may have been corrected. */
function rangeOfPoints({ startAt, createdAt }) {
  const from = createdAt || startAt;
  return [from, Math.min(Math.max(from, startAt), from + 30 * DAY) + 2 * DAY];
}

/** Resolves to whether all were readable. A range that is not is halved, down to a few minutes. */
async function copyRange(job, shiftId, [from, to]) {
  const { source, copy, columns } = job;
  const row = await source
    .getFirstAsync(readSql(columns), [shiftId, from, to])
    .catch(nullIfDamaged);
  if (row?.points) {
    await copy.runAsync(
      `INSERT OR IGNORE INTO trackPoints (shiftId, ${columns.map(({ name }) => name)})
       SELECT ?, * FROM (VALUES ${row.points})`,
      [shiftId],
    );
  } else if (!row && to - from > 5 * MINUTE) {
    const middle = Math.round((from + to) / 2);
    await copyRange(job, shiftId, [from, middle]);
    await copyRange(job, shiftId, [middle, to]);
  }
  return row !== null;
}

/** Copies the points of the shifts that `copy` has. Resolves to how many of them lost some. */
export async function copyPoints(source, copy, afterShift) {
  const columns = (await columnsOf(copy, 'trackPoints')).filter(({ name }) => name !== 'shiftId');
  let damaged = 0;
  for (const shift of await copy.getAllAsync(
    'SELECT id, startAt, createdAt FROM shifts ORDER BY id',
    [],
  )) {
    if (!(await copyRange({ source, copy, columns }, shift.id, rangeOfPoints(shift)))) damaged += 1;
    afterShift();
  }
  return damaged;
}
