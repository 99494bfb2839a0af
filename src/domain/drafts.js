// A draft is `{ name, shiftId, changes }`: what a form holds that is not saved yet. A stored
// shift's is named by its id.
import isEqual from 'fast-deep-equal';

import { isWithin } from './calendar';
import { ofClients } from './clients';
import { wallStartOf } from './zones';

/** The activity whose note is being typed on Home. */
export const NOTE_DRAFT = 'note';

/** A list that is filtered to a `clientId` has its own new shift. */
export const newShiftDraftName = (clientId) => (clientId === undefined ? 'new' : `new ${clientId}`);

/** A stored shift's draft holds only what was changed, since GPS and Stop may change the rest. */
export function shiftDraftOf(values, initialValues, { shift, isNew }) {
  const knownActivities = initialValues.activities.map(({ id }) => id);
  if (isNew) return { shiftId: null, changes: { ...values, knownActivities, zone: shift.zone } };
  const changed = Object.entries(values).filter(
    ([name, value]) => !isEqual(value, initialValues[name]),
  );
  const { typedOver } = values;
  return {
    shiftId: shift.id,
    changes: { ...Object.fromEntries(changed), typedOver, knownActivities },
  };
}

/** Activities that were logged after the draft was made are kept beside its own. */
export function withDraft(values, { changes: { knownActivities, zone, ...changes } }, clients) {
  const logged = values.activities.filter(({ id }) => !knownActivities.includes(id));
  const isGone = changes.clientId && !clients.some(({ id }) => id === changes.clientId);
  const { clientId, hourlyRate, kmRate } = values;
  return {
    ...values,
    ...changes,
    ...(isGone && { clientId, hourlyRate, kmRate }),
    ...(changes.activities && { activities: [...changes.activities, ...logged] }),
  };
}

/** Whether saving `draft` would change a timesheet. `shift` is the stored one, if there is one. */
export const changesTimesheet = ({ changes }, shift, { range, clientIds, zone }) =>
  ofClients([shift, { zone, ...shift, ...changes }].filter(Boolean), clientIds).some(
    (version) => version.endAt !== null && isWithin(wallStartOf(version), range),
  );
