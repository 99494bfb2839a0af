import { readerOf, updateRow } from './rows';

const toSettings = readerOf('settings', [
  'diagnosticsEnabled',
  'isPro',
  'isSetUp',
  'leavesOutWalking',
]);

export const getSettings = async (db) =>
  toSettings(await db.getFirstAsync('SELECT * FROM settings'));

export const updateSettings = (db, changes) => updateRow(db, 'settings', 1, changes);
