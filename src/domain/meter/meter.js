// Folds a shift's points into a small summary, from which every figure is read. The shapes:
//
//   fix    `{ t, lat, lon, accuracy }` as the phone reported it: epoch ms, degrees and metres
//   point  a fix that thinning kept, as a row. It is `accepted` if the distance passes through it.
//   meter  `version`, and
//            thinner  the newest points and sighting (fixesToPoints.js)
//            path     what is decided for good, and measured (verdictsToPath.js)
//            clusters the points since, which may yet prove false (pointsToClusters.js)
//            rough    what the rough points showed (roughSpells.js)
//            frozen   when the position was stuck (frozenSpells.js)
//            usable   how many points are accurate enough to measure
//
// A meter is a cache: `rebuildMeter` makes it again from the points.
import { byTime, lastOf } from '../lists';
import { judgeClusters } from './clustersToVerdicts';
import {
  afterPoint,
  isSighting,
  newThinner,
  REMEMBERED,
  repeatsRecent,
  thin,
} from './fixesToPoints';
import { frozenAfter } from './frozenSpells';
import { isRough } from './geometry';
import { tripsOf } from './legsToTrips';
import { addToClusters, continues, travels } from './pointsToClusters';
import { afterRoughPoint, newRoughSpells } from './roughSpells';
import { applyVerdict, closePath, endOf, extendPath, newPath, withDropped } from './verdictsToPath';

/** Raise this with any change to a meter's shape, or to what it makes of the same points. */
const METER_VERSION = 4;

/** Beyond this many open clusters, the older half is decided, so that a meter stays small. */
const MOST_CLUSTERS = 8;

/** At a fix a second, enough for a U-turn that ends where the last point was. */
const MOST_PASSED = 2 * REMEMBERED;

export const newMeter = () => ({
  version: METER_VERSION,
  thinner: newThinner(),
  path: newPath(),
  clusters: [],
  rough: newRoughSpells(),
  frozen: [],
  usable: 0,
});

export const isCurrentMeter = (meter) => meter.version === METER_VERSION;

/** The time of the newest fix that the meter has taken note of. */
export const lastSeenAt = ({ thinner }) => thinner.seen?.t ?? -Infinity;

export const isFrozen = (meter) => lastOf(meter.frozen)?.to === null;

export const newestPoints = ({ thinner }) => thinner.recent;

/** Decides the oldest `count` clusters in the light of them all. */
function decide(meter, count, { untracked, accepted }) {
  const clusters = meter.clusters.slice(count);
  const path = judgeClusters(endOf(meter.path), meter.clusters, untracked)
    .filter(({ cluster }) => !clusters.includes(cluster))
    .reduce((soFar, verdict) => applyVerdict(soFar, verdict, accepted), meter.path);
  return { ...meter, path: withDropped(path, meter.clusters.slice(0, count)), clusters };
}

function place(meter, point, context) {
  const { path, thinner } = meter;
  const open = lastOf(meter.clusters);
  const end = open?.points ?? path.end;
  if (isRough(point)) return { ...meter, rough: afterRoughPoint(meter.rough, point, lastOf(end)) };
  if (repeatsRecent(thinner, point)) {
    if (!open || !continues(end, point)) return meter;
    return { ...meter, clusters: [...meter.clusters.slice(0, -1), { ...open, until: point.t }] };
  }
  if (!open && end.length > 0 && continues(end, point)) {
    return { ...meter, path: extendPath(path, point, context.accepted) };
  }
  const clusters = addToClusters(meter.clusters, point, meter.rough.latest);
  if (travels(lastOf(clusters))) return decide({ ...meter, clusters }, clusters.length, context);
  return clusters.length > MOST_CLUSTERS
    ? decide({ ...meter, clusters }, MOST_CLUSTERS / 2, context)
    : { ...meter, clusters };
}

const addPoint = (meter, point, context) => ({
  ...place(meter, point, context),
  thinner: afterPoint(meter.thinner, point),
  frozen: frozenAfter(meter.frozen, meter.thinner.recent, point),
  usable: meter.usable + Number(!isRough(point)),
});

const withSighting = (meter, seen) =>
  seen.t > lastSeenAt(meter) ? { ...meter, thinner: { ...meter.thinner, seen } } : meter;

/** The path as it stands if no more points come. */
const settledPath = (meter, context) =>
  closePath(decide(meter, meter.clusters.length, context).path, context.accepted);

/** The times of the accepted points that later ones could still overturn. */
function provisionalTimes(meter, untracked) {
  const accepted = new Set();
  settledPath(meter, { untracked, accepted });
  // A provisional step starts from the anchor, which is accepted for good once it has moved.
  const { anchor, hasMoved } = meter.path.odometer ?? {};
  if (hasMoved) accepted.delete(anchor.t);
  return accepted;
}

/**
 * Measures valid fixes that are in order, and newer than any seen. Returns the meter, which is the
 * same object if nothing needs saving, the new `points`, the times to `accept` and to `reject`, and
 * the newest fixes that were `passed` over. Give those again with the next fixes: a turn may be
 * among them.
 */
export function addFixes(before, fixes, untracked, finalFix) {
  const context = { untracked, accepted: new Set() };
  const points = [];
  let meter = before;
  let passed = [];
  for (const fix of fixes) {
    const kept = thin(meter.thinner, fix, { isFinal: fix === finalFix, passed });
    for (const point of kept) meter = addPoint(meter, point, context);
    if (kept.length === 0 && isSighting(meter.thinner, fix)) meter = withSighting(meter, fix);
    points.push(...kept);
    if (!isRough(fix)) passed = [...passed.slice(1 - MOST_PASSED), fix];
    passed = passed.filter(({ t }) => t > lastSeenAt(meter));
  }
  if (points.length === 0) return { meter, points, passed, accept: [], reject: [] };

  const held = provisionalTimes(before, untracked);
  const accepted = new Set([...context.accepted, ...provisionalTimes(meter, untracked)]);
  return {
    meter,
    points,
    passed,
    accept: [...accepted].filter((t) => !held.has(t)),
    reject: [...held].filter((t) => !accepted.has(t)),
  };
}

/** Makes a meter from stored points, oldest first, and says which have the wrong `accepted`. */
export function rebuildMeter(points, untracked) {
  const context = { untracked, accepted: new Set() };
  const bare = points.map(({ t, lat, lon, accuracy }) => ({ t, lat, lon, accuracy }));
  const meter = bare.reduce((soFar, point) => addPoint(soFar, point, context), newMeter());
  settledPath(meter, context);
  const timesNow = (accepted) =>
    points
      .filter((point) => context.accepted.has(point.t) === accepted)
      .flatMap((point) => (Boolean(point.accepted) === accepted ? [] : [point.t]));
  return { meter, accept: timesNow(true), reject: timesNow(false) };
}

/** Makes a meter again with `late` points among the stored ones. */
export function addLatePoints({ thinner }, stored, late, untracked) {
  const { meter, ...changes } = rebuildMeter([...stored, ...late].sort(byTime), untracked);
  return { ...changes, points: late, meter: withSighting(meter, thinner.seen) };
}

/** All that the points show, whatever the shift's times. */
export function readMeter(meter, untracked) {
  const { legs, doubts } = settledPath(meter, { untracked, accepted: new Set() });
  // A single point has no distance, so it is no measurement.
  const measured = meter.usable > 1;
  return {
    measured,
    trips: tripsOf(legs),
    doubts,
    roughSpells: meter.rough.spells,
    frozenSpells: meter.frozen,
  };
}
