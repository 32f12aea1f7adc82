import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addAuthenticator, setInView } from './support/owner';
import { button, newDictation, press, rows, totalTime } from './support/screens';

const lockSwitch = (page) => page.getByRole('switch', { name: 'Lock the app' });

async function enableLock(page) {
  const owner = await addAuthenticator(page);
  await page.goto('/settings/lock');
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
  return owner;
}

/** Neither the eye, nor a screen reader, nor the Tab key reaches anything of the dictation. */
async function expectHidden(page, secret) {
  await expect(button(page, 'Unlock with a new passkey').last()).toBeVisible();
  expect(await page.locator('body').innerText()).not.toContain(secret);
  expect(await page.locator('body').ariaSnapshot()).not.toContain(secret);
  for (let tabs = 0; tabs < 8; tabs++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]'))).toBeNull();
  }
}

test('the lock covers a running take and an open sheet, and loses neither', async ({ page }) => {
  const owner = await enableLock(page);
  await expectAccessible(page);
  await press(page, 'Back');
  await newDictation(page, 'Secret case');
  await press(page, 'Record');
  await page.getByRole('button', { name: /, Rename$/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Secret case, part one');

  await owner.recognise(false);
  await setInView(page, false);
  await setInView(page, true);
  await expectHidden(page, 'Secret');
  await page.keyboard.press('Escape');
  await expectAccessible(page);
  const cover = page.getByRole('dialog');
  await expect(cover.getByTestId('activity-bar')).toContainText(/^RecordingDictation0:(0[4-9]|[1-5])/);
  await cover.getByRole('button', { name: 'Stop' }).click();

  await owner.recognise(true);
  await cover.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Secret case, part one');
  await press(page, 'Save');
  await expect(totalTime(page)).toHaveText(/0:(0[4-9]|[1-5])/);
});

test('links stay behind the lock, and neither a lost key nor a lost reader locks the owner out', async ({ page }) => {
  const owner = await enableLock(page);
  await press(page, 'Back');
  await newDictation(page, 'Secret case');
  const link = page.url();
  await owner.recognise(false);
  await page.goto('/new');
  await expectHidden(page, 'Secret');
  await page.goto(link);
  await expectHidden(page, 'Secret');
  await press(page, 'Unlock with a new passkey');
  await expectHidden(page, 'Secret');
  await expectAccessible(page);

  await owner.forgetKeys();
  await owner.recognise(true);
  await press(page, 'Unlock with a new passkey');
  await expect(page.getByRole('heading', { name: /Secret case/ })).toBeVisible();
  await page.goto('/');
  await expect(rows(page)).toHaveCount(1);

  await press(page, 'Settings');
  await press(page, 'App lock');
  await owner.recognise(false);
  await lockSwitch(page).click();
  await expect(page.getByRole('alert')).toContainText('nothing was changed');
  await page.getByRole('radio', { name: 'Lock after 1 minute' }).click();
  await expect(page.getByRole('radio', { name: 'Lock after 1 minute' })).toBeChecked();
  await setInView(page, false);
  await expect(lockSwitch(page)).toBeHidden();
  await setInView(page, true);
  await expect(lockSwitch(page)).toBeChecked();

  await owner.remove();
  await page.reload();
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).not.toBeChecked();
  await lockSwitch(page).click();
  await expect(page.getByRole('alert')).toContainText('The lock is not available here');
  await expect(lockSwitch(page)).not.toBeChecked();
});
