import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runOnHermes } from '../../tools/hermes/run';
import { ffmpeg, ffprobe } from '../export/decoders';
import { spoken } from '../sound/material';
import { scratchFolder } from '../support/device';
import encodeToMp4 from './mp4-entry';

function snrDb(heard, said) {
  const power = heard.reduce((sum, _, i) => sum + said[i] ** 2, 0);
  return 10 * Math.log10(power / heard.reduce((sum, sample, i) => sum + (sample - said[i]) ** 2, 0));
}

test.each([32, 64, 128])(
  'the encoder and the MPEG-4 writer give the same sound on Hermes as on Node, at %i kbps',
  async (bitrateKbps) => {
    const input = { samples: spoken('Dear Mrs Miller, thank you for your letter.', 'en', 44100), bitrateKbps };
    const [onHermes, onNode] = ['hermes.m4a', 'node.m4a'].map((name) => path.join(scratchFolder(), name));
    writeFileSync(onHermes, await runOnHermes('test/hermes/mp4-entry.ts', input));
    writeFileSync(onNode, await encodeToMp4(input));

    const [heard, expected] = [onHermes, onNode].map(ffmpeg);
    expect(heard.length).toBe(expected.length);
    expect(snrDb(heard, expected)).toBeGreaterThan(60);
    expect(snrDb(heard, input.samples)).toBeGreaterThan(12);
    expect(ffprobe(onHermes).format.tags.title).toBe('Müller');
  },
);
