import type { Files } from '../ports/files';
import type { Store } from '../store/store';

/**
 * Removes the takes that no version uses. A take's row is made before its file and removed after it, so no file is
 * ever without a row, and nothing is deleted merely because the database does not know it.
 */
export async function sweepTakes(store: Store, files: Files): Promise<void> {
  const unused = await store.read<{ id: string; path: string }>(
    `SELECT id, path FROM takes WHERE state <> 'saved' AND state = 'unused'`,
  );
  if (unused.length === 0) return;
  for (const { path } of unused) await files.remove(path);
  const ids = JSON.stringify(unused.map(({ id }) => id));
  await store.commit([['DELETE FROM takes WHERE id IN (SELECT value FROM json_each(?))', ids]]);
}

/** Gives up takes that were opened and will never be saved. */
export async function discardTakes(store: Store, files: Files, ids: readonly string[]): Promise<void> {
  const sql = `UPDATE takes SET state = 'unused' WHERE state = 'open' AND id IN (SELECT value FROM json_each(?))`;
  await store.commit([[sql, JSON.stringify(ids)]]);
  await sweepTakes(store, files);
}
