import { withTransaction } from '../../db/connection';
import { toFix } from '../../domain/fixes';
import { signalAfter } from '../../domain/gpsStatus';
import { completeStoppedShift, measureFixes } from './measure';
import {
  announceDistance,
  announceLife,
  announceLogChanged,
  trackingStatus,
  updateStatus,
} from './status';

/** Tried again at once, because Android may end this runtime before the next batch. */
const ATTEMPTS = 3;

/** A whole shift at one fix a second. */
const MOST_UNSAVED = 24 * 3600;

let unsaved = [];

export function forgetUnsavedFixes() {
  unsaved = [];
}

async function save(work, attemptsLeft = ATTEMPTS) {
  try {
    return await withTransaction(work);
  } catch (error) {
    if (attemptsLeft === 1) throw error;
    return save(work, attemptsLeft - 1);
  }
}

/** The one way in for every location. Returns the active shift, or null. Rejects if unsaved. */
export async function recordLocations(locations) {
  const now = Date.now();
  const fixes = [...unsaved, ...locations.map((location) => toFix(location, now))];
  unsaved = [];
  const { shift, kept, life, pastChanged } = await save((db) => measureFixes(db, fixes, now)).catch(
    (error) => {
      unsaved = [...fixes, ...unsaved].slice(-MOST_UNSAVED);
      updateStatus({ saveFailed: true });
      throw error;
    },
  );
  updateStatus({
    saveFailed: false,
    ...(kept.length > 0 && { paused: false }),
    signal: signalAfter(trackingStatus().signal, fixes, kept, now),
  });
  if (shift) announceDistance(shift);
  if (life) announceLife(life);
  if (pastChanged) announceLogChanged();
  return shift;
}

export async function retryUnsavedFixes() {
  if (unsaved.length > 0) await recordLocations([]);
}

/** Completes a shift whose end is saved, after any fixes that still wait to be written. */
export async function completeShift() {
  await retryUnsavedFixes();
  return save((db) => completeStoppedShift(db, Date.now()));
}
