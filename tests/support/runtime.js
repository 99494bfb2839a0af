const path = require('path');
const { Script } = require('vm');

const JestRuntime = require('jest-runtime').default;

const root = path.resolve(__dirname, '../..');
const APP_FILES = ['src/', 'App.js', 'index.js'].map((name) => path.join(root, name));
const isAppFile = (file) => APP_FILES.some((start) => file.startsWith(start));
const REACT_NATIVE = require.resolve('react-native');

/** Each file's compiled code, which all the launches and suites in a worker share. */
const scripts = new Map();

function remembered(map, key, compute) {
  if (!map.has(key)) map.set(key, compute());
  return map.get(key);
}

/** Jest's resolver builds a long cache key on every call, and a launch makes thousands of calls. */
function withQuickAnswers(resolver) {
  const quick = Object.create(resolver);
  const PLACE_OF_FILE = { getModuleID: 1, getMockModule: 0, resolveModule: 0 };
  for (const [method, place] of Object.entries(PLACE_OF_FILE)) {
    const byFile = new Map();
    quick[method] = (...args) => {
      const [file, name] = args.slice(place);
      const byName = remembered(byFile, file, () => new Map());
      return remembered(byName, name, () => resolver[method](...args));
    };
  }
  return quick;
}

/**
 * Adds `reloadApp(standIns)`: the app's modules are evaluated afresh, and get `standIns` in place
 * of the packages of those names. `jest.resetModules` would reload React and every library too.
 * A suite can launch the app hundreds of times, so each file is found and compiled only once.
 */
module.exports = class extends JestRuntime {
  standIns = {};
  transformed = new Map();
  reactNativeParts = new Map();

  constructor(config, environment, resolver, ...rest) {
    super(config, environment, withQuickAnswers(resolver), ...rest);
    environment.global.reloadApp = (standIns) => {
      this.standIns = standIns;
      for (const file of this._moduleRegistry.keys()) {
        if (isAppFile(file)) this._moduleRegistry.delete(file);
      }
    };
  }

  requireModuleOrMock(from, name) {
    const load = () => super.requireModuleOrMock(from, name);
    // React Native's index requires a part again each time that it is used, as in every `<View>`.
    if (from === REACT_NATIVE) return remembered(this.reactNativeParts, name, load);
    return (isAppFile(from) && this.standIns[name]) || load();
  }

  setMock(...args) {
    this.reactNativeParts.clear();
    super.setMock(...args);
  }

  resetModules() {
    // Jest's constructor calls this before the field exists.
    this.reactNativeParts?.clear();
    super.resetModules();
  }

  transformFile(file, options) {
    const transform = () => super.transformFile(file, options);
    return isAppFile(file) ? remembered(this.transformed, file, transform) : transform();
  }

  createScriptFromCode(code, filename) {
    if (scripts.get(filename)?.code !== code) {
      // Jest's own script has a hook for `import()`, which would keep a finished suite in memory.
      const script = new Script(this.wrapCodeInModuleWrapper(code), { filename });
      scripts.set(filename, { code, script });
    }
    return scripts.get(filename).script;
  }
};
