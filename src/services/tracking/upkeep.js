// Takes up whatever a failure or a kill left unfinished, and says when to.
import { AppState } from 'react-native';

import { isRunning } from '../../domain/shiftTimes';
import { SECOND } from '../../domain/time';
import { afterLaunch, afterSign } from '../../domain/tracking/signOfLife';
import { alignTracking } from './alignment';
import { noteMaySleep } from './clockCheck';
import { isOnScreen } from './gpsSwitch';
import { saveWaitingFixes } from './inbox';
import { memory } from './memory';
import { noteSign } from './signsOfLife';
import { carryOutStop, recallStop } from './stopping';

/** Android's quick settings switch location on and off without the app leaving the screen. */
const POLL = 10 * SECOND;

export async function finishPendingWork(options) {
  await recallStop().catch(() => {});
  if (memory.unsavedStop) await carryOutStop(memory.unsavedStop);
  await saveWaitingFixes().catch(() => {});
  const shift = await alignTracking(options);
  if (shift && !isRunning(shift) && !memory.unsavedStop) {
    await carryOutStop({ shiftId: shift.id, at: shift.endAt });
  }
}

/**
 * Notes a sign of life and finishes pending work at launch, and whenever the app comes on screen or
 * leaves it. Returns the function that stops this.
 */
export function followAppState() {
  // iOS can launch the app unseen, to deliver a fix. The launch that counts is the first on screen.
  let launched = false;

  async function noteVisit() {
    await noteSign(launched ? afterSign : afterLaunch);
    launched = true;
  }

  function onChange() {
    noteMaySleep();
    if (launched || isOnScreen()) noteVisit().catch(() => {});
    finishPendingWork({ restart: true });
  }

  onChange();
  const subscription = AppState.addEventListener('change', onChange);
  const poll = setInterval(() => memory.mayHaveShift && isOnScreen() && finishPendingWork(), POLL);
  return () => {
    subscription.remove();
    clearInterval(poll);
  };
}
