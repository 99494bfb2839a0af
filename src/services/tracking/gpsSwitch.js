// Carries out a plan's mode on the phone, whose calls can hang, refuse, or succeed and do nothing.
import { AppState } from 'react-native';

import { SECOND } from '../../domain/time';
import { FRESH } from '../../domain/tracking/status';
import { sleep, withTimeout } from '../../utils/async';
import { gps } from '../location';
import { memory } from './memory';
import { updateStatus } from './status';

/** Just after a permission dialog, Android can still count the app as off screen. */
const START_RETRY_DELAY = 500;

/** A call that the phone never answers must not hold up every later one. */
const PHONE_TIMEOUT = 5 * SECOND;

const answerTo = (call) => withTimeout(call, PHONE_TIMEOUT);

// iOS is "inactive" under its own dialogs and Control Centre, while the app is still in view.
export const isOnScreen = () => AppState.currentState !== 'background';

export async function refreshAccess() {
  const access = await answerTo(gps.readAccess());
  updateStatus({ access });
  return access;
}

// Where this fails, the full start still follows once the app is back on screen.
async function startUnseen(onHeldBack) {
  if (await answerTo(gps.startUnseen()).catch(() => false)) await onHeldBack();
}

async function start(mode, onHeldBack) {
  const attempt = async () => {
    if (isOnScreen()) await (mode === 'task' ? gps.startBackground() : gps.startWatch());
  };
  const afterRefusal = async () => {
    // The phone may have just been locked, and then the wait lasts until it is unlocked.
    if (mode === 'task') await startUnseen(onHeldBack);
    await sleep(START_RETRY_DELAY);
    await attempt();
  };
  memory.started = await answerTo(attempt().catch(afterRefusal)).then(
    () => ({ mode, heardAt: Date.now() }),
    () => null,
  );
  updateStatus({ startFailed: !memory.started });
  if (memory.started && mode === 'task' && isOnScreen())
    gps.requestNotification?.().catch(() => {});
}

/**
 * `restart` sends the start again although it succeeded, since the phone can drop it silently.
 * `onHeldBack` is awaited where the phone refuses it, or allows only a few fixes an hour.
 */
export async function switchGps(mode, { restart, onHeldBack } = {}) {
  if (mode !== 'watch') gps.stopWatch();
  // A task that would not stop asks for another alignment with its next fix.
  if (mode === 'watch' || mode === 'off') await answerTo(gps.stopBackground()).catch(() => {});

  if (mode !== 'task' && mode !== 'watch') {
    memory.started = null;
    if (mode === 'unseen') await startUnseen(onHeldBack);
    return;
  }
  // A start can succeed and deliver nothing, so it is sent again once the signal is stale.
  const isLive =
    memory.started?.mode === mode && Math.abs(Date.now() - memory.started.heardAt) <= FRESH;
  if (restart || !isLive) await start(mode, onHeldBack);
  if (!memory.started) await onHeldBack();
}
