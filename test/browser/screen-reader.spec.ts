import { startOpenSsh } from '../support/servers/openssh';
import { addPreset, loginFor } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button, elapsedTime, rows, tabTo, transportState } from './support/screens';

const SPEAKING = ':is([aria-live], [role=alert], [role=status], [role=log]):not([aria-live=off])';

test('record, stop and send work by name and keyboard alone, and nothing is announced into the take', async ({
  page,
}) => {
  const ssh = await startOpenSsh();
  try {
    await page.goto('/');
    await addPreset(page, 'SFTP', { ...loginFor(ssh), Folder: 'in' });
    await page.waitForURL('/');
    await page.reload();

    await tabTo(button(page, 'New dictation'));
    await tabTo(button(page, 'Record'));
    await expect(elapsedTime(page)).not.toHaveText('0:00');
    await expect(page.locator(SPEAKING).filter({ hasText: /\S/ })).toHaveCount(0);
    await tabTo(button(page, 'Stop'));
    await expect(transportState(page)).toHaveText('Total');
    await expect(page.locator(SPEAKING)).not.toHaveCount(0);

    await tabTo(button(page, 'Send'));
    await tabTo(button(page, 'Send to Office'));
    await expect(page.locator(SPEAKING).filter({ hasText: 'Sent', visible: true })).toBeVisible();
    expect(Object.keys(await ssh.files('in'))).toEqual([expect.stringMatching(/^Dictation .*\.m4a$/)]);
    await expect(button(page, 'Done')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(rows(page)).toContainText('Sent');
  } finally {
    await ssh.stop();
  }
});
