import { newMeter } from '../domain/meter';
import { newLife } from '../domain/signOfLife';
import { insertRows, overwrite, withBooleans } from './rows';

/** A shift's meter state and signs of life. The row is first written when either changes. */
export async function getTrack(db, shift) {
  const row = await db.getFirstAsync('SELECT * FROM tracks WHERE shiftId = ?', [shift.id]);
  if (!row) return { meter: newMeter(), stoppedAt: null, life: newLife(shift.createdAt) };
  const { shiftId, meter, stoppedAt, ...life } = row;
  return { meter: JSON.parse(meter), stoppedAt, life };
}

export function saveTrack(db, shiftId, { meter, stoppedAt, life }) {
  const row = { shiftId, meter: JSON.stringify(meter), stoppedAt, ...life };
  return insertRows(db, 'tracks', [row], overwrite(Object.keys(row).slice(1)));
}

export async function changeLife(db, shift, change) {
  const track = await getTrack(db, shift);
  const life = change(track.life);
  await saveTrack(db, shift.id, { ...track, life });
  return life;
}

export async function listPoints(db, shiftId) {
  const rows = await db.getAllAsync(
    `SELECT recordedAt AS t, lat, lon, accuracyM AS accuracy, accepted FROM trackPoints
     WHERE shiftId = ? ORDER BY recordedAt`,
    [shiftId],
  );
  return rows.map(withBooleans('accepted'));
}

export const savePoints = (db, shiftId, points) =>
  insertRows(
    db,
    'trackPoints',
    points.map(({ t, lat, lon, accuracy, accepted }) => ({
      shiftId,
      recordedAt: t,
      lat,
      lon,
      accuracyM: accuracy,
      accepted,
    })),
    overwrite(['lat', 'lon', 'accuracyM', 'accepted']),
  );

export async function replacePoints(db, shiftId, points) {
  await db.runAsync('DELETE FROM trackPoints WHERE shiftId = ?', [shiftId]);
  await savePoints(db, shiftId, points);
}
