import { ffmpeg, seconds } from '../sound/material';
import { expectAccessible } from './support/accessibility';
import { addPreset, rowOf, swipeSend } from './support/delivery';
import { expect, test } from './support/fixtures';
import { openOffice } from './support/office';
import { press } from './support/screens';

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
