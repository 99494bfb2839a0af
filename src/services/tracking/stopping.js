import { isUsableFix } from '../../domain/meter';
import { SECOND } from '../../domain/time';
import { canTrack } from '../../domain/tracking/plan';
import { FINAL_FIX_WINDOW, finalPointOf } from '../../domain/tracking/track';
import { oneAtATime, sleep, withTimeout } from '../../utils/async';
import { gps } from '../location';
import { alignTracking, keepingGpsOn } from './alignment';
import { oweStop, saveOwedStop } from './completion';
import { recordLocations } from './inbox';
import { trackingStatus, watchTracking } from './status';

// Together they leave time to complete the shift within ten seconds of the tap.
const FINAL_FIX_WAIT = 9 * SECOND;
const WAIT_FOR_STRAGGLERS = 0.5 * SECOND;

/** Gives up where the phone has no usable fix. After a stale one, the task may yet bring another. */
async function requestFinalFix(giveUp) {
  try {
    const location = await gps.finalLocation();
    const { signs } = await recordLocations([location]);
    if (!signs.every(isUsableFix)) giveUp();
  } catch {
    giveUp();
  }
}

/** Waits for the first usable fix from any source. Whatever fails here, the shift still ends. */
async function collectLastFixes() {
  let stopWatching;
  const answered = new Promise((resolve) => {
    stopWatching = watchTracking({ onTrack: ({ track }) => finalPointOf(track) && resolve() });
    requestFinalFix(resolve);
  });
  await withTimeout(answered, FINAL_FIX_WAIT).catch(() => {});
  stopWatching();
  await sleep(WAIT_FOR_STRAGGLERS);
}

async function saveEndAndLastFixes(pickedEnd) {
  const { live, askForEnd } = await saveOwedStop();
  const endsNow = live && !askForEnd && live.track.stoppedAt - live.shift.endAt < FINAL_FIX_WINDOW;
  if (endsNow && pickedEnd === undefined && canTrack(trackingStatus().access)) {
    await collectLastFixes();
  }
  return askForEnd;
}

/**
 * Ends the shift now, or at `pickedEnd`. The end is saved first, so a kill during the wait for the
 * final fix still ends it then. Returns `{ isSaved }`, or `{ askForEnd }` with the reason. An end
 * that cannot be saved is kept, and every alignment tries it again.
 */
export const stopShift = oneAtATime(async (shiftId, pickedEnd) => {
  oweStop({ shiftId, at: Date.now(), pickedEnd });
  const askForEnd = await keepingGpsOn(() => saveEndAndLastFixes(pickedEnd)).catch(() => null);
  await alignTracking();
  return askForEnd ? { askForEnd } : { isSaved: trackingStatus().unsavedEnd === null };
});
