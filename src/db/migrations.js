import { upgradeTripChoices } from './upgradeTripChoices';

// Migration n is entry n - 1, and `user_version` holds the last one applied.
// Released entries never change: add a new one.
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultKmRate TEXT NOT NULL DEFAULT '0.00',
    weekStartDay INTEGER NOT NULL DEFAULT 1 CHECK (weekStartDay BETWEEN 0 AND 6),
    currency TEXT NOT NULL DEFAULT 'AUD',
    roundingMinutes INTEGER NOT NULL DEFAULT 0 CHECK (roundingMinutes IN (0, 6, 15)),
    diagnosticsEnabled INTEGER NOT NULL DEFAULT 1,
    isPro INTEGER NOT NULL DEFAULT 0,
    proCheckedAt INTEGER
  );

  CREATE TABLE clients (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    hourlyRate TEXT NOT NULL,
    kmRateOverride TEXT,
    notes TEXT NOT NULL,
    archived INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE shifts (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT REFERENCES clients (id) ON DELETE RESTRICT,
    status TEXT NOT NULL CHECK (status IN ('active', 'completed')),
    startAt INTEGER NOT NULL,
    endAt INTEGER CHECK (endAt > startAt),
    breakMinutes INTEGER NOT NULL CHECK (breakMinutes >= 0),
    hourlyRate TEXT NOT NULL,
    kmRate TEXT NOT NULL,
    gpsKm REAL NOT NULL,
    km TEXT NOT NULL,
    kmEdited INTEGER NOT NULL,
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK (status = 'active' OR endAt IS NOT NULL)
  );
  CREATE UNIQUE INDEX oneActiveShift ON shifts (status) WHERE status = 'active';
  CREATE INDEX shiftsByStart ON shifts (startAt, id);
  CREATE INDEX shiftsByClient ON shifts (clientId, startAt, id);

  CREATE TABLE tracks (
    shiftId TEXT PRIMARY KEY NOT NULL REFERENCES shifts (id) ON DELETE CASCADE,
    meter TEXT NOT NULL,
    stoppedAt INTEGER,
    aliveAt INTEGER NOT NULL,
    lastFixAt INTEGER,
    quietFrom INTEGER,
    quietUntil INTEGER
  );

  CREATE TABLE trackPoints (
    id TEXT GENERATED ALWAYS AS (shiftId || ':' || recordedAt) VIRTUAL,
    shiftId TEXT NOT NULL REFERENCES shifts (id) ON DELETE CASCADE,
    recordedAt INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    accepted INTEGER NOT NULL,
    PRIMARY KEY (shiftId, recordedAt)
  ) WITHOUT ROWID;

  CREATE TABLE activityTypes (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    hidden INTEGER NOT NULL DEFAULT 0,
    builtIn INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE activityLogs (
    id TEXT PRIMARY KEY NOT NULL,
    shiftId TEXT NOT NULL REFERENCES shifts (id) ON DELETE CASCADE,
    activityTypeId TEXT NOT NULL REFERENCES activityTypes (id),
    at INTEGER NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX activityLogsByShift ON activityLogs (shiftId, at);
  `,
  `
  ALTER TABLE shifts ADD COLUMN zone TEXT NOT NULL DEFAULT '';
  ALTER TABLE shifts ADD COLUMN tripChoices TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE shifts ADD COLUMN kmTypedAt INTEGER;

  ALTER TABLE tracks ADD COLUMN clock TEXT NOT NULL DEFAULT '{"offset":0,"rival":null}';
  ALTER TABLE tracks ADD COLUMN untracked TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE tracks ADD COLUMN setBack INTEGER NOT NULL DEFAULT 0;
  -- Version 1 stored a picked end as the moment of Stop, which came no sooner than the last fix.
  UPDATE tracks SET stoppedAt = max(stoppedAt, coalesce(lastFixAt, 0) - 10000);
  CREATE INDEX tracksByStop ON tracks (stoppedAt);

  ALTER TABLE settings ADD COLUMN backedUpAt INTEGER;
  ALTER TABLE settings ADD COLUMN isSetUp INTEGER NOT NULL DEFAULT 0;
  UPDATE settings SET isSetUp = 1
  WHERE (defaultKmRate, weekStartDay, currency, roundingMinutes) != ('0.00', 1, 'AUD', 0)
    OR EXISTS (SELECT 1 FROM shifts) OR EXISTS (SELECT 1 FROM clients);

  CREATE TABLE drafts (
    name TEXT PRIMARY KEY NOT NULL,
    shiftId TEXT REFERENCES shifts (id) ON DELETE CASCADE,
    changes TEXT NOT NULL
  );
  `,
  `
  ALTER TABLE tracks RENAME COLUMN setBack TO correction;
  ALTER TABLE tracks RENAME COLUMN clock TO dating;
  ALTER TABLE tracks ADD COLUMN quietSpells TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE tracks ADD COLUMN checksum INTEGER;
  ALTER TABLE drafts ADD COLUMN checksum INTEGER;
  ALTER TABLE shifts ADD COLUMN kmBasis TEXT;
  ALTER TABLE settings ADD COLUMN leavesOutWalking INTEGER NOT NULL DEFAULT 0;
  `,
  `
  ALTER TABLE shifts DROP COLUMN kmBasis;
  ALTER TABLE shifts DROP COLUMN kmTypedAt;
  ALTER TABLE shifts ADD COLUMN missedKm TEXT NOT NULL DEFAULT '0.00';
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** No release will have a version of four digits, so that is damage. */
export const isNewer = (version) => version > SCHEMA_VERSION && version < 1000;

export const versionOf = async (db) => (await db.getFirstAsync('PRAGMA user_version')).user_version;

/** Takes a log from one version to another. `zone` is given to shifts that were stored without one. */
export async function migrate(db, from, to, zone) {
  await db.execAsync(`${MIGRATIONS.slice(from, to).join('\n')}; PRAGMA user_version = ${to};`);
  if (from < 2 && to >= 2) await db.runAsync('UPDATE shifts SET zone = ?', [zone]);
  if (from === 2 && to >= 3) await upgradeTripChoices(db);
}
