import { pickBackup, repairLog, shareBackup } from '../services/backups';
import { openLog } from './logActions';
import { logReplaced } from './logSlice';
import { saveSettings } from './settingsActions';

export const saveBackup = () => async (dispatch) => {
  const backedUpAt = Date.now();
  await shareBackup(backedUpAt);
  await dispatch(saveSettings({ backedUpAt }));
};

/** Resolves to what `pickBackup` does, with a `restore` that also shows the restored log. */
export const chooseBackup = () => async (dispatch) => {
  const backup = await pickBackup();
  async function restore() {
    await backup.restore();
    await dispatch(openLog());
    dispatch(logReplaced());
  }
  return backup && { ...backup, restore };
};

export const repair = () => async (dispatch) => {
  const contents = await repairLog();
  await dispatch(openLog());
  return contents;
};
