import { DatabaseSync } from '@photostructure/sqlite';
import { Directory, File, Paths } from './file-system';

// expo-sqlite over real SQLite. Its errors carry the result code in their text only.
function native(work) {
  try {
    return work();
  } catch (error) {
    throw new Error(`Error code ${error.errcode}: ${error.message}`, { cause: error });
  }
}

export async function openDatabaseAsync(name) {
  const folder = new Directory(Paths.document, 'SQLite');
  folder.create({ idempotent: true });
  const database = native(() => new DatabaseSync(new File(folder, name).path, { defensive: false }));
  return {
    async prepareAsync(sql) {
      const statement = native(() => database.prepare(sql));
      let rows;
      return {
        async executeAsync(params) {
          rows = native(() => statement.all(...params));
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (!rows) throw new Error('A failed statement fails again as it is finalized');
        },
      };
    },
    closeAsync: async () => database.close(),
  };
}
