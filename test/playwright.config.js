import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '../dev/lib/chromium.js';
import { ports } from '../dev/lib/stack.js';

export default defineConfig({
  outputDir: `../test-results/${ports.web}`,
  // The tests share one database and its clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${ports.web}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Half a day from Réunion, so that any use of the phone's zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'node test/support/serveWeb.js', cwd: '..', port: ports.web },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'audit', testMatch: 'screens/audit.spec.js' },
    { name: 'screens', testMatch: 'screens/screens.spec.js' },
    { name: 'bench', testDir: 'bench' },
  ],
});
