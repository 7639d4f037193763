const {defineConfig} = require('@playwright/test');
const which = require('which');

module.exports = defineConfig({
  globalSetup: './support/startServices.js',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')},
    timezoneId: 'America/New_York',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: '*.scenes.js'},
  ],
});
