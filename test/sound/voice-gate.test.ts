import { statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { FRAME_SAMPLES, FRAMES_PER_SECOND, SAMPLE_RATE } from '@/core/audio/grid';
import { proposeThreshold } from '@/core/recording/threshold';
import { ffmpeg } from '../export/decoders';
import { Device } from '../support/device';
import { Take } from './capture';
import { atLevel, concat, LETTER, mix, noise, rmsDb, seconds, silence, spoken, tone, voices } from './material';
import { occurrences, sharpestBend } from './measures';

const room = atLevel(noise('white', 40), -66);
const inRoom = (...parts: Float32Array[]) => mix(concat(...parts), room);
const gated = (options = {}) => new Take({ voiceActivation: true, ...options });
const lengthSec = (sound: Float32Array) => sound.length / SAMPLE_RATE;
const phrase = spoken('The patient is stable.');
const softPhrase = atLevel(spoken('No fever.'), -45);

/** How often each 20 ms of sound above -52 dBFS stands in the take. */
function keptCounts(sound: Float32Array, take: Float32Array) {
  const counts = new Set<number>();
  for (let at = 0; at < sound.length; at += seconds(0.02)) {
    const block = sound.subarray(at, at + seconds(0.02));
    if (rmsDb(block) > -52) counts.add(occurrences(take, block));
  }
  return [...counts];
}

async function recorded(sound: Float32Array, quality: string) {
  const device = await Device.open({
    settings: { quality, noiseReduction: false, voiceActivation: true, thresholdDb: -30 },
  });
  const file = await device.export(await device.dictate('Take', sound), quality === 'wav' ? 'wav' : 'm4a');
  const samples = ffmpeg(file);
  return { samples, kbps: statSync(file).size / 125 / lengthSec(samples) };
}

describe('voice activation', () => {
  it('keeps all speech once, and little of the silence around it', async () => {
    for (const voice of Object.values(await voices())) {
      const sound = inRoom(silence(6), voice, silence(8), phrase, silence(6));
      const take = gated().hear(sound).stop();
      expect(keptCounts(sound, take)).toEqual([1]);
      expect(lengthSec(take) - lengthSec(voice) - lengthSec(phrase)).toBeLessThan(2);
    }
  });

  it('records nothing while it waits', () => {
    const take = gated().hear(inRoom(silence(5), softPhrase, silence(1)));
    expect(take.chain.reading).toMatchObject({ waitingForVoice: true, heldFrames: 0 });
    expect(take.stop().length).toBe(0);
  });

  it('keeps a pause shorter than the delay whole, and the clock moving through it', () => {
    const sound = inRoom(phrase, silence(2), phrase.subarray(0, seconds(0.5)));
    const take = gated().hear(sound.subarray(0, phrase.length + seconds(1.9)));
    const { waitingForVoice, heldFrames } = take.chain.reading;
    expect(waitingForVoice).toBe(false);
    expect(take.frames.length + heldFrames).toBe(Math.floor((phrase.length + seconds(1.9)) / FRAME_SAMPLES));
    expect(occurrences(gated().hear(sound).stop(), sound)).toBe(1);
  });

  it.each([
    ['before the first loud word', [silence(4), softPhrase, phrase]],
    ['before a silence that is cut', [phrase, silence(1.2), softPhrase, silence(5), phrase]],
    ['as the delay runs out', [phrase, silence(2.3), softPhrase, silence(5)]],
    ['just before Stop', [phrase, silence(1.2), softPhrase.subarray(0, seconds(0.6))]],
  ])('keeps soft words %s', (_, parts) => {
    const sound = inRoom(...parts);
    expect(keptCounts(sound, gated().hear(sound).stop())).toEqual([1]);
  });

  it('stays open for a voice that sinks a little below the threshold, but not for a hum at that level', () => {
    const sinking = inRoom(phrase, atLevel(spoken(LETTER), -39));
    expect(gated({ autoPauseDelaySec: 1 }).hear(sinking).chain.reading.waitingForVoice).toBe(false);
    const humming = mix(concat(phrase, silence(4)), atLevel(tone(100, 1), -33));
    expect(gated().hear(humming).chain.reading.waitingForVoice).toBe(true);
  });

  it.each(['wav', 'standard'])('does not click where it cuts, at %s quality', async (quality) => {
    const burst = tone(330, 0.5).map((sample, i) => sample * Math.sin((Math.PI * i) / seconds(0.5)));
    const parts = [silence(2), burst, silence(4.1), burst, silence(4.27), burst, silence(1)];
    const heard = await recorded(mix(concat(...parts), tone(130, 1, 0.03)), quality);
    expect(lengthSec(heard.samples)).toBeLessThan(4.5);
    expect(sharpestBend(heard.samples)).toBeLessThan(0.002);
  });

  it('earns no bits with the silence that it cuts', async () => {
    const burst = atLevel(noise('white', 1.5), -12);
    const { kbps } = await recorded(concat(...Array(3).fill(concat(silence(6), burst))), 'low');
    expect(kbps).toBeLessThan(32);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('has stored all that Stop would keep (noise reduction %s), %i buffers later', (noiseReduction, lag) => {
    const word = phrase.subarray(0, seconds(0.5));
    const sound = inRoom(silence(1), softPhrase, word, silence(1.5), softPhrase, silence(6), word, silence(1));
    const start = () => gated({ noiseReduction, autoPauseDelaySec: 10 });
    const [running, stored] = [start(), [] as number[]];
    for (let at = 0; at < sound.length; at += 4096) {
      stored.push(running.hear(sound.subarray(at, at + 4096)).frames.length);
    }
    // A kill is worst just as the take grows by a leap.
    const leaps = [...stored.keys()].filter((buffer) => stored[buffer] - stored[buffer - 1] > 4);
    expect(leaps.length).toBeGreaterThanOrEqual(3);
    for (const buffer of leaps.flatMap((leap) => [leap - 1, leap])) {
      const stopped = start().hear(sound.subarray(0, 4096 * (buffer + 1)));
      expect(stopped.stop().length / FRAME_SAMPLES).toBeLessThanOrEqual(stored[buffer + lag]);
    }
  });

  it('takes nothing said during Pause into the pre-roll', () => {
    const take = gated().hear(inRoom(phrase));
    take.chain.setPaused(true);
    const aside = inRoom(spoken('Off the record.', 'en+f2'));
    take.hear(aside).chain.setPaused(false);
    expect(keptCounts(aside, take.hear(inRoom(phrase)).stop())).toEqual([0]);
  });
});

describe('auto-pause', () => {
  it('pauses once after the delay, until it is resumed', () => {
    const take = new Take({ autoPause: true, autoPauseDelaySec: 2 });
    take.hear(inRoom(tone(300, 1), silence(1.5), tone(300, 1), silence(4), phrase, silence(3)));
    expect(take.autoPauses).toBe(1);
    expect(take.frames.length / FRAMES_PER_SECOND).toBeCloseTo(5.5, 1);
    take.chain.setPaused(false);
    expect(take.hear(inRoom(silence(1.5))).autoPauses).toBe(1);
    expect(take.hear(inRoom(silence(0.7))).autoPauses).toBe(2);
  });

  it('leaves silences to voice activation when both are on', () => {
    expect(gated({ autoPause: true }).hear(inRoom(phrase, silence(5))).autoPauses).toBe(0);
  });
});

describe('the proposed threshold', () => {
  it.each([-70, -55, -42])('lets speech in and keeps a room at %i dBFS out, despite a knock', (roomDb) => {
    const hum = atLevel(noise('pink', 8), roomDb);
    const meter = new Take();
    const levels = Array.from(
      { length: 60 },
      (_, i) => meter.hear(hum.subarray(i * 2048, (i + 1) * 2048)).chain.reading.levelDb,
    );
    const take = gated({ thresholdDb: proposeThreshold([-8, -12, ...levels]) });
    expect(take.hear(hum).chain.reading.waitingForVoice).toBe(true);
    expect(take.hear(mix(phrase, hum)).chain.reading.waitingForVoice).toBe(false);
  });

  it('stays within the slider', () => {
    expect([[-Infinity], [-3], [], [NaN]].map(proposeThreshold)).toEqual([-60, -10, -40, -40]);
  });
});
