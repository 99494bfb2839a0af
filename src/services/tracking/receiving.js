import { SECOND } from '../../domain/time';
import { alignTracking, wantsGps } from './alignment';
import { noteHeard } from './gpsSwitch';
import { recordLocations } from './inbox';
import { trackingStatus } from './status';

/** iOS lets the task run on after "Always" is withdrawn, so the task checks for itself. */
const RECHECK_ACCESS_EVERY = 30 * SECOND;

// By the stored times, since Android may start a new runtime for each fix.
const periodOf = (time) => Math.floor(time / RECHECK_ACCESS_EVERY);

const needsAligning = ({ shift, now, saved, heardBefore }) =>
  !wantsGps(shift, now) ||
  (saved && periodOf(saved.track.life.lastFixAt) !== periodOf(heardBefore));

let lastChecked = null;

/** Takes what the task or the watch delivers. It needs no screen and no store. */
export async function receiveLocations(locations) {
  if (locations.length > 0) noteHeard();
  // Where the write fails, the inbox keeps the fixes for later and flags the failure.
  const outcome = await recordLocations(locations).catch(() => null);
  // Deliveries that were saved together share an outcome, and need one alignment.
  if (!outcome || outcome === lastChecked) return;
  lastChecked = outcome;
  if (needsAligning(outcome) || trackingStatus().unsavedEnd !== null) await alignTracking();
}
