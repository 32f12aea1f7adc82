import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PAGE_BYTES = 4096;

export function rewrite(file, change) {
  writeFileSync(file, change(readFileSync(file)));
}

/** Closes the device and overwrites one page of a table: its last leaf, or its first overflow page. */
export async function ruinPage(device, table, kind = 'leaf') {
  const sql = 'SELECT pageno, ncell FROM dbstat WHERE name = ? AND pagetype = ? ORDER BY path';
  const { pageno, ncell } = (await device.engine.store.read(sql, table, kind)).at(kind === 'leaf' ? -1 : 0);
  await device.close();
  rewrite(path.join(device.folder, 'library.db'), (bytes) =>
    bytes.fill(0xa5, (pageno - 1) * PAGE_BYTES, pageno * PAGE_BYTES),
  );
  return { rows: ncell };
}
