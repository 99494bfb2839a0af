import { NO_SIGNAL } from '../../domain/tracking/status';

// What tracking tells whoever is looking. Nobody is, when the phone runs only the background task.

export const FRESH_STATUS = {
  startFailed: false,
  saveFailed: false,
  paused: false,
  signal: NO_SIGNAL,
  /** The end that the worker confirmed, while it cannot be saved. */
  unsavedEnd: null,
};

let status = { access: null, ...FRESH_STATUS };
const watchers = new Set();

export const trackingStatus = () => status;

/** A watcher may have `onStatus(status)`, `onTrack({ shift, track })` and `onLogChanged()`. */
export function watchTracking(watcher) {
  watchers.add(watcher);
  watcher.onStatus?.(status);
  return () => watchers.delete(watcher);
}

export function updateStatus(changes) {
  if (Object.entries(changes).every(([key, value]) => status[key] === value)) return;
  status = { ...status, ...changes };
  watchers.forEach((watcher) => watcher.onStatus?.(status));
}

export const announceTrack = (live) => watchers.forEach((watcher) => watcher.onTrack?.(live));

export const announceLogChanged = () => watchers.forEach((watcher) => watcher.onLogChanged?.());
