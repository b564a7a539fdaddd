const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  globalSetup: './test/harness/buildArtifacts.js',
  fullyParallel: true,
  // Each test runs a browser, a server and a database. The default is half the cores.
  workers: Number(process.env.BROWSER_WORKERS) || undefined,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    actionTimeout: 20000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots-en', testDir: 'test/screenshots' },
    {
      name: 'screenshots-fr',
      testDir: 'test/screenshots',
      use: { locale: 'fr-FR' },
    },
  ],
});
