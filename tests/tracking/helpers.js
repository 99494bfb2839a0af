import path from 'path';

import { Platform } from 'react-native';

import { metresBetween } from '../../src/domain/meter';
import { createDevice } from '../support/device';
import { trace } from '../support/traces';

const isThisSuite = (suite) => expect.getState().testPath.endsWith(path.normalize(suite));

/** A suite that both Jest projects run leaves the other platform to the other project. */
export const PLATFORMS = global.SUITES_ON_BOTH.some(isThisSuite)
  ? [Platform.OS]
  : ['ios', 'android'];

const SETTINGS = { defaultKmRate: '0.99' };

/** A route that is played leg by leg. `next(draw)` waits for the clock, and returns the new fixes. */
export function journey(options) {
  const route = trace({ startAt: Date.now(), ...options });
  return {
    km: () => route.metres / 1000,
    /** For a clock that has been set back. */
    turnBack: (ms) => (route.now -= ms),
    next(draw) {
      const from = route.fixes.length;
      route.now = Math.max(route.now, Date.now());
      draw(route);
      return route.fixes.slice(from);
    },
  };
}

export const latestShift = (phone) => phone.shifts().at(-1);

export function expectKm(shift, km, share = 0.02) {
  expect(shift.gpsKm).toBeGreaterThanOrEqual(km * (1 - share));
  expect(shift.gpsKm).toBeLessThanOrEqual(km * (1 + share));
}

export const storedPoints = (phone, shift) =>
  phone.database.query(
    `SELECT recordedAt AS t, lat, lon, accuracyM AS accuracy, accepted FROM trackPoints
     WHERE shiftId = ? ORDER BY recordedAt`,
    [shift.id],
  );

export function kmOverAcceptedPoints(phone, shift) {
  const path = storedPoints(phone, shift).filter(({ accepted }) => accepted);
  return path.slice(1).reduce((sum, point, i) => sum + metresBetween(path[i], point), 0) / 1000;
}

/**
 * A phone with tracking but no screens, for tests that need hundreds of runtimes. Its methods make
 * the calls that the screens make, and do not wait for those that a kill leaves unanswered.
 */
export function createScreenlessPhone(options) {
  const phone = createDevice(options);
  const tracking = () => phone.require('src/services/tracking');

  async function outcomeOf(call, wait = 0) {
    let outcome = 'unanswered';
    await phone.run(() => {
      call().then(
        ({ isSaved = true }) => (outcome = isSaved ? 'saved' : 'failed'),
        () => (outcome = 'failed'),
      );
    });
    for (let waited = 0; outcome === 'unanswered' && waited < wait; waited += 500) {
      await phone.pass(500);
    }
    return outcome;
  }

  return Object.assign(phone, {
    entryFile: 'src/services/tracking',
    launch: () =>
      phone.run(() => {
        phone.startRuntime({ onScreen: true });
        tracking().followAppState();
      }),
    start: () => outcomeOf(() => tracking().startShift(null, SETTINGS)),
    stop: () => outcomeOf(() => tracking().stopShift(latestShift(phone).id), 10_000),
  });
}

export const inBatchesOf = (size, fixes) =>
  Array.from({ length: Math.ceil(fixes.length / size) }, (_, i) =>
    fixes.slice(i * size, (i + 1) * size),
  );

export async function send(phone, batch) {
  phone.skipTo(Math.max(...batch.map(({ t }) => t)));
  await phone.deliver(batch);
}

export async function withShift(work, options) {
  const phone = createScreenlessPhone(options);
  try {
    await phone.launch();
    await phone.start();
    return await work(phone);
  } finally {
    phone.dispose();
  }
}
