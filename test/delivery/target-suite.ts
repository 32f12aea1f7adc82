import http from 'node:http';
import https from 'node:https';
import { createHash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { OutgoingFile, Target } from '@/core/delivery/target';
import { Link } from '../support/link';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';

/** A running server, seen from both sides. */
export interface TargetFixture {
  /** A target for `folder` that reaches the server only through `link.forward`, with `secret` if one is given. */
  target(options: { folder: string; link: Link; secret?: string }): Promise<Target>;
  /** Every file that the office finds in the folder, temporary ones too; none if the folder is missing. */
  files(folder: string): Promise<Record<string, Uint8Array>>;
  /** For targets that read `file.path` and not `file.read`. */
  outgoingFile?(bytes: Buffer): Promise<OutgoingFile>;
  stop(): Promise<void>;
}

const CUTS = process.env.THOROUGH ? 500 : 50;
const NAME = 'Letter.m4a';
const AWKWARD_NAMES = [
  'Müller ._. Öz_ _eilt_.m4a',
  'Diktat 🎙️ für Zoë.m4a',
  `${'ä'.repeat(120)}.m4a`,
  "-rf 100% a+b & c=d; #1 $HOME [x] {y} o'clock.m4a",
  'U17-G4-P1-T20270106T0930-S95-FLetter.wav',
];

const summary = (bytes: Uint8Array) => `${bytes.length} bytes, ${createHash('md5').update(bytes).digest('hex')}`;
const summaries = (files: Record<string, Uint8Array>) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, summary(bytes)]));

/** What every target that takes files must do. */
export function describeTarget(
  title: string,
  start: () => Promise<TargetFixture>,
  { cuts = CUTS, awkwardNames = AWKWARD_NAMES } = {},
): void {
  describe(title, () => {
    let fixture: TargetFixture;
    beforeAll(async () => void (fixture = await start()));
    afterAll(() => fixture?.stop());

    async function setUp({ folder = randomUUID() as string, secret = undefined as string | undefined } = {}) {
      const link = new Link();
      onTestFinished(() => link.close());
      const target = await fixture.target({ folder, link, secret });
      const held = async () => summaries(await fixture.files(folder));
      const expectFiles = async (files: Record<string, Uint8Array>, message?: string) =>
        expect(await held(), message).toEqual(summaries(files));
      return { link, target, held, expectFiles };
    }

    const uploadOf = async (bytes: Buffer, name = NAME) =>
      newUpload(name, (await fixture.outgoingFile?.(bytes)) ?? outgoingFile(bytes));

    test.each([1, 70_000, 6_000_001])('delivers %i bytes whole, with progress up to the last', async (size) => {
      const { target, expectFiles } = await setUp();
      const bytes = seededBytes(size);
      const progress: number[] = [];
      const receipt = await target.upload({ ...(await uploadOf(bytes)), onProgress: (sent) => progress.push(sent) });
      expect(receipt).toMatchObject({ remoteName: NAME, size });
      expect(progress).toEqual([...progress].sort((a, b) => a - b));
      expect(progress.at(-1)).toBe(size);
      await expectFiles({ [NAME]: bytes });
    });

    test('counts up on a collision and replaces nothing, even at the same size', async () => {
      const { target, expectFiles } = await setUp();
      const files = {
        [NAME]: seededBytes(900, 1),
        'Letter-1.m4a': seededBytes(900, 2),
        'Letter-2.m4a': seededBytes(9),
      };
      for (const [remoteName, bytes] of Object.entries(files)) {
        expect(await target.upload(await uploadOf(bytes))).toMatchObject({ remoteName });
      }
      await expectFiles(files);
    });

    test('passes over a name whose job sheet the office has left behind', async () => {
      const { target } = await setUp();
      await target.upload(await uploadOf(seededBytes(90), 'Letter.txt'));
      const upload = { ...(await uploadOf(seededBytes(900))), hasSheet: true };
      expect(await target.upload(upload)).toMatchObject({ remoteName: 'Letter-1.m4a' });
    });

    test('makes missing folders', async () => {
      const { target, expectFiles } = await setUp({ folder: `${randomUUID()}/Kanzlei Müller/2027` });
      const bytes = seededBytes(900);
      await target.upload(await uploadOf(bytes));
      await expectFiles({ [NAME]: bytes });
    });

    test.each(awkwardNames)('keeps the name %s', async (name) => {
      const { target, expectFiles } = await setUp();
      const bytes = seededBytes(900);
      expect(await target.upload(await uploadOf(bytes, name))).toMatchObject({ remoteName: name });
      await expectFiles({ [name]: bytes });
    });

    test('removes a file that it delivered, where it offers to', async ({ skip }) => {
      const { target, expectFiles } = await setUp();
      if (!target.remove) return skip();
      const kept = seededBytes(900, 1);
      await target.upload(await uploadOf(kept));
      const upload = await uploadOf(seededBytes(900, 2));
      await target.remove(await target.upload(upload), upload.signal);
      await expectFiles({ [NAME]: kept });
    });

    test('stops when cancelled, and can be tried again', async () => {
      const { target, held, expectFiles } = await setUp();
      const bytes = seededBytes(24_000_000);
      const upload = await uploadOf(bytes);
      const cancel = new AbortController();
      const onProgress = (sent: number) => sent > 0 && cancel.abort();
      await expect(target.upload({ ...upload, signal: cancel.signal, onProgress })).rejects.toThrow();
      expect(await held()).not.toHaveProperty([NAME]);
      await target.upload(upload);
      await expectFiles({ [NAME]: bytes });
    });

    test('leaves no temporary file of an upload that is given up at any checkpoint', async () => {
      // Large enough for OneDrive to use a temporary name.
      const bytes = seededBytes(4_000_000);
      for (let last = 1, saves = Infinity; saves >= last && last < 6; last++) {
        const { target, held } = await setUp();
        const [upload, cancel] = [await uploadOf(bytes), new AbortController()];
        saves = 0;
        const saveCheckpoint = async (checkpoint: string) => {
          await upload.saveCheckpoint(checkpoint);
          if (++saves === last) cancel.abort();
        };
        await target.upload({ ...upload, saveCheckpoint, signal: cancel.signal }).catch(() => {});
        await target.abandon?.(upload);
        expect([{}, { [NAME]: summary(bytes) }], `checkpoint ${last}`).toContainEqual(await held());
      }
    });

    test('sends nothing when cancelled beforehand', async () => {
      const { target, expectFiles } = await setUp();
      const upload = await uploadOf(seededBytes(900));
      await expect(target.upload({ ...upload, signal: AbortSignal.abort() })).rejects.toThrow();
      await expectFiles({});
    });

    test('asks for a sign-in when the secret is refused, and does not repeat the secret', async () => {
      const secret = 'not-the-secret';
      const { target, expectFiles } = await setUp({ secret });
      const error = await target.upload(await uploadOf(seededBytes(900))).catch((error) => error);
      expect(error).toMatchObject({ name: 'DeliveryError', code: 'sign-in-needed' });
      expect(error.message).not.toContain(secret);
      await expectFiles({});
    });

    test('says that a server is unreachable', async () => {
      const { target, link } = await setUp();
      await link.close();
      await expect(target.upload(await uploadOf(seededBytes(900)))).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('delivers once when the app is killed after the last byte', async () => {
      const { target, expectFiles } = await setUp();
      const [earlier, bytes] = [seededBytes(70_000, 1), seededBytes(70_000, 2)];
      await target.upload(await uploadOf(earlier));
      const upload = await uploadOf(bytes);
      await target.upload(upload);
      expect(await target.upload(upload)).toMatchObject({ remoteName: 'Letter-1.m4a' });
      await expectFiles({ [NAME]: earlier, 'Letter-1.m4a': bytes });
    });

    test.each([false, true])('delivers once when the app is killed at any checkpoint (stored: %s)', async (stored) => {
      const bytes = seededBytes(70_000);
      for (let fatal = 1, killed = true; killed; fatal++) {
        const { target, link, expectFiles } = await setUp();
        const upload = await uploadOf(bytes);
        let saves = 0;
        const saveCheckpoint = async (checkpoint: string) => {
          saves++;
          if (saves < fatal || (saves === fatal && stored)) await upload.saveCheckpoint(checkpoint);
          if (saves < fatal) return;
          link.cut();
          throw new Error('Killed');
        };
        await target.upload({ ...upload, saveCheckpoint }).catch(() => {});
        killed = saves >= fatal;
        // A killed app keeps none of its pooled connections.
        for (const { globalAgent } of [http, https]) globalAgent.destroy();
        link.restore();
        await target.upload(upload);
        await expectFiles({ [NAME]: bytes }, `killed at checkpoint ${fatal}`);
      }
    });

    test(`delivers exactly one whole file with the link cut at ${cuts} points`, async () => {
      const bytes = seededBytes(70_000);
      const uncut = await setUp();
      await uncut.target.upload(await uploadOf(bytes));
      const dice = seededBytes(cuts * 2, 4);
      let failures = 0;

      async function cutAt(limit: object) {
        const { target, link, held, expectFiles } = await setUp();
        const upload = await uploadOf(bytes);
        const where = `cut after ${JSON.stringify(limit)}`;
        link.restore(limit);
        await target.upload(upload).catch((error) => {
          failures++;
          expect(error, where).toMatchObject({ name: 'DeliveryError', retries: true });
        });
        expect([undefined, summary(bytes)], where).toContain((await held())[NAME]);
        link.restore();
        expect(await target.upload(upload), where).toMatchObject({ remoteName: NAME });
        await expectFiles({ [NAME]: bytes }, where);
      }

      // The last steps of the protocol, where the file is committed, and then seeded bytes.
      const { turns, bytes: total } = uncut.link.traffic;
      const limits = Array.from({ length: cuts }, (_, cut) =>
        cut < Math.min(turns, cuts * 0.6)
          ? { turns: turns - 1 - cut }
          : { bytes: Math.floor((total * dice.readUInt16BE(cut * 2)) / 65_536) },
      );
      while (limits.length > 0) await Promise.all(limits.splice(0, 5).map(cutAt));
      expect(failures).toBeGreaterThan(cuts / 2);
    });
  });
}
