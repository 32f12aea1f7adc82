import { existsSync } from 'node:fs';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_RATE } from '@/core/audio/grid';
import { AppError } from '@/core/errors';
import type { Microphone, MicrophoneListener } from '@/core/ports/audio';
import { decodedByFfmpeg } from './ffmpeg';

const BUFFER_SAMPLES = 2048;

/** A sound file as the microphone. */
export class FileMicrophone implements Microphone {
  /** Settles when the open session's file has ended or the session is closed. */
  ended: Promise<void> = Promise.resolve();
  private source: { file: string; realtime: boolean } | null = null;

  /** With `realtime` the file plays at its own pace, and else as fast as it can. */
  load(file: string, realtime = false): void {
    this.source = { file, realtime };
  }

  async open(listener: MicrophoneListener) {
    const { source } = this;
    if (!source || !existsSync(source.file)) {
      throw new AppError('microphone-missing', `There is no microphone file${source ? ` ${source.file}` : ''}`);
    }
    let closed = false;
    const play = async (): Promise<void> => {
      let due: number | undefined;
      for await (const samples of decodedByFfmpeg(['-i', `file:${source.file}`], SAMPLE_RATE)) {
        for (let at = 0; at < samples.length; at += BUFFER_SAMPLES) {
          const buffer = samples.subarray(at, at + BUFFER_SAMPLES);
          due = (due ?? performance.now()) + (buffer.length * 1000) / SAMPLE_RATE;
          await (source.realtime ? sleep(due - performance.now()) : nextTurn());
          if (closed) return;
          listener.onSamples(buffer, SAMPLE_RATE);
        }
      }
    };
    this.ended = play();
    this.ended.catch(() => closed || listener.onInterrupted());
    return { close: async () => void (closed = true) };
  }
}
