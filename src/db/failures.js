/** A log or a backup that cannot be used. `reason` is newer, damaged or foreign. */
export class LogError extends Error {
  constructor(reason) {
    super(`The log is ${reason}`);
    this.reason = reason;
  }
}

export const mentions = (error, pattern) => pattern.test(String(error?.message));

/** For an error from the first reading of a picked file. */
export function refuseFile(error) {
  throw new LogError(mentions(error, /not a database/) ? 'foreign' : 'damaged');
}

export async function passesCheck(db, pragma) {
  const row = await db.getFirstAsync(`PRAGMA ${pragma}(1)`).catch(() => null);
  return row?.[pragma] === 'ok';
}

export async function showsDamage(error, db) {
  if (error?.reason === 'damaged' || mentions(error, /malformed|not a database/)) return true;
  // A browser reports every failed statement in these words.
  const isVague = mentions(error, /Error finalizing statement/);
  return isVague && db !== null && !(await passesCheck(db, 'quick_check'));
}
