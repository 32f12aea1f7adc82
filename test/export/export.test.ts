import { readFileSync } from 'node:fs';
import { chromium as browserType } from '@playwright/test';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { placedSlices } from '@/core/editing/timeline';
import { soundSource } from '@/core/playback/sound-source';
import { findProgram } from '../../tools/setup/find-program';
import { Device } from '../support/device';
import { filesIn, range } from '../support/stamps';
import { chromium, faad, ffmpeg, ffprobe } from './decoders';

const LEVEL = 0.3;
const tone = (hertz, frames) =>
  Float32Array.from({ length: frames * 1024 }, (_, i) => LEVEL * Math.sin((2 * Math.PI * hertz * i) / 44100));

/** The share of a frame's power that lies at this pitch. */
function shareAt(samples, frame, hertz) {
  let [re, im, power] = [0, 0, 0];
  samples.subarray(frame * 1024, (frame + 1) * 1024).forEach((sample, i) => {
    re += sample * Math.cos((2 * Math.PI * hertz * i) / 44100);
    im += sample * Math.sin((2 * Math.PI * hertz * i) / 44100);
    power += sample ** 2;
  });
  return (re ** 2 + im ** 2) / 512 / power;
}

const largestDifference = (a, b) => a.reduce((max, sample, i) => Math.max(max, Math.abs(sample - b[i])), 0);

/** Gives the pitch that each frame should have. */
async function editAtRandom(device, editor, qualities, edits) {
  await device.engine.settings.update({ quality: qualities[0] });
  await device.record(editor, tone(440, 100));
  let pitches = Array(100).fill(440);
  const edit = fc.record({
    kind: fc.constantFrom('insert', 'overwrite', 'delete'),
    quality: fc.constantFrom(...qualities),
    place: fc.nat(1000),
    frames: fc.integer({ min: 1, max: 24 }),
    hertz: fc.constantFrom(300, 600, 750, 900),
  });
  for (const { kind, quality, place, frames, hertz } of fc.sample(fc.noBias(edit), { seed: 5, numRuns: edits })) {
    const at = Math.floor((place / 1000) * pitches.length);
    await device.engine.settings.update({ quality });
    if (kind === 'delete') {
      editor.select({ from: at, to: at + (frames >> 1) });
      await editor.deleteSelection();
      pitches = pitches.toSpliced(at, frames >> 1);
    } else {
      await device.record(editor, tone(hertz, frames), { at, mode: kind });
      pitches = pitches.toSpliced(at, kind === 'overwrite' ? frames : 0, ...Array(frames).fill(hertz));
    }
  }
  return pitches;
}

let browser;
beforeAll(async () => void (browser = await browserType.launch({ executablePath: findProgram('chromium') })));
afterAll(() => browser.close());

describe.each([
  ['AAC', ['standard', 'low', 'high'], 200],
  ['PCM', ['wav'], 200],
  ['mixed', ['wav', 'standard', 'high'], 30],
])('%s takes after random edits', (_, qualities, edits) => {
  test('decode in ffmpeg, faad and Chromium to the right length, with each sound in its place and no click', async () => {
    const device = await Device.open();
    const editor = await device.dictate('Letter');
    const pitches = await editAtRandom(device, editor, qualities, edits);
    expect(editor.state.getState().frames).toBe(pitches.length);
    const sound = editor.history.soundOf();
    const edges = new Set(placedSlices(sound.timeline).flatMap(({ at, slice }) => [at, at + slice.frames - 1]));
    const page = await browser.newPage();

    const decoded = {};
    for (const format of ['m4a', 'wav']) {
      const file = await device.export(editor, format);
      const samples = (decoded[format] = ffmpeg(file));
      expect(samples.length / 1024).toBe(pitches.length);
      expect(
        range(0, pitches.length).filter((at) => !edges.has(at) && !(shareAt(samples, at, pitches[at]) > 0.9)),
      ).toEqual([]);
      // A cut without a fade jumps by up to twice the level; the highest tone alone moves by an eighth of it.
      expect(largestDifference(samples.subarray(1), samples)).toBeLessThan(LEVEL / 3);

      const inChromium = await chromium(page, file);
      expect(inChromium.samples.length).toBe(samples.length);
      expect(largestDifference(samples, inChromium.samples)).toBeLessThan(1e-3);
      expect(inChromium.duration).toBeCloseTo(samples.length / 44100, 1);
    }
    const inFaad = faad(await device.export(editor, 'm4a'));
    expect(inFaad.length).toBe(decoded.m4a.length);
    expect(largestDifference(decoded.m4a, inFaad)).toBeLessThan(1e-3);

    const source = soundSource(sound, device.engine.platform, () => expect.fail('damage'));
    expect(largestDifference(await source.read(0, source.length), decoded.wav)).toBeLessThan(1e-4);
    if (!qualities.includes('wav')) expect(largestDifference(decoded.m4a, decoded.wav)).toBeLessThan(1e-4);
  });
});

test('a WAVE file of many takes and decoded windows holds the same sound as the MPEG-4 file', async () => {
  const device = await Device.open({ settings: { quality: 'low', noiseReduction: false } });
  const editor = await device.dictate('Letter', ...range(0, 60).map((take) => tone(300 + 10 * take, 110)));
  const [wave, mp4] = [ffmpeg(await device.export(editor, 'wav')), ffmpeg(await device.export(editor, 'm4a'))];
  expect(wave.length).toBe(60 * 110 * 1024);
  expect(largestDifference(mp4, wave)).toBeLessThan(1e-4);
});

test.each(['m4a', 'wav'])('ffprobe reads marks and job details back from %s', async (format) => {
  const device = await Device.open({ settings: { noiseReduction: false } });
  const editor = await device.dictate('Müller ./. Öz', tone(440, 200));
  const details = {
    priority: 'urgent',
    author: 'RA Weiß',
    workType: 'Schriftsatz',
    reference: '12 O 345/26',
    note: 'Bis Mittag',
  };
  await device.engine.dictations.setDetails(editor.dictationId, details);
  await device.engine.tags.set(editor.dictationId, ['Gericht', 'Ärzte']);
  for (const [at, note] of [
    [40, 'Anlage beifügen'],
    [150, ''],
  ])
    await editor.transport.seek(at).then(() => editor.marks.add(note));
  await device.record(editor, tone(600, 20), { at: 10 });

  const file = await device.export(editor, format);
  const { format: container, streams, chapters } = ffprobe(file);
  expect(streams[0]).toMatchObject({
    codec_name: format === 'wav' ? 'pcm_s16le' : 'aac',
    sample_rate: '44100',
    channels: 1,
  });
  expect(container.tags).toMatchObject({
    title: 'Müller ./. Öz',
    artist: 'RA Weiß',
    genre: 'Schriftsatz',
    album: '12 O 345/26',
    comment: '[urgent] Bis Mittag',
    [format === 'wav' ? 'IKEY' : 'keywords']: 'Ärzte; Gericht',
  });
  expect(
    chapters.slice(-2).map(({ start_time: start, tags }) => [Math.round((start * 44100) / 1024), tags.title]),
  ).toEqual([
    [60, 'Anlage beifügen'],
    [170, '2'],
  ]);
  expect(ffmpeg(file).length).toBe(220 * 1024);
  expect((await chromium(await browser.newPage(), file)).samples.length).toBe(220 * 1024);
  if (format === 'm4a') expect(faad(file).length).toBe(220 * 1024);
});

test('an MPEG-4 file has its index before its audio', async () => {
  const device = await Device.open();
  const bytes = readFileSync(await device.export(await device.dictate('Letter', tone(440, 1)), 'm4a'));
  const names = [];
  for (let at = 0; at < bytes.length; at += bytes.readUInt32BE(at))
    names.push(bytes.toString('latin1', at + 4, at + 8));
  expect(names).toEqual(['ftyp', 'moov', 'mdat']);
});

test('an empty dictation is refused, and a cancelled export leaves no file', async () => {
  const device = await Device.open();
  const editor = await device.dictate('Letter');
  await expect(device.export(editor, 'm4a')).rejects.toMatchObject({ code: 'empty-dictation' });
  await device.record(editor, tone(440, 10));
  const cancelled = device.engine.exporter.toFile(editor.dictationId, 'wav', { signal: AbortSignal.abort() });
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
  expect(filesIn(device.folder, 'exports')).toEqual([]);
  editor.select({ from: 0, to: Infinity });
  await editor.deleteSelection();
  await expect(device.export(editor, 'wav')).rejects.toMatchObject({ code: 'empty-dictation' });
});
