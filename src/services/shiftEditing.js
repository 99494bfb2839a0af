import { replaceActivities } from '../db/activities';
import { getShift, insertShift, updateShift } from '../db/shifts';
import { listPoints } from '../db/tracks';
import { gpsKmAt, withGpsKm } from '../domain/shiftDistance';

/**
 * Writes a checked form over the shift as it is stored now, which GPS may have moved on since the
 * form opened. `opened` is the shift that the form began with. Belongs inside one transaction.
 */
export async function saveShiftEdits(db, opened, { activities, km, ...fields }, now) {
  const stored = await getShift(db, opened.id);
  const times = { startAt: fields.startAt, endAt: fields.endAt ?? stored.endAt };
  const gpsKm = gpsKmAt(stored ?? opened, await listPoints(db, opened.id), times);
  const edits = withGpsKm(
    { ...fields, ...times, km, kmEdited: km !== null, updatedAt: now },
    gpsKm,
  );

  if (stored) await updateShift(db, opened.id, edits);
  else await insertShift(db, { ...opened, ...edits });
  await replaceActivities(db, opened.id, activities);
}
