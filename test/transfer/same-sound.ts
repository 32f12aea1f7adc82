import assert from 'node:assert/strict';
import { ffmpeg, rmsDb } from '../sound/material';

/** Every tenth of a second is what ffmpeg makes of the whole file, so no join between windows can hide. */
export function expectSound(samples, file, { floorDb = -45, paddingFrames = 1 } = {}) {
  const expected = ffmpeg(['-i', file, '-rematrix_maxval', '1']);
  assert.ok(
    Math.abs(samples.length - expected.length) <= paddingFrames * 1024,
    `${file} has ${samples.length} samples, not ${expected.length}`,
  );
  for (let at = 1000; at + 6000 < expected.length; at += 4410) {
    const errorDb = rmsDb(expected.subarray(at, at + 4410).map((sample, i) => sample - samples[at + i]));
    assert.ok(errorDb < floorDb, `${file} is off by ${errorDb} dB at sample ${at}`);
  }
}
