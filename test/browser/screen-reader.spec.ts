import { expect, test } from './support/fixtures';
import { button, elapsedTime, transportState } from './support/screens';

const SPEAKING = ':is([aria-live], [role=alert], [role=status], [role=log]):not([aria-live=off])';

test('record, stop and send work by name and keyboard alone, and nothing is announced into the take', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'New dictation').press('Enter');
  await button(page, 'Record').press('Enter');
  await expect(elapsedTime(page)).not.toHaveText('0:00');
  await expect(page.locator(SPEAKING).filter({ hasText: /\S/ })).toHaveCount(0);
  await button(page, 'Stop').press('Enter');
  await expect(transportState(page)).toHaveText('Total');
  await expect(page.locator(SPEAKING)).not.toHaveCount(0);
  await button(page, 'Send').press('Enter');
  await expect(page.getByRole('heading', { name: 'Send', exact: true })).toBeVisible();
});
