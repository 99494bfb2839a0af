import { listActivities, listActivityTypes } from '../db/activities';
import { listClients } from '../db/clients';
import { reportDamageTo, withDb, withTransaction } from '../db/connection';
import { listDrafts } from '../db/drafts';
import { mentions } from '../db/failures';
import { onboarded } from '../db/flags';
import { getSettings } from '../db/settings';
import { getActiveShift } from '../db/shifts';
import { strings } from '../i18n/strings';
import { enableDiagnostics, logEvent } from '../services/diagnostics';
import { eraseAllData, finishErasing } from '../services/eraseData';
import { allFinished } from '../utils/async';
import { flagRead, logFailed, logLoaded, opened, selectSettings } from './logSlice';
import { noticeShown } from './noticeSlice';

async function readLog(db) {
  const [shift, settings, clients, activityTypes, drafts] = await allFinished([
    getActiveShift(db),
    getSettings(db),
    listClients(db, Date.now()),
    listActivityTypes(db),
    listDrafts(db),
  ]);
  const activities = shift ? await listActivities(db, shift.id) : [];
  return { shift, activities, settings, clients, activityTypes, drafts };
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

const reasonFor = (error) =>
  error.reason ?? (mentions(error, /NoModificationAllowedError/) ? 'otherTab' : 'unreadable');

/** The flag only lets a launch draw the tabs early, and tell a lost log from a new one. */
export async function alignFlag(isSetUp) {
  const isFlagged = await onboarded.isSet();
  if (isSetUp && !isFlagged) await onboarded.set();
  if (isFlagged && !isSetUp) await finishErasing();
}

export const openLog = () => async (dispatch) => {
  reportDamageTo(() => dispatch(logFailed('damaged')));
  onboarded.isSet().then(
    (isSet) => dispatch(flagRead(isSet)),
    () => {},
  );
  try {
    const log = await withDb(readLog);
    dispatch(showLog(log));
    dispatch(opened());
    logEvent('app_opened');
    alignFlag(log.settings.isSetUp).catch(() => {});
  } catch (error) {
    dispatch(logFailed(reasonFor(error)));
  }
};

export const eraseLog = () => async (dispatch, getState) => {
  try {
    await eraseAllData();
  } catch (error) {
    await dispatch(reloadLog());
    // An emptied log goes to onboarding, which takes away the dialog that would say so.
    if (!selectSettings(getState()).isSetUp)
      dispatch(noticeShown(strings.settings.eraseUnfinished));
    throw error;
  }
  await dispatch(reloadLog());
};
