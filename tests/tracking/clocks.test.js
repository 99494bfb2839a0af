// Android's fixes can carry satellite time, while the phone's own clock is wrong.
import { MINUTE, SECOND } from '../../src/domain/time';
import { expectKm, latestShift } from './helpers';
import { confirmStop, expectStatus, onShift } from './screens';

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
    phone.setClock(fix.t);
    await phone.deliver([n % 2 ? { ...fix, t: fix.t - 60 * MINUTE } : fix]);
  }
  expectKm(phone.shifts()[0], 2);
  expectKm(latestShift(phone), 7.5);
});
