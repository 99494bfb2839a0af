// What only a phone's own screens do.
import { fireEvent, screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { PLATFORMS } from '../tracking/helpers';
import * as step from './steps';
import { fill, lacks, shows } from './steps';

describe.each(PLATFORMS)('%s', (os) => {
  test('the pickers and the text agree in a zone that Date does not follow', async () => {
    const phone = await openApp({ os });
    await phone.background();
    phone.locale.timeZone = 'Australia/Perth';
    await phone.foreground();
    shows('06:00');
    await step.draftShift(phone, { 'Start date': '2026-10-09', 'Start time': '00:15' });
    expect(screen.getByLabelText('Start time: 00:15')).toBeTruthy();
    await phone.tap('Save');
    expect(phone.shifts()[0].startAt).toBe(Date.parse('2026-10-09T00:15+08:00'));
  });

  test('a dialog closes the keyboard, and hides the page from a screen reader', async () => {
    const phone = await openApp({ os });
    await step.draftShift(phone, { Notes: 'Typing' });
    await phone.tap('Back');
    expect(phone.keyboard.isOpen).toBe(false);
    expect(screen.queryByLabelText('Notes', { includeHiddenElements: false })).toBeNull();
    await phone.tap('Keep editing');
    expect(screen.getByLabelText('Notes', { includeHiddenElements: false })).toBeTruthy();
  });

  test('a screen reader moves to a dialog’s title once that is on screen, and only once', async () => {
    const phone = await openApp({ os });
    const title = 'Discard your changes?';
    const layOutTitle = () => phone.run(() => fireEvent(screen.getByText(title), 'layout'));
    await step.draftShift(phone, { Notes: 'Typing' });
    await phone.tap('Back');
    expect(phone.readerFocus).toBeUndefined();
    await layOutTitle();
    expect(phone.readerFocus).toBe(title);
    phone.readerFocus = 'Keep editing';
    await layOutTitle();
    expect(phone.readerFocus).toBe('Keep editing');
  });

  test('an activity gives a light tap, and what changes is announced', async () => {
    const phone = await openApp({ os, access: 'denied' });
    await phone.tap('Start shift');
    phone.felt.length = 0;
    await phone.tap('Transport');
    expect(phone.felt).toEqual(['light']);
    await phone.tap('Edit this shift');
    await fill(phone, { Km: '1,200' });
    expect(phone.announced).toEqual(
      expect.arrayContaining(['No permission', 'Transport logged', expect.stringMatching(/comma/)]),
    );
  });

  test('Settings opens the system’s settings, and shows the privacy policy', async () => {
    const phone = await openApp({ os });
    await phone.tap('Settings');
    await phone.tap('Location settings');
    expect(phone.settingsOpened).toEqual(['app']);
    await phone.tap('Privacy policy');
    shows(/collects location .* even when the app is closed or not in use/);
  });

  test('Delete all data stops the task, and a batch on its way leaves nothing', async () => {
    const phone = await openApp({ os });
    await phone.tap('Start shift');
    const { fixes } = step.journey().drive(2000);
    await phone.travel(fixes.slice(0, 12));
    await step.eraseAll(phone);
    await phone.deliver(fixes.slice(12));
    expect(phone.gps.isOn()).toBe(false);
    expect(phone.database.query('SELECT * FROM trackPoints')).toEqual([]);
  });
});

test.each([
  ['Delete all data', /cannot be undone/],
  [/^Week starts on/, 'Sunday'],
])('Android’s Back cancels the dialog of %s', async (row, inside) => {
  const phone = await openApp({ os: 'android' });
  await phone.tap('Settings');
  await phone.tap(row);
  shows(inside);
  await phone.back();
  lacks(inside);
  shows('Share diagnostics');
});
