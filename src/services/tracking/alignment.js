import { AppState } from 'react-native';

import { withDb } from '../../db/connection';
import { getActiveShift } from '../../db/shifts';
import { FINAL_FIX_WINDOW } from '../../domain/fixes';
import { canTrack } from '../../domain/gpsStatus';
import { isRunning, isTooLong } from '../../domain/shiftTimes';
import { MINUTE, SECOND } from '../../domain/time';
import { createQueue, sleep, withTimeout } from '../../utils/async';
import { gps } from '../location';
import { completeShift, recordLocations, retryUnsavedFixes } from './recorder';
import { announceLogChanged, updateStatus } from './status';

/** Just after a permission dialog, Android can still count the app as off screen. */
const START_RETRY_DELAY = 500;

/** A call that the phone never answers must not hold up every later alignment. */
const PHONE_TIMEOUT = 5 * SECOND;

/** A start can succeed and deliver nothing, so it is sent again after this much silence. */
const RESTART_AFTER = MINUTE;

/** iOS lets the task run on after "Always" is withdrawn, so the task checks for itself. */
const RECHECK_ACCESS_AFTER = 30 * SECOND;

const inTurn = createQueue();
let startedFor = null;
let heardAt = 0;
let alignedAt = 0;
let finalFixDeadline = 0;

const answerTo = (call) => withTimeout(call, PHONE_TIMEOUT);
const isOlderThan = (age, time) => Math.abs(Date.now() - time) > age;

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

// A task that would not stop asks for another alignment with its next fix.
const stopTask = () => answerTo(gps.stopBackground()).catch(() => {});

async function switchGpsOff() {
  startedFor = null;
  gps.stopWatch();
  await stopTask();
}

// Where this fails, the full start still follows once the app is back on screen.
async function startUnseen(access) {
  if (access === 'always') await answerTo(gps.startUnseen()).catch(() => {});
}

async function start(access) {
  const attempt = async () => {
    if (isOnScreen()) await (access === 'always' ? gps.startBackground() : gps.startWatch());
  };
  const afterRefusal = async () => {
    // The phone may have just been locked, and then the wait lasts until it is unlocked.
    await startUnseen(access);
    await sleep(START_RETRY_DELAY);
    await attempt();
  };
  heardAt = Date.now();
  try {
    await answerTo(attempt().catch(afterRefusal));
    startedFor = access;
  } catch {
    startedFor = null;
  }
  updateStatus({ startFailed: startedFor === null });
}

async function switchGpsOn(access, restart) {
  if (access !== 'foreground' || !isOnScreen()) gps.stopWatch();
  // The task outlives location being switched off, so that it goes on when location comes back.
  if (access !== 'always' && access !== 'off') await stopTask();

  if (canTrack(access) && isOnScreen()) {
    if (restart || startedFor !== access || isOlderThan(RESTART_AFTER, heardAt))
      await start(access);
  } else {
    startedFor = null;
    updateStatus({ paused: access === 'foreground' });
    await startUnseen(access);
  }
}

async function align(restart) {
  alignedAt = Date.now();
  await retryUnsavedFixes().catch(() => {});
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
  const access = await answerTo(gps.readAccess());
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
  if (locations.length > 0) heardAt = Date.now();
  // Where the write fails, the recorder keeps the batch for later and flags the failure.
  const isUnwanted = await recordLocations(locations).then(
    (shift) => !needsGps(shift, Date.now()),
    () => false,
  );
  if (isUnwanted || isOlderThan(RECHECK_ACCESS_AFTER, alignedAt)) await alignTracking();
}
