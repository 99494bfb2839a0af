// Passes stored points through the jump screen and the odometer. A track depends on nothing but
// the stored points, so it can always be rebuilt from them.
import { closeScreen, newScreen, screenPoint } from './jumps';
import { advance, closeOdometer, isLeaving, newOdometer } from './odometer';

export const newTrack = () => ({ last: null, screen: newScreen(), odometer: newOdometer() });

export const isUndecided = ({ screen, odometer }) => screen.held.length > 0 || isLeaving(odometer);

// Once distance is counted, the total is a sum over accepted points and cannot skip a step.
const canRestart = (track) => track.odometer.metres === 0;

function measure(track, { screen, released, restarts }) {
  let odometer = restarts ? newOdometer(released[0]) : track.odometer;
  const accepted = [];
  for (const point of released.slice(restarts ? 1 : 0)) {
    const step = advance(odometer, point);
    odometer = step.odometer;
    accepted.push(...step.accepted);
  }
  return { track: { ...track, screen, odometer }, trusted: released, accepted };
}

/** Returns the next track, with the points newly trusted and those newly accepted. */
export const extendTrack = (track, point) =>
  measure({ ...track, last: point }, screenPoint(track.screen, point, canRestart(track)));

export function closeTrack(open) {
  const { track, trusted, accepted } = measure(open, closeScreen(open.screen, canRestart(open)));
  const { odometer, accepted: final } = closeOdometer(track.odometer);
  return { track: { ...track, odometer }, trusted, accepted: [...accepted, ...final] };
}
