import { startOfHour } from 'date-fns/startOfHour';

import { ratesFor } from './pay';
import { HOUR } from './time';

export function newShift({ id, client, settings, now }) {
  return {
    id,
    clientId: client?.id ?? null,
    status: 'active',
    startAt: now,
    endAt: null,
    breakMinutes: 0,
    ...ratesFor(client, settings),
    gpsKm: 0,
    km: '0.00',
    kmEdited: false,
    kmTypedAt: null,
    tripChoices: [],
    notes: '',
    createdAt: now,
    updatedAt: now,
  };
}

/** A shift entered by hand is offered as the last whole hour. */
export function newManualShift(details) {
  const endAt = startOfHour(details.now).getTime();
  return { ...newShift(details), status: 'completed', startAt: endAt - HOUR, endAt };
}
