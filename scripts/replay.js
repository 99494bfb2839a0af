// Measures recorded traces with the app's meter: npm run -s replay -- [--trips] FILE...
import { measureTrace } from './measureTrace';
import { readTrace } from './readTrace';

const inKm = (km) => km.toFixed(3);

const showsTrips = process.argv.includes('--trips');
const files = process.argv.slice(2).filter((word) => word !== '--trips');

function linesFor(file) {
  const { gpsKm, trips } = measureTrace(readTrace(file));
  if (!showsTrips) return [[inKm(gpsKm), file]];
  return trips.map(({ metres, mode, from, to }) => [inKm(metres / 1000), mode, from, to, file]);
}

if (!files.length) {
  console.error('Usage: npm run -s replay -- [--trips] FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    for (const line of linesFor(file)) console.log(line.join('\t'));
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
