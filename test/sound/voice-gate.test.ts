import { describe, expect, it } from 'vitest';
import { FRAME_SAMPLES, FRAMES_PER_SECOND, SAMPLE_RATE } from '@/core/audio/grid';
import { proposeThreshold } from '@/core/recording/threshold';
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
    ['inside a silence that is cut', [phrase, silence(1.2), softPhrase, silence(5), phrase]],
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

  it('does not click where it cuts', () => {
    const burst = tone(330, 0.5).map((sample, i) => sample * Math.sin((Math.PI * i) / seconds(0.5)));
    const sound = mix(concat(silence(2), burst, silence(4.1), burst, silence(4.27), burst), tone(130, 1, 0.03));
    expect(sharpestBend(gated().hear(sound).stop())).toBeLessThan(0.002);
  });

  it.each([false, true])(
    'saves speech within 0.4 s, even behind the longest pause (noise reduction %s)',
    (noiseReduction) => {
      const take = gated({ noiseReduction, autoPauseDelaySec: 10 });
      const before = inRoom(phrase, silence(9));
      take.hear(before).hear(phrase.subarray(0, seconds(0.4)));
      expect(take.frames.length * FRAME_SAMPLES).toBeGreaterThan(before.length + seconds(0.25));
    },
  );

  it('hands a held pause on in portions', () => {
    const take = gated().hear(inRoom(phrase, silence(2.3)));
    for (let at = 0; at < seconds(1); at += FRAME_SAMPLES) {
      const before = take.frames.length;
      take.hear(phrase.subarray(at, at + FRAME_SAMPLES));
      expect(take.frames.length - before).toBeLessThan(16);
    }
    expect(take.chain.reading.heldFrames).toBe(0);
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
