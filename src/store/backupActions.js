import { pickBackup, planRepair, shareBackup } from '../services/backups';
import { openLog } from './logActions';
import { logReplaced } from './logSlice';
import { saveSettings } from './settingsActions';

/** The share sheet does not say whether the file was kept, so the worker has to `confirm` that. */
export const makeBackup = (onProgress, toFolder) => async (dispatch) => {
  const backedUpAt = Date.now();
  const backup = await shareBackup(backedUpAt, onProgress, toFolder);
  return backup && { ...backup, confirm: () => dispatch(saveSettings({ backedUpAt })) };
};

/** Resolves to what `pickBackup` does, with a `restore` that also shows the restored log. */
export const chooseBackup = (onProgress) => async (dispatch, getState) => {
  const backup = await pickBackup(onProgress);
  async function restore() {
    await backup.restore({ isDamaged: getState().log.failure !== null });
    await dispatch(openLog());
    dispatch(logReplaced());
  }
  return backup && { ...backup, restore };
};

export const examineLog = (onProgress) => async (dispatch) => {
  const plan = await planRepair(onProgress);
  return { ...plan, repair: () => plan.repair().then(() => dispatch(openLog())) };
};
