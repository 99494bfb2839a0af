import { screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time';
import { MONDAY_9AM } from '../support/phone';
import { NORTH, SOUTH } from '../support/traces';
import { latestShift } from '../tracking/helpers';
import { confirmStop, offers, onShift, stopAtOffer } from '../tracking/screens';
import { fill, lacks, reads, shows, typedIn } from './steps';

const shiftAt = (hour) =>
  onShift({ now: MONDAY_9AM + (hour - 9) * HOUR }, { noise: 0.1, heading: NORTH });
const rest = (day, minutes) => day.stay(minutes * 60 - 30, { every: 300 }).stay(30);
const timesOnOffer = () => offers().map((name) => name.match(/\d\d:\d\d/)[0]);

test('leaving the client is on offer the next morning, after three errands', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(day, 180.5).repeat(4, () => rest(day.drive(5000, { every: 15 }), 115)));
  await go((day) => rest(day, 720));
  await phone.tap('Stop shift');
  expect(timesOnOffer()).toEqual(['18:00', '16:00', '14:00', '12:00']);
  await stopAtOffer(phone, '12:00 · 3.00 h · 0.00 km · After 3 h where the shift began');
  reads('paid-hours', /3\.00 h/);
});

test('a drop-off is on offer from an ordinary Stop, and from the form', async () => {
  const { phone, go } = await shiftAt(13);
  await go((day) => rest(day, 46.2).drive(13_000).stay(75).drive(11_000));
  await phone.tap('Stop shift');
  await phone.tap('Ended earlier?');
  expect(timesOnOffer()).toEqual(['13:46']);
  await phone.tap('1 stop on the way');
  expect(timesOnOffer()).toEqual(['13:46', '14:00']);
  await phone.tap('Cancel');
  await confirmStop(phone);
  await phone.tap('Ended earlier?');
  await phone.tap('1 stop on the way');
  await phone.tap('14:00 · 1.00 h · 13.00 km · After 1 min');
  expect(typedIn('Km')).toBe('13.00');
});

test('no end is guessed from a silence, and none appears while the question is open', async () => {
  const { phone, go } = await shiftAt(14);
  await go((day) => rest(day, 180.5));
  phone.forceQuit();
  await go((day) => rest(day.drive(12_000, { every: 60 }), 888));
  await phone.launch();
  await go((day) => day.stay(400).drive(1000));
  expect(timesOnOffer()).toEqual(['17:00']);
  await phone.launch();
  expect(timesOnOffer()).toEqual(['08:07', '17:00']);
});

test('a shift that runs through 03:00 is asked about, and "now" is confirmed too', async () => {
  const { phone, go } = await shiftAt(20);
  await go((day) => rest(rest(day, 90.5).drive(10_000, { every: 15 }), 560));
  await phone.tap('Stop shift');
  expect(timesOnOffer()).toEqual(['21:30']);
  await phone.tap(/^Stop now, after 11 h/);
  expect(latestShift(phone).endAt).toBeNull();
  await phone.tap('Stop');
  expect(latestShift(phone).status).toBe('completed');
});

describe('after a quiet spell', () => {
  async function relaunched() {
    const { phone, go } = await shiftAt(9);
    await go((day) => day.stay(130).drive(4000).stay(1800, { every: 60 }));
    phone.forceQuit();
    await phone.pass(HOUR);
    await phone.launch();
    return { phone, go };
  }

  test('an offer shows what will be saved, and can be taken back', async () => {
    const { phone } = await relaunched();
    await phone.tap(/^09:02 · /);
    reads('stop-facts', 'No client · 2 min · 0.00 km');
    expect(latestShift(phone).endAt).toBeNull();
    await phone.tap('Back');
    await phone.tap('Resume shift');
    expect(offers()).toEqual([]);
  });

  test('the last sign stays on offer after Resume, and after Stop', async () => {
    const { phone, go } = await relaunched();
    await phone.tap('Resume shift');
    await go((day) => day.stay(300));
    await phone.launch();
    await confirmStop(phone);
    await phone.tap('Ended earlier?');
    await phone.tap(/^09:36 · .* The last sign/);
    reads('paid-hours', /hours36 min/);
  });
});

test('an activity on the morning after takes no end off the list', async () => {
  const { phone, go } = await shiftAt(14);
  await go((day) => rest(day, 60));
  await phone.tap('Personal care');
  lacks(/still running from/);
  await go((day) => rest(rest(day, 120.5).drive(9000, { every: 15 }), 900));
  shows(/still running from Mon 12 Oct, 14:00/);
  await phone.tap('Transport');
  await phone.tap('Stop shift');
  expect(timesOnOffer()).toEqual(['08:09', '17:00', '15:00']);
  expect(screen.getAllByText(/Leaves 1 activity outside$/)).toHaveLength(2);
  await stopAtOffer(phone, /17:00 · /);
  shows(/^1 activity outside these times/);
});

test('a shift with travel cannot be discarded', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => day.drive(2000));
  await phone.tap('Stop shift');
  lacks(/^Discard/);
});

test('a picked end keeps km that were typed, and shows the list beside them', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(day.drive(8000), 30).drive(12_000).stay(20));
  await phone.tap('Edit this shift');
  await fill(phone, { Km: '22' });
  await phone.tap('Save');
  await phone.tap('Stop shift');
  await phone.tap('Ended earlier?');
  await phone.tap(/After 30 min/);
  shows('You typed 22.00 km. The list comes to 8.00 km.');
  await phone.tap('Stop');
  expect(typedIn('Km')).toBe('22.00');
});

test('GPS that wakes just down the street has seen the departure', async () => {
  const { phone, go } = await shiftAt(9);
  const silent = { silent: true };
  await go((day) => day.stay(60).stay(3540, silent).drive(500, silent).drive(5000));
  await phone.tap('Stop shift');
  await phone.tap('Ended earlier?');
  // The car left on the stroke of ten, faster than the town speed that it is dated back at.
  expect(offers()).toEqual([expect.stringMatching(/^09:59 · 0\.98 h · 0\.00 km/)]);
});

test('an activity in the minute of an end is not left outside it', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(day, 60.2).drive(500));
  await phone.tap('Transport', { wait: 0 });
  await go((day) => day.drive(5000));
  await phone.tap('Stop shift');
  await phone.tap('Ended earlier?');
  expect(timesOnOffer()).toEqual(['10:00']);
  lacks(/outside/);
});

test('no end is on offer at the start, after the end, or past 24 hours', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(day.stay(10).drive(3000), 57).drive(3000));
  await phone.pass(25 * HOUR);
  await phone.tap('Transport');
  await phone.tap('Stop shift');
  expect(timesOnOffer()).toEqual(['10:00']);
  await stopAtOffer(phone, /10:00 · /);
  await fill(phone, { 'Start time': '11:30', 'End time': '12:00' });
  lacks('Ended earlier?');
});

test('a shift of over 12 hours within one day is asked about', async () => {
  const { phone } = await shiftAt(6);
  await phone.pass(12 * HOUR - MINUTE);
  await phone.tap('Stop shift');
  shows('Stop this shift?');
  await phone.tap('Cancel', { wait: 2 * MINUTE });
  await phone.tap('Stop shift');
  shows('When did the shift end?');
});

test('the walk to the car and the drive are one departure, and red lights fold away', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => {
    rest(day.drive(5000), 55.2).walk(300).stay(80);
    day.repeat(10, () => day.drive(1000).stay(70)).drive(1000);
  });
  await phone.tap('Stop shift');
  await phone.tap('Ended earlier?');
  expect(offers()).toEqual(['10:00 · 1.00 h · 5.00 km · After 55 min']);
  await phone.tap('10 stops on the way');
  expect(offers()).toHaveLength(11);
});

test('a halt where the vehicle turned back, or where the shift began, says so unfolded', async () => {
  const { phone, go } = await shiftAt(9);
  const back = { heading: SOUTH };
  await go((day) => day.drive(6000).stay(75).drive(6000, back).stay(120).drive(3000, back));
  await confirmStop(phone);
  await phone.tap('2 stops on the way');
  shows('Stopped 1 min where the vehicle turned back');
  await phone.tap('Ended earlier?');
  expect(offers().map((name) => name.split(' · ').at(-1))).toEqual([
    'After 2 min where the shift began',
    'After 1 min where the vehicle turned back',
  ]);
});

test('a confirmation that was left open overnight asks when the shift ended', async () => {
  const { phone } = await shiftAt(14);
  await phone.pass(3 * HOUR);
  await phone.tap('Stop shift', { wait: 14 * HOUR });
  await phone.tap('Stop');
  shows('When did the shift end?');
  expect(latestShift(phone).endAt).toBeNull();
});

test('GPS that is silent for 90 s on leaving has seen the departure', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(day, 60.5).drive(1200, { silent: true, kmh: 48 }).drive(5000));
  await phone.tap('Stop shift');
  await phone.tap('Ended earlier?');
  expect(offers()).toEqual([expect.stringMatching(/^10:00 · 1\.00 h · 0\.00 km/)]);
});

test('an end that leaves less time than the break is refused', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(rest(day, 20.5).drive(5000), 60));
  await phone.tap('Edit this shift');
  await fill(phone, { 'Break (minutes)': '30' });
  for (const name of ['Save', 'Stop shift', 'Ended earlier?']) await phone.tap(name);
  await stopAtOffer(phone, /^09:20/);
  shows('The break cannot be longer than the shift (20 min).');
  for (const name of ['Back', 'Pick the end time', 'Stop']) await phone.tap(name);
  reads('field End', /The break cannot be longer/);
  expect(latestShift(phone).endAt).toBeNull();
});

test('Cancel in "Pick the end time" goes back to the list', async () => {
  const { phone, go } = await shiftAt(9);
  await go((day) => rest(day, 20.5).drive(5000));
  for (const name of ['Stop shift', 'Ended earlier?', 'Pick the end time', 'Cancel'])
    await phone.tap(name);
  expect(timesOnOffer()).toEqual(['09:20']);
});
