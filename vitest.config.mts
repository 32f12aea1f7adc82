import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 300_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['src/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'integration', include: ['{test,server,tools}/**/*.test.ts'], exclude: ['test/phone'] },
      },
      {
        extends: true,
        test: { name: 'phone', include: ['test/phone/*.test.ts'], globalSetup: 'test/phone/device/bundle.ts' },
      },
    ],
  },
});
