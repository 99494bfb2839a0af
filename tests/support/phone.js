// Runs the real app on a fake phone, over real SQLite and a fake clock (Monday 12 Oct 2026, 09:00).
//
//   const phone = await openApp({ os: 'android', access: 'foreground', onboarded: false });
//   await phone.tap('Start shift');           by accessible name, else by text; the topmost match
//   await phone.type('Km', '15');
//   await phone.pick('End time', '12:30');    or ('End date', '2026-10-13')
//   await phone.pass(2 * MINUTE);             runs timers too; every helper awaits the app's work
//   await phone.travel(trace({ startAt: Date.now() }).drive(5000).fixes);
//   phone.forceQuit(); await phone.launch();  also kill, reboot, background, foreground
//
// Query with the testing library's `screen`. `createPhone` takes the same options and launches
// nothing; `phone.startRuntime()` then evaluates the entry file with no screen mounted.
// More options: now, databaseBytes, locale ({ currencyCode, timeZone }), standIns.
// phone.database: query, bytes, failAt, killAt, failWrites, clearFaults. phone.shifts(): the rows.
// phone.gps: see location.js. phone.files: see files.js. phone.run(work): any action.
// phone.announced, phone.felt, phone.keyboard and phone.back() are its screen reader, haptics and keys.
// Each launch has its own modules: reach them with phone.require('src/services/diagnostics').
import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text, TextInput, View } from 'react-native';

import { createDevice } from './device';

export { MONDAY_9AM } from './device';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Navigation reads this, and React Native's own getter prints a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: require('react-native/Libraries/Interaction/InteractionManager').default,
});

// With an empty cache these take many seconds to compile, which would count against the time limit
// of whichever test launched the app first.
require('@react-navigation/bottom-tabs');
require('@react-navigation/stack');
require('@reduxjs/toolkit');
require('react-native-paper');

/** Long enough for a screen or a dialog to finish moving. */
const TRANSITION = 700;

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.dispose()));

const Icon = ({ name }) => <Text aria-hidden>{name}</Text>;
const Wheel = (props) => <View testID="picker-wheel" {...props} />;

function topmost(name) {
  const labelled = screen.queryAllByLabelText(name);
  return (labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1);
}

/** Does what a native picker does in its `timeZoneName`. Only UTC is modelled. */
function withPart({ value, timeZoneName }, text) {
  expect(timeZoneName).toBe('UTC');
  const date = new Date(value);
  const [first, second, third] = text.split(/[-:]/).map(Number);
  if (text.includes(':')) date.setUTCHours(first, second);
  else date.setUTCFullYear(first, second - 1, third);
  return date;
}

const backHandlers = [];
BackHandler.addEventListener = (_, handler) => {
  backHandlers.push(handler);
  return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
};

export function createPhone(options = {}) {
  let androidPicker = null;
  let mounted = null;
  let App = null;
  const phone = createDevice({
    ...options,
    act,
    standIns: {
      'react-native-screens': { enableScreens() {} },
      '@expo/vector-icons/MaterialCommunityIcons': Icon,
      '@react-native-community/datetimepicker': {
        __esModule: true,
        default: Wheel,
        DateTimePickerAndroid: { open: (props) => (androidPicker = props) },
      },
      ...options.standIns,
    },
  });
  phones.push(phone);
  const { endRuntime } = phone;

  return Object.assign(phone, {
    endRuntime() {
      mounted?.unmount();
      mounted = null;
      endRuntime();
    },

    /** Starts a fresh runtime and mounts the app. iOS can do that with `onScreen: false`. */
    async launch({ onScreen = true } = {}) {
      App = phone.startRuntime({ onScreen });
      await phone.mount();
    },

    /** Android can destroy the screens, and mount them again over the same runtime. */
    unmount: () => phone.run(() => mounted.unmount()),
    async remount() {
      await phone.unmount();
      await phone.mount();
    },
    async mount() {
      mounted = render(<App />);
      await phone.run();
      await phone.run();
    },

    /** `wait` is the time that passes afterwards. */
    async tap(name, { wait = TRANSITION } = {}) {
      await phone.run(() => void fireEvent.press(topmost(name)));
      await phone.pass(wait);
    },

    /** Android's Back. */
    back: () => phone.run(() => backHandlers.findLast((handler) => handler())),

    /** Leaves the keyboard open, as a tap on a button does. */
    async type(label, text) {
      phone.keyboard.isOpen = true;
      const field = screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
      await phone.run(() => fireEvent.changeText(field, text));
      await phone.run(() => fireEvent(field, 'blur'));
    },

    /** Presses keys in a field that the app focused. On iOS, only a call to `focus` selects its text. */
    pressKeys(label, keys) {
      const field = screen
        .UNSAFE_getAllByType(TextInput)
        .findLast(({ props }) => props['aria-label'] === label);
      const { value, autoFocus, selectTextOnFocus } = field.props;
      const wasCalled = field.instance.focus.mock.contexts.includes(field.instance);
      const isSelected = selectTextOnFocus && (autoFocus ? phone.os !== 'ios' : wasCalled);
      return phone.type(label, isSelected ? keys : value + keys);
    },

    async pick(label, text) {
      await phone.tap(new RegExp(`^${label}: `), { wait: 0 });
      const picker = phone.os === 'ios' ? screen.getByTestId('picker-wheel').props : androidPicker;
      await phone.run(() => picker.onValueChange({}, withPart(picker, text)));
      if (phone.os === 'ios') await phone.tap('Done', { wait: 0 });
    },
  });
}

export async function openApp(options) {
  const phone = createPhone(options);
  await phone.launch();
  return phone;
}
