import path from 'node:path';
import { expect, test } from 'vitest';
import { runWithPorts } from '../../tools/hermes/run-with-ports';
import { ffmpeg, ffprobe } from '../export/decoders';
import { concat, rmsDb, seconds, spoken, tone } from '../sound/material';
import { pitchHz } from '../sound/measures';
import { scratchFolder } from '../support/device';

const rate = 48000;

test('the whole engine records, edits, reopens, plays, exports, sends, imports and restores on Hermes', async () => {
  const folder = scratchFolder();
  const sentence = spoken('Thank you for your letter.', 'en', rate);
  const [letter, inserted, overwritten] = [
    tone(440, 4, 0.25, rate),
    tone(880, 1, 0.25, rate),
    tone(1320, 1, 0.25, rate),
  ];
  const input = { rate, letter, inserted, overwritten, speech: concat(new Float32Array(4 * rate), sentence) };

  const { exports, heard, ...state } = await runWithPorts('test/hermes/engine-entry.ts', folder, input);

  expect(state).toEqual({
    found: [['Müller ./. Öz', 'Gericht']],
    causes: ['record', 'insert', 'overwrite', 'delete'],
    redo: 'delete',
    jobs: ['Müller - Öz Gericht.m4a'],
    notices: [],
  });
  const [m4a, wav, speech, restoredImport] = exports.map((file) => path.join(folder, file.path));
  const delivered = path.join(folder, 'buckets/office/in/Müller - Öz Gericht.m4a');
  for (const sound of [...[m4a, wav, delivered, restoredImport].map(ffmpeg), concat(...heard)]) {
    expect(sound.length / seconds(1)).toBeCloseTo(5.05, 1);
    const pitchIn = (second) => pitchHz(sound.subarray(seconds(second + 0.25), seconds(second + 0.75)));
    expect([0, 1, 2, 3, 4].map((second) => Math.round(pitchIn(second) / 10) * 10)).toEqual([440, 880, 440, 1320, 440]);
  }
  expect(ffprobe(m4a).format.tags.title).toBe('Müller ./. Öz');
  expect(ffprobe(m4a).chapters.at(-1).tags.title).toBe('Absatz ändern');
  expect(ffmpeg(speech).length / seconds(1)).toBeLessThan(sentence.length / rate + 1);
  expect(rmsDb(ffmpeg(speech))).toBeGreaterThan(rmsDb(sentence) - 4);
});
