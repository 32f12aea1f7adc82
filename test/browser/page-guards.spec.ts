import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, newDictation, press, pressAt, record, rows, transportState, waveform } from './support/screens';

// The browser's own functions still do the work; the tests only listen in.
function listenIn() {
  if (location.href === 'about:blank') return;
  const heard = (window.heard = { persists: 0, locks: [], keys: {} });
  function after(owner, name, listener) {
    const original = owner[name];
    owner[name] = function (...args) {
      const result = original.apply(this, args);
      listener(result, ...args);
      return result;
    };
  }
  after(StorageManager.prototype, 'persist', () => heard.persists++);
  after(WakeLock.prototype, 'request', async (lock) => heard.locks.push(await lock));
  after(MediaSession.prototype, 'setActionHandler', (_, action, handler) => (heard.keys[action] = handler));
}

test.beforeEach(async ({ context, page }) => {
  await context.addInitScript(listenIn);
  await page.goto('/');
  await newDictation(page);
});

test('the screen stays on exactly while recording, and storage is made persistent once', async ({ context, page }) => {
  await context.grantPermissions(['screen-wake-lock']);
  const expectLocks = (count) =>
    expect.poll(() => page.evaluate(() => heard.locks.filter((lock) => !lock.released).length)).toBe(count);
  const persists = () => page.evaluate(() => heard.persists);

  await expectLocks(0);
  await press(page, 'Record');
  await expectLocks(1);
  // As the browser does when the tab is hidden and shown again.
  await page.evaluate(async () => {
    await heard.locks[0].release();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectLocks(1);
  await pressAt(page, 1, 'Pause');
  await expectLocks(0);
  await press(page, 'Record');
  await expectLocks(1);
  expect(await persists()).toBe(0);
  await press(page, 'Stop');
  await expectLocks(0);
  await expect.poll(persists).toBe(1);

  await record(page, 2);
  const taken = await page.evaluate(() => heard.locks.length);
  await press(page, 'Play');
  await expect(button(page, 'Pause')).toBeVisible();
  expect(await page.evaluate(() => heard.locks.length)).toBe(taken);
  expect(await persists()).toBe(1);
});

test('closing the tab asks first during a take, paused too, and not afterwards', async ({ page }) => {
  const questions: string[] = [];
  page.on('dialog', (dialog) => void dialog.dismiss().then(() => questions.push(dialog.type())));
  const tryToClose = () => page.close({ runBeforeUnload: true });

  await press(page, 'Record');
  await expect(transportState(page)).toHaveText('Recording');
  await tryToClose();
  await expect.poll(() => questions).toEqual(['beforeunload']);
  await pressAt(page, 1, 'Pause');
  await tryToClose();
  await expect.poll(() => questions.length).toBe(2);

  await press(page, 'Stop');
  await expect(transportState(page)).toHaveText('Total');
  await Promise.all([page.waitForEvent('close'), tryToClose()]);
  expect(questions).toHaveLength(2);
});

test('a second tab leaves a running take alone, and takes over once the first is closed', async ({ context, page }) => {
  await press(page, 'Record');
  await expect(transportState(page)).toHaveText('Recording');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/already open in another tab/)).toBeVisible();
  await expectAccessible(second);

  await page.bringToFront();
  await expect(transportState(page)).toHaveText('Recording');
  await press(page, 'Stop');
  await expect(transportState(page)).toHaveText('Total');
  await page.close();

  await press(second, 'Try again');
  await rows(second).click();
  await press(second, 'Versions');
  await expect(second.getByTestId('version-row')).toHaveCount(1);
  await expect(second.getByText('Recording recovered')).toBeHidden();
});

test('media keys play, pause and skip, show no name, and cannot end a take', async ({ page }) => {
  const pressKey = (action) => page.evaluate((action) => heard.keys[action](), action);
  const expectState = (state) =>
    expect.poll(() => page.evaluate(() => navigator.mediaSession.playbackState)).toBe(state);

  await record(page, 3);
  await press(page, 'Play');
  await expectState('playing');
  await pressKey('pause');
  await expectState('paused');
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Voice Dictation Recorder');
  await pressKey('nexttrack');
  await expect(waveform(page)).toHaveAttribute('aria-valuenow', /^[34]$/);
  await pressKey('seekbackward');
  await expect(waveform(page)).toHaveAttribute('aria-valuenow', '0');
  await pressKey('play');
  await expectState('playing');

  await press(page, 'Record');
  await expect(transportState(page)).toHaveText('Recording');
  await expectState('none');
  expect(await page.evaluate(() => Object.values(heard.keys).filter(Boolean).length)).toBe(0);
  await press(page, 'Stop');
});
