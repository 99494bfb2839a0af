const EARTH_RADIUS_M = 6371008.8;

/** Fixes less accurate than this are rejected. */
const MAX_ACCURACY_M = 50;
/** No point is accepted that implies more than 200 km/h. */
const MAX_SPEED_MPS = 200 / 3.6;
/** Twice the 10 m rule, because shorter steps add up the zigzag of even a good signal. */
const MIN_STEP_M = 20;
/** Room to walk around a house or a library without it being a trip. */
const PREMISES_M = 70;
/** Accuracy is a 68% radius, so over hours a still phone strays well beyond it. */
const DRIFT_PER_ACCURACY = 1.25;

const radians = (degrees) => (degrees * Math.PI) / 180;
const isWithin = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;

/** Phones report a missing position as 0,0 and a missing accuracy as null, 0 or -1. */
export function isUsableFix({ lat, lon, accuracy }) {
  const hasPosition = isWithin(lat, 90) && isWithin(lon, 180) && (lat !== 0 || lon !== 0);
  return hasPosition && accuracy > 0 && isWithin(accuracy, MAX_ACCURACY_M);
}

/** Haversine distance. */
export function metresBetween(a, b) {
  const northward = Math.sin(radians(b.lat - a.lat) / 2);
  const eastward = Math.sin(radians(b.lon - a.lon) / 2);
  const h = northward ** 2 + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export const secondsBetween = (a, b) => (b.t - a.t) / 1000;

export const isTooFast = (a, b) => metresBetween(a, b) > MAX_SPEED_MPS * secondsBetween(a, b);

/** The least distance between two fixes that says more about movement than about their error. */
export const stepMetres = (a, b) => Math.max(MIN_STEP_M, a.accuracy + b.accuracy);

export const isStepApart = (a, b) => metresBetween(a, b) >= stepMetres(a, b);

/** How far apart two fixes can be while the worker stays at one address. */
export const driftMetres = (a, b) => PREMISES_M + DRIFT_PER_ACCURACY * (a.accuracy + b.accuracy);

export const isElsewhere = (a, b) => metresBetween(a, b) >= driftMetres(a, b);

export const lastOf = (list) => list[list.length - 1];

export const byTime = (a, b) => a.t - b.t;
