import { screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import * as step from './steps';
import { choose, fill, NOT_SAVED, reads, shows, typedIn } from './steps';

test('the week start and the currency reach the summary', async () => {
  const phone = await openApp();
  await step.addShift(phone, { 'Start date': '2026-10-11', 'Hourly rate': '60' });
  await phone.tap('Settings');
  await choose(phone, 'Week starts on', 'Sunday');
  await phone.tap(/^Currency: /);
  await fill(phone, { Currency: 'eur' });
  phone.database.failWrites();
  await phone.tap('Save');
  shows(NOT_SAVED);
  expect(typedIn('Currency')).toBe('eur');
  phone.database.clearFaults();
  await phone.tap('Save');
  await phone.tap('Summary');

  shows('11 Oct – 17 Oct 2026');
  reads('Total', /(€|EUR)\s?60\.00/);
});

test('built-in activities are hidden and reordered for free', async () => {
  const phone = await openApp();
  await phone.tap('Settings');
  await phone.tap(/^Quick activities: /);
  await phone.tap('Hide Personal care');
  await phone.tap('Move Community access up');
  await phone.tap('Back');
  await phone.tap('Home');
  await phone.tap('Start shift');

  const tiles = screen.getAllByText(/^(Personal care|Meal preparation|Community access)$/);
  expect(tiles.map(({ props }) => props.children)).toEqual([
    'Community access',
    'Meal preparation',
  ]);
});

describe('Delete all data', () => {
  async function markedPhone() {
    const phone = await openApp();
    await step.buyPro(phone);
    await phone.tap('Share diagnostics');
    await step.addClient(phone, 'MARKED name', '60', { Notes: 'MARKED '.repeat(280) });
    await step.addShift(phone, { Notes: 'MARKED note' });
    await phone.tap('Summary');
    await phone.tap('Export');
    await phone.tap('Export CSV');
    await phone.tap('Back');
    await phone.tap('Home');
    await phone.tap('Start shift');
    await phone.travel(step.journey().drive(1000).fixes);
    await phone.tap('Settings');
    await phone.tap('Delete all data');
    return phone;
  }

  async function confirmWith(phone, word) {
    await fill(phone, { 'Type DELETE to confirm': word });
    await phone.tap('Delete');
  }

  test('needs the word, leaves no trace, and keeps Pro and the opt-out', async () => {
    const phone = await markedPhone();
    const [{ lat }] = phone.database.query('SELECT lat FROM trackPoints');
    const latitude = Buffer.from(new Float64Array([lat]).buffer).reverse();
    const traces = () => ['MARKED', latitude].map((mark) => phone.database.bytes().includes(mark));
    await confirmWith(phone, 'yes');
    shows('Type DELETE in capital letters.');
    expect(traces()).toEqual([true, true]);

    await confirmWith(phone, 'DELETE ');
    expect(traces()).toEqual([false, false]);
    expect(phone.files.others()).toEqual([]);
    expect(phone.gps.isOn()).toBe(false);
    expect(phone.database.query('SELECT isPro, diagnosticsEnabled FROM settings')).toEqual([
      { isPro: 1, diagnosticsEnabled: 0 },
    ]);
    shows('Count your kilometres');
    await phone.launch();
    shows('Count your kilometres');
  });

  test('that fails says so, and the running shift keeps its GPS', async () => {
    const phone = await markedPhone();
    phone.database.failAt(/DELETE FROM trackPoints/);
    await confirmWith(phone, 'DELETE');

    shows(/Not everything could be deleted/);
    expect(phone.shifts()).toHaveLength(2);
    expect(phone.gps.isOn()).toBe(true);
  });
});
