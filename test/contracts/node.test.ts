import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { contracts } from '@/core/ports/contracts';
import { nodePlatform } from '@/platform/node/platform';
import { cipherContract } from '@/platform/sockets/cipher-contract';

const folder = mkdtempSync(join(tmpdir(), 'dictation-contracts-'));
afterAll(() => rmSync(folder, { recursive: true }));

const tone = join(folder, 'tone.wav');
execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=d=10', tone]);
const platform = nodePlatform(join(folder, 'device'));
platform.microphone.load(tone, true);

describe.each(Object.entries({ ...contracts, ciphers: cipherContract }))("Node's %s", (_, contract) => {
  test.each(Object.entries(contract))('%s', (_, check) => expect(check(platform)).resolves.toBeUndefined());
});
