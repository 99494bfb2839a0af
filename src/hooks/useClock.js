import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { SECOND } from '../domain/time';

const listeners = new Set();
let now = Date.now();
let stopTicking = null;

function tick() {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function startTicking() {
  const timer = setInterval(() => AppState.currentState === 'background' || tick(), SECOND);
  const appState = AppState.addEventListener('change', tick);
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

/** Redraws only when `select(now)`, a plain value, changes. */
export const useClock = (select) => useSyncExternalStore(subscribe, () => select(now));
