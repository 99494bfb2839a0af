// Points are nearly all of a log, so they travel as one SQL text for each shift, and not as
// objects.
import { DAY, MINUTE } from '../domain/time';
import { nullIfDamaged } from './failures';
import { countRows, eachShift } from './readableRows';

const COLUMNS = ['recordedAt', 'lat', 'lon', 'accuracyM', 'accepted'];

// 17 digits keep a number exact, and whatever damage has left in its place comes out as a number
// too.
const READ = `
  SELECT group_concat(format('(%d,%!.17g,%!.17g,%!.17g,%d)', ${COLUMNS})) AS points FROM trackPoints
  WHERE shiftId = ? AND recordedAt >= ? AND recordedAt < ?
    AND lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180 AND accuracyM BETWEEN 0 AND 1e9`;

/** From the tap on Start until a day after the start, which may have been corrected. */
function rangeOfPoints({ startAt, createdAt }) {
  const from = createdAt || startAt;
  return [from, Math.min(Math.max(from, startAt), from + 30 * DAY) + 2 * DAY];
}

/** Resolves to whether all were readable. A range that is not is halved, down to a few minutes. */
async function copyRange(source, copy, shiftId, [from, to]) {
  const row = await source.getFirstAsync(READ, [shiftId, from, to]).catch(nullIfDamaged);
  if (row?.points) {
    await copy.runAsync(
      `INSERT OR IGNORE INTO trackPoints (shiftId, ${COLUMNS}) SELECT ?, * FROM (VALUES ${row.points})`,
      [shiftId],
    );
  } else if (!row && to - from > 5 * MINUTE) {
    const middle = Math.round((from + to) / 2);
    for (const half of [
      [from, middle],
      [middle, to],
    ])
      await copyRange(source, copy, shiftId, half);
  }
  return row !== null;
}

/** Copies the points of the shifts that `copy` has. Resolves to how many of them lost some. */
export async function copyPoints(source, copy, onProgress) {
  const total = await countRows(copy, 'shifts');
  let [done, damaged] = [0, 0];
  await eachShift(copy, async (shifts) => {
    for (const shift of shifts) {
      const isWhole = await copyRange(source, copy, shift.id, rangeOfPoints(shift));
      if (!isWhole) damaged += 1;
    }
    onProgress?.((done += shifts.length) / total);
  });
  return damaged;
}
