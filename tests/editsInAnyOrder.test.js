// The same edits, late fixes and restarts, shuffled, through the real screens.
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { fill, openNewestShift, stopShift } from './screens/steps';
import { EAST } from './support/traces';
import { latestShift } from './tracking/helpers';
import { exactShift } from './tracking/screens';

const STAY = [600, { every: 60 }];

async function save(phone) {
  await phone.tap('Save');
  if (screen.queryByText(/^Keep /)) await phone.tap(/^Keep /);
}

const STEPS = {
  errand: (phone) => phone.tap(/Vehicle · 3\.0\d km$/),
  walking: (phone) => phone.tap('Leave out walking'),
  start: (phone) => fill(phone, { 'Start time': '09:05' }),
  end: (phone) => fill(phone, { 'End time': '09:58' }),
  async missed(phone) {
    await phone.tap('Add missed km');
    await fill(phone, { 'Missed km': '6' });
  },
  lateFixes: (phone, late) => phone.deliver(late),
  async kill(phone) {
    await phone.background();
    await phone.launch();
    await openNewestShift(phone);
  },
  async save(phone) {
    await save(phone);
    await openNewestShift(phone);
  },
  type: (phone) => fill(phone, { Km: '15' }),
};

const names = Object.keys(STEPS);
const orders = fc
  .sample(fc.shuffledSubarray(names, { minLength: names.length }), { seed: 26, numRuns: 12 })
  .map((order, n) => order.filter((name) => n % 2 || name !== 'type').join(' '));

test.each(orders)('the order "%s" gives the same km as any other', async (order) => {
  const { phone, route, go } = await exactShift();
  await go((day) =>
    day
      .drive(2000)
      .stay(...STAY)
      .drive(2000),
  );
  const late = route.next((day) =>
    day.drive(1000, { heading: EAST }).drive(1000, { heading: 270 }),
  );
  await go((day) => {
    day.drive(1000).stay(...STAY);
    day.drive(3000).stay(...STAY);
    day.walk(1000).stay(...STAY);
    day.drive(9000);
  });
  await stopShift(phone);
  for (const name of order.split(' ')) await STEPS[name](phone, late);
  await save(phone);

  expect(latestShift(phone)).toMatchObject({
    km: order.includes('type') ? '15.00' : '11.00',
    gpsKm: expect.closeTo(9, 1),
  });
});
