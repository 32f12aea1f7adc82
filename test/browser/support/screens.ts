import { expect, type Locator, type Page } from '@playwright/test';

// The ways in which a user works the list and the Recorder, in English.

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const press = (page: Page, name: string) => button(page, name).click();
export const rows = (page: Page) => page.getByTestId('dictation-row').filter({ visible: true });
export const waveform = (page: Page) => page.getByRole('slider', { name: 'Waveform' });
export const totalTime = (page: Page) => page.getByTestId('total-time');
export const elapsedTime = (page: Page) => page.getByTestId('elapsed-time');
export const transportState = (page: Page) => page.getByTestId('transport-state');

/** Presses Tab until the control has the focus, then `key`. */
export async function tabTo(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  await control.waitFor();
  for (let tabs = 0; tabs < 60 && !(await control.evaluate((it) => it === document.activeElement)); tabs++) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

/** From the list to the Recorder. */
export async function newDictation(page: Page, name?: string) {
  await press(page, 'New dictation');
  await expect(button(page, 'Record')).toBeVisible();
  if (name) await rename(page, name);
}

export async function rename(page: Page, name: string) {
  await page.getByRole('button', { name: /, Rename$/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function addTag(page: Page, label: string) {
  await press(page, 'Tags');
  await page.getByRole('textbox', { name: 'Find or add a tag' }).fill(label);
  await press(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses a key of the Recorder at the moment the clock reaches `seconds`, however busy the machine is. */
export async function pressAt(page: Page, seconds: number, name: string) {
  await button(page, 'Stop').evaluate(
    (_, [seconds, name]) =>
      new Promise<void>((resolve) => {
        const timer = setInterval(() => {
          const [minutes, rest] = document.querySelector('[data-testid=elapsed-time]')!.textContent!.split(':');
          if (Number(minutes) * 60 + Number(rest) < seconds) return;
          clearInterval(timer);
          // The clock rounds, so it shows a second half a second early.
          setTimeout(() => resolve(document.querySelector<HTMLElement>(`button[aria-label="${name}"]`)!.click()), 350);
        }, 10);
      }),
    [seconds, name] as const,
    { timeout: 60_000 },
  );
}

/** One take from the playhead until the clock shows `untilSeconds`. */
export async function record(page: Page, untilSeconds = 1) {
  await press(page, 'Record');
  await pressAt(page, untilSeconds, 'Stop');
  await expect(transportState(page)).toHaveText('Total');
}

export async function setPlayhead(page: Page, seconds: number) {
  await waveform(page).press('Home');
  for (let second = 0; second < seconds; second++) await waveform(page).press('ArrowRight');
  await expect(waveform(page)).toHaveAttribute('aria-valuenow', String(seconds));
}

/** Swipes a row of the list to the left, which shows Send, Duplicate and Delete. */
export async function swipeRow(page: Page, name: string) {
  const { x, y, width, height } = (await rows(page).filter({ hasText: name }).first().boundingBox())!;
  await page.mouse.move(x + width - 60, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(button(page, 'Duplicate')).toBeVisible();
}

/** From the Recorder to the row that exports as MPEG-4. */
export async function exportRow(page: Page) {
  await press(page, 'Send');
  await press(page, 'Export file');
  return button(page, 'MPEG-4 audio');
}

/** Opens a page of Settings, such as `voice`, and turns on one of its switches. */
export async function turnOn(page: Page, settingsPage: string, name: string) {
  await page.goto(`/settings/${settingsPage}`);
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}
