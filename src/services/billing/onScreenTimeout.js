import { AppState } from 'react-native';

/** Rejects after `ms` in the foreground. The store's own sheet takes the app out of it. */
export function withTimeoutOnScreen(promise, ms) {
  let timer;
  let subscription;
  const timeout = new Promise((_, reject) => {
    function restart() {
      clearTimeout(timer);
      if (['inactive', 'background'].includes(AppState.currentState)) return;
      timer = setTimeout(() => reject(new Error('Timed out')), ms);
    }
    subscription = AppState.addEventListener('change', restart);
    restart();
  });
  return Promise.race([promise, timeout]).finally(() => {
    clearTimeout(timer);
    subscription.remove();
  });
}
