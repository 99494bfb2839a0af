import { screen } from '@testing-library/react-native';

import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { openApp } from '../support/phone';
import { EAST } from '../support/traces';
import { expectKm, journey, latestShift, PLATFORMS } from './helpers';
import { confirmStop, expectStatus, liveKm, onShift, tripLines, untrackedLines } from './screens';

const ACCESS = [
  { access: 'always', status: ['tracking'], counts: true },
  { access: 'foreground', status: ['tracking', 'foregroundOnly'], counts: true },
  { access: 'denied', status: ['noPermission', 'denied'] },
  { access: 'approximate', status: ['noPermission', 'approximate'] },
  { access: 'off', status: ['noPermission', 'off'] },
];

const drive = (metres, options) => (route) => route.drive(metres, options);

describe.each(PLATFORMS)('%s', (os) => {
  describe.each(ACCESS)('with access $access', ({ access, status, counts }) => {
    test('a shift outlasts the background, a force-quit and a reboot', async () => {
      const { phone, route, go } = await onShift({ os, access });
      const { startAt } = latestShift(phone);
      await go(drive(1000));
      expectStatus(...status);
      expect(phone.gps.isOn()).toBe(Boolean(counts));

      const onScreenKm = latestShift(phone).gpsKm;
      await phone.background();
      await go(drive(1000, { heading: EAST }));
      expect(latestShift(phone).gpsKm > onScreenKm).toBe(access === 'always');
      expect(phone.gps.isOn()).toBe(access === 'always');
      await phone.foreground();

      for (const interrupt of [phone.forceQuit, phone.reboot]) {
        const { km } = latestShift(phone);
        interrupt();
        await phone.launch();
        expect(liveKm()).toBe(Number(km));
        await go(drive(1000));
        expectStatus(...status);
      }

      await confirmStop(phone);
      expect(phone.shifts()).toMatchObject([{ status: 'completed', startAt }]);
      expectKm(latestShift(phone), counts ? route.km() : 0);
      expect(phone.gps.isOn()).toBe(false);
    });

    test('a shift forgotten for 30 hours stops location and asks for its end', async () => {
      const { phone, go } = await onShift({ os, access });
      await go((route) => route.drive(2000).stay(60));
      await phone.background();
      await go((route) => route.stay(8 * 3600, { every: 600 }).drive(5000, { every: 30 }));
      await go((route) => route.stay(22 * 3600, { every: 600 }));
      expect(phone.gps.isOn()).toBe(false);

      await phone.foreground();
      expectStatus('paused', 'tooLong');
      await phone.tap('Stop shift');
      if (counts) await phone.tap('Pick the end time');
      await phone.pick('End time', '12:00');
      await phone.tap('Stop');
      const shift = latestShift(phone);
      expect(shift).toMatchObject({ status: 'completed', endAt: shift.startAt + 3 * HOUR });
      expectKm(shift, counts ? 2 : 0);
      expect(phone.gps.finalFixRequests).toBe(0);
      expect(phone.gps.isOn()).toBe(false);
    });
  });

  test('onboarding asks for foreground access, then Always, and starts no GPS', async () => {
    const phone = await openApp({ os, access: 'undetermined', onboarded: false });
    await phone.tap('Continue');
    await phone.tap('Continue');
    expect(phone.gps.prompts).toEqual(['foreground', 'always']);
    expect(phone.gps.isOn()).toBe(false);
  });

  test('Start asks where location was never allowed, and the notice leads on to Always', async () => {
    const { phone, go } = await onShift({ os, access: 'undetermined' });
    await go(drive(500));
    expectStatus('tracking', 'foregroundOnly');
    await phone.tap('Keep counting');
    expect(screen.getByText(/collects location.*closed or not in use/)).toBeOnTheScreen();
    await phone.tap('Continue');
    expectStatus('tracking');
    expect(phone.gps.prompts.includes('notifications')).toBe(os === 'android');
    expect(phone.gps).toMatchObject({ subscribed: true, watches: new Set() });
  });

  test('once Always has been refused, the notice opens settings', async () => {
    const { phone, go } = await onShift({ os, access: 'foreground' });
    phone.gps.allows.always = false;
    await go(drive(200));
    await phone.tap('Keep counting');
    await phone.tap('Continue');
    expect(phone.settingsOpened).toEqual([]);
    await phone.tap('Keep counting');
    await phone.tap('Continue');
    expect(phone.settingsOpened).toEqual(['app']);
  });

  test('access granted in settings mid-shift starts counting', async () => {
    const { phone, go } = await onShift({ os, access: 'denied' });
    await go(drive(3000));
    await phone.tap('Open settings');
    expect(phone.settingsOpened).toEqual(['app']);
    await phone.background();
    phone.setAccess('always');
    await phone.foreground();
    await go(drive(2000));
    expectStatus('tracking');
    expectKm(latestShift(phone), 2, 0.06);
  });

  test('access withdrawn mid-shift stops GPS, and keeps the shift and its km', async () => {
    const { phone, go } = await onShift({ os });
    await go(drive(2000));
    await phone.background();
    phone.setAccess('denied');
    if (os === 'android') phone.kill();
    await (os === 'android' ? phone.launch() : phone.foreground());
    expectStatus('noPermission', 'denied');
    expect(phone.gps.isOn()).toBe(false);
    expectKm(latestShift(phone), 2);
  });

  test('Always withdrawn in settings stops the task before the app is opened again', async () => {
    const { phone, go } = await onShift({ os });
    await phone.background();
    phone.setAccess('foreground');
    await go((route) => route.stay(60).drive(2000));
    expect(phone.gps.isOn()).toBe(false);
    expect(latestShift(phone).gpsKm).toBe(0);
  });

  test('location switched on and off is noticed with the app still on screen', async () => {
    const { phone, go } = await onShift({ os, access: 'off' });
    await phone.tap('Open settings');
    expect(phone.settingsOpened).toEqual([
      os === 'android' ? 'android.settings.LOCATION_SOURCE_SETTINGS' : 'app',
    ]);
    phone.setAccess('always');
    await phone.pass(11 * SECOND);
    await go(drive(500));
    expectStatus('tracking');
    phone.setAccess('off');
    await phone.pass(11 * SECOND);
    expectStatus('noPermission', 'off');
  });

  test('with foreground access, the time away shows as Paused and then as a gap', async () => {
    const { phone, go } = await onShift({ os, access: 'foreground' });
    await go(drive(500));
    await phone.background();
    await go(drive(5000, { heading: EAST }));
    await phone.foreground();
    expectStatus('paused', 'foregroundOnly');
    await go(drive(500));
    await confirmStop(phone);
    expect(tripLines()).toEqual([
      expect.stringMatching(/^09:00–09:06Vehicle · 5\.9\d km5\.0\d km as a straight line$/),
    ]);
    expect(untrackedLines()).toEqual([expect.stringMatching(/^09:00–09:05.*Paused/)]);
  });
});

test('on Android, Start asks again once "Only this time" has lapsed', async () => {
  const phone = await openApp({ os: 'android', access: 'denied' });
  phone.gps.hasLapsed = true;
  await phone.tap('Start shift');
  await phone.travel(journey().next(drive(1000)));
  expect(phone.gps.prompts).toEqual(['foreground']);
  expectKm(latestShift(phone), 1);
});

test('on Android, the notification is asked for once, though Always came from settings', async () => {
  const { phone } = await onShift({ os: 'android', access: 'foreground' });
  await phone.background();
  phone.setAccess('always');
  await phone.foreground();
  await phone.launch();
  expect(phone.gps.prompts).toEqual(['notifications']);
});

describe('the chip', () => {
  test('follows the fixes that really arrive', async () => {
    const { phone, go } = await onShift();
    expectStatus('weak', 'searching');
    await go(drive(500));
    expectStatus('tracking');
    await go((route) => route.stay(90, { accuracy: 80 }));
    expectStatus('weak', 'inaccurate');
    await phone.pass(2 * MINUTE);
    expectStatus('weak', 'stale');
    await go(drive(500));
    expectStatus('tracking');
  });

  test('never says Tracking for invalid fixes or errors, which add no km', async () => {
    const { phone, go } = await onShift();
    const invalid = [{ accuracy: -1 }, { accuracy: 0 }, { accuracy: null }, { lat: 0, lon: 0 }];
    await go((route) =>
      invalid.forEach((fields) => route.drive(900, { silent: true }).fix(fields)),
    );
    await phone.deliverError();
    expectStatus('weak', 'inaccurate');
    expect(latestShift(phone)).toMatchObject({ status: 'active', gpsKm: 0 });
  });

  test.each([-24 * HOUR, 24 * HOUR])('warns of fixes dated %d ms wrong', async (error) => {
    const { phone, route } = await onShift();
    const fixes = route.next(drive(1000));
    await phone.pass(MINUTE);
    await phone.deliver(fixes.map((fix) => ({ ...fix, t: fix.t + error })));
    expectStatus('weak', 'wrongDate');
    expect(liveKm()).toBe(0);
  });

  test.each([
    ['a read fails', (phone) => phone.database.failAt(/FROM shifts/)],
    ['the phone does not answer', (phone) => phone.gps.hangs.add('hasServicesEnabledAsync')],
  ])('goes on saying Tracking when %s once', async (_, fail) => {
    const { phone, go } = await onShift();
    await go(drive(500));
    fail(phone);
    await phone.pass(16 * SECOND);
    phone.gps.hangs.clear();
    await go(drive(500));
    expectStatus('tracking');
  });

  test('says when km cannot be saved, and the fixes are saved once they can be', async () => {
    const { phone, go } = await onShift();
    phone.database.failWrites();
    await go((route) => route.drive(1000).drive(1000, { heading: 90 }));
    expectStatus('paused', 'saveFailed');
    phone.database.failWrites(false);
    await phone.pass(11 * SECOND);
    expectStatus('tracking');
    expectKm(latestShift(phone), 2);
  });
});

describe.each(['always', 'foreground'])('a start with access %s', (access) => {
  async function startedWith(fault) {
    const phone = await openApp({ os: 'android', access });
    fault(phone.gps);
    await phone.tap('Start shift');
    return phone;
  }
  const fixNow = () => [{ t: Date.now(), lat: -33.87, lon: 151.2, accuracy: 5 }];

  test('that is refused once is tried again at once', async () => {
    const phone = await startedWith((gps) => (gps.refusedStarts = 1));
    await phone.travel(fixNow());
    expect(screen.getByTestId('gps-chip')).toHaveTextContent('Tracking');
  });

  test('that keeps being refused shows as Paused until it works', async () => {
    const phone = await startedWith((gps) => (gps.refusedStarts = 3));
    expectStatus('paused', 'startFailed');
    await phone.pass(11 * SECOND);
    await phone.travel(fixNow());
    expect(screen.getByTestId('gps-chip')).toHaveTextContent('Tracking');
  });

  test('that delivers nothing is never Tracking, and is sent again', async () => {
    const phone = await startedWith((gps) => (gps.startsSilently = true));
    await phone.travel(fixNow());
    expectStatus('weak', 'searching');
    phone.gps.startsSilently = false;
    await phone.pass(75 * SECOND);
    await phone.travel(fixNow());
    expect(screen.getByTestId('gps-chip')).toHaveTextContent('Tracking');
  });

  test('that never returns does not block later ones', async () => {
    const phone = await startedWith(({ hangs }) =>
      hangs.add('startLocationUpdatesAsync').add('watchPositionAsync'),
    );
    await phone.pass(6 * SECOND);
    expectStatus('paused', 'startFailed');
    phone.gps.hangs.clear();
    await phone.pass(11 * SECOND);
    await phone.travel(fixNow());
    expect(screen.getByTestId('gps-chip')).toHaveTextContent('Tracking');
  });
});
