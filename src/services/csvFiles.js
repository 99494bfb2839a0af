import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { HOUR } from '../domain/time';

/** The app that a file is shared with may read it long after the share sheet has closed. */
const KEEP_FOR = 24 * HOUR;

const exportsFolder = () => new Directory(Paths.cache, 'exports');

export async function shareCsv(name, text) {
  const folder = exportsFolder();
  folder.create({ idempotent: true });
  for (const old of folder.list()) {
    if (Date.now() - old.lastModified > KEEP_FOR) old.delete();
  }
  const file = new File(folder, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function deleteCsvFiles() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
