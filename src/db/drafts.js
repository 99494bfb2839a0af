import { insertRows, overwrite } from './rows';

export async function listDrafts(db) {
  const rows = await db.getAllAsync('SELECT * FROM drafts', []);
  return rows.map((row) => ({ ...row, changes: JSON.parse(row.changes) }));
}

export const saveDraft = (db, draft) => insertRows(db, 'drafts', [draft], overwrite(['changes']));

export const deleteDraft = (db, name) => db.runAsync('DELETE FROM drafts WHERE name = ?', [name]);
