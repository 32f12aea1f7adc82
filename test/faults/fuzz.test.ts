import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { Device, scratchFolder } from '../support/device';
import { savePreset } from '../support/sending';
import { audioFile, backUpTo } from '../transfer/material';
import { fillLibrary } from './operations';

const SCALE = process.env.THOROUGH ? 20 : 1;
const TIME_CAP_MS = 100_000 * SCALE;
const HEAP_CAP_MB = 300;
const MEMORY_CAP_MB = 700;

/** In a process of its own, because only from outside can a loop that never yields be stopped. */
function fuzz(target, runs, samples) {
  const home = scratchFolder();
  const command = [`--max-old-space-size=${HEAP_CAP_MB}`, '--import', 'tsx', path.join(__dirname, 'fuzz/main.ts')];
  const { status, signal, stdout, stderr } = spawnSync(
    process.execPath,
    [...command, target, String(runs * SCALE), samples, path.join(home, 'library')],
    { timeout: TIME_CAP_MS, encoding: 'utf8' },
  );
  expect({ status, signal }, stderr).toEqual({ status: 0, signal: null });
  expect(readdirSync(home).filter((name) => name !== 'library')).toEqual([]);
  const { outcomes, peakMb } = JSON.parse(stdout);
  expect(peakMb).toBeLessThan(MEMORY_CAP_MB);
  return Object.keys(outcomes);
}

async function library() {
  const device = await Device.open();
  await fillLibrary(device);
  await savePreset(device, { targetType: 'webdav', url: 'https://localhost/in', username: 'u', password: 'p' });
  await device.engine.settings.setDefaultDetails({ author: 'AB' });
  await backUpTo(device, path.join(device.folder, 'backup.zip'));
  await device.close();
  return device.folder;
}

function audio(...files) {
  const folder = scratchFolder();
  for (const [name, options] of files) audioFile(folder, name, 0.3, `-ar 8000 ${options}`);
  return folder;
}

const waves = () =>
  audio(
    ...['pcm_s24le -rf64 always', 'pcm_mulaw', 'adpcm_ima_wav', 'adpcm_ms', 'gsm_ms -ac 1'].map((codec, index) => [
      `${index}.wav`,
      `-c:a ${codec}`,
    ]),
  );
const containers = () =>
  audio(
    ['a.m4a', ''],
    ['b.mp4', '-movflags +frag_keyframe+empty_moov'],
    ['a.mp3', ''],
    ['a.aac', ''],
    ['a.opus', ''],
    ['a.flac', ''],
    ['a.webm', ''],
  );

// Each run must reach both ends: input that is taken, and input that is refused.
test.each([
  ['salvage', 1000, library, ['take', 'nothing']],
  ['import', 250, waves, ['done', 'undecodable']],
  ['import', 250, containers, ['done', 'undecodable']],
  ['zip', 300, library, ['done', 'backup-damaged', 'not-a-backup']],
  ['restore', 200, library, ['done', 'backup-damaged']],
  ['storedJson', 60, library, ['done', 'repaired']],
  ['addresses', 2000, scratchFolder, ['done', 'invalid-host', 'invalid-address']],
])(
  'fuzzing %s gives results or clear errors, within the caps (%i runs, %#)',
  async (target, runs, makeSamples, outcomes) => {
    expect(fuzz(target, runs, await makeSamples())).toEqual(expect.arrayContaining(outcomes));
  },
  2 * TIME_CAP_MS,
);
