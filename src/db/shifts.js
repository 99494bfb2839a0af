import { isWithin } from '../domain/calendar';
import { LONGEST_SHIFT } from '../domain/shiftTimes';
import { MINUTE } from '../domain/time';
import { FURTHEST_OFFSET, wallStartOf } from '../domain/zones';
import { checked } from './rowRules';
import { insertRows, updateRow } from './rows';

const toShift = (row) =>
  row && {
    ...checked('shifts', row),
    kmEdited: row.kmEdited === 1,
    tripChoices: JSON.parse(row.tripChoices),
  };

const SHIFTS = `
  SELECT shifts.*, (SELECT name FROM clients WHERE id = clientId) AS clientName FROM shifts`;

const one = async (db, clauses, values = []) =>
  toShift(await db.getFirstAsync(`${SHIFTS} ${clauses}`, values));

const all = async (db, clauses, values) =>
  (await db.getAllAsync(`${SHIFTS} ${clauses}`, values)).map(toShift);

export const getShift = (db, id) => one(db, 'WHERE id = ?', [id]);

/** An active shift that has an end is one that Stop has not finished with yet. */
export const getActiveShift = (db) => one(db, "WHERE status = 'active'");

/** The last fixes of these shifts may still be on their way. */
export const listLastStoppedShifts = (db) =>
  all(
    db,
    `WHERE status = 'completed' AND id IN
     (SELECT shiftId FROM tracks WHERE stoppedAt NOT NULL ORDER BY stoppedAt DESC LIMIT 3)`,
    [],
  );

/** No completed shift that started before this can reach `time`. */
const earliestStartReaching = (time) => time - LONGEST_SHIFT - MINUTE;

/** The completed shifts that may touch a range, and the active one. */
export const listShiftsNear = (db, { from, to }) =>
  all(db, "WHERE startAt BETWEEN ? AND ? OR status = 'active'", [earliestStartReaching(from), to]);

/** The moments at which a range of wall times can lie, in any zone. */
const anywhere = ({ from, to }) => [from - FURTHEST_OFFSET, to + FURTHEST_OFFSET];

/** The completed shifts that start in a range of wall times, each by its own clock, oldest first. */
export async function listCompletedShifts(db, range) {
  const near = await all(
    db,
    "WHERE startAt >= ? AND startAt < ? AND status = 'completed' ORDER BY startAt, id",
    anywhere(range),
  );
  return near.filter((shift) => isWithin(wallStartOf(shift), range));
}

/** The same shifts, each with the labels of its activities in order. */
export async function listTimesheetShifts(db, range) {
  const shifts = await listCompletedShifts(db, range);
  const labels = new Map(shifts.map(({ id }) => [id, []]));
  const activities = await db.getAllAsync(
    `SELECT shiftId, label FROM shifts
     JOIN activityLogs ON shiftId = shifts.id
     JOIN activityTypes ON activityTypes.id = activityTypeId
     WHERE startAt >= ? AND startAt < ? ORDER BY at, activityLogs.rowid`,
    anywhere(range),
  );
  for (const { shiftId, label } of activities) labels.get(shiftId)?.push(label);
  return shifts.map((shift) => ({ ...shift, activityLabels: labels.get(shift.id) }));
}

/** `clientId` is undefined for all clients, and null for shifts without one. */
export function listNewestShifts(db, { clientId, limit }) {
  const [ofClient, client] =
    clientId === undefined ? ['', []] : ['WHERE clientId IS ?', [clientId]];
  return all(db, `${ofClient} ORDER BY startAt DESC, id DESC LIMIT ?`, [...client, limit]);
}

export const insertShift = (db, shift) => insertRows(db, 'shifts', [shift]);

export const updateShift = (db, id, changes) => updateRow(db, 'shifts', id, changes);

/** Its track, points and activities go with it, by cascade. */
export const deleteShift = (db, id) => db.runAsync('DELETE FROM shifts WHERE id = ?', [id]);

/** The start of the first shift after `time`, or null. */
export const firstStartAfter = async (db, time) =>
  (await db.getFirstAsync('SELECT min(startAt) AS at FROM shifts WHERE startAt > ?', [time])).at;
