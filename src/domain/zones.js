// Turns moments into the wall times of a named zone, and back. On a phone, `Date` keeps the zone that
// the app started in, so nothing here asks it.
import { DAY, HOUR, startOfClockMinute } from './time';

/** No zone's clocks are further than this from UTC. */
export const FURTHEST_OFFSET = 14 * HOUR;

/** No zone changes its clocks twice within this time. */
const STEADY = 14 * DAY;

const PARTS = ['year', 'month', 'day', 'hour', 'minute'].map((unit) => [unit, 'numeric']);

const readers = new Map();

// Hermes has no dependable `formatToParts` or offset names, so the digits are read from plain text.
function createReader(timeZone) {
  const options = { ...Object.fromEntries(PARTS), timeZone, hour12: false };
  const format = new Intl.DateTimeFormat('en-US', options);
  function offsetAt(time) {
    const [month, day, year, hour, minute] = format.format(time).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - startOfClockMinute(time);
  }
  // Asking is slow, so a long list asks only at the ends of each steady period.
  const atEnds = new Map();
  function offsetAtEnd(period) {
    if (!atEnds.has(period)) atEnds.set(period, offsetAt(period * STEADY));
    return atEnds.get(period);
  }
  return (time) => {
    const period = Math.floor(time / STEADY);
    return offsetAtEnd(period) === offsetAtEnd(period + 1) ? offsetAtEnd(period) : offsetAt(time);
  };
}

function offsetIn(zone, time) {
  // A phone can name a bare offset, which Hermes does not take for a zone.
  const [, sign, hours, minutes] = zone.match(/^GMT([+-])(\d\d):?(\d\d)$/) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) + minutes / 60) * HOUR;
  if (!readers.has(zone)) readers.set(zone, createReader(zone));
  return readers.get(zone)(time);
}

export const wallOf = (time, zone) => time + offsetIn(zone, time);

export function isZone(name) {
  try {
    return Number.isFinite(offsetIn(name, 0));
  } catch {
    return false;
  }
}

/** A shift belongs to the day and the week of this. */
export const wallStartOf = ({ startAt, zone }) => wallOf(startAt, zone);

/**
 * The moment at which `zone`'s clocks show `wall`. In the hour that happens twice it is on the same
 * side of the change as `near`. A time that the clocks skip becomes the hour after.
 */
export function momentOf(wall, zone, near) {
  const moments = [near, wall - DAY, wall + DAY].map((time) => wall - offsetIn(zone, time));
  return moments.find((time) => wallOf(time, zone) === wall) ?? moments[1];
}

/** Moves `time` to show `wall`. Picking the minute that it shows already keeps its seconds. */
export function withWall(time, zone, wall) {
  const wanted = startOfClockMinute(wall);
  return wanted === startOfClockMinute(wallOf(time, zone)) ? time : momentOf(wanted, zone, time);
}
