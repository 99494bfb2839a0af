import { strings } from '../i18n/strings';
import { insertRows } from './rows';

const IF_MISSING = 'ON CONFLICT DO NOTHING';

/** The rows that every log has. */
export async function insertDefaults(db, settings = {}) {
  await insertRows(db, 'settings', [{ id: 1, ...settings }], IF_MISSING);
  const builtIn = Object.entries(strings.builtInActivities);
  await insertRows(
    db,
    'activityTypes',
    builtIn.map(([id, label], sortOrder) => ({ id, label, sortOrder, builtIn: true })),
    IF_MISSING,
  );
}
