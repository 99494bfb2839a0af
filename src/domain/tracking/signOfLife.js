import { MINUTE } from '../time';

// Decides whether a launch asks about a shift that went quiet. `life` holds:
//   aliveAt     the last fix, activity or use of the app
//   lastFixAt   the last fix seen, accepted or not
//   quietFrom   the last fix before the latest quiet spell
//   quietUntil  when that quiet spell ended, or null while the question awaits its answer
//   quietSpells the earlier ones, each `{ from, to }`

export const QUIET = 30 * MINUTE;

/**
 * Opening the app wakes GPS too, so a quiet spell that ended this recently was ended by the launch.
 */
const WAKE_UP = 2 * MINUTE;

export const newLife = (startedAt) => ({
  aliveAt: startedAt,
  lastFixAt: null,
  quietFrom: null,
  quietUntil: null,
  quietSpells: [],
});

const isAsking = (life) => life.quietFrom !== null && life.quietUntil === null;

/** The last point time to ask the worker about, or null. */
export const quietSince = (life) => (isAsking(life) ? life.quietFrom : null);

export const quietSpellsOf = ({ quietSpells, quietFrom, quietUntil, aliveAt }) =>
  quietFrom === null
    ? quietSpells
    : [...quietSpells, { from: quietFrom, to: quietUntil ?? aliveAt }];

export function afterSign(life, at) {
  const endsQuiet = life.lastFixAt !== null && at - life.aliveAt > QUIET;
  return {
    ...life,
    aliveAt: Math.max(life.aliveAt, at),
    ...(endsQuiet &&
      !isAsking(life) && {
        quietFrom: life.lastFixAt,
        quietUntil: at,
        quietSpells: quietSpellsOf(life),
      }),
  };
}

/** For a spell that turns out not to have been one. */
export const withoutQuiet = (life) => ({ ...life, quietFrom: null, quietUntil: null });

/** Whatever the answer, the last sign stays on offer as an end. */
export const afterAnswer = (life) => ({ ...withoutQuiet(life), quietSpells: quietSpellsOf(life) });

export function afterFix(life, t, now) {
  const next = { ...afterSign(life, t), lastFixAt: Math.max(life.lastFixAt ?? t, t) };
  // A backlog that the phone held on to shows that the quiet spell was shorter than it seemed.
  const { quietFrom } = next;
  if (quietFrom === null || t <= quietFrom || t - quietFrom > QUIET) return next;
  return now - t > QUIET ? { ...next, quietFrom: t } : withoutQuiet(next);
}

export function afterLaunch(life, now) {
  const next = afterSign(life, now);
  const justEnded = next.quietUntil !== null && now - next.quietUntil < WAKE_UP;
  return justEnded ? { ...next, quietUntil: null } : next;
}
