import { isCurrentMeter, rebuildMeter } from '../domain/meter';
import { newTrack } from '../domain/tracking/track';
import { listPoints } from './points';
import { insertRows, overwrite } from './rows';

/**
 * Returns a shift's `track`, whose row is first written when it changes. A meter of another version
 * is made again from the points, and `rebuilt` then holds the changes to them.
 */
export async function readTrack(db, shift) {
  const row = await db.getFirstAsync('SELECT * FROM tracks WHERE shiftId = ?', [shift.id]);
  if (!row) return { track: newTrack(shift) };
  const { shiftId, meter, dating, untracked, stoppedAt, correction, ...life } = row;
  const track = {
    meter: JSON.parse(meter),
    dating: JSON.parse(dating),
    untracked: JSON.parse(untracked),
    stoppedAt,
    correction,
    life: { ...life, quietSpells: JSON.parse(life.quietSpells) },
  };
  if (isCurrentMeter(track.meter)) return { track };
  const rebuilt = rebuildMeter(await listPoints(db, shift.id), track.untracked);
  return { track: { ...track, meter: rebuilt.meter }, rebuilt };
}

export function saveTrack(db, shiftId, { life, ...track }) {
  const row = { shiftId, ...track, ...life };
  return insertRows(db, 'tracks', [row], overwrite(Object.keys(row).slice(1)));
}

/** For work that the worker logs, which is a sign of life. */
export const noteAliveAt = (db, shiftId, at) =>
  db.runAsync('UPDATE tracks SET aliveAt = max(aliveAt, ?) WHERE shiftId = ?', [at, shiftId]);
