import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { ffmpeg } from '../sound/material';
import { audioFile } from '../transfer/material';
import { expectSound } from '../transfer/same-sound';
import { expectAccessible } from './support/accessibility';
import { App } from './support/app';
import { expect, test } from './support/fixtures';
import { button, press, rows, totalTime } from './support/screens';

function folder() {
  mkdirSync(test.info().outputDir, { recursive: true });
  return test.info().outputDir;
}

function written(name: string, content: string | Buffer) {
  writeFileSync(`${folder()}/${name}`, content);
  return `${folder()}/${name}`;
}

const sheet = (page: Page) => page.getByRole('dialog');
const importFile = (app: App, file: string) => app.pick(file, () => press(app.page, 'Import audio'));
const restoreFile = (app: App, file: string) => app.pick(file, () => press(app.page, 'Restore a backup'));

const storedTakes = (page: Page) =>
  page.evaluate(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    return (await Array.fromAsync((await files.getDirectoryHandle('takes')).keys())).length;
  });

/** As the desktop does it, with real files. */
async function dragOver(page: Page, files: string[]) {
  const session = await page.context().newCDPSession(page);
  const send = (type) =>
    session.send('Input.dispatchDragEvent', {
      type,
      x: 150,
      y: 200,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  await send('dragEnter');
  await send('dragOver');
  return { drop: () => send('drop') };
}

test('a picked file opens as a dictation, and dropped files come in or are refused by name', async ({ app, page }) => {
  await page.goto('/');
  await importFile(app, audioFile(folder(), 'Müller.wav', 2, '-c:a adpcm_ima_wav -ar 16000'));
  await expect(page.getByRole('button', { name: 'Müller, Rename' })).toBeVisible();
  await expect(totalTime(page)).toHaveText('0:02');

  const files = [
    audioFile(folder(), 'a.opus', 3, '-ar 48000'),
    audioFile(folder(), 'b.m4a', 1, '-c:a alac'),
    written('c.pdf', '%PDF-1.7'),
  ];
  const { drop } = await dragOver(page, files);
  await expect(sheet(page)).toContainText('Drop to import');
  await expectAccessible(page);
  await drop();
  await expect(sheet(page).getByRole('alert')).toHaveText([
    /b\.m4a.*MPEG-4 \(ALAC\) cannot be read/,
    /c\.pdf.*PDF cannot be read/,
  ]);
  await expectAccessible(page);
  await press(page, 'Close');
  await press(page, 'Back');
  await expect(rows(page).filter({ hasText: /^(a0:03|Müller0:02)/ })).toHaveCount(2);
  expect(await storedTakes(page)).toBe(2);
});

test('a long import shows its progress, and neither Cancel nor a kill leaves anything', async ({ app }) => {
  const header = readFileSync(audioFile(folder(), 'a.wav', 0.01, '-bitexact -ar 8000')).subarray(0, 40);
  const long = written('long.wav', header);
  truncateSync(long, 100e6);
  for (const end of [() => press(app.page, 'Cancel'), () => app.kill().then(() => app.restart())]) {
    await app.page.goto('/');
    await importFile(app, long);
    await expect(app.page.getByRole('progressbar', { name: 'Importing' })).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await end();
    await expect(sheet(app.page)).toBeHidden();
    await expect(app.page.getByText('No dictations yet')).toBeVisible();
    expect(await storedTakes(app.page)).toBe(0);
  }
});

test("a backup moves to another browser, with what Chromium's decoders made of long files", async ({
  app,
  page,
  server,
}) => {
  const sources = [
    audioFile(folder(), 'a.mp3', 44, '-ar 48000 -ac 1 -b:a 32k -compression_level 9'),
    audioFile(folder(), 'b.m4a', 44, '-ar 16000 -ac 1 -aac_coder fast'),
  ];
  await page.goto('/');
  await expect(button(page, 'Import audio')).toBeVisible();
  await (await dragOver(page, sources)).drop();
  await expect(page.getByText('Imported: 2')).toBeVisible({ timeout: 60_000 });
  await press(page, 'Settings');
  const backup = await app.download(() => press(page, 'Save a backup'));
  expect(backup.name).toMatch(/^Dictation backup \d{4}-\d\d-\d\d \d\d-\d\d\.zip$/);
  await expect(sheet(page)).toContainText('It holds 2 dictations.');
  await expectAccessible(page);
  await press(page, 'Done');
  await restoreFile(app, backup.path);
  await expect(sheet(page)).toContainText('2 dictations were here already.');

  execFileSync('unzip', ['-q', backup.path, '-d', folder()]);
  const { takes, versions, dictations } = JSON.parse(readFileSync(`${folder()}/library/1.json`, 'utf8'));
  for (const source of sources) {
    const { id } = dictations.find(({ name }) => basename(source).startsWith(name));
    const [{ takeId }] = versions.find(({ dictationId }) => dictationId === id).added;
    const take = `${folder()}/${takes.find((it) => it.id === takeId).path}`;
    expectSound(ffmpeg(['-f', 'aac', '-i', take]).subarray(1024), source, { floorDb: -30, paddingFrames: 2 });
  }

  const other = new App(server.url, { locale: 'en-GB', viewport: page.viewportSize() });
  try {
    await (await other.launch()).goto('/');
    await press(other.page, 'Settings');
    await restoreFile(other, written('cut.zip', readFileSync(backup.path).subarray(0, 9000)));
    await expect(sheet(other.page)).toContainText('This backup is damaged or incomplete');
    await press(other.page, 'Done');
    await restoreFile(other, backup.path);
    await expect(sheet(other.page)).toContainText('2 dictations were added.');
    await other.restart();
    await expect(rows(other.page).filter({ hasText: /^[ab]0:44/ })).toHaveCount(2);
    expect(other.errors).toEqual([]);
  } finally {
    await other.dispose();
  }
});
