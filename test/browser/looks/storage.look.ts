import { contactSheet } from '../support/contact-sheet';
import { addPreset, rowOf, swipeSend } from '../support/delivery';
import { expect, test } from '../support/fixtures';
import { openOffice } from '../support/office';

const NAMES = ['Memo', 'Berufungsbegründung Müller-Lüdenscheidt gegen Wohnungsbaugenossenschaft'];

test('files in a bucket on this device', async ({ app, page }) => {
  await openOffice(
    app,
    NAMES.map((name) => ({ name, daysAgo: 0 })),
  );
  await addPreset(page, 'Cloud Bucket', { Bucket: 'archive', Folder: '2027' });
  for (const name of NAMES) {
    await swipeSend(page, name);
    await expect(rowOf(page, name)).toContainText('Saved on this device');
  }
  await contactSheet(page, 'storage-with-files', '/settings/storage');
  await contactSheet(page, 'saved-files', '/settings/saved');
});
