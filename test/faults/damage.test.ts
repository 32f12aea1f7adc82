import { cpSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeRange } from '@/core/takes/sound';
import { TakeReader } from '@/core/takes/take-reader';
import { ffmpeg } from '../sound/material';
import { Device, PLAIN, scratchFolder } from '../support/device';
import { LOCAL_BUCKET, savePreset } from '../support/sending';
import { currentStamps, expectNoOrphans, filesIn, range, stamped } from '../support/stamps';
import { rewrite } from './harm';
import { voice } from './operations';

const onlyEditor = async ({ engine }) => {
  const editor = await engine.editors.open(engine.library.state.getState().dictations[0].id);
  await engine.backgroundDone();
  return editor;
};

describe.each(['standard', 'wav'])('with %s takes', (quality) => {
  const settings = { ...PLAIN, quality };

  test('a take cut off at any byte, or ending in zeros, recovers to its last whole frame, once', async () => {
    const device = await Device.open({ settings });
    const editor = await device.dictate('Letter');
    await editor.transport.record();
    await device.microphone.say(voice(40));
    const killed = scratchFolder();
    cpSync(device.folder, killed, { recursive: true });
    await editor.transport.stop();
    const whole = await currentStamps(device.engine, editor);
    const [take] = editor.history.takes.values();
    const written = readFileSync(path.join(killed, take.path));
    let end = 0;
    const ends = take.packetSizes
      ? Array.from(take.packetSizes, (size) => (end += size)).slice(1)
      : range(1, 40).map((n) => n * 2048);

    const property = fc.asyncProperty(
      fc.noBias(fc.nat(written.length)),
      fc.constantFrom(0, 5, 4096),
      async (cut, zeros) => {
        const folder = scratchFolder();
        cpSync(killed, folder, { recursive: true });
        writeFileSync(path.join(folder, take.path), Buffer.concat([written.subarray(0, cut), Buffer.alloc(zeros)]));
        const again = await Device.open({ folder, settings: null });
        const history = await again.engine.histories.read(editor.dictationId);
        const frames = ends.filter((frameEnd) => frameEnd <= cut).length;
        const recovered = await currentStamps(again.engine, { history });
        expect(recovered.slice(0, frames)).toEqual(whole.slice(0, frames));
        // Zeros can complete a PCM frame that had begun; it then holds real sound.
        expect(recovered.length - frames).toBeOneOf(quality === 'wav' && zeros ? [0, 1] : [0]);
        expect(again.notices.map(({ kind }) => kind)).toEqual(recovered.length ? ['take-recovered'] : []);
        await again.restart();
        expect(again.notices).toEqual([]);
        await expectNoOrphans(again);
        await again.close();
      },
    );
    await fc.assert(property, {
      seed: 4,
      numRuns: 60,
      examples: [
        [0, 0],
        [3, 4096],
        [written.length, 4096],
      ],
    });
  });

  test('a recovered take gets its waveform back', async () => {
    const device = await Device.open({ settings });
    await (await device.dictate('Letter')).transport.record();
    await device.microphone.say(voice(40));
    const folder = scratchFolder();
    cpSync(device.folder, folder, { recursive: true });
    const editor = await onlyEditor(await Device.open({ folder }));
    expect(editor.waveform().peak(20, 21) / 255).toBeCloseTo(Math.sqrt(0.3), 1);
  });

  test.each([
    ['missing', (file) => rmSync(file), [20, 120]],
    ['cut short', (file, size) => truncateSync(file, Math.floor(size * 0.6)), [78, 120]],
    [
      'zeroed in the middle',
      (file, size) => rewrite(file, (b) => b.fill(0, Math.floor(size * 0.4), Math.floor(size * 0.6))),
      [60, 80],
    ],
  ])('a take that is %s costs only its own part', async (_, harm, [from, to]) => {
    const device = await Device.open({ settings });
    const made = await device.dictate('Letter', voice(20), voice(100, 11), voice(20));
    const take = [...made.history.takes.values()][1];
    harm(path.join(device.folder, take.path), take.sizeBytes);
    await device.restart();
    const { engine } = device;
    const editor = await onlyEditor(device);
    for (const format of ['m4a', 'wav']) {
      await expect(device.export(editor, format)).rejects.toMatchObject({ code: 'audio-damaged' });
    }
    expect(filesIn(device.folder, 'exports')).toEqual([]);
    await engine.backgroundDone();
    const { gaps } = editor.state.getState();
    // Packets differ in size, so a share of the bytes is only roughly that share of the frames.
    const near = (frame) => expect.toSatisfy((got) => Math.abs(got - frame) < 15 && got >= 20 && got <= 120);
    expect(gaps).toEqual([{ from: near(from), to: near(to) }]);

    const heard = await TakeReader.use(engine.platform.files, engine.damage.note, (reader) =>
      decodeRange(editor.history.soundOf(), { from: 0, to: 140 }, reader, engine.platform.decoder),
    );
    const audible = (frame) => Math.max(...heard.subarray(frame * 1024, (frame + 1) * 1024)) > 0.2;
    expect([10, (gaps[0].from + gaps[0].to) >> 1, 130].map(audible)).toEqual([true, false, true]);

    editor.select(gaps[0]);
    await editor.deleteSelection();
    for (const format of ['m4a', 'wav'])
      expect(readFileSync(await device.export(editor, format)).length).toBeGreaterThan(500);
  });
});

test.each(['{"at":', '{"dictationId":"x","at":"5"}', 'null'])(
  'a take whose intent reads %s is recovered at the end',
  async (intent) => {
    const device = await Device.open();
    const editor = await device.dictate('Letter', stamped([100, 101]));
    await editor.transport.seek(1);
    await editor.transport.record();
    await device.microphone.say(stamped(range(200, 4)));
    await device.engine.store.commit([[`UPDATE takes SET intent = ? WHERE state = 'open'`, intent]]);
    const folder = scratchFolder();
    cpSync(device.folder, folder, { recursive: true });
    const again = await Device.open({ folder });
    expect(await currentStamps(again.engine, await onlyEditor(again))).toEqual([100, 101, ...range(200, 4)]);
  },
);

test.each(['standard', 'wav'])(
  'two %s takes back to back are captured, listed and decoded at one length',
  async (quality) => {
    const device = await Device.open({ settings: { ...PLAIN, quality } });
    const editor = await device.dictate('Letter', voice(30).subarray(700), voice(17, 9).subarray(5));
    const { versions } = editor.state.getState();
    expect(versions.map(({ frames }) => frames)).toEqual([30, 47]);
    expect(device.engine.library.get(editor.dictationId).frames).toBe(47);
    // An AAC take has one packet more than frames.
    const framesIn = (file) =>
      quality === 'wav' ? statSync(file).size / 2048 : ffmpeg(['-f', 'aac', '-i', file]).length / 1024 - 1;
    const decoded = [...editor.history.takes.values()].map((take) => framesIn(path.join(device.folder, take.path)));
    expect(decoded).toEqual([30, 17]);
    expect(ffmpeg(['-i', await device.export(editor, 'm4a')])).toHaveLength(47 * 1024);
  },
);

test('everything still plays and sends after the folder has moved', async () => {
  const device = await Device.open();
  const { dictationId } = await device.dictate('Letter', stamped(range(100, 5)));
  const preset = await savePreset(device, LOCAL_BUCKET);
  await device.close();
  const folder = scratchFolder();
  cpSync(device.folder, folder, { recursive: true });
  rmSync(device.folder, { recursive: true });
  const moved = await Device.open({ folder });
  expect(await currentStamps(moved.engine, await onlyEditor(moved))).toEqual(range(100, 5));
  await moved.engine.deliveries.send([dictationId], preset.id);
  await moved.engine.deliveries.runDue();
  expect(ffmpeg(['-i', path.join(folder, 'buckets/here/Letter.m4a')])).toHaveLength(5 * 1024);
});
