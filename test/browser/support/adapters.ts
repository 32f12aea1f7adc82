import type { Page } from '@playwright/test';
import { build, type Plugin } from 'esbuild';

let script: string | undefined;

/** Some of Expo's modules hold only types, yet import them as values. */
const withoutDeclarations: Plugin = {
  name: 'without-declarations',
  setup: (bundler) => bundler.onLoad({ filter: /ts-declarations/ }, () => ({ contents: '' })),
};

/** Resolves Expo's sign-in packages as Metro does. */
async function bundleAdapters() {
  const { outputFiles } = await build({
    entryPoints: ['test/browser/support/adapters-page.ts'],
    bundle: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.js'],
    define: { __DEV__: 'false', global: 'globalThis', process: '{ "env": {} }' },
    plugins: [withoutDeclarations],
  });
  return outputFiles[0].text;
}

/** Opens a plain page of the server, with the browser's adapters as `ports` and no app. */
export async function openAdapters(page: Page) {
  script ??= await bundleAdapters();
  await page.goto('/oauth.html');
  await page.evaluate(script);
  await page.locator('body').click();
  return page;
}
