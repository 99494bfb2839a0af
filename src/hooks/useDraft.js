import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { selectDrafts } from '../store/logSlice';
import { dropDraft, keepDraft } from '../store/shiftActions';

/** The most typing that a kill can cost, besides the write itself. */
const KEEP_WITHIN = 700;

/** The draft of this name that the log held when the screen opened, if any. */
export function useStoredDraft(name) {
  const store = useStore();
  return useState(() => selectDrafts(store.getState()).find((draft) => draft.name === name))[0];
}

/**
 * Keeps a form's unsaved values in the log as `draftOf(values)`, for as long as `hasChanges`. The
 * form's own save must delete the draft. Returns the function that discards it.
 */
export function useDraft(form, name, draftOf, hasChanges = form.dirty) {
  const dispatch = useDispatch();
  const isStored = useRef(Boolean(useStoredDraft(name)));
  const isDiscarded = useRef(false);
  const timer = useRef(null);

  // A draft that cannot be written costs nothing more: Save reports its own failure.
  function drop() {
    if (isStored.current) dispatch(dropDraft(name)).catch(() => {});
    isStored.current = false;
  }

  const keep = useEffectEvent(() => {
    clearTimeout(timer.current);
    timer.current = null;
    if (isDiscarded.current || !hasChanges) return drop();
    isStored.current = true;
    dispatch(keepDraft({ name, ...draftOf(form.values) })).catch(() => {});
  });

  // A form that closes with a write still due makes it at once.
  useEffect(() => () => void (timer.current && keep()), []);

  const isOpen = !form.isSubmitting && !form.done;
  // Further typing does not put the write off.
  useEffect(() => {
    if (isOpen) timer.current ??= setTimeout(keep, KEEP_WITHIN);
  }, [form.values, isOpen]);

  useEffect(() => {
    if (!isOpen) return undefined;
    // Timers freeze in the background, where the app may be ended.
    const subscription = AppState.addEventListener('change', keep);
    return () => {
      subscription.remove();
      clearTimeout(timer.current);
      timer.current = null;
    };
  }, [isOpen]);

  return function discard() {
    isDiscarded.current = true;
    drop();
  };
}
