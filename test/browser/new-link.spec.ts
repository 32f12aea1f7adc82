import { expect, test } from './support/fixtures';

test('the link /new opens a new dictation, ready to record', async ({ page }) => {
  await page.goto('/new');
  await expect(page).toHaveURL(/\/dictation\/[\w-]+$/);
  await expect(page.getByRole('button', { name: 'Record', exact: true })).toBeVisible();
});
