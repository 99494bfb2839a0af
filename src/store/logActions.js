import { listActivities, listActivityTypes } from '../db/activities';
import { listClients } from '../db/clients';
import { NewerDatabaseError, withDb, withTransaction } from '../db/connection';
import { getSettings } from '../db/settings';
import { getActiveShift } from '../db/shifts';
import { enableDiagnostics, logEvent } from '../services/diagnostics';
import { eraseAllData } from '../services/eraseData';
import { onboarded } from '../services/flags';
import { logLoaded, onboardedChanged, opened, openFailed } from './logSlice';

async function readLog(db) {
  const shift = await getActiveShift(db);
  return {
    shift,
    activities: shift ? await listActivities(db, shift.id) : [],
    settings: await getSettings(db),
    clients: await listClients(db),
    activityTypes: await listActivityTypes(db),
  };
}

const showLog = (log) => (dispatch) => {
  enableDiagnostics(log.settings.diagnosticsEnabled);
  dispatch(logLoaded(log));
};

export const reloadLog = () => async (dispatch) => dispatch(showLog(await withDb(readLog)));

/** Reads back inside the transaction, so a change that reports failure was not saved. */
export const changeLog = (write) => async (dispatch) => {
  const log = await withTransaction(async (db) => {
    await write(db);
    return readLog(db);
  });
  dispatch(showLog(log));
};

function reasonFor(error) {
  if (error instanceof NewerDatabaseError) return 'newer';
  return String(error?.message).includes('NoModificationAllowedError') ? 'otherTab' : 'unreadable';
}

export const openLog = () => async (dispatch) => {
  try {
    const flagRead = onboarded.isSet().then((isSet) => dispatch(onboardedChanged(isSet)));
    await Promise.all([flagRead, dispatch(reloadLog())]);
    dispatch(opened());
    logEvent('app_opened');
  } catch (error) {
    dispatch(openFailed(reasonFor(error)));
  }
};

export const eraseLog = () => async (dispatch) => {
  try {
    await eraseAllData();
  } finally {
    await dispatch(reloadLog());
  }
  dispatch(onboardedChanged(false));
};
