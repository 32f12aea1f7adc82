import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { dictationOf, exposeMicrophone, sayAtOnce, secondsOn, stop } from './support/recorder';
import { addTag, button, newDictation, press, totalTime, transportState, turnOn } from './support/screens';
import { soundFile } from './support/sounds';

const ROOM = '0.001*(random(0)-0.5)';
/** A buzzing vowel with four syllables a second. */
const VOICE = '0.15*(0.6+0.4*sin(8*PI*t))*(sin(2*PI*150*t)+sin(2*PI*300*t)+sin(2*PI*750*t)+0.5*sin(2*PI*1200*t))';

async function recordInNewDictation(page) {
  await page.goto('/');
  await newDictation(page);
  await press(page, 'Record');
}

const leaveFreeBytes = (page, quota) =>
  page.evaluate((quota) => void (navigator.storage.estimate = async () => ({ quota, usage: 0 })), quota);

const takesFolder = (page) =>
  page.evaluateHandle(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    return files.getDirectoryHandle('takes');
  });

test('voice activation waits through ten silent seconds and keeps only the speech', async ({ app, page }) => {
  app.setMicrophone(soundFile(`${ROOM}+between(t,10,12)*${VOICE}`, 60));
  await turnOn(page, 'voice', 'Voice activation');
  await page.getByRole('slider', { name: 'Threshold' }).fill('-30');
  await page.getByRole('slider', { name: 'Length of silence' }).fill('1');
  await expect(page.getByRole('img', { name: /threshold at .30 dB/ })).toBeVisible();
  await recordInNewDictation(page);
  await expect(transportState(page)).toHaveText('Waiting for voice');
  await expect(page.getByTestId('clock-bar')).toHaveCSS('background-color', 'rgb(255, 212, 0)');
  await expect(totalTime(page)).toHaveText('0:00');
  await expect(totalTime(page)).not.toHaveText('0:00', { timeout: 30_000 });
  await expect(transportState(page)).toHaveText('Recording');
  await expect(transportState(page)).toHaveText('Waiting for voice');
  await expectAccessible(page);
  await stop(page);
  await expect(totalTime(page)).toHaveText(/0:0[23]/);
});

test('clipping, a pause after silence and a dead microphone are each told', async ({ app, page }) => {
  app.setMicrophone(soundFile('lt(t,1.5)*sgn(sin(2*PI*200*t))', 60));
  await turnOn(page, 'voice', 'Pause on silence');
  await page.getByRole('slider', { name: 'Length of silence' }).fill('1');
  await recordInNewDictation(page);
  await expect(page.getByText('Too loud')).toBeVisible();
  await expect(transportState(page)).toHaveText('Paused by silence');
  await expect(page.getByText('Not recording. Tap Record to go on.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The microphone gives no sound');
  await expectAccessible(page);
  await stop(page);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the length limit is announced, ends the take, and leads on to a new part', async ({ page }) => {
  await exposeMicrophone(page);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Noise reduction' }).click();
  await press(page, 'Back');
  await newDictation(page, 'Report');
  await addTag(page, 'Court');
  await press(page, 'Record');
  await sayAtOnce(page, 840);
  await expect(page.getByRole('alert')).toContainText('Less than a minute is left');
  await sayAtOnce(page, 60);
  await expect(page.getByRole('alert')).toContainText('Recording stopped and saved');
  await expect(totalTime(page)).toHaveText('15:00');
  await press(page, 'Continue in new part');
  await expect(page.getByRole('heading', { name: /^Report \(2\)/ })).toBeVisible();
  await expect(button(page, 'Tags')).toContainText('Court');
  await expect(transportState(page)).toHaveText('Recording');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('low storage warns first, then stops and saves the take', async ({ page }) => {
  await exposeMicrophone(page);
  await page.goto('/');
  await leaveFreeBytes(page, 40e6);
  await newDictation(page);
  await expect(page.getByRole('alert')).toContainText('Less than 50 MB');
  await press(page, 'Record');
  await sayAtOnce(page, 5);
  await leaveFreeBytes(page, 9e6);
  await expect(page.getByText('Recording stopped and saved')).toBeVisible();
  await expect(page.getByText('Less than 10 MB')).toBeVisible();
  expect(await secondsOn(totalTime(page))).toBeGreaterThanOrEqual(5);
});

test('a lost take shows as a gap, which can be selected and deleted', async ({ page }) => {
  await dictationOf(page, 4);
  const [lost] = await (await takesFolder(page)).evaluate((folder) => Array.fromAsync(folder.keys()));
  await press(page, 'Record');
  await sayAtOnce(page, 10);
  await stop(page);
  const path = page.url();
  await page.goto('/');
  await (await takesFolder(page)).evaluate((folder, name) => folder.removeEntry(name), lost);

  await page.goto(path);
  await expect(page.getByRole('alert')).toContainText('Part of this dictation is missing or damaged');
  await press(page, 'Select the gap at 0:00');
  await press(page, 'Clear selection');
  await expect(page.getByTestId('gap')).toHaveText('Audio missing');
  await press(page, 'Select the gap at 0:00');
  await press(page, 'Delete selection');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(totalTime(page)).toHaveText(/0:1\d/);
});

test.describe('without permission', () => {
  test.use({ microphoneAccess: 'denied' });

  test('a banner says where to allow the microphone', async ({ page }) => {
    await recordInNewDictation(page);
    await expect(page.getByRole('alert')).toContainText(/may not use the microphone.*left of the address/);
    await expectAccessible(page);
    await press(page, 'Dismiss');
    await expect(page.getByRole('alert')).toBeHidden();
    await expect(totalTime(page)).toHaveText('0:00');
  });
});
