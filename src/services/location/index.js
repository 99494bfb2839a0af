// The condition is spelled out here so that a release build drops the demo's code.
export const { gps } =
  __DEV__ && process.env.EXPO_PUBLIC_DEMO === '1' ? require('./demoGps') : require('./deviceGps');
