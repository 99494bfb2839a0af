import { test } from './support/worker';

test('a first launch that a reload cut short opens', async ({ worker, page }) => {
  // SQLite makes its pool of six files one by one, and here it got no further than the first.
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await worker.onboard();
  await worker.start();
});
