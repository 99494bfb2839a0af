import { insertRows, readerOf, updateRow } from './rows';

export async function listActivityTypes(db) {
  const rows = await db.getAllAsync('SELECT * FROM activityTypes ORDER BY sortOrder');
  return rows.map(readerOf('activityTypes', ['hidden', 'builtIn']));
}

export const insertActivityType = (db, id, label) =>
  db.runAsync(
    `INSERT INTO activityTypes (id, label, sortOrder)
     SELECT ?, ?, max(sortOrder) + 1 FROM activityTypes`,
    [id, label],
  );

export const updateActivityType = (db, id, changes) => updateRow(db, 'activityTypes', id, changes);

export async function listActivities(db, shiftId) {
  // The type is looked up, so that one which damage has lost is noticed here.
  const rows = await db.getAllAsync(
    `SELECT id, at, note, (SELECT id FROM activityTypes NOT INDEXED WHERE id = activityTypeId) AS activityTypeId
     FROM activityLogs WHERE shiftId = ? ORDER BY at, rowid`,
    [shiftId],
  );
  return rows.map(readerOf('activityLogs'));
}

export const insertActivities = (db, shiftId, activities) =>
  insertRows(
    db,
    'activityLogs',
    activities.map((activity) => ({ ...activity, shiftId })),
  );

export async function replaceActivities(db, shiftId, activities) {
  await db.runAsync('DELETE FROM activityLogs WHERE shiftId = ?', [shiftId]);
  await insertActivities(db, shiftId, activities);
}

export const deleteActivity = (db, id) =>
  db.runAsync('DELETE FROM activityLogs WHERE id = ?', [id]);
