import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/harness/prerequisites';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Tashkent',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
    // The screenshot scenarios without images. Russian has the longest labels.
    {
      name: 'accessibility',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      testIgnore: 'admin.capture.ts',
      grep: /@ru/,
    },
  ],
});
