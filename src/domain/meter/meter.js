// Folds a shift's points into a small summary, from which every figure is read. The shapes:
//
//   fix    `{ t, lat, lon, accuracy }` as the phone reported it: epoch ms, degrees and metres
//   point  a fix that thinning kept, as a row. It is `accepted` if the distance runs through it.
//   meter  `version`, and
//            thinner  the newest points and sighting (thinning.js)
//            road     what is decided for good, and measured (road.js)
//            runs     the points since, which later ones may show to be false (runs.js)
//            rough    what the rough points showed (roughSpells.js)
//            usable   how many points are accurate enough to measure
//
//   track  what is stored of a shift's tracking, its meter included (track.js)
//
// A meter is a cache: `rebuildMeter` makes it again from the points.
import { byTime, lastOf } from '../lists';
import { isRough } from './geometry';
import { closeRoad, endOf, extendRoad, follow, newRoad, withDropped } from './road';
import { afterRoughPoint, newRoughSpells } from './roughSpells';
import { chooseRoute } from './route';
import { addToRuns, follows, travels } from './runs';
import { tripsOf } from './stretches';
import { afterPoint, newThinner, repeatsRecent, thin } from './thinning';

/** Raise this with any change to a meter's shape, or to what it makes of the same points. */
const METER_VERSION = 2;

/** Beyond this many open runs, the older half is decided, so that a meter stays small. */
const MOST_RUNS = 8;

export const newMeter = () => ({
  version: METER_VERSION,
  thinner: newThinner(),
  road: newRoad(),
  runs: [],
  rough: newRoughSpells(),
  usable: 0,
});

export const isCurrentMeter = (meter) => meter.version === METER_VERSION;

/** The time of the newest fix that the meter has taken note of. */
export const lastSeenAt = ({ thinner }) => thinner.seen?.t ?? -Infinity;

export const newestPoints = ({ thinner }) => thinner.recent;

/** Decides the oldest `count` runs in the light of them all. */
function decide(meter, count, { untracked, accepted }) {
  const runs = meter.runs.slice(count);
  const road = chooseRoute(endOf(meter.road), meter.runs, untracked)
    .filter(({ run }) => !runs.includes(run))
    .reduce((soFar, verdict) => follow(soFar, verdict, accepted), meter.road);
  return { ...meter, road: withDropped(road, meter.runs.slice(0, count)), runs };
}

function place(meter, point, context) {
  const { road, thinner } = meter;
  const open = lastOf(meter.runs);
  const end = open?.points ?? road.end;
  if (isRough(point)) return { ...meter, rough: afterRoughPoint(meter.rough, point, lastOf(end)) };
  if (repeatsRecent(thinner, point)) {
    if (!open || !follows(end, point)) return meter;
    return { ...meter, runs: [...meter.runs.slice(0, -1), { ...open, until: point.t }] };
  }
  if (!open && end.length > 0 && follows(end, point)) {
    return { ...meter, road: extendRoad(road, point, context.accepted) };
  }
  const runs = addToRuns(meter.runs, point, meter.rough.latest);
  if (travels(lastOf(runs))) return decide({ ...meter, runs }, runs.length, context);
  return runs.length > MOST_RUNS
    ? decide({ ...meter, runs }, MOST_RUNS / 2, context)
    : { ...meter, runs };
}

const addPoint = (meter, point, context) => ({
  ...place(meter, point, context),
  thinner: afterPoint(meter.thinner, point),
  usable: meter.usable + Number(!isRough(point)),
});

/** The road as it stands if no more points come. */
export const settledRoad = (meter, context) =>
  closeRoad(decide(meter, meter.runs.length, context).road, context.accepted);

/** The times of the accepted points that later ones could still overturn. */
function provisionalTimes(meter, untracked) {
  const accepted = new Set();
  settledRoad(meter, { untracked, accepted });
  // A provisional step starts from the anchor, which is accepted for good once it has moved.
  const { anchor, hasMoved } = meter.road.odometer ?? {};
  if (hasMoved) accepted.delete(anchor.t);
  return accepted;
}

/**
 * Measures valid fixes that are in order, and newer than any seen. Returns the meter, which is the
 * same object if nothing needs saving, the new `points`, and the times to `accept` and to `reject`.
 */
export function addFixes(before, fixes, untracked, finalFix) {
  const context = { untracked, accepted: new Set() };
  const points = [];
  let meter = before;
  for (const fix of fixes) {
    const kept = thin(meter.thinner, fix, fix === finalFix);
    if (kept.thinner === meter.thinner) continue;
    for (const point of kept.points) meter = addPoint(meter, point, context);
    meter = { ...meter, thinner: kept.thinner };
    points.push(...kept.points);
  }
  if (points.length === 0) return { meter, points, accept: [], reject: [] };

  const held = provisionalTimes(before, untracked);
  const accepted = new Set([...context.accepted, ...provisionalTimes(meter, untracked)]);
  return {
    meter,
    points,
    accept: [...accepted].filter((t) => !held.has(t)),
    reject: [...held].filter((t) => !accepted.has(t)),
  };
}

/** Makes a meter from stored points, oldest first, and says which have the wrong `accepted`. */
export function rebuildMeter(points, untracked) {
  const context = { untracked, accepted: new Set() };
  const bare = points.map(({ t, lat, lon, accuracy }) => ({ t, lat, lon, accuracy }));
  const meter = bare.reduce((soFar, point) => addPoint(soFar, point, context), newMeter());
  settledRoad(meter, context);
  const timesNow = (accepted) =>
    points
      .filter((point) => context.accepted.has(point.t) === accepted)
      .flatMap((point) => (Boolean(point.accepted) === accepted ? [] : [point.t]));
  return { meter, accept: timesNow(true), reject: timesNow(false) };
}

/** Makes a meter again with `late` points among the stored ones. */
export function addLatePoints({ thinner }, stored, late, untracked) {
  const { meter, ...changes } = rebuildMeter([...stored, ...late].sort(byTime), untracked);
  const seen = thinner.seen.t > meter.thinner.seen.t ? thinner.seen : meter.thinner.seen;
  return { ...changes, points: late, meter: { ...meter, thinner: { ...meter.thinner, seen } } };
}

/** All that the points show, whatever the shift's times. */
export function readMeter(meter, untracked) {
  const { stretches, doubts } = settledRoad(meter, { untracked, accepted: new Set() });
  // A single point has no distance, so it is no measurement.
  const measured = meter.usable > 1;
  return { measured, trips: tripsOf(stretches), doubts, roughSpells: meter.rough.spells };
}
