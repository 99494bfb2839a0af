// Reads what backup and restore need to know of a log.
import { LONGEST_SHIFT } from '../domain/shiftTimes';
import { listActivities } from './activities';
import { forgivingDamage } from './copyLog';
import { LogError, mentions } from './failures';
import { isNewer, versionOf } from './migrations';
import { isLog } from './schemaShape';
import { getActiveShift, updateShift } from './shifts';
import { readTrack } from './tracks';

export const countContents = (db) =>
  db.getFirstAsync(`
    SELECT count(*) AS shifts, (SELECT count(*) FROM clients) AS clients, max(startAt) AS lastAt,
      zone, (SELECT backedUpAt FROM settings) AS savedAt
    FROM shifts`);

/** Throws a `LogError` for a file that no rows can be copied from. */
export const checkBackup = (db) =>
  forgivingDamage(db, async () => {
    const names = await db.getAllAsync('SELECT name FROM sqlite_schema', []).catch((error) => {
      throw new LogError(mentions(error, /not a database/) ? 'foreign' : 'damaged');
    });
    const isOurs = names.some(({ name }) => name === 'oneActiveShift');
    if (isOurs && isNewer(await versionOf(db))) throw new LogError('newer');
    if (!(await isLog(db))) throw new LogError(isOurs ? 'damaged' : 'foreign');
  });

/** Counts the completed `shifts` and the `clients` of `log` that are newer than `copy` has them. */
export async function countReplaced(log, copy) {
  async function countNewer(table, condition) {
    const { rows } = await log.getFirstAsync(
      `SELECT json_group_object(id, updatedAt) AS rows FROM ${table} WHERE ${condition}`,
    );
    const { count } = await copy.getFirstAsync(
      `SELECT count(*) AS count FROM json_each(?) WHERE NOT EXISTS
       (SELECT 1 FROM ${table} WHERE ${table}.id = key AND updatedAt >= value)`,
      [rows],
    );
    return count;
  }
  const held = await countContents(log);
  return {
    shifts: await countNewer('shifts', "status = 'completed'"),
    clients: await countNewer('clients', 'true'),
    isRunning: (await getActiveShift(log)) !== null,
    isEmpty: held.shifts + held.clients === 0,
  };
}

/** Ends a shift that was running in a backup at its last sign. Resolves to whether there was one. */
export async function endAtLastSign(db) {
  const shift = await getActiveShift(db);
  if (!shift) return false;
  const { id, startAt } = shift;
  const { track } = await readTrack(db, shift);
  const signs = [
    startAt + 1,
    track.life.aliveAt,
    ...(await listActivities(db, id)).map(({ at }) => at),
  ];
  const endAt = shift.endAt ?? Math.min(Math.max(...signs), startAt + LONGEST_SHIFT);
  await updateShift(db, id, { status: 'completed', endAt });
  await db.runAsync('UPDATE tracks SET stoppedAt = coalesce(stoppedAt, ?) WHERE shiftId = ?', [
    endAt,
    id,
  ]);
  return true;
}
