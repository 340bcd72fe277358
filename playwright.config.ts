import os from 'node:os';
import {defineConfig} from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Each worker's server holds a pool of PostgreSQL's 100 default connections.
  workers: Math.min(4, Math.ceil(os.availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.scenes.ts', timeout: 300_000},
    {name: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 600_000},
  ],
});
