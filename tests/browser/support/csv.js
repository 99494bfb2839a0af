import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Awaits `trigger`, and returns the file that it downloads. */
export async function downloadedCsv(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger()]);
  const text = readFileSync(await download.path(), 'utf8');
  const { data: rows } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return { name: download.suggestedFilename(), text, rows };
}
