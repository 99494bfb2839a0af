import { useCallback, useEffect, useRef } from 'react';

import { withKmCarried } from '../domain/kmCorrections';

/**
 * Returns `correct(change)`, for a change of a shift form's times or switches. It keeps its
 * identity.
 */
export function useCorrection({ setValues }, track) {
  const latest = useRef(track);
  useEffect(() => {
    latest.current = track;
  }, [track]);
  return useCallback(
    (change) => setValues((values) => withKmCarried(values, change(values), latest.current)),
    [setValues],
  );
}
