// A draft is `{ name, shiftId, changes }`: what a shift's form holds that is not saved yet.
import isEqual from 'fast-deep-equal';

/** `shiftId` is undefined for a new shift, of which there is one draft at most. */
export const draftName = (shiftId) => shiftId ?? 'new';

/** A stored shift's draft holds only what was changed, since GPS and Stop may change the rest. */
export function draftOf(shiftId, values, initialValues) {
  const isChanged = ([name, value]) => !shiftId || !isEqual(value, initialValues[name]);
  const knownActivities = initialValues.activities.map(({ id }) => id);
  const changes = {
    ...Object.fromEntries(Object.entries(values).filter(isChanged)),
    knownActivities,
  };
  return { name: draftName(shiftId), shiftId: shiftId ?? null, changes };
}

/** Activities that were logged after the draft was made are kept beside its own. */
export function withDraft(values, { changes: { knownActivities, ...changes } }, clients) {
  const logged = values.activities.filter(({ id }) => !knownActivities.includes(id));
  const isGone = changes.clientId && !clients.some(({ id }) => id === changes.clientId);
  return {
    ...values,
    ...changes,
    ...(isGone && { clientId: values.clientId }),
    ...(changes.activities && { activities: [...changes.activities, ...logged] }),
  };
}
