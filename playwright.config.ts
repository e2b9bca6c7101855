import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

// Workers inherit the name, so runs that overlap keep their results apart.
process.env.JOURNEY_RUN ??= `run-${process.pid}`;

// Throwaway specs in test/scratch, which git ignores, run only when they are named.
process.env.JOURNEY_FOLDER ??= process.argv.some(argument => argument.includes('scratch/'))
  ? 'test/scratch'
  : 'test/journeys';

export default defineConfig({
  testDir: process.env.JOURNEY_FOLDER,
  outputDir: `test-results/${process.env.JOURNEY_RUN}`,
  globalSetup: ['./server/test/support/prepareTemplate.ts', './test/support/buildPreview.ts'],
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
