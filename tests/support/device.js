// A phone that runs the app with no screens. `phone.js` adds those, and says how to use both.
import * as ReactNative from 'react-native';

import { createDatabase } from './database';
import { createFiles } from './files';
import { createLocation } from './location';
import { writeLog } from './logs';

/** Monday 12 October 2026, 09:00 in Sydney. */
export const MONDAY_9AM = Date.UTC(2026, 9, 11, 22);

/** A longer wait skips ahead, and runs the timers only for this last part. */
const TIMERS_RUN_FOR = 20_000;

/** Off screen a phone sleeps for this share of the time, and its uptime stands still meanwhile. */
const ASLEEP = 0.9;

const ACCESS = {
  always: { permission: 'always' },
  foreground: { permission: 'foreground' },
  denied: { permission: 'denied' },
  undetermined: { permission: 'undetermined' },
  approximate: { permission: 'always', precise: false },
  off: { permission: 'always', switchedOn: false },
};

let emptyLog;
beforeAll(async () => {
  emptyLog = await writeLog(global.SqlJs);
});

const never = () => new Promise(() => {});
const promisesSettled = () => new Promise((resolve) => setImmediate(resolve));

export function createDevice({
  os = ReactNative.Platform.OS,
  access = 'always',
  onboarded = true,
  now = MONDAY_9AM,
  databaseBytes = onboarded ? emptyLog : undefined,
  locale,
  standIns,
  act = (work) => work(),
} = {}) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  let runtime = null;
  let appState = 'background';
  let heldJobs = null;
  let notUptime = now;
  performance.now = () => Date.now() - notUptime;

  function skipTo(time) {
    if (time <= Date.now()) return;
    if (appState === 'background') notUptime += ASLEEP * (time - Date.now());
    jest.setSystemTime(time);
  }

  const gps = createLocation(os, () => appState !== 'background');
  const files = createFiles(os);
  const database = createDatabase(files, databaseBytes, () => phone.kill());
  const storage = new Map(onboarded ? [['shift-log.db/onboarded', 'yes']] : []);

  const run = async (work) => {
    await act(async () => {
      await work?.();
      await promisesSettled();
    });
  };

  function nativeModules(own) {
    const whileAlive = (calls) =>
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [
          name,
          async (...args) => (runtime === own ? call(...args) : never()),
        ]),
      );
    const reactNative = {
      Platform: { OS: os, Version: os === 'ios' ? '26.0' : 36 },
      AppState: {
        get currentState() {
          return appState;
        },
        addEventListener(_, listener) {
          own.appStateListeners.add(listener);
          return { remove: () => own.appStateListeners.delete(listener) };
        },
      },
      Linking: whileAlive({
        openSettings: () => phone.settingsOpened.push('app'),
        sendIntent: (action) => phone.settingsOpened.push(action),
      }),
      PermissionsAndroid: {
        PERMISSIONS: { POST_NOTIFICATIONS: 'notifications' },
        ...whileAlive({ request: (permission) => gps.prompts.push(permission) && 'denied' }),
      },
      Keyboard: { dismiss: () => (phone.keyboard.isOpen = false) },
      AccessibilityInfo: {
        ...ReactNative.AccessibilityInfo,
        isReduceMotionEnabled: async () => phone.reducesMotion,
        sendAccessibilityEvent: (view) => (phone.readerFocus = view.props.children),
        announceForAccessibility: (text) => phone.announced.push(text),
      },
    };
    return {
      'react-native': Object.setPrototypeOf(reactNative, ReactNative),
      expo: {
        registerRootComponent: (App) => Object.assign(own, { App }),
        requireOptionalNativeModule: (name) => phone.nativeModules[name] ?? null,
      },
      'expo-font': { useFonts: () => [true, null] },
      'expo-localization': {
        getLocales: () => [phone.locale],
        getCalendars: () => [phone.locale],
      },
      'expo-location': gps.moduleFor(whileAlive),
      'expo-splash-screen': { preventAutoHideAsync: async () => {}, hide() {} },
      'expo-sqlite': database.moduleFor(whileAlive),
      'expo-task-manager': { defineTask: (name, task) => own.tasks.set(name, task) },
      '@react-native-async-storage/async-storage': whileAlive({
        getItem: (key) => storage.get(key) ?? null,
        setItem: (key, value) => void storage.set(key, value),
        removeItem: (key) => void storage.delete(key),
      }),
      'expo-haptics': {
        ImpactFeedbackStyle: { Light: 'light' },
        AndroidHaptics: { Virtual_Key: 'light' },
        ...whileAlive({
          impactAsync: (style) => os === 'ios' && phone.felt.push(style),
          performAndroidHapticsAsync: (kind) => os === 'android' && phone.felt.push(kind),
        }),
      },
      ...files.modulesFor((name, change) => {
        if (runtime === own) database.execute(name, change);
      }),
      ...standIns,
    };
  }

  function sendToTask(event) {
    if (heldJobs) return heldJobs.push(event);
    if (!runtime && gps.wakesWithoutJs) return gps.backlog.push(event);
    if (!runtime) phone.startRuntime();
    const task = runtime.tasks.get(gps.taskName);
    // Expo unregisters a task that the bundle has not defined.
    if (task) task(event);
    else Object.assign(gps, { task: null, subscribed: false });
  }

  const sendFixes = (fixes) =>
    sendToTask({ data: { locations: fixes.map(gps.locationOf) }, error: null });

  async function passTime(ms) {
    // Timers are frozen off screen.
    const running = appState === 'background' ? 0 : Math.min(ms, TIMERS_RUN_FOR);
    skipTo(Date.now() + ms - running);
    if (running > 0) await jest.advanceTimersByTimeAsync(running);
  }

  function changeAppState(state) {
    appState = state;
    [...(runtime?.appStateListeners ?? [])].forEach((listener) => listener(state));
  }

  const phone = {
    os,
    gps,
    database,
    storage,
    files,
    /** What a screen reader was told, and the haptic taps that were felt. */
    announced: [],
    felt: [],
    keyboard: { isOpen: false },
    reducesMotion: false,
    countListeners: () => runtime.appStateListeners.size,
    nativeModules: {},
    settingsOpened: [],
    locale: {
      languageTag: 'en-AU',
      regionCode: 'AU',
      currencyCode: 'AUD',
      decimalSeparator: '.',
      uses24hourClock: true,
      /** `Date` does not follow a change to this, as on a phone. */
      timeZone: 'Australia/Sydney',
      ...locale,
    },
    /** What a new runtime evaluates. */
    entryFile: 'index.js',

    run,
    isRunning: () => runtime !== null,
    require: (file) => require(`../../${file}`),
    shifts: () => database.query('SELECT * FROM shifts ORDER BY createdAt, startAt'),

    /** Evaluates the entry file in a fresh runtime, and returns the root component. */
    startRuntime({ onScreen = false } = {}) {
      if (runtime) phone.kill();
      runtime = { tasks: new Map(), appStateListeners: new Set() };
      appState = onScreen ? 'active' : 'background';
      global.reloadApp(nativeModules(runtime));
      phone.require(phone.entryFile);
      gps.backlog.splice(0).forEach(sendToTask);
      return runtime.App;
    },

    /** Android ends a headless runtime between batches, while the process lives on. */
    endRuntime() {
      runtime = null;
      appState = 'background';
      // Clearing the timers also rewinds the clock.
      const time = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(time);
      database.disconnect();
    },
    /** The system ends the process. A registered task can still wake it. */
    kill() {
      phone.endRuntime();
      gps.endProcess();
    },
    /** Nothing more arrives until the app starts its task again. */
    forceQuit() {
      phone.kill();
      gps.subscribed = false;
    },
    /** At worst the same as a force-quit, with the phone off for a minute. */
    reboot() {
      phone.forceQuit();
      skipTo(Date.now() + 60_000);
    },

    background: () => run(() => changeAppState('background')),
    foreground: () =>
      run(() => {
        changeAppState('active');
        const deferred = gps.takeDeferred();
        if (deferred.length > 0) sendFixes(deferred);
      }),
    setAppState: (state) => run(() => changeAppState(state)),

    /** From now on nothing can be written, except into the room that a deleted file leaves. */
    fillStorage() {
      files.room = 0;
    },
    freeStorage() {
      files.room = Infinity;
    },

    setAccess(name) {
      Object.assign(gps, { precise: true, switchedOn: true, ...ACCESS[name] });
    },
    /** The worker changes the date or the time. No time passes. */
    setClock(time) {
      notUptime += time - Date.now();
      jest.setSystemTime(time);
    },
    /** The phone sleeps so deeply that its uptime stops altogether, and nothing runs or arrives. */
    sleep: (ms) => phone.setClock(Date.now() + ms),
    /** Time passes, and no timer runs. */
    skipTo,
    pass: (ms) => run(() => passTime(ms)),

    /** The receiver gets each fix at its time, and passes it on if the app has asked for it. */
    travel: (fixes, { afterBatch } = {}) =>
      run(async () => {
        for (const fix of fixes) {
          skipTo(fix.t);
          const batch = gps.receive(fix);
          if (batch.length > 0) sendFixes(batch);
          await promisesSettled();
          if (batch.length > 0) afterBatch?.();
        }
        if (appState !== 'background') await jest.advanceTimersByTimeAsync(1000);
      }),
    /** Hands the task one batch now, whatever its times and whether or not it is still wanted. */
    deliver: (fixes) => run(() => sendFixes(fixes)),
    /** iOS hands a backlog over as one event for each fix, without waiting for the task. */
    deliverEach: (fixes) =>
      run(async () => {
        for (const fix of fixes) await sendFixes([fix]);
      }),
    /** Android holds the task's jobs back until `runHeldJobs`, which runs them one by one. */
    holdJobs() {
      heldJobs ??= [];
    },
    async runHeldJobs({ afterJob } = {}) {
      const jobs = heldJobs ?? [];
      heldJobs = null;
      for (const job of jobs) {
        await run(() => void sendToTask(job));
        afterJob?.();
      }
    },
    deliverError: () => run(() => sendToTask({ data: {}, error: { code: 0 } })),

    dispose() {
      phone.kill();
      database.close();
      expect(database.crashes).toBe(0);
    },
  };
  phone.setAccess(access);
  return phone;
}
