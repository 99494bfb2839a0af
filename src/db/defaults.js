import { strings } from '../i18n/strings';
import { IF_IT_FITS, insertRows } from './rows';

/** The rows that every log has. */
export async function insertDefaults(db, settings = {}) {
  await insertRows(db, 'settings', [{ id: 1, ...settings }], IF_IT_FITS);
  const builtIn = Object.entries(strings.builtInActivities);
  await insertRows(
    db,
    'activityTypes',
    builtIn.map(([id, label], sortOrder) => ({ id, label, sortOrder, builtIn: true })),
    IF_IT_FITS,
  );
}
