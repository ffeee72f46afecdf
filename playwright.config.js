const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/chromium');

const port = process.env.TEST_PORT ?? '8190';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A flow that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } } },
  ],
  webServer: {
    command: 'node dev/serve.js --release',
    url: baseURL,
    env: { PORT: port },
    timeout: 600000,
  },
});
