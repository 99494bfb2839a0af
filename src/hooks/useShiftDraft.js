import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { draftName, draftOf, withDraft } from '../domain/drafts';
import { selectClients, selectDrafts } from '../store/logSlice';
import { dropDraft, keepDraft } from '../store/shiftActions';

/** A pause in typing. */
const SETTLED = 500;

/**
 * Keeps a shift form's unsaved values in the log, and brings them back after the app has been ended.
 * `shiftId` is undefined for a new shift. Returns `{ wasRestored, discard }`.
 */
export function useShiftDraft(form, shiftId) {
  const dispatch = useDispatch();
  const store = useStore();
  const name = draftName(shiftId);
  const [found] = useState(() => selectDrafts(store.getState()).find((one) => one.name === name));
  const isStored = useRef(Boolean(found));
  const isDiscarded = useRef(false);

  const restore = useEffectEvent(() =>
    form.setValues(withDraft(form.initialValues, found, selectClients(store.getState()))),
  );
  useLayoutEffect(() => {
    if (found) restore();
  }, [found]);

  // A draft that cannot be written costs nothing more: Save reports its own failure.
  function drop() {
    if (isStored.current) dispatch(dropDraft(name)).catch(() => {});
    isStored.current = false;
  }

  const keep = useEffectEvent(() => {
    if (isDiscarded.current || !form.dirty) return drop();
    isStored.current = true;
    dispatch(keepDraft(draftOf(shiftId, form.values, form.initialValues))).catch(() => {});
  });

  const isOpen = !form.isSubmitting && !form.done;
  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setTimeout(keep, form.dirty ? SETTLED : 0);
    // Timers freeze in the background, where the app may be ended.
    const subscription = AppState.addEventListener('change', keep);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [form.values, form.dirty, isOpen]);

  return {
    wasRestored: Boolean(found),
    discard() {
      isDiscarded.current = true;
      drop();
    },
  };
}
