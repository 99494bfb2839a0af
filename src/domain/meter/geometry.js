// What two fixes say about each other: how far, how fast, and whether error explains it.

const EARTH_RADIUS_M = 6371008.8;

/** No point is accepted that is less accurate than this. */
const MAX_ACCURACY_M = 50;
/** No point is accepted that implies more than 200 km/h. */
const MAX_SPEED_MPS = 200 / 3.6;
/** Above the 10 m rule, because shorter steps add up the zigzag of even a good signal. */
const MIN_STEP_M = 15;
/** A step is about as long as the mean accuracy of its two ends. */
const STEP_PER_ACCURACY = 0.45;
/** Fixes of a still phone are seldom further apart than this, from one minute to the next. */
const MIN_NOISE_M = 20;
const NOISE_PER_ACCURACY = 1.1;
/** Room to walk around a house or a library without it being a trip. */
const PREMISES_M = 70;
/** Accuracy is a 68% radius, so over hours a still phone strays well beyond it. */
const DRIFT_PER_ACCURACY = 1.25;

/** Phones that save power report every 30 to 60 s, which still follows the road. */
export const SILENCE_S = 75;
/** A still phone's place is noted this often. It must be well under a silence. */
export const SIGHTING_S = 45;
/** Over a shorter time, pace is mostly noise. */
const MIN_PACE_S = 2;

/** A step may be this much faster than the one before without raising doubt. */
export const PACE_MARGIN = 1.5;

/** Faster than anyone walks, with room for error. */
export const FAST_MPS = 2.7;
/** A vehicle this fast is on the road, and no longer in a driveway or a queue. */
export const AT_SPEED_MPS = 2 * FAST_MPS;
/** In accuracy this good, a bend in the fixes is a bend in the way. */
export const CLEAR_M = 12;
/** In worse accuracy than this, short steps are as likely to be drift. */
export const OUTDOORS_M = 22;
/** A shorter move that GPS did not see is not worth a question, or a part of its own. */
export const NOTABLE_M = 300;

const radians = (degrees) => (degrees * Math.PI) / 180;
const isWithin = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;

/** Phones report a missing position as 0,0 and a missing accuracy as null, 0 or -1. */
export function isValidFix({ t, lat, lon, accuracy }) {
  const hasPosition = isWithin(lat, 90) && isWithin(lon, 180) && (lat !== 0 || lon !== 0);
  return hasPosition && Number.isFinite(t) && Number.isFinite(accuracy) && accuracy > 0;
}

/** A rough fix is never measured, but it does show about where the phone was. */
export const isRough = (fix) => fix.accuracy > MAX_ACCURACY_M;

export const isUsableFix = (fix) => isValidFix(fix) && !isRough(fix);

/** A receiver's error never repeats to the last digit, so the phone is replaying an old position. */
export const isRepeat = (a, b) => a.lat === b.lat && a.lon === b.lon;

/** Haversine distance. */
export function metresBetween(a, b) {
  const northward = Math.sin(radians(b.lat - a.lat) / 2);
  const eastward = Math.sin(radians(b.lon - a.lon) / 2);
  const h = northward ** 2 + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Gives the direction of a short step, in radians from north. */
export const headingBetween = (a, b) =>
  Math.atan2((b.lon - a.lon) * Math.cos(radians(a.lat)), b.lat - a.lat);

export const secondsBetween = (a, b) => (b.t - a.t) / 1000;

/** In metres a second. */
export const paceBetween = (a, b) =>
  metresBetween(a, b) / Math.max(MIN_PACE_S, secondsBetween(a, b));

export const isTooFast = (a, b) => metresBetween(a, b) > MAX_SPEED_MPS * secondsBetween(a, b);

/** The shortest distance between two fixes that can be counted. */
export const stepMetres = (a, b) =>
  Math.max(MIN_STEP_M, STEP_PER_ACCURACY * (a.accuracy + b.accuracy));

export const isStepApart = (a, b) => metresBetween(a, b) >= stepMetres(a, b);

/** The distance between two fixes that noise alone seldom explains. */
export const noiseMetres = (a, b) =>
  Math.max(MIN_NOISE_M, NOISE_PER_ACCURACY * (a.accuracy + b.accuracy));

export const isBeyondNoise = (a, b) => metresBetween(a, b) >= noiseMetres(a, b);

/** How far apart two fixes can be while the worker stays at one address. */
export const driftMetres = (a, b) => PREMISES_M + DRIFT_PER_ACCURACY * (a.accuracy + b.accuracy);

export const isElsewhere = (a, b) => metresBetween(a, b) >= driftMetres(a, b);

/** True when the phone fell silent at one place and was next heard from at another. */
export const isGap = (a, b) => secondsBetween(a, b) > SILENCE_S && isElsewhere(a, b);
