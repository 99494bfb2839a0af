import { gps } from '../location';
import { alignTracking, refreshAccess } from './alignment';
import { trackingStatus } from './status';

export const canOpenLocationSettings = gps.openSettings !== null;

/** Returns the access there is afterwards. A prompt that fails counts as an answer of no. */
async function after(prompt) {
  await prompt().catch(() => {});
  alignTracking({ restart: true });
  return refreshAccess().catch(() => 'denied');
}

export const requestForegroundAccess = () => after(gps.requestForeground);

export const requestAlwaysAccess = () => after(gps.requestAlways);

export const openLocationSettings = () => after(() => gps.openSettings(trackingStatus().access));
