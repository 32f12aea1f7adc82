import { contactSheet } from '../support/contact-sheet';
import { test } from '../support/fixtures';
import { newDictation, record } from '../support/screens';

test('recorder', async ({ page }) => {
  await page.goto('/');
  await newDictation(page);
  await record(page, 3);
  await contactSheet(page, 'recorder', page.url());
});
