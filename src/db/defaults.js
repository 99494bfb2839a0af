import { strings } from '../i18n/strings';
import { insertRows } from './rows';

/** The rows of an empty log. */
export async function insertDefaults(db, settings = {}) {
  await insertRows(db, 'settings', [{ id: 1, ...settings }]);
  const builtIn = Object.entries(strings.builtInActivities);
  await insertRows(
    db,
    'activityTypes',
    builtIn.map(([id, label], sortOrder) => ({ id, label, sortOrder, builtIn: true })),
  );
}
