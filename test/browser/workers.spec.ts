import { expect, test } from './support/fixtures';
import { button } from './support/screens';

/** Runs in a worker. The large arrays bring on a garbage collection while the file is being opened. */
async function openUnderPressure() {
  const root = await navigator.storage.getDirectory();
  for (let round = 0; round < 4; round++) {
    const { opening } = await root
      .getFileHandle('pressed', { create: true })
      .then((file) => ({ opening: file.createSyncAccessHandle() }));
    for (let count = 0; count < 40; count++) globalThis.ballast = new Uint8Array(2 ** 26);
    const handle = await Promise.race([opening, new Promise((resolve) => setTimeout(resolve, 15_000))]);
    if (!handle) return 'never opened';
    handle.close();
  }
  return 'opened';
}

test('a garbage collection leaves no file of either worker half open', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'New dictation')).toBeVisible();
  const outcomes = [];
  for (const worker of page.workers()) outcomes.push(await worker.evaluate(openUnderPressure));
  expect(outcomes).toEqual(['opened', 'opened']);
});
