export const DATABASE_NAME =
  __DEV__ && process.env.EXPO_PUBLIC_DEMO === '1' ? 'shift-log-demo.db' : 'shift-log.db';
