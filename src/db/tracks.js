import { lastOf } from '../domain/lists';
import { isCurrentMeter, rebuildMeter } from '../domain/meter';
import { newTrack, trackUpTo } from '../domain/tracking/track';
import { checksumOf, parseChecked } from './checksums';
import { listPoints } from './points';
import { mended } from './rowRules';
import { insertRows, overwrite } from './rows';

function trackOf(row) {
  const { meter, checksum, dating, untracked, stoppedAt, correction, ...life } = mended(
    'tracks',
    row,
  );
  return {
    meter: parseChecked(meter, checksum),
    dating: JSON.parse(dating),
    untracked: JSON.parse(untracked),
    stoppedAt,
    correction,
    life: { ...life, quietSpells: JSON.parse(life.quietSpells) },
  };
}

/**
 * Returns a shift's `track`, whose row is first written when it changes. A meter that is lost,
 * damaged or of another version is made again from the points, and `rebuilt` then holds the changes
 * to them.
 */
export async function readTrack(db, shift) {
  const row = await db.getFirstAsync(
    `SELECT meter, checksum, dating, untracked, stoppedAt, correction,
       aliveAt, lastFixAt, quietFrom, quietUntil, quietSpells
     FROM tracks WHERE shiftId = ?`,
    [shift.id],
  );
  const stored = row && trackOf(row);
  if (stored?.meter && isCurrentMeter(stored.meter)) return { track: stored };
  const points = await listPoints(db, shift.id);
  if (!stored && points.length === 0) return { track: newTrack(shift) };
  const track = stored ?? trackUpTo(shift, lastOf(points).t);
  const rebuilt = rebuildMeter(points, track.untracked);
  return { track: { ...track, meter: rebuilt.meter }, rebuilt };
}

export function saveTrack(db, shiftId, { life, ...track }) {
  const row = { shiftId, ...track, ...life, checksum: checksumOf(track.meter) };
  return insertRows(db, 'tracks', [row], overwrite(Object.keys(row).slice(1)));
}

/** For work that the worker logs, which is a sign of life. */
export const noteAliveAt = (db, shiftId, at) =>
  db.runAsync('UPDATE tracks SET aliveAt = max(aliveAt, ?) WHERE shiftId = ?', [at, shiftId]);
