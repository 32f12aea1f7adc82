import type { Mode } from '../library/settings';
import { jsonTable } from '../store/json-table';
import { framesOf, splice, type Range, type Slice, type Timeline } from './timeline';

export type Cause = 'record' | 'insert' | 'overwrite' | 'delete' | 'restore' | 'import';

/** What one step does to the version before it. Only this is stored, so a version's size follows its edit. */
export interface Edit {
  cause: Cause;
  /** Where the change begins. */
  at: number;
  removed: number;
  added: readonly Slice[];
  /** The version that the edit starts from, if that is not its parent. */
  restoredFrom: number | null;
}

export interface VersionRow extends Edit {
  dictationId: string;
  /** Counts from 0 within a dictation. */
  number: number;
  /** The version that was current before, and that Undo returns to. */
  parent: number | null;
  createdAt: number;
}

export interface Version extends VersionRow {
  timeline: Timeline;
  frames: number;
}

export const versionTable = jsonTable<VersionRow>('versions', {
  dictationId: 'key',
  number: 'key',
  parent: 'value',
  restoredFrom: 'value',
  cause: 'value',
  createdAt: 'value',
  at: 'value',
  removed: 'value',
  added: 'json',
});

export function buildVersion(row: VersionRow, earlier: ReadonlyMap<number | null, Version>): Version {
  const base = earlier.get(row.restoredFrom ?? row.parent)?.timeline ?? null;
  const timeline = splice(base, row.at, row.removed, row.added);
  return Object.assign({ timeline, frames: framesOf(timeline) }, row);
}

/** Insert pushes the rest back. Overwrite replaces as much as the take is long, and may run past the end. */
export function takeEdit(length: number, position: number, mode: Mode, take: Slice): Edit {
  const at = Math.min(position, length);
  const removed = mode === 'overwrite' ? Math.min(take.frames, length - at) : 0;
  return { cause: at === length ? 'record' : mode, at, removed, added: [take], restoredFrom: null };
}

export function deleteEdit({ from, to }: Range): Edit {
  return { cause: 'delete', at: from, removed: to - from, added: [], restoredFrom: null };
}

export function restoreEdit(number: number): Edit {
  return { cause: 'restore', at: 0, removed: 0, added: [], restoredFrom: number };
}

export const addedFrames = ({ added }: Edit): number => added.reduce((sum, { frames }) => sum + frames, 0);
