import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  reporter: [['dot'], ['json', { outputFile: 'playwright-report.json' }]],
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: getLaunchOptions(),
  },
});
