import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { OFFICE, openOffice } from './support/office';
import { button, newDictation, press, rows } from './support/screens';
import { soundFile } from './support/sounds';

const toggle = (page, name) => page.getByRole('switch', { name });
const slider = (page, name) => page.getByRole('slider', { name });

async function choose(page, setting, option) {
  await press(page, setting);
  await page.getByRole('radio', { name: option }).click();
}

test('each setting applies at once and outlives a restart', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Settings');
  await expect(button(page, 'Quality')).toHaveAccessibleDescription('Standard');
  await expectAccessible(page);
  await press(page, 'Quality');
  await expect(page.getByRole('radio')).toContainText([/32 kbps/, /64 kbps/, /128 kbps/, /16-bit, 44.1 kHz/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'WAVE' }).press('Space');
  await choose(page, 'Default mode', 'Overwrite');
  await toggle(page, 'Noise reduction').press('Space');
  await press(page, 'Default job details');
  await page.getByRole('textbox', { name: 'Author' }).pressSequentially('Dr. Öz');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await expectAccessible(page);
  await press(page, 'Back');
  await choose(page, 'Language', 'Deutsch');
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();

  await page.reload();
  await expect(button(page, 'Qualität')).toContainText('WAVE');
  await expect(toggle(page, 'Rauschunterdrückung')).not.toBeChecked();
  await choose(page, 'Sprache', 'Systemsprache');
  await press(page, 'Back');
  await newDictation(page);
  await expect(page.getByRole('radio', { name: 'Overwrite' })).toBeChecked();
  await press(page, 'Job details');
  await expect(page.getByRole('textbox', { name: 'Author' })).toHaveValue('Dr. Öz');
  await expect(page.getByRole('radio', { name: 'Urgent' })).toBeChecked();
});

test.describe('in a room that hums at -43 dB', () => {
  test.use({ microphone: soundFile('0.01*sin(2*PI*440*t)', 5) });

  test('the meter follows the threshold, and measuring proposes one above the hum', async ({ page }) => {
    await page.addInitScript(() => {
      const open = MediaDevices.prototype.getUserMedia;
      window.streams = [];
      MediaDevices.prototype.getUserMedia = async function (wishes) {
        return (window.streams[window.streams.length] = await open.call(this, wishes));
      };
    });
    const isListening = () => page.evaluate(() => window.streams.some(({ active }) => active));
    await page.goto('/settings');
    await toggle(page, 'Noise reduction').click();
    expect(await isListening()).toBe(false);
    await press(page, 'Voice and silence');
    await toggle(page, 'Pause on silence').click();
    await toggle(page, 'Voice activation').click();
    await slider(page, 'Length of silence').press('End');
    await slider(page, 'Threshold').press('End');
    await expect(slider(page, 'Threshold')).toHaveValue('-10');
    await expect(page.getByText('Counts as silence')).toBeVisible();
    await slider(page, 'Threshold').press('Home');
    await expect(slider(page, 'Threshold')).toHaveValue('-60');
    await expect(page.getByText('Counts as speech', { exact: true })).toBeVisible();

    await press(page, 'Measure the room');
    await page.getByRole('button', { name: /^Use −3[2-4]\sdB/ }).waitFor();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Use / }).click();
    await expect(page.getByText('Counts as silence')).toBeVisible();
    await press(page, 'Back');
    await expect.poll(isListening).toBe(false);

    await page.goto('/settings/voice');
    await expect(slider(page, 'Threshold')).toHaveValue(/-3[2-4]/);
    await expect(slider(page, 'Length of silence')).toHaveAttribute('aria-valuetext', '10 seconds');
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  });
});

test.describe('without the microphone', () => {
  test.use({ microphoneAccess: 'denied' });

  test('the meter says why it is still, and the threshold can be set all the same', async ({ page }) => {
    await page.goto('/settings/voice');
    await expect(page.getByRole('alert')).toContainText('The app may not use the microphone');
    await slider(page, 'Threshold').press('ArrowRight');
    await expect(slider(page, 'Threshold')).toHaveValue('-39');
  });
});

test('tags are renamed, merged and removed on all their dictations', async ({ app, page }) => {
  const rename = async (from, to) => {
    await press(page, `Rename: ${from}`);
    await page.getByRole('textbox', { name: 'Tag' }).fill(to);
  };
  await openOffice(app);
  await page.getByRole('checkbox', { name: 'Survey' }).click();
  await press(page, 'Settings');
  await press(page, 'Tags');
  await expect(button(page, 'Rename: Letters')).toContainText('2 dictations');
  await expectAccessible(page);
  await rename('Letters', ' ');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a tag of 1 to 40 characters.');
  await page.getByRole('textbox', { name: 'Tag' }).fill('Post');
  await press(page, 'Save');
  await rename('Court', 'POST');
  await expect(page.getByText('“Post” exists already.')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Remove tag: Survey');
  await press(page, 'Remove tag');
  await expect(page.getByRole('button', { name: /^Rename: / })).toHaveText(['Post3 dictations']);
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(rows(page)).toHaveCount(4);
  await expect(rows(page).filter({ hasText: 'Post' })).toHaveCount(3);
});

test('Recently deleted counts the days, puts back and empties, and Storage follows', async ({ app, page }) => {
  const deleted = [29.5, 1].map((deletedDaysAgo, n) => ({ name: `Draft ${n + 1}`, daysAgo: 50, deletedDaysAgo }));
  await openOffice(app, [...OFFICE, ...deleted]);
  await press(page, 'Settings');
  await press(page, 'Storage');
  const use = page.getByTestId('storage-use');
  await expect(use).toContainText(
    /Current audio[1-9].*kBHistory\D*[1-9].*kBRecently deleted[1-9].*kBFree space[\d.]+\s[MGT]B/,
  );
  await expectAccessible(page);
  await press(page, 'Weber site visit');
  await expect(page.getByTestId('version-row')).toHaveCount(2);

  await page.goto('/settings/deleted');
  await expect(page.getByText(/days? left/)).toContainText(['29 days left', '20 days left', '1 day left']);
  await expectAccessible(page);
  await press(page, 'Put back: Old memo');
  await press(page, 'Delete for good: Draft 1');
  await press(page, 'Delete for good');
  await expect(page.getByText(/days? left/)).toHaveCount(1);
  await press(page, 'Delete all for good');
  await expectAccessible(page);
  await press(page, 'Delete for good');
  await expect(page.getByText('Nothing was deleted recently.')).toBeVisible();
  await press(page, 'Back');
  await expect(rows(page).last()).toContainText('Old memo0:02');
  await press(page, 'Settings');
  await press(page, 'Storage');
  await expect(use).toContainText(/Recently deleted0\skB/);
});
