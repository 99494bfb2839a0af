// Decides what GPS should be doing. docs/tracking.md has this as a table.
import { lastOf } from '../lists';
import { isTooLong } from '../shiftTimes';
import { QUIET } from './signOfLife';
import { openCause } from './untracked';

export const canTrack = (access) => access === 'always' || access === 'foreground';

/**
 * A shift that passes 24 hours with no sign of life on the way may only have a wrong date. Once GPS
 * is off nothing wakes the app again, so the task stands by for a while, and records nothing.
 */
export function planPastLimit({ shift, track: { life, untracked } }, now) {
  const noticedAt = openCause(untracked) === 'tooLong' ? lastOf(untracked).from : now;
  const isCertain = isTooLong(shift.startAt, life.aliveAt + QUIET) || now - noticedAt >= QUIET;
  return { mode: isCertain ? 'off' : 'standby', cause: 'tooLong' };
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
