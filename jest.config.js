const [untransformed, ...alsoIgnored] = require('jest-expo/jest-preset').transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './tests/support/environment.js',
  runtime: './tests/support/runtime.js',
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  testTimeout: 60_000,
  // These packages publish ES modules only.
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(immer|react-redux|@reduxjs|color|country-to-currency|'),
    ...alsoIgnored,
  ],
};
