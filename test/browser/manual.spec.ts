import { execFileSync } from 'node:child_process';
import { chapters } from '@/i18n/manual';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, press } from './support/screens';
import { fakeShareSheet } from './support/share-sheet';

const letters = (text) => text.replace(/\*\*|\s/g, '');

function expectWholeManual(pdf, language) {
  const text = letters(execFileSync('pdftotext', ['-raw', pdf, '-'], { encoding: 'utf8' }));
  const passages = chapters.flatMap(({ title, blocks }) => [title, ...blocks.flatMap((b) => b.items ?? b.words)]);
  expect(passages.map((words) => words[language]).filter((passage) => !text.includes(letters(passage)))).toEqual([]);
}

test('check 12: Share as PDF hands the whole manual to the share sheet', async ({ app, page }) => {
  await fakeShareSheet(page);
  await page.goto('/');
  await press(page, 'Settings');
  await press(page, 'Manual');
  await expectAccessible(page);

  const { name, path } = await app.download(() => press(page, 'Share as PDF'));
  expect(name).toBe('shared application pdf Voice Dictation Recorder – Manual.pdf');
  expectWholeManual(path, 'en');

  await press(page, chapters[0].title.en);
  await expectAccessible(page);
  for (const { title } of chapters.slice(1)) {
    await press(page, title.en);
    await expect(page.getByRole('heading', { level: 1, name: title.en })).toBeVisible();
  }
  await press(page, 'Back');
  await expect(button(page, 'Share as PDF')).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a browser that cannot share files downloads the German manual', async ({ app, page }) => {
    await page.goto('/manual');
    const { name, path } = await app.download(() => press(page, 'Als PDF teilen'));
    expect(name).toBe('Voice Dictation Recorder – Handbuch.pdf');
    expectWholeManual(path, 'de');
  });
});

test('the licences show each library with its terms', async ({ page }) => {
  await page.goto('/settings');
  await press(page, 'Licences');
  await expect(button(page, 'asap')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'asap');
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
  await expectAccessible(page);
});
