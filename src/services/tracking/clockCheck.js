// Compares the phone's clock with its uptime, which nobody can set.
import { AppState, Platform } from 'react-native';

import { afterClockCheck, shiftTime } from '../../domain/tracking/shiftTime';
import { memory } from './memory';

/** A computer can, with no event to say so. */
const maySleepInView = Platform.OS === 'web';

export function checkClock(shift, track) {
  const uptime = performance.now();
  const before = memory.timeReading;
  const last =
    before?.shiftId === shift.id
      ? { ...before, uptimeSince: uptime - before.uptime, maySleepInView }
      : null;
  const checked = afterClockCheck(shift, track, Date.now(), last);
  const time = shiftTime(checked, Date.now());
  memory.timeReading = {
    shiftId: shift.id,
    uptime,
    time,
    wasAwake: AppState.currentState === 'active',
  };
  return checked;
}

/** Must be called as the app's state changes: the next check may run only after a sleep. */
export function noteMaySleep() {
  if (memory.timeReading) memory.timeReading.wasAwake = false;
}
