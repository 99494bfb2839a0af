import { withPart } from './calendar';
import { clockMinutesBetween } from './time';
import { momentOf, wallOf } from './zones';

export const isInside = (at, { startAt, endAt }) =>
  clockMinutesBetween(startAt, at) >= 0 && clockMinutesBetween(at, endAt) >= 0;

/** Gives `at` the shift's first or last day, if its time of day then falls inside the shift. */
export function placeInside(at, times, zone) {
  const onDayOf = (edge) =>
    momentOf(withPart(wallOf(at, zone), 'date', wallOf(edge, zone)), zone, edge);
  return (
    [at, onDayOf(times.startAt), onDayOf(times.endAt)].find((one) => isInside(one, times)) ?? at
  );
}
