import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { contracts } from '@/core/ports/contracts';
import { nodePlatform } from '@/platform/node/platform';
import { cipherContract } from '@/platform/sockets/cipher-contract';
import { startOffice } from './office';
import { checksBut, stagedChecks } from './ports';
import { filesIn } from './received-files';

const folder = mkdtempSync(join(tmpdir(), 'dictation-contracts-'));
afterAll(() => rmSync(folder, { recursive: true }));

const tone = join(folder, 'tone.wav');
execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=d=10', tone]);
const platform = nodePlatform(join(folder, 'device'));
platform.microphone.load(tone, true);

describe.each(Object.entries({ ...contracts, ciphers: cipherContract }))("Node's %s", (_, contract) => {
  test.each(Object.entries(contract))('%s', (_, check) => expect(check(platform)).resolves.toBeUndefined());
});

describe("Node's", () => {
  const { shell } = platform;
  const user = {
    waits: async (seconds) => void vi.advanceTimersByTime(seconds * 1000),
    choosesFile: async (name, text) => writeFileSync((shell.choice = join(folder, name)), text),
    choosesPlace: async (name) => void (shell.choice = join(folder, name)),
    cancels: async () => void (shell.choice = null),
    receivedFiles: async () => filesIn(folder),
    async removesMailAccount() {},
  };
  let office;
  beforeAll(async () => {
    office = await startOffice();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    return () => (vi.useRealTimers(), office.stop());
  });

  test.each(checksBut('iCloud', 'mail hands over', 'network tells of each change', 'signIn with a window'))(
    '%s',
    (name) => expect(stagedChecks[name](platform, { ...office, ...user })).resolves.toBeUndefined(),
  );
});
