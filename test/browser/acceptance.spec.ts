import { execFileSync } from 'node:child_process';
import { expect, test } from './support/fixtures';
import {
  addTag,
  button,
  exportRow,
  newDictation,
  press,
  record,
  rows,
  setPlayhead,
  swipeRow,
  totalTime,
} from './support/screens';
import { toneFile } from './support/sounds';

const PITCHES = [440, 880, 1320];

/** Exports the open dictation, and gives the strongest of the microphone's pitches at each of these moments. */
async function pitchesInExport(app, seconds) {
  const format = await exportRow(app.page);
  const { path } = await app.download(() => format.click());
  await expect(button(app.page, 'Record')).toBeVisible();
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-ar', '8000', '-f', 'f32le', '-'], {
    maxBuffer: Infinity,
  });
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  return seconds.map((second) => {
    // Short windows, so that a hiccup of the microphone cannot cancel a tone.
    const windows = Array.from({ length: 10 }, (_, n) => samples.subarray(second * 8000 + n * 400).subarray(0, 400));
    const part = (window, hertz, wave) =>
      window.reduce((sum, x, i) => sum + x * wave((2 * Math.PI * hertz * i) / 8000), 0);
    const strengths = PITCHES.map((hertz) =>
      windows.reduce((sum, w) => sum + Math.hypot(part(w, hertz, Math.sin), part(w, hertz, Math.cos)), 0),
    );
    return Math.max(...strengths) > 10 ? PITCHES[strengths.indexOf(Math.max(...strengths))] : 0;
  });
}

test('a first recording shows in the empty list with one version, and after a reload', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No dictations yet – tap + to record.')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await newDictation(page);
  await record(page, 10);
  await press(page, 'Versions');
  await expect(page.getByTestId('version-row')).toHaveCount(1);
  await page.goto('/');
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toContainText(/0:1[01]/);
});

test('overwrite, insert, undo, redo and restore put each sound in its place', async ({ app, page }) => {
  await page.goto('/');
  await press(page, 'Settings');
  // It would take the steady test tones for noise.
  await page.getByRole('switch', { name: 'Noise reduction' }).click();
  await press(page, 'Back');
  await newDictation(page);
  await record(page, 30);
  await expect(totalTime(page)).toHaveText(/0:3[01]/);
  const original = await totalTime(page).textContent();

  app.setMicrophone(toneFile(880));
  await page.getByRole('radio', { name: 'Overwrite' }).click();
  await setPlayhead(page, 5);
  await record(page, 10);
  await expect(totalTime(page)).toHaveText(original);
  expect(await pitchesInExport(app, [4, 5.5, 9, 12])).toEqual([440, 880, 880, 440]);

  app.setMicrophone(toneFile(1320));
  await page.getByRole('radio', { name: 'Insert' }).click();
  await setPlayhead(page, 5);
  await record(page, 10);
  await expect(totalTime(page)).toHaveText(/0:3[56]/);
  await page.screenshot({ path: test.info().outputPath('recorder.png') });
  await page.reload();
  expect(await pitchesInExport(app, [4, 5.5, 9, 11.5, 14, 17])).toEqual([440, 1320, 1320, 880, 880, 440]);

  await press(page, 'Undo');
  await expect(totalTime(page)).toHaveText(original);
  await press(page, 'Redo');
  await expect(totalTime(page)).toHaveText(/0:3[56]/);
  await press(page, 'Versions');
  await page.getByText(/Version 1/).click();
  await press(page, 'Restore');
  await expect(totalTime(page)).toHaveText(original);
  expect(await pitchesInExport(app, [4, 7, 12])).toEqual([440, 440, 440]);
});

test('a tag filters the list, search finds a name, and a deleted dictation can be put back', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Müller', 'Schmidt', 'Weber']) {
    await newDictation(page, name);
    if (name === 'Schmidt') await addTag(page, 'Court');
    await press(page, 'Back');
  }
  const filter = page
    .getByRole('button', { name: 'Court', exact: true })
    .or(page.getByRole('checkbox', { name: 'Court' }));
  await filter.click();
  await expect(rows(page)).toHaveText([/Schmidt/]);
  await filter.click();
  await page.getByLabel('Search', { exact: true }).fill('muel');
  await expect(rows(page)).toHaveText([/Müller/]);

  await swipeRow(page, 'Müller');
  await press(page, 'Delete');
  await press(page, 'Move to Recently deleted');
  await expect(rows(page)).toHaveCount(0);
  await press(page, 'Settings');
  // The list has a row of the same name, until Settings covers it.
  await expect(page.getByRole('heading', { name: 'Dictations', exact: true })).toBeHidden();
  await press(page, 'Recently deleted');
  await press(page, 'Put back: Müller');
  await press(page, 'Back');
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('switch').first().scrollIntoViewIfNeeded();
  await page.screenshot({ path: test.info().outputPath('settings.png') });
  await page.goto('/');
  await expect(rows(page)).toHaveCount(3);
});
