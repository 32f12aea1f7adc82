import { AacEncoder } from '../audio/aac/encoder';
import { SAMPLE_RATE } from '../audio/grid';
import type { Clock } from '../ports/clock';
import { CaptureChain, type CaptureOptions } from '../recording/capture-chain';
import { BITRATES_KBPS } from '../takes/take-writer';

const SECONDS = 4;
const BUFFERS_A_SECOND = 10;

const HARDEST: CaptureOptions = {
  noiseReduction: true,
  voiceActivation: false,
  thresholdDb: -40,
  autoPause: false,
  autoPauseDelaySec: 3,
};

/** The share of its time that the app's thread spends on a recording at the most demanding settings. */
export async function measureCaptureLoad(clock: Clock): Promise<number> {
  const encoder = new AacEncoder(BITRATES_KBPS.high);
  const chain = new CaptureChain(HARDEST, { hold: (frame) => void encoder.encode(frame), keep() {}, drop() {} });
  const sound = Float32Array.from({ length: SAMPLE_RATE / BUFFERS_A_SECOND }, (_, i) => 0.2 * Math.sin(i * i * 1e-4));
  let busyMs = 0;
  for (let buffer = 0; buffer < SECONDS * BUFFERS_A_SECOND; buffer++) {
    const start = clock.now();
    chain.push(sound, SAMPLE_RATE);
    busyMs += clock.now() - start;
    await clock.breathe();
  }
  return busyMs / (SECONDS * 1000);
}
