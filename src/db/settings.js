import { readerOf, updateRow } from './rows';

const toSettings = readerOf('settings', [
  'diagnosticsEnabled',
  'isPro',
  'isSetUp',
  'leavesOutWalking',
]);

/** A log that `hasShifts` but is not set up has lost its settings to damage. */
const SETTINGS =
  'SELECT *, NOT isSetUp AND EXISTS (SELECT 1 FROM shifts) AS hasShifts FROM settings';

export const getSettings = async (db) => toSettings(await db.getFirstAsync(SETTINGS));

export const updateSettings = (db, changes) => updateRow(db, 'settings', 1, changes);
