// Tells where the phone was from where it only claimed to be. A point that does not follow from
// the last trusted one is held until later points bear it out or contradict it.
import {
  isElsewhere,
  isStepApart,
  isTooFast,
  lastOf,
  metresBetween,
  secondsBetween,
  stepMetres,
} from './fix';

/** A step may be this much faster than the one before without raising doubt. */
const PACE_MARGIN = 1.5;
/** Room to start walking, or to speed up, between two points. */
const SLACK_M = 15;
/** After a longer silence the earlier pace says nothing about where the worker is. */
const PACE_MEMORY_S = 150;
/** Over a shorter time, pace is mostly noise. */
const MIN_PACE_S = 4;
/** Brisk for a car. A jump that needs more is a leap: one of its two ends is false. */
const MAX_ACCELERATION_MPS2 = 3;
/** Two stray fixes often agree with each other. */
const WITNESSES = 3;
/** A car pulling away lands this close, and one more point further on bears it out. */
const PULL_AWAY_M = 150;
/** How long held points must keep travelling, or keep still, to be believed. */
const PROOF_S = {
  jump: { travelling: 0, still: 90 },
  leap: { travelling: 60, still: 600 },
};

export const newScreen = () => ({ since: null, trusted: null, pace: 0, held: [] });

const paceBetween = (a, b) => metresBetween(a, b) / Math.max(MIN_PACE_S, secondsBetween(a, b));

function follows({ trusted, pace }, point) {
  const seconds = secondsBetween(trusted, point);
  const onward = seconds <= PACE_MEMORY_S ? PACE_MARGIN * pace * seconds : 0;
  const reach = stepMetres(trusted, point) + SLACK_M + onward;
  return metresBetween(trusted, point) <= reach && !(onward && isImpossible(trusted, point));
}

/** Too fast even after allowing for the error of both fixes. */
const isImpossible = (a, b) => isTooFast(a, b) && isElsewhere(a, b);

function isLeap({ trusted, pace, held: [first, second] }) {
  const seconds = secondsBetween(trusted, first);
  const bestPace = Math.max(pace, second ? paceBetween(first, second) : 0);
  const reach = bestPace * seconds + (MAX_ACCELERATION_MPS2 * seconds ** 2) / 2;
  return (
    isImpossible(trusted, first) ||
    metresBetween(trusted, first) > reach + stepMetres(trusted, first)
  );
}

const hasSpread = (held) => held.some((point) => isElsewhere(held[0], point));

function isTravelling(held) {
  const steps = held.filter((point, i) => i > 0 && isStepApart(held[i - 1], point));
  return steps.length >= WITNESSES - 1 && hasSpread(held);
}

function isPullingAway({ trusted, held: [first, second] }) {
  const out = metresBetween(trusted, first);
  return out <= PULL_AWAY_M && metresBetween(trusted, second) >= out + stepMetres(first, second);
}

function isProven(screen) {
  const { held } = screen;
  const leap = isLeap(screen);
  if (held.length < WITNESSES) return held.length > 1 && !leap && isPullingAway(screen);
  const proof = leap ? PROOF_S.leap : PROOF_S.jump;
  const needed = isTravelling(held) ? proof.travelling : proof.still;
  return secondsBetween(held[0], lastOf(held)) >= needed;
}

/** First fixes are often wrong, so they give way to a place that has been seen for longer. */
function outlastsStart({ since, trusted, held }) {
  return held.length >= WITNESSES && lastOf(held).t - held[0].t > trusted.t - since;
}

function contradictsHeld(screen, point) {
  const { trusted, held } = screen;
  if (isImpossible(lastOf(held), point)) return true;
  const isBack = metresBetween(trusted, point) < metresBetween(lastOf(held), point);
  return isBack && (follows(screen, point) || !hasSpread(held));
}

const hold = (screen) => ({ screen, released: [], restarts: false });

function release(screen, released, restarts = false) {
  const trusted = lastOf(released);
  const before = released[released.length - 2] ?? screen.trusted;
  const pace = before ? paceBetween(before, trusted) : 0;
  const since = restarts ? released[0].t : screen.since;
  return { screen: { since, trusted, pace, held: [] }, released, restarts };
}

/**
 * Returns the next screen and the points that it now trusts. `restarts` says that they replace
 * the starting place instead of leading on from it, which only happens while `canRestart`.
 */
export function screenPoint(screen, point, canRestart) {
  if (!screen.trusted) return release(screen, [point], true);
  const held = screen.held.length && contradictsHeld(screen, point) ? [] : screen.held;
  if (!held.length && follows(screen, point)) return release(screen, [point]);

  const next = { ...screen, held: [...held, point] };
  const restarts = canRestart && isLeap(next);
  const isBelieved = isProven(next) || (restarts && outlastsStart(next));
  return isBelieved ? release(next, next.held, restarts) : hold(next);
}

/** No more witnesses will come, so held points are believed unless they took a leap. */
export function closeScreen(screen, canRestart) {
  if (!screen.held.length) return hold(screen);
  const leap = isLeap(screen);
  if (leap && !isTravelling(screen.held)) return hold(screen);
  return release(screen, screen.held, leap && canRestart);
}
