import { insertActivities } from '../db/activities';
import { withTransaction } from '../db/connection';
import { deleteShift } from '../db/shifts';
import { changeLife } from '../db/tracks';
import { afterSign } from '../domain/signOfLife';
import { saveShiftEdits } from '../services/shiftEditing';
import { alignTracking } from '../services/tracking/alignment';
import { startShift, stopShift } from '../services/tracking/shiftControl';
import { resumeQuietShift } from '../services/tracking/upkeep';
import { newId } from '../utils/newId';
import { activityLogged, quietChanged, selectLiveShift, shiftStarted } from './liveSlice';
import { changeLog } from './logActions';
import { selectSettings } from './logSlice';

export const start = (client) => async (dispatch, getState) => {
  if (selectLiveShift(getState())) return;
  dispatch(shiftStarted(await startShift(client, selectSettings(getState()))));
};

export const stop = (pickedEnd) => () => stopShift(pickedEnd);

export const resume = () => async (dispatch) => {
  await resumeQuietShift();
  dispatch(quietChanged(null));
};

export const logActivity = (fields) => async (dispatch, getState) => {
  const shift = selectLiveShift(getState());
  const activity = { id: newId(), ...fields };
  await withTransaction(async (db) => {
    await insertActivities(db, shift.id, [activity]);
    await changeLife(db, shift, (life) => afterSign(life, Date.now()));
  });
  dispatch(activityLogged(activity));
};

// Deleting a running shift, or correcting its start, can change whether GPS should be on.
const changeShift = (write) => async (dispatch) => {
  await dispatch(changeLog(write));
  alignTracking();
};

export const saveShift = (opened, edits) =>
  changeShift((db) => saveShiftEdits(db, opened, edits, Date.now()));

export const removeShift = (id) => changeShift((db) => deleteShift(db, id));
