import { fill, lacks } from '../screens/steps';
import { NORTH, SOUTH } from '../support/traces';
import { expectKm, latestShift, PLATFORMS } from './helpers';
import { confirmStop, expectStatus, onShift, tripLines, untrackedLines } from './screens';

const drive = (metres, options) => (route) => route.drive(metres, options);
const ROUGH = { accuracy: 90, heading: NORTH };

describe.each(PLATFORMS)('on %s a shift says when it was not tracked', (os) => {
  async function expectLines(phone, ...lines) {
    await confirmStop(phone);
    expect(untrackedLines()).toEqual(lines.map((line) => expect.stringMatching(line)));
  }

  test('location off until Stop', async () => {
    const { phone, go } = await onShift({ os });
    await phone.background();
    await go(drive(5000));
    phone.setAccess('off');
    await go(drive(20_000));
    await phone.foreground();
    await expectLines(phone, /^09:0[45]–09:25.*Location was switched off/);
  });

  test('location switched on late', async () => {
    const { phone, go } = await onShift({ os, access: 'off' });
    await go(drive(20_000));
    phone.setAccess('always');
    await phone.pass(11_000);
    await go(drive(5000));
    await expectLines(phone, /^09:00–09:20.*Location was switched off/);
  });

  test('the app ended by the phone on a round trip', async () => {
    const { phone, go } = await onShift({ os });
    await go(drive(3000));
    phone.forceQuit();
    await go((route) => route.drive(12_000, { heading: NORTH }).drive(12_000, { heading: SOUTH }));
    await phone.launch();
    await expectLines(phone, /^09:03–09:27.*The phone ended the app/);
  });

  test('rough fixes for the first and the last 2 km', async () => {
    const { phone, go } = await onShift({ os });
    await go((route) => route.drive(2000, ROUGH).drive(5000).drive(2000, ROUGH));
    await expectLines(phone, /^09:00–09:0[12].*too rough/, /^09:07–09:0[89].*too rough/);
  });

  test('rough fixes for a whole drive', async () => {
    const { phone, go } = await onShift({ os });
    await go((route) => route.drive(9000, { ...ROUGH, accuracy: 65 }));
    await expectLines(phone, /^09:00–09:0[89].*GPS was too rough while you moved/);
  });

  test('a position that froze at speed, which the chip says at the time', async () => {
    const { phone, go } = await onShift({ os });
    await go((route) => route.drive(2000).drive(8000, route.stuck()));
    expectStatus('weak', 'frozen');
    await go(drive(1000));
    expectStatus('tracking');
    await expectLines(phone, /^09:02–09:10.*stuck on one spot/);
  });

  test('times widened afterwards, but not an ordinary visit', async () => {
    const { phone, go } = await onShift({ os });
    await go((route) => route.drive(6000).stay(1200, { accuracy: 90 }));
    await expectLines(phone);
    await fill(phone, { 'Start time': '08:00', 'End time': '11:00' });
    expect(untrackedLines()).toEqual([
      '08:00–09:00Not trackedBefore you tapped Start',
      '09:26–11:00Not trackedAfter you tapped Stop',
    ]);
  });

  test('and believes a silent errand in that time', async () => {
    const { phone, go } = await onShift({ os, access: 'foreground' });
    await go((route) => route.stay(40));
    for (const heading of [NORTH, SOUTH]) {
      await phone.background();
      await go(drive(5000, { heading }));
      await phone.foreground();
      await go((route) => route.stay(40));
    }
    await expectLines(phone, /Paused/, /Paused/);
    expectKm(latestShift(phone), 10);
  });
});

test('time without tracking between two trips is not called a stay', async () => {
  const { phone, go } = await onShift({ access: 'foreground' });
  await go((route) => route.drive(3000).stay(60));
  await phone.background();
  await go((route) => route.stay(3600, { every: 600 }));
  await phone.foreground();
  await go((route) => route.stay(60).drive(3000));
  await confirmStop(phone);
  expect(tripLines()).toHaveLength(2);
  lacks(/^Stayed/);
});
