const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initSqlJs = require('sql.js');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Jest gives tests a copy of `process.env`, so the time zone can only be set from out here.
    process.env.TZ = 'Australia/Sydney';
    // Compiled once for each worker, and clear of Expo's slow polyfills.
    this.global.SqlJs = await initSqlJs();
  }
};
