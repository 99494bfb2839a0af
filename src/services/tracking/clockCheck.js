// Compares the phone's clock with its uptime, which nobody can set.
import { AppState, Platform } from 'react-native';

import { afterClockCheck, shiftTime } from '../../domain/tracking/shiftTime';
import { memory } from './memory';

/** A phone is awake while the app is in view. A computer can sleep then, and sends no event. */
const isAwake = () => AppState.currentState === 'active' && Platform.OS !== 'web';

export function checkClock(shift, track) {
  const uptime = performance.now();
  const before = memory.timeReading;
  const last =
    before?.shiftId === shift.id
      ? { ...before, byUptime: before.time + uptime - before.uptime }
      : null;
  const checked = afterClockCheck(shift, track, Date.now(), last);
  const time = shiftTime(checked, Date.now());
  memory.timeReading = { shiftId: shift.id, uptime, time, wasAwake: isAwake() };
  return checked;
}

/** This must be called as the app's state changes, since the next check may run only after a sleep. */
export function noteMaySleep() {
  if (memory.timeReading) memory.timeReading.wasAwake = false;
}
