import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** These bytes of the header are 2 for a write-ahead log, which a database in memory cannot open. */
const JOURNAL_BYTES = [18, 20];

let latestUrl = null;

const openInMemory = () => openDatabaseAsync(':memory:', { useNewConnection: true });

function download(name, content, type) {
  deleteSharedFiles();
  latestUrl = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href: latestUrl, download: name }).click();
}

export const shareCsv = async (name, text) => download(name, text, 'text/csv;charset=utf-8');

export async function shareDatabase({ name }, fill) {
  const db = await openInMemory();
  try {
    const result = await fill(db);
    download(name, await db.serializeAsync(), 'application/octet-stream');
    return result;
  } finally {
    await db.closeAsync();
  }
}

const pickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  });

export async function pickDatabase() {
  const file = await pickFile();
  if (!file) return null;
  const bytes = new Uint8Array(await file.arrayBuffer()).fill(1, ...JOURNAL_BYTES);
  const db = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  return { db, discard: () => db.closeAsync() };
}

/** Downloads are out of a page's reach. This drops the copy that the page holds. */
export function deleteSharedFiles() {
  if (latestUrl) URL.revokeObjectURL(latestUrl);
  latestUrl = null;
}
