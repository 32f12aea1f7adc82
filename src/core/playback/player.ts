import { createStore } from 'zustand/vanilla';
import { FRAME_SAMPLES } from '../audio/grid';
import type { Notices } from '../notices';
import type { SpeakerSession } from '../ports/audio';
import type { Platform } from '../ports/platform';
import type { Damage } from '../takes/damage';
import type { Sound } from '../takes/sound';
import { soundSource } from './sound-source';
import { createSpeedStream, type SoundChunk } from './speed-stream';

export interface PlayRequest {
  dictationId: string;
  version: number;
  kind: 'listen' | 'wind' | 'preview';
  sound: Sound;
  /** In frames. */
  from: number;
  to?: number;
  /** Negative when rewinding. */
  speed: number;
  /** Hears where playback ended, whatever the reason. */
  onEnd(position: number): void;
}

/** About 1.6 s, which outlasts a slow decode or a busy screen. */
const QUEUED_CHUNKS = 8;

interface Run {
  request: PlayRequest;
  stream: ReturnType<typeof createSpeedStream>;
  speaker: SpeakerSession | null;
  queued: SoundChunk[];
  /** Output samples of the chunks that have ended. */
  finishedSamples: number;
  /** The source sample at which those chunks ended. */
  reached: number;
  filling: boolean;
  exhausted: boolean;
}

/** Plays one version at a time. The speaker's events drive it, so it runs on while timers are stopped. */
export class Player {
  readonly state = createStore<{ playing: PlayRequest | null }>(() => ({ playing: null }));
  private run: Run | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly damage: Damage,
    private readonly notices: Notices,
  ) {}

  /** Resolves once the speaker is open. */
  async play(request: PlayRequest): Promise<void> {
    this.stop();
    const start = Math.round(request.from) * FRAME_SAMPLES;
    const source = soundSource(request.sound, this.platform, this.damage.note, request.to);
    const stream = createSpeedStream(source, start, request.speed);
    const progress = { queued: [], finishedSamples: 0, reached: start, filling: false, exhausted: false };
    const run: Run = (this.run = { request, stream, speaker: null, ...progress });
    this.state.setState({ playing: request });
    void this.fill(run);
    try {
      const speaker = await this.platform.speaker.open({
        onBufferEnded: () => this.onBufferEnded(run),
        onInterrupted: () => this.end(run),
      });
      if (this.run !== run) return speaker.close();
      run.speaker = speaker;
      for (const { samples } of run.queued) speaker.enqueue(samples);
    } catch (error) {
      this.end(run);
      throw error;
    }
  }

  stop(): void {
    if (this.run) this.end(this.run);
  }

  /** The frame that is being heard, between frames too. */
  position(): number {
    if (!this.run) return 0;
    const { speaker, queued, finishedSamples } = this.run;
    let heard = Math.max(0, (speaker?.playedSamples() ?? 0) - finishedSamples);
    let { reached } = this.run;
    for (const { samples, from, to } of queued) {
      reached = from + (to - from) * Math.min(1, heard / samples.length);
      if ((heard -= samples.length) <= 0) break;
    }
    return reached / FRAME_SAMPLES;
  }

  private onBufferEnded(run: Run): void {
    const chunk = run.queued.shift();
    run.finishedSamples += chunk?.samples.length ?? 0;
    run.reached = chunk?.to ?? run.reached;
    void this.fill(run);
  }

  private async fill(run: Run): Promise<void> {
    if (run.filling) return;
    run.filling = true;
    try {
      while (this.run === run && !run.exhausted && run.queued.length < QUEUED_CHUNKS) {
        const chunk = await run.stream.next();
        run.exhausted = !chunk;
        if (!chunk || this.run !== run) break;
        run.queued.push(chunk);
        run.speaker?.enqueue(chunk.samples);
      }
      if (run.exhausted && run.queued.length === 0) this.end(run);
    } catch (error) {
      if (this.run === run) this.notices.failed(error);
      this.end(run);
    }
    run.filling = false;
  }

  private end(run: Run): void {
    if (this.run !== run) return;
    const position = this.position();
    this.run = null;
    run.speaker?.close();
    run.request.onEnd(position);
    this.state.setState({ playing: null });
  }
}
