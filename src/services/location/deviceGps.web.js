// The browser's own API: expo-location's web watch goes deaf once the browser's watch ids and its
// own drift apart. There is no background task, so one watch runs for the whole shift.

const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const ACCESS = { granted: 'always', denied: 'denied', prompt: 'undetermined' };

let onLocations;
let watchId = null;
// Some browsers still report "prompt" after the worker has allowed location for this visit.
let allowedThisVisit = false;

const currentLocation = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, OPTIONS),
  );

function stop() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

export const gps = {
  deliverTo(listener) {
    onLocations = listener;
  },

  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && allowedThisVisit ? 'always' : ACCESS[state];
  },

  async requestForeground() {
    if ((await gps.readAccess()) !== 'undetermined') return;
    await currentLocation();
    allowedThisVisit = true;
  },

  /** A page cannot open the browser's settings. */
  openSettings: null,

  startBackground() {
    stop();
    watchId = navigator.geolocation.watchPosition((place) => onLocations([place]), null, OPTIONS);
  },

  startUnseen() {
    if (watchId === null) gps.startBackground();
  },

  stopBackground: stop,

  stopWatch() {},

  finalLocation() {
    // A fresh position can hang for as long as a watch runs.
    stop();
    return currentLocation();
  },
};
