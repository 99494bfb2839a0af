import { byTime, isUsableFix } from './fix';
import { isCorner, isLeadIn, isWorthStoring, spendAllowance } from './thinning';
import { closeTrack, extendTrack, newTrack } from './track';

/** `latest` is the newest usable fix, stored or not. `spentUntil` rations the stored points. */
export const newMeter = () => ({ metres: 0, latest: null, spentUntil: 0, track: newTrack() });

const bareFix = ({ t, lat, lon, accuracy }) => ({ t, lat, lon, accuracy });

/** The usable fixes, oldest first. Of several with one time, the first delivered is kept. */
export function usableInOrder(fixes) {
  const usable = new Map();
  for (const fix of fixes) {
    const isNew = Number.isFinite(fix.t) && !usable.has(fix.t);
    if (isNew && isUsableFix(fix)) usable.set(fix.t, bareFix(fix));
  }
  return [...usable.values()].sort(byTime);
}

/** Runs a meter forward, collecting the rows that change. */
function startRun(meter) {
  let { latest, spentUntil, track } = meter;
  const rows = new Map();

  function apply(step) {
    track = step.track;
    for (const point of step.accepted) rows.set(point.t, { ...point, accepted: true });
  }
  function store(fix) {
    rows.set(fix.t, { ...fix, accepted: false });
    apply(extendTrack(track, fix));
    spentUntil = spendAllowance(spentUntil, fix);
    latest = fix;
  }
  const isLatestThinned = () => latest !== null && latest.t > track.last.t;
  // Corners and cadence can only be judged if no fix came between `latest` and this one.
  function offer(fix, followsLatest = true) {
    const canAffordCorner = followsLatest && fix.t >= spentUntil;
    if (canAffordCorner && isLatestThinned() && isCorner(track, latest, fix)) store(latest);
    if (isWorthStoring(track, fix, followsLatest ? latest : null)) {
      if (isLatestThinned() && isLeadIn(track, latest, fix)) store(latest);
      store(fix);
    }
    latest = fix;
  }
  function close() {
    if (isLatestThinned()) store(latest);
    apply(closeTrack(track));
  }
  const result = () => ({
    meter: { metres: track.odometer.metres, latest, spentUntil, track },
    points: [...rows.values()].sort(byTime),
  });
  return { store, offer, close, result, lastStored: () => track.last };
}

const seenUntil = (meter) => meter.latest?.t ?? -Infinity;

/** Measures the fixes newer than any seen so far. `points` are the rows to upsert by `t`. */
export function addFixes(meter, fixes) {
  const run = startRun(meter);
  for (const fix of usableInOrder(fixes)) if (fix.t > seenUntil(meter)) run.offer(fix);
  return run.result();
}

/** True when the batch needs `remeasure`, because `addFixes` would ignore part of it. */
export const hasLateFix = (meter, fixes) =>
  usableInOrder(fixes).some((fix) => fix.t < seenUntil(meter));

/** Measures the shift again with late fixes in their place. `points` replaces every stored row. */
export function remeasure(meter, storedPoints, fixes) {
  const storedTimes = new Set(storedPoints.map((point) => point.t));
  const seen = meter.latest ? [meter.latest] : [];
  const run = startRun(newMeter());
  for (const fix of usableInOrder([...storedPoints, ...seen, ...fixes])) {
    // A duplicate lacks its old neighbours, so it could pass for a corner that it never was.
    const isFillingHole = !storedTimes.has(run.lastStored()?.t);
    if (storedTimes.has(fix.t)) run.store(fix);
    else run.offer(fix, isFillingHole || fix.t > seenUntil(meter));
  }
  const result = run.result();
  // Duplicates must not reopen a settled meter.
  const isUnchanged =
    result.points.length === storedTimes.size && seenUntil(result.meter) === seenUntil(meter);
  return isUnchanged ? { meter, points: [...storedPoints].sort(byTime) } : result;
}

/** On Stop: counts the last stretch and decides on whatever was waiting for more fixes. */
export function settleMeter(meter) {
  const run = startRun(meter);
  run.close();
  return run.result();
}
