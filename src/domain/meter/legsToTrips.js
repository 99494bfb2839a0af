// Gives legs their mode, and groups them into trips `{ mode, parts }`. A part is a list of legs.
// Lost car km cost more than a short walk inside a drive, so doubt goes to the vehicle.
import { groupRuns, lastOf, sumOf } from '../lists';
import { MINUTE } from '../time';
import { metresBetween, NOTABLE_M } from './geometry';
import { endBurst, isBrisk, touches } from './stepsToLegs';

/** This much slow going at either end of a drive is parking, and between two it is traffic. */
const PARKING_M = 240;
/** Slow going is a queue if this share of it was faster than anyone walks. */
const QUEUE_SHARE = 0.6;

/** A stretch is legs in a row that are all fast or all slow, with no stay between them. */
const stretchOf = (legs) => ({
  ...lastOf(legs),
  from: legs[0].from,
  start: legs[0].start,
  metres: sumOf(legs, 'metres'),
  fast: sumOf(legs, 'fast'),
  slow: sumOf(legs, 'slow'),
  legs,
});

/** A way with a corner in it goes on. One round three sides of a block comes back. */
const comesBack = ({ start, end, metres }) => metresBetween(start, end) <= 0.6 * metres;

function isDriven(stretch, before, after) {
  // Creeping is what a queue and a frail walker both do, so it says less than a walker's pace.
  const share = stretch.fast / Math.max(stretch.fast + stretch.slow, stretch.metres / 2);
  if (stretch.isFast || share >= QUEUE_SHARE) return true;
  const [followsDrive, leadsToDrive] = [touches(before, stretch), touches(stretch, after)];
  if (followsDrive && leadsToDrive)
    return !comesBack(stretch) || (touches(before, after) && stretch.slow < PARKING_M);
  // Slow going that follows a silence is the way out of a station or a basement, on foot.
  const isWayOut =
    followsDrive && before.legs.some(({ gap, to }) => gap && before.to - to < MINUTE);
  return (followsDrive || leadsToDrive) && !isWayOut && stretch.metres < PARKING_M;
}

const isLongGap = ({ gap, metres }) => Boolean(gap) && metres >= NOTABLE_M;

const inOnePart = (a, b) => !b.isAfterHalt && !isLongGap(a) && !isLongGap(b);

/** A gap with travel on both sides is a tunnel. Any other that ends at speed began the drive. */
function withNeighbours(leg, i, legs) {
  const next = legs[i + 1];
  if (!leg.gap || next?.from !== leg.to) return leg;
  return legs[i - 1]?.to === leg.from
    ? { ...leg, gap: { ...leg.gap, isTunnel: true } }
    : { ...leg, gap: { ...leg.gap, endsOnRoad: !next.gap }, isFast: leg.isFast || next.isFast };
}

/** A drive takes in the legs beside it, however slow, for as long as they outpace a walker. */
const withDrivesWidened = (legs) =>
  groupRuns(legs, (a, b) => touches(a, b) && isBrisk(a) && isBrisk(b)).flatMap((run) =>
    run.some(({ isFast }) => isFast) ? run.map((leg) => ({ ...leg, isFast: true })) : run,
  );

export function tripsOf(legs) {
  const stretches = groupRuns(
    withDrivesWidened(endBurst(legs).map(withNeighbours)),
    (a, b) => touches(a, b) && a.isFast === b.isFast,
  )
    .map(stretchOf)
    .map((stretch, i, all) => ({
      ...stretch,
      mode: isDriven(stretch, all[i - 1], all[i + 1]) ? 'vehicle' : 'foot',
    }));
  return groupRuns(stretches, (a, b) => touches(a, b) && a.mode === b.mode).map((trip) => ({
    mode: trip[0].mode,
    parts: groupRuns(
      trip.flatMap((stretch) => stretch.legs),
      inOnePart,
    ),
  }));
}
