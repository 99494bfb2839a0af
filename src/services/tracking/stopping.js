// Stop, from the worker's confirmation to a completed shift.
import { withTransaction } from '../../db/connection';
import { refusedStop } from '../../db/flags';
import { freeReserve } from '../../db/reserve';
import { canTrack } from '../../domain/tracking/plan';
import { FINAL_FIX_WINDOW } from '../../domain/tracking/track';
import { oneAtATime, withRetries } from '../../utils/async';
import { logEvent } from '../diagnostics';
import { alignTracking } from './alignment';
import { saveCompletion, saveEnd } from './completion';
import { collectLastFixes } from './finalFix';
import { saveWaitingFixes } from './inbox';
import { memory } from './memory';
import { announceLogChanged, announceTrack, trackingStatus, updateStatus } from './status';

const wantsFinalFix = ({ pickedEnd }, { shift, track }) =>
  pickedEnd === undefined &&
  !memory.unsavedStop &&
  track.stoppedAt - shift.endAt < FINAL_FIX_WINDOW &&
  canTrack(trackingStatus().access);

/** The end is saved first, so a kill during the wait for the final fix still ends the shift then. */
async function endShift(stop) {
  const ended = await withTransaction((db) => saveEnd(db, stop));
  updateStatus({ unsavedEnd: null });
  if (ended) announceTrack(ended);
  if (ended?.askForEnd) return { askForEnd: ended.askForEnd };

  if (ended && wantsFinalFix(stop, ended)) await collectLastFixes(ended);
  await saveWaitingFixes();
  const completed = await withRetries(() => withTransaction(saveCompletion));
  if (completed) logEvent('shift_stopped', { measured: completed.shift.gpsKm > 0 });
  announceLogChanged();
  return { isSaved: true };
}

/** Can be run again after a failure or a kill at any step. Resolves as `stopShift` does. */
export const carryOutStop = oneAtATime(async (stop) => {
  memory.awaitsFinalFix = true;
  try {
    const outcome = await endShift(stop).catch(async () => {
      memory.unsavedStop = stop;
      await freeReserve('stop');
      return endShift(stop);
    });
    if (memory.unsavedStop) await refusedStop.clear().catch(() => {});
    memory.unsavedStop = null;
    return outcome;
  } catch {
    await refusedStop.set(JSON.stringify(stop)).catch(() => {});
    updateStatus({ unsavedEnd: stop.pickedEnd ?? stop.at });
    return { isSaved: false };
  } finally {
    memory.awaitsFinalFix = false;
    await alignTracking();
  }
});

/**
 * Ends the shift now, or at `pickedEnd`, unless an earlier Stop of it is still unsaved. Resolves to
 * `{ isSaved }`, or to `{ askForEnd }` with the reason.
 */
export const stopShift = (shiftId, pickedEnd) =>
  carryOutStop(
    memory.unsavedStop?.shiftId === shiftId
      ? memory.unsavedStop
      : { shiftId, at: Date.now(), pickedEnd },
  );

/** Takes up a Stop that an earlier runtime could not save. */
export async function recallStop() {
  if (memory.hasRecalledStop) return;
  const stop = JSON.parse(await refusedStop.read());
  Object.assign(memory, { unsavedStop: memory.unsavedStop ?? stop, hasRecalledStop: true });
}
