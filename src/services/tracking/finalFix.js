import { isUsableFix } from '../../domain/meter';
import { SECOND } from '../../domain/time';
import { finalPointOf } from '../../domain/tracking/track';
import { gps } from '../location';
import { recordLocations } from './inbox';
import { watchTracking } from './status';

// Together they leave time to complete the shift within ten seconds of the tap.
const FINAL_FIX_WAIT = 9 * SECOND;
const WAIT_FOR_STRAGGLERS = 0.5 * SECOND;

/**
 * Waits until `deadline`, or until `begin(end)` ends it sooner. That may return a watcher. A
 * pocketed phone freezes its timers, so each delivery checks the deadline too.
 */
function waitUntil(deadline, begin) {
  let timer;
  let stopWatching;
  return new Promise((end) => {
    timer = setTimeout(end, deadline - Date.now());
    stopWatching = watchTracking({
      onStatus: () => Date.now() >= deadline && end(),
      ...begin?.(end),
    });
  }).finally(() => {
    clearTimeout(timer);
    stopWatching();
  });
}

/** Gives up where the phone has no usable fix. After an old one, the task may yet bring another. */
async function requestFinalFix(giveUp) {
  try {
    const { signs } = await recordLocations([await gps.finalLocation()]);
    if (!signs.every(isUsableFix)) giveUp();
  } catch {
    giveUp();
  }
}

/**
 * Waits for the first usable fix from any source, and for batches on their way. It never rejects.
 */
export async function collectLastFixes(ended) {
  const deadline = Date.now() + FINAL_FIX_WAIT;
  await waitUntil(deadline, (end) => {
    const onTrack = ({ track }) => finalPointOf(track) && end();
    onTrack(ended);
    requestFinalFix(end);
    return { onTrack };
  });
  await waitUntil(Math.min(Date.now(), deadline) + WAIT_FOR_STRAGGLERS);
}
