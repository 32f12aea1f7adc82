import { expect, test } from 'vitest';
import { nodeSpeaker } from '@/platform/node/speaker';
import { Device } from '../support/device';
import { concat, rmsDb, seconds, tone } from './material';
import { pitchHz, sharpestBend } from './measures';

test('winding is heard at natural pitch, in both directions and across edits', async () => {
  const buffers = [];
  const speaker = nodeSpeaker((samples) => buffers.push(samples), 1000);
  const settings = { quality: 'standard', noiseReduction: false };
  const device = await Device.open({ settings, adapt: (platform) => ({ ...platform, speaker }) });
  const editor = await device.dictate('Letter', tone(200, 8));
  await device.engine.settings.update({ quality: 'wav' });
  await device.record(editor, tone(300, 4), { at: 172 });
  await device.record(editor, tone(450, 4));
  const { state } = device.engine.player;

  for (const speed of [2, 4, 8, -2, -4, -8]) {
    await editor.transport.seek(speed > 0 ? 0 : Infinity);
    await editor.transport.windAt(speed);
    await expect.poll(() => state.getState().playing, { timeout: 30_000 }).toBeNull();
    const heard = concat(...buffers.splice(0));
    const quarter = seconds(4 / Math.abs(speed));
    expect(heard.length / quarter).toBeCloseTo(4, 1);
    // A rewinding grain plays what lies before the playhead, so each part is sampled in its middle.
    const parts = [0.5, 1.5, 2.5, 3.5].map((at) => heard.subarray(at * quarter - 2205, at * quarter + 2205));
    const pitches = speed > 0 ? [200, 300, 200, 450] : [450, 200, 300, 200];
    parts.forEach((part, index) => {
      expect(Math.abs(pitchHz(part) / pitches[index] - 1)).toBeLessThan(0.1);
      expect(rmsDb(part)).toBeCloseTo(rmsDb(tone(200, 1)), 0);
    });
    expect(sharpestBend(heard.subarray(seconds(0.05), -seconds(0.05)))).toBeLessThan(0.01);
  }
});
