import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const COLUMNS = ['t', 'lat', 'lon', 'accuracy'];
/** Epoch seconds stay below this for millennia, and epoch milliseconds passed it in 1973. */
const LEAST_EPOCH_MS = 1e11;

const lineError = (line, problem) => new Error(`line ${line}: ${problem}`);

function readNumber(cell, column, line) {
  if (/^(|null|nan)$/i.test(cell)) return null;
  // A spreadsheet that separates with semicolons writes decimal commas.
  const digits = cell.replace(',', '.');
  if (!/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(digits)) {
    throw lineError(line, `${column} is "${cell}"; expected a plain number with a decimal point`);
  }
  return Number(digits);
}

function readFix({ cells, line }, names) {
  if (cells.length !== names.length) {
    throw lineError(line, `expected ${names.length} values, found ${cells.length}`);
  }
  const [t, lat, lon, accuracy] = COLUMNS.map((column) =>
    readNumber(cells[names.indexOf(column)], column, line),
  );
  if (t < LEAST_EPOCH_MS) throw lineError(line, 't must be a time in epoch milliseconds');
  return { t: Math.round(t), lat, lon, accuracy };
}

const isMost = (items, test) => items.filter(test).length > items.length / 2;
const pairsOf = (fixes) => fixes.slice(1).map((fix, i) => [fixes[i], fix]);

/** Files that can be read, but would be measured as nothing. */
const FAULTS = [
  [
    (fixes) => isMost(fixes, ({ lat, lon }) => Math.abs(lat) > 90 && Math.abs(lon) <= 90),
    'lat is beyond 90 degrees; lat and lon seem to be swapped',
  ],
  [
    (fixes) => isMost(pairsOf(fixes), ([a, b]) => a.t === b.t && a.t % 1e5 === 0),
    't is rounded, as a spreadsheet does with 1.79E+12; save the times as whole numbers',
  ],
  [
    (fixes) => fixes[0].t > fixes.at(-1).t && isMost(pairsOf(fixes), ([a, b]) => a.t > b.t),
    'the rows are newest first; expected the order of delivery',
  ],
];

/** Returns the fixes of a CSV trace in order of delivery, or throws an error naming the line. */
export function readTrace(file) {
  const text = readFileSync(file, 'utf8').replace(/\r\n?/g, '\n');
  const [delimiter = ','] = text.match(/[,;\t]/) ?? [];
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length) throw lineError(errors[0].row + 1, errors[0].message);

  const [header = { cells: [], line: 1 }, ...rows] = data
    .map((cells, i) => ({ cells: cells.map((cell) => cell.trim()), line: i + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
  const names = header.cells.map((name) => name.toLowerCase());
  if (!COLUMNS.every((column) => names.includes(column))) {
    throw lineError(header.line, `expected a header with ${COLUMNS.join(',')}`);
  }
  const fixes = rows.map((row) => readFix(row, names));
  const fault = FAULTS.find(([isFound]) => fixes.length > 1 && isFound(fixes));
  if (fault) throw new Error(fault[1]);
  return fixes;
}
