import { useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'react-redux';

import { shiftDraftOf, withDraft } from '../domain/drafts';
import { selectClients } from '../store/logSlice';
import { useDraft, useStoredDraft } from './useDraft';

/**
 * Keeps a shift form's unsaved values, and brings them back after the app has been ended. Returns
 * `{ wasRestored, discard }`.
 */
export function useShiftDraft(form, name, { shift, isNew }) {
  const store = useStore();
  const found = useStoredDraft(name);
  const restore = useEffectEvent(() =>
    form.setValues(withDraft(form.initialValues, found, selectClients(store.getState()))),
  );
  useLayoutEffect(() => {
    if (found) restore();
  }, [found]);

  const discard = useDraft(form, name, (values) =>
    shiftDraftOf(values, form.initialValues, { shift, isNew }),
  );
  return { wasRestored: Boolean(found), discard };
}
