import { startApacheDav } from '../support/servers/apache-dav';
import { startBucketBackend } from '../support/servers/bucket-backend';
import { expectAccessible } from './support/accessibility';
import {
  addPreset,
  choose,
  expectTestToSay,
  field,
  fill,
  jobs,
  openQueueFrom,
  rowOf,
  savePreset,
  shown,
  startPreset,
  swipeSend,
} from './support/delivery';
import { expect, test } from './support/fixtures';
import { OFFICE, openOffice } from './support/office';
import { button, press, tabTo } from './support/screens';
import { fakeShareSheet } from './support/share-sheet';

const TWO = ['Letter', 'Memo'].map((name) => ({ name, daysAgo: 0 })) as typeof OFFICE;

test('the editor names each problem beside its field, and loses nothing without a question', async ({ page }) => {
  await page.goto('/presets');
  await expect(shown(page, 'No presets yet.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Add a preset');
  await press(page, 'Save');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(shown(page, 'Fill in this field.')).toHaveCount(4);
  await fill(page, { Name: 'Office', Server: 'ftps://localhost', Port: '70000', 'File name': '{nmae}' });
  await field(page, 'File name').blur();
  await expect(field(page, 'Server')).toHaveAccessibleDescription(/another kind of destination/);
  await expect(field(page, 'Port')).toHaveAccessibleDescription(/from 1 to 65535/);
  await expect(field(page, 'File name')).toHaveAccessibleDescription(/unknown/);

  await press(page, 'Destination');
  await expect(page.getByRole('radio')).toHaveCount(8);
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('SFTP');
  await page.getByRole('radio', { name: 'iCloud Drive' }).click();
  await expect(shown(page, 'only in the app on an iPhone or iPad')).toBeVisible();
  await choose(page, 'Destination', 'E-mail');
  await fill(page, { 'File name': '{name}' });

  await press(page, 'Back');
  await press(page, 'Cancel');
  await expect(field(page, 'Name')).toHaveValue('Office');
  await page.goBack();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await press(page, 'Office');
  await fill(page, { Name: 'Another name' });
  await press(page, 'Back');
  await press(page, 'Discard');
  await press(page, 'Office');
  await press(page, 'Delete preset');
  await press(page, 'Delete');
  await expect(shown(page, 'No presets yet.')).toBeVisible();
});

test('the answer to a connection test at the lower edge scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 568 });
  await page.goto('/');
  await startPreset(page, 'Cloud Bucket', { Bucket: 'archive' });
  await button(page, 'Test connection').evaluate((key) => key.scrollIntoView({ block: 'end' }));
  await press(page, 'Test connection');
  await expect(page.getByRole('status').filter({ hasText: 'The connection works' })).toBeInViewport({ ratio: 1 });
});

test('a selection goes to the bucket’s server, and a bucket without an address stays here', async ({ app, page }) => {
  const backend = await startBucketBackend();
  try {
    await openOffice(app, TWO);
    await startPreset(page, 'Cloud Bucket', {
      Address: backend.url,
      Bucket: 'office',
      'Access token': backend.readToken,
    });
    await expectTestToSay(page, 'No permission');
    await fill(page, { 'Access token': backend.writeToken });
    await savePreset(page);
    await addPreset(page, 'Cloud Bucket', { Name: 'Archive', Bucket: 'archive' });

    await press(page, 'Select dictations');
    for (const { name } of TWO) await rowOf(page, name).getByRole('checkbox').click();
    await press(page, 'Send');
    await press(page, 'Send to Office');
    for (const { name } of TWO) await expect(rowOf(page, name)).toContainText('Sent');
    expect(Object.keys(await backend.files()).sort()).toEqual(['Letter.m4a', 'Memo.m4a']);

    await press(page, 'Actions for Memo');
    await press(page, 'Send…');
    await press(page, 'Archive');
    await expect(jobs(page)).toContainText('Saved on this device');
    await press(page, 'Done');
    await expect(rowOf(page, 'Memo')).toContainText('Saved on this device');
  } finally {
    await backend.stop();
  }
});

test('two presets take a tap each at once, and deleting a dictation can stop its delivery', async ({ app, page }) => {
  const backend = await startBucketBackend();
  try {
    await openOffice(app, TWO);
    await addPreset(page, 'Cloud Bucket', {
      Address: backend.url,
      Bucket: 'office',
      'Access token': backend.writeToken,
    });
    await addPreset(page, 'Cloud Bucket', { Name: 'Archive', Bucket: 'archive' });
    await app.context.setOffline(true);
    await swipeSend(page, 'Letter');
    await press(page, 'Actions for Letter');
    await press(page, 'Delete');
    await page.getByRole('switch', { name: 'Send anyway' }).click();
    await press(page, 'Delete for good');

    await press(page, 'Actions for Memo');
    await press(page, 'Send…');
    await expect(button(page, 'Archive')).toBeVisible();
    await button(page, 'Office')
      .or(button(page, 'Archive'))
      .evaluateAll((keys) => [...keys, ...keys].forEach((key: HTMLElement) => key.click()));
    await expect(button(page, 'Archive')).toContainText('Saved on this device');
    await expect(button(page, 'Office')).toContainText('Waiting for a network');
    await expect(jobs(page)).toHaveCount(2);
    await app.context.setOffline(false);
    await expect(button(page, 'Office')).toContainText('Sent');
    expect(Object.keys(await backend.files())).toEqual(['Memo.m4a']);
  } finally {
    await backend.stop();
  }
});

test('without a preset a swipe explains itself, and a mail is never called sent', async ({ app, page }) => {
  // The link would start the machine's own mail program.
  await page.addInitScript(() => {
    const { click } = HTMLElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      if (this.protocol === 'mailto:') document.documentElement.dataset.mail = decodeURIComponent(this.href);
      else click.call(this);
    };
  });
  await openOffice(app, [{ name: 'Letter', daysAgo: 0, failed: true }]);
  await openQueueFrom(page, 'Letter');
  await expect(shown(page, 'is no longer in the queue')).toBeVisible();
  await expect(button(page, 'Send again')).toBeVisible();
  await press(page, 'Back');
  await swipeSend(page, 'Letter');
  await expect(shown(page, 'Send with one tap')).toBeVisible();
  await press(page, 'Add a preset');
  await choose(page, 'Destination', 'E-mail');
  await fill(page, { Name: 'Office', Recipients: 'anna@example.org; ben@example.org', Subject: 'Dictation {name}' });
  await expect(button(page, 'Test connection')).toHaveCount(0);
  await press(page, 'Save');
  expect((await app.download(() => press(page, 'Send to Office'))).name).toBe('Letter.m4a');
  const mail = 'mailto:anna@example.org,ben@example.org?subject=Dictation Letter';
  await expect(page.locator('html')).toHaveAttribute('data-mail', mail);
  await press(page, 'Done');
  await expect(rowOf(page, 'Letter')).toContainText('Handed to the mail app');
  await openQueueFrom(page, 'Letter');
  await expect(jobs(page)).toContainText(/Handed to the mail app.*attach it to the mail/);
});

test('a second preset is set up, made the default and sent with by keyboard alone', async ({ app, page }) => {
  async function type(name, text) {
    await tabTo(field(page, name), 'End');
    await page.keyboard.type(text);
  }
  await openOffice(app, TWO.slice(0, 1));
  await addPreset(page, 'E-mail', { Recipients: 'anna@example.org' });
  for (const name of ['Settings', 'Delivery presets', 'Add a preset']) await tabTo(button(page, name));
  await type('Name', 'Archive');
  await tabTo(button(page, 'Destination'));
  await tabTo(page.getByRole('radio', { name: 'Cloud Bucket' }), 'Space');
  await type('Bucket', 'archive');
  await tabTo(page.getByRole('switch', { name: 'Default preset' }), 'Space');
  await tabTo(button(page, 'Save'));
  await expect(button(page, 'Archive')).toContainText('Default');
  await expect(button(page, 'Office')).not.toContainText('Default');
  for (const name of ['Back', 'Back', 'Actions for Letter', 'Send to Archive']) await tabTo(button(page, name));
  await expect(rowOf(page, 'Letter')).toContainText('Saved on this device');
});

test('Share… hands a dictation to the share sheet in the chosen format', async ({ app, page }) => {
  await fakeShareSheet(page);
  await openOffice(app, TWO.slice(0, 1));
  await swipeSend(page, 'Letter');
  await press(page, 'Share…');
  await expectAccessible(page);
  expect((await app.download(() => press(page, 'WAVE'))).name).toBe('shared audio wav Letter.wav');
  await expect(rowOf(page, 'Letter')).toBeVisible();
});

test.describe(() => {
  test.use({ contextOptions: { ignoreHTTPSErrors: true } });

  test('WebDAV takes a dictation over HTTPS', async ({ app, page }) => {
    const dav = await startApacheDav({ allowOrigin: new URL(app.url).origin });
    try {
      await openOffice(app, TWO.slice(0, 1));
      const login = { 'User name': dav.username, Password: dav.password };
      await startPreset(page, 'WebDAV', { Address: `https://127.0.0.1:${dav.port}/dav`, ...login, Folder: 'in' });
      await expect(shown(page, 'CORS')).toBeVisible();
      await expectTestToSay(page, 'The connection works');
      await savePreset(page);
      await swipeSend(page, 'Letter');
      await expect(rowOf(page, 'Letter')).toContainText('Sent');
      expect(Object.keys(await dav.files('in'))).toEqual(['Letter.m4a']);
    } finally {
      await dav.stop();
    }
  });
});
