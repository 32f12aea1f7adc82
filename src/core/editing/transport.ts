import type { StoreApi } from 'zustand/vanilla';
import { FRAMES_PER_SECOND } from '../audio/grid';
import { AppError } from '../errors';
import type { Parts } from '../parts';
import type { PlayRequest } from '../playback/player';
import type { LiveTake } from '../recording/recorder';
import { MAX_DICTATION_FRAMES } from '../takes/take';
import type { EditorState } from './editor';
import type { History } from './history';
import { addedFrames } from './version';

export type Direction = 1 | -1;

export const LISTENING_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2];

const NEXT_WIND_SPEED: Record<number, number> = { 2: 4, 4: 8, 8: 2 };
const SKIP_SECONDS: Record<number, number> = { 2: 5, 4: 15, 8: 60 };
const PREVIEW_LEAD_SECONDS = 2;

/** Going back skips a mark that has only just been passed, or a second tap could never get beyond it. */
const MARK_GRACE_SECONDS = 1;

/** The keys of a handheld, for one dictation. One thing sounds at a time, so each key first ends what it must. */
export class Transport {
  private pausedWhileListening = false;

  constructor(
    private readonly history: History,
    private readonly editor: StoreApi<EditorState>,
    private readonly parts: Parts,
  ) {}

  get resting(): boolean {
    return !this.liveTake() && !this.playing;
  }

  get playing(): boolean {
    return this.parts.player.state.getState().playing?.dictationId === this.history.dictationId;
  }

  get listening(): boolean {
    return this.playback()?.kind === 'listen';
  }

  /** A take is open and not paused. */
  get capturing(): boolean {
    const { status } = this.parts.recorder.state.getState();
    return this.liveTake() !== null && (status === 'starting' || status === 'recording');
  }

  /** The playhead right now, between frames too. */
  position(): number {
    const take = this.liveTake();
    if (take) return take.at + take.frames;
    return this.playback() ? this.parts.player.position() : this.editor.getState().playhead;
  }

  liveTake(): LiveTake | null {
    const take = this.parts.recorder.live();
    return take?.dictationId === this.history.dictationId ? take : null;
  }

  /** Starts a take at the playhead, or resumes the paused one. Rejects if the microphone or the disk refuses. */
  async record(): Promise<void> {
    const { recorder, recovery, turn, monitor } = this.parts;
    const opening = await turn(async () => {
      if (this.liveTake() && recorder.state.getState().status !== 'saving') return recorder.resume();
      await Promise.all([this.silence(), monitor.stop()]);
      await recovery.retryIfOwed();
      if (this.history.frames >= MAX_DICTATION_FRAMES) throw new AppError('too-long', 'The dictation is at its limit');
      const { playhead: at, mode, current } = this.editor.getState();
      const intent = { dictationId: this.history.dictationId, version: current?.number ?? null, at, mode };
      this.editor.setState({ selection: null });
      const opened = recorder.start(intent, async (take) => {
        const version = await this.history.addTake(take, intent);
        this.place(version.at + addedFrames(version));
      });
      // Wrapped, so that a question about permission does not hold up every other key.
      return { opened };
    });
    await opening?.opened;
  }

  /** Keeps a take open; ends listening where it is. */
  pause(): Promise<void> {
    return this.parts.turn(() => (this.liveTake() ? this.parts.recorder.pause() : this.stopPlaying()));
  }

  /** Closes the take, which writes one version, or ends listening. */
  stop(): Promise<void> {
    return this.atRest(async () => {});
  }

  /** Plays the selection if there is one, and else from the playhead; from the start if that is at the end. */
  play(): Promise<void> {
    const resumes = this.playback() === null;
    return this.sound(() => {
      const { playhead, frames, selection } = this.editor.getState();
      const { playbackSpeed: speed, autoBackspaceSec } = this.parts.settings.values;
      const backspace = this.pausedWhileListening && resumes ? autoBackspaceSec * FRAMES_PER_SECOND : 0;
      const { from, to } = selection ?? { from: 0, to: frames };
      const start = playhead < from || playhead >= to ? from : Math.max(from, playhead - backspace);
      return { kind: 'listen', from: start, to, speed };
    });
  }

  /** For all listening from now on, and at once for what is being heard. */
  async setSpeed(playbackSpeed: number): Promise<void> {
    await this.parts.settings.update({ playbackSpeed });
    if (this.listening) await this.play();
  }

  /** Each tap in the same direction steps through 2x, 4x and 8x. */
  wind(direction: Direction): Promise<void> {
    return this.windAt(direction * (NEXT_WIND_SPEED[this.windSpeed(direction)] ?? 2));
  }

  /** A negative speed rewinds. */
  windAt(speed: number): Promise<void> {
    return this.sound(() => ({ kind: 'wind', from: this.editor.getState().playhead, speed }));
  }

  /** One jump of a held key: 5, 15 or 60 s for the step 2x, 4x or 8x. */
  skip(direction: Direction): Promise<void> {
    return this.seekBy(direction * (SKIP_SECONDS[this.windSpeed(direction)] ?? 5));
  }

  seekBy(seconds: number): Promise<void> {
    return this.move(() => this.position() + seconds * FRAMES_PER_SECOND);
  }

  /** Closes an open take. Playback goes on from the new place, so pause before scrubbing. */
  seek(frame: number): Promise<void> {
    return this.move(() => frame);
  }

  /** To the next or the previous mark, and past the last one to the dictation's end or start. */
  seekMark(direction: Direction): Promise<void> {
    return this.move(() => {
      const places = this.editor.getState().marks.map(({ at }) => at);
      const here = this.position();
      if (direction === 1) return places.find((at) => at > here) ?? Infinity;
      const grace = this.playing ? MARK_GRACE_SECONDS * FRAMES_PER_SECOND : 0;
      return places.filter((at) => at < here - grace).pop() ?? 0;
    });
  }

  /** Plays a version from just before its change, and leaves the playhead alone. */
  preview(number: number): Promise<void> {
    return this.sound(() => {
      const version = this.history.version(number);
      const from = Math.max(0, version.at - PREVIEW_LEAD_SECONDS * FRAMES_PER_SECOND);
      const { playbackSpeed: speed } = this.parts.settings.values;
      return { kind: 'preview', from, speed, version: number, sound: this.history.soundOf(version) };
    });
  }

  /** Runs `work` in its turn, with this dictation's take closed and its playback ended. */
  atRest<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.parts.turn(async () => {
      this.stopPlaying();
      if (this.liveTake()) await this.parts.recorder.stop();
      return work();
    });
  }

  /** The nearest frame within the dictation. */
  snap(frame: number): number {
    return Math.max(0, Math.min(this.history.frames, Math.round(frame) || 0));
  }

  place(frame: number): void {
    this.pausedWhileListening = false;
    this.editor.setState({ playhead: this.snap(frame) });
  }

  /** What moves this playhead. */
  private playback(): PlayRequest | null {
    const { playing } = this.parts.player.state.getState();
    return this.playing && playing?.kind !== 'preview' ? playing : null;
  }

  private windSpeed(direction: Direction): number {
    const playback = this.playback();
    return playback?.kind === 'wind' ? playback.speed * direction : 0;
  }

  private stopPlaying(): void {
    if (this.playing) this.parts.player.stop();
  }

  private async silence(): Promise<void> {
    this.parts.player.stop();
    await this.parts.recorder.stop();
  }

  private sound(plan: () => Pick<PlayRequest, 'kind' | 'from' | 'speed'> & Partial<PlayRequest>): Promise<void> {
    return this.parts.turn(async () => {
      await this.silence();
      const request = plan();
      const { dictationId, current } = this.history;
      if (!current) return;
      const onEnd = (position: number): void => {
        if (request.kind !== 'preview') this.place(position);
        this.pausedWhileListening = request.kind === 'listen';
      };
      const sound = this.history.soundOf();
      await this.parts.player.play({ dictationId, version: current.number, sound, onEnd, ...request });
    });
  }

  private move(target: () => number): Promise<void> {
    if (this.resting && this.parts.turn.activeCount === 0) return Promise.resolve(this.place(target()));
    return this.parts.turn(async () => {
      if (this.liveTake()) await this.parts.recorder.stop();
      const [frame, playback] = [target(), this.playback()];
      this.stopPlaying();
      this.place(frame);
      if (playback) await this.parts.player.play({ ...playback, from: this.snap(frame), to: undefined });
    });
  }
}
