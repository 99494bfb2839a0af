// Databases written by the app's own code, outside any phone.
import { insertDefaults } from '../../src/db/defaults';
import { migrate, SCHEMA_VERSION } from '../../src/db/migrations';

/** Returns the file of a log that has been set up, and then written to by `fill(db, sqlite)`. */
export async function writeLog(SqlJs, settings, fill) {
  const sqlite = new SqlJs.Database();
  const db = {
    execAsync: (sql) => sqlite.exec(sql),
    runAsync: (sql, values) => sqlite.run(sql, values),
  };
  sqlite.exec('BEGIN');
  await migrate(db, 0, SCHEMA_VERSION, 'UTC');
  await insertDefaults(db, { isSetUp: true, ...settings });
  await fill?.(db, sqlite);
  sqlite.exec('COMMIT');
  const bytes = sqlite.export();
  sqlite.close();
  return bytes;
}
