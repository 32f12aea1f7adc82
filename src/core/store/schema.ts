/**
 * Step n takes a database from format n to n + 1 in one transaction. A released step never changes.
 * docs/storage.md describes the result.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,
    `CREATE TABLE tags (id TEXT PRIMARY KEY, label TEXT NOT NULL) WITHOUT ROWID`,
    `CREATE TABLE dictations (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL,
      deletedAt INTEGER, version INTEGER, redoTip INTEGER, nextVersion INTEGER NOT NULL, frames INTEGER NOT NULL,
      tagIds TEXT NOT NULL, details TEXT NOT NULL, searchKey TEXT NOT NULL,
      deliveryStatus TEXT NOT NULL, sentVersion INTEGER
    )`,
    `CREATE TABLE versions (
      dictationId TEXT NOT NULL REFERENCES dictations ON DELETE CASCADE, number INTEGER NOT NULL,
      parent INTEGER, restoredFrom INTEGER, cause TEXT NOT NULL, createdAt INTEGER NOT NULL,
      at INTEGER NOT NULL, removed INTEGER NOT NULL, added TEXT NOT NULL,
      PRIMARY KEY (dictationId, number)
    ) WITHOUT ROWID`,
    `CREATE TABLE takes (
      id TEXT PRIMARY KEY, state TEXT NOT NULL, path TEXT NOT NULL, format TEXT NOT NULL,
      createdAt INTEGER NOT NULL, frames INTEGER, sizeBytes INTEGER, intent TEXT, packetSizes BLOB, peaks BLOB
    )`,
    `CREATE INDEX unsettledTakes ON takes (state) WHERE state <> 'saved'`,
    `CREATE TABLE takeUses (
      dictationId TEXT NOT NULL REFERENCES dictations ON DELETE CASCADE, takeId TEXT NOT NULL REFERENCES takes,
      currentFrames INTEGER NOT NULL DEFAULT 0,
      PRIMARY KEY (dictationId, takeId)
    ) WITHOUT ROWID`,
    `CREATE INDEX usesOfTake ON takeUses (takeId)`,
    `CREATE TRIGGER releaseTake AFTER DELETE ON takeUses
      WHEN NOT EXISTS (SELECT 1 FROM takeUses WHERE takeId = old.takeId)
      BEGIN UPDATE takes SET state = 'unused' WHERE id = old.takeId; END`,
    `CREATE TABLE marks (
      dictationId TEXT NOT NULL REFERENCES dictations ON DELETE CASCADE, id TEXT NOT NULL,
      takeId TEXT NOT NULL, frame INTEGER NOT NULL, note TEXT NOT NULL,
      PRIMARY KEY (dictationId, id)
    ) WITHOUT ROWID`,
    `CREATE TABLE chores (name TEXT PRIMARY KEY) WITHOUT ROWID`,
    // A new database may stand where a lost one stood, beside that one's audio.
    `INSERT INTO chores VALUES ('adopt-takes')`,
  ],
  [
    `CREATE TABLE presets (id TEXT PRIMARY KEY, body TEXT NOT NULL)`,
    `CREATE TABLE jobs (id TEXT PRIMARY KEY, body TEXT NOT NULL)`,
    `CREATE TABLE looseSecrets (ref TEXT PRIMARY KEY) WITHOUT ROWID`,
  ],
];
