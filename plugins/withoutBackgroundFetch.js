const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares this mode for every app. Location tasks do not use it. */
module.exports = (config) =>
  withInfoPlist(config, (withPlist) => {
    const plist = withPlist.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return withPlist;
  });
