import { screen } from '@testing-library/react-native';

import { EAST, SOUTH } from '../support/traces';
import { latestShift } from '../tracking/helpers';
import { onShift, tripLines } from '../tracking/screens';
import { fill, lacks, openNewestShift, reads, shows, stopShift, typedIn } from './steps';

const STAY = [600, { every: 60 }];
const exactShift = () => onShift({}, { noise: 0, every: 15 });

test('switches decide the km and the earnings, outlast a restart, and yield to Reset', async () => {
  const { phone, go } = await exactShift();
  await go((day) =>
    day
      .stay(15)
      .drive(11_000)
      .stay(...STAY)
      .walk(1500)
      .stay(...STAY)
      .drive(13_000)
      .stay(...STAY)
      .drive(11_000),
  );
  await stopShift(phone);
  await fill(phone, { 'Km rate': '1' });
  expect(tripLines().map((line) => line.slice(11))).toEqual([
    'Vehicle · 11.00 km',
    'On foot · 1.50 km',
    'Vehicle · 13.01 km',
    'Vehicle · 11.02 km',
  ]);

  await phone.tap('Leave out walking');
  await phone.tap(/Vehicle · 13\.0\d km$/);
  expect(Number(typedIn('Km'))).toBeCloseTo(22, 1);
  reads('earnings', new RegExp(`\\$${typedIn('Km')}$`));
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ kmEdited: 0, gpsKm: expect.closeTo(36.5, 1) });

  await phone.launch();
  await openNewestShift(phone);
  await fill(phone, { 'Start time': '09:30' });
  expect(screen.getByLabelText(/13\.0\d km$/)).not.toBeChecked();
  await fill(phone, { 'Start time': '09:00', Km: '30' });
  await phone.tap('Count walking');
  expect(typedIn('Km')).toBe('30');
  await phone.tap('Reset km to GPS value');
  expect(Number(typedIn('Km'))).toBeCloseTo(36.5, 1);
});

test('an errand switched off as it runs stays off to its end, and later trips count', async () => {
  const { phone, route, go } = await exactShift();
  await go((day) =>
    day
      .stay(15)
      .drive(4000)
      .stay(...STAY)
      .drive(2000),
  );
  await phone.tap('Edit this shift');
  await phone.tap(/Vehicle · 2\.0\d km$/);
  await phone.tap('Save');
  const late = route.next((day) =>
    day.drive(1000, { heading: SOUTH }).drive(1000, { heading: EAST }),
  );
  await go((day) => day.drive(3000, { heading: EAST }));
  await phone.deliver(late);
  reads('live-km', '4.00 km');

  await phone.launch();
  await go((day) => day.stay(...STAY).drive(5000));
  reads('live-km', '9.00 km');
  expect(latestShift(phone).gpsKm).toBeCloseTo(16, 1);
});

test('an unconfirmed trip starts off, says why, and is paid once switched on', async () => {
  const { phone, go } = await exactShift();
  const silent = { silent: true };
  await go((day) =>
    day
      .stay(60)
      .drive(5000, silent)
      .stay(60)
      .drive(5000, { ...silent, heading: SOUTH })
      .stay(60),
  );
  await stopShift(phone);
  expect(typedIn('Km')).toBe('0.00');
  shows(/but not the way there or back/);
  await phone.tap(/Unconfirmed · 10\.0\d km$/);
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '10.00', gpsKm: 0, kmEdited: 0 });
});

test('forty trips begin as a short list, and no trips as none', async () => {
  const { phone, go } = await exactShift();
  await go((day) => day.stay(60));
  await phone.tap('Edit this shift');
  lacks(/^Switch off/);
  await phone.background();
  await go((day) => day.repeat(40, () => day.drive(1000).stay(360, { every: 120 })));
  await phone.foreground();
  expect(tripLines()).toHaveLength(4);
  await phone.tap(/^Show 36 more, 3\d\.\d\d km$/);
  expect(tripLines()).toHaveLength(40);

  const name = screen.getAllByTestId('trip')[30].props.accessibilityLabel;
  await phone.tap(name);
  await phone.tap('Save');
  await phone.tap('Edit this shift');
  expect(tripLines()).toHaveLength(5);
  await phone.tap(name);
  expect(screen.getByLabelText(name)).toBeChecked();
});

test('a walk can be switched on after all walking was left out', async () => {
  const { phone, go } = await exactShift();
  await go((day) =>
    day
      .stay(15)
      .walk(1500)
      .stay(...STAY)
      .walk(600),
  );
  await stopShift(phone);
  await phone.tap('Leave out walking');
  await phone.tap(/^2 walks left out/);
  await phone.tap(/On foot · 1\.5\d km$/);
  expect(Number(typedIn('Km'))).toBeCloseTo(1.5, 1);
});
