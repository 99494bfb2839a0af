import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useReducer, useState } from 'react';
import { useStore } from 'react-redux';

import { withDb } from '../db/connection';

/** Calls `listener` now, and after each change to the log. Returns its own stop. */
function followLog(store, listener) {
  let seen = null;
  function check() {
    const { revision } = store.getState().log;
    if (revision === seen) return;
    seen = revision;
    listener();
  }
  check();
  return store.subscribe(check);
}

/**
 * Reads with `load(db)`, which must keep its identity between renders, and reads again when the
 * log or `refreshKey` changes. A screen out of view keeps up too, without delaying the one in view.
 * `data` is the last read that worked.
 */
export function useQuery(load, refreshKey) {
  const store = useStore();
  const navigation = useNavigation();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState({ data: undefined, failed: false });

  useEffect(() => {
    let latest = null;
    const stop = followLog(store, async () => {
      const reading = withDb(load).then(
        (data) => ({ data, failed: false }),
        () => ({ failed: true }),
      );
      latest = reading;
      const outcome = await reading;
      if (reading !== latest) return;
      const show = () => setResult((last) => ({ ...last, ...outcome }));
      if (navigation.isFocused()) show();
      else startTransition(show);
    });
    return () => {
      latest = null;
      stop();
    };
  }, [store, navigation, load, refreshKey, attempt]);

  useEffect(
    () => (result.failed ? navigation.addListener('focus', retry) : undefined),
    [navigation, result.failed],
  );

  return { ...result, retry };
}
