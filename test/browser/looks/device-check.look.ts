import { contactSheet } from '../support/contact-sheet';
import { test } from '../support/fixtures';
import { button, press } from '../support/screens';

test('device check', async ({ page }) => {
  await contactSheet(page, 'device-check', '/settings/check', async () => {
    await press(page, 'Start the check');
    await button(page, 'Share the report').waitFor({ timeout: 60_000 });
  });
});
