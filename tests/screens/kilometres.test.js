import { openApp } from '../support/phone';
import { EAST } from '../support/traces';
import { fill, journey, lacks, openNewestShift, reads, shows, stopShift, typedIn } from './steps';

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

test('only a changed km counts as edited, and Reset clears that', async () => {
  const phone = await drivenShift();
  await stopShift(phone);
  expect(await save(phone, { Notes: 'Shops', Km: '5,0' })).toMatchObject({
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
  await fill(phone, { Km: '7' });
  await fill(phone, { Km: '2.00', Notes: 'Changed my mind' });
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

  test('keeps a km that they typed', async () => {
    const phone = await drivenShift(visitThenHome);
    await stopShift(phone);
    const shift = await save(phone, { Km: '4', 'End time': '10:00' });
    expect(shift).toMatchObject({ km: '4.00', gpsKm: expect.closeTo(3, 2) });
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
  shows('GPS had a gap from 10:04 to 10:09 while you moved, so km may be low.');
  lacks(/gap from 09:/);
});
