import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { strings } from '../../src/i18n/strings';
import { eraseAll, reads } from '../screens/steps';
import { MONDAY_9AM, openApp } from '../support/phone';
import { EAST, NORTH, SOUTH } from '../support/traces';
import { expectKm, journey, latestShift, PLATFORMS, storedPoints } from './helpers';
import { confirmStop, expectStatus, liveKm, onShift, stopAtOffer, untrackedLines } from './screens';

const { ending, errors, home } = strings;
const FINAL_FIX = 'getCurrentPositionAsync';

const drive = (metres, options) => (route) => route.drive(metres, options);
const isAskingIfStillGoing = () => screen.queryByText(ending.quietTitle) !== null;
const isOnShiftDetail = () => screen.queryByTestId('gps-km') !== null;

function doubleTap(phone, name) {
  const button = screen.getByLabelText(name);
  return phone.run(() => [button, button].forEach(fireEvent.press));
}

describe.each(PLATFORMS)('%s', (os) => {
  test('Start saves the shift although location never answers', async () => {
    const phone = await openApp({ os });
    phone.gps.hangs.add('hasServicesEnabledAsync');
    await phone.tap('Start shift', { wait: 0 });
    expect(phone.shifts()).toMatchObject([{ status: 'active', startAt: MONDAY_9AM }]);
    expect(screen.getByLabelText('Stop shift')).toBeOnTheScreen();
  });

  test.each([
    ['before GPS is asked', (phone) => phone.background()],
    ['as GPS is asked', (phone) => (phone.gps.seemsOffScreen = true)],
  ])(
    'a phone locked straight after Start, %s, bills what it saw and says what it missed',
    async (_, lock) => {
      const phone = await openApp({ os });
      const button = screen.getByLabelText('Start shift');
      const route = journey();
      await lock(phone);
      await phone.run(() => void fireEvent.press(button));
      await phone.background();
      const outAndBack = (leg) =>
        leg.drive(2500, { heading: NORTH }).drive(2500, { heading: SOUTH });
      await phone.travel(route.next((leg) => outAndBack(leg.stay(60)).stay(3600)));
      // Android gives a task that was started off screen a few fixes an hour.
      const seenKm = os === 'ios' ? 5 : 0;
      expectKm(latestShift(phone), seenKm);

      phone.gps.seemsOffScreen = false;
      await phone.foreground();
      await phone.pass(SECOND);
      await phone.background();
      await phone.travel(
        route.next((leg) => leg.drive(2000, { heading: EAST }).drive(2000).stay(60)),
      );
      expectKm(latestShift(phone), seenKm + 4);

      await phone.foreground();
      await confirmStop(phone);
      expect(untrackedLines()).toEqual(
        os === 'ios' ? [] : ['09:00–10:06Not trackedThe phone held GPS back'],
      );
    },
  );

  test('Stop ends the shift when confirmed, and adds the final fix', async () => {
    const { phone, route, go } = await onShift({ os });
    await go(drive(1000));
    phone.gps.subscribed = false;
    await go(drive(300, { heading: EAST }));
    await phone.tap('Stop shift');
    await phone.tap('Cancel');
    expect(latestShift(phone).endAt).toBeNull();

    await phone.tap('Stop shift');
    const confirmedAt = Date.now();
    await phone.tap('Stop');
    expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: confirmedAt });
    expectKm(latestShift(phone), route.km());
    expect(isOnShiftDetail()).toBe(true);
  });

  test('Stop ends within 10 s of a hanging final fix, and counts fixes on their way', async () => {
    const { phone, route, go } = await onShift({ os });
    await go(drive(1000));
    const onTheirWay = route.next(drive(1000, { heading: EAST }));
    await phone.pass(MINUTE);
    phone.gps.hangs.add(FINAL_FIX);
    await confirmStop(phone, 5 * SECOND);
    expect(screen.getByText(home.stopping)).toBeOnTheScreen();
    expect(phone.gps.isOn()).toBe(true);

    await phone.deliver(onTheirWay);
    await phone.pass(5 * SECOND);
    expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: Date.now() - 10_000 });
    expectKm(latestShift(phone), 2);
    expect(isOnShiftDetail()).toBe(true);
    expect(phone.gps.isOn()).toBe(false);
  });

  test('Stop ends within a second of the first usable fix from the task', async () => {
    const { phone, route, go } = await onShift({ os });
    await go(drive(1000));
    phone.gps.hangs.add(FINAL_FIX);
    await confirmStop(phone, SECOND);
    await go((leg) => leg.fix());
    expect(latestShift(phone).status).toBe('completed');
    expectKm(latestShift(phone), route.km());
  });

  test('without a final fix, Stop counts up to the last fix that was delivered', async () => {
    const { phone, go } = await onShift({ os }, { noise: 0, every: 1, heading: NORTH });
    await go(drive(1050));
    phone.gps.here = null;
    await confirmStop(phone);
    expect(latestShift(phone).km).toBe('1.05');
  });

  test('Stop asks for a fresh fix, and does not settle for a stale one', async () => {
    const { phone, go } = await onShift({ os }, { noise: 0, heading: NORTH });
    await go(drive(1000));
    phone.gps.subscribed = false;
    await go(drive(34, { every: 1 }));
    await confirmStop(phone);
    expect(latestShift(phone).km).toBe('1.03');

    await phone.tap('Back');
    await phone.tap('Start shift');
    await go((leg) => leg.stay(10).drive(1000));
    await phone.pass(3 * SECOND);
    phone.gps.givesStaleFix = true;
    await confirmStop(phone, 2 * SECOND);
    expect(latestShift(phone).status).toBe('active');
    await go(drive(100, { every: 6 }));
    expect(latestShift(phone)).toMatchObject({ status: 'completed', km: '1.10' });
  });

  test('a kill during the wait for the final fix still ends the shift then', async () => {
    const { phone, go } = await onShift({ os });
    await go(drive(1000));
    phone.gps.hangs.add(FINAL_FIX);
    await confirmStop(phone, 0);
    const confirmedAt = Date.now();
    phone.forceQuit();
    await phone.pass(2 * HOUR);
    await phone.launch();
    expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: confirmedAt });
    expectKm(latestShift(phone), 1);
    expect(screen.getByLabelText('Start shift')).toBeOnTheScreen();
    expect(phone.gps.isOn()).toBe(false);
  });

  test('a phone pocketed during that wait does not bill the drive home', async () => {
    const { phone, go } = await onShift({ os });
    await go(drive(1000));
    phone.gps.hangs.add(FINAL_FIX);
    await confirmStop(phone, 0);
    await phone.background();
    await go((route) => route.stay(15).drive(5000));
    expect(latestShift(phone).status).toBe('completed');
    expectKm(latestShift(phone), 1);
    expect(phone.gps.isOn()).toBe(false);
  });

  test('nothing carries over to the next shift, and a late batch finds its own', async () => {
    const { phone, route, go } = await onShift({ os });
    await go(drive(1000));
    const late = route.next((leg) => leg.drive(1000, { heading: EAST }).drive(1000));
    await go(drive(500));
    await confirmStop(phone);
    await phone.tap('Back');
    await go(drive(3000));

    await phone.tap('Start shift');
    await phone.deliver([...late, phone.gps.here]);
    expect(liveKm()).toBe(0);
    await go((leg) => leg.stay(10).drive(1000));
    await confirmStop(phone);
    const [first, second] = phone.shifts();
    expectKm(first, 3.5);
    expectKm(second, 1);
    expect(storedPoints(phone, second)[0].t).toBeGreaterThanOrEqual(second.startAt);
  });

  test('Stop straight after Start asks first, and leaves a clean 0 km shift', async () => {
    const { phone } = await onShift({ os });
    await phone.tap('Stop shift');
    expect(screen.getByText(home.confirmStop.title)).toBeOnTheScreen();
    await phone.tap('Stop');
    expect(phone.shifts()).toMatchObject([{ status: 'completed', gpsKm: 0, km: '0.00' }]);
    expect(phone.gps.isOn()).toBe(false);
  });

  test('after a force-quit km are kept, GPS is re-armed and the chip waits', async () => {
    const { phone, go } = await onShift({ os });
    await go(drive(2000));
    const before = liveKm();
    phone.forceQuit();
    await phone.pass(29 * MINUTE);
    await phone.launch();
    expect(isAskingIfStillGoing()).toBe(false);
    expect(liveKm()).toBe(before);
    expectStatus('weak', 'searching');
    await go(drive(1000));
    expectStatus('tracking');
    expectKm(latestShift(phone), 3);
  });

  test('a clock set back makes Stop ask for the end', async () => {
    const { phone, go } = await onShift({ os });
    await go((route) => route.drive(1000).stay(3600, { every: 300 }));
    phone.setClock(MONDAY_9AM + 10 * MINUTE);
    await confirmStop(phone);
    expect(screen.getByText(/the clock has been changed/)).toBeOnTheScreen();
    await phone.tap(ending.pick);
    await phone.pick('End time', '10:05');
    await phone.tap('Stop');
    expect(latestShift(phone)).toMatchObject({
      status: 'completed',
      endAt: MONDAY_9AM + 65 * MINUTE,
    });
    expectKm(latestShift(phone), 1);
  });

  describe('a launch after more than 30 minutes of silence', () => {
    // The last accepted point is at 09:02, and the last fix, too rough to count, at 10:02.
    async function relaunchedAtHome() {
      const { phone, route, go } = await onShift({ os });
      await go((leg) => leg.drive(2000).stay(3600, { every: 300, accuracy: 80 }));
      const lastFixAt = phone.gps.here.t;
      phone.forceQuit();
      await go((leg) => leg.stay(3600, { every: 600 }).drive(10_000, { every: 60, heading: EAST }));
      await phone.launch();
      await go((leg) => leg.stay(240, { every: 15 }));
      expect(isAskingIfStillGoing()).toBe(true);
      return { phone, route, lastFixAt };
    }

    test('can stop at the last fix seen, without the way home', async () => {
      const { phone, lastFixAt } = await relaunchedAtHome();
      await stopAtOffer(phone, /^10:02 · .* The last sign before tracking went quiet/);
      expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: lastFixAt });
      expectKm(latestShift(phone), 2);
      expect(phone.gps.isOn()).toBe(false);
    });

    test('can pick the end, but not one in the future', async () => {
      const { phone } = await relaunchedAtHome();
      await phone.tap(ending.pick);
      await phone.pick('End time', '15:00');
      await phone.tap('Stop');
      expect(screen.getByText(errors.endInFuture)).toBeOnTheScreen();
      // The way home lies in a silence from 10:02 to 11:12, and counts if most of that is inside.
      await phone.pick('End time', '11:00');
      reads('stop-facts', /12\.00 km/);
      await phone.pick('End time', '10:30');
      await phone.tap('Stop');
      expect(latestShift(phone).endAt).toBe(MONDAY_9AM + 1.5 * HOUR);
      expectKm(latestShift(phone), 2);
    });

    test('asks until it is answered, and can resume', async () => {
      const { phone, route } = await relaunchedAtHome();
      await phone.launch();
      await phone.tap(ending.resume);
      await phone.launch();
      expect(isAskingIfStillGoing()).toBe(false);
      expect(latestShift(phone).status).toBe('active');
      expectKm(latestShift(phone), route.km());
    });
  });
});

describe('the question about a quiet shift', () => {
  test('is not asked of a shift that was never tracked', async () => {
    const { phone } = await onShift({ access: 'denied' });
    await phone.pass(3 * HOUR);
    await phone.launch();
    expect(isAskingIfStillGoing()).toBe(false);
    expect(screen.getByLabelText('Stop shift')).toBeOnTheScreen();
  });

  test('waits until an app that iOS launched unseen comes on screen', async () => {
    const { phone, go } = await onShift();
    await go(drive(1000));
    phone.kill();
    await phone.pass(HOUR);
    await phone.launch({ onScreen: false });
    expect(isAskingIfStillGoing()).toBe(false);
    await phone.pass(HOUR);
    await phone.foreground();
    expect(isAskingIfStillGoing()).toBe(true);
  });

  test('is withdrawn when a backlog shows that there was no silence', async () => {
    const { phone, route, go } = await onShift();
    await go(drive(1000));
    phone.kill();
    const backlog = route.next((leg) => leg.stay(7200, { every: 60 }).drive(3000));
    phone.skipTo(backlog.at(-1).t);
    await phone.launch();
    expect(isAskingIfStillGoing()).toBe(true);
    await phone.deliver(backlog);
    expect(isAskingIfStillGoing()).toBe(false);
    expectKm(latestShift(phone), 4);
  });

  test('does not offer the 24-hour limit as the end of a forgotten shift', async () => {
    const { phone, go } = await onShift();
    await phone.background();
    await go((route) => route.stay(30 * 3600, { every: 600 }));
    await phone.launch();
    expect(isAskingIfStillGoing()).toBe(false);
    await confirmStop(phone);
    expect(screen.getByText(errors.endBeforeStart)).toBeOnTheScreen();
    expect(latestShift(phone).status).toBe('active');
  });

  test('offers no Resume once the shift is over 24 hours old', async () => {
    const { phone, go } = await onShift();
    await go(drive(2000));
    phone.forceQuit();
    await phone.pass(30 * HOUR);
    await phone.launch();
    expect(screen.queryByText(ending.resume)).toBeNull();
    await stopAtOffer(phone, /^09:02 · .* The last sign before tracking went quiet/);
    expect(latestShift(phone).status).toBe('completed');
  });
});

test('double taps start once and stop once', async () => {
  const phone = await openApp();
  await doubleTap(phone, 'Start shift');
  await phone.tap('Stop shift');
  await doubleTap(phone, 'Stop');
  await phone.pass(SECOND);
  expect(phone.shifts()).toMatchObject([{ status: 'completed' }]);
  expect(phone.gps.finalFixRequests).toBe(1);
});

describe('when a write fails', () => {
  test('Start says so and leaves GPS off', async () => {
    const phone = await openApp();
    phone.database.failWrites();
    await phone.tap('Start shift');
    expect(screen.getByText(home.notStarted)).toBeOnTheScreen();
    expect(phone.shifts()).toEqual([]);
    expect(phone.gps.isOn()).toBe(false);
  });

  test('Stop keeps its error up, and its first moment for the retry', async () => {
    const { phone, go } = await onShift();
    await go((route) => route.drive(1000).stay(3540, { every: 60 }));
    phone.database.failWrites();
    await phone.tap('Stop shift');
    const confirmedAt = Date.now();
    await phone.tap('Stop');
    await go((route) => route.stay(120).drive(9000, { every: 30 }).stay(4000, { every: 600 }));
    expect(screen.getByText(home.notStopped('10:00'))).toBeOnTheScreen();

    phone.database.failWrites(false);
    await phone.tap('Stop shift');
    expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: confirmedAt });
    expectKm(latestShift(phone), 1);
  });

  test('Stop finds room in full storage, for its end and for the fixes that wait', async () => {
    const { phone, go } = await onShift();
    phone.fillStorage();
    await go((route) => route.drive(5000).stay(3300, { every: 60 }));
    await confirmStop(phone, 2 * SECOND);
    reads('paid-hours', /1\.00 h/);
    expectKm(latestShift(phone), 5);

    phone.freeStorage();
    await phone.tap('Back');
    await phone.tap('Start shift');
    phone.fillStorage();
    await confirmStop(phone, 2 * SECOND);
    expect(phone.shifts()).toMatchObject([{ status: 'completed' }, { status: 'completed' }]);
  });

  test.each(PLATFORMS)('on %s, km driven with storage full outlast the app', async (os) => {
    const { phone, go } = await onShift({ os });
    await go(drive(1000));
    await phone.background();
    phone.fillStorage();
    await go((route) => route.drive(20_000).stay(60));
    phone.forceQuit();
    expectKm(latestShift(phone), 21);

    phone.fillStorage();
    await phone.launch();
    await confirmStop(phone, 2 * SECOND);
    expect(latestShift(phone).status).toBe('completed');
    expectKm(latestShift(phone), 21);
  });

  test('Delete all data leaves no trace of a Stop that the log refused', async () => {
    const { phone } = await onShift();
    const flags = () => [...phone.storage.values()].join();
    const { id } = latestShift(phone);
    phone.database.failAt(/^UPDATE shifts/, { times: Infinity });
    await confirmStop(phone);
    expect(flags()).toContain(id);
    await eraseAll(phone);
    expect(flags()).not.toContain(id);
  });

  test('a Stop that the log refuses outlasts the app', async () => {
    const { phone, go } = await onShift();
    await go((route) => route.drive(5000).stay(3300, { every: 60 }));
    phone.database.failWrites();
    await confirmStop(phone, 0);
    const confirmedAt = Date.now();
    phone.kill();
    phone.database.clearFaults();
    await go((route) => route.stay(120).drive(18_000, { every: 30 }).stay(9600, { every: 600 }));
    expect(phone.gps.isOn()).toBe(false);
    expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: confirmedAt });
    expectKm(latestShift(phone), 5);
  });

  test('after the end was saved, that end stands', async () => {
    const { phone, go } = await onShift();
    await go(drive(1000));
    await confirmStop(phone, 0);
    const confirmedAt = Date.now();
    phone.database.failWrites();
    await phone.pass(MINUTE);
    expect(phone.gps.isOn()).toBe(false);
    phone.database.failWrites(false);
    await phone.tap('Stop shift');
    expect(latestShift(phone)).toMatchObject({ status: 'completed', endAt: confirmedAt });
  });

  test('the question about the end does not greet the next shift', async () => {
    const { phone } = await onShift();
    await phone.pass(25 * HOUR);
    await phone.tap('Stop shift');
    await phone.pick('End time', '17:00');
    phone.database.failAt(/^UPDATE shifts SET status/, { times: 6 });
    await phone.tap('Stop', { wait: 11 * SECOND });
    await phone.tap('Start shift');
    expect(phone.shifts()).toMatchObject([{ status: 'completed' }, { status: 'active' }]);
    expect(screen.queryByText(ending.title)).toBeNull();
  });
});
