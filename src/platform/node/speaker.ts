import { SAMPLE_RATE } from '@/core/audio/grid';
import type { Speaker } from '@/core/ports/audio';

/** Node has no sound device, so this keeps time and hands each buffer that has "played" to `onSound`. */
export function nodeSpeaker(onSound: (samples: Float32Array) => void = () => {}, speed = 1): Speaker {
  return {
    async open(listener) {
      const queue: Float32Array[] = [];
      let finished = 0;
      let startedAt = 0;
      let timer: NodeJS.Timeout | undefined;
      const samplesPerMs = (SAMPLE_RATE * speed) / 1000;

      function playFirst(): void {
        const [samples] = queue;
        if (!samples) return;
        startedAt = performance.now();
        timer = setTimeout(() => {
          queue.shift();
          finished += samples.length;
          playFirst();
          onSound(samples);
          listener.onBufferEnded();
        }, samples.length / samplesPerMs);
      }

      return {
        enqueue: (samples) => queue.push(samples) === 1 && playFirst(),
        playedSamples: () =>
          finished + Math.min(queue[0]?.length ?? 0, Math.floor((performance.now() - startedAt) * samplesPerMs)),
        close: () => clearTimeout(timer),
      };
    },
  };
}
