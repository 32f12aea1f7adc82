import type { Page } from '@playwright/test';
import { answer, CLIENT_ID, type CloudProvider } from '../support/servers/cloud-provider';
import { startDropbox } from '../support/servers/dropbox';
import { startGraph } from '../support/servers/graph';
import { expectAccessible } from './support/accessibility';
import { expectTestToSay, foundOnDisk, rowOf, savePreset, shown, startPreset, swipeSend } from './support/delivery';
import { test as base, expect } from './support/fixtures';
import { type OFFICE, openOffice } from './support/office';
import { startProviderProxy } from './support/provider-proxy';
import { button, press } from './support/screens';

const PROVIDERS = [
  { name: 'Dropbox', start: startDropbox, hosts: ['www.dropbox.com', 'api.dropboxapi.com', 'content.dropboxapi.com'] },
  { name: 'OneDrive', start: startGraph, hosts: ['login.microsoftonline.com', 'graph.microsoft.com'] },
];

async function answerPopUp(page: Page, choice: 'Allow' | 'Deny') {
  const [popUp] = await Promise.all([page.waitForEvent('popup'), press(page, 'Sign in')]);
  await Promise.all([
    popUp.waitForEvent('close'),
    popUp.getByText(choice).evaluate((link: HTMLElement) => link.click()),
  ]);
}

for (const { name, start, hosts } of PROVIDERS) {
  const test = base.extend<{ provider: CloudProvider }>({
    // eslint-disable-next-line no-empty-pattern
    async provider({}, use) {
      const provider = await start();
      await use(provider);
      await provider.stop();
    },
    async contextOptions({ provider }, use) {
      const proxy = await startProviderProxy(hosts, provider);
      await use({ proxy: { server: proxy.url, bypass: 'localhost,127.0.0.1' }, ignoreHTTPSErrors: true });
      await proxy.stop();
    },
  });

  test(`${name} signs in through its pop-up, delivers after a restart, and signs out`, async ({ app, provider }) => {
    let { page } = app;
    await openOffice(app, [{ name: 'Letter', daysAgo: 0 }] as typeof OFFICE);
    // It must not answer the provider's way back with a second app.
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await startPreset(page, name, { 'Client ID': CLIENT_ID, Folder: 'Diktate' });
    await expect(shown(page, `${app.url}oauth.html`)).toBeVisible();
    await answerPopUp(page, 'Deny');
    await expectTestToSay(page, 'Sign-in needed');
    provider.before(/token/, () => answer(400, { error: 'invalid_client' }));
    await answerPopUp(page, 'Allow');
    await expect(shown(page, 'The sign-in did not work')).toBeVisible();
    await answerPopUp(page, 'Allow');
    await expect(shown(page, 'The sign-in did not work')).toBeHidden();
    await expect(button(page, 'Sign out')).toBeVisible();
    await expectTestToSay(page, 'The connection works');
    if (name === 'Dropbox') await expectAccessible(page);
    await savePreset(page);
    const tokens = [...provider['refreshTokens'].keys(), ...provider['accessTokens'].keys()];
    expect(await foundOnDisk(app, [CLIENT_ID, ...tokens])).toEqual([CLIENT_ID]);

    page = await app.restart();
    await swipeSend(page, 'Letter');
    await expect(rowOf(page, 'Letter')).toContainText('Sent');
    expect(Object.keys(await provider.files('Diktate'))).toEqual(['Letter.m4a']);

    await page.goto('/presets');
    await press(page, 'Office');
    provider.freeBytes = 0;
    await expectTestToSay(page, 'No space left');
    await press(page, 'Sign out');
    await expect(button(page, 'Sign in')).toBeVisible();
    await press(page, 'Back');
    await expect(button(page, 'Office')).toContainText('Sign-in needed');
  });
}
