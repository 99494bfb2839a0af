// Reads and writes the active shift's track, and keeps the shift's kilometres in step with it.
import isEqual from 'fast-deep-equal';

import { inTransaction, withDb } from '../../db/connection';
import { savePoints } from '../../db/points';
import { getActiveShift, updateShift } from '../../db/shifts';
import { readTrack, saveTrack } from '../../db/tracks';
import { measuredFigures } from '../../domain/shiftKm';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { measureShift } from '../../domain/trips/measurement';
import { checkClock } from './clockCheck';
import { memory } from './memory';
import { announceTrack } from './status';

export const recordOf = ({ shift, track }, pointChanges = []) => ({
  shift,
  stored: track,
  track: checkClock(shift, track),
  pointChanges,
});

/**
 * Returns null, or a record `{ shift, stored, track, pointChanges }`: the track as it is stored and
 * as it stands now, and what has yet to be written to its points.
 */
export async function readActive(db) {
  memory.lastRead = null;
  const shift = await getActiveShift(db);
  if (!shift) return null;
  const { track, rebuilt } = await readTrack(db, shift);
  if (!rebuilt) memory.lastRead = { shift, track };
  return recordOf({ shift, track }, rebuilt ? [rebuilt] : []);
}

/** Writes a record, with any `changes` to its shift. Belongs inside a transaction. */
export async function saveRecord(db, { shift, track, pointChanges }, changes = {}) {
  memory.lastRead = null;
  for (const change of pointChanges) await savePoints(db, shift.id, change);
  await saveTrack(db, shift.id, track);
  const changed = { ...shift, ...changes };
  const fields = { ...changes, ...measuredFigures(changed, measureShift(changed, track)) };
  if (Object.keys(fields).some((name) => !isEqual(fields[name], shift[name]))) {
    await updateShift(db, shift.id, fields);
  }
  return { shift: { ...shift, ...fields }, track };
}

/** Saves `change(track, shift, now)`, where `now` is the shift time, if it gives another track. */
export async function changeActiveTrack(change) {
  const live = await withDb(async (db) => {
    const record = await readActive(db);
    if (!record) return null;
    const now = shiftTime(record.track, Date.now());
    const track = change(record.track, record.shift, now);
    if (track === record.stored) return null;
    return inTransaction(db, () => saveRecord(db, { ...record, track }));
  });
  if (live) announceTrack(live);
}
