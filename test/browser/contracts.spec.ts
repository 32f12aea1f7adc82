import type { Download, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { contracts as allContracts } from '@/core/ports/contracts';
import { startOffice } from '../contracts/office';
import { checksBut } from '../contracts/ports';
import { md5Of } from '../contracts/received-files';
import { openAdapters } from './support/adapters';
import { expect, test } from './support/fixtures';

test("the browser's adapters keep the contracts of “Check this device”", async ({ page }) => {
  await openAdapters(page);
  for (const [port, contract] of Object.entries(allContracts)) {
    for (const name of Object.keys(contract)) {
      await test.step(`${port} ${name}`, () =>
        page.evaluate(([port, name]) => contracts[port][name](ports), [port, name]));
    }
  }
});

/** Chromium has no mail app here, so the link is noted instead. */
function noteMailLinks() {
  const { click } = HTMLElement.prototype;
  HTMLAnchorElement.prototype.click = function () {
    if (this.protocol === 'mailto:') globalThis.mailLink = this.href;
    else click.call(this);
  };
}

async function allowAndClose(popUp: Page) {
  await popUp.getByText('Allow').click();
  await popUp.waitForURL(/oauth\.html\?/);
  await popUp.close();
}

async function userOf(page: Page) {
  const downloads: Download[] = [];
  let choice: { name: string; mimeType: string; buffer: Buffer } | null = null;
  page.on('download', (download) => downloads.push(download));
  page.on('filechooser', (chooser) => (choice ? chooser.setFiles(choice) : chooser.element().dispatchEvent('cancel')));
  // The app may close the window at any step.
  page.on('popup', (popUp) => allowAndClose(popUp).catch(() => {}));
  await page.addInitScript(noteMailLinks);
  await page.clock.install();
  const checksumOf = async (file: Download) => [file.suggestedFilename(), md5Of(readFileSync(await file.path()))];
  return {
    waits: (seconds) => page.clock.fastForward(seconds * 1000),
    setsOnline: (online) => page.context().setOffline(!online),
    choosesFile: (name, text) => void (choice = { name, mimeType: 'audio/mp4', buffer: Buffer.from(text) }),
    choosesPlace() {},
    cancels: () => void (choice = null),
    receivedFiles: async () => Object.fromEntries(await Promise.all(downloads.map(checksumOf))),
    async lastMail() {
      const { pathname, searchParams } = new URL(await page.evaluate(() => mailLink));
      return { recipients: pathname.split(',').map(decodeURIComponent), subject: searchParams.get('subject') };
    },
  };
}

const ABSENT = ['iCloud', 'mail names a missing account', 'shell says that saving was', 'signIn without a window'];

test("the browser's adapters keep the contracts that need a server or a user", async ({ page }) => {
  const office = await startOffice();
  try {
    const stage = { ...office, ...(await userOf(page)) };
    await page.exposeFunction('onStage', (name, ...parameters) => stage[name](...parameters));
    await openAdapters(page);
    for (const name of checksBut(...ABSENT)) {
      const outcome = await test.step(name, () =>
        page.evaluate((name) => {
          const stage = new Proxy({}, { get: (_, step) => onStage.bind(null, step) });
          return stagedChecks[name](ports, stage).then(() => 'kept', String);
        }, name),
      );
      expect.soft(outcome, name).toBe('kept');
    }
  } finally {
    await office.stop();
  }
});
