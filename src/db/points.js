import { isValidFix } from '../domain/meter';
import { insertRows } from './rows';

const POINTS = `
  SELECT recordedAt AS t, lat, lon, accuracyM AS accuracy, accepted FROM trackPoints
  WHERE shiftId = ?1`;

/** Leaves out any that damage has made invalid, or put out of order. */
export const listPoints = async (db, shiftId) =>
  (await db.getAllAsync(`${POINTS} ORDER BY t`, [shiftId])).filter(
    (point, i, all) => isValidFix(point) && !(point.t <= all[i - 1]?.t || point.t >= all[i + 1]?.t),
  );

/** The points between two times, with the `before` that lead up to them and the one after. */
export const listPointsAround = (db, shiftId, { from, to }, before) =>
  db.getAllAsync(
    `SELECT * FROM (${POINTS} AND t < ?2 ORDER BY t DESC LIMIT ?4)
     UNION ALL ${POINTS} AND t BETWEEN ?2 AND ?3
     UNION ALL SELECT * FROM (${POINTS} AND t > ?3 ORDER BY t LIMIT 1)
     ORDER BY t`,
    [shiftId, from, to, before],
  );

async function mark(db, shiftId, times, accepted) {
  if (times.length === 0) return;
  await db.runAsync(
    `UPDATE trackPoints SET accepted = ? WHERE shiftId = ?
     AND recordedAt IN (SELECT value FROM json_each(?))`,
    [Number(accepted), shiftId, JSON.stringify(times)],
  );
}

/** Stores what the meter returned: new points, and the times of those to accept and to reject. */
export async function savePoints(db, shiftId, { points = [], accept, reject }) {
  const accepted = new Set(accept);
  const rows = points.map(({ t, lat, lon, accuracy }) => ({
    shiftId,
    recordedAt: t,
    lat,
    lon,
    accuracyM: accuracy,
    accepted: accepted.delete(t),
  }));
  await insertRows(db, 'trackPoints', rows);
  await mark(db, shiftId, [...accepted], true);
  await mark(db, shiftId, reject, false);
}
