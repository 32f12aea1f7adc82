import { middleOf, stroke } from './support/fingers';
import { expect, test } from './support/fixtures';
import { OFFICE, openOffice } from './support/office';
import { button, elapsedTime, rows, waveform } from './support/screens';

test.use({ hasTouch: true });

test('a finger swipes a row, scrolls the list, and scrubs and scrolls on the waveform', async ({ app, page }) => {
  await openOffice(app, OFFICE.slice(0, 1), { blanks: 30 });
  const devtools = await app.context.newCDPSession(page);
  async function move(control, dx, dy) {
    const { x, y } = await middleOf(control);
    await stroke(
      devtools,
      [
        [
          { x, y },
          { x: x + dx, y: y + dy },
        ],
      ],
      300,
    );
  }
  const dictation = rows(page).filter({ hasText: OFFICE[0].name });

  const middle = await middleOf(dictation);
  await move(dictation, -120, 0);
  await expect(button(page, 'Duplicate')).toBeInViewport();
  // A tap straight after a swipe only ends its fling.
  await page.waitForTimeout(1000);
  await page.touchscreen.tap(40, middle.y);
  await expect(button(page, 'Duplicate')).toBeHidden();
  await expect(waveform(page)).toBeHidden();

  await move(rows(page).nth(4), 0, -300);
  await expect(dictation).not.toBeInViewport();

  await page.reload();
  await dictation.tap();
  await move(waveform(page), 150, 0);
  await expect(elapsedTime(page)).toHaveText('0:00');
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(elapsedTime(page)).toBeInViewport();
  await move(waveform(page), 0, -140);
  await expect(elapsedTime(page)).not.toBeInViewport();
});
