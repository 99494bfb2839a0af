/** A log or a backup that cannot be used. `reason` is newer, damaged or foreign. */
export class LogError extends Error {
  constructor(reason) {
    super(`The log is ${reason}`);
    this.reason = reason;
  }
}

export const mentions = (error, pattern) => pattern.test(String(error?.message));

const DAMAGE =
  /malformed|not a database|file format|no such (column|table)|has no column|key mismatch/;

/** A damaged index can break a constraint, and a browser reports every failed statement alike. */
const MAY_BE_DAMAGE = /constraint failed|Error finalizing statement/;

export async function isSound(db) {
  const row = await db.getFirstAsync('PRAGMA integrity_check(1)').catch(() => null);
  return row?.integrity_check === 'ok';
}

export async function showsDamage(error, db) {
  if (error?.reason === 'damaged' || mentions(error, DAMAGE)) return true;
  return mentions(error, MAY_BE_DAMAGE) && db !== null && !(await isSound(db));
}

/** For a failed read of a file that may be damaged. A failure that may pass must not cost rows. */
export function nullIfDamaged(error) {
  if (mentions(error, /I\/O error|locked|is full|out of memory|NullPointer|closed resource/))
    throw error;
  return null;
}
