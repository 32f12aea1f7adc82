import type { LiveTake } from '../recording/recorder';
import { jsonTable } from '../store/json-table';
import type { Store } from '../store/store';
import type { Sound } from '../takes/sound';
import { placedSlices } from './timeline';

export const MARK_NOTE_LIMIT = 200;

/** A mark is tied to a frame of a take, so it moves, goes and comes back with its audio through every edit. */
export interface Mark {
  dictationId: string;
  id: string;
  takeId: string;
  frame: number;
  note: string;
}

export interface PlacedMark extends Mark {
  /** The position in one version. */
  at: number;
}

export const markTable = jsonTable<Mark>('marks', {
  dictationId: 'key',
  id: 'key',
  takeId: 'value',
  frame: 'value',
  note: 'value',
});

export function loadMarks(store: Store, dictationId: string): Promise<Mark[]> {
  return store.readJson<Mark[]>(markTable.select('WHERE dictationId = ?'), dictationId);
}

/** The marks whose audio is in this version, in the order in which they are heard. */
export function placeMarks(marks: readonly Mark[], { timeline, takes }: Sound): PlacedMark[] {
  if (marks.length === 0) return [];
  const byTake = new Map<string, Mark[]>();
  for (const mark of marks) byTake.set(mark.takeId, [...(byTake.get(mark.takeId) ?? []), mark]);
  const placed: PlacedMark[] = [];
  for (const { slice, at } of placedSlices(timeline)) {
    for (const mark of byTake.get(slice.takeId) ?? []) {
      // A mark set in a take's last moment can lie just past what was stored.
      const frame = Math.min(mark.frame, takes.get(mark.takeId)!.frames - 1);
      const within = frame - slice.offset;
      if (within >= 0 && within < slice.frames) placed.push({ ...mark, frame, at: at + within });
    }
  }
  return placed.sort((a, b) => a.at - b.at);
}

/** Where the marks will stand once the open take is saved. `own` are those set in it. */
export function marksAroundTake(saved: readonly PlacedMark[], own: readonly Mark[], take: LiveTake): PlacedMark[] {
  const { at, frames, mode } = take;
  const later = saved.filter((mark) => mark.at >= (mode === 'insert' ? at : at + frames));
  return [
    ...saved.filter((mark) => mark.at < at),
    ...own.map((mark) => ({ ...mark, at: at + mark.frame })).sort((a, b) => a.at - b.at),
    ...(mode === 'insert' ? later.map((mark) => ({ ...mark, at: mark.at + frames })) : later),
  ];
}
