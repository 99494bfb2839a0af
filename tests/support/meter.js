// Runs the meter over drawn traces, with an array in place of the database.
import { byTime } from '../../src/domain/lists';
import {
  addFixes,
  addLatePoints,
  lastSeenAt,
  newMeter,
  sortFixes,
  thinLate,
} from '../../src/domain/meter';
import { measureShift } from '../../src/domain/trips/measurement';

export function expectNear(metres, truth, share = 0.02) {
  expect(metres).toBeGreaterThanOrEqual(truth * (1 - share));
  expect(metres).toBeLessThanOrEqual(truth * (1 + share));
}

/** Delivers batches, each as its newest fix is taken, with a restart from JSON after each. */
export function deliver(batches, shift = {}, { isStopped } = {}) {
  const { untracked = [], points: stored = [] } = shift;
  const rows = new Map(stored.map((point) => [point.t, { ...point }]));
  const inOrder = () => [...rows.values()].sort(byTime);
  let { passed = [] } = shift;
  let meter = shift.meter ?? newMeter();

  function save({ points, accept, reject, ...changed }) {
    for (const point of points) rows.set(point.t, { ...point, accepted: false });
    for (const t of accept) rows.get(t).accepted = true;
    for (const t of reject) rows.get(t).accepted = false;
    meter = JSON.parse(JSON.stringify(changed.meter));
  }

  for (const batch of batches) {
    const now = batch.reduce((newest, { t }) => Math.max(newest, t), lastSeenAt(meter));
    const { current, late } = sortFixes(meter, [...passed, ...batch], now);
    const filling = late.length > 0 ? thinLate(inOrder(), late) : [];
    if (filling.length > 0) save(addLatePoints(meter, inOrder(), filling, untracked));
    const added = addFixes(meter, current, untracked, isStopped && current.at(-1));
    save(added);
    passed = added.passed;
  }
  return { meter, untracked, passed, points: inOrder() };
}

/** What a shift that `deliver` returned measures, between any `times`. */
export function reading({ meter, untracked = [] }, times) {
  const shift = { createdAt: 0, startAt: 0, endAt: null, tripChoices: [], ...times };
  const measurement = measureShift(shift, { meter, untracked, stoppedAt: null, life: {} });
  return { ...measurement, metres: measurement.gpsKm * 1000 };
}

/** A whole shift, whose last fix is the final one. */
export function measure(fixes, untracked) {
  const shift = deliver([fixes], { untracked }, { isStopped: true });
  return { ...reading(shift), ...shift };
}
