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

const deleteNext = () => partsOf(NEXT).forEach((file) => file.delete());

export const logFileName = () => DATABASE_NAME;

/** The name of an empty file in which to build the next log. */
export function beginNextFile() {
  deleteNext();
  return NEXT;
}

/** Keeps a copy of the present file, and puts the next in its place. Both must be closed. */
export async function adoptNextFile() {
  const kept = new Directory(damagedFolder(), String(Date.now()));
  kept.create({ intermediates: true, idempotent: true });
  const parts = partsOf(DATABASE_NAME);
  for (const file of parts) await file.copy(kept, { overwrite: true });
  // With no wait in between, since the old log's journal must never meet the new file.
  parts.filter(({ name }) => name !== DATABASE_NAME).forEach((file) => file.delete());
  new File(folder(), NEXT).moveSync(new File(folder(), DATABASE_NAME), { overwrite: true });
}

export function deleteDamagedFiles() {
  deleteNext();
  if (damagedFolder().exists) damagedFolder().delete();
}
