import { gps } from '../location';
import { receiveLocations } from './receiving';

export { alignTracking, withGpsOff } from './alignment';
export { forgetLog } from './memory';
export { canOpenLocationSettings, requestAccess } from './permissions';
export { resumeQuietShift } from './signsOfLife';
export { startShift } from './starting';
export { trackingStatus, watchTracking } from './status';
export { stopShift } from './stopping';
export { followAppState } from './upkeep';

// The entry file imports this one, so that the background task exists before any screen does.
gps.deliverTo(receiveLocations);
