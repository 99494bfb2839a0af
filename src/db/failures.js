/** A log or a backup that cannot be used. `reason` is newer, damaged or foreign. */
export class LogError extends Error {
  constructor(reason) {
    super(`The log is ${reason}`);
    this.reason = reason;
  }
}

export const mentions = (error, pattern) => pattern.test(String(error?.message));

const DAMAGE = /malformed|not a database|file format/;

/**
 * These come from a damaged schema or index, but also from a mistake in our own SQL. A browser gives
 * the last message for every statement that fails as it runs.
 */
const MAY_BE_DAMAGE =
  /no such (column|table)|has no column|key mismatch|constraint failed|Error finalizing statement/;

/** `isSound()` examines the log, and is called only where the error leaves room for doubt. */
export async function showsDamage(error, isSound) {
  if (error?.reason === 'damaged' || mentions(error, DAMAGE)) return true;
  return mentions(error, MAY_BE_DAMAGE) && !(await isSound());
}

/** Takes a failed read for damage, unless the failure may pass: that must not cost rows. */
export function nullIfDamaged(error) {
  if (mentions(error, /I\/O error|locked|is full|out of memory|NullPointer|closed resource/))
    throw error;
  return null;
}
