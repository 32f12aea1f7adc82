import { defineConfig } from '@playwright/test';
import tests from '../../../playwright.config';

// `npm run screens -- FILE` makes contact sheets in .cache/screens. They are for looking at, and no part of the tests.
export default defineConfig(tests, {
  testDir: '.',
  testMatch: '*.look.ts',
  globalSetup: '../support/build.ts',
  timeout: 600_000,
});
