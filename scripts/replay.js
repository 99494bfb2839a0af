// Measures recorded traces with the app's meter: npm run -s replay -- FILE...
import { addFixes, newMeter, settleMeter } from '../src/domain/meter';
import { readTrace } from './readTrace';

/** The first row starts the shift, and the last row is the final fix taken on Stop. */
function replayMetres(fixes) {
  // The final fix can be a cached one, older than the row before it.
  const endAt = Math.max(...fixes.slice(-2).map(({ t }) => t));
  const duringShift = fixes.filter(({ t }) => t >= fixes[0].t && t <= endAt);
  return settleMeter(addFixes(newMeter(), duringShift).meter).meter.metres;
}

const files = process.argv.slice(2);
if (!files.length) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    console.log(`${(replayMetres(readTrace(file)) / 1000).toFixed(3)}\t${file}`);
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
