// The registered task, in runtimes where no screen is mounted.
import { HOUR, MINUTE } from '../../src/domain/time';
import { createPhone, openApp } from '../support/phone';
import { EAST, NORTH, SOUTH } from '../support/traces';
import { expectKm, latestShift, PLATFORMS } from './helpers';
import { confirmStop, liveKm, onShift, untrackedLines } from './screens';

const ROLLOVER = 1024 * 7 * 24 * HOUR;

const aroundTheBlock = (route) =>
  route
    .drive(1000, { heading: NORTH })
    .drive(1000, { heading: EAST })
    .drive(1000, { heading: SOUTH });

async function withNoScreen(os) {
  const shift = await onShift({ os });
  shift.phone.kill();
  return shift;
}

/** Lets the time of the fixes pass, then hands them over as one batch. */
function deliverAfterwards(phone, fixes, change = (fix) => fix) {
  phone.skipTo(fixes.at(-1).t);
  return phone.deliver(fixes.map(change));
}

describe.each(PLATFORMS)('%s', (os) => {
  test('check 2: a 1 km walk with no screen mounted shows 0.9 to 1.1 km on return', async () => {
    const { phone, route } = await withNoScreen(os);
    const walk = route.next((leg) => leg.walk(1000, { every: os === 'ios' ? 1 : 5 }));
    await phone.travel(walk, { afterBatch: os === 'android' ? phone.endRuntime : undefined });
    await phone.launch();
    expect(liveKm()).toBeGreaterThanOrEqual(0.9);
    expect(liveKm()).toBeLessThanOrEqual(1.1);
  });

  test('fixes dated 1024 weeks early are still measured', async () => {
    const { phone, route } = await withNoScreen(os);
    const early = (fix) => ({ ...fix, t: fix.t - ROLLOVER });
    await deliverAfterwards(phone, route.next(aroundTheBlock), early);
    expectKm(latestShift(phone), 3);
  });

  test('bursts that come minutes late give the same total', async () => {
    const totals = [];
    for (const burst of [1, 40]) {
      const { phone, route } = await withNoScreen(os);
      const fixes = route.next((leg) => leg.repeat(2, aroundTheBlock));
      while (fixes.length > 0) await deliverAfterwards(phone, fixes.splice(0, burst));
      expectKm(latestShift(phone), 6);
      totals.push(latestShift(phone).gpsKm);
    }
    expect(totals[1]).toBeCloseTo(totals[0], 9);
  });

  test('the drive after a 30-minute visit is counted', async () => {
    const { phone, go } = await withNoScreen(os);
    await go((route) => aroundTheBlock(route.stay(1800, { every: 15 })));
    expectKm(latestShift(phone), 3, 0.08);
  });

  test('a task left registered with no shift stops itself', async () => {
    const { phone, go } = await withNoScreen(os);
    phone.database.query('DELETE FROM shifts');
    await go((route) => route.stay(20));
    expect(phone.gps.isOn()).toBe(false);
  });

  test('a failed read is not taken for "no shift"', async () => {
    const { phone, go } = await withNoScreen(os);
    phone.database.failAt(/FROM shifts/, { times: Infinity });
    await go(aroundTheBlock);
    expect(phone.gps.isOn()).toBe(true);
    phone.database.clearFaults();
    await go((route) => route.stay(20));
    expectKm(latestShift(phone), 3);
  });
});

test.each(['BEGIN', 'INSERT INTO trackPoints', 'INSERT INTO tracks', 'UPDATE shifts', 'COMMIT'])(
  'a batch survives a failed %s, though the runtime ends straight after',
  async (statement) => {
    const { phone, route } = await withNoScreen('android');
    phone.database.failAt(new RegExp(`^${statement}`));
    await deliverAfterwards(phone, route.next(aroundTheBlock));
    phone.endRuntime();
    expect(phone.database.isArmed()).toBe(false);
    expectKm(latestShift(phone), 3);
  },
);

test('a kill in the middle of a batch leaves none of it', async () => {
  const { phone, route } = await withNoScreen('android');
  phone.database.killAt(/^COMMIT/);
  await deliverAfterwards(phone, route.next(aroundTheBlock));
  expect(phone.isRunning()).toBe(false);
  expect(latestShift(phone).gpsKm).toBe(0);
  expect(phone.database.query('SELECT * FROM trackPoints')).toEqual([]);
});

test('the task reopens a connection that Android has destroyed', async () => {
  const { phone, route } = await withNoScreen('android');
  await deliverAfterwards(
    phone,
    route.next((leg) => leg.stay(10)),
  );
  phone.database.destroyConnection();
  await deliverAfterwards(phone, route.next(aroundTheBlock));
  expectKm(latestShift(phone), 3);
});

test('the task creates the database where there is none', async () => {
  const phone = createPhone({ onboarded: false });
  const { phone: other } = await onShift();
  Object.assign(phone.gps, { taskName: other.gps.taskName, task: other.gps.task });
  await phone.deliver([{ t: Date.now(), lat: -33.87, lon: 151.2, accuracy: 5 }]);
  expect(phone.shifts()).toEqual([]);
  expect(phone.gps.isOn()).toBe(false);
});

test('a task that would not stop is stopped at its next fix, which is not billed', async () => {
  const { phone, go } = await onShift();
  phone.gps.hangs.add('stopLocationUpdatesAsync');
  await confirmStop(phone, MINUTE);
  expect(phone.gps.isOn()).toBe(true);
  phone.gps.hangs.clear();
  await go(aroundTheBlock);
  expect(phone.gps.isOn()).toBe(false);
  expect(latestShift(phone).gpsKm).toBe(0);
});

test.each([
  ['ios', { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true }],
  ['android', { distanceInterval: 0, foregroundService: { killServiceOnDestroy: false } }],
])('on %s the task overrides the defaults that lose fixes', async (os, options) => {
  const phone = await openApp({ os });
  expect(phone.gps.isOn()).toBe(false);
  await phone.tap('Start shift');
  expect(phone.gps.task).toMatchObject({ ...options, accuracy: os === 'ios' ? 5 : 4 });
});

test('iOS’s wake with no JavaScript counts its backlog at launch, with nothing to ask', async () => {
  const { phone, go } = await withNoScreen('ios');
  phone.gps.wakesWithoutJs = true;
  await go((route) => aroundTheBlock(route.stay(3000, { every: 10 })));
  expect(phone.isRunning()).toBe(false);
  await phone.launch();
  expect(liveKm()).toBeCloseTo(3, 1);
  await confirmStop(phone);
  expect(untrackedLines()).toEqual([]);
});

test('a task that Android restored gets its options back at the next launch', async () => {
  const { phone } = await withNoScreen('android');
  expect(phone.gps.task.timeInterval).toBeUndefined();
  await phone.launch();
  expect(phone.gps.task).toMatchObject({ timeInterval: 5000, deferredUpdatesInterval: 15000 });
});
