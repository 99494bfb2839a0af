// A shift's trips as the day went: with the stays between them, and what GPS did not see.
import { groupRuns, lastOf, sum, sumOf } from '../lists';
import { metresBetween, NOTABLE_M, STAY } from '../meter';
import { cutTo, MINUTE } from '../time';

/** A trip begins and ends within this of the door. */
const SAME_PLACE_M = NOTABLE_M / 2;

/** A long list begins with this many lines, so that the rest of the form stays near. */
const FIRST_LINES = 4;

const isUnseen = ({ metres, straightMetres }) =>
  straightMetres >= NOTABLE_M && metres - straightMetres < NOTABLE_M;

/**
 * A straight line with seen travel after it is a tunnel. One that nothing bears out is in doubt.
 */
function withDoubt(trip) {
  const notable = trip.parts.filter(({ metres }) => metres >= NOTABLE_M);
  const parts = trip.parts.map((part) => ({
    ...part,
    doubt: part === lastOf(notable) && isUnseen(part) ? 'unseen' : part.reason,
  }));
  const endsUnseen = parts.some(({ doubt }) => doubt === 'unseen');
  return {
    ...trip,
    parts,
    doubt: endsUnseen ? (notable.length === 1 ? 'unseen' : 'unseenEnd') : trip.reason,
  };
}

/**
 * Gives each trip and part its `doubt`, and the `stay` before it: `{ minutes, isHalt, isAtStart }`
 * or null.
 */
export function withStays({ trips, untracked }, startAt) {
  const origin = trips.find(({ start }) => start)?.start;
  let before = { to: startAt, end: origin };

  function stayBefore(part, isHalt) {
    const span = { from: before.to, to: part.doubt === 'unseen' ? part.whole.from : part.from };
    const place = before.end ?? part.start;
    before = part;
    const blind = untracked
      .map((one) => cutTo(one, span))
      .map(({ from, to }) => Math.max(0, to - from));
    const minutes = Math.round((span.to - span.from) / MINUTE);
    if (minutes < 1 || sum(blind) > (span.to - span.from) / 2) return null;
    return {
      minutes,
      isHalt,
      isAtStart: Boolean(place) && metresBetween(place, origin) < SAME_PLACE_M,
    };
  }

  return trips.map(withDoubt).map((trip) => {
    const parts = trip.parts.map((part, i) => ({ ...part, stay: stayBefore(part, i > 0) }));
    return { ...trip, parts, stay: parts[0].stay };
  });
}

/** A trip takes over the stays before the folded walks that led up to it, without the brief waits. */
function lastWithStays(trips) {
  const stays = trips.map(({ stay }) => stay).filter((stay) => stay?.minutes * MINUTE >= STAY);
  const stay = stays.length > 0 ? { ...lastOf(stays), minutes: sumOf(stays, 'minutes') } : null;
  return trips.length > 1 ? { ...lastOf(trips), stay } : trips[0];
}

export const isWalkLeftOut = ({ mode, isOn }) => mode === 'foot' && !isOn;

/** Lists the untracked spans and the trips, but for any that `isFolded`, with stays between them. */
export function dayLines(measurement, startAt, isFolded) {
  const trips = groupRuns(withStays(measurement, startAt), isFolded)
    .map(lastWithStays)
    .filter((trip) => !isFolded(trip))
    .map((trip, i) => (i === 0 ? { ...trip, stay: null } : trip));
  return [...trips, ...measurement.untracked].sort((a, b) => a.from - b.from);
}

const needsALook = (line) => Boolean(line.cause || line.doubt) || line.claimed < line.hundredths;

/** Picks the lines that show before "Show more". */
export function firstLines(lines, wasJustSwitched) {
  const first = lines.filter(
    (line, i) => i < FIRST_LINES || needsALook(line) || wasJustSwitched(line),
  );
  return lines.length - first.length > 2 ? first : lines;
}
