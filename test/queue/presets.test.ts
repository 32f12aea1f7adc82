import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DeliveryError } from '@/core/delivery/delivery-error';
import { AppError } from '@/core/errors';
import { allowing } from '../delivery/cloud-suite';
import { Faults } from '../faults/faulty-platform';
import { makeKey } from '../sockets/keys';
import { Device, scratchFolder } from '../support/device';
import { startHeadless } from '../support/headless';
import { eventually, formWith, LOCAL_BUCKET, openSender, savePreset } from '../support/sending';
import { startOpenSsh } from '../support/servers/openssh';
import { setUp } from './dropbox-office';

const OLD = { targetType: 'sftp', host: 'old.example.org', username: 'office', password: 'first secret' };
const stateOf = (form) => form.state.getState();

function keychain(items = new Map(), step = (work) => work()) {
  return {
    items,
    read: async (key) => items.get(key) ?? null,
    write: (key, secret) => step(async () => void items.set(key, secret)),
    remove: (key) => step(async () => void items.delete(key)),
  };
}

describe('secrets', () => {
  test.each([{ host: 'new.example.org' }, { port: '2222' }, { targetType: 'ftp', port: '22' }])(
    'the stored password does not follow the change %j',
    async (change) => {
      const logins = [];
      const device = await openSender({ fileServers: { target: (login) => void logins.push(login) } });
      const { id } = await savePreset(device, OLD);
      const form = formWith(device, change, id);
      expect(stateOf(form)).toMatchObject({ held: [], problems: { password: 'enter-again' } });
      expect([await form.test(), logins]).toMatchObject([{ ok: false, code: 'invalid-input' }, []]);
      await expect(form.save()).rejects.toMatchObject({ code: 'invalid-input' });
      form.set({ ...OLD, port: '', password: '' });
      expect([stateOf(form).held, stateOf(form).problems]).toEqual([['password'], {}]);
    },
  );

  test('other edits keep the secret, and replacing or deleting leaves nothing in the keychain', async () => {
    const secrets = keychain();
    const device = await openSender({ secrets });
    const { id } = await savePreset(device, OLD);
    const form = formWith(device, { host: 'OLD.example.org', folder: '..' }, id);
    expect([stateOf(form).held, stateOf(form).problems]).toEqual([['password'], { folder: 'invalid-folder' }]);
    form.set({ folder: 'in' });
    await form.save();
    expect([...secrets.items.values()]).toEqual(['{"password":"first secret"}']);
    secrets.read = () => Promise.reject(new AppError('storage-failed'));
    await savePreset(device, { password: 'second secret \r\n' }, id);
    expect([...secrets.items.values()]).toEqual(['{"password":"second secret "}']);
    await device.engine.presets.remove(id);
    expect(secrets.items.size).toBe(0);
  });

  test('no failed write and no crash pairs a password with the other host, or strands one', async () => {
    const change = { host: 'new.example.org', password: 'second secret' };
    for (const code of ['storage-failed', undefined]) {
      for (let at = 0, writes = Infinity; at < writes; at++) {
        const [folder, crashInto] = [scratchFolder(), scratchFolder()];
        const faults = new Faults(folder);
        let atCrash;
        const secrets = keychain(new Map(), (work) =>
          faults.write(() => {
            if (faults.writes > at) atCrash ??= new Map(secrets.items);
            return work();
          }),
        );
        const device = await Device.open({ folder, adapt: (platform) => ({ ...faults.adapt(platform), secrets }) });
        const { id } = await savePreset(device, OLD);
        atCrash = undefined;
        faults.arm({ at, code, crashInto });
        await savePreset(device, change, id).catch((error) => expect(error.code).toBe(code));
        if (faults.writes <= at) writes = at;
        faults.arm(null);
        await device.close();

        const crashed = !code && writes > at;
        const left = keychain(crashed ? (atCrash ?? secrets.items) : secrets.items);
        const adapt = (platform) => ({ ...platform, secrets: left });
        const { engine } = await Device.open({ folder: crashed ? crashInto : folder, adapt });
        const { config, secretRef } = engine.presets.get(id);
        const { password } = config.host === OLD.host ? OLD : change;
        expect([...left.items], `${code} at ${at}`).toEqual([[secretRef, JSON.stringify({ password })]]);
      }
    }
  });

  test.each([DeliveryError, AppError])("a password that a server quotes is not in the job's error", async (Kind) => {
    const upload = () => Promise.reject(new Kind('no-permission', `550 PASS ${OLD.password} refused`));
    const device = await openSender({ fileServers: { target: () => ({ upload }) } });
    const { lastError } = await device.send(await device.letter(), await savePreset(device, OLD));
    expect(lastError.detail).toBe('550 PASS … refused');
  });

  test('a backup holds no secret, and its presets come back asking for one', async () => {
    const [device, other] = [await openSender(), await openSender()];
    await savePreset(device, OLD);
    const [stored] = JSON.parse(JSON.stringify(device.engine.presets.portable()));
    expect(JSON.stringify(stored)).not.toMatch(/secret/i);
    const { presets } = other.engine;
    const broken = [null, { ...stored, id: 'a', targetType: 'fax' }, { ...stored, id: 'b', config: { host: 'a b' } }];
    expect([await presets.restore([...broken, stored]), await presets.restore([stored])]).toEqual([1, 0]);
    expect([presets.default.config.host, presets.needsLogin(presets.default)]).toEqual([OLD.host, true]);
    expect((await other.send(await other.letter(), presets.default)).lastError.code).toBe('sign-in-needed');
  });
});

test('the first preset is the default, and there is never more than one', async () => {
  const device = await openSender();
  const defaults = () => device.engine.presets.all.map(({ isDefault }) => isDefault);
  const first = await savePreset(device, LOCAL_BUCKET);
  await savePreset(device, LOCAL_BUCKET);
  expect(defaults()).toEqual([true, false]);
  await savePreset(device, { ...LOCAL_BUCKET, isDefault: true });
  expect(defaults()).toEqual([false, false, true]);
  const form = device.engine.presets.edit(first.id);
  form.set({ isDefault: true });
  await form.save();
  await device.restart();
  expect(defaults()).toEqual([true, false, false]);
});

test('the form names all that is missing at once, spreads a pasted address and previews the name', async () => {
  const device = await openSender();
  await device.letter('Müller: eilt');
  const form = device.engine.presets.edit();
  const problems = { name: 'required', host: 'required', username: 'required', password: 'required' };
  expect(stateOf(form)).toMatchObject({ isChanged: false, problems, draft: { targetType: 'sftp' } });
  form.set({ host: ' SFTP://User@Files.Example.org:2222/in/ ', filenamePattern: '{date:YYYY}_{name}', format: 'wav' });
  form.tidy();
  const draft = { host: 'files.example.org', port: '2222', username: 'User', folder: '/in' };
  expect(stateOf(form)).toMatchObject({ isChanged: true, draft, preview: { fileName: '2027_Müller eilt.wav' } });
});

test('signing out revokes the token, and signing in again needs no saving', async () => {
  const { device, preset, letter, server, refreshToken } = await setUp({}, { signIn: allowing });
  const form = device.engine.presets.edit(preset.id);
  expect(stateOf(form)).toMatchObject({ fields: ['refreshToken', 'folder'], held: ['refreshToken'] });
  await form.signOut();
  await eventually(() => server.requests.at(-1)?.line).toContain('revoke');
  const { id, lastError } = await device.send(letter, preset);
  expect([stateOf(form).held, lastError.code, server.revoke(refreshToken)]).toEqual([[], 'sign-in-needed', false]);
  expect(await form.signIn()).toBe(true);
  await device.engine.deliveries.retry([id]);
  await device.settle();
  expect(device.job(id).status).toBe('done');
});

describe('OpenSSH', () => {
  let first, second;
  beforeAll(async () => void ([first, second] = await Promise.all([startOpenSsh(), startOpenSsh()])));
  afterAll(() => Promise.all([first?.stop(), second?.stop()]));
  const draftFor = ({ host, port, username, password }) => ({
    targetType: 'sftp',
    host: `${username}@${host}:${port}`,
    password,
  });

  test('the host key is pinned at first contact, and another stops the upload until it is accepted', async () => {
    const device = await openSender();
    const preset = await savePreset(device, { ...draftFor(first), folder: 'pinned' });
    await device.send(await device.letter('First'), preset);
    const form = device.engine.presets.edit(preset.id);
    expect(stateOf(form).hostKey).toBe(first.hostKey);
    form.set({ ...draftFor(second), port: '' });
    expect(stateOf(form).hostKey).toBeNull();

    await form.acceptHostKey(first.hostKey);
    await form.save();
    const changed = { code: 'host-key-changed', hostKey: second.hostKey };
    expect(await form.test()).toMatchObject(changed);
    const { id, lastError } = await device.send(await device.letter('Second'), preset);
    expect([lastError, Object.keys(await second.files('pinned'))]).toMatchObject([changed, []]);
    await device.engine.deliveries.acceptHostKey(id);
    await device.settle();
    expect(Object.keys(await second.files('pinned'))).toEqual(['Second.m4a']);
  });

  test('a key signs in without a password, and the key that a test saw is saved', async () => {
    const device = await openSender();
    const key = makeKey('ed25519', 'phrase');
    await first.authorize(key.publicKey);
    const form = formWith(device, { ...draftFor(first), password: '', folder: 'by\\key' });
    await expect(form.importKey(key.text)).rejects.toMatchObject({ code: 'passphrase-needed' });
    await form.importKey(key.text, 'phrase');
    expect(await form.test()).toMatchObject({ ok: true });
    const preset = await form.save();
    expect(preset).toMatchObject({ hostKey: first.hostKey, secretNames: ['privateKey'] });
    await device.send(await device.letter(), preset);
    expect(Object.keys(await first.files('by/key'))).toEqual(['Letter.m4a']);
  });

  test('the headless command sends, counts up and names refusals', async () => {
    const device = await openSender();
    await device.letter();
    await device.close();
    const headless = startHeadless(device.folder);
    onTestFinished(() => headless.kill());
    const { host, port, username, password } = first;
    const preset = { targetType: 'sftp', format: 'wav', config: { host, port, username, folder: 'headless' } };
    const send = (changes) => headless.send({ do: 'send', preset, secret: { password }, ...changes });
    await headless.send({ do: 'open', name: 'Letter' });
    expect(await send({ secret: { password: 'wrong' } })).toMatchObject({ ok: false, error: 'sign-in-needed' });
    expect(await send({})).toMatchObject({ ok: true, remoteName: 'Letter.wav' });
    expect(await send({})).toMatchObject({ ok: true, remoteName: 'Letter-1.wav' });
    expect(await send({ secret: {} })).toMatchObject({ error: 'invalid-input', message: 'password: required' });
    expect(await send({ hostKey: second.hostKey })).toMatchObject({
      error: 'host-key-changed',
      hostKey: first.hostKey,
    });
    expect(await headless.end()).toBe(0);
    expect(Object.keys(await first.files('headless')).sort()).toEqual(['Letter-1.wav', 'Letter.wav']);
  });
});
