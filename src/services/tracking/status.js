import { NO_SIGNAL } from '../../domain/gpsStatus';
import { quietSince } from '../../domain/signOfLife';

// What tracking tells whoever is looking. Nobody is, when the phone runs only the background task.

export const FRESH_STATUS = {
  startFailed: false,
  saveFailed: false,
  paused: false,
  signal: NO_SIGNAL,
};

let status = { access: null, ...FRESH_STATUS };
const watchers = new Set();

export const trackingStatus = () => status;

/** A watcher has `onStatus(status)`, `onDistance(shift)`, `onQuiet(since)` and `onLogChanged()`. */
export function watchTracking(watcher) {
  watchers.add(watcher);
  watcher.onStatus(status);
  return () => watchers.delete(watcher);
}

export function updateStatus(changes) {
  if (Object.entries(changes).every(([key, value]) => status[key] === value)) return;
  status = { ...status, ...changes };
  watchers.forEach((watcher) => watcher.onStatus(status));
}

export const announceDistance = (shift) => watchers.forEach((watcher) => watcher.onDistance(shift));

export const announceLife = (life) =>
  watchers.forEach((watcher) => watcher.onQuiet(quietSince(life)));

export const announceLogChanged = () => watchers.forEach((watcher) => watcher.onLogChanged());
