import { startOpenSsh } from '../../support/servers/openssh';
import { contactSheet } from '../support/contact-sheet';
import {
  addPreset,
  choose,
  expectTestToSay,
  fill,
  jobs,
  loginFor,
  rowOf,
  savePreset,
  startPreset,
} from '../support/delivery';
import { expect, test } from '../support/fixtures';
import { openOffice } from '../support/office';
import { button, press } from '../support/screens';

test('delivery', async ({ app, page }) => {
  const ssh = await startOpenSsh();
  const openSendSheet = async (name: string) => {
    await page.goto('/');
    await rowOf(page, name).getByRole('button').first().click();
    await press(page, 'Send');
    await expect(page).toHaveURL(/send$/);
  };
  try {
    await openOffice(app);
    await openSendSheet('Müller');
    await contactSheet(page, 'send-empty', page.url());
    await page.goto('/');
    await addPreset(page, 'SFTP', { ...loginFor(ssh), Folder: 'Diktate/Eingang' });
    await addPreset(page, 'SFTP', { ...loginFor(ssh), Name: 'Schreibdienst Hoffmann & Partner', Password: 'wrong' });
    await addPreset(page, 'Cloud Bucket', { Name: 'Archive', Bucket: 'archive' });
    for (const [name, preset, outcome] of [
      ['Letter to', 'Archive', 'Saved'],
      ['Weber', 'Office', 'Sent'],
      ['Müller', 'Schreibdienst Hoffmann & Partner', 'Failed'],
    ]) {
      await openSendSheet(name);
      await press(page, preset);
      await expect(jobs(page)).toContainText(outcome);
    }
    await openSendSheet('Weber');
    await contactSheet(page, 'send', page.url());
    await contactSheet(page, 'recorder-sent', page.url().replace(/\/send$/, ''));
    await contactSheet(page, 'delivery-status', '/');
    await contactSheet(page, 'send-several', '/', async () => {
      await press(page, 'Select dictations');
      await press(page, 'Select all');
      await press(page, 'Send');
    });
    await contactSheet(page, 'queue', '/queue');
    await contactSheet(page, 'presets', '/presets');
    await contactSheet(page, 'preset-new', '/presets/new', async () => {
      await press(page, 'Save');
    });
    await contactSheet(page, 'preset-targets', '/presets/new', () => press(page, 'Destination'));
    await contactSheet(page, 'preset-tested', '/presets', async () => {
      await press(page, 'Office');
      await expectTestToSay(page, 'The connection works');
      await button(page, 'Insert Seconds').scrollIntoViewIfNeeded();
    });
    await contactSheet(page, 'preset-cloud', '/presets/new', async () => {
      await fill(page, { Name: 'Cloud' });
      await choose(page, 'Destination', 'OneDrive');
    });
  } finally {
    await ssh.stop();
  }
});

test('a delivery that waits', async ({ app, page }) => {
  const gone = await startOpenSsh();
  await gone.stop();
  await openOffice(app);
  await addPreset(page, 'SFTP', loginFor(gone));
  await rowOf(page, 'Müller').getByRole('button').first().click();
  await press(page, 'Send');
  await press(page, 'Send to Office');
  await expect(jobs(page)).toContainText('Not reachable');
  await contactSheet(page, 'send-waiting', page.url());
  await contactSheet(page, 'delete-waiting', '/', async () => {
    await press(page, 'Actions for Müller ./. Öz');
    await press(page, 'Delete');
  });
  await press(page, 'Delete for good');
  await expect(rowOf(page, 'Müller')).toBeHidden();
  await contactSheet(page, 'only-copy', '/queue', () => press(page, 'Cancel'));
  await contactSheet(page, 'remove-preset', '/presets', async () => {
    await press(page, 'Office');
    await press(page, 'Delete preset');
  });
});

test('a changed key', async ({ page }) => {
  const before = await startOpenSsh();
  try {
    await page.goto('/');
    await startPreset(page, 'SFTP', loginFor(before));
    await expectTestToSay(page, 'The connection works');
    await savePreset(page);
  } finally {
    await before.stop();
  }
  const after = await startOpenSsh({ config: [`ListenAddress 127.0.0.1:${before.port}`] });
  await contactSheet(page, 'host-key', '/presets', async () => {
    await press(page, 'Office');
    await press(page, 'Test connection');
    await press(page, 'Compare keys');
  }).finally(() => after.stop());
});
