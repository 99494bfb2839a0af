// A typed total is final, and km that GPS missed are a line of the list.
import { screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { latestShift } from '../tracking/helpers';
import { exactShift, tripLines, worked } from '../tracking/screens';
import * as step from './steps';
import { fill, lacks, openNewestShift, reads, shows, stopShift, typedIn } from './steps';

const STAY = [600, { every: 60 }];
const QUESTION = 'Which km should be saved?';
const RESET = 'Reset km to GPS value';

/** This is 20.62 km. The drive home sets off at 09:44, and the shift ends at 09:56. */
const visitAndHome = (day) =>
  day
    .drive(7200)
    .stay(...STAY)
    .walk(1415)
    .stay(...STAY)
    .drive(12_005);

async function addMissed(phone, km) {
  await phone.tap('Add missed km');
  await fill(phone, { 'Missed km': km });
}

const EDITS = {
  type: (phone) => fill(phone, { Km: '15' }),
  walk: (phone) => phone.tap('Leave out walking'),
  end: (phone) => fill(phone, { 'End time': '09:40' }),
};

test.each([
  'type walk end',
  'type end walk',
  'walk type end',
  'end type walk',
  'walk end type',
  'end walk type',
])('a typed total stays through "%s", and Save asks unless it came last', async (order) => {
  const phone = await worked(visitAndHome);
  expect(typedIn('Km')).toBe('20.62');
  for (const edit of order.split(' ')) await EDITS[edit](phone);
  expect(typedIn('Km')).toBe('15');
  shows('Use the list’s 7.20 km');
  await phone.tap('Save');
  if (!order.endsWith('type')) await phone.tap('Keep 15.00 km');
  expect(latestShift(phone)).toMatchObject({ km: '15.00', kmEdited: 1 });

  await openNewestShift(phone);
  await fill(phone, { Notes: 'Asked once' });
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '15.00', notes: 'Asked once' });
});

test('a total typed while the end is wrong stays when the end is put right', async () => {
  const phone = await worked(visitAndHome);
  await fill(phone, { 'End time': '09:15', Km: '10' });
  await fill(phone, { 'End time': '09:56' });
  expect(typedIn('Km')).toBe('10');
  await phone.tap('Save');
  await phone.tap('Cancel');
  expect(latestShift(phone).kmEdited).toBe(0);
  await phone.tap('Save');
  await phone.tap('Keep 10.00 km');
  expect(latestShift(phone).km).toBe('10.00');
});

test('Save’s question can drop a saved total, and is not asked of a change that was undone', async () => {
  const phone = await worked(visitAndHome);
  await fill(phone, { Km: '15' });
  for (const name of ['Leave out walking', 'Count walking', 'Save']) await phone.tap(name);
  lacks(QUESTION);
  await openNewestShift(phone);
  await addMissed(phone, '2');
  await phone.tap('Save');
  shows('You typed 15.00 km. The list comes to 22.62 km.');
  await phone.tap('Use the list’s 22.62 km');
  expect(latestShift(phone)).toMatchObject({ km: '22.62', kmEdited: 0, missedKm: '2.00' });
});

test('missed km stay when a walk is left out, are no typed total, and yield to Reset', async () => {
  const phone = await worked((day) =>
    day
      .drive(13_970)
      .stay(...STAY)
      .walk(1415),
  );
  expect(typedIn('Km')).toBe('15.38');
  await addMissed(phone, '6');
  await phone.tap('Leave out walking');
  reads('footer-km', '19.97 km');
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '19.97', kmEdited: 0 });
  expect(await step.exportWeek(phone)).toContain(',19.97,');

  await phone.launch();
  await openNewestShift(phone);
  expect(['Km', 'Missed km'].map(typedIn)).toEqual(['19.97', '6.00']);
  await fill(phone, { 'Missed km': ' 6,5 km' });
  expect(typedIn('Km')).toBe('20.47');
  await phone.tap(RESET);
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '15.38', missedKm: '0.00', tripChoices: '[]' });
});

test('after a late Start, the line of untracked time leads to missed km, and GPS adds to them', async () => {
  const { phone, go } = await exactShift();
  await phone.tap('Edit this shift');
  await addMissed(phone, '5');
  await phone.tap('Save');
  await go((day) => day.stay(5).drive(14_000));
  reads('live-km', '19.00 km');
  await stopShift(phone);
  await phone.tap(RESET);
  await phone.tap('Save');

  await openNewestShift(phone);
  await fill(phone, { 'Start time': '08:45' });
  await phone.tap(/^08:45–09:00 · Not tracked/);
  await fill(phone, { 'Missed km': '6' });
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '20.00', gpsKm: expect.closeTo(14, 2) });
});

test('missed km entered while running are added to what GPS then measures', async () => {
  const { phone, go } = await exactShift();
  await phone.tap('Edit this shift');
  await addMissed(phone, '6');
  await phone.tap('Save');
  await go((day) => day.stay(5).drive(14_000));
  await stopShift(phone);
  expect(latestShift(phone)).toMatchObject({ km: '20.00', kmEdited: 0 });
});

test.each([
  ['1,200', /comma/],
  ['six', /plain number/],
  ['-1', /0 to 2000/],
  ['1996', /over 2000 km/],
])('missed km of "%s" get an error at their field', async (typed, error) => {
  const phone = await worked((day) => day.drive(5000));
  await addMissed(phone, typed);
  await phone.tap('Save');
  reads('field Missed km', error);
  expect(latestShift(phone).km).toBe('5.00');
});

test('a shift that GPS never measured has only the Km field', async () => {
  const phone = await openApp();
  await step.draftShift(phone, { Km: '12' });
  lacks(/Add missed km|Use the list|Reset km/);
});

test('km typed mid-shift show beside the list at Stop and in the form, one tap away', async () => {
  const { phone, go } = await exactShift();
  await phone.tap('Edit this shift');
  await fill(phone, { Km: '6' });
  await phone.tap('Save');
  await go((day) => day.stay(5).drive(14_000));
  reads('live-gps-km', 'GPS has measured 14.00 km');
  await phone.tap('Stop shift');
  shows('You typed 6.00 km. The list comes to 14.00 km.');
  await phone.tap('Stop', { wait: 3000 });
  expect(typedIn('Km')).toBe('6.00');
  await phone.tap('Use the list’s 14.00 km');
  await phone.tap('Save');
  expect(latestShift(phone)).toMatchObject({ km: '14.00', kmEdited: 0 });
});

test('dropping a typed total keeps the list as it is', async () => {
  const phone = await worked(visitAndHome);
  await addMissed(phone, '1');
  await phone.tap(/Vehicle · 12\.0\d km$/);
  await fill(phone, { Km: '65' });
  await phone.tap(/^Use the list’s 9\.6\d km/);
  expect(Number(typedIn('Km'))).toBeCloseTo(9.61, 1);
  expect(screen.getByLabelText(/Vehicle · 12\.0\d km$/)).not.toBeChecked();
});

test('km typed but not saved meet an end picked at Stop, and Save asks', async () => {
  const { phone, go } = await exactShift();
  await go((day) => visitAndHome(day.stay(5)));
  await phone.tap('Edit this shift');
  await fill(phone, { Km: '22' });
  await phone.background();
  await phone.launch();
  for (const name of ['Stop shift', 'Ended earlier?', /^09:44/, 'Stop']) await phone.tap(name);
  expect(typedIn('Km')).toBe('22');
  shows(/^Use the list’s 8\.6\d km/);
  await phone.tap('Save');
  shows(QUESTION);
});

describe.each([
  ['just long enough for it', 0],
  ['of over an hour', 3600],
])('a 15 km drive in a silence %s', (_, seconds) => {
  const silent = { silent: true };
  const drive = (day) => day.stay(60).drive(15_000, silent).stay(seconds, silent);
  const minutesBeforeEnd = (phone, minutes) =>
    new Date(latestShift(phone).endAt - minutes * 60_000).toTimeString().slice(0, 5);

  test('counts whole with a minute off the end, and is unconfirmed with most of it off', async () => {
    const phone = await worked(drive);
    await fill(phone, { 'End time': minutesBeforeEnd(phone, 1) });
    expect(typedIn('Km')).toBe('15.00');
    await fill(phone, { 'End time': minutesBeforeEnd(phone, 5 + seconds / 120) });
    expect(tripLines()).toEqual([expect.stringMatching(/^09:0[01]–.*Vehicle · 15\.00 km/)]);
    await fill(phone, { 'End time': '09:05' });
    expect(typedIn('Km')).toBe('0.00');
    await phone.tap(/Unconfirmed · 15\.00 km$/);
    expect(typedIn('Km')).toBe('15.00');
  });
});
