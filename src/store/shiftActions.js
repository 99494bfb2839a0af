import { deleteActivity, insertActivities } from '../db/activities';
import { withDb, withTransaction } from '../db/connection';
import { deleteDraft, saveDraft } from '../db/drafts';
import { deleteShift } from '../db/shifts';
import { noteAliveAt } from '../db/tracks';
import { NOTE_DRAFT } from '../domain/drafts';
import { saveShiftEdits } from '../services/shiftEditing';
import { alignTracking, resumeQuietShift, startShift, stopShift } from '../services/tracking';
import { activityLogged, selectLiveShift, shiftStarted } from './liveSlice';
import { changeLog } from './logActions';
import { selectSettings } from './logSlice';

export const start = (client) => async (dispatch, getState) => {
  if (selectLiveShift(getState())) return;
  dispatch(shiftStarted(await startShift(client, selectSettings(getState()))));
};

export const stop = (shiftId, pickedEnd) => () => stopShift(shiftId, pickedEnd);

export const resume = () => resumeQuietShift;

export const logActivity = (shiftId, activity, alsoWrite) => async (dispatch, getState) => {
  async function write(db) {
    await insertActivities(db, shiftId, [activity]);
    await noteAliveAt(db, shiftId, activity.at);
    await alsoWrite?.(db);
  }
  // The shift may have finished while the activity's note was being typed.
  if (selectLiveShift(getState())?.id !== shiftId) return dispatch(changeLog(write));
  await withTransaction(write);
  dispatch(activityLogged({ activity, loggedAt: Date.now() }));
};

export const logNotedActivity = (shiftId, activity) =>
  logActivity(shiftId, activity, (db) => deleteDraft(db, NOTE_DRAFT));

export const undoActivity = (id) => changeLog((db) => deleteActivity(db, id));

export const keepDraft = (draft) => () => withDb((db) => saveDraft(db, draft));

export const dropDraft = (name) => changeLog((db) => deleteDraft(db, name));

// Deleting a running shift, or correcting its start, can change whether GPS should be on.
const changeShift = (write) => async (dispatch) => {
  await dispatch(changeLog(write));
  alignTracking();
};

export const saveShift = (edits) => changeShift((db) => saveShiftEdits(db, edits, Date.now()));

export const removeShift = (id) => changeShift((db) => deleteShift(db, id));
