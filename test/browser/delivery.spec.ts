import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeKey } from '../sockets/keys';
import { Link } from '../support/link';
import { type OpenSsh, startOpenSsh } from '../support/servers/openssh';
import { startVsftpd } from '../support/servers/vsftpd';
import { expectAccessible } from './support/accessibility';
import {
  addPreset,
  choose,
  expectTestToSay,
  field,
  fill,
  foundOnDisk,
  jobs,
  loginFor,
  openQueueFrom,
  rowOf,
  savePreset,
  shown,
  startPreset,
  swipeSend,
} from './support/delivery';
import { test as base, expect } from './support/fixtures';
import { OFFICE, openOffice } from './support/office';
import { button, press, record } from './support/screens';

const [URGENT] = OFFICE;
const LETTER = { name: 'Letter', daysAgo: 0 } as typeof URGENT;

const test = base.extend<{ ssh: OpenSsh }>({
  // eslint-disable-next-line no-empty-pattern
  async ssh({}, use) {
    const ssh = await startOpenSsh();
    await use(ssh);
    await ssh.stop();
  },
});

/** A headless browser has no screen to keep on. */
function noteWakeLocks() {
  navigator.wakeLock.request = async () => {
    const { dataset } = document.documentElement;
    const lock = {
      released: false,
      async release() {
        lock.released = true;
        dataset.wakeLock = 'released';
      },
    };
    dataset.wakeLock = 'held';
    return lock as WakeLockSentinel;
  };
}

test('a swipe in airplane mode waits, and goes out with the screen awake once online', async ({ app, page, ssh }) => {
  const gate = { open() {} };
  const opened = new Promise<void>((resolve) => (gate.open = resolve));
  const link = new Link();
  const port = await link.forward(ssh.port, { reply: (chunk) => opened.then(() => chunk) });
  await page.addInitScript(noteWakeLocks);
  await openOffice(app, [LETTER]);
  await addPreset(page, 'SFTP', { ...loginFor({ ...ssh, port }), Folder: 'in' });

  // Restoring the office kept the screen on too.
  await page.evaluate(() => delete document.documentElement.dataset.wakeLock);
  await app.context.setOffline(true);
  await swipeSend(page, 'Letter');
  await expect(rowOf(page, 'Letter')).toContainText('Waiting for a network');
  await openQueueFrom(page, 'Letter');
  await expect(jobs(page)).toContainText('Waiting for a network');
  await expect(page.locator('html')).not.toHaveAttribute('data-wake-lock');
  await expectAccessible(page);

  await app.context.setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Sending' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-wake-lock', 'held');
  gate.open();
  await expect(jobs(page)).toContainText('Sent');
  await expect(page.locator('html')).toHaveAttribute('data-wake-lock', 'released');
  expect(Object.keys(await ssh.files('in'))).toEqual(['Letter.m4a']);
  await link.close();

  await press(page, 'Back');
  await expect(rowOf(page, 'Letter')).toContainText('Sent');
  await rowOf(page, 'Letter').getByRole('button').first().click();
  await expect(page.getByTestId('delivery-line')).toHaveText('Sent');
  await record(page, 3);
  await expect(page.getByTestId('delivery-line')).toHaveText('Changed after it was sent');
  await press(page, 'Back');
  await expect(rowOf(page, 'Letter')).toContainText('Changed after it was sent');
  await expectAccessible(page);
  expect(await foundOnDisk(app, ['"targetType":"sftp"', ssh.password])).toEqual(['"targetType":"sftp"']);
});

test('the Send Sheet delivers WAVE by key, named from the job details, with a job sheet', async ({
  app,
  page,
  ssh,
}) => {
  const key = makeKey('ed25519', 'open sesame');
  await ssh.authorize(key.publicKey);
  const keyFile = join(ssh.root, 'id_ed25519');
  await writeFile(keyFile, key.text);
  await writeFile(`${keyFile}.pub`, key.publicKey);
  await openOffice(app, [URGENT]);
  await rowOf(page, URGENT.name).getByRole('button').first().click();
  await press(page, 'Send');
  await press(page, 'Add a preset');

  await fill(page, { Name: 'Typing pool', Server: ` SFTP://${ssh.username}@${ssh.host}:${ssh.port} `, Folder: 'a\\b' });
  await expect(field(page, 'Port')).toHaveValue(String(ssh.port));
  await app.pick(`${keyFile}.pub`, () => press(page, 'Use a key file instead'));
  await expect(shown(page, 'This is the public key.')).toBeVisible();
  await app.pick(keyFile, () => press(page, 'Use a key file instead'));
  await fill(page, { Passphrase: 'wrong' });
  await press(page, 'Open the key');
  await expect(shown(page, 'This passphrase does not open the key.')).toBeVisible();
  await fill(page, { Passphrase: 'open sesame' });
  await press(page, 'Open the key');
  await expect(button(page, 'Remove Private key')).toBeVisible();
  await expectTestToSay(page, 'The connection works');
  await expect(shown(page, ssh.hostKey)).toBeVisible();

  await fill(page, { 'File name': 'U{author}-P{priority:1|0}-S{seconds}-' });
  await press(page, 'Insert Work type');
  await choose(page, 'Format', 'WAVE');
  await choose(page, 'Job sheet', 'In German');
  await expect(shown(page, 'Example: UAB-P1-S2-Pleading.wav')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await button(page, 'Send to Typing pool').click();
  await expect(jobs(page)).toContainText('Sent');
  await expectAccessible(page);

  const files = await ssh.files('a/b');
  expect(Object.keys(files).sort()).toEqual(['UAB-P1-S2-Pleading.txt', 'UAB-P1-S2-Pleading.wav']);
  expect(files['UAB-P1-S2-Pleading.txt'].toString()).toMatch(/Aktenzeichen.*12 O 345\/26/);
  const probe = ['-v', 'error', '-show_streams', '-of', 'json', join(ssh.root, 'a/b/UAB-P1-S2-Pleading.wav')];
  const [stream] = JSON.parse(execFileSync('ffprobe', probe, { encoding: 'utf8' })).streams;
  expect(stream).toMatchObject({ codec_name: 'pcm_s16le', sample_rate: '44100' });
  expect(Number(stream.duration)).toBeCloseTo(2, 1);
  expect(await foundOnDisk(app, ['Typing pool', 'open sesame', 'PRIVATE KEY-----\nb3Bl'])).toEqual(['Typing pool']);
});

test('a wrong FTP password needs a sign-in and queues nothing; Retry delivers once it is mended', async ({
  app,
  page,
}) => {
  const ftp = await startVsftpd();
  try {
    await openOffice(app, [LETTER]);
    await startPreset(page, 'FTP', { ...loginFor(ftp), Password: 'wrong' });
    await expect(shown(page, 'FTP is unencrypted')).toBeVisible();
    await expectTestToSay(page, 'Sign-in needed');
    await savePreset(page);
    await press(page, 'Settings');
    await press(page, 'Delivery queue');
    await expect(shown(page, 'Nothing is waiting.')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'Back');

    await press(page, 'Actions for Letter');
    await press(page, 'Send to Office');
    await expect(page.getByRole('alert')).toContainText('“Letter” was not sent');
    await page.reload();
    await press(page, 'Open the queue');
    await expect(jobs(page)).toContainText('Failed: Sign-in needed');
    await expectAccessible(page);

    await press(page, 'Edit preset');
    await writeFile(join(ftp.root, 'plain-file'), '');
    await fill(page, { Password: ftp.password, Folder: 'plain-file/in' });
    await expectTestToSay(page, 'No such folder');
    await fill(page, { Folder: 'in' });
    await expectTestToSay(page, 'The connection works');
    expect(readdirSync(join(ftp.root, 'in'))).toEqual([]);
    await press(page, 'Save');
    await press(page, 'Retry');
    await expect(jobs(page)).toContainText('Sent');
    expect(Object.keys(await ftp.files('in'))).toEqual(['Letter.m4a']);
  } finally {
    await ftp.stop();
  }
});

test('a server that is down is tried again later, and its new key stops the upload until it is accepted', async ({
  app,
  page,
}) => {
  const before = await startOpenSsh();
  try {
    await openOffice(app, [LETTER]);
    await startPreset(page, 'SFTP', loginFor(before));
    await expectTestToSay(page, 'The connection works');
  } finally {
    await before.stop();
  }
  await expectTestToSay(page, 'Not reachable');
  await savePreset(page);
  await swipeSend(page, 'Letter');
  await press(page, 'Show');
  await expect(jobs(page)).toContainText(/Waiting: Not reachable.*Attempt 2 of 5 follows at \d+:\d\d/);
  await press(page, 'Back');
  await expect(rowOf(page, 'Letter').getByText('Waiting', { exact: true })).toBeVisible();
  await openQueueFrom(page, 'Letter');
  await press(page, 'Cancel');
  await expect(jobs(page)).toContainText('Cancelled');

  const after = await startOpenSsh({ config: [`ListenAddress 127.0.0.1:${before.port}`] });
  try {
    await press(page, 'Retry');
    await expect(jobs(page)).toContainText('The server’s key has changed');
    expect(await after.files()).toEqual({});
    await press(page, 'Compare keys');
    await expect(page.getByRole('dialog')).toContainText(before.hostKey);
    await expect(page.getByRole('dialog')).toContainText(after.hostKey);
    await expectAccessible(page);
    await press(page, 'Accept the new key');
    await expect(jobs(page)).toContainText('Sent');
    expect(Object.keys(await after.files())).toEqual(['Letter.m4a']);
    await press(page, 'Clear finished');
    await expect(jobs(page)).toHaveCount(0);
  } finally {
    await after.stop();
  }
});

test('the editor’s test shows a changed key, and works once it is accepted', async ({ page }) => {
  const before = await startOpenSsh();
  try {
    await page.goto('/');
    await startPreset(page, 'SFTP', loginFor(before));
    await expectTestToSay(page, 'The connection works');
  } finally {
    await before.stop();
  }
  const after = await startOpenSsh({ config: [`ListenAddress 127.0.0.1:${before.port}`] });
  try {
    await expectTestToSay(page, 'The server’s key has changed');
    await press(page, 'Compare keys');
    await press(page, 'Cancel');
    await expect(shown(page, before.hostKey)).toBeVisible();
    await press(page, 'Compare keys');
    await press(page, 'Accept the new key');
    await expect(shown(page, 'The connection works')).toBeVisible();
    await expect(shown(page, after.hostKey)).toBeVisible();
  } finally {
    await after.stop();
  }
});

test('all that failed is retried at once, and an only copy is not cancelled unasked', async ({ app, page, ssh }) => {
  const names = ['Letter', 'Memo', 'Draft'];
  await openOffice(
    app,
    names.map((name) => ({ ...LETTER, name })),
  );
  await addPreset(page, 'SFTP', { ...loginFor(ssh), Password: 'wrong' });
  await app.context.setOffline(true);
  await press(page, 'Select dictations');
  await press(page, 'Select all');
  await press(page, 'Send');
  await press(page, 'Send to Office');
  await press(page, 'Actions for Draft');
  await press(page, 'Delete');
  await press(page, 'Delete for good');
  await expect(rowOf(page, 'Draft')).toBeHidden();

  await openQueueFrom(page, 'Letter');
  const draft = jobs(page).filter({ hasText: 'Draft' });
  await draft.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toContainText('Discard the only copy?');
  await expectAccessible(page);
  await press(page, 'Close');
  await expect(draft).toContainText('Waiting for a network');
  await draft.getByRole('button', { name: 'Cancel' }).click();
  await press(page, 'Discard for good');
  await expect(draft.filter({ hasText: 'Waiting' })).toBeHidden();

  await app.context.setOffline(false);
  await expect(jobs(page).filter({ hasText: 'Failed' })).toHaveCount(2);
  await button(page, 'Edit preset').first().click();
  await fill(page, { Password: ssh.password });
  await press(page, 'Save');
  await press(page, 'Retry all failed');
  await expect(jobs(page).filter({ hasText: /Sent/ })).toHaveCount(2);
  expect(Object.keys(await ssh.files()).sort()).toEqual(['Letter.m4a', 'Memo.m4a']);
});
