// Android's fixes can carry satellite time, while the phone's own clock is wrong.
import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { reads } from '../screens/steps';
import { NORTH } from '../support/traces';
import { expectKm, latestShift } from './helpers';
import { confirmStop, expectStatus, offers, onShift, stopAtOffer } from './screens';

test.each([-90 * SECOND, -3 * MINUTE, 40 * SECOND, 10 * MINUTE])(
  'a phone whose clock is %d ms ahead of GPS gives each shift its own km',
  async (error) => {
    const { phone, go } = await onShift({ os: 'android' });
    phone.gps.clockAhead = error;
    await go((route) => route.drive(15_000));
    expectStatus('tracking');
    await confirmStop(phone);
    await phone.tap('Back');

    await phone.tap('Start shift');
    await phone.background();
    await go((route) => route.drive(10_000).stay(60));
    await phone.foreground();
    await confirmStop(phone);
    expectKm(phone.shifts()[0], 15, 0.01);
    expectKm(latestShift(phone), 10, 0.01);
  },
);

test('every other fix dated an hour early adds nothing, to this shift or the last', async () => {
  const { phone, route, go } = await onShift();
  await go((leg) => leg.drive(2000).stay(4000, { every: 60 }));
  await confirmStop(phone);
  await phone.tap('Back');
  await phone.tap('Start shift');
  await go((leg) => leg.stay(60));
  for (const [n, fix] of route.next((leg) => leg.drive(7500).stay(60)).entries()) {
    phone.skipTo(fix.t);
    await phone.deliver([n % 2 ? { ...fix, t: fix.t - 60 * MINUTE } : fix]);
  }
  expectKm(phone.shifts()[0], 2);
  expectKm(latestShift(phone), 7.5);
});

/** iOS's fixes follow the phone's clock, and Android's stay on satellite time. */
function turnClock({ phone, route }, by) {
  phone.setClock(Date.now() + by);
  route.turnBack(-by);
  if (phone.os !== 'android') return;
  phone.gps.clockAhead += by;
  phone.gps.endProcess();
}

const drive = (metres) => (route) => route.drive(metres, { heading: NORTH });

describe.each([
  ['ios', 'in one runtime'],
  ['android', 'in one runtime'],
  ['ios', 'with the app ended meanwhile'],
  ['android', 'with the app ended meanwhile'],
])('on %s, %s,', (os, runtimes) => {
  async function inPocket() {
    const shift = await onShift({ os });
    await shift.phone.background();
    await shift.go(drive(5000));
    function turn(by) {
      if (runtimes !== 'in one runtime') shift.phone.kill();
      turnClock(shift, by);
    }
    return { ...shift, turn };
  }

  test('a date that is a day ahead for 15 s loses no km, and asks nothing', async () => {
    const { phone, go, turn } = await inPocket();
    turn(DAY);
    await go(drive(250));
    turn(-DAY);
    await go((route) => route.drive(10_000));
    expect(phone.gps.isOn()).toBe(true);
    await phone.launch();
    await confirmStop(phone);
    reads('paid-hours', /0 h 15 min/);
    expectKm(latestShift(phone), 15.25, 0.01);
  });

  test('an hour forward and back again still has the true end', async () => {
    const { phone, go, turn } = await inPocket();
    turn(HOUR);
    await go(drive(2000));
    turn(-HOUR);
    await go((route) => route.drive(8000));
    await phone.launch();
    await phone.tap('Stop shift');
    // Only iOS with no runtime to watch cannot tell this from an hour without signal.
    const cannotTell = os === 'ios' && runtimes !== 'in one runtime';
    if (cannotTell) await phone.tap(/^09:15 · Now, by this phone/);
    await phone.tap('Stop');
    reads('paid-hours', /0 h 15 min/);
    expectKm(latestShift(phone), 15, 0.01);
  });

  if (os === 'ios' && runtimes !== 'in one runtime') return;
  test('an hour forward that stays is asked about', async () => {
    const { phone, go, turn } = await inPocket();
    turn(HOUR);
    await go((route) => route.drive(10_000));
    await phone.launch();
    await phone.tap('Stop shift');
    expect(offers()).toContainEqual(expect.stringMatching(/^10:15 · Now, by this phone/));
    await stopAtOffer(phone, /^09:15 · Now, by the clock it started on/);
    reads('paid-hours', /0 h 15 min/);
    expectKm(latestShift(phone), 15, 0.01);
  });
});

test('a clock that goes forward on screen is asked about without GPS too', async () => {
  const { phone } = await onShift({ access: 'denied' });
  phone.setClock(Date.now() + 37 * MINUTE);
  await phone.pass(HOUR);
  await phone.tap('Stop shift');
  expect(offers()).toContainEqual(
    expect.stringMatching(/^10:00 · Now, by the clock it started on/),
  );
});

test.each(['always', 'foreground', 'denied'])(
  'an hour asleep with access %s is no change of the clock',
  async (access) => {
    const { phone, go } = await onShift({ access });
    await go(drive(1000));
    await phone.background();
    await phone.pass(HOUR / 0.9);
    await phone.foreground();
    await confirmStop(phone);
    reads('paid-hours', /1 h 7 min/);
  },
);

test('a clock that is ahead, and has no fix to show it at the start, is still Tracking', async () => {
  const { phone, go } = await onShift({ os: 'android' });
  phone.gps.clockAhead = 3 * MINUTE;
  await phone.pass(10 * MINUTE);
  await go((route) => route.stay(10).drive(5000));
  expectStatus('tracking');
  await confirmStop(phone, 10 * SECOND);
  expectKm(latestShift(phone), 5, 0.01);
});
