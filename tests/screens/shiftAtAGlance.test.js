import { screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { SOUTH } from '../support/traces';
import { exactShift, tripLines, worked } from '../tracking/screens';
import { addClient, fill, lacks, reads, shown, shows, stopShift, typedIn } from './steps';

const back = { heading: SOUTH };
const appointment = (day) =>
  day
    .drive(8000)
    .stay(70)
    .walk(330)
    .stay(3600, { every: 60 })
    .walk(330, back)
    .stay(70)
    .drive(8000, back);

const stays = () => screen.queryAllByTestId('stay').map(({ children }) => children[0]);

test('the title gives the client and the day, and the footer the paid hours', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await phone.tap('Home');
  await phone.tap('Start shift', { wait: 60 * 60_000 });
  await stopShift(phone);
  expect(screen.getByRole('heading', { name: /Client A/ })).toHaveTextContent('Client AMon 12 Oct');
  reads('paid-hours', 'Paid hours1 h1.00 h');
  await fill(phone, { 'Break (minutes)': '15' });
  reads('footer-hours', '0.75 h');
});

test('walks that are left out fold into one line, with the waits beside them', async () => {
  const phone = await worked(appointment);
  expect(stays()).toHaveLength(3);
  await phone.tap('Leave out walking');
  expect(tripLines()).toEqual(Array(2).fill(expect.stringMatching(/Vehicle/)));
  expect(stays()).toEqual([expect.stringMatching(/^Stayed 1 h( 1 min)?$/)]);
  await phone.tap(/^2 walks left out, 0\.6\d km$/);
  expect(tripLines()).toHaveLength(4);
  expect(stays()).toHaveLength(3);
});

test('a walk has no stops on the way', async () => {
  await worked((day) => day.walk(500).stay(120).walk(500));
  expect(tripLines()).toHaveLength(1);
  lacks(/on the way|parts/);
});

test.each([
  ['trip', (day) => day.stay(1800, { every: 60 }), [/Vehicle · 11\.00 km$/], '09:36'],
  ['part', (day) => day.stay(120), ['1 stop on the way', /Part 2/], '09:08'],
])('the last %s, once off, offers to end the shift as it set off', async (_, wait, taps, end) => {
  const phone = await worked((day) =>
    wait(day.drive(6000)).drive(11_000).stay(7200, { every: 300 }),
  );
  lacks(/^End the shift/);
  for (const name of [...taps, `End the shift at ${end}`]) await phone.tap(name);
  expect(shown(/^End time/)).toBe(`End time: ${end}`);
  expect(typedIn('Km')).toBe('6.00');
  lacks(/^End the shift/);
});

test('a shift that began without walking says so on Home, and has nothing to reset', async () => {
  const { phone, go } = await exactShift();
  await go((day) => day.walk(600));
  await stopShift(phone);
  for (const name of ['Leave out walking', 'Save', 'Start shift']) await phone.tap(name);
  await go((day) => day.stay(5).walk(600));
  shows('Distance without walking');
  await stopShift(phone);
  expect(typedIn('Km')).toBe('0.00');
  lacks('Reset km to GPS value');
});

test('a trip within one minute shows that minute once', async () => {
  await worked((day) => day.drive(500));
  expect(tripLines()).toEqual(['09:00Vehicle · 0.50 km']);
});
