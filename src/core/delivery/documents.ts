import type { Statement } from '../ports/database';
import { jsonTable } from '../store/json-table';
import type { Store } from '../store/store';

/** A table of few rows, each one JSON document, all kept in memory in the order in which they were added. */
export function documentTable<Item extends { id: string }>(name: string) {
  const table = jsonTable<{ id: string; body: Item }>(name, { id: 'key', body: 'json' });
  return {
    async load(store: Store): Promise<Item[]> {
      return (await store.readJson<{ body: Item }[]>(table.select('ORDER BY rowid'))).map(({ body }) => body);
    },
    /** The statements that turn one list into the other. An item that is the same object in both is left alone. */
    changes(before: readonly Item[], after: readonly Item[]): Statement[] {
      const [stored, kept] = [new Set(before), new Set(after.map(({ id }) => id))];
      const put = after.filter((item) => !stored.has(item)).map((body) => ({ id: body.id, body }));
      const removed = before.map(({ id }) => id).filter((id) => !kept.has(id));
      const remove: Statement = [
        `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`,
        JSON.stringify(removed),
      ];
      return [...(put.length ? [table.put(put)] : []), ...(removed.length ? [remove] : [])];
    },
  };
}
