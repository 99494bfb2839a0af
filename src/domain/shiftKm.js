// A shift is paid its typed total if it has one, and otherwise its list: the trips that are switched
// on, and any missed km.
import { Big } from 'big.js';
import isEqual from 'fast-deep-equal';

import { kmText } from './decimals';
import { MOST_KM } from './limits';

/** GPS can go on after missed km were entered, but never takes the list past the limit. */
const listKmOf = (tripsKm, missedKm) => kmText(Math.min(MOST_KM, Big(tripsKm).plus(missedKm)));

/** Gives the shift's `gpsKm`, `km` and switches once it has been measured again. */
export const measuredFigures = (shift, { gpsKm, chosenKm, tripChoices }) => ({
  gpsKm,
  tripChoices,
  km: shift.kmEdited ? shift.km : listKmOf(chosenKm, shift.missedKm),
});

/**
 * Gives the figures for a shift with `edits`, whose `km` is null unless typed. A completed shift
 * keeps what it was measured at while its times and switches are as saved, so that a newer meter
 * never changes it. It also does where damage has left nothing to measure.
 */
export function figuresFor(shift, edits, measurement) {
  const isAsSaved =
    !edits.isRemeasured &&
    ['startAt', 'endAt', 'tripChoices'].every((name) => isEqual(edits[name], shift[name]));
  const isKept = shift.status === 'completed' && (isAsSaved || !measurement.measured);
  const kept = isKept && {
    gpsKm: shift.gpsKm,
    ...(!shift.kmEdited && { chosenKm: Math.max(0, Big(shift.km).minus(shift.missedKm)) }),
  };
  const kmEdited = edits.km !== null;
  return { ...measuredFigures({ ...edits, kmEdited }, { ...measurement, ...kept }), kmEdited };
}

/** Returns the list's km where there is a list, and it comes to another figure than `km`. */
export function rivalListKm({ km, missedKm }, { measured, chosenKm }) {
  const listKm = listKmOf(chosenKm, missedKm);
  return (measured || missedKm > 0) && listKm !== km ? listKm : undefined;
}
