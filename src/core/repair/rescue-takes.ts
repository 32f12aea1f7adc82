import { z } from 'zod';
import type { Database, Statement } from '../ports/database';
import type { Files } from '../ports/files';
import { salvageTake } from '../takes/salvage';
import { listTakeFiles, parseTakePath, takeFromRow, type Take } from '../takes/take';
import { insert, rowsOrNone } from './readable-rows';

const bytes = z.instanceof(Uint8Array).nullable();
const savedShape = z.object({ frames: z.int().min(1), sizeBytes: z.int(), packetSizes: bytes, peaks: bytes });

/** Gives a function that finds saved takes by their ids. One whose row is lost is measured from its file. */
export async function takeFinder(database: Database, files: Files) {
  const onDisk = new Map((await listTakeFiles(files)).map((file) => [file.id, file]));
  const found = new Map<string, Take | null>();

  async function find(id: string): Promise<Take | null> {
    const [row] = await rowsOrNone(database, 'SELECT * FROM takes WHERE id = ?', id);
    const file = onDisk.get(id) ?? parseTakePath(String(row?.path));
    if (file?.id !== id) return null;
    const saved = savedShape.safeParse(row).data;
    return saved ? takeFromRow({ ...file, ...saved }) : salvageTake(files, file);
  }

  return async (ids: Iterable<string>): Promise<Map<string, Take>> => {
    const takes = new Map<string, Take>();
    for (const id of ids) {
      if (!found.has(id)) found.set(id, await find(id));
      const take = found.get(id);
      if (take) takes.set(id, take);
    }
    return takes;
  };
}

/** Recovery throws away an open take that has no dictation, so such a take is left to the rebuild. */
export async function rescueOpenTakes(database: Database, dictationIds: ReadonlySet<string>): Promise<Statement[]> {
  const rows = await rowsOrNone(
    database,
    `SELECT id, state, path, format, createdAt, intent FROM takes
      WHERE state <> 'saved' AND state = 'open' AND intent IS NOT NULL`,
  );
  return rows
    .filter(({ path }) => dictationIds.has(parseTakePath(String(path))?.dictationId ?? ''))
    .map((row) => insert('takes', row));
}
