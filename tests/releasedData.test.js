// Each fixture was written by the app through its screens. They never change: a new schema version
// adds its own, and must still open these.
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE } from '../src/domain/time';
import * as step from './screens/steps';
import { reads, shows, typedIn } from './screens/steps';
import { openApp } from './support/phone';
import { storedPoints } from './tracking/helpers';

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
    reads('trip', /Vehicle · 9\.00 km5\.\d\d km as a straight line/);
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

describe('a log of schema version 1, left mid-drive', () => {
  const open = () =>
    openApp({
      now: Date.parse('2026-10-11T22:53:14Z'),
      databaseBytes: readFileSync(join(__dirname, 'fixtures', 'schema-1-mid-drive.db')),
    });

  test('counts on', async () => {
    const phone = await open();
    reads('live-km', '3.01 km');
    const origin = { lat: -37.7920136, lon: 144.9718384 };
    await phone.travel(step.journey({ origin }).drive(2000).fixes);
    await step.stopShift(phone);
    expect(Number(typedIn('Km'))).toBeCloseTo(5.04, 1);
  });

  test('keeps a completed shift’s km when a late batch comes for it', async () => {
    const phone = await open();
    const before = phone.shifts()[0];
    const [{ t, lat, lon }] = storedPoints(phone, before).filter(
      (point, i, all) => all[i + 1]?.t - point.t >= 20_000,
    );
    await phone.pass(5 * MINUTE);
    await phone.deliver([{ t: t + 10_000, lat: lat + 0.001, lon, accuracy: 5 }]);
    expect(phone.shifts()[0]).toEqual(before);
  });

  test('keeps km that the first meter got wrong, until the worker takes the list’s', async () => {
    const phone = await open();
    await phone.tap('Shifts');
    await phone.tap(/11\.00 km/);
    expect(typedIn('Km')).toBe('11.00');
    reads('gps-km', /It was 11\.00 km.*5\.00 km/);
    reads('trip', /Vehicle · 5\.00 km/);
    await phone.tap(/Vehicle · 5\.00 km$/);
    await phone.tap(/Vehicle · 5\.00 km$/);
    await step.fill(phone, { Notes: 'Checked' });
    await phone.tap('Save');
    expect(phone.shifts()[0]).toMatchObject({ km: '11.00', gpsKm: expect.closeTo(11, 2) });

    await phone.tap(/11\.00 km/);
    await phone.tap('Use the list’s 5.00 km');
    await phone.tap('Save');
    expect(phone.shifts()[0]).toMatchObject({ km: '5.00', gpsKm: expect.closeTo(5, 2) });
  });
});

describe('a log of schema version 2', () => {
  const open = () =>
    openApp({
      now: Date.parse('2026-10-11T22:48:54Z'),
      databaseBytes: readFileSync(join(__dirname, 'fixtures', 'schema-2.db')),
    });

  test('keeps a shift’s zone, switches and untracked time, and the date of its backup', async () => {
    const phone = await open();
    expect(await step.exportWeek(phone)).toContain(
      '2026-10-12,Client A,2026-10-12 08:00,2026-10-12 08:46,0,0.7667,70.23,7.00,0.99,60.77,Transport,',
    );
    await phone.tap('Back');
    await phone.tap('Settings');
    shows(/^Last saved Mon 12 Oct/);
    await phone.tap('Shifts');
    await phone.tap(/7\.00 km/);
    await phone.tap(/^1 walk left out/);
    expect(screen.getByLabelText(/On foot/)).not.toBeChecked();
    reads('untracked', /Location was switched off/);
  });

  test('keeps its running shift’s typed km and draft, and goes on measuring', async () => {
    const phone = await open();
    const origin = { lat: -37.7641375, lon: 145.0112251 };
    await phone.travel(step.journey({ origin }).drive(1000).fixes);
    await step.stopShift(phone);
    expect(['Km', 'Notes'].map(typedIn)).toEqual(['5.00', 'Asked about respite']);
    shows(/^Use the list’s 3\.0\d km/);
  });
});

describe('a log of schema version 2, with switches', () => {
  const open = () =>
    openApp({
      now: Date.parse('2026-10-11T23:13:17Z'),
      databaseBytes: readFileSync(join(__dirname, 'fixtures', 'schema-2-switches.db')),
    });

  test('keeps the same travel off, though a jam is now part of its drive', async () => {
    const phone = await open();
    await phone.tap('Shifts');
    await phone.tap(/3\.02 km/);
    expect(typedIn('Km')).toBe('3.02');
    expect(screen.getByLabelText(/Vehicle · 3\.0\d of 6\.00 km$/)).toBeChecked();
    expect(screen.getByLabelText(/Vehicle · 4\.00 km$/)).not.toBeChecked();
  });

  test('keeps typed km, which a switch leaves alone', async () => {
    const phone = await open();
    await phone.tap('Shifts');
    await phone.tap(/9\.00 km/);
    await phone.tap(/Vehicle · 2\.00 km$/);
    expect(typedIn('Km')).toBe('9.00');
  });

  test('keeps a draft’s switch on the trip that was under way, to its end', async () => {
    const phone = await open();
    await phone.travel(step.journey({ origin: { lat: -37.6345, lon: 144.96 } }).drive(3000).fixes);
    await step.stopShift(phone);
    expect(typedIn('Km')).toBe('1.50');
  });
});

describe('a log of schema version 3', () => {
  const open = () =>
    openApp({
      now: Date.parse('2026-10-11T22:38:04Z'),
      databaseBytes: readFileSync(join(__dirname, 'fixtures', 'schema-3.db')),
    });

  test('keeps a figure that switches had moved, as a typed total', async () => {
    const phone = await open();
    await phone.tap('Shifts');
    for (const name of [/8\.41 km/, '1 stop on the way', /Part 2/, 'Count walking'])
      await phone.tap(name);
    expect(typedIn('Km')).toBe('8.41');
  });

  test('keeps its running shift without walking, and the note that was being typed', async () => {
    const phone = await open();
    reads('live-km', '2.00 km');
    shows('Distance without walking');
    await phone.tap('Open it');
    expect(typedIn('Note')).toBe('Felt dizzy');
  });
});

describe.each(['log', 'backup'])('a %s of schema version 3, with typed km', (kind) => {
  const fixture = (name) => readFileSync(join(__dirname, 'fixtures', `schema-3-${name}.db`));
  const now = Date.parse('2026-10-11T23:15:09Z');
  async function open() {
    if (kind === 'log') return openApp({ now, databaseBytes: fixture('typed') });
    const phone = await openApp({ now, onboarded: false });
    await step.pickBackup(phone, fixture('backup'));
    await phone.tap('Restore');
    return phone;
  }

  test('keeps its km, and the same trips off', async () => {
    const phone = await open();
    expect(phone.shifts()).toMatchObject([
      { km: '12.00', kmEdited: 0 },
      { km: '7.00', kmEdited: 1 },
      { km: '9.00', kmEdited: 1 },
    ]);
    await phone.tap('Shifts');
    await phone.tap(/12\.00 km/);
    expect(typedIn('Km')).toBe('12.00');
    expect(screen.getByLabelText(/Vehicle · 4\.00 of 10\.00 km$/)).toBeChecked();
    shows('1 walk left out, 1.00 km');
    step.lacks(/^Use the list/);
  });

  test('keeps a draft’s figure and its switch', async () => {
    const phone = await open();
    await phone.tap('Open it');
    expect(typedIn('Km')).toBe('6.00');
    expect(screen.getByLabelText(/Vehicle · 5\.00 km$/)).not.toBeChecked();
    await phone.tap('Save');
    await phone.tap('Keep 6.00 km');
    expect(phone.shifts()[1]).toMatchObject({ km: '6.00', kmEdited: 1 });
  });

  if (kind === 'backup') return;
  test('keeps a running shift’s typed km, and goes on measuring', async () => {
    const phone = await open();
    const origin = { lat: -37.5312107, lon: 144.96 };
    await phone.travel(step.journey({ origin }).drive(1000).fixes);
    await step.stopShift(phone);
    expect(typedIn('Km')).toBe('9.00');
    shows('Use the list’s 5.00 km');
  });
});

describe('a log of schema version 4', () => {
  const open = () =>
    openApp({
      now: Date.parse('2026-10-11T22:23:42.000Z'),
      databaseBytes: readFileSync(join(__dirname, 'fixtures', 'schema-4.db')),
    });

  test('keeps a shift’s missed km and its switch', async () => {
    const phone = await open();
    await phone.tap('Shifts');
    await phone.tap(/14\.00 km/);
    expect(['Km', 'Missed km'].map(typedIn)).toEqual(['14.00', '6.00']);
    expect(screen.getByLabelText(/Vehicle · 3\.00 km$/)).not.toBeChecked();
  });

  test('keeps a running shift’s missed km, and the total in its draft', async () => {
    const phone = await open();
    await phone.travel(
      step.journey({ origin: { lat: -37.6930884, lon: 144.96 } }).drive(1000).fixes,
    );
    await step.stopShift(phone);
    expect(typedIn('Km')).toBe('9');
    shows('Use the list’s 4.50 km');
  });
});
