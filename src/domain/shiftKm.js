// Which kilometres a shift is paid: the typed figure, or else the trips that are switched on.
import isEqual from 'fast-deep-equal';

import { kmText } from './decimals';

/** A typed figure this many times the measured one, or as many times less, may be a slip. */
const FAR_RATIO = 3;
const FAR_KM = 5;

/** The shift's `gpsKm`, `km` and switches once it has been measured again. */
export const measuredFigures = (shift, { gpsKm, chosenKm, tripChoices }) => ({
  gpsKm,
  tripChoices,
  km: shift.kmEdited ? shift.km : kmText(chosenKm),
});

/**
 * The figures for a shift with `edits`, whose `km` is null unless typed. The form shows these, and
 * Save stores them. A completed shift keeps its own while its times and switches are as saved, so a
 * newer meter never changes them by itself.
 */
export function figuresFor(shift, edits, measurement) {
  const isKept =
    shift.status === 'completed' &&
    !edits.isRemeasured &&
    isEqual(edits.tripChoices, shift.tripChoices) &&
    edits.startAt === shift.startAt &&
    edits.endAt === shift.endAt;
  const kmEdited = edits.km !== null;
  // Damage can leave a shift with its km, and nothing to measure them by.
  if (isKept || (shift.status === 'completed' && !measurement.measured))
    return { gpsKm: shift.gpsKm, km: edits.km ?? shift.km, kmEdited };
  return { ...measuredFigures({ km: edits.km, kmEdited }, measurement), kmEdited };
}

/** Only where GPS saw the whole shift is it fit to question the worker's own figure. */
export function isFarFromGps(km, { measured, untracked, trips, chosenKm, gpsKm }) {
  const isSure = ({ mode, metres, straightMetres }) =>
    mode !== 'unconfirmed' && straightMetres < metres / 2;
  const isFarFrom = (figure) =>
    Math.abs(km - figure) >= FAR_KM && Math.max(km, figure) >= FAR_RATIO * Math.min(km, figure);
  const isWellMeasured = measured && untracked.length === 0 && trips.every(isSure);
  return isWellMeasured && isFarFrom(gpsKm) && isFarFrom(chosenKm);
}
