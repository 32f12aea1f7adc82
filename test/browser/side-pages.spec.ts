import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, press } from './support/screens';

test('pages off the usual way explain themselves, are accessible and lead back', async ({ page }) => {
  for (const [path, words, wayBack] of [
    ['/nowhere', 'There is no such page.', 'Show dictations'],
    ['/dictation/gone', 'This dictation cannot be opened.', 'Back'],
    ['/settings/microphone', 'Say a few words to see the level.', 'Back'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(words)).toBeVisible();
    await expectAccessible(page);
    await press(page, wayBack);
    await expect(button(page, 'New dictation')).toBeVisible();
  }
});
