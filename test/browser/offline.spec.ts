import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/fixtures';
import { button, newDictation, press, record, rows, totalTime } from './support/screens';
import { startServer } from './support/server';

const keptForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('once loaded, the app starts, records and plays without its server', async ({ app, server }) => {
  await app.page.goto('/');
  await keptForOffline(app.page);
  await (await app.context.newCDPSession(app.page)).send('Network.clearBrowserCache');
  await server.stop();

  const page = await app.restart();
  const missed: string[] = [];
  app.context.on('requestfailed', (request) => missed.push(`${request.url()} ${request.failure().errorText}`));
  await newDictation(page);
  await record(page, 2);
  await page.reload();
  await expect(totalTime(page)).toHaveText(/0:0[23]/);
  await press(page, 'Play');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.goto('/');
  await expect(rows(page)).toHaveCount(1);
  // Leaving a page aborts what it was still loading.
  expect(missed.filter((failure) => !failure.endsWith('ERR_ABORTED'))).toEqual([]);
});

test('a newer build is taken at a launch, and finds the library', async ({ page }) => {
  const dist = test.info().outputPath('dist');
  cpSync('dist', dist, { recursive: true });
  const server = await startServer(join(dist, 'command.mjs'));
  const edit = (file, from, to) => writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  try {
    await page.goto(server.url);
    await newDictation(page, 'Letter');
    await keptForOffline(page);
    edit(join(dist, 'web/index.html'), '<html', '<html data-build="newer"');
    edit(join(dist, 'web/service-worker.js'), 'index.html",revision:"', '$&newer');

    // A launch does not wait for a slow server, and then the next one takes the build.
    await expect(async () => {
      await page.goto(server.url);
      await expect(page.locator('html')).toHaveAttribute('data-build', 'newer', { timeout: 4000 });
    }).toPass();
    await expect(rows(page)).toHaveText([/Letter/]);
  } finally {
    await server.stop();
  }
});
