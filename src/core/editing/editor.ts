import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Peaks } from '../audio/peaks';
import type { Mode } from '../library/settings';
import type { Parts } from '../parts';
import type { History, HistoryState } from './history';
import { MarkEditor } from './mark-editor';
import type { PlacedMark } from './marks';
import type { Range } from './timeline';
import { Transport } from './transport';
import { addedFrames, deleteEdit, restoreEdit, type Version } from './version';
import { peaksOf, rebuildPeaks, waveformOf, type Waveform } from './waveform';

/** Positions and lengths are frames. */
export interface EditorState extends HistoryState {
  frames: number;
  /** Where the playhead rests. While it moves, ask `transport.position()`. */
  playhead: number;
  mode: Mode;
  selection: Range | null;
  marks: readonly PlacedMark[];
  /** Audio that is missing or damaged. It plays as silence, and the dictation cannot be exported with it. */
  gaps: readonly Range[];
}

/** One open dictation: all that the Recorder and Versions screens do. */
export class Editor {
  readonly state: StoreApi<EditorState>;
  readonly transport: Transport;
  readonly marks: MarkEditor;
  private peaks: Peaks | null = null;

  constructor(
    readonly history: History,
    private readonly parts: Parts,
  ) {
    this.state = createStore<EditorState>(() => ({
      ...history.state.getState(),
      frames: history.frames,
      playhead: history.frames,
      mode: parts.settings.values.defaultMode,
      selection: null,
      marks: [],
      gaps: [],
    }));
    this.transport = new Transport(history, this.state, parts);
    this.marks = new MarkEditor(
      history,
      parts,
      () => this.transport.position(),
      () => this.state.setState({ marks: this.marks.placed() }),
    );
    history.state.subscribe(() => this.showVersion());
    parts.damage.state.subscribe(() => this.state.setState({ gaps: this.gaps() }));
  }

  get dictationId(): string {
    return this.history.dictationId;
  }

  /** A dictation opens at its end and in the default mode, unless it is being recorded or played. */
  reset(): void {
    if (!this.transport.resting) return;
    const mode = this.parts.settings.values.defaultMode;
    this.state.setState({ playhead: this.history.frames, mode, selection: null, gaps: this.gaps() });
  }

  /** Looks for lost audio and fills in missing peaks. Nothing needs to wait for it. */
  async inspect(): Promise<void> {
    const takes = [...this.history.takes.values()];
    await this.parts.damage.inspect(takes, 'quick');
    for (const take of takes.filter(({ peaks }) => !peaks)) {
      await rebuildPeaks(take, this.parts);
      this.peaks = null;
      this.state.setState({});
    }
  }

  /** Cheap enough to call for every drawn frame. */
  waveform(): Waveform {
    return waveformOf(this.savedPeaks(), this.transport.liveTake());
  }

  /** The same object for as long as the saved sound looks the same. */
  savedPeaks(): Peaks {
    return (this.peaks ??= peaksOf(this.history.soundOf()));
  }

  /** An open take keeps the mode that it began in, so a change of mode closes it. */
  async setMode(mode: Mode): Promise<void> {
    if (mode === this.state.getState().mode) return;
    this.state.setState({ mode });
    if (this.transport.liveTake()) await this.transport.stop();
  }

  /** The ends may come in either order. A range without length selects nothing. */
  select(range: Range | null): void {
    const ends = range ? [range.from, range.to].map((end) => this.transport.snap(end)) : [0, 0];
    const [from, to] = [Math.min(...ends), Math.max(...ends)];
    this.state.setState({ selection: from < to ? { from, to } : null });
  }

  /** Sets one end at the playhead, also while listening. The other end stays if it can, or goes to the dictation's. */
  selectAtPlayhead(end: keyof Range): void {
    const here = this.transport.position();
    const { from = 0, to = Infinity } = this.state.getState().selection ?? {};
    this.select(
      end === 'from' ? { from: here, to: to > here ? to : Infinity } : { from: from < here ? from : 0, to: here },
    );
  }

  deleteSelection(): Promise<void> {
    return this.edit(async () => {
      const { selection } = this.state.getState();
      return selection && (await this.history.append(deleteEdit(selection))).at;
    });
  }

  undo(): Promise<void> {
    return this.edit(async () => playheadFor(await this.history.undo(), ({ at }) => at));
  }

  redo(): Promise<void> {
    return this.edit(async () =>
      playheadFor(await this.history.redo(), (version) => version.at + addedFrames(version)),
    );
  }

  restore(number: number): Promise<void> {
    return this.edit(async () => (await this.history.append(restoreEdit(this.history.version(number).number))).frames);
  }

  /** `change` gives the new playhead, or null if there was nothing to do. */
  private edit(change: () => Promise<number | null>): Promise<void> {
    return this.transport.atRest(async () => {
      const playhead = await change();
      if (playhead !== null) this.transport.place(playhead);
    });
  }

  private showVersion(): void {
    this.peaks = null;
    const { frames } = this.history;
    this.state.setState(({ playhead }) => ({
      ...this.history.state.getState(),
      frames,
      playhead: Math.min(playhead, frames),
      selection: null,
      marks: this.marks.placed(),
      gaps: this.gaps(),
    }));
  }

  private gaps(): Range[] {
    return this.parts.damage.gapsIn(this.history.soundOf().timeline);
  }
}

/** A restore changes the whole dictation, so it has no place of its own to go to. */
function playheadFor(version: Version | null, place: (version: Version) => number): number | null {
  return version && (version.cause === 'restore' ? Infinity : place(version));
}
