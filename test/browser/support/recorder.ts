import { expect, type Locator, type Page } from '@playwright/test';
import { newDictation, press, transportState } from './screens';

/** Lets `sayAtOnce` reach the page's microphone. Call it before the page loads. */
export function exposeMicrophone(page: Page) {
  return page.addInitScript(() => {
    const Original = AudioWorkletNode;
    globalThis.AudioWorkletNode = class extends Original {
      constructor(...args: ConstructorParameters<typeof Original>) {
        super(...args);
        globalThis.microphone = this;
      }
    };
  });
}

/** Hands the open take this many seconds of a swelling tone, as fast as it takes them. */
export async function sayAtOnce(page: Page, seconds: number) {
  await expect(transportState(page)).toHaveText('Recording');
  await page.evaluate(async (seconds) => {
    const { port, context } = globalThis.microphone;
    const { sampleRate } = context;
    const second = Float32Array.from({ length: sampleRate }, (_, n) => 0.3 * Math.sin(n / 17) * Math.sin(n / 4000));
    for (let said = 1; said <= seconds; said++) {
      port.onmessage?.({ data: { samples: second.slice(), last: false } });
      if (said % 20 === 0) await new Promise((resolve) => setTimeout(resolve));
    }
  }, seconds);
}

export async function stop(page: Page) {
  await press(page, 'Stop');
  await expect(transportState(page)).toHaveText('Total');
}

/** Opens a new dictation with one take that is a little longer than `seconds`. */
export async function dictationOf(page: Page, seconds: number) {
  await exposeMicrophone(page);
  await page.goto('/');
  await newDictation(page);
  await press(page, 'Record');
  await sayAtOnce(page, seconds);
  await stop(page);
}

export async function secondsOn(clock: Locator) {
  const [minutes, seconds] = (await clock.textContent())!.split(':').map(Number);
  return minutes * 60 + seconds;
}

/** Puts the pointer down on the middle of a control, or `right` of it, and gives a way to move it from there. */
export async function holdDown(control: Locator, right = 0) {
  const { mouse } = control.page();
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width / 2 + right, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  return (dx: number, dy: number) => mouse.move(x + dx, y + dy, { steps: 4 });
}

export async function drag(control: Locator, from: number, by: number) {
  const moveBy = await holdDown(control, from);
  // The first few points only begin the gesture.
  await moveBy(Math.sign(by) * 8, 0);
  await moveBy(by, 0);
  await control.page().mouse.up();
}
