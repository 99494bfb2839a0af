import { dayOf } from './calendar';
import { ratesFor } from './pay';
import { HOUR } from './time';
import { withWalkingSwitched } from './trips/tripChoices';
import { wallOf } from './zones';

export function newShift({ id, client, settings, now, zone }) {
  return {
    id,
    clientId: client?.id ?? null,
    status: 'active',
    zone,
    startAt: now,
    endAt: null,
    breakMinutes: 0,
    ...ratesFor(client, settings),
    gpsKm: 0,
    km: '0.00',
    kmEdited: false,
    missedKm: '0.00',
    tripChoices: withWalkingSwitched([], !settings.leavesOutWalking),
    notes: '',
    createdAt: now,
    updatedAt: now,
  };
}

/** A shift entered by hand is offered as the last whole hour that lies within one day. */
export function newManualShift(details) {
  const wall = wallOf(details.now, details.zone);
  const endAt = details.now - (wall % HOUR) - (wall - dayOf(wall) < HOUR ? HOUR : 0);
  return { ...newShift(details), status: 'completed', startAt: endAt - HOUR, endAt };
}
