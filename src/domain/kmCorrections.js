// How typing, switches and times change a shift form's km. None of them undoes another.
import { kmText } from './decimals';
import { kmField } from './fields';
import { isRunning } from './shiftTimes';
import { kmChosenIn } from './trips/measurement';

/** The typed figure as it would be saved, or undefined where there is none that can be read. */
export const typedKmOf = ({ km }) => kmField.safeParse(km).data;

const FOLLOWING_GPS = { km: null, kmBasis: null, kmTypedAt: null };

/** Emptying the field of a running shift hands it back to GPS. */
export function withTypedKm(values, km, now) {
  if (isRunning(values) && km.trim() === '') return { ...values, ...FOLLOWING_GPS };
  return { ...values, km, kmBasis: null, kmTypedAt: isRunning(values) ? now : null };
}

export const withKmReset = (values) => ({
  ...values,
  ...FOLLOWING_GPS,
  tripChoices: [],
  isRemeasured: true,
});

/** A figure typed on a running shift knows nothing of the travel after that moment. */
const typedUntil = ({ kmTypedAt }) => kmTypedAt ?? Infinity;

export const kmSinceTyped = (values, { chosenKm }, track) =>
  values.kmTypedAt === null
    ? 0
    : Math.max(0, chosenKm - kmChosenIn([values], track, typedUntil(values)));

/**
 * What the figure typed in `basis` comes to under `values`. Km typed above the trips are travel
 * that GPS missed, and stay on top. Km typed below them have taken something off, which is not
 * taken twice.
 */
function figureUnder(values, basis, track) {
  const chosenIn = (...versions) => kmChosenIn(versions, track, typedUntil(values));
  const [then, now] = [chosenIn(basis), chosenIn(values)];
  if (basis.km >= then) return basis.km + now - then;
  const kept = chosenIn(basis, values);
  return Math.min(basis.km, kept) + now - kept;
}

/**
 * Takes a form from `values` to `next`, which has other times or switches, and moves a typed figure
 * with them. `kmBasis` keeps the figure as it was typed, with the times and switches of that
 * moment.
 */
export function withKmCarried(values, next, track) {
  const typed = typedKmOf(values);
  if (typed === undefined) return next;
  const { startAt, endAt, tripChoices } = values;
  const kmBasis = values.kmBasis ?? { km: Number(typed), startAt, endAt, tripChoices };
  // By the difference, so that late fixes since the last correction do not move the figure.
  const moved = figureUnder(next, kmBasis, track) - figureUnder(values, kmBasis, track);
  const km = kmText(Math.max(0, Number(typed) + moved));
  return { ...next, kmBasis, km: km === typed ? values.km : km };
}
