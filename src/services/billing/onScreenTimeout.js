import { AppState } from 'react-native';

import { withTimer } from '../../utils/async';

/** Rejects after `ms` in the foreground. The store's own sheet takes the app out of it. */
export const withTimeoutOnScreen = (promise, ms) =>
  withTimer(promise, (expire) => {
    let timer;
    function restart() {
      clearTimeout(timer);
      if (!['inactive', 'background'].includes(AppState.currentState))
        timer = setTimeout(expire, ms);
    }
    const subscription = AppState.addEventListener('change', restart);
    restart();
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  });
