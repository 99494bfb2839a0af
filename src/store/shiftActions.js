import { insertActivities } from '../db/activities';
import { withDb } from '../db/connection';
import { deleteShift } from '../db/shifts';
import { saveShiftEdits } from '../services/shiftEditing';
import {
  alignTracking,
  noteUse,
  resumeQuietShift,
  startShift,
  stopShift,
} from '../services/tracking';
import { newId } from '../utils/newId';
import { activityLogged, selectLiveShift, shiftStarted } from './liveSlice';
import { changeLog } from './logActions';
import { selectSettings } from './logSlice';

export const start = (client) => async (dispatch, getState) => {
  if (selectLiveShift(getState())) return;
  dispatch(shiftStarted(await startShift(client, selectSettings(getState()))));
};

export const stop = (shiftId, pickedEnd) => () => stopShift(shiftId, pickedEnd);

export const resume = () => resumeQuietShift;

export const logActivity = (fields) => async (dispatch, getState) => {
  const activity = { id: newId(), ...fields };
  await withDb((db) => insertActivities(db, selectLiveShift(getState()).id, [activity]));
  dispatch(activityLogged(activity));
  noteUse();
};

// Deleting a running shift, or correcting its start, can change whether GPS should be on.
const changeShift = (write) => async (dispatch) => {
  await dispatch(changeLog(write));
  alignTracking();
};

export const saveShift = (opened, edits) =>
  changeShift((db) => saveShiftEdits(db, opened, edits, Date.now()));

export const removeShift = (id) => changeShift((db) => deleteShift(db, id));
