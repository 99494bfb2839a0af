import { AppState } from 'react-native';

import { withTransaction } from '../../db/connection';
import { getActiveShift } from '../../db/shifts';
import { changeLife } from '../../db/tracks';
import { isRunning, LONGEST_SHIFT } from '../../domain/shiftTimes';
import { afterAnswer, afterLaunch, afterSign } from '../../domain/signOfLife';
import { alignTracking, isOnScreen } from './alignment';
import { announceLife } from './status';

async function changeRunningLife(change) {
  const now = Date.now();
  const life = await withTransaction(async (db) => {
    const shift = await getActiveShift(db);
    if (!shift || !isRunning(shift)) return null;
    // The app itself stops location at the limit, so the silence after it says nothing.
    const at = Math.min(now, shift.startAt + LONGEST_SHIFT);
    return changeLife(db, shift, (before) => change(before, at));
  });
  if (life) announceLife(life);
}

export const resumeQuietShift = () => changeRunningLife(afterAnswer);

/**
 * Notes a sign of life and aligns tracking at launch, and whenever the app comes on screen or
 * leaves it. Returns its own stop.
 */
export function followAppState() {
  // iOS can launch the app unseen, to deliver a fix. The launch that counts is the first on screen.
  let launched = false;

  async function noteSignOfLife() {
    await changeRunningLife(launched ? afterSign : afterLaunch);
    launched = true;
  }

  function onChange() {
    if (launched || isOnScreen()) noteSignOfLife().catch(() => {});
    alignTracking({ restart: true });
  }

  onChange();
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
