import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

let script: string | undefined;

/** Opens a page of the server's origin that has the browser's adapters as `ports`, and no app. */
export async function openAdapters(page: Page) {
  const entryPoints = ['test/browser/support/adapters-page.ts'];
  script ??= buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0].text;
  await page.route('/adapters', (route) => route.fulfill({ contentType: 'text/html', body: '<button>Tap</button>' }));
  await page.goto('/adapters');
  await page.addScriptTag({ content: script });
  await page.getByRole('button').click();
  return page;
}
