// A page cannot move SQLite's files, so the log takes turns among three names. The one before the
// present is the damaged file, if there has been one.
import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../constants/build';

const NAMES = [DATABASE_NAME, `2-${DATABASE_NAME}`, `3-${DATABASE_NAME}`];
const KEY = `${DATABASE_NAME}/turn`;

const turn = () => Number(localStorage.getItem(KEY));
const nameAfter = (turns) => NAMES[(turn() + turns) % NAMES.length];

export const logFileName = () => nameAfter(0);

export const deleteNextFile = () => deleteDatabaseAsync(nameAfter(1));

export async function beginNextFile() {
  await deleteNextFile();
  return nameAfter(1);
}

export async function adoptNextFile({ keepsOld }) {
  const old = logFileName();
  localStorage.setItem(KEY, turn() + 1);
  if (!keepsOld) await deleteDatabaseAsync(old);
}

export async function deleteDamagedFiles() {
  await deleteNextFile();
  await deleteDatabaseAsync(nameAfter(2));
}
