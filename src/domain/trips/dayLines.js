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
 * A straight line with seen travel after it is a tunnel. One that nothing bears out gets a caveat.
 */
function withCaveat(trip) {
  const notable = trip.parts.filter(({ metres }) => metres >= NOTABLE_M);
  const parts = trip.parts.map((part) => ({
    ...part,
    caveat: part === lastOf(notable) && isUnseen(part) ? 'unseen' : part.reason,
  }));
  const endsUnseen = parts.some(({ caveat }) => caveat === 'unseen');
  return {
    ...trip,
    parts,
    caveat: endsUnseen ? (notable.length === 1 ? 'unseen' : 'unseenEnd') : trip.reason,
  };
}

/** A vehicle has turned back if it leaves within 45° of the way that it came from. */
const turnsBack = (before, after) =>
  Math.cos(lastOf(before.headings ?? []) - after.headings?.[0]) < -Math.SQRT1_2;

/**
 * Gives each trip and part its `caveat`, and the `stay` before it: its `minutes`, and whether it
 * `isHalt`, `isAtStart` or `isTurn`. A stay that was mostly untracked has no minutes to show.
 */
export function withStays({ trips, untracked }, startAt) {
  const origin = trips.find(({ start }) => start)?.start;
  let before = { to: startAt, end: origin };

  function stayBefore(part) {
    const span = { from: before.to, to: part.caveat === 'unseen' ? part.whole.from : part.from };
    const [length, place] = [span.to - span.from, before.end ?? part.start];
    const blind = untracked
      .map((one) => cutTo(one, span))
      .map(({ from, to }) => Math.max(0, to - from));
    const stay = {
      minutes: sum(blind) > length / 2 ? 0 : Math.round(length / MINUTE),
      isHalt: length < STAY,
      isAtStart: Boolean(place) && metresBetween(place, origin) < SAME_PLACE_M,
      isTurn: length < STAY && turnsBack(before, part),
    };
    before = part;
    return stay;
  }

  return trips.map(withCaveat).map((trip) => {
    const parts = trip.parts.map((part) => ({ ...part, stay: stayBefore(part) }));
    return { ...trip, parts, stay: parts[0].stay };
  });
}

/** A trip takes over the stays before the folded walks that led up to it, without the brief waits. */
function lastWithStays(trips) {
  const stays = trips.map(({ stay }) => stay).filter(({ isHalt }) => !isHalt);
  const stay = { ...lastOf(stays), minutes: sumOf(stays, 'minutes') };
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

const needsALook = (line) => Boolean(line.cause || line.caveat) || line.claimed < line.hundredths;

/** Picks the lines that show before "Show more". */
export function firstLines(lines, wasJustSwitched) {
  const first = lines.filter(
    (line, i) => i < FIRST_LINES || needsALook(line) || wasJustSwitched(line),
  );
  return lines.length - first.length > 2 ? first : lines;
}
