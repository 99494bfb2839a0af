// Tells a halt from slow going. A halt is time lost against the pace before it.
import { FAST_MPS, metresBetween, noiseMetres, paceBetween, secondsBetween } from './geometry';
import { PACE_RATIO } from './pointsToClusters';

/** A minute's halt costs this much, less what the step before it may hide. */
const HALT_S = 55;

/**
 * Tells whether a step `isAfterHalt`. `before` is the `momentum` that the last step left, if that
 * step was seen: its `pace`, and the seconds of standing that it `hides`.
 */
export function momentumAfter(before, { start, end }) {
  const [pace, seconds] = [paceBetween(start, end), secondsBetween(start, end)];
  const earlier = before?.pace ?? 0;
  const momentum = {
    // One creeping step must not make the halt after it look like going on.
    pace: Math.max(pace, earlier < FAST_MPS ? (pace + earlier) / 2 : earlier / PACE_RATIO),
    hides: pace < FAST_MPS ? 0 : Math.min(seconds, HALT_S / 2),
  };
  if (!before) return { isAfterHalt: seconds >= HALT_S, momentum };

  const since = before.since ?? start;
  const [metres, taken] = [metresBetween(since, end), secondsBetween(since, end)];
  const noise = noiseMetres(since, end);
  // A walker leaves a point at each noise's length, so the rest of a long step was made after it.
  const leapsAway =
    before.pace < FAST_MPS && metres > PACE_RATIO * noise && end.previousAt > since.t;
  const onward = leapsAway ? noise : metres;
  const lost = taken - onward / before.pace;
  const isAfterHalt = lost >= HALT_S - before.hides;
  // Noise can split a halt over several short steps.
  const mayBeHalting = !isAfterHalt && lost > taken / 2 && metres < 2 * noise;
  if (mayBeHalting) return { isAfterHalt, momentum: { ...before, since } };
  // The car may have crept up to its halt, which then began within this step.
  const isSlowing = !isAfterHalt && pace < momentum.pace;
  return { isAfterHalt, momentum: isSlowing ? { ...momentum, since: start } : momentum };
}
