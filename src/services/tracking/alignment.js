import { AppState } from 'react-native';

import { withDb } from '../../db/connection';
import { getActiveShift } from '../../db/shifts';
import { FINAL_FIX_WINDOW } from '../../domain/fixes';
import { canTrack } from '../../domain/gpsStatus';
import { isRunning, isTooLong } from '../../domain/shiftTimes';
import { createQueue, sleep } from '../../utils/async';
import { gps } from '../location';
import { completeShift, recordLocations } from './recorder';
import { announceLogChanged, updateStatus } from './status';

/** Just after a permission dialog, Android can still count the app as off screen. */
const START_RETRY_DELAY = 500;

const inTurn = createQueue();
let startedFor = null;
let finalFixDeadline = 0;

// iOS is "inactive" under its own dialogs and Control Centre, while the app is still in view.
export const isOnScreen = () => AppState.currentState !== 'background';

/** Keeps GPS on during `wait`. The deadline ends that where a pocketed phone freezes its timers. */
export async function keepingGpsOn(wait) {
  finalFixDeadline = Date.now() + FINAL_FIX_WINDOW;
  try {
    return await wait();
  } finally {
    finalFixDeadline = 0;
  }
}

const needsGps = (shift, now) =>
  shift !== null && (isRunning(shift) ? !isTooLong(shift.startAt, now) : now < finalFixDeadline);

export async function switchGpsOff() {
  startedFor = null;
  gps.stopWatch();
  await gps.stopBackground();
}

async function start(access) {
  const attempt = async () => {
    if (isOnScreen()) await (access === 'always' ? gps.startBackground() : gps.startWatch());
  };
  try {
    await attempt().catch(() => sleep(START_RETRY_DELAY).then(attempt));
    startedFor = access;
  } catch {
    startedFor = null;
  }
  updateStatus({ startFailed: startedFor === null });
}

async function switchGpsOn(access, restart) {
  if (access !== 'foreground' || !isOnScreen()) gps.stopWatch();
  // The task outlives location being switched off, so that it goes on when location comes back.
  if (access !== 'always' && access !== 'off') await gps.stopBackground();

  if (canTrack(access) && isOnScreen()) {
    if (restart || startedFor !== access) await start(access);
  } else {
    startedFor = null;
    updateStatus({ paused: access === 'foreground' });
  }
}

async function align(restart) {
  // A failed read rejects here and leaves GPS as it is: it does not mean "no shift".
  const shift = await withDb(getActiveShift);
  if (needsGps(shift, Date.now())) return switchGpsOn(await refreshAccess(), restart);
  try {
    if (shift && !isRunning(shift) && (await completeShift())) announceLogChanged();
  } finally {
    await switchGpsOff();
  }
}

export async function refreshAccess() {
  const access = await gps.readAccess();
  updateStatus({ access });
  return access;
}

/**
 * The one place that brings GPS into line with the stored shift and the current permissions.
 * `restart` sends the start again although it succeeded, since the phone can drop it silently.
 */
export const alignTracking = ({ restart = false } = {}) =>
  inTurn(() => align(restart)).catch(() => {
    startedFor = null;
    updateStatus({ startFailed: true });
  });

/** Runs `job` with GPS off, and with no alignment able to switch it on meanwhile. */
export const withGpsOff = (job) => inTurn(() => switchGpsOff().then(job));

/** Takes what the task or the watch delivers. It needs no screen and no store. */
export async function receiveLocations(locations) {
  try {
    if (!needsGps(await recordLocations(locations), Date.now())) await alignTracking();
  } catch {
    // The recorder keeps the batch for the next call, and has flagged the failure.
  }
}
