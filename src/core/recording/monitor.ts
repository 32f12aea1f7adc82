import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors';
import type { LongWork } from '../pace';
import type { Parts } from '../parts';
import type { MicrophoneListener } from '../ports/audio';
import { CaptureChain } from './capture-chain';
import { proposeThreshold } from './threshold';

const ROOM_MEASURE_MS = 3000;
const PROGRESS_STEP_MS = 100;

/** The live level for Settings. It stores nothing, and during a take it shows the recorder's own level. */
export class Monitor {
  /** Null while the microphone is closed. */
  readonly state = createStore<{ levelDb: number | null }>(() => ({ levelDb: null }));
  private release: (() => Promise<void>) | null = null;
  /** A phone has one recorder, and a late close would silence whoever opened it next. */
  private closed = Promise.resolve();

  constructor(private readonly parts: Omit<Parts, 'monitor'>) {}

  async start(): Promise<void> {
    if (this.release) return;
    const { recorder, platform, settings } = this.parts;
    if (recorder.live()) {
      const unsubscribe = recorder.state.subscribe(({ reading }) =>
        reading ? this.state.setState({ levelDb: reading.levelDb }) : void this.stop(),
      );
      this.release = async () => unsubscribe();
      return;
    }
    const chain = new CaptureChain(settings.values, { hold() {}, keep() {}, drop() {} });
    chain.setPaused(true);
    const listener: MicrophoneListener = {
      onSamples: (samples, sampleRate) => {
        chain.push(samples, sampleRate);
        if (this.release) this.state.setState({ levelDb: chain.reading.levelDb });
      },
      onInterrupted: () => void this.stop(),
    };
    const opening = this.closed.then(() => platform.microphone.open(listener));
    this.release = () => opening.then((microphone) => microphone.close()).catch(() => {});
    await opening.catch(async (error: unknown) => {
      await this.stop();
      throw error;
    });
  }

  /** Resolves once the microphone is closed, also if an earlier call began that. */
  async stop(): Promise<void> {
    const { release } = this;
    if (release) {
      this.release = null;
      this.state.setState({ levelDb: null });
      this.closed = release();
    }
    await this.closed;
  }

  /** Listens to the room for a few seconds and proposes a threshold. Leaves the monitor running. */
  async measureRoom({ signal, onProgress }: LongWork = {}): Promise<number> {
    await this.start();
    const levels: number[] = [];
    const unsubscribe = this.state.subscribe(({ levelDb }) => levelDb !== null && levels.push(levelDb));
    for (let passed = 0; passed < ROOM_MEASURE_MS && !signal?.aborted; passed += PROGRESS_STEP_MS) {
      onProgress?.(passed / ROOM_MEASURE_MS);
      await new Promise<void>((resolve) => this.parts.platform.clock.after(PROGRESS_STEP_MS, resolve));
    }
    unsubscribe();
    if (!this.release || signal?.aborted) throw new AppError('cancelled');
    if (levels.length === 0) throw new AppError('microphone-missing', 'The microphone gave no sound');
    return proposeThreshold(levels);
  }
}
