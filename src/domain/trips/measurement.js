// The one definition of a shift's GPS kilometres. The task, Stop, the form, Save and replay use it.
import { lastOf, sumOf } from '../lists';
import { readMeter, STAY } from '../meter';
import { cutTo, MINUTE, overlaps, startOfClockMinute } from '../time';
import { gapsOf, silenceOf } from './legMetres';
import { extendOpenChoices } from './tripChoices';
import { tripsWithin } from './tripsWithin';

/** A shorter time without tracking, such as a permission prompt, is not worth a line. */
const NOTABLE = 2 * MINUTE;

/** These causes are only given for travel, so they matter however brief. */
const SEEN_MOVING = ['weak', 'frozen'];

/** An end in the minute of Stop keeps the final fix, also when that minute was picked again. */
function measuredTimes({ startAt, endAt }, { stoppedAt }) {
  const keepsAll = endAt === null || (stoppedAt !== null && endAt >= startOfClockMinute(stoppedAt));
  return { from: startOfClockMinute(startAt), to: keepsAll ? Infinity : endAt };
}

/** A span that still lasts has a `to` of Infinity. */
function untrackedWithin(shift, { untracked, stoppedAt }, { trips, roughSpells, frozenSpells }) {
  const gaps = gapsOf(trips).map(silenceOf);
  const times = { from: shift.startAt, to: shift.endAt ?? Infinity };
  const spans = [
    { from: -Infinity, to: shift.createdAt, cause: 'beforeStart' },
    ...[...untracked, ...frozenSpells].map((span) => ({
      ...span,
      to: span.to ?? stoppedAt ?? Infinity,
    })),
    ...(stoppedAt === null || shift.endAt === null
      ? []
      : [{ from: stoppedAt, to: Infinity, cause: 'afterStop' }]),
  ];
  // Where a straight line spans the rough fixes, its trip says so already.
  const unbridged = roughSpells.filter((spell) => !gaps.some((gap) => overlaps(gap, spell)));
  return [...spans, ...unbridged]
    .map((span) => ({ ...cutTo(span, times), cause: span.cause }))
    .filter(({ from, to, cause }) => to - from >= (SEEN_MOVING.includes(cause) ? 1 : NOTABLE))
    .sort((a, b) => a.from - b.from);
}

/** Gives the meter's reading, with the trip that is `underWay`, if any. */
function readTrips({ meter, untracked, stoppedAt, life }) {
  const reading = readMeter(meter, untracked);
  const last = lastOf(reading.trips);
  const goesOn =
    last && stoppedAt === null && life.lastFixAt - lastOf(lastOf(last.parts)).to < STAY;
  return { ...reading, underWay: goesOn ? last : null };
}

/**
 * Measures a shift from its track, its times and its `tripChoices`. Returns:
 *   measured     whether GPS measured the shift at all
 *   trips        oldest first (tripsWithin.js)
 *   tripChoices  the shift's, closed where their trips have ended
 *   untracked    `{ from, to, cause }` for its time without tracking
 *   gpsKm        the sum of the trips in a vehicle and on foot
 *   chosenKm     the sum of what is switched on
 */
export function measureShift(shift, track) {
  const reading = readTrips(track);
  const tripChoices = extendOpenChoices(shift.tripChoices, reading);
  const trips = tripsWithin(reading, measuredTimes(shift, track), tripChoices);
  const hadFixes = reading.measured || reading.roughSpells.length > 0;
  const counted = trips.filter(({ mode }) => mode !== 'unconfirmed');
  return {
    measured: reading.measured,
    trips,
    // How far an open one reaches is not known for good until its trip has ended.
    tripChoices: tripChoices.map((choice, i) => (choice.isOpen ? shift.tripChoices[i] : choice)),
    untracked: hadFixes ? untrackedWithin(shift, track, reading) : [],
    gpsKm: sumOf(counted, 'metres') / 1000,
    chosenKm: sumOf(trips, 'claimed') / 100,
  };
}
