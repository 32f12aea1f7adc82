import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { typedFields } from '@/core/delivery/presets/preset';
import { Device, PLAIN, scratchFolder } from '../support/device';
import { startHeadless } from '../support/headless';
import { Link } from '../support/link';
import { formWith, MINUTE, openSender } from '../support/sending';
import { filesIn, range, stamped } from '../support/stamps';
import { cloudAppsAt, OFFICES } from './offices';

const AWKWARD_NAMES = {
  'Müller ./. Öz: "eilt"?': "Müller - Öz 'eilt'",
  CON: 'CON_',
  '..': '_',
  'Ends in a dot.': 'Ends in a dot',
  'Diktat 🎙️ für\nZoë': 'Diktat für Zoë',
  ['語'.repeat(120)]: '語'.repeat(60),
};

const everythingIn = (folder) =>
  Buffer.concat(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(path.join(entry.parentPath, entry.name))),
  );

describe.each(Object.entries(OFFICES))('%s', (targetType, start) => {
  let office;
  beforeAll(async () => void (office = await start()));
  afterAll(() => office?.server.stop());

  /** A folder of its own, reached through a link whose answers `reply` can hold up. */
  async function connect(reply = undefined) {
    const [link, front, folder] = [new Link(), new Link(), randomUUID()];
    onTestFinished(() => Promise.all([link.close(), front.close()]));
    const port = await (office.forward?.(link) ?? link.forward(office.server.port));
    const { config, origin } = office.at(await front.forward(port, { reply }));
    return { link, origin, config: { ...config, folder }, files: () => office.server.files(folder) };
  }

  async function setUp(draft = {}, secret = office.secret) {
    const { config, origin, ...rest } = await connect();
    const device = await openSender({ cloudApps: cloudAppsAt(origin) });
    const { refreshToken, ...typed } = secret;
    const form = formWith(device, { targetType, ...typedFields(config), ...typed, ...draft });
    if (refreshToken) await form.useRefreshToken(refreshToken);
    return { ...rest, device, form };
  }

  test('a WAVE file and its job sheet arrive once the network is back, and no secret is on the disk', async () => {
    const { device, form, files } = await setUp({ format: 'wav', jobSheet: 'en' });
    const letter = await device.letter('Letter', 43);
    device.network.switch(false);
    const { id, status } = await device.send(letter, await form.save());
    expect([status, await files()]).toEqual(['pending', {}]);
    device.network.switch(true);
    await device.settle();

    const arrived = await files();
    expect([device.job(id).outcome, Object.keys(arrived).sort()]).toEqual(['sent', ['Letter.txt', 'Letter.wav']]);
    const received = path.join(scratchFolder(), 'received.wav');
    writeFileSync(received, arrived['Letter.wav']);
    const entries = ['-show_entries', 'stream=codec_name,duration_ts', '-of', 'csv=p=0'];
    expect(execFileSync('ffprobe', ['-v', 'error', ...entries, received]).toString()).toBe(`pcm_s16le,${43 * 1024}\n`);
    expect(everythingIn(device.folder).includes(Object.values(office.secret)[0])).toBe(false);
  });

  test('each awkward name gives one file in the chosen folder, under a name that Windows takes', async () => {
    const { device, form, files } = await setUp();
    const preset = await form.save();
    for (const name of Object.keys(AWKWARD_NAMES)) await device.send(await device.letter(name, 1), preset);
    expect(Object.keys(await files()).sort()).toEqual(
      Object.values(AWKWARD_NAMES)
        .map((stem) => `${stem}.m4a`)
        .sort(),
    );
  });

  test('Test connection tells success, a wrong secret and no answer apart, and queues nothing', async () => {
    const { device, form, files, link } = await setUp();
    const leftBehind = targetType === 'bucket' ? 'connection-test.txt' : null;
    expect(await form.test()).toEqual({ ok: true, leftBehind });
    expect(Object.keys(await files())).toEqual(leftBehind ? [leftBehind] : []);
    await link.close();
    expect(await form.test()).toMatchObject({ ok: false, code: 'unreachable' });

    const wrong = await setUp({}, { [Object.keys(office.secret)[0]]: 'wrong-secret' });
    const refused = await wrong.form.test();
    expect(refused).toMatchObject({ ok: false, code: 'sign-in-needed' });
    expect(JSON.stringify(refused)).not.toContain('wrong-secret');
    expect([device.engine.deliveries.state.getState().jobs, filesIn(device.folder, 'exports')]).toEqual([[], []]);
  });

  test('a link that drops, with a restart and a rename in between, gives exactly one whole file', async () => {
    const { device, form, files, link } = await setUp({ format: 'wav' });
    const letter = await device.letter('Letter', 200);
    const expected = readFileSync(await device.export(letter, 'wav'));
    link.restore({ bytes: expected.length / 2 });
    const { id, attempts } = await device.send(letter, await form.save());
    expect([attempts, (await files())['Letter.wav']]).toEqual([1, undefined]);
    await device.engine.dictations.rename(letter.dictationId, 'Other');
    await device.restart();
    link.restore();
    await device.wait(MINUTE);
    const arrived = await files();
    expect([device.job(id).status, Object.keys(arrived)]).toEqual(['done', ['Letter.wav']]);
    expect(expected.equals(arrived['Letter.wav'])).toBe(true);
  });

  test('half an upload is not finished with other bytes after a cancel and a new mark', async () => {
    const { device, form, files, link } = await setUp({ format: 'wav' });
    const letter = await device.letter('Letter', 200);
    const preset = await form.save();
    link.restore({ bytes: 200_000 });
    const { id } = await device.send(letter, preset);
    await device.engine.deliveries.cancel(id);
    await device.settle();
    await letter.marks.add('New paragraph');
    link.restore({ bytes: 200_000 });
    await device.engine.deliveries.retry([id]);
    await device.settle();
    expect((await files())['Letter.wav']).toBeUndefined();
    link.restore();
    await device.wait(MINUTE);
    expect(readFileSync(await device.export(letter, 'wav')).equals((await files())['Letter.wav'])).toBe(true);
  });

  test('a cancelled upload is removed from the server once it can be reached, also of a deleted dictation', async () => {
    const { device, form, files, link } = await setUp({ format: 'wav' });
    const letter = await device.letter('Letter', 200);
    link.restore({ bytes: 200_000 });
    const { id } = await device.send(letter, await form.save());
    await device.engine.deliveries.cancel(id);
    await device.engine.dictations.deleteForGood([letter.dictationId]);
    await device.settle();
    link.restore();
    await device.restart();
    await device.settle();
    expect([await files(), device.job(id), device.notices]).toEqual([{}, undefined, []]);
  });

  const moments = ['sftp', 'ftp', 'webdav'].includes(targetType) ? ['last byte', 'final name'] : ['last byte'];

  test.each(moments)('a SIGKILL once the server has the %s gives exactly one whole file', async (moment) => {
    const device = await Device.open({ settings: PLAIN });
    const letter = await device.dictate('Letter', stamped(range(100, 100)));
    const expected = readFileSync(await device.export(letter, 'wav'));
    await device.close();

    // The answer that would tell the app is held back until the app is dead.
    let isKilled = false;
    const { config, origin, files } = await connect(async (answer) => {
      const whole = Object.entries(await files()).filter(([, bytes]) => expected.equals(bytes));
      isKilled ||= whole.some(([name]) => moment === 'last byte' || name === 'Letter.wav');
      if (isKilled) await app.kill();
      return answer;
    });
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv(`EXPO_PUBLIC_${targetType.toUpperCase()}_ORIGIN`, origin);
    vi.stubEnv('NODE_EXTRA_CA_CERTS', office.certificateFile);
    const app = startHeadless(device.folder);
    onTestFinished(() => app.kill());
    await app.send({ do: 'open', name: 'Letter' });
    const { refreshToken: token, ...secret } = office.secret;
    const sending = app.send({
      do: 'send',
      preset: { targetType, format: 'wav', config },
      secret: { token, ...secret },
    });
    expect(await sending.catch(() => isKilled)).toBe(true);

    const secrets = { read: async () => JSON.stringify(office.secret), write: async () => {} };
    device.adapt = (platform) => ({ ...platform, secrets, cloudApps: cloudAppsAt(origin) });
    await device.launch();
    expect(device.engine.library.get(letter.dictationId).deliveryStatus).toBe('queued');
    await device.engine.deliveries.runDue();
    expect(device.engine.library.get(letter.dictationId).deliveryStatus).toBe('sent');
    const arrived = await files();
    expect([Object.keys(arrived), filesIn(device.folder, 'outbox')]).toEqual([['Letter.wav'], []]);
    expect(expected.equals(arrived['Letter.wav'])).toBe(true);
  });
});
