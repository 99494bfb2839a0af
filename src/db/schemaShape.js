// Compares a file's schema with those that the migrations make. The version in its header is not
// enough, because damage can change that number.
import { nullIfDamaged } from './failures';
import { migrate, SCHEMA_VERSION, versionOf } from './migrations';

/** Each column, constraint and index of the schema is one clause or a few. */
const clausesOf = async (db) =>
  (await db.getAllAsync('SELECT sql FROM sqlite_schema', [])).flatMap(({ sql }) =>
    String(sql).split(/\s*,\s*/),
  );

/** Whether `db` is a log from which rows can be copied. */
export async function isLog(db) {
  const ours = await db
    .getAllAsync(
      "SELECT type FROM sqlite_schema WHERE type = 'view' OR name IN ('trackPoints', 'oneActiveShift')",
      [],
    )
    .catch(nullIfDamaged);
  // Reading a view would run whatever a stranger's file has put in it.
  return ours?.length > 0 && ours.every(({ type }) => type !== 'view');
}

/**
 * Resolves to the `version` whose schema is most like that of `log`, and the number of clauses that
 * are `misfits`. The migrations are tried out in the empty database `blank`, which is left empty.
 */
export async function closestSchema(log, blank) {
  const found = await clausesOf(log);
  const stated = await versionOf(log).catch(nullIfDamaged);
  const countMissing = (some, others) => some.filter((clause) => !others.includes(clause)).length;
  let closest = { misfits: Infinity };
  await blank.execAsync('BEGIN');
  for (let version = 1; version <= SCHEMA_VERSION; version++) {
    await migrate(blank, version - 1, version, 'UTC');
    const made = await clausesOf(blank);
    const misfits = countMissing(found, made) + countMissing(made, found);
    // A migration that changes only data leaves the schema as it was, so there the header decides.
    if (misfits < closest.misfits || (misfits === closest.misfits && closest.version !== stated))
      closest = { version, misfits };
  }
  await blank.execAsync('ROLLBACK');
  return closest;
}
