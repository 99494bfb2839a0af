// Measures recorded traces with the app's meter: npm run -s replay -- [--trips | --parts] FILE...
import { measureTrace } from './measureTrace';
import { readTrace } from './readTrace';

const inKm = (km) => km.toFixed(3);

const FLAGS = ['--trips', '--parts'];
const [showsTrips, showsParts] = FLAGS.map((flag) => process.argv.includes(flag));
const files = process.argv.slice(2).filter((word) => !FLAGS.includes(word));

function linesFor(file) {
  const { gpsKm, trips } = measureTrace(readTrace(file));
  if (!showsTrips && !showsParts) return [[inKm(gpsKm), file]];
  const lines = showsParts ? trips.flatMap((trip) => trip.parts) : trips;
  return lines.map(({ metres, mode, from, to }) => [inKm(metres / 1000), mode, from, to, file]);
}

if (!files.length) {
  console.error('Usage: npm run -s replay -- [--trips | --parts] FILE...');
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
