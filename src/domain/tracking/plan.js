// What GPS should be doing. docs/tracking.md has this as a table.
import { isRunning, isTooLong } from '../shiftTimes';
import { mayHaveWrongDate } from './shiftTime';

export const canTrack = (access) => access === 'always' || access === 'foreground';

export function needsGps({ shift, track }, now, awaitsFinalFix) {
  if (!isRunning(shift)) return awaitsFinalFix;
  // Once it is off, nothing wakes the app to switch it on again.
  return !isTooLong(shift.startAt, now) || mayHaveWrongDate(track, now);
}

/**
 * For a shift that needs GPS, returns the `mode`, and the `cause` where nothing will be tracked.
 *   task     the background task, started in full
 *   unseen   the task as it is, or whatever start the phone allows off screen
 *   watch    fixes for as long as the app is on screen
 *   standby  nothing new, but a task stays, so that it goes on when location comes back
 *   off      nothing
 */
export function planGps(access, isOnScreen) {
  if (access === 'always') return { mode: isOnScreen ? 'task' : 'unseen', cause: null };
  if (access === 'foreground' && isOnScreen) return { mode: 'watch', cause: null };
  if (access === 'foreground') return { mode: 'off', cause: 'paused' };
  if (access === 'off') return { mode: 'standby', cause: 'off' };
  return { mode: 'off', cause: 'noPermission' };
}
