import { defineConfig } from '@playwright/test';
import { PHONE } from './support/devices.js';

export default defineConfig({
  testDir: 'tests',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    locale: 'ru-RU',
    // Far from Moscow, so that a date taken from the device's zone shows up as a wrong one.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROME_PATH },
    screenshot: 'only-on-failure',
  },
});
