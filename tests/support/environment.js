const { runInContext } = require('vm');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initSqlJs = require('sql.js');

/** Only those that nothing replaces belong here: the fake clock swaps `Date`, for example. */
const BUILT_INS =
  'Array, Boolean, JSON, Map, Math, Number, Object, Reflect, Set, String, Symbol, WeakMap';

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Each read of a global in Jest's sandbox is a slow call into Node, and a constant's is not.
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
    // Jest gives tests a copy of `process.env`, so the time zone can only be set from out here.
    process.env.TZ = 'Australia/Sydney';
    // Compiled once for each worker, and clear of Expo's slow polyfills.
    this.global.SqlJs = await initSqlJs();
  }
};
