import { checked } from './rowRules';
import { updateRow, withBooleans } from './rows';

const toSettings = withBooleans('diagnosticsEnabled', 'isPro', 'isSetUp', 'leavesOutWalking');

export const getSettings = async (db) =>
  toSettings(checked('settings', await db.getFirstAsync('SELECT * FROM settings')));

export const updateSettings = (db, changes) => updateRow(db, 'settings', 1, changes);
