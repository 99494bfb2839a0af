// Cuts a trip's parts to a shift's times, and again wherever a switch begins or ends inside one.
import { groupRuns, lastOf, sumOf } from '../lists';
import { cutTo } from '../time';
import { isUndated, metresWithin, spanOf, wakesOnTheWay } from './legMetres';
import { isOnBy, SLIVER_M } from './tripChoices';

/** Less than this left of a part is nothing. */
const LEAST_PART_M = 10;

/** Maps each leg at which GPS saw the worker set off to that time. */
function departuresOf(legs) {
  const departures = new Map();
  let ahead = sumOf(legs, 'metres');
  legs.forEach((leg, i) => {
    const setsOff = (i === 0 || leg.isAfterHalt) && ahead > SLIVER_M;
    if (setsOff && (!leg.gap || wakesOnTheWay(leg))) departures.set(leg, leg.from);
    ahead -= leg.metres;
  });
  return departures;
}

function piecesOf(leg, mode, choices, edges) {
  const span = spanOf(leg);
  const isOn = (whole) => isOnBy(choices, { mode, whole });
  // A trip in a silence is known only by when it had been made.
  if (isUndated(leg)) return [{ whole: span, isOn: isOn({ from: leg.to - 1, to: leg.to }) }];
  const cuts = [span.from, ...edges.filter((time) => time > span.from && time < span.to), span.to];
  const spans = cuts.slice(1).map((to, i) => ({ from: cuts[i], to }));
  const lengths = spans.map((whole) => metresWithin(leg, whole));
  const longest = spans[lengths.indexOf(Math.max(...lengths))];
  return spans.map((whole, i) => ({ whole, isOn: isOn(lengths[i] < SLIVER_M ? longest : whole) }));
}

/** `whole` keeps a part's uncut times. */
export function partsWithin({ mode, parts }, times, choices) {
  const edges = [...new Set(choices.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  const departures = departuresOf(parts.flat());
  return parts
    .map((legs) =>
      legs.flatMap((leg) =>
        piecesOf(leg, mode, choices, edges).map((piece) => ({
          ...piece,
          leg,
          metres: metresWithin(leg, cutTo(piece.whole, times)),
        })),
      ),
    )
    .flatMap((pieces) => groupRuns(pieces, (a, b) => a.isOn === b.isOn))
    .map((pieces) => {
      const [first, last] = [pieces[0], lastOf(pieces)];
      // An undated trip is shown at the end of its silence, unless the shift was over by then.
      const from = Math.max(first.whole.from, first.leg.from < times.to ? first.leg.from : 0);
      return {
        ...cutTo({ from, to: last.whole.to }, times),
        whole: { from: first.whole.from, to: last.whole.to },
        setOffAt: first.whole.from <= first.leg.from ? departures.get(first.leg) : undefined,
        start: first.leg.start,
        end: last.leg.end,
        headings: pieces.flatMap(({ leg }) => leg.headings),
        mode,
        isOn: first.isOn,
        metres: sumOf(pieces, 'metres'),
        straightMetres: sumOf(
          pieces.filter(({ leg }) => leg.gap),
          'metres',
        ),
      };
    })
    .filter(({ metres }) => metres >= LEAST_PART_M);
}
