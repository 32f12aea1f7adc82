import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { AacEncoder } from '@/core/audio/aac/encoder';
import { concatBytes } from '@/core/audio/bytes';
import { FRAME_SAMPLES } from '@/core/audio/grid';
import { nodeDecoder } from '@/platform/node/decoder';
import { RATE, tone } from './device/audio-hardware';
import { openPhone } from './device/phone';
import { portsOf } from './device/ports';
import { eventually } from './device/screen';
import * as user from './device/steps';

/** One C++ source decodes on both platforms, so one of them stands for both. */
async function importing(name: string, codec: string) {
  const phone = await openPhone('android');
  phone.picks = join(phone.folder, name);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=duration=3.2', '-c:a', codec, phone.picks]);
  await phone.screen.press(/^Import/);
  return phone;
}

test.each([
  ['Letter.mp3', 'libmp3lame'],
  ['Letter.webm', 'libopus'],
  ['Letter.flac', 'flac'],
  ['Letter.mov', 'aac'],
  ['Letter.aiff', 'pcm_s16be'],
])('%s reaches the library in a form that it decodes', async (name, codec) => {
  const phone = await importing(name, codec);
  await eventually(() => user.totalTime(phone)).toContain('0:03');
});

test('a format that the library lacks is refused by its name', async () => {
  const phone = await importing('Letter.caf', 'pcm_s16le');
  await phone.screen.sees('CAF');
  expect(user.rows(phone)).toEqual([]);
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
