// A page cannot move SQLite's files, so the log takes turns among three names. The one before the
// present is the damaged file, if there has been one.
import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../constants/build';
import { onboarded } from './flags';

const NAMES = [DATABASE_NAME, `2-${DATABASE_NAME}`, `3-${DATABASE_NAME}`];
const KEY = `${DATABASE_NAME}/turn`;

const turn = () => Number(localStorage.getItem(KEY));
const nameAfter = (turns) => NAMES[(turn() + turns) % NAMES.length];

/** expo-sqlite makes this many files at the first launch, and never makes up any that are missing. */
const POOL_SIZE = 6;

async function completePool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const names = [];
  for await (const name of pool.keys()) names.push(name);
  for (let size = names.length; size > 0 && size < POOL_SIZE; size++)
    await pool.getFileHandle(`added-${size}`, { create: true });
}

export async function logFileName() {
  // A reload can cut the first launch short.
  if (!(await onboarded.isSet())) await completePool();
  return nameAfter(0);
}

export const deleteNextFile = () => deleteDatabaseAsync(nameAfter(1));

export async function beginNextFile() {
  await deleteNextFile();
  return nameAfter(1);
}

export async function adoptNextFile({ keepsOld }) {
  const old = nameAfter(0);
  localStorage.setItem(KEY, turn() + 1);
  if (!keepsOld) await deleteDatabaseAsync(old);
}

export async function deleteDamagedFiles() {
  await deleteNextFile();
  await deleteDatabaseAsync(nameAfter(2));
}
