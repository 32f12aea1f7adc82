import { volumeSchema } from '../backup/contents';
import { replay, type DictationRecord } from '../backup/records';
import { markTable } from '../editing/marks';
import { versionTable, type VersionRow } from '../editing/version';
import { blankDictation, dictationTable } from '../library/dictation';
import { searchKeyOf } from '../library/search';
import type { Database, Statement } from '../ports/database';
import type { Files } from '../ports/files';
import { parsedCell } from '../store/intact';
import { putTake, type Take } from '../takes/take';
import { readableRows, rowsOrNone, type Row } from './readable-rows';
import { rescueOpenTakes, takeFinder } from './rescue-takes';

interface Rescued extends DictationRecord {
  takes: Take[];
  history: ReturnType<typeof replay> | null;
}

const shapes = volumeSchema.shape;
const { tagIds, details } = shapes.dictations.element.shape;
const rowShape = shapes.dictations.element.extend({ tagIds: tagIds.catch([]), details: details.catch({}) });

const WITHOUT_HISTORY = { version: null, redoTip: null, frames: 0, sentVersion: null };

/**
 * A dictation whose own row is lost keeps its history and has no name. One whose history cannot be read in full keeps
 * its row and takes and has no version. The rebuild finishes both.
 */
export async function rescueDictations(database: Database, files: Files): Promise<Statement[]> {
  const findTakes = await takeFinder(database, files);
  const readable = await readableRows(database, 'dictations', '*');
  const rows = new Map(readable.flatMap(parsedRow).map((row) => [row.id, row]));
  const withVersions = await rowsOrNone(database, 'SELECT DISTINCT dictationId FROM versions');
  const rescued: Rescued[] = [];

  for (const id of new Set([...rows.keys(), ...withVersions.map(({ dictationId }) => String(dictationId))])) {
    const own = (table: string) => rowsOrNone(database, `SELECT * FROM ${table} WHERE dictationId = ?`, id);
    const versions = parsedVersions(await own('versions'));
    const row = rows.get(id) ?? namelessRow(versions);
    if (!row) continue;
    const used = [...versions.flatMap(({ added }) => added), ...(await own('takeUses'))];
    const takes = await findTakes(used.map(({ takeId }) => String(takeId)));
    const marks = (await own('marks')).flatMap((mark) => shapes.marks.element.safeParse(mark).data ?? []);
    const record = { row, versions, marks };
    rescued.push({ ...record, takes: [...takes.values()], history: replayOrNull(record, takes) });
  }
  return statementsFor(rescued).concat(await rescueOpenTakes(database, new Set(rescued.map(({ row }) => row.id))));
}

const parsedRow = (row: Row) =>
  rowShape.safeParse({ ...row, tagIds: parsedCell(row.tagIds), details: parsedCell(row.details) }).data ?? [];

const parsedVersions = (rows: readonly Row[]): VersionRow[] =>
  shapes.versions.safeParse(rows.map((row) => ({ ...row, added: parsedCell(row.added) }))).data ?? [];

function namelessRow(versions: readonly VersionRow[]): DictationRecord['row'] | undefined {
  const [first, last] = [versions[0], versions[versions.length - 1]];
  if (!first || !last) return undefined;
  return {
    ...blankDictation(first.dictationId, '', first.createdAt),
    version: last.number,
    nextVersion: last.number + 1,
  };
}

function statementsFor(rescued: readonly Rescued[]): Statement[] {
  const rows = rescued.map(({ row, history }) => ({
    ...row,
    ...(history ? { frames: history.frames } : WITHOUT_HISTORY),
    searchKey: searchKeyOf(row),
  }));
  const uses = rescued.flatMap(({ row, takes, history }) =>
    takes.map(({ id }) => [row.id, id, history?.currentFrames.get(id) ?? 0]),
  );
  return [
    dictationTable.put(rows),
    versionTable.put(rescued.flatMap(({ versions, history }) => (history ? versions : []))),
    markTable.put(rescued.flatMap(({ marks }) => marks)),
    ...[...new Set(rescued.flatMap(({ takes }) => takes))].map(putTake),
    [
      'INSERT OR IGNORE INTO takeUses SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
      JSON.stringify(uses),
    ],
  ];
}

function replayOrNull(record: DictationRecord, takes: ReadonlyMap<string, Take>) {
  try {
    return replay(record, takes);
  } catch {
    return null;
  }
}
