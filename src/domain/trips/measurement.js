// The one definition of a shift's GPS kilometres. The task, Stop, the form, Save and replay use it.
import { MOST_KM } from '../limits';
import { readMeter } from '../meter';
import { cutTo, MINUTE, overlaps, startOfClockMinute } from '../time';
import { isTripOn } from './tripChoices';
import { gapsOf, silenceOf, tripsWithin } from './tripsWithin';

/** A shorter time without tracking, such as a permission prompt, is not worth a line. */
const NOTABLE = 2 * MINUTE;

/** These causes are only given for travel, so they matter however brief. */
const SEEN_MOVING = ['weak', 'frozen'];

const kmOf = (trips) => trips.reduce((sum, { metres }) => sum + metres, 0) / 1000;

/** An end in the minute of Stop keeps the final fix, also when that minute was picked again. */
function measuredTimes({ startAt, endAt }, { stoppedAt }) {
  const keepsAll = endAt === null || (stoppedAt !== null && endAt >= startOfClockMinute(stoppedAt));
  return { from: startOfClockMinute(startAt), to: keepsAll ? Infinity : endAt };
}

/** A trip that would take the shift past the limit waits for the worker's word. */
function withinLimit(trips) {
  let metres = 0;
  return trips.map((trip) => {
    if (trip.mode === 'unconfirmed') return trip;
    if (metres + trip.metres > MOST_KM * 1000) {
      return { ...trip, mode: 'unconfirmed', reason: 'overLimit' };
    }
    metres += trip.metres;
    return trip;
  });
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

/**
 * Measures a shift from its track, its times and its `tripChoices`. Returns:
 *   measured   whether GPS measured the shift at all
 *   trips      `{ from, to, whole, mode, metres, straightMetres, reason, parts, isOn }`, oldest first
 *   untracked  `{ from, to, cause }` for its time without tracking
 *   gpsKm      the sum of the trips in a vehicle and on foot
 *   chosenKm   the sum of the trips that are switched on
 *   kmSince    the part of `chosenKm` from a given time on
 */
export function measureShift(shift, track) {
  const reading = readMeter(track.meter, track.untracked);
  const times = measuredTimes(shift, track);
  const tripsFrom = (from) =>
    withinLimit(tripsWithin(reading, { ...times, from })).map((trip) => ({
      ...trip,
      isOn: isTripOn(shift.tripChoices, trip),
    }));
  const chosenKmOf = (some) => kmOf(some.filter(({ isOn }) => isOn));
  const trips = tripsFrom(times.from);
  return {
    measured: reading.measured,
    trips,
    untracked: reading.measured ? untrackedWithin(shift, track, reading) : [],
    gpsKm: kmOf(trips.filter(({ mode }) => mode !== 'unconfirmed')),
    chosenKm: chosenKmOf(trips),
    kmSince: (time) => chosenKmOf(tripsFrom(Math.max(time, times.from))),
  };
}
