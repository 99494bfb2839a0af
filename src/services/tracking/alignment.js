// The one place that brings GPS into line with the stored shift and the current permissions.
import { withDb } from '../../db/connection';
import { isRunning, isTooLong } from '../../domain/shiftTimes';
import { planGps, planPastLimit } from '../../domain/tracking/plan';
import { shiftTime } from '../../domain/tracking/shiftTime';
import { openCause, withCause } from '../../domain/tracking/untracked';
import { createQueue } from '../../utils/async';
import { changeActiveTrack, readActive } from './activeTrack';
import { isOnScreen, refreshAccess, switchGps } from './gpsSwitch';
import { memory } from './memory';
import { announceTrack, updateStatus } from './status';

const inTurn = createQueue();

/** `active` is a `{ shift, track }` or null, and `now` the shift time. */
export const wantsGps = (active, now) =>
  active !== null &&
  (isRunning(active.shift) ? !isTooLong(active.shift.startAt, now) : memory.awaitsFinalFix);

// Where this fails, the next alignment tries again.
const noteCause = (cause) =>
  changeActiveTrack((track, shift, now) => {
    const lastFixAt = track.life.lastFixAt ?? shift.createdAt;
    return { ...track, untracked: withCause(track.untracked, cause, now, lastFixAt) };
  }).catch(() => {});

async function followPlan({ mode, cause }, { untracked }, restart) {
  if (cause === 'paused') updateStatus({ paused: true });
  let noted = openCause(untracked);
  const note = (next) => next !== noted && noteCause((noted = next));
  await switchGps(mode, { restart, onHeldBack: () => note('heldBack') });
  // Only a full start, on screen, frees tracking that the phone has held back.
  if (noted !== 'heldBack' || cause || memory.started) await note(cause);
}

async function align(restart) {
  memory.mayHaveShift = true;
  // A failed read rejects here and leaves GPS as it is: it does not mean "no shift".
  const active = await withDb(readActive);
  memory.mayHaveShift = active !== null;
  // Stop's questions need the track, also where a full phone lets nothing be saved.
  if (active && restart) announceTrack(active);
  // This saves a change of the clock that `readActive` has found.
  if (active?.track !== active?.stored) await changeActiveTrack((track) => track).catch(() => {});
  const now = shiftTime(active?.track, Date.now());
  const plan = wantsGps(active, now)
    ? planGps(await refreshAccess(), isOnScreen())
    : active && isRunning(active.shift) && planPastLimit(active, now);
  await (plan ? followPlan(plan, active.track, restart) : switchGps('off'));
  return active?.shift;
}

/** Never rejects. Resolves to the active shift, if there is one and it could be read. */
export const alignTracking = ({ restart = false } = {}) =>
  inTurn(() => align(restart)).catch(() => updateStatus({ startFailed: !memory.started }));

/** Runs `job` with GPS off, and with no alignment able to switch it on meanwhile. */
export function withGpsOff(job) {
  const done = inTurn(() => switchGps('off').then(job));
  // Whichever shift is running afterwards gets its GPS back.
  alignTracking();
  return done;
}
