import { openApp } from '../support/phone';
import { choose, fill, lacks, NOT_SAVED, shows, typedIn } from './steps';

const settingsOf = (phone) => phone.database.query('SELECT * FROM settings')[0];
const firstLaunch = (options) => openApp({ onboarded: false, access: 'undetermined', ...options });

test.each(['ios', 'android'])('on %s it explains, asks twice and sets up, once', async (os) => {
  const phone = await firstLaunch({ os });
  shows('Location is used only while a shift runs.');
  expect(phone.gps.prompts).toEqual([]);
  await phone.tap('Continue');
  await phone.tap('Continue');
  expect(phone.gps.prompts.slice(0, 2)).toEqual(['foreground', 'always']);

  await fill(phone, { 'Default km rate': '0,88', Currency: 'nzd' });
  await choose(phone, 'Week starts on', 'Sunday');
  await phone.tap('Get started');
  expect(settingsOf(phone)).toMatchObject({
    defaultKmRate: '0.88',
    currency: 'NZD',
    weekStartDay: 0,
    roundingMinutes: 0,
  });
  expect(phone.gps.isOn()).toBe(false);

  await phone.launch();
  shows('Start');
});

test('on Android each permission can be skipped', async () => {
  const phone = await firstLaunch({ os: 'android' });
  await phone.tap('Not now');
  shows('Set up your timesheet');
  expect(phone.gps.prompts).toEqual([]);

  await phone.launch();
  await phone.tap('Continue');
  await phone.tap('Not now');
  shows('Set up your timesheet');
  expect(phone.gps.prompts).toEqual(['foreground']);
});

test('the locale’s currency can be corrected, and a failed write keeps it', async () => {
  const phone = await firstLaunch({ os: 'android', locale: { currencyCode: 'USD' } });
  await phone.tap('Not now');
  expect(typedIn('Currency')).toBe('USD');
  await fill(phone, { Currency: 'dollars' });
  shows(/three-letter currency code/);

  await fill(phone, { Currency: 'AUD' });
  phone.database.failWrites();
  await phone.tap('Get started');
  shows(NOT_SAVED);
  expect(typedIn('Currency')).toBe('AUD');
});

test('on iOS the system’s prompt is the only place to refuse', async () => {
  const phone = await firstLaunch({ os: 'ios' });
  phone.gps.allows.always = false;
  for (const step of ['Count your kilometres', /even when the app is closed or not in use/]) {
    shows(step);
    lacks(/^(Not now|Allow)/);
    await phone.tap('Continue');
  }
  shows('Set up your timesheet');
});

test('a log that comes back from an iPhone’s backup is not set up again', async () => {
  const phone = await firstLaunch({ access: 'always' });
  await phone.tap('Continue');
  await fill(phone, { 'Default km rate': '0.88', Currency: 'NZD' });
  await phone.tap('Get started');
  phone.storage.clear();
  await phone.launch();

  shows('Start');
  expect(settingsOf(phone)).toMatchObject({ defaultKmRate: '0.88', currency: 'NZD' });
});
