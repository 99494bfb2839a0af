import { screen } from '@testing-library/react-native';

import { SECOND } from '../../src/domain/time';
import { createPhone, openApp } from '../support/phone';
import { addClient, addShift, buyPro, fill, lacks, shows, typedIn } from './steps';

const isPro = (phone) => phone.database.query('SELECT isPro FROM settings')[0].isPro === 1;
const storeOf = (phone) => phone.require('src/services/billing/testBilling').testBilling;
const UNREACHABLE = /store could not be reached/;

async function withThreeClients() {
  const phone = await openApp();
  for (const name of ['Client A', 'Client B', 'Client C']) await addClient(phone, name);
  return phone;
}

async function toggleArchived(phone, name) {
  await phone.tap(new RegExp(`^${name}, `));
  await phone.tap('Archived');
  await phone.tap('Save');
}

test('closing the paywall keeps what was typed, and saves nothing', async () => {
  const phone = await withThreeClients();
  await addClient(phone, 'Client D');
  shows('The free plan has room for 3 active clients.');
  await phone.tap('Back');

  expect(typedIn('Name')).toBe('Client D');
  expect(phone.database.query('SELECT id FROM clients')).toHaveLength(3);
});

test('archiving makes room, and un-archiving past the limit goes on after buying', async () => {
  const phone = await withThreeClients();
  await toggleArchived(phone, 'Client A');
  await addClient(phone, 'Client D');
  await toggleArchived(phone, 'Client A');
  await phone.tap('Buy Pro');

  expect(phone.database.query('SELECT id FROM clients WHERE NOT archived')).toHaveLength(4);
});

test('another week can be read for free, and is exported after buying', async () => {
  const phone = await openApp();
  await addShift(phone, { 'Start date': '2026-10-11' });
  await phone.tap('Summary');
  await phone.tap('Previous week');
  await phone.tap('Export');
  await phone.tap('Export CSV');
  expect(phone.files.shared).toEqual([]);
  await phone.tap('Buy Pro');

  expect(phone.files.shared).toHaveLength(1);
});

test('after a refund, clients and custom activities stay usable', async () => {
  const phone = await withThreeClients();
  await phone.tap('Settings');
  await phone.tap(/^Quick activities: /);
  await phone.tap('Add an activity');
  await phone.tap('Buy Pro');
  await fill(phone, { Name: 'Swim' });
  await phone.tap('Save');
  await phone.tap('Rename Swim');
  await fill(phone, { Name: 'Hydrotherapy' });
  await phone.tap('Save');
  await phone.tap('Back');
  await addClient(phone, 'Client D');

  storeOf(phone).answerWith('free');
  await phone.tap('Settings');
  await phone.tap('Restore purchase');
  shows(/no Pro purchase/);
  expect(isPro(phone)).toBe(false);

  await phone.tap('Clients');
  await phone.tap(/^Client D, /);
  await fill(phone, { 'Hourly rate': '75' });
  await phone.tap('Save');
  shows(/\$75\.00\/h/);
  await phone.tap('Home');
  await phone.tap('Start shift');
  await phone.tap('Hydrotherapy');
  shows(/^Logged \d/);
  await phone.tap('Settings');
  await phone.tap(/^Quick activities: /);
  await phone.tap('Rename Hydrotherapy');
  shows('The free plan has the built-in activities.');
});

test('a store error keeps the last known status', async () => {
  const phone = await openApp();
  await buyPro(phone);
  storeOf(phone).answerWith('error');
  await phone.tap('Restore purchase');

  shows(UNREACHABLE);
  expect(isPro(phone)).toBe(true);
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));
  afterEach(() => {
    jest.restoreAllMocks();
    delete process.env.EXPO_PUBLIC_TEST_PURCHASES;
  });

  async function launchWith(billing) {
    const phone = createPhone();
    phone.nativeModules.ShiftLogBilling = { getProStatus: async () => 'free', ...billing };
    await phone.launch();
    return phone;
  }

  test('with no store module says that it cannot sell Pro, and offers no retry', async () => {
    const phone = await openApp();
    await phone.tap('Settings');
    lacks('Restore purchase');
    await phone.tap('Unlock Pro');

    shows('This build of the app cannot sell Pro.');
    lacks(/test purchase|Buy Pro|Restore purchase/);
  });

  test('shows the store’s price, and a purchase that is pending', async () => {
    const phone = await launchWith({
      getProPrice: async () => 'A$14.99',
      buyPro: async () => 'pending',
    });
    await phone.tap('Settings');
    await phone.tap('Unlock Pro');
    await phone.tap('Buy Pro for A$14.99');
    shows(/waiting for approval or payment/);
    expect(isPro(phone)).toBe(false);
  });

  test('waits for as long as the store’s own sheet is up, with a three-function module', async () => {
    let answer;
    const phone = await launchWith({ buyPro: () => new Promise((done) => (answer = done)) });
    await buyPro(phone);
    await phone.setAppState('inactive');
    await phone.pass(180 * SECOND);
    await phone.foreground();
    lacks(UNREACHABLE);
    await phone.run(() => answer('purchased'));
    shows('Pro is unlocked');
  });

  test('a slow launch check that says "free" does not undo a purchase made meanwhile', async () => {
    let answer;
    const getProStatus = () => new Promise((done) => (answer = done));
    const phone = await launchWith({ getProStatus, buyPro: async () => 'purchased' });
    await buyPro(phone);
    await phone.run(() => answer('free'));
    expect(isPro(phone)).toBe(true);
  });

  test('a purchase that cannot be saved is not blamed on the store', async () => {
    const phone = await launchWith({ buyPro: async () => 'purchased' });
    phone.database.failWrites();
    await buyPro(phone);
    shows(/You own Pro, but that could not be saved/);
    lacks(UNREACHABLE);
  });

  test('uses the stand-in where its build setting asks', async () => {
    process.env.EXPO_PUBLIC_TEST_PURCHASES = '1';
    const phone = await openApp();
    await buyPro(phone);
    expect(isPro(phone)).toBe(true);
  });

  test('waits 15 s for a slow store, and still honours a later purchase', async () => {
    const phone = await openApp();
    let answer;
    phone.nativeModules.ShiftLogBilling = { buyPro: () => new Promise((done) => (answer = done)) };
    await buyPro(phone);
    await phone.pass(14 * SECOND);
    expect(screen.getByLabelText('Waiting for the store')).toBeTruthy();
    await phone.pass(SECOND);
    shows(UNREACHABLE);

    await phone.run(() => answer('purchased'));
    expect(isPro(phone)).toBe(true);
  });
});
