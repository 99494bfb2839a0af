import { SECOND } from '../../domain/time';
import { coalesced } from '../../utils/async';
import { wantsGps } from './alignment';
import { recordLocations } from './inbox';
import { memory } from './memory';
import { finishPendingWork } from './upkeep';

/** iOS lets the task run on after "Always" is withdrawn, so the task checks for itself. */
const RECHECK_ACCESS_EVERY = 30 * SECOND;

// Periods are counted by stored times, since Android may start a new runtime for each fix.
const periodOf = ({ life }) => Math.floor(life.lastFixAt / RECHECK_ACCESS_EVERY);

const needsAligning = ({ active, now, saved }) =>
  !wantsGps(active, now) || (saved && periodOf(saved.track) !== periodOf(active.stored));

// Deliveries that were saved together share an outcome, and need this once.
const finishPendingOnce = coalesced(finishPendingWork);

/** Takes what the task or the watch delivers. It needs no screen and no store. */
export async function receiveLocations(locations) {
  if (locations.length > 0 && memory.started) memory.started.heardAt = Date.now();
  // Where the write fails, the inbox keeps the fixes for later and flags the failure.
  const outcome = await recordLocations(locations).catch(() => null);
  if (outcome && (needsAligning(outcome) || memory.unsavedStop)) await finishPendingOnce();
}
