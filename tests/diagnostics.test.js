import { screen } from '@testing-library/react-native';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import * as step from './screens/steps';
import { createPhone, openApp } from './support/phone';

function collectEvents(phone) {
  const events = [];
  const { collectIn, sendDiagnosticsWith } = phone.require('src/services/diagnostics');
  sendDiagnosticsWith(collectIn(events));
  return events;
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_DIAGNOSTICS_URL;
});

test('a full shift and a crash send no name, note or place, and the app recovers', async () => {
  let broken = false;
  function Gradient({ children }) {
    if (broken) throw new TypeError('MARKED name at -37.81, 144.96');
    return children;
  }
  const phone = await openApp({
    standIns: { 'expo-linear-gradient': { LinearGradient: Gradient } },
  });
  const events = collectEvents(phone);
  await step.addClient(phone, 'MARKED name', '60', { Notes: 'MARKED notes' });
  await phone.tap('Home');
  await phone.tap('Start shift');
  await phone.travel(step.journey().drive(1000).fixes);
  await step.stopShift(phone);
  await step.fill(phone, { Notes: 'MARKED notes' });
  await phone.tap('Save');

  jest.spyOn(console, 'error').mockImplementation(() => {});
  broken = true;
  await phone.tap('Start shift');
  step.shows('Something went wrong');
  broken = false;
  await phone.tap('Try again');
  expect(screen.getByLabelText('Stop shift')).toBeTruthy();

  expect(events).toEqual([
    { name: 'shift_started', props: { withClient: true } },
    { name: 'shift_stopped', props: { measured: true } },
    { name: 'shift_started', props: { withClient: true } },
    { name: 'crash', props: { kind: 'TypeError' } },
    { name: 'app_opened', props: {} },
  ]);
});

test('names, props and values outside the allow-list are dropped', async () => {
  const phone = await openApp();
  const events = collectEvents(phone);
  const { logEvent } = phone.require('src/services/diagnostics');
  logEvent('MARKED');
  logEvent('constructor');
  logEvent('crash', { kind: 'MARKED', lat: -37.81 });

  expect(events).toEqual([{ name: 'crash', props: {} }]);
});

test('nothing is sent after opting out', async () => {
  const phone = await openApp();
  const events = collectEvents(phone);
  await phone.tap('Settings');
  await phone.tap('Share diagnostics');
  await step.workShift(phone, 5);

  expect(events).toEqual([]);
});

test('the real sender posts to the build’s address, and drops events while it is down', async () => {
  const server = createServer();
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address();
  process.env.EXPO_PUBLIC_DIAGNOSTICS_URL = `http://127.0.0.1:${port}/events`;
  const phone = createPhone();
  phone.startRuntime();
  jest.useRealTimers();
  const { enableDiagnostics, logEvent } = phone.require('src/services/diagnostics');
  // Expo's fetch is native code, so Node's takes its place.
  const sent = jest.spyOn(global, 'fetch').mockImplementation(runInThisContext('fetch'));
  enableDiagnostics(true);

  const received = new Promise((resolve) =>
    server.on('request', async (request, response) => {
      resolve([request.method, request.url, JSON.parse(await text(request))]);
      response.end();
    }),
  );
  logEvent('pro_unlocked');
  expect(await received).toEqual(['POST', '/events', { name: 'pro_unlocked', props: {} }]);
  // The answer is read to its end first, so that no request is left open when the server goes.
  await (await sent.mock.results[0].value).text();

  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
  logEvent('pro_unlocked');
  await expect(sent.mock.results[1].value).rejects.toThrow();
  expect(sent).toHaveBeenCalledTimes(2);
  jest.useFakeTimers();
});
