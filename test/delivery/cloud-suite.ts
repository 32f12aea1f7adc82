import { createHash, randomBytes } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { type CloudAccount, createCloudAccount } from '@/core/delivery/oauth/cloud-account';
import type { CloudService } from '@/core/delivery/oauth/cloud-service';
import type { Target } from '@/core/delivery/target';
import type { SignIn } from '@/core/ports/sign-in';
import { http } from '@/platform/node/http';
import { Link } from '../support/link';
import { answer, CLIENT_ID, type CloudProvider } from '../support/servers/cloud-provider';
import { loopbackUrl } from '../support/servers/web-server';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';
import { describeTarget } from './target-suite';

interface Cloud {
  start(): Promise<Awaited<ReturnType<CloudProvider['listen']>> & { expireSessions(): void }>;
  service(origin: string): CloudService;
  createTarget(options: { account: CloudAccount; folder: string }): Target;
  /** The size of the parts that a large file goes in. */
  partBytes: number;
}

export const letter = (bytes = seededBytes(900)) => newUpload('Letter.m4a', outgoingFile(bytes));

function accountAt(service: CloudService, token: string | null) {
  const keychain = { token };
  const clock = { time: 0, now: () => clock.time };
  const refreshToken = { load: async () => keychain.token, save: async (token) => void (keychain.token = token) };
  const launch = () => createCloudAccount({ service, clientId: CLIENT_ID, http, clock, refreshToken });
  return { keychain, clock, launch, account: launch() };
}

/** A signed-in account at a stand-in of its own, with a target for the folder `In`. */
export async function setUpCloud(cloud: Cloud) {
  const server = await cloud.start();
  const link = new Link();
  onTestFinished(() => link.close().then(server.stop));
  const user = accountAt(cloud.service(loopbackUrl(await link.forward(server.port))), server.signedIn());
  const targetOf = (account: CloudAccount) => cloud.createTarget({ account, folder: 'In' });
  const count = (line: RegExp) => server.requests.filter((request) => line.test(request.line)).length;
  async function expectOnly(bytes: Buffer, name = 'Letter.m4a') {
    const files = await server.files('In');
    expect(Object.keys(files)).toEqual([name]);
    expect(files[name].equals(bytes)).toBe(true);
  }
  return { ...user, server, link, targetOf, target: targetOf(user.account), count, expectOnly };
}

/** A user who allows access on the provider's page. */
export const allowing: SignIn = {
  redirectUri: () => 'app://oauth',
  async authorize({ endpoint, clientId, scopes, extraParams }) {
    const codeVerifier = randomBytes(32).toString('hex');
    const query = new URLSearchParams({
      ...extraParams,
      client_id: clientId,
      scope: scopes.join(' '),
      response_type: 'code',
      redirect_uri: 'app://oauth',
      code_challenge_method: 'S256',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    });
    const page = await (await fetch(`${endpoint}?${query}`)).text();
    return { code: /code=([\w-]+)/.exec(page)![1], codeVerifier, redirectUri: 'app://oauth' };
  },
};

/** What Dropbox and OneDrive must both do. */
export function describeCloud(title: string, cloud: Cloud): void {
  describeTarget(title, async () => {
    const server = await cloud.start();
    return {
      ...server,
      files: (folder) => server.files(folder),
      async target({ folder, link, secret = server.signedIn() }) {
        const { account } = accountAt(cloud.service(loopbackUrl(await link.forward(server.port))), secret);
        return cloud.createTarget({ account, folder });
      },
    };
  });

  const TOKEN = /^POST .*\/token$/;
  const FILES = / \/(2\/files|v1\.0)\//;
  const large = seededBytes(cloud.partBytes + 200_001);

  describe(`${title}: the account`, () => {
    test('sends after a sign-in, also after a restart, and no longer after a sign-out', async () => {
      const { account, target, targetOf, launch, keychain, server } = await setUpCloud(cloud);
      keychain.token = null;
      await expect(target.upload(letter())).rejects.toMatchObject({ code: 'sign-in-needed' });
      expect(await account.signIn({ ...allowing, authorize: async () => null })).toBe(false);
      expect(await account.signIn(allowing)).toBe(true);
      await target.upload(letter());
      await targetOf(launch()).upload(letter());
      await account.signOut();
      expect(keychain.token).toBeNull();
      await expect(target.upload(letter())).rejects.toMatchObject({ code: 'sign-in-needed' });
      expect(Object.keys(await server.files('In'))).toEqual(['Letter.m4a', 'Letter-1.m4a']);
    });

    test('refreshes once for uploads that meet an expired token together', async () => {
      const { target, server, count } = await setUpCloud(cloud);
      await target.upload(letter());
      server.expireAccessTokens();
      await Promise.all([1, 2, 3].map((seed) => target.upload(letter(seededBytes(900, seed)))));
      expect(count(TOKEN)).toBe(2);
      expect(Object.keys(await server.files('In'))).toHaveLength(4);
    });

    test('refreshes before a token expires under an upload', async () => {
      const { target, clock, count } = await setUpCloud(cloud);
      await target.upload(letter());
      clock.time += 58 * 60_000;
      await target.upload(letter());
      expect(count(TOKEN)).toBe(2);
    });

    test('asks for a sign-in after a second 401', async () => {
      const { target, server, count } = await setUpCloud(cloud);
      server.before(FILES, () => server.expireAccessTokens());
      server.before(FILES, () => server.expireAccessTokens());
      await expect(target.upload(letter())).rejects.toMatchObject({ code: 'sign-in-needed' });
      expect(count(FILES)).toBe(2);
    });

    test('asks for no sign-in while the sign-in service is down', async () => {
      const { target, server } = await setUpCloud(cloud);
      server.before(TOKEN, () => answer(503, '<h1>Down</h1>'));
      await expect(target.upload(letter())).rejects.toMatchObject({ code: 'server-busy' });
      await target.upload(letter());
    });

    test('stays signed out when a refresh was under way, and signs out offline', async () => {
      const { target, account, server, keychain, link } = await setUpCloud(cloud);
      server.before(TOKEN, () => account.signOut());
      await expect(target.upload(letter())).rejects.toMatchObject({ code: 'sign-in-needed' });
      expect(keychain.token).toBeNull();
      await account.signIn(allowing);
      link.cut();
      await account.signOut();
      expect(keychain.token).toBeNull();
    });
  });

  describe(`${title}: refusals`, () => {
    const bothSizes = [
      { size: 'small', bytes: seededBytes(900) },
      { size: 'large', bytes: large },
    ];

    test.each([429, 503])('passes on how long to wait after a %i that is not JSON', async (status) => {
      const { target, server } = await setUpCloud(cloud);
      server.before(FILES, () => answer(status, 'Slow down', { 'Retry-After': '300' }));
      const wait = { code: 'server-busy', hints: { retryAfterMs: 300_000 } };
      await expect(target.upload(letter())).rejects.toMatchObject(wait);
    });

    test.each(bothSizes)('says that there is no room for a $size file', async ({ bytes }) => {
      const { target, server, expectOnly } = await setUpCloud(cloud);
      const upload = letter(bytes);
      server.freeBytes = 100;
      await expect(target.upload(upload)).rejects.toMatchObject({ code: 'target-full' });
      server.freeBytes = Infinity;
      await target.upload(upload);
      await expectOnly(bytes);
    });

    test.each(bothSizes)('leaves no $size file that was damaged on the way', async ({ bytes }) => {
      const { target, server, expectOnly } = await setUpCloud(cloud);
      const upload = letter(bytes);
      server.damage = (sent) => Buffer.from(sent).fill(0, 0, Math.min(sent.length, 9));
      await expect(target.upload(upload)).rejects.toMatchObject({ code: 'verification-failed' });
      expect(await server.files('In')).toEqual({});
      server.damage = (sent) => sent;
      await target.upload(upload);
      await expectOnly(bytes);
    });

    test.each(bothSizes)('counts up when the name is taken while a $size file goes out', async ({ bytes }) => {
      const { target, server } = await setUpCloud(cloud);
      const theirs = Buffer.from('Another letter');
      server.before(/upload|content/i, () => server.store('/In/letter.M4A', theirs));
      expect(await target.upload(letter(bytes))).toMatchObject({ remoteName: 'Letter-1.m4a' });
      const files = await server.files('In');
      expect(Object.keys(files)).toEqual(['letter.M4A', 'Letter-1.m4a']);
      expect([files['letter.M4A'].equals(theirs), files['Letter-1.m4a'].equals(bytes)]).toEqual([true, true]);
    });

    test("does not take a stranger's file of the same size for its own", async () => {
      const { target, server } = await setUpCloud(cloud);
      const upload = letter();
      server.before(/upload|content/, () => answer(500, ''));
      await expect(target.upload(upload)).rejects.toMatchObject({ code: 'server-error' });
      server.store('/In/Letter.m4a', seededBytes(900, 1));
      expect(await target.upload(upload)).toMatchObject({ remoteName: 'Letter-1.m4a' });
    });
  });

  describe(`${title}: large files`, () => {
    const bytes = large;

    async function interrupted() {
      const setup = await setUpCloud(cloud);
      const upload = letter(bytes);
      setup.link.restore({ bytes: cloud.partBytes + 100_000 });
      await expect(setup.target.upload(upload)).rejects.toMatchObject({ code: 'unreachable' });
      setup.link.restore();
      return { ...setup, upload };
    }

    test('sends only what is missing after a dropped link', async () => {
      const { targetOf, account, upload, link, expectOnly } = await interrupted();
      await targetOf(account).upload(upload);
      expect(link.traffic.bytes).toBeLessThan(250_000);
      await expectOnly(bytes);
    });

    test('finishes after a restart, and keeps no token in the checkpoint', async () => {
      const { targetOf, launch, upload, expectOnly } = await interrupted();
      expect(upload.checkpoint).not.toMatch(/tempauth|access-|refresh-/);
      await targetOf(launch()).upload(upload);
      await expectOnly(bytes);
    });

    test('starts over when the session has expired', async () => {
      const { target, server, upload, expectOnly } = await interrupted();
      server.expireSessions();
      await target.upload(upload);
      await expectOnly(bytes);
    });

    test('delivers once, whichever answer is lost', async () => {
      for (let turns = 1, lost = true; lost; turns += 2) {
        const { target, link, expectOnly } = await setUpCloud(cloud);
        const upload = letter(bytes);
        link.restore({ turns });
        lost = await target.upload(upload).then(
          () => false,
          (error) => error.retries || Promise.reject(error),
        );
        link.restore();
        await target.upload(upload);
        await expectOnly(bytes);
      }
    });
  });
}
