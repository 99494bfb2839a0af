// Groups the odometer's steps into drives and walks. A leg holds:
//   from, to     its times
//   start, end   its first and last place
//   metres       its length
//   byMinute     the metres that were seen being made in each clock minute from `from` on
//   gaps         `{ from, to, metres, isTimed }` for each straight line across a silence
//   isFast       whether it is a drive, or may be the start of one
import { lastOf } from '../lists';
import { MINUTE, SECOND, startOfClockMinute } from '../time';
import { SIGHTING_S } from './fixesToPoints';
import { isGap, metresBetween } from './geometry';

/** The mean pace of a walk, with its short waits. */
const WALK_MPS = { least: 0.85, usual: 1.2, most: 1.8 };
/** Faster than anyone walks, with room for error. */
const FAST_MPS = 2.7;
/** A walker's position can leap this far at a vehicle's pace. */
const DRIVE_M = 200;
/** A longer pause ends a trip. Red lights and pick-ups are shorter. */
const STAY = 4.5 * MINUTE;
/** A still phone's last sighting is old, so setting off is dated from the first point on the way. */
const FIRST_STEP = 5 * SECOND;
/** This much slow going at either end of a drive is parking. */
const PARKING_M = 240;
/** This much slow going between two drives is always traffic. */
const QUEUE_M = 300;
/** A silent trip at an unknown pace is put down to a vehicle from this length. */
const SILENT_DRIVE_M = 400;
/** A longer one at a walking pace is as likely to be a drive and a stay. */
const SILENT_WALK_M = 1000;
/** A silent drive is taken to be at least this fast, and the rest of the silence to be a stay. */
const SILENT_DRIVE_MPS = 8;

const paceOf = ({ metres, from, to }) => (metres * SECOND) / (to - from);
const isWalkingPace = (pace) => pace >= WALK_MPS.least && pace <= WALK_MPS.most;
const placeOf = ({ lat, lon }) => ({ lat, lon });
const minuteOf = (time) => Math.floor(time / MINUTE);

function spreadOverMinutes(metres, from, to) {
  const byMinute = [];
  for (let minute = startOfClockMinute(from); minute < to; minute += MINUTE) {
    const inside = Math.min(to, minute + MINUTE) - Math.max(from, minute);
    byMinute.push(Math.round((metres * inside) / (to - from)));
  }
  return byMinute;
}

function legOf({ start, end, setOffAt }) {
  const metres = metresBetween(start, end);
  const pace = paceOf({ metres, from: setOffAt, to: end.t });
  const isSilent = isGap({ ...start, t: end.previousAt }, end);
  const hasStay = end.t - setOffAt > STAY && !(isWalkingPace(pace) && metres < SILENT_WALK_M);
  const isFast = pace >= FAST_MPS || (hasStay && isSilent && metres >= SILENT_DRIVE_M);
  const needed = Math.round((metres * SECOND) / (isFast ? SILENT_DRIVE_MPS : WALK_MPS.usual));
  const isSettingOff = setOffAt !== start.t;
  const taken = isSettingOff && !isSilent ? FIRST_STEP : hasStay ? needed : Infinity;
  const from = Math.max(setOffAt, end.t - taken);
  // A still phone is seen more often than its sightings are saved.
  const silentFrom = end.previousAt + (isSettingOff ? SIGHTING_S * SECOND : 0);
  return {
    from,
    to: end.t,
    start: placeOf(start),
    end: placeOf(end),
    metres,
    byMinute: isSilent ? [] : spreadOverMinutes(metres, from, end.t),
    gaps: isSilent ? [{ from: silentFrom, to: end.t, metres, isTimed: from === setOffAt }] : [],
    isFast,
  };
}

function join(a, b, isFast) {
  const byMinute = [...a.byMinute];
  const offset = minuteOf(b.from) - minuteOf(a.from);
  while (byMinute.length < offset + b.byMinute.length) byMinute.push(0);
  b.byMinute.forEach((metres, i) => (byMinute[offset + i] += metres));
  return {
    ...a,
    to: b.to,
    end: b.end,
    metres: a.metres + b.metres,
    byMinute,
    gaps: [...a.gaps, ...b.gaps],
    isFast,
  };
}

const isDrive = (leg) => leg.isFast && leg.metres >= DRIVE_M;

const touches = (a, b) => Boolean(a && b) && b.from - a.to < STAY;

/** Slow going between two drives is traffic, unless it is a steady walk or comes back on itself. */
function isTraffic(slow) {
  const goesOn = metresBetween(slow.start, slow.end) > slow.metres / 2;
  return slow.metres < QUEUE_M || (goesOn && !isWalkingPace(paceOf(slow)));
}

function append(legs, next) {
  const last = lastOf(legs);
  if (!touches(last, next) || last.isFast !== next.isFast) return [...legs, next];
  return [...legs.slice(0, -1), join(last, next, next.isFast)];
}

/** A burst of speed that has ended without becoming a drive joins the slow going around it. */
function endBurst(legs) {
  const last = lastOf(legs);
  if (!last?.isFast || isDrive(last)) return legs;
  return append(legs.slice(0, -1), { ...last, isFast: false });
}

export function addStep(legs, step) {
  const next = legOf(step);
  const goesOn = next.isFast && touches(lastOf(legs), next);
  const added = append(goesOn ? legs : endBurst(legs), next);
  if (added.length < 3) return added;
  const [before, slow, drive] = added.slice(-3);
  const isHoldUp = touches(before, slow) && touches(slow, drive) && isTraffic(slow);
  if (!(isDrive(before) && isDrive(drive) && isHoldUp)) return added;
  return [...added.slice(0, -3), join(join(before, slow, true), drive, true)];
}

/** Slow going that follows a silence is the way out of a station or a basement, on foot. */
const endsUnseen = ({ gaps, to }) => to - (lastOf(gaps)?.to ?? 0) < MINUTE;

/** The legs as trips, each with a `mode`. Where the mode is in doubt, it is a vehicle. */
export function tripsOf(legs) {
  const ended = endBurst(legs);
  const adjoinsDrive = (leg, i) =>
    (touches(ended[i - 1], leg) && !endsUnseen(ended[i - 1])) || touches(leg, ended[i + 1]);
  const isDriven = (leg, i) =>
    leg.isFast || paceOf(leg) > FAST_MPS || (leg.metres < PARKING_M && adjoinsDrive(leg, i));
  return ended
    .map((leg, i) => ({ ...leg, isFast: isDriven(leg, i) }))
    .reduce(append, [])
    .map(({ from, to, metres, byMinute, gaps, isFast }) => {
      return { from, to, metres, byMinute, gaps, mode: isFast ? 'vehicle' : 'foot' };
    });
}
