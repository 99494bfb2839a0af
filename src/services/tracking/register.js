import { gps } from '../location';
import { receiveLocations } from './alignment';

// Imported by the entry file, so that the background task exists before any screen does.
gps.deliverTo(receiveLocations);
