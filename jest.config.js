const { haste, transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babel] = transform[SCRIPTS];
const [untransformed, ...alsoIgnored] = transformIgnorePatterns;

/** These run once for each platform. Every other suite has React Native as it is on iOS. */
const SUITES_ON_BOTH = [
  'screens/export',
  'screens/layout',
  'screens/nativeScreens',
  'tracking/access',
  'tracking/startAndStop',
  'tracking/task',
  'tracking/untracked',
].map((name) => `tests/${name}.test.js`);

/** Libraries choose their platform as they are compiled and loaded, so each needs a project. */
const project = (platform, suites) => ({
  displayName: platform,
  preset: 'jest-expo',
  haste: { ...haste, defaultPlatform: platform },
  globals: { SUITES_ON_BOTH },
  testEnvironment: './tests/support/environment.js',
  runtime: './tests/support/runtime.js',
  setupFiles: ['./tests/support/setup.js'],
  testMatch: suites.map((suite) => `<rootDir>/${suite}`),
  // Naming the engine compiles the code as it is compiled for a phone. Otherwise Babel rewrites
  // classes and async functions for older engines, which is slow to do and slow to run.
  transform: {
    [SCRIPTS]: [babelJest, { ...babel, caller: { ...babel.caller, platform, engine: 'hermes' } }],
  },
  transformIgnorePatterns: [
    // Packages have compiled these files already.
    '/node_modules/.*/lib/commonjs/.*\\.js$',
    // These packages publish ES modules only.
    untransformed.replace('(?!(', '(?!(immer|react-redux|@reduxjs|color|country-to-currency|'),
    ...alsoIgnored,
  ],
});

module.exports = {
  projects: [project('ios', ['tests/**/*.test.js']), project('android', SUITES_ON_BOTH)],
  // Jest would keep a core for its main process, which has almost nothing to do.
  maxWorkers: '100%',
  // A worker that has grown larger is slow to exit, and Jest then warns of a leak.
  workerIdleMemoryLimit: '700MB',
  testTimeout: 60_000,
};
