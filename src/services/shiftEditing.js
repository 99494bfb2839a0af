import { replaceActivities } from '../db/activities';
import { deleteDraft } from '../db/drafts';
import { updateSettings } from '../db/settings';
import { getShift, insertShift, updateShift } from '../db/shifts';
import { readTrack } from '../db/tracks';
import { shiftFieldsOf } from '../domain/shiftForm';
import { figuresFor } from '../domain/shiftKm';
import { measureShift } from '../domain/trips/measurement';

/**
 * Writes a checked form over the shift as it is stored now, which GPS may have moved on since the
 * form opened. `opened` is the shift that the form began with. Belongs inside one transaction.
 */
export async function saveShiftEdits(db, { opened, form, draftName }, now) {
  const stored = await getShift(db, opened.id);
  const shift = stored ?? opened;
  const { activities, leavesOutWalking } = form;
  const fields = { ...shiftFieldsOf(form), endAt: form.endAt ?? shift.endAt };
  const { track } = await readTrack(db, shift);
  const figures = figuresFor(shift, form, measureShift({ ...shift, ...fields }, track));
  const edits = { ...fields, ...figures, updatedAt: now };

  if (stored) await updateShift(db, opened.id, edits);
  else await insertShift(db, { ...opened, ...edits });
  await replaceActivities(db, opened.id, activities);
  if (leavesOutWalking !== null) await updateSettings(db, { leavesOutWalking });
  await deleteDraft(db, draftName);
}
