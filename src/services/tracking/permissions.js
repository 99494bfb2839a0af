import { gps } from '../location';
import { alignTracking } from './alignment';
import { refreshAccess } from './gpsSwitch';
import { trackingStatus } from './status';

const PROMPTS = {
  foreground: () => gps.requestForeground(),
  always: () => gps.requestAlways(),
  settings: () => gps.openSettings(trackingStatus().access),
};

export const canOpenLocationSettings = gps.openSettings !== null;

/** Returns the access there is afterwards. A prompt that fails counts as an answer of no. */
export async function requestAccess(prompt) {
  await PROMPTS[prompt]().catch(() => {});
  alignTracking({ restart: true });
  return refreshAccess().catch(() => 'denied');
}
