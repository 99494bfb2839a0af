// Folds steps into legs. No leg has a halt inside it, and a gap is a leg of its own. A leg holds:
//   from, to     its times
//   start, end   its first and last place
//   metres       its length: `fast` of it clearly faster than a walk, and `slow` at a walk's pace
//   byMinute     the metres that were seen being made in each clock minute from `from` on
//   gap          `{ from }` if it is a straight line across a silence
//   isFast       whether it is a drive, or may be the start of one
//   headings     the directions of its first and its last step at speed, if it has any
//   isAfterHalt  whether the worker stood for about a minute or more before it
//   momentum     on the last leg, what is needed to tell whether the next step ends a halt
import { lastOf } from '../lists';
import { MINUTE, SECOND, startOfClockMinute } from '../time';
import {
  AT_SPEED_MPS,
  FAST_MPS,
  headingBetween,
  isGap,
  metresBetween,
  NOTABLE_M,
  secondsBetween,
  SIGHTING_S,
} from './geometry';
import { momentumAfter } from './halts';
import { TOWN_MPS } from './links';

/** The mean pace of a walk, with its short waits. */
const WALK_MPS = { least: 0.85, most: 1.8 };
/** A walker's position can leap this far at a vehicle's pace. */
const DRIVE_M = 200;
/** A longer pause ends a trip. Red lights and pick-ups are shorter. */
export const STAY = 4.5 * MINUTE;
/** A longer gap at a walking pace is as likely to be a drive and a stay. */
const SILENT_WALK_M = 1000;

const paceOf = ({ metres, from, to }) => (metres * SECOND) / (to - from);
/** Noise can put a walk this far ahead of the fastest walker. */
const WALK_LEAD_M = 50;

export const isBrisk = ({ isFast, gap, metres, from, to }) =>
  isFast || (!gap && paceOf({ metres: metres - WALK_LEAD_M, from, to }) > WALK_MPS.most);
const isWalkingPace = (pace) => pace >= WALK_MPS.least && pace <= WALK_MPS.most;
export const touches = (a, b) => Boolean(a && b) && b.from - a.to < STAY;

/** Places are kept to the metre, which keeps a stored meter small. */
const placeOf = ({ lat, lon }) => ({ lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) });
const minuteOf = (time) => Math.floor(time / MINUTE);

function spreadOverMinutes(metres, from, to) {
  const byMinute = [];
  for (let minute = startOfClockMinute(from); minute < to; minute += MINUTE) {
    const inside = Math.min(to, minute + MINUTE) - Math.max(from, minute);
    byMinute.push(Math.round((metres * inside) / (to - from)));
  }
  return byMinute;
}

/** This holds whatever the error of the two ends, and whatever wait lay between them. */
const isFasterThanWalking = (a, b) =>
  metresBetween(a, b) - (a.accuracy + b.accuracy) / 2 > WALK_MPS.most * secondsBetween(a, b);

function legOf(step, last) {
  const { start, end, setOffAt } = step;
  const { isAfterHalt, momentum } = momentumAfter(last?.gap ? null : last?.momentum, step);
  const metres = metresBetween(start, end);
  const pace = paceOf({ metres, from: setOffAt, to: end.t });
  const isSilent = isGap({ ...start, t: end.previousAt }, end);
  const hasStay = end.t - setOffAt > STAY && !(isWalkingPace(pace) && metres < SILENT_WALK_M);
  const isFast = pace >= FAST_MPS || (hasStay && isSilent && metres >= NOTABLE_M);
  const isSettingOff = setOffAt !== start.t;
  const hasWait = isSilent ? hasStay : isSettingOff || isAfterHalt;
  // An unseen drive is taken to be at town speed, and the rest of its time to be a wait.
  const needed = (metres * SECOND) / (isFast || !isSilent ? TOWN_MPS : WALK_MPS.most);
  const from = hasWait ? Math.max(setOffAt, end.t - Math.round(needed)) : setOffAt;
  const seemsDriven = isFasterThanWalking(start, end);
  // A still phone is seen more often than its sightings are saved.
  const silentFrom = end.previousAt + (isSettingOff ? SIGHTING_S * SECOND : 0);
  return {
    from,
    to: end.t,
    start: placeOf(start),
    end: placeOf(end),
    metres,
    fast: seemsDriven ? Math.round(metres) : 0,
    slow: seemsDriven || hasWait || pace < WALK_MPS.least ? 0 : Math.round(metres),
    ...(isSilent
      ? { gap: { from: Math.max(silentFrom, end.stayedUntil ?? 0) } }
      : { byMinute: spreadOverMinutes(metres, from, end.t) }),
    headings: pace >= AT_SPEED_MPS ? [Number(headingBetween(start, end).toFixed(1))] : [],
    isFast,
    isAfterHalt,
    momentum: { ...momentum, endsWait: hasWait },
  };
}

function join(a, b) {
  const byMinute = [...a.byMinute];
  const offset = minuteOf(b.from) - minuteOf(a.from);
  while (byMinute.length < offset + b.byMinute.length) byMinute.push(0);
  b.byMinute.forEach((metres, i) => (byMinute[offset + i] += metres));
  const { from, start, isAfterHalt } = a;
  const [metres, fast, slow] = ['metres', 'fast', 'slow'].map((kind) => a[kind] + b[kind]);
  const headings = [...a.headings, ...b.headings];
  headings.splice(1, headings.length - 2);
  return { ...b, from, start, isAfterHalt, metres, fast, slow, byMinute, headings };
}

const isDrive = (leg) => leg.isFast && leg.metres >= DRIVE_M;

const canJoin = (a, b) => touches(a, b) && !b.isAfterHalt && !a.gap && !b.gap;

/** The step that ends a wait has no pace of its own, so it goes with the steps after it. */
function append(legs, next) {
  const last = lastOf(legs);
  const isAlike = canJoin(last, next) && (last.isFast === next.isFast || last.momentum?.endsWait);
  if (isAlike) return [...legs.slice(0, -1), join(last, next)];
  return last ? [...legs.slice(0, -1), { ...last, momentum: undefined }, next] : [next];
}

/** A burst of speed that has ended without becoming a drive joins the slow going around it. */
export function endBurst(legs) {
  const last = lastOf(legs);
  if (!last?.isFast || isDrive(last)) return legs;
  return append(legs.slice(0, -1), { ...last, isFast: false });
}

export function addStep(legs, step) {
  const next = legOf(step, lastOf(legs));
  const added = append(next.isFast && canJoin(lastOf(legs), next) ? legs : endBurst(legs), next);
  // A brief slowing is folded into its drive at once, so that a day in traffic has few legs.
  const [before, slow, drive] = added.slice(-3);
  const isBrief =
    canJoin(before, slow) &&
    canJoin(slow, drive) &&
    touches(before, drive) &&
    slow.metres < DRIVE_M;
  if (!(isBrief && isDrive(before) && isDrive(drive))) return added;
  return [...added.slice(0, -3), join(join(before, slow), drive)];
}
