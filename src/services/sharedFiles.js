// Files that leave the app through the share sheet, and those that the worker picks.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { DAY } from '../domain/time';
import { newId } from '../utils/newId';

/** The app that a file is shared with may read it long after the share sheet has closed. */
const KEEP_FOR = DAY;

const sharedFolder = () => new Directory(Paths.cache, 'exports');

/** Each file has a folder of its own, so that a late reader never gets a later file. */
function newFolder() {
  sharedFolder().create({ idempotent: true });
  for (const old of sharedFolder().list()) {
    if (!(Date.now() - parseInt(old.name, 10) <= KEEP_FOR)) old.delete();
  }
  const folder = new Directory(sharedFolder(), `${Date.now()}-${newId()}`);
  folder.create();
  return folder;
}

const openIn = (folder, name) => openDatabaseAsync(name, { useNewConnection: true }, folder.uri);

const nullIfCancelled = (error) =>
  error.code === 'ERR_PICKER_CANCELLED' ? null : Promise.reject(error);

export async function shareCsv(name, text) {
  const file = new File(newFolder(), name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** Sends out the database that `fill(db)` writes. Resolves to its result, or null if cancelled. */
export async function shareDatabase({ name, toFolder }, fill) {
  const chosen = toFolder && (await Directory.pickDirectoryAsync().catch(nullIfCancelled));
  if (chosen === null) return null;
  const folder = newFolder();
  const db = await openIn(folder, name);
  const result = await fill(db)
    .finally(() => db.closeAsync())
    .catch((error) => {
      folder.delete();
      throw error;
    });
  const file = new File(folder, name);
  await (chosen
    ? file.copy(chosen)
    : shareAsync(file.uri, { mimeType: 'application/octet-stream' }));
  return result;
}

/** Opens a copy of a file that the worker picks. Resolves to `{ db, discard }`, or to null. */
export async function pickDatabase() {
  const { result: picked } = await File.pickFileAsync({ multipleFiles: false });
  if (!picked) return null;
  const folder = newFolder();
  try {
    const copy = new File(folder, 'picked.db');
    await picked.copy(copy);
    // Android copies nothing from a provider that streams. Only a whole read works there.
    if (copy.size === 0) await copy.write(await picked.bytes());
  } finally {
    // iOS hands over a copy inside the app. Android's is the worker's own file.
    if (Platform.OS === 'ios') picked.delete();
  }
  const db = await openIn(folder, 'picked.db');
  return { db, discard: () => db.closeAsync().finally(() => folder.delete()) };
}

export function deleteSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
