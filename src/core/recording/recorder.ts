import { createStore } from 'zustand/vanilla';
import { msToFrames } from '../audio/grid';
import type { Peaks } from '../audio/peaks';
import { AppError, toAppError } from '../errors';
import type { StopReason } from '../notices';
import type { Parts } from '../parts';
import type { MicrophoneSession } from '../ports/audio';
import { salvageTake } from '../takes/salvage';
import { discardTakes } from '../takes/sweep';
import { MAX_TAKE_FRAMES, newTakeFile, openTake, type Intent, type Take } from '../takes/take';
import { takeFormatOf, TakeWriter } from '../takes/take-writer';
import { CaptureChain, type InputReading } from './capture-chain';
import { watchForSilence } from './watchdog';

export interface RecorderState {
  /** `starting` lasts until the first sound arrives. */
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  take: (Intent & { id: string }) | null;
  /** The open take's length. This and `reading` change with every buffer, so select only what you show. */
  frames: number;
  reading: InputReading | null;
  /** Paused by a silence, not by the user. */
  autoPaused: boolean;
  /** Less than a minute is left of the take. */
  nearLimit: boolean;
  /** The microphone gives nothing, or nothing but zeros. */
  microphoneDead: boolean;
}

export interface LiveTake extends Intent {
  frames: number;
  /** The voice gate may still be holding the rest. */
  storedFrames: number;
  peaks: Peaks;
}

interface Session {
  intent: Intent;
  writer: TakeWriter;
  chain: CaptureChain;
  save(take: Take): Promise<void>;
  microphone: MicrophoneSession | null;
  watchdog: ReturnType<typeof watchForSilence> | null;
  nextRoomCheck: number;
  finishing: Promise<void> | null;
}

const IDLE: RecorderState = {
  status: 'idle',
  take: null,
  frames: 0,
  reading: null,
  autoPaused: false,
  nearLimit: false,
  microphoneDead: false,
};
const NEAR_LIMIT_FRAMES = MAX_TAKE_FRAMES - msToFrames(60_000);
const ROOM_CHECK_FRAMES = msToFrames(2000);

/** idle → starting → recording ⇄ paused → saving → idle. The microphone's buffers drive it, not timers. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => IDLE);
  private session: Session | null = null;

  constructor(private readonly parts: Omit<Parts, 'recorder'>) {}

  live(): LiveTake | null {
    if (!this.session) return null;
    const { intent, writer } = this.session;
    return { ...intent, frames: this.state.getState().frames, storedFrames: writer.frames, peaks: writer.peaks };
  }

  /** Only when idle. Resolves once the microphone is open. */
  async start(intent: Intent, save: Session['save']): Promise<void> {
    const { platform, storage } = this.parts;
    const session = (this.session = this.newSession(intent, save));
    this.state.setState({ ...IDLE, status: 'starting', take: { ...intent, id: session.writer.file.id } });
    try {
      if (storage.state.getState().room === 'full' && (await storage.checkRoom()) === 'full') {
        throw new AppError('storage-full', 'Less than 10 MB are free');
      }
      session.writer.prepare();
      const microphone = await platform.microphone.open({
        onSamples: (samples, sampleRate) => this.onSamples(session, samples, sampleRate),
        onInterrupted: () => void this.finish(session, 'interrupted'),
      });
      if (session.finishing) return await microphone.close();
      session.microphone = microphone;
      session.watchdog = watchForSilence(platform.clock, () => this.state.setState({ microphoneDead: true }));
    } catch (error) {
      await this.finish(session);
      throw error;
    }
  }

  /** The microphone stays open, so that resuming is instant and iOS keeps the app running. */
  pause(autoPaused = false): void {
    const { status } = this.state.getState();
    if (!this.session || (status !== 'recording' && status !== 'starting')) return;
    if (!autoPaused) this.session.chain.setPaused(true);
    this.state.setState({ status: 'paused', autoPaused, frames: this.session.writer.frames });
  }

  resume(): void {
    if (!this.session || this.state.getState().status !== 'paused') return;
    this.session.chain.setPaused(false);
    this.state.setState({ status: this.state.getState().reading ? 'recording' : 'starting', autoPaused: false });
  }

  /** Closes the open take, if any, and saves it. A reason or a failure becomes a notice. */
  async stop(reason?: StopReason): Promise<void> {
    if (this.session) await this.finish(this.session, reason);
  }

  private newSession(intent: Intent, save: Session['save']): Session {
    const { platform, store, settings } = this.parts;
    const { quality } = settings.values;
    const file = newTakeFile(platform.newId(), intent.dictationId, takeFormatOf(quality), platform.clock.now());
    const createFile = async () => {
      await store.commit([openTake(file, intent)]);
      return platform.files.create(file.path);
    };
    const writer = new TakeWriter(file, quality, createFile, () => void this.finish(session));
    const chain = new CaptureChain(settings.values, writer, () => this.pause(true));
    const session = {
      intent,
      writer,
      chain,
      save,
      microphone: null,
      watchdog: null,
      nextRoomCheck: 0,
      finishing: null,
    };
    return session;
  }

  private onSamples(session: Session, samples: Float32Array, sampleRate: number): void {
    // A microphone that opened only after Stop has no part in the take.
    if (this.session !== session || (session.finishing && !session.microphone)) return;
    const { chain, writer } = session;
    chain.push(samples, sampleRate);
    session.watchdog?.feed();
    const reading = { ...chain.reading };
    const frames = Math.min(MAX_TAKE_FRAMES, writer.frames + reading.heldFrames);
    this.state.setState(({ status }) => ({
      status: status === 'starting' ? 'recording' : status,
      frames,
      reading,
      nearLimit: frames >= NEAR_LIMIT_FRAMES,
      microphoneDead: reading.dead,
    }));
    if (writer.full) void this.finish(session, 'limit');
    else if (writer.frames >= session.nextRoomCheck) void this.checkRoom(session);
  }

  private async checkRoom(session: Session): Promise<void> {
    session.nextRoomCheck = session.writer.frames + ROOM_CHECK_FRAMES;
    if ((await this.parts.storage.checkRoom()) === 'full') await this.finish(session, 'storage-low');
  }

  private finish(session: Session, reason?: StopReason): Promise<void> {
    // Deferred, so that a call from inside a buffer does not flush the chain in the middle of its work.
    return (session.finishing ??= Promise.resolve().then(async () => {
      this.state.setState({ status: 'saving' });
      session.watchdog?.cancel();
      await session.microphone?.close().catch(this.parts.notices.failed);
      session.microphone = null;
      session.chain.flush();
      await this.keep(session, reason);
      this.session = null;
      this.state.setState(IDLE);
    }));
  }

  private async keep({ writer, intent: { dictationId }, save }: Session, reason?: StopReason): Promise<void> {
    const { notices, recovery, store, platform } = this.parts;
    try {
      let failure: AppError | undefined;
      const take = await writer.finish().catch((error: unknown) => {
        failure = toAppError(error);
        return salvageTake(platform.files, writer.file);
      });
      if (take) await save(take);
      else await discardTakes(store, platform.files, [writer.file.id]).catch(() => recovery.owe());
      if (failure) notices.post({ kind: 'take-cut-short', dictationId, error: failure });
      else if (reason) notices.post({ kind: 'take-ended', dictationId, reason });
    } catch (error) {
      recovery.owe();
      notices.post({ kind: 'take-unsaved', dictationId, error: toAppError(error) });
    }
  }
}
