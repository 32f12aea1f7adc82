import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ADTS_HEADER_BYTES } from '@/core/audio/aac/adts';
import { NoiseShaper } from '@/core/audio/aac/noise-shaper';
import { FRAMES_PER_SECOND } from '@/core/audio/grid';
import { atLevel, concat, noise, silence } from '../sound/material';
import { dictation, onsets, packetsOf, preEchoDb, stoi, throughBoth, throughOurs } from './measures';

const [quietRoom, loudRoom] = [await dictation('quiet'), await dictation('loud')];
const [vowels, knocks, snaps] = [onsets('vowel'), onsets('knock'), onsets('snap')];
const kbpsOf = (packets) =>
  (packets.reduce((sum, { length }) => sum + length, 0) * FRAMES_PER_SECOND) / packets.length / 125;

describe.each([
  [32, -39, -35],
  [64, -55, -50],
  [128, -61, -50],
])('at %i kbps', (kbps, loudestPreEchoDb, loudestBeforeSnapDb) => {
  test.each([
    ['quiet', quietRoom],
    ['loud', loudRoom],
  ])("speech in a %s room is as intelligible as ffmpeg's, at three quarters of its size", (_, sound) => {
    const { ours, peer } = throughBoth(sound, kbps);
    expect(ours.bytes / peer.bytes).toBeLessThan(0.75);
    expect(stoi(ours.heard, sound)).toBeGreaterThan(stoi(peer.heard, sound) - 0.003);
  });

  test('a quiet pause costs little more than its headers', () => {
    const headersKbps = (ADTS_HEADER_BYTES * FRAMES_PER_SECOND) / 125;
    expect(kbpsOf(packetsOf(quietRoom, kbps).slice(-80)) - headersKbps).toBeLessThan(2);
  });

  test('every prefix of the hardest sound stays under the ceiling', () => {
    const hiss = atLevel(noise('white', 2), -10);
    const packets = packetsOf(concat(hiss, silence(0.3), knocks, hiss), kbps);
    expect(Math.max(...packets.map((_, last) => kbpsOf(packets.slice(0, last + 1))))).toBeLessThan(kbps);
  });

  test.each([
    ['vowel', vowels, loudestPreEchoDb],
    ['knock', knocks, loudestPreEchoDb],
    ['snap', snaps, loudestBeforeSnapDb],
  ])('a sudden %s has no pre-echo', (_, sound, loudestDb) => {
    expect(preEchoDb(throughOurs(sound, kbps).heard)).toBeLessThan(loudestDb);
  });
});

test('rumble does not take the bits from the bands above it', async () => {
  const sound = await dictation('rumbling');
  expect(stoi(throughOurs(sound, 64).heard, sound)).toBeGreaterThan(0.985);
});

test('temporal noise shaping is what keeps the noise of a knock from spreading before it', () => {
  const shaped = preEchoDb(throughOurs(knocks, 32).heard);
  const shape = vi.spyOn(NoiseShaper.prototype, 'shape').mockImplementation(NoiseShaper.prototype.skip);
  onTestFinished(() => shape.mockRestore());
  expect(preEchoDb(throughOurs(knocks, 32).heard) - shaped).toBeGreaterThan(2);
});
