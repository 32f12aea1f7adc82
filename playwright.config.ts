import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/build.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A browser that is starved of processor time drops sound.
  workers: Math.max(2, availableParallelism() >> 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, locale: 'en-GB', colorScheme: 'light' },
});
