const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Jest gives tests a copy of `process.env`, so the time zone can only be changed from out here. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Australia/Sydney');
  }
};
