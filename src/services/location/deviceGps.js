import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { askedForAlways, askedToNotify } from '../../db/flags';
import { strings } from '../../i18n/strings';

/** The phone keeps this name across updates, and drops a task whose name it cannot find. */
const TASK = 'shift-distance';

const isAndroid = Platform.OS === 'android';

// With a distance filter, a lack of fixes could mean either "still" or "no signal".
const FIX_OPTIONS = isAndroid
  ? {
      accuracy: Location.Accuracy.High,
      timeInterval: 5000,
      distanceInterval: 0,
      // Otherwise Android opens a dialog, and waits for it, whenever network location is off.
      mayShowUserSettingsDialog: false,
    }
  : { accuracy: Location.Accuracy.Highest };

const TASK_OPTIONS = isAndroid
  ? {
      ...FIX_OPTIONS,
      // Each background batch is a scheduled job, and Android rations those.
      deferredUpdatesInterval: 15000,
      foregroundService: {
        notificationTitle: strings.gps.notificationTitle,
        notificationBody: strings.gps.notificationBody,
        killServiceOnDestroy: false,
      },
    }
  : {
      ...FIX_OPTIONS,
      // iOS pauses during a long visit by default, and nothing would resume it.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    };

let onLocations;
let watch = null;

export const gps = {
  /** Must run as the bundle loads: the phone may start it only to deliver fixes. */
  deliverTo(listener) {
    onLocations = listener;
    TaskManager.defineTask(TASK, ({ data }) => listener(data?.locations ?? []));
  },

  /** One of always, foreground, approximate, off, denied and undetermined. */
  async readAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { granted, status, canAskAgain, android, ios } =
      await Location.getForegroundPermissionsAsync();
    // Android reports a lapsed "Only this time" as a denial that can be asked about again.
    const mayAsk = status === 'undetermined' || (isAndroid && canAskAgain);
    if (!granted) return mayAsk ? 'undetermined' : 'denied';
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
  },

  requestForeground: () => Location.requestForegroundPermissionsAsync(),

  async requestAlways() {
    // iOS shows this prompt once, but after a relaunch claims that it could show it again.
    if (await askedForAlways.isSet()) return Linking.openSettings();
    await askedForAlways.set();
    await Location.requestBackgroundPermissionsAsync();
  },

  /** From Android 13 the task's notification is hidden without this. Tracking never waits for it. */
  async requestNotification() {
    if (!isAndroid || Platform.Version < 33 || (await askedToNotify.isSet())) return;
    await askedToNotify.set();
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  },

  openSettings: (access) =>
    isAndroid && access === 'off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  /** Starting again without a stop is what revives a task that has gone silent. */
  startBackground: () => Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS),

  /**
   * For a phone that was locked before the start could be sent. Android then refuses the foreground
   * service, and gives a task without one only a few fixes an hour. Resolves to whether it did so.
   */
  async startUnseen() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) return false;
    const { foregroundService, deferredUpdatesInterval, ...options } = TASK_OPTIONS;
    await Location.startLocationUpdatesAsync(TASK, options);
    return isAndroid;
  },

  // Rejects where nothing was started.
  stopBackground: () => Location.stopLocationUpdatesAsync(TASK).catch(() => {}),

  startWatch() {
    gps.stopWatch();
    watch = Location.watchPositionAsync(FIX_OPTIONS, (location) => onLocations([location]));
    return watch;
  },

  stopWatch() {
    // A watch that is still starting is removed once it has.
    watch?.then((subscription) => subscription.remove()).catch(() => {});
    watch = null;
  },

  // On Android the interval is also the age that the fix may have.
  finalLocation: () => Location.getCurrentPositionAsync({ ...FIX_OPTIONS, timeInterval: 0 }),
};
