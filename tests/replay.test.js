import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { measure } from './support/meter';
import { trace } from './support/traces';

const HEADER = 't,lat,lon,accuracy,speed';
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const { fixes } = trace().stay(120).drive(2500).walk(300);
const km = (measure(fixes).metres / 1000).toFixed(3);

const toRow = ({ t, lat, lon, accuracy }) => [t, lat, lon, accuracy, ''].join();
const toCsv = (rows, lineEnd = '\n') => [HEADER, ...rows.map(toRow), ''].join(lineEnd);

function save(name, text) {
  const file = join(folder, name);
  writeFileSync(file, text);
  return file;
}

const replay = (...files) =>
  spawnSync(process.execPath, ['-r', 'sucrase/register/js', 'scripts/replay.js', ...files], {
    encoding: 'utf8',
  });

test('prints what the meter measures, however the file was saved', () => {
  const files = [
    save('plain.csv', toCsv(fixes)),
    save('windows.csv', `\uFEFF${toCsv(fixes, '\r\n')}`),
    save('semicolons.csv', toCsv(fixes).replaceAll(',', ';').replaceAll('.', ',')),
    save('tabs.csv', toCsv(fixes).replaceAll(',', '\t')),
    save('spaced.csv', `\n${toCsv(fixes, '\n\n')}`),
  ];
  const stdout = files.map((file) => `${km}\t${file}\n`).join('');
  expect(replay(...files)).toMatchObject({ status: 0, stdout, stderr: '' });
});

test('drops rows from outside the shift, and survives a cached final fix', () => {
  const [first, ...rest] = fixes;
  const elsewhere = (t) => ({ ...first, lat: first.lat + 0.1, t });
  const outside = [elsewhere(first.t - 3_600_000), elsewhere(first.t + 86_400_000)];
  const file = save('outside.csv', toCsv([first, ...outside, ...rest, fixes[30]]));
  expect(replay(file).stdout).toBe(`${km}\t${file}\n`);
});

test('names the file and line of each unreadable trace, and measures the others', () => {
  const row = toRow(fixes[0]);
  const good = save('good.csv', toCsv(fixes));
  const { status, stdout, stderr } = replay(
    save('word.csv', `${HEADER}\n\n${row}\n${fixes[1].t},south,145,5,\n`),
    save('short.csv', `${HEADER}\n${fixes[0].t},-37.8\n`),
    save('seconds.csv', `${HEADER}\n1790000000,-37.8,145,5,\n`),
    save('headless.csv', `${row}\n`),
    join(folder, 'missing.csv'),
    good,
  );
  expect(status).toBe(1);
  expect(stdout).toBe(`${km}\t${good}\n`);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringContaining('word.csv: line 4: lat is "south"'),
    expect.stringContaining('short.csv: line 2: expected 5 values, found 2'),
    expect.stringContaining('seconds.csv: line 2: t must be a time in epoch milliseconds'),
    expect.stringContaining('headless.csv: line 1: expected a header'),
    expect.stringContaining('missing.csv: ENOENT'),
  ]);
});

test('lists the trips', () => {
  const file = save('trips.csv', toCsv(fixes));
  const lines = replay('--trips', file).stdout.trim().split('\n');
  expect(lines.map((line) => line.split('\t'))).toEqual(
    measure(fixes).trips.map(({ metres, mode, from, to }) =>
      [(metres / 1000).toFixed(3), mode, from, to, file].map(String),
    ),
  );
  expect(lines).toEqual([expect.stringContaining('vehicle'), expect.stringContaining('foot')]);
});

test.each([-3_600_000, 600_000])('leaves out every other fix, dated %d ms wrong', (error) => {
  const twoClocks = { alter: ({ t }, n) => n % 2 && { t: t + error } };
  const day = trace().stay(60).stay(6000, { silent: true }).stay(60).drive(7500, twoClocks);
  const { stdout } = replay(save('clocks.csv', toCsv(day.stay(1800).fixes)));
  expect(parseFloat(stdout)).toBeCloseTo(7.5, 0.5);
});

test.each([
  ['newest first', fixes.toReversed()],
  ['swapped', fixes.map((fix) => ({ ...fix, lat: fix.lon, lon: fix.lat }))],
  ['rounded', fixes.map((fix) => ({ ...fix, t: fix.t.toExponential(5).toUpperCase() }))],
])('refuses a file whose fault is "%s"', (fault, rows) => {
  expect(replay(save('faulty.csv', toCsv(rows)))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(fault),
  });
});

test('explains its use when given no file', () => {
  expect(replay()).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage') });
});

test('--parts prints a trip cut at its halt', () => {
  const file = save('drop-off.csv', toCsv(trace().drive(6000).stay(75).drive(11_000).fixes));
  const kmOf = (flag) =>
    replay(flag, file)
      .stdout.trim()
      .split('\n')
      .map((line) => Math.round(parseFloat(line)));
  expect([kmOf('--trips'), kmOf('--parts')]).toEqual([[17], [6, 11]]);
});
