import { MINUTE, SECOND } from '../time';

// Decides whether a launch asks about a shift that went quiet. `life` holds:
//   aliveAt     the last fix, activity or use of the app
//   lastFixAt   the last fix seen, accepted or not
//   quietFrom   the last fix before the latest quiet spell
//   quietUntil  when that quiet spell ended, or null while the question awaits its answer
//   setBack     how far the phone's clock has been set back during the shift

const QUIET = 30 * MINUTE;

/** Opening the app wakes GPS too, so a quiet spell that ended this recently was ended by the launch. */
const WAKE_UP = 2 * MINUTE;

/** A phone corrects its own clock by less than this. */
const CLOCK_DRIFT = 2 * MINUTE;

export const newLife = (startedAt) => ({
  aliveAt: startedAt,
  lastFixAt: null,
  quietFrom: null,
  quietUntil: null,
  setBack: 0,
});

/** The time by the clock that the shift began on. All of a running shift's times are on that. */
export const shiftTime = (life, now) => now + life.setBack;

/** `notBefore` is a shift time that is known to have passed. */
export function afterClockCheck(life, now, notBefore) {
  const lost = Math.max(life.aliveAt, notBefore) - shiftTime(life, now);
  if (lost <= CLOCK_DRIFT) return life;
  // The last sign came a little before the change, and people set clocks by whole minutes.
  return { ...life, setBack: life.setBack + MINUTE * Math.ceil((lost - SECOND) / MINUTE) };
}

const isAsking = (life) => life.quietFrom !== null && life.quietUntil === null;

/** The last point time to ask the worker about, or null. */
export const quietSince = (life) => (isAsking(life) ? life.quietFrom : null);

export function afterSign(life, at) {
  const endsQuiet = life.lastFixAt !== null && at - life.aliveAt > QUIET;
  return {
    ...life,
    aliveAt: Math.max(life.aliveAt, at),
    ...(endsQuiet && !isAsking(life) && { quietFrom: life.lastFixAt, quietUntil: at }),
  };
}

export const afterAnswer = (life) => ({ ...life, quietFrom: null, quietUntil: null });

export function afterFix(life, t, now) {
  const next = { ...afterSign(life, t), lastFixAt: Math.max(life.lastFixAt ?? t, t) };
  // A backlog that the phone held on to shows that the quiet spell was shorter than it seemed.
  const { quietFrom } = next;
  if (quietFrom === null || t <= quietFrom || t - quietFrom > QUIET) return next;
  return now - t > QUIET ? { ...next, quietFrom: t } : afterAnswer(next);
}

export function afterLaunch(life, now) {
  const next = afterSign(life, now);
  const justEnded = next.quietUntil !== null && now - next.quietUntil < WAKE_UP;
  return justEnded ? { ...next, quietUntil: null } : next;
}
