const path = require('path');

const JestRuntime = require('jest-runtime').default;

const root = path.resolve(__dirname, '../..');
const APP_FILES = ['src/', 'App.js', 'index.js'].map((name) => path.join(root, name));
const isAppFile = (file) => APP_FILES.some((start) => file.startsWith(start));

/**
 * Adds `reloadApp(standIns)`: the app's modules are evaluated afresh, and get `standIns` in place
 * of the packages of those names. `jest.resetModules` would reload React and every library too.
 */
module.exports = class extends JestRuntime {
  standIns = {};

  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    environment.global.reloadApp = (standIns) => {
      this.standIns = standIns;
      for (const file of this._moduleRegistry.keys()) {
        if (isAppFile(file)) this._moduleRegistry.delete(file);
      }
    };
  }

  requireModuleOrMock(from, name) {
    return (isAppFile(from) && this.standIns[name]) || super.requireModuleOrMock(from, name);
  }
};
