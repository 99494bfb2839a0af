// A shift goes by the clock that it began on, whatever the phone's clock is set to meanwhile.
import { LONGEST_SHIFT } from '../shiftTimes';
import { MINUTE } from '../time';
import { withoutQuiet } from './signOfLife';

/** A phone corrects its own clock by less than this. */
const CLOCK_DRIFT = 2 * MINUTE;

/** All of a running shift's times are shift times. `track` is null until it is first saved. */
export const shiftTime = (track, phoneTime) => phoneTime + (track?.correction ?? 0);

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

/**
 * Acts on a change of the phone's clock that can be proved: time that ran backwards, or a jump while
 * the phone was awake. Any other jump forward looks just like sleep, in which uptime stands still.
 * `last` is null, or gives the shift time `byUptime` since this runtime's last check, and whether
 * the phone `wasAwake` throughout.
 */
export function afterClockCheck({ startAt }, track, phoneTime, last) {
  const now = shiftTime(track, phoneTime);
  const reached = Math.max(track.life.aliveAt, last?.byUptime ?? 0);
  // Nothing is recorded past the limit, so a clock that comes back from there was wrong.
  const limit = startAt + LONGEST_SHIFT;
  if (reached >= limit && now < limit - CLOCK_DRIFT && track.life.lastFixAt <= now)
    return rewound(track, now);

  const jump = Math.round(now - reached);
  const isProved = jump < -CLOCK_DRIFT || (jump > CLOCK_DRIFT && last?.wasAwake);
  if (!isProved) return track;
  // Without uptime, the change is measured from the last stored sign, which can be a minute old.
  const correction = track.correction - (last ? jump : MINUTE * Math.floor(jump / MINUTE));
  return { ...track, correction: Math.abs(correction) <= CLOCK_DRIFT ? 0 : correction };
}
