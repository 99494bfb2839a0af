// Visits every screen and dialog of the phone app. Each leg awaits `look(name)` at each sight.
import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR } from '../../src/domain/time';
import { SOUTH } from '../support/traces';
import * as step from './steps';
import { fill, shows } from './steps';

export const LONG_NAME =
  'Margaret-Anne Featherstonehaugh-Cholmondeley of the Northern Beaches Day Program';

/** A drive through a tunnel, a walk, and an errand that GPS cannot confirm. */
function outing() {
  const silent = { silent: true };
  const day = step.journey({ every: 15 }).stay(60).drive(5000).drive(1400, silent).drive(2000);
  day.stay(600, { every: 60 }).walk(900).stay(600, { every: 60 });
  day.drive(2000, silent).stay(90);
  return day.drive(2000, { ...silent, heading: SOUTH }).stay(300, { every: 60 }).fixes;
}

/** `visit` makes the taps, checks that they led to `text`, looks, and then taps its way `back`. */
function guide(phone, look) {
  const tapAll = async (names) => {
    for (const name of names) await phone.tap(name);
  };
  return async function visit(taps, text, ...back) {
    await tapAll([taps].flat());
    shows(text);
    await look(String(text));
    await tapAll(back);
  };
}

const labelsOf = (testId) =>
  screen.getAllByTestId(testId).map(({ props }) => props.accessibilityLabel);

async function fillLog(phone) {
  await step.addClient(phone, LONG_NAME, '103.11');
  await step.addClient(phone, 'Christopher Papadopoulos', '67.56');
  const times = (start, end) => ({ 'Start time': start, 'End time': end });
  await step.addShift(phone, { ...times('00:00', '11:30'), Km: '131.6' }, LONG_NAME);
  await step.addShift(phone, { ...times('06:00', '22:00'), Km: '8.2' }, 'Christopher Papadopoulos');
}

async function firstRun(phone, visit) {
  await visit([], 'Count your kilometres');
  phone.setAccess('foreground');
  await visit('Continue', 'Keep counting in your pocket');
  await visit('Continue', 'Set up your timesheet');
  await visit('Get started', 'This week');
  await visit('Shifts', 'No shifts yet');
  await visit('Summary', 'No completed shifts in this week.');
  await visit('Clients', 'Add your first client', 'Add a client');
  await fill(phone, { 'Hourly rate': '1,200' });
  await visit('Save', 'Enter a name.');
  await visit('Back', 'Discard your changes?', 'Discard');
  await step.addClient(phone, 'Client A');
  await visit([/^Client A/, 'Delete client'], 'Delete this client?');
}

async function withoutAlways(phone, visit) {
  await phone.tap('Start shift');
  await phone.travel(step.journey().drive(500).fixes);
  await visit([], /^Km pause while/);
  await visit('Keep counting', 'Keep counting in your pocket');
}

async function workedShift(phone, visit) {
  await step.addClient(phone, LONG_NAME, '103.11');
  await visit(['Home', /^Client: /], 'Choose a client', 'Cancel');
  await visit('Start shift', /^Looking for GPS/);
  await visit('Stop shift', 'Discard: started by mistake', 'Cancel', 'Personal care');
  await phone.travel(outing());
  await visit('Domestic assistance', 'Undo');
  await phone.run(() => fireEvent(screen.getByLabelText('Meal preparation'), 'longPress'));
  await fill(phone, { Note: 'Lunch, and dinner for the freezer' });
  await visit('Cancel', 'Keep editing');
  await visit('Keep editing', 'Save', 'Save');
  await visit('Stop shift', 'Stop this shift?', 'Cancel');
  await step.stopShift(phone);
  await visit([], 'Client and time');
  if (phone.os === 'ios') await visit(/^Start time: /, 'Done', 'Cancel');
  await fill(phone, { Km: '15', 'Start time': '08:30' });
  await visit(['Leave out walking', labelsOf('open-parts')[0]], 'Not tracked');
  await visit('Ended earlier?', 'When did the shift end?', 'Cancel');
  await visit('Add activity', 'Add activity', 'Cancel');
  await visit('Delete shift', 'Delete this shift?', 'Cancel');
  await visit('Save', 'Which km should be saved?');
  await visit('Keep 15.00 km', 'Today');
}

async function forgottenShift(phone, visit) {
  await phone.tap('Start shift');
  await phone.travel(outing());
  phone.forceQuit();
  await phone.pass(16 * HOUR);
  await phone.launch();
  await visit([], 'Is this shift still going?', 'Resume shift');
  await visit('Domestic assistance', /still running from/);
  await visit('Stop shift', 'When did the shift end?');
  await visit(labelsOf('end-offer').at(-1), /^End this shift on/, 'Back');
  await visit('Pick the end time', 'Stop');
}

async function lists(phone, visit) {
  await fillLog(phone);
  await visit(['Home', 'Start shift', 'Shifts'], 'Running');
  await visit('All clients', 'Show shifts of', 'Cancel');
  await visit(['Clients', /^Christopher/, 'Delete client'], 'This client has shifts');
  await visit(['Cancel', 'Back', 'Summary'], 'By day');
  await visit('Export', 'Preview');
  await visit(/^Clients: /, 'Done');
}

async function manyClients(phone, visit) {
  await step.buyPro(phone);
  for (const letter of 'ABCDEFGHIJK') await step.addClient(phone, `Client ${letter}`);
  await visit(['Home', /^Client: /], 'Choose a client');
}

async function settings(phone, visit) {
  await visit('Settings', 'Timesheet');
  await visit(/^Default km rate/, 'Save', 'Cancel');
  await visit(/^Week starts on/, 'Sunday', 'Cancel');
  await visit(/^Round hours up/, /^Applies to every shift/, 'Cancel');
  await visit('Delete all data', /cannot be undone/, 'Cancel');
  await visit('Privacy policy', 'What is stored', 'Back');
  await visit('Unlock Pro', 'Buy Pro', 'Buy Pro');
  await visit(/^Quick activities/, 'Add an activity');
  await visit('Rename Transport', 'Rename activity');
}

async function backups(phone, visit) {
  await visit(['Settings', /^Save a backup: /], /not encrypted/);
  await visit('Save', 'Did you save the file?', 'Yes, saved');
  await step.pickBackup(phone, Buffer.alloc(8192, 7));
  await visit([], 'This file cannot be restored', 'Close');
  await step.addShift(phone, {});
  await phone.tap('Settings');
  await step.pickBackup(phone, phone.files.shared.at(-1).bytes);
  await visit([], /will be lost/, 'Cancel');
  phone.kill();
  phone.database.overwrite(Buffer.alloc(8192, 7));
  await phone.launch();
  await visit([], 'Your log is damaged');
  await visit('Keep what can be read', 'Keep what can be read?');
}

const leg = (name, walk, options) => ({
  name,
  options,
  walk: (phone, look) => walk(phone, guide(phone, look)),
});

/** `options` describe the phone that a leg starts on. */
export const TOUR = [
  leg('the first run', firstRun, { onboarded: false, access: 'undetermined' }),
  leg('a shift without Always', withoutAlways, { access: 'foreground' }),
  leg('a shift from Start to Save', workedShift),
  leg('a shift left running', forgottenShift),
  leg('the lists, Summary and Export', lists),
  leg('a dialog taller than the screen', manyClients),
  leg('Settings and its pages', settings),
  leg('backups and repair', backups),
];
