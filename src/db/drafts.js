import { checksumOf, parseChecked } from './checksums';
import { insertRows, overwrite } from './rows';

/** A damaged draft is left out. */
export async function listDrafts(db) {
  const rows = await db.getAllAsync('SELECT name, shiftId, changes, checksum FROM drafts', []);
  return rows
    .map(({ checksum, ...row }) => ({ ...row, changes: parseChecked(row.changes, checksum) }))
    .filter(({ changes }) => changes !== null);
}

export const saveDraft = (db, draft) =>
  insertRows(
    db,
    'drafts',
    [{ ...draft, checksum: checksumOf(draft.changes) }],
    overwrite(['shiftId', 'changes', 'checksum']),
  );

export const deleteDraft = (db, name) => db.runAsync('DELETE FROM drafts WHERE name = ?', [name]);
