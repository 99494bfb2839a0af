// Screens ask for location through here. The answers reach them through the store.
export {
  canOpenLocationSettings,
  openLocationSettings,
  requestAlwaysAccess,
  requestForegroundAccess,
} from '../services/tracking/permissions';
