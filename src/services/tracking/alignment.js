// The one place that brings GPS into line with the stored shift and the current permissions.
import { withDb } from '../../db/connection';
import { isRunning } from '../../domain/shiftTimes';
import { SECOND } from '../../domain/time';
import { needsGps, planGps } from '../../domain/tracking/plan';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { FINAL_FIX_WINDOW } from '../../domain/tracking/track';
import { openCause, withCause } from '../../domain/tracking/untracked';
import { createQueue } from '../../utils/async';
import { changeActiveTrack, readActive, saveClockCheck } from './activeTrack';
import { completeShift, saveOwedStop } from './completion';
import { isOnScreen, isStarted, refreshAccess, switchGps } from './gpsSwitch';
import { saveWaitingFixes } from './inbox';
import { updateStatus } from './status';

/** Android's quick settings switch location on and off without the app leaving the screen. */
const POLL = 10 * SECOND;

const inTurn = createQueue();
let finalFixDeadline = 0;
let poll = null;

/** Keeps GPS on during `wait`. The deadline ends that where a pocketed phone freezes its timers. */
export async function keepingGpsOn(wait) {
  finalFixDeadline = Date.now() + FINAL_FIX_WINDOW;
  try {
    return await wait();
  } finally {
    finalFixDeadline = 0;
  }
}

/** `now` is the shift time. */
export const wantsGps = (shift, now) => needsGps(shift, now, Date.now() < finalFixDeadline);

function pollWhile(isWanted) {
  clearTimeout(poll);
  poll = isWanted && isOnScreen() ? setTimeout(alignTracking, POLL) : null;
}

// Where this fails, the next alignment tries again.
const noteCause = (cause) =>
  changeActiveTrack((track, shift, now) => {
    const lastFixAt = track.life.lastFixAt ?? shift.createdAt;
    const untracked = withCause(track.untracked, cause, now, lastFixAt);
    return untracked === track.untracked ? track : { ...track, untracked };
  }).catch(() => {});

async function followPlan({ untracked }, restart) {
  const { mode, cause } = planGps(await refreshAccess(), isOnScreen());
  if (cause === 'paused') updateStatus({ paused: true });
  let noted = openCause(untracked);
  const note = (next) => next !== noted && noteCause((noted = next));
  await switchGps(mode, { restart, onHeldBack: () => note('heldBack') });
  // Only a full start, on screen, frees tracking that the phone has held back.
  if (noted !== 'heldBack' || cause || isStarted()) await note(cause);
}

async function align(restart) {
  pollWhile(true);
  await saveOwedStop().catch(() => {});
  await saveWaitingFixes().catch(() => {});
  // A failed read rejects here and leaves GPS as it is: it does not mean "no shift".
  const active = await withDb(readActive);
  pollWhile(active !== null);
  if (active && active.track !== active.stored) await saveClockCheck().catch(() => {});
  if (active && wantsGps(active.shift, shiftTime(active.track, Date.now()))) {
    return followPlan(active.track, restart);
  }
  if (active && !isRunning(active.shift)) await completeShift(active.shift);
  await switchGps('off');
}

export function alignTracking({ restart = false } = {}) {
  return inTurn(() => align(restart)).catch(() => updateStatus({ startFailed: true }));
}

/** Runs `job` with GPS off, and with no alignment able to switch it on meanwhile. */
export function withGpsOff(job) {
  const done = inTurn(() => switchGps('off').then(job));
  // Whichever shift is running afterwards gets its GPS back.
  alignTracking();
  return done;
}
