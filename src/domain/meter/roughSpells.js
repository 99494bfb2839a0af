// Notices travel that only rough fixes saw, so that the shift can say why its km may be low.
import { lastOf } from '../lists';
import { isElsewhere } from './geometry';

/** One far-off rough fix is a change of phone mast. */
const WITNESSES = 2;

/** `away` are the first rough points of the present spell, each somewhere new. */
export const newRoughSpells = () => ({ latest: null, since: null, away: [], spells: [] });

/** `lastGood` is the last usable point, if there has been one. */
export function afterRoughPoint(state, point, lastGood) {
  const isOngoing = state.latest !== null && !(lastGood?.t > state.latest.t);
  const since = isOngoing ? state.since : (lastGood?.t ?? point.t);
  const passed = isOngoing ? state.away : [lastGood ?? point];
  const isNew = passed.every((place) => isElsewhere(place, point));
  if (!isNew || passed.length < WITNESSES) {
    return { ...state, latest: point, since, away: isNew ? [...passed, point] : passed };
  }
  const earlier = state.spells.slice(0, lastOf(state.spells)?.from === since ? -1 : undefined);
  const spells = [...earlier, { from: since, to: point.t, cause: 'weak' }];
  return { latest: point, since, away: [lastOf(passed), point], spells };
}
