import { AppState } from 'react-native';

import { withTransaction } from '../../db/connection';
import { getActiveShift } from '../../db/shifts';
import { changeLife } from '../../db/tracks';
import { isRunning } from '../../domain/shiftTimes';
import { afterAnswer, afterLaunch, afterSign, isAsking } from '../../domain/signOfLife';
import { alignTracking, isOnScreen } from './alignment';

const changeRunningLife = (change) =>
  withTransaction(async (db) => {
    const shift = await getActiveShift(db);
    return shift && isRunning(shift) ? changeLife(db, shift, change) : null;
  });

export const resumeQuietShift = () => changeRunningLife(afterAnswer);

/**
 * Aligns tracking at launch, and whenever the app comes on screen or leaves it. Calls `onQuiet`
 * with the last point time of a shift that needs asking about, or with null. Returns its own stop.
 */
export function followAppState(onQuiet) {
  // iOS can launch the app unseen, to deliver a fix. The launch that counts is the first on screen.
  let launched = false;

  async function noteSignOfLife() {
    const note = launched ? afterSign : afterLaunch;
    const now = Date.now();
    launched = true;
    const life = await changeRunningLife((before) => note(before, now));
    onQuiet(life && isAsking(life) ? life.quietFrom : null);
  }

  function onChange() {
    if (launched || isOnScreen()) noteSignOfLife().catch(() => {});
    alignTracking({ restart: true });
  }

  onChange();
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
