import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { dictationOf, drag, holdDown, sayAtOnce, secondsOn, stop } from './support/recorder';
import { button, elapsedTime, press, setPlayhead, totalTime, transportState, waveform } from './support/screens';

const versionRows = (page) => page.getByTestId('version-row');
const playhead = (page) => secondsOn(elapsedTime(page));

test('the transport plays, pauses, winds in steps, skips while held and changes speed', async ({ page }) => {
  await dictationOf(page, 180);
  await expect(page.getByRole('img', { name: /Level meter, threshold at/ })).toBeVisible();
  await expectAccessible(page);

  await setPlayhead(page, 0);
  await press(page, 'Playback speed 1×');
  await expect(page.getByRole('radio', { name: '×' })).toHaveText(['0.5×', '0.75×', '1×', '1.25×', '1.5×', '2×']);
  await page.getByRole('radio', { name: '2×' }).click();
  await expect(button(page, 'Playback speed 2×')).toHaveText('2×');
  await press(page, 'Play');
  await expect(transportState(page)).toHaveText('Playing');
  await expect.poll(() => playhead(page)).toBeGreaterThan(1);
  await press(page, 'Pause');
  await expect(transportState(page)).toHaveText('Total');
  expect(await playhead(page)).toBeGreaterThan(1);

  for (const [key, state, from] of [
    ['Fast-forward', 'Forwarding', 'Home'],
    ['Rewind', 'Rewinding', 'End'],
  ]) {
    await waveform(page).press(from);
    const start = await playhead(page);
    for (const speed of [2, 4, 8, 2]) {
      await press(page, key);
      await expect(transportState(page)).toHaveText(`${state} ${speed}×`);
    }
    await expect.poll(() => playhead(page)).not.toBe(start);
    await stop(page);
  }

  await setPlayhead(page, 0);
  await holdDown(button(page, 'Fast-forward'));
  await expect.poll(() => playhead(page)).toBeGreaterThanOrEqual(10);
  await page.mouse.up();
  await expect(transportState(page)).toHaveText('Total');
  expect((await playhead(page)) % 5).toBe(0);
});

test('the waveform is dragged, zoomed and adjusted, and a range is deleted', async ({ page }) => {
  await dictationOf(page, 40);
  const total = await secondsOn(totalTime(page));
  await waveform(page).press('Home');
  await waveform(page).press('PageUp');
  await expect(waveform(page)).toHaveAttribute('aria-valuetext', `0:10 of 0:${total}`);
  // At first 43 points are a second.
  await drag(waveform(page), 0, -136);
  await expect(elapsedTime(page)).toHaveText('0:13');
  await press(page, 'Zoom out');
  await drag(waveform(page), 0, 136);
  await expect(elapsedTime(page)).toHaveText('0:07');
  await press(page, 'Zoom in');
  await page.getByTestId('overview').click();
  await expect.poll(async () => Math.abs((await playhead(page)) - total / 2)).toBeLessThanOrEqual(1);

  await setPlayhead(page, 3);
  await press(page, 'Select');
  await expect(button(page, 'Delete selection')).toContainText('0:03 – 0:05');
  await drag(waveform(page), 88, 50);
  await expect(button(page, 'Delete selection')).toContainText('0:03 – 0:06');
  await press(page, 'Clear selection');
  await press(page, 'Select');
  await waveform(page).press('PageUp');
  await press(page, 'End here');
  await waveform(page).press('PageDown');
  await waveform(page).press('ArrowRight');
  await press(page, 'Start here');
  await expectAccessible(page);
  await press(page, 'Delete selection');
  await expect(totalTime(page)).toHaveText(`0:${total - 9}`);
  await expect(button(page, 'Undo')).toContainText('Deletion at 0:04');
  await press(page, 'Undo');
  await expect(totalTime(page)).toHaveText(`0:${total}`);
  await expect(button(page, 'Redo')).toContainText('Deletion at 0:04');
});

test('one tap leads from a correction back to the very end', async ({ page }) => {
  await dictationOf(page, 300);
  await expect(button(page, 'To end')).toBeDisabled();
  await setPlayhead(page, 3);
  await press(page, 'Record');
  await sayAtOnce(page, 5);
  await expect(button(page, 'To end')).toBeDisabled();
  await press(page, 'Pause');
  await press(page, 'To end');
  await expect(button(page, 'Undo')).toContainText('Insertion at 0:03');
  const end = await totalTime(page).textContent();
  await expect(elapsedTime(page)).toHaveText(end);

  const overview = page.getByTestId('overview');
  await overview.click({ position: { x: 8, y: 20 } });
  await expect(elapsedTime(page)).toHaveText('0:00');
  await overview.click({ position: { x: (await overview.boundingBox()).width - 8, y: 20 } });
  await expect(elapsedTime(page)).toHaveText(end);
});

test('a version is previewed and restored, and clearing the history says what it costs', async ({ page }) => {
  await dictationOf(page, 20);
  const first = await totalTime(page).textContent();
  await press(page, 'Record');
  await sayAtOnce(page, 10);
  await press(page, 'Pause');
  await expect(transportState(page)).toHaveText('Paused');
  await press(page, 'Record');
  await sayAtOnce(page, 10);
  await stop(page);

  await press(page, 'Versions');
  await expect(versionRows(page)).toHaveText([/Recording.*Current.*0:4\d.*Version 2/, /Version 1/]);
  await expect(button(page, 'Restore')).toBeDisabled();
  await versionRows(page).last().click();
  const heard = versionRows(page).last().getByTestId('heard');
  await expect.poll(() => heard.evaluate(({ style }) => parseFloat(style.left))).toBeGreaterThan(1);
  await expectAccessible(page);
  await press(page, 'Restore');
  await expect(totalTime(page)).toHaveText(first);
  const toast = await page.getByRole('status').filter({ hasText: 'Version 1 is current again.' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await waveform(page).boundingBox()).y);

  await press(page, 'Versions');
  await expect(versionRows(page)).toHaveCount(3);
  await press(page, 'Clear history');
  await expect(page.getByRole('dialog')).toContainText(/This frees [\d.]+\s[kM]B\. You lose 2 other versions/);
  await expectAccessible(page);
  await press(page, 'Clear for good');
  await expect(versionRows(page)).toHaveText([new RegExp(first)]);
  await press(page, 'Back');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('marks are set while recording and listening, take notes, are jumped to and removed', async ({ page }) => {
  await dictationOf(page, 5);
  await press(page, 'Record');
  await sayAtOnce(page, 20);
  await press(page, 'Mark');
  await expect(page.getByTestId('flag')).toHaveText(['1']);
  await expect(button(page, 'Previous mark')).toBeDisabled();
  await press(page, 'Edit mark 1');
  const note = page.getByRole('textbox', { name: 'Note for the typist' });
  await note.fill('x'.repeat(201));
  await press(page, 'Save');
  await expect(page.getByText('Shorten the note to 200 characters.')).toBeVisible();
  await note.fill('Größe <b>fett</b>');
  await press(page, 'Save');
  await sayAtOnce(page, 10);
  await stop(page);

  await setPlayhead(page, 2);
  await press(page, 'Play');
  await press(page, 'Mark');
  await stop(page);
  await press(page, 'Next mark');
  await expect(page.getByTestId('mark-note')).toHaveText('Größe <b>fett</b>');
  const second = await playhead(page);
  expect(second).toBeGreaterThanOrEqual(25);
  await press(page, 'Previous mark');
  await expect(page.getByTestId('mark-note')).toHaveText('Add a note');

  await page.reload();
  await press(page, 'Marks');
  await expectAccessible(page);
  await press(page, 'Edit mark 1');
  await press(page, 'Remove mark');
  await press(page, `Mark 1 at 0:${second}`);
  await expect(elapsedTime(page)).toHaveText(`0:${second}`);
  await expectAccessible(page);
  await press(page, 'Job details');
  await expect(page.getByRole('textbox', { name: 'Case reference' })).toBeVisible();
});

test('a note that is recorded over is offered back, at its place', async ({ page }) => {
  await dictationOf(page, 60);
  await setPlayhead(page, 4);
  await press(page, 'Mark');
  await press(page, 'Edit mark 1');
  await page.getByRole('textbox', { name: 'Note for the typist' }).fill('Deadline in bold');
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Overwrite' }).click();
  async function recordOverMark() {
    await setPlayhead(page, 2);
    await press(page, 'Record');
    await sayAtOnce(page, 5);
    await stop(page);
  }

  const offer = page.getByRole('alert').filter({ hasText: 'You recorded over a note' });
  await recordOverMark();
  await expect(offer).toContainText('Deadline in bold');
  await press(page, 'Undo');
  await expect(offer).toBeHidden();

  await recordOverMark();
  await expect(offer).toBeVisible();
  const afterTake = await elapsedTime(page).textContent();
  await press(page, 'Bring back');
  await expect(offer).toBeHidden();
  await expect(elapsedTime(page)).toHaveText(afterTake);
  await page.reload();
  await press(page, 'Marks');
  await expect(button(page, 'Mark 1 at 0:04')).toContainText('Deadline in bold');
});

test('recording and playback go on behind other screens, whose bar pauses, stops and leads back', async ({ page }) => {
  await dictationOf(page, 30);
  const bar = page.getByTestId('activity-bar');
  await press(page, 'Record');
  await expect(page.getByTestId('clock-bar')).toHaveCSS('background-color', 'rgb(213, 0, 0)');
  await expect(bar).toBeHidden();
  await press(page, 'Back');
  await press(page, 'Settings');
  await expect(bar).toContainText('Recording');
  await press(page, 'Pause');
  await expect(bar).toContainText('Paused');
  await expectAccessible(page);
  await press(page, 'Resume recording');
  await bar.getByRole('button', { name: /^Recording: Dictation/ }).click();
  await stop(page);
  await expect(button(page, 'Undo')).toContainText('Recording at 0:3');

  await press(page, 'Play');
  await press(page, 'Back');
  await expect(bar).toContainText(/Playing.*0:0[1-9]/);
  await press(page, 'Stop');
  await expect(bar).toBeHidden();
});
