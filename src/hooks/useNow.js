import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayOf } from '../domain/calendar';
import { SECOND, startOfClockMinute } from '../domain/time';
import { wallOf } from '../domain/zones';
import { phoneZone } from '../utils/phoneZone';

const listeners = new Set();
let now = Date.now();
let zone = phoneZone();
let stopTicking = null;

function tick(mayHaveTravelled) {
  if (mayHaveTravelled || startOfClockMinute(now) !== startOfClockMinute(Date.now())) {
    zone = phoneZone();
  }
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function startTicking() {
  const timer = setInterval(() => AppState.currentState === 'background' || tick(false), SECOND);
  const appState = AppState.addEventListener('change', () => tick(true));
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

function subscribe(listener) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  now = Date.now();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/** Redraws only when `select(now, zone)`, a plain value, changes. */
export const useNow = (select) => useSyncExternalStore(subscribe, () => select(now, zone));

/** The wall time at which the phone's day began. */
export const useToday = () => useNow((time, here) => dayOf(wallOf(time, here)));
