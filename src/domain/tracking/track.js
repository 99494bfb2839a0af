// A track is what is stored of a shift's tracking, besides its points:
//   meter      the summary of the points (meter.js)
//   dating     how to put its fixes on shift time (dating.js)
//   correction what to add to the phone's time to get shift time (shiftTime.js)
//   untracked  when it was not tracking, and why (untracked.js)
//   stoppedAt  the moment of Stop, whatever end the shift was given, or null
//   life       its signs of life (signOfLife.js)
import { byTime, lastOf } from '../lists';
import { isUsableFix, newestPoints, newMeter, sortFixes } from '../meter';
import { LONGEST_SHIFT } from '../shiftTimes';
import { MINUTE, SECOND } from '../time';
import { afterDelivery, AHEAD, dated, newDating } from './dating';
import { shiftTime } from './shiftTime';
import { afterFix, newLife } from './signOfLife';
import { afterBacklog, afterRevival } from './untracked';

/** The final fix may be taken this long after Stop, or be this old at Stop. */
export const FINAL_FIX_WINDOW = 10 * SECOND;
const FINAL_FIX_AGE = SECOND;

/** Fixes that the meter has no use for are still noted this often, as signs of life. */
const PULSE = MINUTE;

export const newTrack = (shift) => ({
  meter: newMeter(),
  dating: newDating(),
  correction: 0,
  untracked: [],
  stoppedAt: null,
  life: newLife(shift.createdAt),
});

/** Stands in for a lost track, given the time of its shift's last point. */
export const trackUpTo = (shift, lastFixAt) => ({
  ...newTrack(shift),
  stoppedAt: shift.endAt && Math.max(shift.endAt, lastFixAt - FINAL_FIX_WINDOW),
  life: { ...newLife(lastFixAt), lastFixAt },
});

const isFinalFix = ({ stoppedAt }, fix) =>
  stoppedAt !== null && isUsableFix(fix) && fix.t >= stoppedAt - FINAL_FIX_AGE;

export const finalPointOf = (track) =>
  newestPoints(track.meter).find((point) => isFinalFix(track, point));

/**
 * Dates fixes in shift time, and sorts its own into the `current` and the `late`. Tracking
 * began at `createdAt`, whatever the start was later corrected to, so fixes from before the tap are
 * `earlier`: a cached one, or the last shift's. `passed` are dated already, and are given again.
 */
export function claimFixes(shift, track, fixes, now, passed = []) {
  const stopped = track.stoppedAt === null ? Infinity : track.stoppedAt + FINAL_FIX_WINDOW;
  const last = Math.min(
    finalPointOf(track)?.t ?? stopped,
    shift.startAt + LONGEST_SHIFT,
    now + AHEAD,
  );
  const timely = fixes.map((fix) => dated(track.dating, fix)).filter(({ t }) => t <= last);
  const sorted = sortFixes(track.meter, [...passed, ...timely], now);
  const isOwn = ({ t }) => t >= shift.createdAt;
  const current = sorted.current.filter(isOwn);
  const finalAt = current.findIndex((fix) => isFinalFix(track, fix));
  return {
    current: finalAt < 0 ? current : current.slice(0, finalAt + 1),
    finalFix: current[finalAt],
    late: sorted.late.filter(isOwn),
    earlier: [...sorted.late, ...sorted.current]
      .filter((fix) => !isOwn(fix))
      .map((fix) => dated({ offset: -track.dating.offset }, fix)),
    /** Invalid fixes too are signs of life. */
    signs: timely.filter(isOwn).sort(byTime),
  };
}

/**
 * Sets the active shift's dating by `deliveries`, each `{ fixes, at }`. Fixes up to the time
 * `seenBefore` were taken before this shift for certain. Returns the `track`, the `fixes` to use,
 * the shift time `now`, and the `delay` with which fixes steadily come.
 */
export function afterDeliveries(shift, track, deliveries, seenBefore) {
  const { fixes: latest, at } = lastOf(deliveries);
  const now = shiftTime(track, at);
  const timeOf = (fix) => dated(track.dating, fix).t;
  // Unless the clock has been changed, a fix that goes back is a repeated or an overtaken one.
  const mayBeOnAnotherClock = track.dating.offset !== track.correction;
  const cannotBeRight = (fix) =>
    timeOf(fix) > now + AHEAD ||
    (timeOf(fix) < shift.createdAt && fix.t > seenBefore) ||
    (timeOf(fix) < track.life.lastFixAt && mayBeOnAnotherClock);

  const newest = latest.reduce((a, b) => (b.t > a.t ? b : a));
  const delivery = { fixes: deliveries.flatMap((one) => one.fixes), newest, now };
  const { dating, fixes, delay = 0 } = afterDelivery(track.dating, delivery, cannotBeRight);
  return { track: { ...track, dating }, fixes, now, delay };
}

/** Notes signs of life, given in order. `isRevival` is for the first since the app began. */
export function afterSigns(track, signs, now, isRevival) {
  if (signs.length === 0) return track;
  const { untracked, life } = track;
  const spans = isRevival ? afterRevival(untracked, life.aliveAt, signs[0].t) : untracked;
  return {
    ...track,
    untracked: afterBacklog(spans, signs),
    life: signs.reduce((soFar, { t }) => afterFix(soFar, t, now), life),
  };
}

/** Returns false where a delivery changed nothing that a restart would miss. */
export const isWorthSaving = ({ stored, track }) =>
  ['meter', 'dating', 'correction', 'untracked'].some((part) => stored[part] !== track[part]) ||
  stored.life.quietFrom !== track.life.quietFrom ||
  track.life.lastFixAt - stored.life.lastFixAt >= PULSE;
