import { writeFile } from 'node:fs/promises';

/**
 * Runs in the page. expo-sqlite keeps each database in a pool file with a random name, behind a
 * header that starts with the database's path. The app has written that header already.
 */
async function replaceDatabase(input) {
  const HEADER_SIZE = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const header = await (await handle.getFile()).slice(0, HEADER_SIZE).arrayBuffer();
    const [path] = new TextDecoder().decode(header).split('\0');
    if (!path.endsWith('.db')) continue;
    await new Blob([header, input.files[0]]).stream().pipeTo(await handle.createWritable());
    // The test store would take Pro away at launch if it knew of no purchase.
    localStorage.setItem(`${path.slice(1)}/testPurchaseMade`, 'yes');
    return;
  }
  throw new Error('The app has made no database file');
}

/** Swaps the log of an app that has run once for the database `bytes`, by way of `scratchFile`. */
export async function storeLog(page, bytes, scratchFile) {
  // A page of the same origin without the app, which would hold the file locked.
  await page.goto('/metadata.json');
  await page.setContent('<input type="file">');
  await writeFile(scratchFile, bytes);
  await page.locator('input').setInputFiles(scratchFile);
  await page.locator('input').evaluate(replaceDatabase);
}
