// The log's file, and how a damaged one is put aside.
import { Directory, File, Paths } from 'expo-file-system';

import { DATABASE_NAME } from '../constants/build';

const NEXT = `${DATABASE_NAME}.next`;

const folder = () => new Directory(Paths.document, 'SQLite');
const damagedFolder = () => new Directory(folder(), 'damaged');

const partsOf = (name) =>
  ['', '-wal', '-shm', '-journal']
    .map((suffix) => new File(folder(), name + suffix))
    .filter((file) => file.exists);

export function deleteNextFile() {
  // After a move that failed halfway, the next file is the only log there is.
  logFileName();
  partsOf(NEXT).forEach((file) => file.delete());
}

const moveNextIntoPlace = () =>
  new File(folder(), NEXT).moveSync(new File(folder(), DATABASE_NAME), { overwrite: true });

/** A move deletes the old file first. If the app was ended just then, this finishes it. */
export function logFileName() {
  if (!new File(folder(), DATABASE_NAME).exists && new File(folder(), NEXT).exists)
    moveNextIntoPlace();
  return DATABASE_NAME;
}

/** The name of an empty file in which to build the next log. */
export function beginNextFile() {
  deleteNextFile();
  return NEXT;
}

/** Puts the next file in the present one's place. Both must be closed. */
export async function adoptNextFile({ keepsOld }) {
  const parts = partsOf(DATABASE_NAME);
  if (keepsOld) {
    const kept = new Directory(damagedFolder(), String(Date.now()));
    kept.create({ intermediates: true, idempotent: true });
    for (const file of parts) await file.copy(kept, { overwrite: true });
  }
  // With no wait in between, since the old log's journal must never meet the new file.
  parts.filter(({ name }) => name !== DATABASE_NAME).forEach((file) => file.delete());
  moveNextIntoPlace();
}

export function deleteDamagedFiles() {
  deleteNextFile();
  if (damagedFolder().exists) damagedFolder().delete();
}
