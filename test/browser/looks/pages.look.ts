import { chapters } from '@/i18n/manual';
import { contactSheet } from '../support/contact-sheet';
import { expect, test } from '../support/fixtures';
import { layoutFaults } from '../support/layout-faults';
import { button, press } from '../support/screens';

// Screens that need no library, and the others as a fresh install shows them.
const PAGES = {
  manual: '/manual',
  ...Object.fromEntries([chapters[0], chapters[6]].map(({ id }) => [`manual-${id}`, `/manual/${id}`])),
  microphone: '/settings/microphone',
  'not-found': '/nowhere',
  'no-dictation': '/dictation/none',
  'empty-queue': '/queue',
  'empty-presets': '/presets',
  'empty-tags': '/settings/tags',
  'empty-deleted': '/settings/deleted',
  'empty-storage': '/settings/storage',
};

for (const [name, path] of Object.entries(PAGES)) test(name, ({ page }) => contactSheet(page, name, path));

test('licences', async ({ page }) => {
  await contactSheet(page, 'licences', '/settings/licences', () => button(page, 'asap').waitFor());
  await contactSheet(page, 'licence', '/settings/licences', () => press(page, 'asap'));
});

test('every chapter in German with large text', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/settings');
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await press(page, 'Handbuch');
  for (const { title } of chapters) {
    await press(page, title.de);
    await page.getByRole('heading', { level: 1, name: title.de }).waitFor();
    expect.soft(await layoutFaults(page), title.de).toEqual([]);
  }
});

test('quality', ({ page }) => contactSheet(page, 'quality', '/settings', () => press(page, 'Quality')));

test('open in another tab', async ({ context, page }) => {
  await page.goto('/');
  await button(page, 'New dictation').waitFor();
  await contactSheet(await context.newPage(), 'cannot-start', '/');
});
