import { insertActivityType, listActivityTypes, updateActivityType } from '../db/activities';
import { updateSettings } from '../db/settings';
import { newId } from '../utils/newId';
import { alignFlag, changeLog } from './logActions';

export const saveSettings = (changes) => changeLog((db) => updateSettings(db, changes));

export const finishOnboarding = (settings) => async (dispatch) => {
  // Both are tried again at the next launch.
  await alignFlag(false).catch(() => {});
  await dispatch(saveSettings({ ...settings, isSetUp: true }));
  await alignFlag(true).catch(() => {});
};

export const addActivityType = (label) => changeLog((db) => insertActivityType(db, newId(), label));

export const saveActivityType = (id, changes) =>
  changeLog((db) => updateActivityType(db, id, changes));

/** Swaps an activity with the one `step` places along. */
export const moveActivityType = (id, step) =>
  changeLog(async (db) => {
    const types = await listActivityTypes(db);
    const index = types.findIndex((type) => type.id === id);
    const neighbour = types[index + step];
    if (!neighbour) return;
    await updateActivityType(db, id, { sortOrder: neighbour.sortOrder });
    await updateActivityType(db, neighbour.id, { sortOrder: types[index].sortOrder });
  });
