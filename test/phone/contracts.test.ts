import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { AacEncoder } from '@/core/audio/aac/encoder';
import { concatBytes } from '@/core/audio/bytes';
import { FRAME_SAMPLES } from '@/core/audio/grid';
import { nodeDecoder } from '@/platform/node/decoder';
import { startOffice } from '../contracts/office';
import { checksBut } from '../contracts/ports';
import type { User } from '../contracts/ports/stage';
import { filesIn, md5Of } from '../contracts/received-files';
import { RATE, tone } from './device/audio-hardware';
import { bundleText, PLATFORMS } from './device/bundle';
import { openPhone, type Phone } from './device/phone';

const entryPoints = ['test/contracts/ports/index.ts'];
const CHECKS = buildSync({ entryPoints, bundle: true, write: false, globalName: 'checks' }).outputFiles[0].text;

/** The release bundle's own adapters. Metro ends each module with its number. */
function portsOf({ os, app }: Phone) {
  const [, module] = /exports\.createPhonePlatform =.*?\n\},(\d+),/s.exec(bundleText(os))!;
  return app!.realm.__r(Number(module)).createPhonePlatform();
}

function userOf(phone: Phone): User {
  const chosen = join(phone.folder, 'Chosen');
  mkdirSync(chosen);
  return {
    waits: (seconds) => phone.pass(seconds, undefined, seconds),
    setsOnline: async (online) => phone.setOnline(online),
    choosesFile: async (name, text) => writeFileSync((phone.picks = join(chosen, name)), text),
    choosesPlace: async () => void (phone.picks = chosen),
    cancels: async () => void (phone.picks = null),
    receivedFiles: async () => ({
      ...filesIn(chosen),
      ...Object.fromEntries(phone.shared.map(({ name, bytes }) => [name, md5Of(bytes)])),
      ...Object.fromEntries(
        phone.mails.flatMap((mail) => mail.bytes.map((bytes, i) => [mail.attachments[i], md5Of(bytes)])),
      ),
    }),
    async lastMail() {
      const { recipients, subject } = phone.mails.at(-1)!;
      return { recipients, subject };
    },
    removesMailAccount: async () => void (phone.hasMailAccount = false),
  };
}

test.each(PLATFORMS)('on %s the adapters keep the contracts that need a server or a user', async (os) => {
  const [phone, office] = [await openPhone(os), await startOffice()];
  onTestFinished(office.stop);
  const { stagedChecks } = runInContext(`${CHECKS}; checks`, phone.app!.realm);
  const [ports, stage] = [portsOf(phone), { ...office, ...userOf(phone) }];
  for (const name of checksBut('signIn without a window', ...(os === 'ios' ? [] : ['iCloud']))) {
    expect.soft(await stagedChecks[name](ports, stage).then(() => 'kept', String), name).toBe('kept');
  }
});

test('a single frame decodes, though its two packets are too few for FFmpeg to know the format', async () => {
  const { decoder } = portsOf(await openPhone('android'));
  for (let hertz = 200; hertz <= 1200; hertz += 100) {
    const encoder = new AacEncoder(64);
    const frame = Float32Array.from({ length: FRAME_SAMPLES }, (_, i) => tone(hertz)(i / RATE));
    const file = concatBytes([encoder.encode(frame), encoder.encode(frame)]);
    expect(await decoder.decode(file, RATE), `${hertz} Hz`).toEqual(await nodeDecoder.decode(file, RATE));
  }
});
