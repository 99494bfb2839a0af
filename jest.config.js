const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babel] = transform[SCRIPTS];
const [untransformed, ...alsoIgnored] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './tests/support/environment.js',
  runtime: './tests/support/runtime.js',
  setupFiles: ['./tests/support/setup.js'],
  // Jest would keep a core for its main process, which has almost nothing to do.
  maxWorkers: '100%',
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  testTimeout: 60_000,
  // Naming the engine compiles the code as it is compiled for a phone. Otherwise Babel rewrites
  // classes and async functions for older engines, which is slow to do and slow to run.
  transform: {
    [SCRIPTS]: [babelJest, { ...babel, caller: { ...babel.caller, engine: 'hermes' } }],
  },
  transformIgnorePatterns: [
    // Packages have compiled these files already.
    '/node_modules/.*/lib/commonjs/.*\\.js$',
    // These packages publish ES modules only.
    untransformed.replace('(?!(', '(?!(immer|react-redux|@reduxjs|color|country-to-currency|'),
    ...alsoIgnored,
  ],
};
