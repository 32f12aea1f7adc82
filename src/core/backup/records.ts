import type { Mark } from '../editing/marks';
import { slicesOf } from '../editing/timeline';
import { buildVersion, type Version, type VersionRow } from '../editing/version';
import type { Dictation } from '../library/dictation';
import { liesInTakes } from '../store/intact';
import { MAX_DICTATION_FRAMES } from '../takes/take';
import type { Volume } from './contents';
import { damaged } from './zip/directory';

type Row = Omit<Dictation, 'frames' | 'searchKey'>;

/** A dictation with its history. */
export interface DictationRecord {
  row: Row;
  versions: VersionRow[];
  marks: Mark[];
}

const UUID_LENGTH = 36;

/** Beyond what recording allows, because a rebuild may have joined many takes. */
const MAX_FRAMES = 10 * MAX_DICTATION_FRAMES;

/** What a restore puts beside its namesake gets an id that begins like the original's. */
export const familyOf = (id: string): string => id.slice(0, UUID_LENGTH);

export function recordsOf(rows: readonly Row[], { versions, marks }: Pick<Volume, 'versions' | 'marks'>) {
  const records = new Map(rows.map((row): [string, DictationRecord] => [row.id, { row, versions: [], marks: [] }]));
  for (const version of versions) records.get(version.dictationId)?.versions.push(version);
  for (const mark of marks) records.get(mark.dictationId)?.marks.push(mark);
  return records;
}

/** Replays the history, which proves that it can be opened. Gives the current length, and each take's part in it. */
export function replay({ row, versions }: DictationRecord, takes: ReadonlyMap<string, { frames: number }>) {
  const broken = () => damaged(`the history of "${row.name}" does not fit together`);
  const built = new Map<number | null, Version>();
  const isKnown = (number: number | null) => number === null || built.has(number);
  const currentFrames = new Map<string, number>();
  let last = -1;
  for (const version of versions) {
    if (version.number <= last || !isKnown(version.parent) || !isKnown(version.restoredFrom)) throw broken();
    if (!liesInTakes(version.added, takes)) throw broken();
    for (const { takeId } of version.added) currentFrames.set(takeId, 0);
    last = version.number;
    built.set(last, buildVersion(version, built));
    if (built.get(last)!.frames > MAX_FRAMES) throw broken();
  }
  if (row.nextVersion <= last || !isKnown(row.version) || !isKnown(row.redoTip)) throw broken();
  const current = built.get(row.version);
  for (const { takeId, frames } of slicesOf(current?.timeline ?? null)) {
    currentFrames.set(takeId, currentFrames.get(takeId)! + frames);
  }
  return { frames: current?.frames ?? 0, currentFrames };
}

/** True if the user would lose nothing by keeping `here` alone. Tags do not count, because they can be added. */
export function holdsAllOf(here: DictationRecord, backedUp: DictationRecord): boolean {
  const [own, other] = [here.row, backedUp.row];
  if (own.deletedAt !== null && other.deletedAt === null) return false;
  const wasUndoneThere = other.version !== own.version && other.nextVersion >= own.nextVersion;
  if (other.updatedAt > own.updatedAt && (other.name !== own.name || wasUndoneThere)) return false;
  const details: Record<string, string | undefined> = own.details;
  const versions = new Set(here.versions.map(keyOf));
  const notes = new Map(here.marks.map(({ id, note }) => [id, note]));
  return (
    Object.entries(other.details).every(([key, value]) => !value || value === 'normal' || value === details[key]) &&
    backedUp.versions.every((version) => versions.has(keyOf(version))) &&
    backedUp.marks.every(({ id, note }) => notes.has(id) && (!note || note === notes.get(id)))
  );
}

function keyOf({ number, parent, restoredFrom, at, removed, added }: VersionRow): string {
  const slices = added.map(({ takeId, offset, frames }) => [familyOf(takeId), offset, frames]);
  return [number, parent, restoredFrom, at, removed, slices].join();
}
