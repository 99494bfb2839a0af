// Each fixture was written by the app through its screens. They never change: a new schema version
// adds its own, and must still open these.
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as step from './screens/steps';
import { reads, shows, typedIn } from './screens/steps';
import { openApp } from './support/phone';

// A release build with no store module keeps the stored Pro status.
beforeEach(() => jest.replaceProperty(global, '__DEV__', false));
afterEach(() => jest.restoreAllMocks());

describe('a log of schema version 1', () => {
  const open = () =>
    openApp({
      now: Date.parse('2026-10-12T10:02:32+11:00'),
      databaseBytes: readFileSync(join(__dirname, 'fixtures', 'schema-1.db')),
    });

  test('keeps its settings and clients', async () => {
    const phone = await open();
    await phone.tap('Settings');
    for (const value of [/0\.88\/km/, 'Sunday', 'NZD', 'To 6 min', '7 shown']) shows(value);
    expect(screen.queryByLabelText('Unlock Pro')).toBeNull();
    expect(screen.getByLabelText('Share diagnostics')).not.toBeChecked();

    await phone.tap('Clients');
    expect(screen.getByLabelText(/^Client B, Archived, .*60\.00/)).toBeTruthy();
    await phone.tap(/^Client A, /);
    expect(['Hourly rate', 'Km rate override', 'Notes'].map(typedIn)).toEqual([
      '70.23',
      '0.99',
      'Side gate 😀\nRing twice',
    ]);
  });

  test('exports the same timesheet', async () => {
    const phone = await open();
    await phone.tap('Summary');
    reads('Total', /539\.04/);
    await phone.tap('Export');
    await phone.tap('Export CSV');

    expect(phone.files.shared[0].text.split('\r\n').slice(1, -1)).toEqual([
      `2026-10-11,Client B,2026-10-11 22:00,2026-10-12 06:00,30,7.5000,60.00,4.50,0.88,453.96,,"'- took meds"`,
      '2026-10-12,Client A,2026-10-12 09:00,2026-10-12 09:59,0,1.0000,70.23,15.00,0.99,85.08,Transport;Swim,',
    ]);
  });

  test('keeps a measured shift’s points', async () => {
    const phone = await open();
    await phone.tap('Shifts');
    await phone.tap(/^Client A, .*15\.00 km/);
    shows(/GPS had a gap from 09:02 to 09:07/);
    await phone.tap('Reset km to GPS value');
    expect(typedIn('Km')).toBe('9.00');
    await step.fill(phone, { 'End time': '09:30' });
    expect(typedIn('Km')).toBe('9.00');
  });

  test('goes on measuring its running shift', async () => {
    const phone = await open();
    reads('live-km', '3.00 km');
    shows('Logged 09:59');
    await phone.travel(step.journey({ origin: { lat: -37.78302, lon: 144.96 } }).drive(2000).fixes);
    await step.stopShift(phone);

    expect(typedIn('Km')).toBe('5.00');
  });
});
