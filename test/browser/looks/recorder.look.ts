import { execFileSync } from 'node:child_process';
import { contactSheet } from '../support/contact-sheet';
import { expect, test } from '../support/fixtures';
import { addTag, newDictation, press, record, rename, setPlayhead, transportState, turnOn } from '../support/screens';
import { soundFile } from '../support/sounds';

const LETTER = 'Dear Ms Weber, thank you for your letter of the third of January. We have now reviewed the contract.';

test.beforeEach(async ({ app, page }) => {
  const speech = test.info().outputPath('letter.wav');
  execFileSync('espeak-ng', ['-a', '70', '-w', speech, LETTER]);
  app.setMicrophone(speech);
  await page.goto('/');
});

test('empty, then recording', async ({ page }) => {
  await newDictation(page);
  const path = page.url();
  await contactSheet(page, 'recorder-empty', path);
  await record(page, 4);
  await contactSheet(page, 'recorder-recording', path, () => press(page, 'Record'));
});

test.describe(() => {
  test.use({ microphoneAccess: 'denied' });

  test('without a microphone or versions', async ({ page }) => {
    await newDictation(page);
    const path = page.url();
    await contactSheet(page, 'recorder-denied', path, () => press(page, 'Record'));
    await contactSheet(page, 'empty-versions', `${path}/versions`);
  });
});

test('the small sheets', async ({ page }) => {
  await newDictation(page);
  const path = page.url();
  await record(page, 2);
  await press(page, 'Mark');
  await contactSheet(page, 'mark-note', path, () => press(page, 'Edit mark 1'));
  await contactSheet(page, 'speed', path, () => press(page, 'Playback speed 1×'));
  await contactSheet(page, 'new-key', '/settings/controls', () => press(page, 'Stop: S'));
});

test('full, with a selection, and its versions', async ({ page }) => {
  await newDictation(page);
  const path = page.url();
  await rename(page, 'Müller-Lüdenscheidt ./. Wohnungsbaugenossenschaft Süd eG, Klageerwiderung und Widerklage');
  for (const tag of ['Landgericht', 'Fristsache', 'Mietrecht']) await addTag(page, tag);
  await record(page, 9);
  await page.getByRole('radio', { name: 'Overwrite' }).click();
  await setPlayhead(page, 2);
  await record(page, 3);
  await record(page, 4);
  await press(page, 'Undo');
  for (const second of [3, 6]) {
    await setPlayhead(page, second);
    await press(page, 'Mark');
  }
  await press(page, 'Edit mark 2');
  await page.getByRole('textbox').fill('Aktenzeichen bitte aus der Akte ergänzen und fett setzen');
  await press(page, 'Save');
  await contactSheet(page, 'recorder-full', path, () => setPlayhead(page, 7));
  await contactSheet(page, 'recorder-selection', path, async () => {
    await page.getByRole('radio', { name: 'Overwrite' }).click();
    await press(page, 'Select');
  });
  await contactSheet(page, 'marks', path, () => press(page, 'Marks'));
  await contactSheet(page, 'versions', `${path}/versions`);
  await contactSheet(page, 'clear-history', `${path}/versions`, () => press(page, 'Clear history'));
  await contactSheet(page, 'recorder-lost-note', path, async () => {
    await setPlayhead(page, 1);
    await press(page, 'Mark');
    await press(page, 'Edit mark 1');
    await page.getByRole('textbox').fill('Anlage K 1 beifügen');
    await press(page, 'Save');
    await page.getByRole('radio', { name: 'Overwrite' }).click();
    await record(page, 2);
  });
});

test('hold to talk, waiting for a voice', async ({ app, page }) => {
  await newDictation(page);
  const path = page.url();
  await record(page, 4);
  await turnOn(page, 'controls', 'Hold to talk');
  await contactSheet(page, 'controls', '/settings/controls');
  await contactSheet(page, 'recorder-switch', path);
  await turnOn(page, 'voice', 'Voice activation');
  app.setMicrophone(soundFile('0.001*random(0)', 5));
  await contactSheet(page, 'recorder-waiting', path, async () => {
    await press(page, 'Record');
    await expect(transportState(page)).toHaveText('Waiting for voice');
  });
});

test('the activity bar, a toast, and a phone on its side', async ({ page }) => {
  await newDictation(page);
  const path = page.url();
  await record(page, 20);
  await record(page, 21);
  await contactSheet(page, 'activity-bar', path, async () => {
    await press(page, 'Play');
    await press(page, 'Versions');
  });
  await contactSheet(page, 'recorder-toast', `${path}/versions`, async () => {
    await page.getByText(/Version 1 /).click();
    await press(page, 'Restore');
  });
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto(path);
  await expect(transportState(page)).toBeVisible();
  await page.screenshot({ path: '.cache/screens/recorder-landscape.png' });
});
