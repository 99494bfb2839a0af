// The worker's switches. A choice is `{ from, to, mode, isOn }`, and holds for each trip of that
// mode that shares time with it. So it outlasts a trip growing, splitting or being cut.
import { overlaps } from '../time';

const ALL_TIME = { from: 0, to: Number.MAX_SAFE_INTEGER };

const holdsFor = (choice, trip) => choice.mode === trip.mode && overlaps(choice, trip.whole);

/** The latest choice wins. */
export const isTripOn = (choices, trip) =>
  choices.findLast((choice) => holdsFor(choice, trip))?.isOn ?? trip.mode !== 'unconfirmed';

export function withTripSwitched(choices, trip, isOn) {
  const { from, to } = trip.whole;
  const others = choices.filter(
    (choice) => !(holdsFor(choice, trip) && choice.from >= from && choice.to <= to),
  );
  return isTripOn(others, trip) === isOn
    ? others
    : [...others, { from, to, mode: trip.mode, isOn }];
}

/** Leaving walking out also holds for the walks still to come. */
export function withWalkingSwitched(choices, isOn) {
  const others = choices.filter(({ mode }) => mode !== 'foot');
  return isOn ? others : [...others, { ...ALL_TIME, mode: 'foot', isOn }];
}
