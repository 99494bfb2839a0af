// The worker's switches. A choice is `{ from, to, mode, isOn }`, and is about the travel between
// its two times, whatever trips that is later grouped into. `mode` is how it was listed when
// switched. One that `isOpen` was made on a trip under way, and holds until that trip ends.
import { lastOf, sum } from '../lists';
import { overlaps } from '../time';
import { metresWithin } from './legMetres';

/** Late fixes, or a newer meter, can move a trip's end by this much past its switch. */
export const SLIVER_M = 60;

const NO_WALKING = { from: 0, to: Number.MAX_SAFE_INTEGER, mode: 'foot', isOn: false };

const isForAllWalking = (choice) => choice.from === NO_WALKING.from;
const isDoubt = ({ mode }) => mode === 'unconfirmed';

const holdsFor = (choice, travel) =>
  isForAllWalking(choice)
    ? travel.mode === 'foot'
    : isDoubt(choice) === isDoubt(travel) && overlaps(choice, travel.whole);

const latestFor = (choices, travel) => choices.findLast((choice) => holdsFor(choice, travel));

/** `travel` is `{ mode, whole }`. The latest choice wins. */
export const isOnBy = (choices, travel) => latestFor(choices, travel)?.isOn ?? !isDoubt(travel);

/** Switching a trip or a part back takes that choice away, so that its parts are as they were. */
export function withSwitched(choices, line) {
  const { whole, mode, isUnderWay } = line;
  const latest = latestFor(choices, line);
  const undoes =
    latest?.from === whole.from && (latest.to === whole.to || (latest.isOpen && isUnderWay));
  if (undoes) return choices.filter((choice) => choice !== latest);
  return [...choices, { ...whole, mode, isOn: !line.isOn, ...(isUnderWay && { isOpen: true }) }];
}

/** The present `walks` get choices of their own, in case they later pass for part of a drive. */
export function withWalkingSwitched(choices, isOn, walks = []) {
  const others = choices.filter(({ mode }) => mode !== 'foot');
  if (isOn) return others;
  return [
    ...others,
    ...walks.flatMap((walk) => withSwitched([], { ...walk, isOn: true })),
    NO_WALKING,
  ];
}

export const leavesOutWalking = (choices) => choices.some(isForAllWalking);

/** A shift can begin with walking left out, which is no change that the worker made to it. */
export const hasOwnChoices = (choices) => !choices.every(isForAllWalking);

/** Lets open choices reach as far as their trips have gone, and closes those that have ended. */
export const extendOpenChoices = (choices, { trips, underWay }) =>
  choices.map((choice) => {
    if (!choice.isOpen) return choice;
    const { isOpen, ...closed } = choice;
    const trip = trips.findLast(({ parts }) => parts[0][0].from < choice.to);
    const onward = (trip?.parts.flat() ?? []).filter(({ to }) => to > choice.to);
    const metres = onward.map((leg) => metresWithin(leg, { from: choice.to, to: Infinity }));
    // Only later travel shows that a switch was made during a halt: none lies between the two.
    const endsItsHalt = (leg, i) =>
      leg.isAfterHalt && leg.from > choice.to && sum(metres.slice(0, i)) < SLIVER_M;
    const isOtherMode = (leg) =>
      trip.mode !== choice.mode && (leg.isFast || choice.mode !== 'foot');
    const end = onward.findIndex((leg, i) => isOtherMode(leg) || endsItsHalt(leg, i));
    const to = lastOf(end < 0 ? onward : onward.slice(0, end))?.to ?? choice.to;
    return { ...(end < 0 && trip && trip === underWay ? choice : closed), to };
  });
