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

export async function shareCsv(name, text) {
  const file = new File(newFolder(), name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** Shares a new database, once `fill(db)` has written it, and resolves to its result. */
export async function shareDatabase(name, fill) {
  const folder = newFolder();
  const db = await openIn(folder, name);
  const result = await fill(db)
    .finally(() => db.closeAsync())
    .catch((error) => {
      folder.delete();
      throw error;
    });
  await shareAsync(new File(folder, name).uri, { mimeType: 'application/octet-stream' });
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
