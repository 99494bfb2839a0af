// Draws GPS traces with known true lengths.

const METRES_PER_DEGREE = (6371008.8 * Math.PI) / 180;
const MELBOURNE = { lat: -37.81, lon: 144.96 };
/** How long a receiver's error takes to forget where it was. */
const ERROR_MEMORY_S = 25;

export const NORTH = 0;
export const EAST = 90;
export const SOUTH = 180;

/** Even an exact receiver's last digits move. One whose digits do not is stuck. */
const JITTER_M = 0.001;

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
 * (metres), `noise` (error per axis as a share of accuracy; 0 is exact), `silent` (no fixes),
 * `memory` (seconds that an error lasts),
 * `off` (metres east of the truth), `alter(fix, n)` (returns fields to overwrite in the nth fix).
 * Moving legs also take `heading` (degrees) and `kmh`. A drive that is seen and has no heading goes
 * north, then east, so that a straight line over it comes out short. `metres` and `now` are the true distance
 * and the time so far.
 */
export function trace({
  seed = 1,
  startAt = Date.UTC(2026, 9, 3),
  origin = MELBOURNE,
  ...rest
} = {}) {
  const defaults = {
    every: 5,
    accuracy: 6,
    noise: 0.5,
    silent: false,
    off: 0,
    memory: ERROR_MEMORY_S,
    ...rest,
  };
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
    const { every, accuracy, noise, silent, heading, turns, off, alter, memory } = {
      ...defaults,
      ...options,
    };
    const spread = noise * accuracy || JITTER_M;
    function reportHere(tick) {
      if (silent) return;
      report(error.east * spread + off, error.north * spread, accuracy);
      Object.assign(self.fixes.at(-1), alter?.(self.fixes.at(-1), tick));
    }
    if (self.now === startAt && !self.fixes.length) reportHere(0);

    const ticks = Math.max(1, Math.round(seconds / every));
    const kept = Math.exp(-seconds / ticks / memory);
    const legStart = self.now;
    for (let tick = 1; tick <= ticks; tick++) {
      const bearing = heading ?? (turns && !silent && tick > ticks / 2 ? EAST : NORTH);
      self.now = legStart + Math.round((1000 * seconds * tick) / ticks);
      place.east += (metres / ticks) * Math.sin((bearing * Math.PI) / 180);
      place.north += (metres / ticks) * Math.cos((bearing * Math.PI) / 180);
      error.east = kept * error.east + Math.sqrt(1 - kept ** 2) * gaussian();
      error.north = kept * error.north + Math.sqrt(1 - kept ** 2) * gaussian();
      reportHere(tick);
    }
    self.metres += metres;
    return self;
  }

  const travelAt =
    (usualKmh, turns) =>
    (metres, { kmh = usualKmh, ...options } = {}) =>
      leg((metres * 3.6) / kmh, metres, { turns, ...options });

  const self = {
    fixes: [],
    metres: 0,
    now: startAt,
    stay: (seconds, options) => leg(seconds, 0, options),
    walk: travelAt(5),
    drive: travelAt(60, true),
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
    /** Options for a leg that repeats the last position, on the fixes that `when(n)` picks. */
    stuck(when = () => true) {
      const { lat, lon } = self.fixes.at(-1);
      return { alter: (_, n) => when(n) && { lat, lon } };
    },
    repeat(times, draw) {
      for (let i = 0; i < times; i++) draw(self, i);
      return self;
    },
  };
  return self;
}
