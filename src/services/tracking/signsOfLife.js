import { AppState } from 'react-native';

import { isRunning, LONGEST_SHIFT } from '../../domain/shiftTimes';
import { afterAnswer, afterLaunch, afterSign } from '../../domain/tracking/signOfLife';
import { afterRevival } from '../../domain/tracking/untracked';
import { changeActiveTrack, isRevival, noteShownLife } from './activeTrack';
import { alignTracking } from './alignment';
import { isOnScreen } from './gpsSwitch';

/** Applies `change(life, time)` to a running shift. */
async function noteSign(change) {
  await changeActiveTrack((track, shift, now) => {
    if (!isRunning(shift)) return track;
    // The app itself stops location at the limit, so the quiet spell after it says nothing.
    const at = Math.min(now, shift.startAt + LONGEST_SHIFT);
    const { untracked, life } = track;
    return {
      ...track,
      untracked: isRevival() ? afterRevival(untracked, life.aliveAt, at) : untracked,
      life: change(life, at),
    };
  });
  noteShownLife();
}

/** For work that the worker logs. */
export const noteUse = () => noteSign(afterSign).catch(() => {});

export const resumeQuietShift = () => noteSign(afterAnswer);

/**
 * Notes a sign of life and aligns tracking at launch, and whenever the app comes on screen or
 * leaves it. Returns its own stop.
 */
export function followAppState() {
  // iOS can launch the app unseen, to deliver a fix. The launch that counts is the first on screen.
  let launched = false;

  async function noteVisit() {
    await noteSign(launched ? afterSign : afterLaunch);
    launched = true;
  }

  function onChange() {
    if (launched || isOnScreen()) noteVisit().catch(() => {});
    alignTracking({ restart: true });
  }

  onChange();
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
