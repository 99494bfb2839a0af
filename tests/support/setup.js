// Switches off bookkeeping that costs every render time, and that no test reads.
const React = require('react');

// React Native's preset makes this a `jest.fn`, which would keep a record of each of the
// scheduler's calls for as long as the suite runs.
performance.now = Date.now;

// In development React captures a stack trace for each element until this count reaches its limit.
// The traces only say where a warning came from, so set OWNER_STACKS=1 when tracing one.
if (!process.env.OWNER_STACKS) {
  Object.defineProperty(
    React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
    'recentlyCreatedOwnerStacks',
    { get: () => Infinity, set() {} },
  );
}
