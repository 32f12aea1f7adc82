import { execFileSync } from 'node:child_process';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { fromPcm16 } from '@/core/audio/pcm';
import { MAX_TAKE_FRAMES } from '@/core/takes/take';
import { ffmpeg, rmsDb } from '../sound/material';
import { Device, PLAIN, scratchFolder } from '../support/device';
import { startHeadless } from '../support/headless';
import { expectNoOrphans, filesIn } from '../support/stamps';
import { audioFile, cancelAt, importFile, slowly } from './material';
import { expectSound } from './same-sound';

const made = (name, seconds, options?) => audioFile(scratchFolder(), name, seconds, options);

function changed(file, change, name = path.basename(file)) {
  const target = path.join(scratchFolder(), name);
  writeFileSync(target, change(readFileSync(file)));
  return target;
}

async function imported(file, adapt?) {
  const device = await Device.open({ adapt });
  const [take] = (await device.engine.histories.read((await importFile(device, file)).id)).takes.values();
  return fromPcm16(new Uint8Array(readFileSync(path.join(device.folder, take.path))));
}

describe('WAVE', () => {
  test.each([
    '-c:a pcm_u8 -ar 11025',
    '-c:a pcm_s16le -ar 22254 -ac 1',
    '-c:a pcm_s24le -ar 96000',
    '-c:a pcm_s32le -ar 48000',
    '-c:a pcm_f32le -ar 192000 -rf64 always',
    '-c:a pcm_f64le',
    '-c:a pcm_alaw -ar 8000 -ac 1',
    '-c:a pcm_mulaw -ar 8000',
    '-c:a adpcm_ima_wav -ar 16000',
    '-c:a adpcm_ms -ar 22050',
    '-c:a adpcm_ms -ar 8000 -ac 1',
    '-c:a libmp3lame',
  ])('%s comes in with its length and sound', async (options) => {
    const file = made('a.wav', 1, options);
    expectSound(await imported(file), file);
  });

  test('all of many channels are heard', async () => {
    const plain = made('a.wav', 1);
    const many = made('many.wav', 1, '-af pan=8c|c0=c0|c1=c0|c2=c0|c3=c0|c4=c1|c5=c1|c6=c1|c7=c1');
    expectSound(await imported(many), plain);
  });

  const dataAt = (bytes) => bytes.indexOf('data');
  const withSize = (size) => (bytes) => (bytes.writeUInt32LE(size, dataAt(bytes) + 4), bytes);
  function bigEndian(bytes) {
    const field = (at, length) => bytes.subarray(at, at + length).reverse();
    for (const at of [4, 16, 24, 28, 40]) field(at, 4);
    for (const at of [20, 22, 32, 34]) field(at, 2);
    bytes.subarray(44).swap16();
    return bytes.fill('RIFX', 0, 4);
  }
  test.each([
    ['a size that was never filled in', withSize(0)],
    [
      'the sizes of a moment before its recorder was cut off',
      (b) => (b.writeUInt32LE(1036, 4), b.writeUInt32LE(1000, 40), b),
    ],
    ['a long tag appended', (b) => Buffer.concat([b, Buffer.from('ID3'), Buffer.alloc(9000, 70)])],
    ['the size of a stream', withSize(0xffffffff)],
    ['a size past its end', withSize(10_000_000)],
    [
      'a chunk of odd length',
      (b) => Buffer.concat([b.subarray(0, 12), Buffer.from('JUNK\x03\0\0\0abc\0'), b.subarray(12)]),
    ],
    ['its samples before its format', (b) => Buffer.concat([b.subarray(0, 12), b.subarray(36), b.subarray(12, 36)])],
    ['big-endian numbers', bigEndian],
  ])('a file with %s gives the same as a clean one', async (_, change) => {
    const clean = made('a.wav', 0.3, '-bitexact');
    expect(await imported(changed(clean, change, 'misnamed.mp3'))).toEqual(await imported(clean));
  });

  test('float samples that are no numbers, or too loud, do no harm', async () => {
    const file = changed(made('a.wav', 1, '-c:a pcm_f32le -ac 1 -ar 48000'), (bytes) => {
      [NaN, Infinity, -1e30].forEach((value, index) => bytes.writeFloatLE(value, dataAt(bytes) + 4008 + 4 * index));
      return bytes;
    });
    const device = await Device.open({ settings: { quality: 'standard' } });
    const editor = await device.engine.editors.open((await importFile(device, file)).id);
    expect(rmsDb(ffmpeg(['-i', await device.export(editor, 'm4a')]))).toBeCloseTo(-16, -1);
  });
});

test.each([
  ['a.m4a', '-ar 48000 -b:a 64k -aac_coder fast'],
  ['fragments.mp4', '-ar 16000 -ac 1 -aac_coder fast -frag_duration 2000000 -movflags +empty_moov'],
  ['lossless.m4a', '-c:a alac -ar 22050'],
  ['a.aac', '-ar 8000 -ac 1 -aac_coder fast'],
  ['variable.mp3', '-ar 48000 -q:a 6 -compression_level 9'],
  ['thin.mp3', '-ar 16000 -ac 1 -b:a 16k -write_xing 0'],
  ['a.opus', '-ar 48000 -compression_level 0'],
  ['a.webm', '-ar 48000 -ac 1 -compression_level 0 -live 1'],
  ['a.ogg', '-ac 1'],
  ['a.flac', '-ar 32000'],
  ['gsm.wav', '-c:a gsm_ms -ar 8000 -ac 1'],
])('%s is decoded in windows that join without a seam', async (name, options) => {
  const file = made(name, 45, options);
  let longest = 0;
  const watching = (platform) => ({
    ...platform,
    decoder: {
      async decode(...input) {
        const samples = await platform.decoder.decode(...input);
        longest = Math.max(longest, samples.length);
        return samples;
      },
    },
  });
  expectSound(await imported(file, watching), file, { paddingFrames: 2 });
  expect(longest / 44100).toBeLessThan(44.9);
});

test.each([
  ['a.aiff', ''],
  ['a.wma', ''],
  ['a.mov', '-c:a pcm_s16be'],
  ['video.mp4', '-filter_complex color=s=32x32:d=1 -c:v mpeg4'],
])('%s comes in too', async (name, options) => {
  const file = made(name, 1, options);
  expectSound(await imported(file), file, { paddingFrames: 2 });
});

test('what was trimmed off the end of an MPEG-4 file stays out', async () => {
  const file = changed(made('a.m4a', 3, '-aac_coder fast'), (bytes) => {
    bytes.writeUInt32BE(bytes.readUInt32BE(bytes.indexOf('mvhd') + 16), bytes.indexOf('elst') + 12);
    return bytes;
  });
  expect((await importFile(await Device.open(), file)).frames).toBe(Math.ceil(44100 / 1024));
});

test('an MPEG-4 file whose sound starts late comes in to its end', async () => {
  const { frames } = await importFile(await Device.open(), made('a.m4a', 3, '-output_ts_offset 2'));
  expect((frames * 1024) / 44100).toBeCloseTo(3, 0);
  expect(frames * 1024).toBeGreaterThanOrEqual(3 * 44100);
});

test('an import is a dictation like any other, named after its file and longer than a recording may be', async () => {
  const device = await Device.open({ settings: { ...PLAIN, defaultDetails: { author: 'AB' } } });
  const header = readFileSync(made('a.wav', 0.01, '-bitexact -c:a pcm_u8 -ac 1'))
    .subarray(0, 44)
    .fill(0, 40);
  const file = changed(made('a.wav', 0.01), () => header, 'Mu\u0308ller  v1.2.WAV');
  truncateSync(file, 44 + (MAX_TAKE_FRAMES + 10) * 1024);
  const { id } = await importFile(device, file);
  await device.restart();
  const editor = await device.engine.editors.open(id);
  expect(device.engine.library.get(id)).toMatchObject({ name: 'Müller v1.2', details: { author: 'AB' } });
  expect(editor.state.getState()).toMatchObject({
    frames: MAX_TAKE_FRAMES + 10,
    current: { cause: 'import' },
    gaps: [],
  });
  editor.select({ from: 10, to: Infinity });
  await editor.deleteSelection();
  expect(ffmpeg(['-i', await device.export(editor, 'wav')])).toHaveLength(10 * 1024);
});

describe('with nothing left behind', () => {
  const written = (name, content) => () => changed(__filename, () => content, name);
  const edited = (name, seconds, options, change) => () => changed(made(name, seconds, options), change);
  const set = (at, value) => (bytes) => (bytes.writeUInt16LE(value, at), bytes);
  function thirteenHours() {
    const file = changed(made('a.wav', 0.01, '-bitexact -c:a pcm_u8 -ar 1000 -ac 1'), (bytes) => bytes.fill(0, 40, 44));
    truncateSync(file, 13 * 3600 * 1000);
    return file;
  }
  function silentVideo() {
    const file = path.join(scratchFolder(), 'a.mp4');
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'color=s=32x32:d=1', '-c:v', 'mpeg4', file]);
    return file;
  }
  const twoRates = () =>
    changed(made('a.mp3', 2), (b) => Buffer.concat([b, readFileSync(made('b.mp3', 3, '-ar 22050'))]));
  const twoStreams = () => changed(made('a.ogg', 1), (b) => Buffer.concat([b, readFileSync(made('b.ogg', 2))]));
  const twoEdits = edited('a.m4a', 3, '-output_ts_offset 1', (b) => (b.writeInt32BE(0, b.indexOf('elst') + 16), b));
  const withHole = (bytes) => bytes.fill(0, 20_000, 120_000);

  async function expectNothing(device) {
    expect(device.engine.library.state.getState().dictations).toEqual([]);
    expect(filesIn(device.folder, 'takes')).toEqual([]);
    await expectNoOrphans(device);
  }

  test.each([
    ['unsupported', 'PDF', written('letter.pdf', '%PDF-1.7 '.repeat(999))],
    ['unsupported', 'DSS Pro', written('letter.ds2', '\x03ds2'.padEnd(2048, '\0'))],
    ['unsupported', 'WAVE (codec 0x1234)', edited('a.wav', 1, '-bitexact', set(20, 0x1234))],
    ['unsupported', 'WAVE (500 Hz)', edited('a.wav', 1, '-bitexact', set(24, 500))],
    ['unsupported', 'MPEG-4 (Edit List)', twoEdits],
    ['no-sound', 'WAV', written('a.wav', '')],
    ['no-sound', 'WAVE', edited('a.wav', 1, '-bitexact', (bytes) => bytes.subarray(0, 44))],
    ['no-sound', 'MPEG-4', silentVideo],
    ['damaged', 'WAVE', edited('a.wav', 1, '', (bytes) => bytes.subarray(0, 30))],
    ['damaged', 'MPEG-4', edited('unfinished.m4a', 1, '', (bytes) => bytes.subarray(0, 5000))],
    ['damaged', 'MPEG-4 (AAC)', edited('cut.m4a', 3, '-movflags +faststart', (bytes) => bytes.subarray(0, 9000))],
    ['damaged', 'MP3', edited('a.mp3', 10, '', withHole)],
    ['damaged', 'MP3', twoRates],
    ['damaged', 'Ogg (Vorbis)', twoStreams],
    ['too-long', 'WAVE', thirteenHours],
    ['too-large', 'AMR', written('a.amr', '#!AMR\n'.padEnd(3e6, '<'))],
  ])('a file is refused as %s by the name %s', async (reason, format, make) => {
    const device = await Device.open();
    await expect(importFile(device, make())).rejects.toMatchObject({
      reason,
      format,
      message: expect.stringContaining(format),
    });
    await expectNothing(device);
  });

  test('a decoder that stops at damage without a word is noticed', async () => {
    const decode = async () => new Float32Array(44100);
    const device = await Device.open({ adapt: (platform) => ({ ...platform, decoder: { decode } }) });
    await expect(importFile(device, made('a.mp3', 3))).rejects.toMatchObject({ reason: 'damaged' });
    await expectNothing(device);
  });

  test.each(['a.wav', 'a.mp3'])('the import of %s can be cancelled half-way', async (name) => {
    const device = await Device.open({ adapt: slowly });
    await expect(importFile(device, made(name, 5), cancelAt(0.5))).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothing(device);
  });

  test('an import stops before it takes the room that recording needs', async () => {
    const adapt = (platform) => ({ ...platform, files: { ...platform.files, freeBytes: async () => 9e6 } });
    const device = await Device.open({ adapt });
    await expect(importFile(device, made('a.wav', 1))).rejects.toMatchObject({ code: 'storage-full' });
    await expectNothing(device);
  });

  test('the headless command imports, and is killed in the middle of the next import', async () => {
    const folder = scratchFolder();
    const headless = startHeadless(folder);
    const short = made('Short.wav', 1, '-bitexact -ar 8000');
    expect(await headless.send({ do: 'import', file: short })).toMatchObject({
      ok: true,
      name: 'Short',
      durationMs: 1022,
    });
    await headless.send({ do: 'delete', forGood: true });
    const long = changed(short, (bytes) => bytes.fill(0, 40, 44));
    truncateSync(long, 1e9);
    headless.send({ do: 'import', file: long }).catch(() => {});
    await expect.poll(() => filesIn(folder, 'takes'), { timeout: 30_000 }).toHaveLength(1);
    await headless.kill();
    await expectNothing(await Device.open({ folder }));
  });
});
