// Draws GPS traces with known true lengths, and runs the meter over them.
import { addFixes, hasLateFix, newMeter, remeasure, settleMeter } from '../../src/domain/meter';

const METRES_PER_DEGREE = (6371008.8 * Math.PI) / 180;
const MELBOURNE = { lat: -37.81, lon: 144.96 };
/** How long a receiver's error takes to forget where it was. */
const ERROR_MEMORY_S = 25;

const NORTH = 0;
export const EAST = 90;
export const SOUTH = 180;

function seededGaussian(seed) {
  let state = Math.imul(seed, 0x9e3779b1) | 1;
  const uniform = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  return () => Array.from({ length: 12 }, uniform).reduce((sum, value) => sum + value, -6);
}

/**
 * A worker carrying a phone. Methods chain, and `fixes` holds what the phone reported:
 *
 *   trace().stay(600).drive(5000).stay(600, { accuracy: 25 }).fixes
 *
 * Options, for the whole trace or for one leg: `every` (seconds between fixes), `accuracy`
 * (metres), `noise` (error per axis as a share of accuracy; 0 is exact), `silent` (no fixes).
 * Moving legs also take `heading` (degrees) and `kmh`. `metres` and `now` are the true distance
 * and the time so far.
 */
export function trace({
  seed = 1,
  startAt = Date.UTC(2026, 9, 3),
  origin = MELBOURNE,
  ...rest
} = {}) {
  const defaults = { every: 5, accuracy: 6, noise: 0.5, silent: false, heading: NORTH, ...rest };
  const gaussian = seededGaussian(seed);
  const place = { east: 0, north: 0 };
  const error = { east: gaussian(), north: gaussian() };

  function report(east, north, accuracy) {
    const lat = origin.lat + (place.north + north) / METRES_PER_DEGREE;
    const perDegreeEast = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
    const lon = ((origin.lon + (place.east + east) / perDegreeEast + 540) % 360) - 180;
    self.fixes.push({ t: self.now, lat, lon, accuracy });
  }

  function leg(seconds, metres, options) {
    const { every, accuracy, noise, silent, heading } = { ...defaults, ...options };
    const reportHere = () =>
      silent || report(error.east * noise * accuracy, error.north * noise * accuracy, accuracy);
    if (self.now === startAt && !self.fixes.length) reportHere();

    const ticks = Math.max(1, Math.round(seconds / every));
    const memory = Math.exp(-seconds / ticks / ERROR_MEMORY_S);
    const legStart = self.now;
    for (let tick = 1; tick <= ticks; tick++) {
      self.now = legStart + Math.round((1000 * seconds * tick) / ticks);
      place.east += (metres / ticks) * Math.sin((heading * Math.PI) / 180);
      place.north += (metres / ticks) * Math.cos((heading * Math.PI) / 180);
      error.east = memory * error.east + Math.sqrt(1 - memory ** 2) * gaussian();
      error.north = memory * error.north + Math.sqrt(1 - memory ** 2) * gaussian();
      reportHere();
    }
    self.metres += metres;
    return self;
  }

  const travelAt =
    (usualKmh) =>
    (metres, { kmh = usualKmh, ...options } = {}) =>
      leg((metres * 3.6) / kmh, metres, options);

  const self = {
    fixes: [],
    metres: 0,
    now: startAt,
    stay: (seconds, options) => leg(seconds, 0, options),
    walk: travelAt(5),
    drive: travelAt(60),
    /** Reports `count` fixes that are `east` and `north` metres from the truth. */
    misreport({ east = 0, north = 0, count = 1, accuracy = 15, every = defaults.every }) {
      for (let i = 0; i < count; i++) {
        self.now += every * 1000;
        report(east + gaussian(), north + gaussian(), accuracy);
      }
      return self;
    },
    /** Reports one fix a second later at the true place, with any `fields` overwritten. */
    fix(fields) {
      self.now += 1000;
      report(0, 0, defaults.accuracy);
      Object.assign(self.fixes[self.fixes.length - 1], fields);
      return self;
    },
    repeat(times, draw) {
      for (let i = 0; i < times; i++) draw(self, i);
      return self;
    },
  };
  return self;
}

/** Delivers batches as the app does, keeping the rows that it would store. */
export function deliver(batches, shift = { meter: newMeter(), points: [] }) {
  let { meter } = shift;
  let rows = new Map(shift.points.map((point) => [point.t, point]));
  for (const batch of batches) {
    const isLate = hasLateFix(meter, batch);
    const step = isLate ? remeasure(meter, [...rows.values()], batch) : addFixes(meter, batch);
    if (isLate) rows = new Map();
    for (const point of step.points) rows.set(point.t, point);
    meter = JSON.parse(JSON.stringify(step.meter));
  }
  return { meter, points: [...rows.values()].sort((a, b) => a.t - b.t) };
}

/** Stops a shift that `deliver` returned. */
export function stop(shift) {
  const { meter, points } = settleMeter(shift.meter);
  const rows = new Map([...shift.points, ...points].map((point) => [point.t, point]));
  return { meter, points: [...rows.values()] };
}

/** The settled meter and the stored points of a whole shift. */
export const measure = (fixes) => stop(deliver([fixes]));
