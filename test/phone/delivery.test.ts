import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startBucketBackend } from '../support/servers/bucket-backend';
import { CLIENT_ID } from '../support/servers/cloud-provider';
import { startDropbox } from '../support/servers/dropbox';
import { startGraph } from '../support/servers/graph';
import { startOpenSsh } from '../support/servers/openssh';
import { startVsftpd } from '../support/servers/vsftpd';
import { PLATFORMS, type Os } from './device/bundle';
import { openPhone, type Phone } from './device/phone';
import { eventually } from './device/screen';
import { fillInPreset, loginOf, prepareToSend, showsStatus, stallingWayTo, swipeSend } from './device/sending';

let openSsh, vsftpd;
beforeAll(async () => void ([openSsh, vsftpd] = await Promise.all([startOpenSsh(), startVsftpd()])));
afterAll(() => Promise.all([openSsh.stop(), vsftpd.stop()]));

/** A phone that is ready to send to a folder of its own on the SFTP server. */
async function phoneWithSftp(os: Os, changes: Record<string, string> = {}, format?: string) {
  const phone = await openPhone(os);
  const folder = crypto.randomUUID();
  await prepareToSend(phone, 'SFTP', { ...loginOf(openSsh), Folder: folder, ...changes }, format);
  const arrived = () => eventually(async () => Object.keys(await openSsh.files(folder)));
  return { phone, arrived, files: () => openSsh.files(folder) };
}

/** An upload that is stuck halfway as the user locks the phone. */
async function stalledUpload(os: Os, prepare?: (phone: Phone) => void) {
  const way = await stallingWayTo(openSsh);
  const sending = await phoneWithSftp(os, { Port: String(way.port) }, 'WAVE');
  prepare?.(sending.phone);
  await swipeSend(sending.phone);
  await eventually(() => way.isStalled).toBe(true);
  expect(sending.phone.awakeTags.size).toBe(1);
  await sending.phone.leave();
  return { ...sending, way };
}

const ONE_WAVE_FILE = [expect.stringMatching(/^Müller.*\.wav$/)];
const letsGo = (phone: Phone) => eventually(() => [...phone.app!.keptAliveBy]).toEqual([]);

describe.each(PLATFORMS)('on %s', (os) => {
  test('a swipe in airplane mode waits, and a valid WAVE file arrives over SFTP once the network is back', async () => {
    const { phone, files } = await phoneWithSftp(os, {}, 'WAVE');
    phone.setOnline(false);
    await swipeSend(phone);
    await phone.screen.press(/: Müller\. Open the delivery queue/);
    await phone.screen.sees('Waiting for a network');
    expect(await files()).toEqual({});
    phone.setOnline(true);
    await phone.screen.sees(/^Sent/m);

    const received = await files();
    expect(Object.keys(received)).toEqual(ONE_WAVE_FILE);
    const input = Object.values(received)[0];
    const probe = ['-v', 'error', '-show_entries', 'stream=codec_name,sample_rate:packet=duration', '-of', 'json', '-'];
    const { streams, packets } = JSON.parse(execFileSync('ffprobe', probe, { input }).toString());
    expect(streams).toMatchObject([{ codec_name: 'pcm_s16le', sample_rate: '44100' }]);
    expect(packets.reduce((sum, { duration }) => sum + duration, 0) / 44_100).toBeCloseTo(3, 1);

    await eventually(() => [phone.awakeTags.size, phone.fetchSchedule]).toEqual([0, null]);
    const databases = join(phone.documents, 'SQLite');
    for (const name of readdirSync(databases))
      expect(readFileSync(join(databases, name), 'utf8')).not.toContain(openSsh.password);
  });

  test('a wrong FTP password gives “Sign-in needed” and queues nothing, and the right one works', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    await fillInPreset(phone, 'FTP', { ...loginOf(vsftpd), Password: 'wrong' });
    await screen.press('Test connection');
    await screen.sees('Sign-in needed');
    await screen.fill('Password', vsftpd.password);
    await screen.press('Test connection');
    await screen.sees('The connection works');
    await screen.press('Save');
    await screen.find('button', 'Add a preset');
    await screen.press('Back');
    await screen.press('Delivery queue');
    await screen.sees('Nothing is waiting.');
  });

  test('an upload goes on after the phone is locked', async () => {
    const { phone, way, arrived } = await stalledUpload(os);
    await phone.pass(15);
    way.release();
    await arrived().toEqual(ONE_WAVE_FILE);
    await letsGo(phone);
    expect(phone.notifications).toEqual([]);
  });

  test('a stuck upload is given up in the background, and a wake-up delivers it once', async () => {
    const { phone, way, arrived } = await stalledUpload(os);
    // iOS's time runs out, and Android's watchdog fires.
    await phone.pass(70);
    await letsGo(phone);
    way.release();
    await phone.pass(15 * 60, undefined, 60);
    await phone.wakeUp();
    await arrived().toEqual(ONE_WAVE_FILE);
    await eventually(() => phone.fetchSchedule).toBeNull();
    await phone.open();
    await showsStatus(phone, 'Sent');
  });

  test('a delivery that fails for good while the app is away raises a notification that names no one', async () => {
    const { phone } = await phoneWithSftp(os, { Password: 'wrong' });
    phone.setOnline(false);
    await swipeSend(phone);
    await eventually(() => phone.fetchSchedule).not.toBeNull();
    await phone.leave();
    await phone.pass(60, undefined, 60);
    phone.setOnline(true);
    await phone.wakeUp();
    await eventually(() => phone.notifications).toMatchObject([{ title: 'A dictation was not sent' }]);
    expect(JSON.stringify(phone.notifications)).not.toMatch(/Müller|Office/);
    await letsGo(phone);
  });

  test('a waiting upload goes to the bucket’s backend when the app comes to the front', async () => {
    const backend = await startBucketBackend();
    onTestFinished(backend.stop);
    const phone = await openPhone(os);
    await prepareToSend(phone, 'Cloud Bucket', {
      Address: backend.url,
      Bucket: backend.bucket,
      'Access token': backend.writeToken,
    });
    phone.setOnline(false);
    await swipeSend(phone);
    await phone.leave();
    await phone.pass(60, undefined, 60);
    phone.setOnline(true);
    await phone.open();
    await showsStatus(phone, 'Sent');
    expect(Object.keys(await backend.files())).toEqual([expect.stringMatching(/^Müller.*\.m4a$/)]);
  });

  test.each([
    ['Dropbox', startDropbox],
    ['OneDrive', startGraph],
  ])('after a sign-in, a dictation goes to a stand-in for %s', async (name, start) => {
    const provider = await start();
    onTestFinished(provider.stop);
    const phone = await openPhone(os, (phone) => (phone.provider = provider.url));
    await prepareToSend(phone, name, { 'Client ID': CLIENT_ID, Folder: 'In' });
    await swipeSend(phone);
    await showsStatus(phone, 'Sent');
    expect(Object.keys(await provider.files('In'))).toEqual([expect.stringMatching(/^Müller.*\.m4a$/)]);
  });

  test('a mail counts as sent only where the system knows', async () => {
    const phone = await openPhone(os);
    await prepareToSend(phone, 'E-mail', { Recipients: 'office@example.org' });
    await swipeSend(phone);
    await showsStatus(phone, os === 'ios' ? 'Sent' : 'Handed to the mail app');
    expect(phone.mails).toMatchObject([
      { recipients: ['office@example.org'], attachments: [expect.stringMatching(/^Müller/)] },
    ]);
  });
});

test('Android wakes the closed app to deliver, and opening it then finds the same engine', async () => {
  const way = await stallingWayTo(openSsh);
  const { phone, arrived } = await phoneWithSftp('android', { Port: String(way.port) }, 'WAVE');
  phone.setOnline(false);
  await swipeSend(phone);
  await eventually(() => phone.fetchSchedule).not.toBeNull();
  phone.kill();
  phone.setOnline(true);
  await phone.wakeUp();
  await eventually(() => way.isStalled).toBe(true);
  expect(phone.screen.views).toEqual([]);

  await phone.open();
  way.release();
  await showsStatus(phone, 'Sent');
  await arrived().toEqual(ONE_WAVE_FILE);
  expect(phone.app!.openedDatabases).toBe(1);
});

test('after Android has silently refused the service, the app asks for it again', async () => {
  const { phone, way, arrived } = await stalledUpload('android', (phone) => (phone.refusesServiceLate = true));
  await phone.pass(15);
  phone.refusesServiceLate = false;
  await phone.open();
  await eventually(() => [...phone.app!.keptAliveBy]).toEqual(['task']);
  await phone.leave();
  await phone.pass(10);
  way.release();
  await arrived().toEqual(ONE_WAVE_FILE);
  await letsGo(phone);
});

test('without a mail account the app says so and offers the share sheet', async () => {
  const phone = await openPhone('ios', (phone) => (phone.hasMailAccount = false));
  await prepareToSend(phone, 'E-mail', { Recipients: 'office@example.org' });
  await swipeSend(phone);
  await phone.screen.sees('No mail account');
  await phone.screen.press('Share instead');
  await eventually(() => phone.shared).toMatchObject([{ name: expect.stringMatching(/^Müller.*\.m4a$/) }]);
  expect(phone.mails).toEqual([]);
});

test('iOS puts a dictation into iCloud Drive without a network', async () => {
  const phone = await openPhone('ios', (phone) => (phone.online = false));
  await prepareToSend(phone, 'iCloud Drive', {});
  await swipeSend(phone);
  await showsStatus(phone, 'Sent');
  expect(readdirSync(phone.iCloud, { recursive: true })).toContainEqual(expect.stringMatching(/Müller.*\.m4a$/));
});
