import { deleteActivity, insertActivities } from '../db/activities';
import { withDb, withTransaction } from '../db/connection';
import { deleteDraft, saveDraft } from '../db/drafts';
import { deleteShift } from '../db/shifts';
import { noteAliveAt } from '../db/tracks';
import { saveShiftEdits } from '../services/shiftEditing';
import { alignTracking, resumeQuietShift, startShift, stopShift } from '../services/tracking';
import { activityLogged, activityUndone, selectLiveShift, shiftStarted } from './liveSlice';
import { changeLog } from './logActions';
import { selectSettings } from './logSlice';

export const start = (client) => async (dispatch, getState) => {
  if (selectLiveShift(getState())) return;
  dispatch(shiftStarted(await startShift(client, selectSettings(getState()))));
};

export const stop = (shiftId, pickedEnd) => () => stopShift(shiftId, pickedEnd);

export const resume = () => resumeQuietShift;

/** The shift may have finished while the activity's note was being typed. */
export const logActivity = (shiftId, activity) => async (dispatch, getState) => {
  const insert = (db) => insertActivities(db, shiftId, [activity]);
  if (selectLiveShift(getState())?.id !== shiftId) return dispatch(changeLog(insert));
  await withTransaction(async (db) => {
    await insert(db);
    await noteAliveAt(db, shiftId, activity.at);
  });
  dispatch(activityLogged(activity));
};

export const undoActivity = (id) => async (dispatch) => {
  await withDb((db) => deleteActivity(db, id));
  dispatch(activityUndone(id));
};

export const keepDraft = (draft) => () => withDb((db) => saveDraft(db, draft));

export const dropDraft = (name) => changeLog((db) => deleteDraft(db, name));

// Deleting a running shift, or correcting its start, can change whether GPS should be on.
const changeShift = (write) => async (dispatch) => {
  await dispatch(changeLog(write));
  alignTracking();
};

export const saveShift = (opened, edits) =>
  changeShift((db) => saveShiftEdits(db, opened, edits, Date.now()));

export const removeShift = (id) => changeShift((db) => deleteShift(db, id));
