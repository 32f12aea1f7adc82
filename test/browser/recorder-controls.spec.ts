import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { dictationOf, exposeMicrophone, holdDown, sayAtOnce, secondsOn, stop } from './support/recorder';
import { button, elapsedTime, press, tabTo, totalTime, transportState, turnOn } from './support/screens';

const expectState = (page, state) => expect(transportState(page)).toHaveText(state);
const playhead = (page) => secondsOn(elapsedTime(page));

/** `press` waits for the page between down and up, which on a busy machine would count as holding the key. */
const tap = ({ keyboard }, key) => Promise.all([keyboard.down(key), keyboard.up(key)]);

test('hold to talk records, pauses, rewinds and listens under one thumb', async ({ page }) => {
  await turnOn(page, 'controls', 'Hold to talk');
  await page.getByRole('slider', { name: 'Auto-backspace' }).fill('5');
  await expectAccessible(page);
  // A tap works like the Record key.
  await dictationOf(page, 20);
  await expectAccessible(page);

  const screen = await page.context().newCDPSession(page);
  const { x, y } = await button(page, 'Record').boundingBox();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 60, y: y + 60 }] });
  await sayAtOnce(page, 10);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectState(page, 'Paused');
  const slideBy = await holdDown(button(page, 'Record'));
  await expectState(page, 'Recording');
  await slideBy(0, 50);
  await expectState(page, /Rewinding/);
  const total = await secondsOn(totalTime(page));
  await expect.poll(() => playhead(page)).toBeLessThan(total - 8);
  await page.mouse.up();
  await expectState(page, 'Playing');

  await press(page, 'Pause');
  await expectState(page, 'Total');
  const pausedAt = await playhead(page);
  await press(page, 'Play');
  await expect.poll(() => playhead(page)).toBeLessThan(pausedAt - 1);

  await button(page, 'Record').press('Enter');
  await expectState(page, 'Recording');
  await page.keyboard.press('Enter');
  await expectState(page, 'Paused');
});

test('the whole job is done by keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  await exposeMicrophone(page);
  await page.goto('/');
  await tabTo(button(page, 'New dictation'));
  await tabTo(page.getByRole('button', { name: /, Rename$/ }));
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveJSProperty('selectionStart', 0);
  // Each of these characters is a shortcut too.
  await keyboard.type('r. mol, j-s+');
  await keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'r. mol, j-s+' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, Rename$/ })).toBeFocused();
  await expectState(page, 'Total');

  await tap(page, 'r');
  await sayAtOnce(page, 20);
  await keyboard.press('m');
  await sayAtOnce(page, 20);
  for (const [key, state] of [
    ['r', 'Paused'],
    ['s', 'Total'],
    [',', 'Total'],
    ['j', 'Rewinding 2×'],
    ['l', 'Forwarding 2×'],
    ['s', 'Total'],
  ]) {
    await tap(page, key);
    await expectState(page, state);
  }
  const total = await totalTime(page).textContent();
  await keyboard.press('Home');
  await expect(elapsedTime(page)).toHaveText('0:00');
  await keyboard.press('.');
  await expect(elapsedTime(page)).toHaveText(/0:2\d/);
  await keyboard.press('+');
  await expect(button(page, 'Playback speed 1.25×')).toBeVisible();

  await keyboard.press('o');
  await expect(page.getByRole('radio', { name: 'Overwrite' })).toBeChecked();
  await tabTo(button(page, 'Record'));
  await sayAtOnce(page, 1);
  // Space stays with the button that Tab has led to.
  await keyboard.press('Space');
  await expectState(page, 'Paused');
  await keyboard.press('s');
  await expect(button(page, 'Undo')).toContainText('Overwrite at 0:2');
  await expectState(page, 'Total');
  await keyboard.press('Control+z');
  await expect(button(page, 'Redo')).toBeEnabled();
  await keyboard.press('Control+Shift+z');
  await expect(button(page, 'Redo')).toBeDisabled();

  await tabTo(button(page, 'Versions'));
  await tabTo(page.getByTestId('version-row').filter({ hasText: 'Version 1' }));
  await tabTo(button(page, 'Restore'));
  await expect(button(page, 'Undo')).toContainText('Restore');
  await expect(totalTime(page)).toHaveText(total);
  await keyboard.press('Control+Enter');
  await tabTo(button(page, 'Export file'));
  const { name } = await app.download(() => tabTo(button(page, 'MPEG-4 audio')));
  expect(name).toBe('r. mol, j-s+.m4a');
});

test('a foot pedal is given a key, and plays for as long as it is held', async ({ page }) => {
  const { keyboard } = page;
  await dictationOf(page, 60);
  // The click has left the focus on Stop.
  await tap(page, 'Space');
  await expectState(page, 'Playing');
  await stop(page);
  const recorder = page.url();

  await page.goto('/settings');
  await press(page, 'Controls');
  await press(page, 'Play or pause: Space');
  await expect(page.getByText('Press the new key or pedal now.')).toBeVisible();
  await keyboard.press('Control+F9');
  await press(page, 'Rewind: J');
  await keyboard.press('s');
  await expect(button(page, 'Stop: No key')).toBeVisible();
  await expect(button(page, 'Play or pause: Ctrl+F9')).toBeVisible();

  await page.goto(recorder);
  await expectState(page, 'Total');
  await keyboard.down('Control');
  await keyboard.down('F9');
  await keyboard.up('Control');
  await expectState(page, 'Playing');
  await expect(elapsedTime(page)).toHaveText(/0:0[1-9]/);
  await keyboard.up('F9');
  await expectState(page, 'Total');

  await keyboard.press('End');
  const end = await secondsOn(totalTime(page));
  await expect.poll(() => playhead(page)).toBe(end);
  await keyboard.down('s');
  await expect.poll(() => playhead(page)).toBeLessThan(end - 1);
  // A key that is held repeats.
  await keyboard.down('s');
  await expectState(page, 'Rewinding 2×');
  await keyboard.up('s');
  await expectState(page, 'Total');

  await page.goto('/settings/controls');
  await press(page, 'Reset all keys');
  await expect(button(page, 'Stop: S')).toBeVisible();
});
