import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { MONDAY_9AM } from '../support/device';
import { trace } from '../support/traces';
import {
  expectKm,
  inBatchesOf,
  kmOverAcceptedPoints,
  latestShift,
  send,
  storedPoints,
  withShift,
} from './helpers';

const LEGS = {
  stay: (route, size, options) => route.stay(size / 2, { ...options, accuracy: 25 }),
  walk: (route, size, options) => route.walk(size / 4, options),
  drive: (route, size, options) => route.drive(size * 2, options),
  tunnel: (route, size, options) => route.drive(size, { ...options, silent: true }).stay(30),
  spike: (route, size) => route.misreport({ east: size }),
};

const leg = fc.record({
  kind: fc.constantFrom(...Object.keys(LEGS)),
  size: fc.integer({ min: 200, max: 900 }),
  heading: fc.integer({ min: 0, max: 359 }),
});

const routes = fc
  .tuple(fc.nat(), fc.constantFrom(2, 5, 15), fc.array(leg, { minLength: 2, maxLength: 5 }))
  .map(([seed, every, legs]) => {
    const route = trace({ seed, every, startAt: MONDAY_9AM }).drive(500);
    legs.forEach(({ kind, size, heading }) => LEGS[kind](route, size, { heading }));
    return route.fixes;
  });

const holds = (...property) => fc.assert(fc.asyncProperty(...property), { seed: 4, numRuns: 20 });

/** Plays a whole shift, checking at each step that gpsKm is the sum over its accepted points. */
const play = (batches, { afterBatch, afterStop = [] } = {}) =>
  withShift(async (phone) => {
    function expectSum() {
      const shift = latestShift(phone);
      expect(shift.gpsKm).toBeCloseTo(kmOverAcceptedPoints(phone, shift), 9);
    }
    for (const [index, batch] of batches.entries()) {
      await send(phone, batch);
      expectSum();
      await afterBatch?.(phone, index);
    }
    phone.gps.here = batches.flat().reduce((a, b) => (b.t > a.t ? b : a));
    expect(await phone.stop()).toBe('saved');
    for (const batch of afterStop) await send(phone, batch);
    expectSum();
    const shift = latestShift(phone);
    return { km: shift.km, gpsKm: shift.gpsKm, points: storedPoints(phone, shift) };
  });

test('a restart at any point changes nothing', () =>
  holds(routes, fc.array(fc.nat(), { minLength: 1, maxLength: 4 }), async (fixes, places) => {
    const restarts = places.map((place) => place % fixes.length);
    const afterBatch = (phone, index) => restarts.includes(index) && phone.launch();
    expect(await play(inBatchesOf(1, fixes), { afterBatch })).toEqual(await play([fixes]));
  }));

test('batch size, order within a batch and duplicates change nothing', () =>
  holds(routes, fc.integer({ min: 2, max: 40 }), async (fixes, size) => {
    const batches = inBatchesOf(size, fixes).flatMap((batch, index, all) => [
      [...batch].reverse(),
      [...batch, ...(all[index - 1] ?? [])],
    ]);
    expect(await play(batches, { afterStop: batches.slice(-2) })).toEqual(await play([fixes]));
  }));

test('a late batch is not lost, before Stop or after it', () =>
  holds(
    fc.nat(),
    fc.integer({ min: 0, max: 3 }),
    fc.boolean(),
    async (seed, index, isAfterStop) => {
      // Each batch is a side street and back, so a straight line over a missing one would be short.
      const route = trace({ seed, startAt: MONDAY_9AM }).repeat(4, (street) =>
        street.drive(500, { heading: 90 }).drive(500, { heading: 0 }).drive(500, { heading: 270 }),
      );
      const batches = inBatchesOf(18, route.fixes);
      const late = batches.splice(index, 1);
      const shift = await (isAfterStop
        ? play(batches, { afterStop: late })
        : play([...batches, ...late]));
      expectKm(shift, (await play([route.fixes])).gpsKm, 0.01);
    },
  ));

test('replay and the app agree', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'traces-'));
  try {
    const files = [];
    const lines = [];
    for (const fixes of fc.sample(routes, { seed: 4, numRuns: 20 })) {
      const file = join(folder, `${files.length}.csv`);
      const rows = fixes.map(({ t, lat, lon, accuracy }) => [t, lat, lon, accuracy]);
      writeFileSync(file, ['t,lat,lon,accuracy', ...rows].join('\n'));
      files.push(file);
      lines.push(`${(await play(inBatchesOf(7, fixes))).gpsKm.toFixed(3)}\t${file}\n`);
    }
    const replay = ['-r', 'sucrase/register/js', 'scripts/replay.js', ...files];
    expect(execFileSync(process.execPath, replay, { encoding: 'utf8' })).toBe(lines.join(''));
  } finally {
    rmSync(folder, { recursive: true });
  }
});
