import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useEffectEvent, useReducer, useState } from 'react';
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
 * Reads with `load(db)`, and again when the log or `refreshKey` changes. `key` names what is read:
 * `data` is the last read under that key that worked, and never another key's. A screen out of view
 * keeps up too, without delaying the one in view.
 */
export function useQuery(key, load, refreshKey) {
  const store = useStore();
  const navigation = useNavigation();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState(null);
  const name = JSON.stringify(key);
  const read = useEffectEvent(() => withDb(load));

  useEffect(() => {
    let latest = null;
    const stop = followLog(store, async () => {
      const reading = read().then(
        (data) => ({ name, data, failed: false }),
        () => ({ name, failed: true }),
      );
      latest = reading;
      const outcome = await reading;
      if (reading !== latest) return;
      const show = () => setResult((last) => ({ ...(last?.name === name && last), ...outcome }));
      if (navigation.isFocused()) show();
      else startTransition(show);
    });
    return () => {
      latest = null;
      stop();
    };
  }, [store, navigation, name, refreshKey, attempt]);

  const { data, failed = false } = result?.name === name ? result : {};
  useEffect(
    () => (failed ? navigation.addListener('focus', retry) : undefined),
    [navigation, failed],
  );

  return { data, failed, retry };
}
