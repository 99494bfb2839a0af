// A page cannot move SQLite's files, so the log takes turns among three names. The one before the
// present is the damaged file, if there has been one.
import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../constants/build';

const NAMES = [DATABASE_NAME, `2-${DATABASE_NAME}`, `3-${DATABASE_NAME}`];
const KEY = `${DATABASE_NAME}/turn`;

const turn = () => Number(localStorage.getItem(KEY));
const nameAfter = (turns) => NAMES[(turn() + turns) % NAMES.length];

export const logFileName = () => nameAfter(0);

export async function beginNextFile() {
  await deleteDatabaseAsync(nameAfter(1));
  return nameAfter(1);
}

export const adoptNextFile = () => localStorage.setItem(KEY, turn() + 1);

export async function deleteDamagedFiles() {
  await deleteDatabaseAsync(nameAfter(1));
  await deleteDatabaseAsync(nameAfter(2));
}
