import { withDb } from '../../db/connection';
import { keepReserves } from '../../db/reserve';
import { insertShift } from '../../db/shifts';
import { newShift } from '../../domain/newShift';
import { oneAtATime } from '../../utils/async';
import { newId } from '../../utils/newId';
import { phoneZone } from '../../utils/phoneZone';
import { logEvent } from '../diagnostics';
import { alignTracking } from './alignment';
import { forgetShift } from './memory';
import { requestAccess } from './permissions';
import { announceLogChanged, trackingStatus } from './status';

async function beginTracking() {
  forgetShift();
  await alignTracking({ restart: true });
  keepReserves().catch(() => {});
  // Onboarding was skipped, or a permission given for one time has lapsed.
  if (trackingStatus().access === 'undetermined') await requestAccess('foreground');
}

/** Resolves as soon as the shift is saved: location never delays or fails a start. */
export const startShift = oneAtATime(async (client, settings) => {
  const shift = newShift({ id: newId(), client, settings, now: Date.now(), zone: phoneZone() });
  await withDb((db) => insertShift(db, shift));
  beginTracking();
  announceLogChanged();
  logEvent('shift_started', { withClient: Boolean(client) });
  return { ...shift, clientName: client?.name ?? null };
});
