import { SAMPLE_RATE } from '@/core/audio/grid';
import { toAppError } from '@/core/errors';
import type { Speaker, SpeakerListener, SpeakerSession } from '@/core/ports/audio';
import { AudioDevice } from './audio-device';

/** The audio thread runs ahead of `currentTime`. A buffer that starts in its past would overlap the next one. */
const LEAD_SECONDS = 0.02;

/** Where a buffer lies on the context's clock, in samples. */
interface Slot {
  start: number;
  end: number;
}

function play(context: AudioContext, listener: SpeakerListener, session: AbortController): SpeakerSession {
  const sources = new Set<AudioBufferSourceNode>();
  const unheard: Slot[] = [];
  let heard = 0;
  let queueEnd = 0;
  const clock = (offsetSeconds: number) => Math.round((context.currentTime + offsetSeconds) * SAMPLE_RATE);

  return {
    enqueue(samples) {
      if (session.signal.aborted) return;
      const buffer = context.createBuffer(1, Math.max(1, samples.length), SAMPLE_RATE);
      buffer.getChannelData(0).set(samples);
      const source = new AudioBufferSourceNode(context, { buffer });
      const start = queueEnd > clock(context.baseLatency) ? queueEnd : clock(context.baseLatency + LEAD_SECONDS);
      queueEnd = start + samples.length;
      unheard.push({ start, end: queueEnd });
      sources.add(source);
      source.onended = () => {
        sources.delete(source);
        listener.onBufferEnded();
      };
      source.connect(context.destination);
      source.start(start / SAMPLE_RATE);
    },

    playedSamples() {
      const now = sources.size === 0 ? Infinity : clock(-(context.outputLatency || 0));
      for (let slot = unheard[0]; slot && slot.start < now; slot = unheard[0]) {
        const reached = Math.min(now, slot.end);
        heard += reached - slot.start;
        slot.start = reached;
        if (reached === slot.end) unheard.shift();
      }
      return heard;
    },

    close() {
      for (const source of sources) {
        source.onended = null;
        source.stop();
      }
      unheard.length = 0;
      session.abort();
    },
  };
}

export function createSpeaker(): Speaker {
  // At the buffers' own rate they join sample for sample, and the browser resamples the sum.
  const device = new AudioDevice({ sampleRate: SAMPLE_RATE });
  return {
    async open(listener) {
      const session = new AbortController();
      const interrupt = () => listener.onInterrupted();
      try {
        await device.use(session.signal, interrupt);
      } catch (error) {
        session.abort();
        throw toAppError(error, 'speaker-failed');
      }
      // A page cannot tell which device has gone, and a dictation must not move from a headset into the room.
      navigator.mediaDevices.addEventListener('devicechange', interrupt, { signal: session.signal });
      return play(device.context, listener, session);
    },
  };
}
