// expo-location and expo-task-manager as SDK 57's native source behaves. Nothing here has been
// compared with a phone.

const Accuracy = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
const IOS_PAUSES_AFTER = 10 * 60_000;

/** The time between background fixes without a foreground service. */
const ANDROID_RATION = 15 * 60_000;

const never = () => new Promise(() => {});
const refusal = (code) => Object.assign(new Error(code), { code });

const toLocation = ({ t, lat, lon, accuracy }, os) => ({
  timestamp: os === 'ios' ? t + 0.25 : t,
  coords: { latitude: lat, longitude: lon, accuracy, speed: os === 'ios' ? -1 : 0, heading: 0 },
});

/** The phone's location system. It outlives the app's runtimes. */
export function createLocation(os, isOnScreen) {
  const isAndroid = os === 'android';
  let newestSent = 0;
  let lastSentAt = 0;
  let stillSince = null;
  let deferred = [];
  let lastTaskFix = null;

  const isGranted = () => gps.permission === 'foreground' || gps.permission === 'always';

  const canAskAgain = () => gps.permission === 'undetermined' || (isAndroid && gps.hasLapsed);

  const foregroundAnswer = () => ({
    granted: isGranted(),
    status: isGranted() ? 'granted' : gps.permission,
    canAskAgain: canAskAgain(),
    ...(isAndroid
      ? { android: { accuracy: isGranted() ? (gps.precise ? 'fine' : 'coarse') : 'none' } }
      : { ios: { accuracy: gps.precise ? 'full' : 'reduced' } }),
  });
  const backgroundAnswer = () => ({ granted: gps.permission === 'always' });

  function checkStart() {
    if (!isGranted()) throw refusal('ERR_LOCATION_UNAUTHORIZED');
    if (!isAndroid && !gps.switchedOn) throw refusal('ERR_LOCATION_SERVICES_DISABLED');
    if (gps.refusedStarts-- > 0) throw refusal('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
  }

  function pausesAt(fix) {
    if (isAndroid || gps.task.pausesUpdatesAutomatically === false) return false;
    const hasMoved =
      !stillSince || Math.hypot(fix.lat - stillSince.lat, fix.lon - stillSince.lon) > 1e-3;
    if (hasMoved) stillSince = fix;
    return fix.t - stillSince.t > IOS_PAUSES_AFTER;
  }

  const gps = {
    /** One of undetermined, denied, foreground and always. */
    permission: 'always',
    /** Android's "Only this time" has run out. It reads as denied. */
    hasLapsed: false,
    precise: true,
    switchedOn: true,
    /** What the worker says to each prompt, and the prompts shown so far. */
    allows: { foreground: true, always: true },
    prompts: [],
    /** The registered task's options, or null. It gets fixes only while `subscribed`. */
    task: null,
    taskName: null,
    subscribed: false,
    watches: new Set(),
    /** Starts resolve and deliver nothing. */
    startsSilently: false,
    /** How many of the next starts reject. */
    refusedStarts: 0,
    /** Android knows that the app has left the screen before the app does. */
    seemsOffScreen: false,
    /** The names of calls that never return. */
    hangs: new Set(),
    /** The fix that a request for the position gets. Null rejects. */
    here: null,
    finalFixRequests: 0,
    /** Answers that request with the last fix as it was, however old. */
    givesStaleFix: false,
    /** iOS has woken the app with no JavaScript. Its events wait in the `backlog` for a launch. */
    wakesWithoutJs: false,
    backlog: [],
    /** How far the phone's clock is ahead of the time on its fixes. */
    clockAhead: 0,

    locationOf: (fix) => toLocation({ ...fix, t: fix.t - gps.clockAhead }, os),

    isOn: () => gps.task !== null || gps.watches.size > 0,

    /** Takes a fix from the receiver, and returns the batch that is due for the task. */
    receive(truth) {
      if (!isGranted() || !gps.switchedOn) return [];
      const fix = gps.precise ? truth : { ...truth, accuracy: 3000 };
      gps.here = fix;
      if (isOnScreen()) gps.watches.forEach((watch) => watch(gps.locationOf(fix)));
      if (gps.subscribed && pausesAt(fix)) gps.subscribed = false;
      if (!gps.subscribed || (isAndroid && fix.t <= newestSent)) return [];
      const isRationed = isAndroid && !isOnScreen() && !gps.task.foregroundService;
      if (isRationed && fix.t - newestSent < ANDROID_RATION) return [];
      newestSent = fix.t;
      lastTaskFix = fix;
      deferred.push(fix);
      const wait = isOnScreen() ? 0 : (gps.task.deferredUpdatesInterval ?? 0);
      if (isAndroid && fix.t - lastSentAt < wait) return [];
      lastSentAt = fix.t;
      return gps.takeDeferred();
    },

    takeDeferred: () => deferred.splice(0),

    endProcess() {
      deferred = [];
      newestSent = 0;
      lastSentAt = 0;
      gps.watches.clear();
      // Android restores a task without its interval or its batching.
      if (isAndroid && gps.task)
        gps.task = { ...gps.task, timeInterval: undefined, deferredUpdatesInterval: 0 };
    },

    moduleFor(whileAlive) {
      const calls = {
        hasServicesEnabledAsync: () => gps.switchedOn,
        getForegroundPermissionsAsync: foregroundAnswer,
        getBackgroundPermissionsAsync: backgroundAnswer,
        requestForegroundPermissionsAsync() {
          if (canAskAgain()) {
            gps.hasLapsed = false;
            gps.prompts.push('foreground');
            gps.permission = gps.allows.foreground ? 'foreground' : 'denied';
          }
          return foregroundAnswer();
        },
        requestBackgroundPermissionsAsync() {
          if (gps.permission === 'foreground' && !gps.prompts.includes('always')) {
            gps.prompts.push('always');
            if (gps.allows.always) gps.permission = 'always';
          }
          return backgroundAnswer();
        },
        startLocationUpdatesAsync(taskName, task) {
          checkStart();
          if (task.foregroundService && (gps.seemsOffScreen || !isOnScreen())) {
            throw refusal('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
          }
          Object.assign(gps, { taskName, task, subscribed: gps.switchedOn && !gps.startsSilently });
        },
        hasStartedLocationUpdatesAsync: () => gps.task !== null,
        stopLocationUpdatesAsync() {
          if (!gps.task) throw refusal('E_TASK_NOT_FOUND');
          Object.assign(gps, { task: null, subscribed: false });
          deferred = [];
        },
        watchPositionAsync(_, listener) {
          checkStart();
          const watch = gps.startsSilently ? () => {} : (location) => listener(location);
          gps.watches.add(watch);
          return { remove: () => gps.watches.delete(watch) };
        },
        getCurrentPositionAsync({ timeInterval }) {
          gps.finalFixRequests += 1;
          if (!gps.here || !isGranted()) throw refusal('ERR_CURRENT_LOCATION_IS_UNAVAILABLE');
          const cached = isAndroid && Date.now() - lastTaskFix?.t < timeInterval && lastTaskFix;
          const stale = gps.givesStaleFix ? gps.here : cached;
          return gps.locationOf(stale || { ...gps.here, t: Date.now() });
        },
      };
      const orHanging = Object.entries(calls).map(([name, call]) => [
        name,
        (...args) => (gps.hangs.has(name) ? never() : call(...args)),
      ]);
      return { Accuracy, ...whileAlive(Object.fromEntries(orHanging)) };
    },
  };
  return gps;
}
