import { EXPORTS_FOLDER } from '../export/exporter';
import type { Parts } from '../parts';
import { countDamagedFrames } from '../takes/damage';
import { takeFromRow, type TakeRow } from '../takes/take';
import { ensureRoom } from './progress';

const DRAFT = `${EXPORTS_FOLDER}/mended-take`;

/** Reads a take through, and replaces a damaged one with the backup's copy if that has more sound. True if it did. */
export async function mendTake(
  { store, platform: { files }, damage }: Parts,
  id: string,
  extractTo: (path: string) => Promise<void>,
  rest: () => Promise<void>,
): Promise<boolean> {
  const [take] = (await store.read<TakeRow>(`SELECT * FROM takes WHERE id = ? AND state = 'saved'`, id)).map(
    takeFromRow,
  );
  const lostHere = take && (await countDamagedFrames(files, take, rest));
  if (!lostHere) return false;
  await ensureRoom(files, take.sizeBytes);
  await extractTo(DRAFT);
  if ((await countDamagedFrames(files, { ...take, path: DRAFT }, rest)) >= lostHere) {
    await files.remove(DRAFT);
    return false;
  }
  await files.move(DRAFT, take.path);
  damage.forget(id);
  return true;
}
