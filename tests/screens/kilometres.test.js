import { fireEvent, screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { EAST } from '../support/traces';
import { fill, journey, lacks, openNewestShift, reads, stopShift, typedIn } from './steps';

async function drivenShift(draw = (trip) => trip.drive(5000), options) {
  const phone = await openApp(options);
  await phone.tap('Start shift');
  await phone.travel(draw(journey()).fixes);
  return phone;
}

async function save(phone, fields) {
  await fill(phone, fields);
  await phone.tap('Save');
  return phone.shifts()[0];
}

test('only typed km count as edited, and Reset clears that', async () => {
  const phone = await drivenShift();
  await stopShift(phone);
  expect(await save(phone, { Notes: 'Shops' })).toMatchObject({
    km: '5.00',
    kmEdited: 0,
  });

  await openNewestShift(phone);
  expect(await save(phone, { Km: '15' })).toMatchObject({ km: '15.00', kmEdited: 1 });
  await openNewestShift(phone);
  expect(await save(phone, { Notes: 'More' })).toMatchObject({ km: '15.00', kmEdited: 1 });

  await openNewestShift(phone);
  await phone.tap('Reset km to GPS value');
  expect(await save(phone, {})).toMatchObject({ km: '5.00', kmEdited: 0 });
});

test('Reset is hidden where GPS never measured the shift', async () => {
  const phone = await drivenShift(undefined, { access: 'denied' });
  await stopShift(phone);
  await save(phone, { Km: '9' });
  await openNewestShift(phone);

  reads('gps-km', /Not measured/);
  lacks('Reset km to GPS value');
  expect(typedIn('Km')).toBe('9.00');
});

test('a form left open on a running shift never overwrites newer GPS km', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  const { fixes } = journey().drive(5000);
  await phone.travel(fixes.slice(0, 25));
  await phone.tap('Edit this shift');
  await fill(phone, { Km: '7', Notes: 'Changed my mind' });
  await phone.tap('Reset km to GPS value');
  await phone.travel(fixes.slice(25));
  reads('gps-km', /5\.00 km/);

  expect(await save(phone, {})).toMatchObject({ km: '5.00', kmEdited: 0, status: 'active' });
});

test('km typed on a running shift stays while GPS goes on, until Reset', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  await phone.tap('Edit this shift');
  await save(phone, { Km: '20' });
  await phone.travel(journey().drive(5000).fixes);
  reads('live-km', '20.00 km');
  await stopShift(phone);

  expect(typedIn('Km')).toBe('20.00');
  await phone.tap('Reset km to GPS value');
  expect(typedIn('Km')).toBe('5.00');
});

test('a running shift cannot be made to start in the future', async () => {
  const phone = await drivenShift();
  const [{ startAt }] = phone.shifts();
  await phone.tap('Edit this shift');

  expect(await save(phone, { 'Start time': '10:00' })).toMatchObject({ startAt });
  reads('field Start', /cannot start in the future/);
});

describe('a worker who forgot to stop and drove home', () => {
  const visitThenHome = (trip) =>
    trip.drive(3000).stay(3600, { every: 60 }).drive(9000, { heading: EAST });

  test('sees GPS km follow the corrected end before Save, and can undo it', async () => {
    const phone = await drivenShift(visitThenHome);
    await stopShift(phone);
    await fill(phone, { 'End time': '10:00' });
    reads('gps-km', /It was 12\.00 km\.3\.00 km/);
    expect(await save(phone, {})).toMatchObject({ km: '3.00', gpsKm: expect.closeTo(3, 2) });

    await openNewestShift(phone);
    expect(await save(phone, { 'End time': '10:12' })).toMatchObject({ km: '12.00', kmEdited: 0 });
    await openNewestShift(phone);
    expect(await save(phone, { 'Start time': '09:30' })).toMatchObject({ km: '9.00' });
  });

  test('keeps a typed figure when the drive home is cut off', async () => {
    const phone = await drivenShift(visitThenHome);
    await stopShift(phone);
    await save(phone, { Km: '4', 'End time': '10:00' });
    await phone.tap('Keep 4.00 km');
    expect(phone.shifts()[0]).toMatchObject({ km: '4.00', gpsKm: expect.closeTo(3, 2) });
  });
});

test('moving the start of a running shift drops the earlier drive, and goes on counting', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  const trip = journey().drive(3000).stay(1800, { every: 60 });
  const before = trip.fixes.length;
  await phone.travel(trip.fixes);
  await phone.tap('Edit this shift');
  await save(phone, { 'Start time': '09:20' });
  reads('live-km', '0.00 km');

  await phone.travel(trip.stay(30).drive(2000).fixes.slice(before));
  await stopShift(phone);
  expect(typedIn('Km')).toBe('2.00');
});

test('a gap while moving is bridged and pointed out, but sitting still is no gap', async () => {
  const silent = { silent: true };
  const phone = await drivenShift((trip) =>
    trip.stay(60).stay(3600, silent).stay(60).drive(2000).drive(5000, silent).drive(2000),
  );
  await stopShift(phone);

  expect(typedIn('Km')).toBe('9.00');
  reads('trip', /10:0[12]–10:11Vehicle · 9\.00 km5\.08 km as a straight line/);
});

test('moving a running shift’s start past a silent drive gives Home and Stop the same km', async () => {
  const phone = await drivenShift((trip) => trip.stay(60).drive(10_000, { silent: true }).stay(10));
  reads('live-km', '10.00 km');
  await phone.pass(5 * 60_000);
  await phone.tap('Edit this shift');
  await save(phone, { 'Start time': '09:13' });
  reads('live-km', '0.00 km');
  await stopShift(phone);
  expect(typedIn('Km')).toBe('0.00');
});

test.each([4, 14])('an end corrected to 09:09 cuts a drive stopped at 09:10:%d', async (second) => {
  const phone = await drivenShift((trip) => trip.drive(((596 + second) * 50) / 3, { every: 2 }));
  await stopShift(phone);
  await fill(phone, { 'End time': '09:09' });
  expect(Number(typedIn('Km'))).toBeCloseTo(9, 1);
});

test('the figure in the field is the figure saved, also where it equals GPS', async () => {
  const phone = await drivenShift((trip) => trip.drive(3000).stay(3600).drive(9000));
  await stopShift(phone);
  await fill(phone, { 'End time': '10:00', Km: '12' });
  expect(typedIn('Km')).toBe('12');
  expect(await save(phone, {})).toMatchObject({ km: '12.00', gpsKm: expect.closeTo(3, 2) });
  await phone.tap('Shifts');
  reads('shift-row', /12\.00 km \(typed\)/);
});

test('a fix does not write into the km field while the worker is in it', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  const { fixes } = journey().drive(5000);
  await phone.travel(fixes.slice(0, 25));
  await phone.tap('Edit this shift');
  const field = () => screen.getByLabelText('Km');
  await phone.run(() => fireEvent(field(), 'focus'));
  await phone.travel(fixes.slice(25));

  expect(field().props).toMatchObject({ value: '', placeholder: '5.00' });
  expect(await save(phone, { Km: `${field().props.value}25` })).toMatchObject({ km: '25.00' });
});
