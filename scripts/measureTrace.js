import { lastOf } from '../src/domain/lists';
import { addFixes, sortFixes } from '../src/domain/meter';
import { MINUTE } from '../src/domain/time';
import { newTrack } from '../src/domain/tracking/track';
import { measureShift } from '../src/domain/trips/measurement';

/** A file has no times of delivery, so a fix is from the future if the next ones stay this far behind. */
const AHEAD = 2 * MINUTE;

/** The longest subsequence whose times never go back: the fixes that were delivered as they came. */
function onTime(fixes) {
  const ends = [];
  for (const fix of fixes) {
    const length = ends.findLastIndex((end) => end.fix.t <= fix.t) + 1;
    ends[length] = { fix, before: ends[length - 1] };
  }
  const timely = new Set();
  for (let link = lastOf(ends); link; link = link.before) timely.add(link.fix);
  return timely;
}

/** The app refuses these by the phone's clock. */
function withoutFuture(fixes) {
  const timely = onTime(fixes);
  let nextAt = Infinity;
  return fixes
    .toReversed()
    .filter((fix) => {
      if (timely.has(fix)) nextAt = fix.t;
      return fix.t <= nextAt + AHEAD;
    })
    .reverse();
}

/** The first row starts the shift, and the last row is the final fix taken on Stop. */
export function measureTrace(fixes) {
  const startAt = fixes[0]?.t;
  // The final fix can be a cached one, older than the row before it.
  const endAt = Math.max(...fixes.slice(-2).map(({ t }) => t));
  const shift = { createdAt: startAt, startAt, endAt, tripChoices: [] };
  const track = newTrack(shift);
  const during = withoutFuture(fixes.filter(({ t }) => t >= startAt && t <= endAt));
  const { current } = sortFixes(track.meter, during, endAt);
  const { meter } = addFixes(track.meter, current, [], lastOf(current));
  return measureShift(shift, { ...track, meter, stoppedAt: endAt });
}
