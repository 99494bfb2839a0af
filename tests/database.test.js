import { shows } from './screens/steps';
import { createPhone, openApp } from './support/phone';

test('the database itself refuses a second active shift and a shift with no such client', async () => {
  const phone = await openApp();
  await phone.tap('Start shift');
  const { query } = phone.database;
  query('CREATE TEMP TABLE copy AS SELECT * FROM shifts');
  query("UPDATE copy SET id = 'second'");

  expect(() => query('INSERT INTO shifts SELECT * FROM copy')).toThrow(/UNIQUE.*status/);
  expect(() => query("UPDATE shifts SET clientId = 'nobody'")).toThrow(/FOREIGN KEY/);
});

test('a log from a newer app is refused and left as it is', async () => {
  const phone = await openApp();
  phone.database.query('PRAGMA user_version = 999');
  const before = phone.database.bytes();
  await phone.launch();

  shows('Update the app');
  expect(phone.database.bytes().equals(before)).toBe(true);
});

test('a first launch that fails halfway leaves nothing half made, and can be tried again', async () => {
  const phone = createPhone({ onboarded: false });
  phone.database.failAt(/INTO activityTypes/);
  await phone.launch();
  shows('Your log could not be opened');
  expect(phone.database.query('SELECT name FROM sqlite_schema')).toEqual([]);

  await phone.tap('Try again');
  shows('Count your kilometres');
});
