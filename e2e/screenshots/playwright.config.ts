import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../chromium';

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../test-results/screenshots',
  globalSetup: './globalSetup.ts',
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'dot',
  use: {
    launchOptions: { executablePath: findChromiumPath(), args: ['--enable-unsafe-swiftshader'] },
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
  },
});
