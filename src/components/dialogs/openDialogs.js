import { useSyncExternalStore } from 'react';

const listeners = new Set();
let open = 0;

function change(by) {
  open += by;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** An effect for each dialog. */
export function countDialog() {
  change(1);
  return () => change(-1);
}

export const useIsDialogOpen = () => useSyncExternalStore(subscribe, () => open > 0);
