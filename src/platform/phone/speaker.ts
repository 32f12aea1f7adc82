import type { AudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/core/audio/grid';
import { toAppError } from '@/core/errors';
import type { Speaker, SpeakerListener, SpeakerSession } from '@/core/ports/audio';
import { closeOutput, openOutput } from './audio-output';
import { claimAudio } from './audio-session';
import { watchHeadset } from './headset';

/** The library keeps a source's listener for ever, and with it all that the listener holds, such as decoded sound. */
function detachable(listener: (() => void) | null) {
  return { call: () => listener?.(), detach: () => void (listener = null) };
}

function play(context: AudioContext, listener: SpeakerListener, release: () => Promise<void>): SpeakerSession {
  const source = context.createBufferQueueSource();
  const queuedLengths: number[] = [];
  let endedSamples = 0;
  let headStartedAt = 0;
  let closed = false;

  const headset = watchHeadset(() => listener.onInterrupted());
  const bufferEnded = detachable(() => {
    const length = queuedLengths.shift() ?? 0;
    endedSamples += length;
    headStartedAt = Math.min(context.currentTime, headStartedAt + length / SAMPLE_RATE);
    headset.check();
    listener.onBufferEnded();
  });
  source.onBufferEnded = bufferEnded.call;
  source.connect(context.destination);
  // The library refuses its own default offset.
  source.start(0, 0);

  return {
    enqueue(samples) {
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
      buffer.getChannelData(0).set(samples);
      if (queuedLengths.length === 0) headStartedAt = context.currentTime;
      queuedLengths.push(samples.length);
      source.enqueueBuffer(buffer);
    },
    playedSamples() {
      const sinceHead = Math.floor((context.currentTime - headStartedAt) * SAMPLE_RATE);
      return endedSamples + Math.min(queuedLengths[0] ?? 0, sinceHead);
    },
    close() {
      if (closed) return;
      closed = true;
      headset.stop();
      bufferEnded.detach();
      source.stop();
      source.disconnect();
      void closeOutput().then(release, release);
    },
  };
}

export const speaker: Speaker = {
  async open(listener) {
    let release: (() => Promise<void>) | undefined;
    try {
      release = await claimAudio('playback', () => listener.onInterrupted());
      return play(await openOutput(), listener, release);
    } catch (error) {
      await release?.();
      throw toAppError(error, 'speaker-failed');
    }
  },
};
