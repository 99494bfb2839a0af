// A shift goes by the clock that it began on, whatever the phone's clock is set to meanwhile.
import { LONGEST_SHIFT } from '../shiftTimes';
import { DAY, HOUR, MINUTE, SECOND } from '../time';
import { QUIET, withoutQuiet } from './signOfLife';
import { openCause } from './untracked';

/** A phone corrects its own clock by less than this. */
const CLOCK_DRIFT = 2 * MINUTE;

/** A phone that is getting fixes delivers some this often. */
const BETWEEN_FIXES = 30 * SECOND;

/** All of a running shift's times are shift times. `track` is null until it is first saved. */
export const shiftTime = (track, phoneTime) => phoneTime + (track?.correction ?? 0);

/** People change a clock by whole hours or days, which a delay or a sleep seldom lasts. Else 0. */
export function wholeHoursIn(span) {
  const hours = HOUR * Math.round(span / HOUR);
  return Math.abs(span - hours) <= MINUTE ? hours : 0;
}

/** Takes back the signs of life that were dated after `now`, by a clock that was ahead. */
function rewound(track, now) {
  const { life, untracked } = track;
  if (life.aliveAt <= now + CLOCK_DRIFT) return track;
  return {
    ...track,
    life: { ...withoutQuiet(life), aliveAt: life.lastFixAt ?? now },
    untracked: untracked
      .filter(({ from }) => from < now)
      .map((span) => ({ ...span, to: span.to && Math.min(span.to, now) })),
  };
}

/** For a phone whose clock has gone forward by `jump`, or back if that is negative. */
export function afterClockJump(track, jump, phoneTime) {
  const correction = track.correction - jump;
  const next = { ...track, correction: Math.abs(correction) <= CLOCK_DRIFT ? 0 : correction };
  return rewound(next, shiftTime(next, phoneTime));
}

/**
 * Uptime stands still while a phone sleeps, so it shows a jump forward only if the phone cannot
 * have.
 */
function provenJump({ life, untracked }, now, { time, uptimeSince, wasAwake }) {
  const jump = now - (time + uptimeSince);
  if (wasAwake) return Math.abs(jump) > CLOCK_DRIFT ? Math.round(jump) : 0;
  const wasGettingFixes = !openCause(untracked) && time - life.lastFixAt <= CLOCK_DRIFT;
  return wasGettingFixes && uptimeSince <= BETWEEN_FIXES ? wholeHoursIn(jump) : 0;
}

/**
 * Notices a change of the phone's clock. `last` is null, or this runtime's last check: its shift
 * `time`, the `uptimeSince`, and whether the phone `wasAwake` throughout or `maySleepInView`.
 */
export function afterClockCheck({ startAt }, track, phoneTime, last) {
  const now = shiftTime(track, phoneTime);
  const passed = Math.max(track.life.aliveAt, last ? last.time + last.uptimeSince : 0);
  // Nothing is recorded past the limit, so a clock that comes back from there was wrong.
  const limit = startAt + LONGEST_SHIFT;
  if (passed >= limit && now < limit - CLOCK_DRIFT && track.life.lastFixAt <= now)
    return rewound(track, now);

  const jump = last && !last.maySleepInView && provenJump(track, now, last);
  if (jump) return afterClockJump(track, jump, phoneTime);
  if (passed - now <= CLOCK_DRIFT) return track;
  // The last sign came a little before the change, and people set clocks by whole minutes.
  return afterClockJump(track, -MINUTE * Math.ceil((passed - now - SECOND) / MINUTE), phoneTime);
}

/** True where the last fix would be recent but for the date, which may be put right in a moment. */
export function mayHaveWrongDate({ life }, now) {
  const age = now - life.lastFixAt + CLOCK_DRIFT;
  return life.lastFixAt !== null && age >= DAY && age % DAY <= QUIET;
}
