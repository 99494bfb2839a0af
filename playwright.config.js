const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./tests/browser/support/chromium');

const port = Number(process.env.PORT ?? 8177);

module.exports = defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: { command: `node scripts/serve.js dist/web ${port}`, port },
});
