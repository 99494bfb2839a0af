import { screen } from '@testing-library/react-native';

import { openApp } from '../support/phone';
import { addClient, fill, NOT_SAVED, reads, shows, typedIn } from './steps';

const clientsOf = (phone) => phone.database.query('SELECT * FROM clients');

test('a failed write keeps the form, and text is stored as typed', async () => {
  const name = "Robert'); DROP TABLE clients;--";
  const phone = await openApp();
  phone.database.failWrites();
  await addClient(phone, name, '$67.56', { Notes: 'Key safe 😀\nSide gate' });
  shows(NOT_SAVED);
  expect([typedIn('Name'), typedIn('Hourly rate')]).toEqual([name, '$67.56']);

  phone.database.clearFaults();
  await phone.tap('Save');
  expect(clientsOf(phone)).toMatchObject([
    { name, hourlyRate: '67.56', kmRateOverride: null, notes: 'Key safe 😀\nSide gate' },
  ]);
});

test('search ignores case and accents, and says when nothing matches', async () => {
  const phone = await openApp();
  await addClient(phone, 'Nguyễn');
  await addClient(phone, 'Client A');
  await fill(phone, { 'Search clients': 'NGUYEN' });
  reads('client-row', /Nguyễn/);
  await fill(phone, { 'Search clients': 'z' });
  shows('No client matches');
});

test('a client with no shifts can be deleted', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await phone.tap(/^Client A, /);
  await phone.tap('Delete client');
  await phone.tap('Delete');

  shows('Add your first client');
  expect(clientsOf(phone)).toEqual([]);
});

test('a client whose first shift is still running can only be archived, and brought back', async () => {
  const phone = await openApp();
  await addClient(phone, 'Client A');
  await phone.tap('Home');
  await phone.tap('Start shift');
  await phone.tap('Clients');
  await phone.tap(/^Client A, /);
  await phone.tap('Delete client');
  expect(screen.queryByLabelText('Delete')).toBeNull();
  await phone.tap('Archive');
  expect(clientsOf(phone)).toMatchObject([{ archived: 1 }]);

  await phone.tap(/^Client A, /);
  await phone.tap('Archived');
  await phone.tap('Save');
  expect(clientsOf(phone)).toMatchObject([{ archived: 0 }]);
});
