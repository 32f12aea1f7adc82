import { ffmpeg, seconds } from '../sound/material';
import { expectAccessible } from './support/accessibility';
import { addPreset, rowOf, swipeSend } from './support/delivery';
import { expect, test } from './support/fixtures';
import { openOffice } from './support/office';
import { press, rows } from './support/screens';

test('files in a bucket on this device count in Storage, and can be shared and deleted', async ({ app, page }) => {
  await openOffice(
    app,
    ['Letter', 'Memo'].map((name) => ({ name, daysAgo: 0 })),
  );
  await addPreset(page, 'Cloud Bucket', { Bucket: 'archive', Folder: '2027/Müller' });
  for (const name of ['Letter', 'Memo']) {
    await swipeSend(page, name);
    await expect(rowOf(page, name)).toContainText('Saved on this device');
  }
  await page.goto('/settings/storage');
  await expect(page.getByTestId('storage-use')).toContainText(/Saved on this device[1-9].*kB/);
  await press(page, 'Saved on this device');
  await expect(page.getByText('archive/2027/Müller')).toHaveCount(2);
  await expectAccessible(page);
  const shared = await app.download(() => press(page, 'Share: Letter.m4a'));
  expect([shared.name, Math.round(ffmpeg(['-i', shared.path]).length / seconds(1))]).toEqual(['Letter.m4a', 2]);

  await press(page, 'Delete for good: Letter.m4a');
  await press(page, 'Delete for good');
  await expect(page.getByText(/\.m4a/)).toHaveText(['Memo.m4a']);
  await press(page, 'Delete all for good');
  await press(page, 'Delete for good');
  await expect(page.getByText('No files are saved here.')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('storage-use')).not.toContainText('Saved on this device');
});

test('a repair keeps the list, and without the database the recordings come back with a tag', async ({ app, page }) => {
  await openOffice(app);
  const before = await rows(page).allInnerTexts();
  await page.evaluate(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    const notes = await files.getDirectoryHandle('repair', { create: true });
    await notes.getFileHandle('database-damaged', { create: true });
  });
  page = await app.restart();
  await expect(page.getByText('Dictation list repaired')).toBeVisible();
  await expect.poll(() => rows(page).allInnerTexts()).toEqual(before);

  // A page of the same address that leaves the library closed.
  page = await app.restart('/icon.svg');
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('database', { recursive: true }),
  );
  await page.goto('/');
  await expect(page.getByText('the 5 dictations with the tag “Recovered”')).toBeVisible();
  await expect(rows(page)).toHaveCount(5);
  await expectAccessible(page);
});
