// Steps that several screen tests share.
import { screen } from '@testing-library/react-native';

import { MINUTE } from '../../src/domain/time';
import { trace } from '../support/traces';

export const shows = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);
export const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const part = (testId) => screen.getByTestId(testId);
export const reads = (testId, text) => expect(part(testId)).toHaveTextContent(text);
export const typedIn = (label) =>
  screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput').props.value;

export const NOT_SAVED = /could not be saved/;

/** Types into each field, or picks where it is a date or a time. */
export async function fill(phone, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await (/ (date|time|day)$/.test(label) ? phone.pick(label, text) : phone.type(label, text));
  }
}

export async function choose(phone, field, option) {
  await phone.tap(new RegExp(`^${field}: `));
  await phone.tap(option);
}

export async function addClient(phone, name, rate = '60', more = {}) {
  await phone.tap('Clients');
  await phone.tap('Add a client');
  await fill(phone, { Name: name, 'Hourly rate': rate, ...more });
  await phone.tap('Save');
}

export async function draftShift(phone, fields, client) {
  await phone.tap('Shifts');
  await phone.tap('Add a shift');
  if (client) await choose(phone, 'Client', client);
  await fill(phone, fields);
}

export async function addShift(phone, fields, client) {
  await draftShift(phone, fields, client);
  await phone.tap('Save');
}

export async function openNewestShift(phone) {
  await phone.tap('Shifts');
  await phone.tap(screen.getAllByTestId('shift-row')[0].props.accessibilityLabel);
}

export async function stopShift(phone) {
  await phone.tap('Stop shift');
  await phone.tap('Stop', { wait: 2000 });
  await phone.pass(1000);
}

/** A noiseless trace that begins now. */
export const journey = (options) => trace({ startAt: Date.now(), noise: 0, ...options });

export async function workShift(phone, minutes) {
  await phone.tap('Home');
  await phone.tap('Start shift');
  await phone.pass(minutes * MINUTE);
  await stopShift(phone);
}

export async function buyPro(phone) {
  await phone.tap('Settings');
  await phone.tap('Unlock Pro');
  await phone.tap('Buy Pro');
}

/** Puts completed shifts straight into the log, for tests that need more than can be typed. */
export function storeShifts(phone, shifts) {
  const { withTransaction } = phone.require('src/db/connection');
  const { insertShift } = phone.require('src/db/shifts');
  const { newManualShift } = phone.require('src/domain/newShift');
  const { newId } = phone.require('src/utils/newId');
  const blank = () =>
    newManualShift({
      id: newId(),
      settings: { defaultKmRate: '0' },
      now: 0,
      zone: phone.locale.timeZone,
    });
  return phone.run(() =>
    withTransaction(async (db) => {
      for (const shift of shifts) await insertShift(db, { ...blank(), ...shift });
    }),
  );
}

/** The name of the control that matches. */
export const shown = (label) => screen.getByLabelText(label).props.accessibilityLabel;

/** Exports the week that Summary is on, and returns the file's text. */
export async function exportWeek(phone) {
  await phone.tap('Summary');
  await phone.tap('Export');
  await phone.tap('Export CSV');
  return phone.files.shared.at(-1).text;
}

export async function eraseAll(phone) {
  await phone.tap('Settings');
  await phone.tap('Delete all data');
  await fill(phone, { 'Type DELETE to confirm': 'DELETE' });
  await phone.tap('Delete');
}

/** Returns the file's bytes. */
export async function saveBackup(phone) {
  await phone.tap('Settings');
  await phone.tap(/^Save a backup: /);
  await phone.tap('Save');
  await phone.tap('Yes, saved');
  return phone.files.shared.at(-1).bytes;
}

export function pickBackup(phone, bytes) {
  phone.files.toPick = bytes;
  return phone.tap('Restore from a backup');
}
