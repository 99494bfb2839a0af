import { withDb, withTransaction } from '../../db/connection';
import { getActiveShift, insertShift, updateShift } from '../../db/shifts';
import { getTrack } from '../../db/tracks';
import { canTrack } from '../../domain/gpsStatus';
import { newShift } from '../../domain/newShift';
import { isRunning, reasonToAskForEnd } from '../../domain/shiftTimes';
import { SECOND } from '../../domain/time';
import { oneAtATime, sleep, withTimeout } from '../../utils/async';
import { newId } from '../../utils/newId';
import { logEvent } from '../diagnostics';
import { gps } from '../location';
import { alignTracking, keepingGpsOn } from './alignment';
import { requestForegroundAccess } from './permissions';
import { completeShift, recordLocations } from './recorder';
import { announceLogChanged, FRESH_STATUS, trackingStatus, updateStatus } from './status';

// Together they leave time to complete the shift within ten seconds of the tap.
const FINAL_FIX_WAIT = 9 * SECOND;
const WAIT_FOR_STRAGGLERS = 0.5 * SECOND;

async function beginTracking() {
  updateStatus(FRESH_STATUS);
  await alignTracking({ restart: true });
  // Onboarding was skipped, or iOS's "Allow Once" has lapsed.
  if (trackingStatus().access === 'undetermined') await requestForegroundAccess();
}

/** Resolves as soon as the shift is saved: location never delays or fails a start. */
export const startShift = oneAtATime(async (client, settings) => {
  const shift = newShift({ id: newId(), client, settings, now: Date.now() });
  await withDb((db) => insertShift(db, shift));
  beginTracking();
  announceLogChanged();
  logEvent('shift_started', { withClient: Boolean(client) });
  return { ...shift, clientName: client?.name ?? null };
});

async function saveEnd(db, pickedEnd, now) {
  const shift = await getActiveShift(db);
  if (!shift || !isRunning(shift)) return { shiftId: shift?.id };
  const { life } = await getTrack(db, shift);
  const askForEnd = pickedEnd === undefined && reasonToAskForEnd(shift, life.aliveAt, now);
  if (askForEnd) return { askForEnd };
  const endAt = pickedEnd ?? Math.max(now, shift.startAt + 1);
  await updateShift(db, shift.id, { endAt, updatedAt: now });
  return { shiftId: shift.id, wantsFinalFix: pickedEnd === undefined };
}

async function collectLastFixes() {
  // Whatever fails here, the shift still ends. A fix that could not be written is tried again.
  await withTimeout(gps.finalLocation(), FINAL_FIX_WAIT)
    .then((location) => recordLocations([location]))
    .catch(() => {});
  await sleep(WAIT_FOR_STRAGGLERS);
}

/**
 * Ends the shift now, or at `pickedEnd`. The end is saved first, so a kill during the wait for the
 * final fix still ends it then. Returns `{ shiftId }`, or `{ askForEnd }` with the reason.
 */
export const stopShift = oneAtATime(async (pickedEnd) => {
  const now = Date.now();
  try {
    const { wantsFinalFix, ...outcome } = await keepingGpsOn(async () => {
      const saved = await withTransaction((db) => saveEnd(db, pickedEnd, now));
      if (saved.wantsFinalFix && canTrack(trackingStatus().access)) await collectLastFixes();
      return saved;
    });
    const shift = await completeShift();
    if (shift) logEvent('shift_stopped', { measured: shift.gpsKm > 0 });
    return outcome;
  } finally {
    announceLogChanged();
    alignTracking();
  }
});
