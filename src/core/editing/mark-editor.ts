import { z } from 'zod';
import { checked } from '../checked';
import { AppError } from '../errors';
import { tidyLine } from '../library/names';
import type { Parts } from '../parts';
import type { Statement } from '../ports/database';
import type { History } from './history';
import {
  loadMarks,
  MARK_NOTE_LIMIT,
  marksAroundTake,
  markTable,
  placeMarks,
  type Mark,
  type PlacedMark,
} from './marks';
import { slicesOf } from './timeline';

const noteSchema = z.string().overwrite(tidyLine).max(MARK_NOTE_LIMIT);

/** Sets and changes one dictation's marks. They are not versions: Undo moves them, and never takes them back. */
export class MarkEditor {
  private marks: readonly Mark[] = [];

  constructor(
    private readonly history: History,
    private readonly parts: Parts,
    private readonly position: () => number,
    private readonly onChange: () => void,
  ) {}

  async reload(): Promise<void> {
    this.marks = await loadMarks(this.parts.store, this.history.dictationId);
    this.onChange();
  }

  /** Where they stand in the current version. */
  placed(): PlacedMark[] {
    return placeMarks(this.marks, this.history.soundOf());
  }

  /** The current version's marks, `saved`, together with those of a take that is still open. */
  withOpenTake(saved: readonly PlacedMark[]): readonly PlacedMark[] {
    const take = this.openTake();
    if (!take || this.history.takes.has(take.id)) return saved;
    const own = this.marks.filter(({ takeId }) => takeId === take.id);
    return marksAroundTake(saved, own, take);
  }

  /** Marks what is being recorded or heard right now, or else the playhead. A place has one mark at most. */
  async add(note = ''): Promise<Mark> {
    const { dictationId } = this.history;
    const place = this.placeNow();
    const there = this.marks.find(({ takeId, frame }) => takeId === place.takeId && frame === place.frame);
    const id = there?.id ?? this.parts.platform.newId();
    return this.put({ dictationId, id, ...place, note: note || (there?.note ?? '') });
  }

  async setNote(id: string, note: string): Promise<void> {
    const mark = this.marks.find((other) => other.id === id);
    if (!mark) throw new AppError('not-found', 'There is no such mark');
    await this.put({ ...mark, note });
  }

  async remove(id: string): Promise<void> {
    await this.commit(['DELETE FROM marks WHERE dictationId = ? AND id = ?', this.history.dictationId, id]);
    this.marks = this.marks.filter((mark) => mark.id !== id);
    this.onChange();
  }

  private openTake() {
    const { recorder } = this.parts;
    const [live, id] = [recorder.live(), recorder.state.getState().take?.id];
    return id && live?.dictationId === this.history.dictationId ? { ...live, id } : null;
  }

  private placeNow(): Pick<Mark, 'takeId' | 'frame'> {
    const take = this.openTake();
    // A silence that the voice gate is holding may yet be cut, so a mark goes before it.
    if (take) return { takeId: take.id, frame: take.storedFrames };
    const at = Math.min(Math.floor(this.position()), this.history.frames - 1);
    const [slice] = slicesOf(this.history.soundOf().timeline, at, at + 1);
    if (!slice) throw new AppError('empty-dictation', 'There is no audio to mark');
    return { takeId: slice.takeId, frame: slice.offset };
  }

  private commit(statement: Statement): Promise<void> {
    const { library, store } = this.parts;
    const { id, sentVersion } = library.get(this.history.dictationId);
    return sentVersion === null ? store.commit([statement]) : library.update(id, { sentVersion: null }, [statement]);
  }

  private async put(typed: Mark): Promise<Mark> {
    const mark = { ...typed, note: checked(noteSchema, typed.note, 'invalid-note') };
    if (this.marks.some(({ id, note }) => id === mark.id && note === mark.note)) return mark;
    await this.commit(markTable.put([mark]));
    this.marks = [...this.marks.filter(({ id }) => id !== mark.id), mark];
    this.onChange();
    return mark;
  }
}
