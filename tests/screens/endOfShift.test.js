import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { MONDAY_9AM, openApp } from '../support/phone';
import { expectKm, latestShift } from '../tracking/helpers';
import { confirmStop, offers, onShift, stopAtOffer } from '../tracking/screens';
import * as step from './steps';
import { fill, lacks, reads, shows, typedIn } from './steps';

const SPARSE = { every: 120 };

describe('a Stop forgotten overnight', () => {
  async function nextMorning() {
    const { phone, go } = await onShift({ now: MONDAY_9AM + 5 * HOUR }, { noise: 0.1 });
    await go((day) => day.stay(60).drive(3000).stay(3600, SPARSE));
    await phone.tap('Personal care');
    await go((day) => day.stay(6900, SPARSE).stay(70).drive(9000).stay(51_600, { every: 600 }));
    await phone.tap('Stop shift');
    return phone;
  }

  test('shows its day, and offers the ends that the log supports', async () => {
    const phone = await nextMorning();
    expect(offers()).toContainEqual(
      expect.stringMatching(/^15:04 · .* Your last activity of the day/),
    );
    await phone.tap('Cancel');
    shows('Since Mon 12 Oct, 14:00');
    await phone.tap('Stop shift');
    await stopAtOffer(phone, '17:00 · 3.00 h · 3.00 km · After 2 h 56 min');
    reads('paid-hours', /3\.00 h/);
    expect(typedIn('Km')).toBe('3.00');
  });

  test('can still end now, and the form makes the same offers', async () => {
    const phone = await nextMorning();
    await stopAtOffer(phone, /^Stop now, after 17 h/);
    expectKm(latestShift(phone), 12);
    await phone.tap('Ended earlier?');
    await phone.tap(/^17:00 · /);
    reads('paid-hours', /3\.00 h/);
    expect(typedIn('Km')).toBe('3.00');
  });
});

test('work that was logged after the last fix is the last sign', async () => {
  const { phone, go } = await onShift();
  await go((day) => day.drive(3000));
  phone.gps.startsSilently = true;
  for (let logged = 0; logged < 6; logged++) {
    await phone.pass(25 * MINUTE);
    await phone.tap('Transport', { wait: 0 });
  }
  phone.forceQuit();
  await phone.pass(2 * HOUR);
  await phone.launch();
  lacks(/^09:03/);
  await stopAtOffer(phone, /^11:33 · .* Your last activity of the day/);
  reads('paid-hours', /2 h 33 min/);
});

test('the confirmation names the client, length and km, and can discard only a slip', async () => {
  const phone = await openApp();
  await step.addClient(phone, 'Client A');
  await phone.tap('Home');
  await phone.tap('Start shift', { wait: MINUTE });
  await phone.tap('Stop shift');
  await phone.tap(/^Discard/);
  expect(phone.shifts()).toEqual([]);
  expect(phone.gps.isOn()).toBe(false);

  await phone.tap('Start shift');
  await phone.travel(step.journey().drive(5000).fixes);
  await phone.tap('Stop shift');
  reads('stop-facts', 'Client A · 5 min · 5.00 km');
  lacks(/^Discard/);
});

test.each(['ios', 'android'])(
  'on %s an hour that the clock is set back is not lost',
  async (os) => {
    const { phone, route, go } = await onShift({ os });
    await go((day) => day.drive(2000).stay(3480, { every: 30 }));
    phone.setClock(Date.now() - HOUR);
    route.turnBack(HOUR);
    // Android's fixes stay on satellite time.
    if (os === 'android') Object.assign(phone.gps, { clockAhead: -HOUR }).endProcess();
    await go((day) => day.stay(60).drive(6000).stay(6780, { every: 30 }));
    await phone.tap('Stop shift');
    await stopAtOffer(phone, /^12:00 · .* Now, by the clock as it was/);
    reads('paid-hours', /3\.00 h/);
    expectKm(latestShift(phone), 8);
  },
);

test('a clock set back is noticed without GPS too', async () => {
  const { phone } = await onShift({ access: 'denied' });
  await phone.pass(2 * HOUR);
  phone.setClock(Date.now() - HOUR);
  await phone.pass(15 * SECOND);
  await phone.pass(2 * HOUR);
  await phone.tap('Stop shift');
  expect(offers()).toContainEqual(expect.stringMatching(/^13:00 · .* Now, by the clock as it was/));
});

test('correcting the second 02:40 of a night to 02:30 takes ten minutes off', async () => {
  const phone = await openApp({ now: Date.parse('2027-04-04T01:00+11:00'), access: 'denied' });
  await step.workShift(phone, 160);
  await fill(phone, { 'End time': '02:30' });
  reads('paid-hours', /2 h 30 min/);
});

describe('while the shift is finishing', () => {
  async function finishing() {
    const { phone } = await onShift();
    await step.addShift(phone, { 'Start date': '2026-10-09' });
    await phone.tap('Home');
    await phone.pass(HOUR);
    phone.gps.hangs.add('getCurrentPositionAsync');
    await confirmStop(phone, 0);
    return phone;
  }

  test('a note that is being typed stays, and is saved inside the shift', async () => {
    const phone = await finishing();
    await phone.run(() => fireEvent(screen.getByLabelText('Personal care'), 'longPress'));
    await fill(phone, { Note: 'Shower' });
    await phone.pass(11 * SECOND);
    expect(typedIn('Note')).toBe('Shower');
    await phone.tap('Save');
    const [{ id, endAt }] = phone.shifts();
    expect(phone.database.query('SELECT * FROM activityLogs')).toMatchObject([
      { shiftId: id, at: endAt, note: 'Shower' },
    ]);
  });

  test('another shift’s form is left alone', async () => {
    const phone = await finishing();
    await phone.tap('Shifts');
    await phone.tap(/Fri 9 Oct/);
    await fill(phone, { Notes: 'Friday' });
    await phone.pass(11 * SECOND);
    expect(typedIn('Notes')).toBe('Friday');
    expect(phone.shifts()[0].status).toBe('completed');
  });

  test('it can be deleted', async () => {
    const phone = await finishing();
    await phone.tap('Edit this shift');
    await phone.tap('Delete shift');
    await phone.tap('Delete', { wait: 11 * SECOND });
    lacks('Something went wrong');
    expect(phone.shifts()).toHaveLength(1);
    expect(phone.gps.isOn()).toBe(false);
  });
});
