export const onUncaughtError = (listener) =>
  window.addEventListener('error', ({ error }) => listener(error));
