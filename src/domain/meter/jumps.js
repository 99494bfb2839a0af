// Tells where the phone was from where it only claimed to be. A point that does not follow from
// the last trusted one is held until later points bear it out or contradict it.
import {
  isElsewhere,
  isGap,
  isBeyondNoise,
  isTooFast,
  lastOf,
  metresBetween,
  secondsBetween,
  noiseMetres,
} from './fix';

/** A step may be this much faster than the one before without raising doubt. */
const PACE_MARGIN = 1.5;
/** Room to start walking, or to speed up, between two points. */
const SLACK_M = 15;
/** After a longer silence the earlier pace says nothing about where the worker is. */
const PACE_MEMORY_S = 150;
/** After a longer silence that pace reaches far enough to cover a spike, so it takes a witness. */
const PACE_TRUST_S = 40;
/** Over a shorter time, pace is mostly noise. */
const MIN_PACE_S = 2;
/** A car gains town speed briskly, then more only as the road allows. */
const BRISK_MPS2 = 3;
const TOWN_MPS = 10;
const OPEN_ROAD_MPS2 = 0.5;
/** Two stray fixes often agree with each other. */
const WITNESSES = 3;
/** A car pulling away lands this close, and one more point further on bears it out. */
const PULL_AWAY_M = 150;
/** How long held points must keep travelling, or keep still, to be believed. */
const PROOF_S = {
  jump: { travelling: 0, still: 180 },
  leap: { travelling: 60, still: 600 },
};
/** A stop between two silences is believed sooner, if a car could have come and gone. */
const ERRAND_S = 45;

/** `since` is when the starting place was first seen. */
export const newScreen = () => ({ since: null, trusted: null, pace: 0, held: [] });

const paceBetween = (a, b) => metresBetween(a, b) / Math.max(MIN_PACE_S, secondsBetween(a, b));

const heldSeconds = (held) => secondsBetween(held[0], lastOf(held));

/** Too fast, and too far for the error of the two fixes to explain. */
const isImpossible = (a, b) => isTooFast(a, b) && isElsewhere(a, b);

/** A leap is a jump that no car at `pace` could make, so one of its two ends is false. */
function isLeap(a, b, pace) {
  const seconds = secondsBetween(a, b);
  const gain = Math.min((BRISK_MPS2 * seconds) / 2, TOWN_MPS + (OPEN_ROAD_MPS2 * seconds) / 2);
  return isImpossible(a, b) || metresBetween(a, b) > (pace + gain) * seconds + noiseMetres(a, b);
}

function beganWithLeap({ trusted, pace, held: [first, second] }) {
  return isLeap(trusted, first, Math.max(pace, second ? paceBetween(first, second) : 0));
}

function follows({ trusted, pace }, point, memorySeconds = PACE_MEMORY_S) {
  const seconds = secondsBetween(trusted, point);
  const onward = seconds <= memorySeconds ? PACE_MARGIN * pace * seconds : 0;
  const reach = noiseMetres(trusted, point) + SLACK_M + onward;
  return metresBetween(trusted, point) <= reach && !isImpossible(trusted, point);
}

const hasSpread = (held) => held.some((point) => isElsewhere(held[0], point));

function isTravelling(held) {
  const steps = held.filter((point, i) => i > 0 && isBeyondNoise(held[i - 1], point));
  return steps.length >= WITNESSES - 1 && hasSpread(held);
}

function isPullingAway({ trusted, held: [first, second] }) {
  const out = metresBetween(trusted, first);
  return out <= PULL_AWAY_M && metresBetween(trusted, second) >= out + noiseMetres(first, second);
}

function isProven(screen) {
  const { held } = screen;
  const leap = beganWithLeap(screen);
  if (held.length < WITNESSES) return held.length > 1 && !leap && isPullingAway(screen);
  const proof = leap ? PROOF_S.leap : PROOF_S.jump;
  return heldSeconds(held) >= (isTravelling(held) ? proof.travelling : proof.still);
}

/** First fixes are often wrong, so they give way to a place that has been seen for longer. */
function outlastsStart({ since, trusted, held }) {
  return held.length >= WITNESSES && lastOf(held).t - held[0].t > trusted.t - since;
}

/** True when the way on to `point` shows that the held points were a real part of the trip. */
function vouchesForHeld(screen, point) {
  const { trusted, pace, held } = screen;
  if (held.length === 1) return follows(screen, held[0]) && !isLeap(held[0], point, pace);
  const isBetweenGaps = isGap(trusted, held[0]) && isGap(lastOf(held), point);
  const isDrivable = !beganWithLeap(screen) && !isLeap(lastOf(held), point, 0);
  return held.length >= WITNESSES && heldSeconds(held) >= ERRAND_S && isBetweenGaps && isDrivable;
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
  if (screen.held.length && vouchesForHeld(screen, point)) {
    const onward = screenPoint(release(screen, screen.held).screen, point, false);
    return { ...onward, released: [...screen.held, ...onward.released] };
  }
  const held = screen.held.length && contradictsHeld(screen, point) ? [] : screen.held;
  if (!held.length && follows(screen, point, PACE_TRUST_S)) return release(screen, [point]);

  const next = { ...screen, held: [...held, point] };
  const restarts = canRestart && beganWithLeap(next);
  const isBelieved = isProven(next) || (restarts && outlastsStart(next));
  return isBelieved ? release(next, next.held, restarts) : hold(next);
}

/** No more witnesses will come, so held points are believed unless they leapt and then lay still. */
export function closeScreen(screen, canRestart) {
  if (!screen.held.length) return hold(screen);
  const leap = beganWithLeap(screen);
  if (leap && !isTravelling(screen.held)) return hold(screen);
  return release(screen, screen.held, leap && canRestart);
}
