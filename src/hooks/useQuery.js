import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { withDb } from '../db/connection';

/**
 * Reads with `load(db)`, which must keep its identity between renders, and reads again when the
 * log or `refreshKey` changes. A screen out of view waits until it is back. `data` is the last read
 * that worked.
 */
export function useQuery(load, refreshKey) {
  const focused = useIsFocused();
  const revision = useSelector((state) => (focused ? state.log.revision : null));
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({ data: undefined, failed: false });

  useEffect(() => {
    if (revision === null) return undefined;
    let wanted = true;
    withDb(load).then(
      (data) => wanted && setResult({ data, failed: false }),
      () => wanted && setResult(({ data }) => ({ data, failed: true })),
    );
    return () => {
      wanted = false;
    };
  }, [load, refreshKey, revision, attempt]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}
