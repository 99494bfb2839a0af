// A meter's trips as a shift lists them. A trip, and each of its `parts`, is a line:
//   from, to, whole   its times within the shift's, and uncut
//   start, end        its first and last place
//   setOffAt          for a part, when GPS saw it begin from a stay or a halt, if it did
//   mode, reason      vehicle, foot or unconfirmed, and why it is unconfirmed
//   metres            its length, of which `straightMetres` lie across silences
//   hundredths        its km as shown, of which `claimed` are switched on
//   isOn, isUnderWay  whether any of it is on, and whether it may yet go on
import { kmText } from '../decimals';
import { MOST_KM } from '../limits';
import { lastOf, sumOf } from '../lists';
import { NOTABLE_M } from '../meter';
import { cutTo, overlaps } from '../time';
import { gapsOf, isMostlyOutside, silenceOf } from './legMetres';
import { partsWithin } from './partsWithin';
import { isOnBy } from './tripChoices';

const hundredthsOf = (metres) => Math.round(100 * kmText(metres / 1000));

const withFigures = (line, hundredths) => ({
  ...line,
  hundredths,
  claimed: line.isOn ? hundredths : 0,
});

const tripOf = (parts) => ({
  ...lastOf(parts),
  from: parts[0].from,
  start: parts[0].start,
  whole: { from: parts[0].whole.from, to: lastOf(parts).whole.to },
  isOn: parts.some(({ isOn }) => isOn),
  metres: sumOf(parts, 'metres'),
  straightMetres: sumOf(parts, 'straightMetres'),
  hundredths: sumOf(parts, 'hundredths'),
  claimed: sumOf(parts, 'claimed'),
  parts,
});

function unconfirmedTrip({ from, to, metres, reason }, times, choices) {
  const line = {
    ...cutTo({ from, to }, times),
    whole: { from, to },
    mode: 'unconfirmed',
    reason,
    metres,
    straightMetres: 0,
  };
  return tripOf([withFigures({ ...line, isOn: isOnBy(choices, line) }, hundredthsOf(metres))]);
}

/** Returns the trips in order. */
export function tripsWithin(reading, times, choices) {
  const undatable = gapsOf(reading.trips)
    .filter((leg) => isMostlyOutside(leg, times) && leg.metres >= NOTABLE_M)
    .map((leg) => ({ ...silenceOf(leg), metres: leg.metres, reason: 'undated' }));
  const doubts = [...reading.doubts, ...undatable];
  const trips = [];
  let counted = 0;

  // Rounding the running total makes the lines add up to the rounded whole.
  function count(part, isUnderWay) {
    const before = hundredthsOf(counted);
    counted += part.metres;
    return withFigures({ ...part, isUnderWay }, hundredthsOf(counted) - before);
  }

  for (const trip of reading.trips) {
    const parts = partsWithin(trip, times, choices);
    const metres = sumOf(parts, 'metres');
    if (counted + metres > MOST_KM * 1000) {
      doubts.push({ ...tripOf(parts).whole, metres, reason: 'overLimit' });
    } else if (parts.length > 0) {
      trips.push(
        tripOf(
          parts.map((part) => count(part, trip === reading.underWay && part === lastOf(parts))),
        ),
      );
    }
  }
  const unconfirmed = doubts
    .filter((doubt) => overlaps(doubt, times))
    .map((doubt) => unconfirmedTrip(doubt, times, choices));
  return [...trips, ...unconfirmed].sort((a, b) => a.from - b.from);
}
