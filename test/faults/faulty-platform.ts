import { cpSync } from 'node:fs';
import { AppError } from '@/core/errors';

const READS = /^\s*(SELECT|SAVEPOINT|ROLLBACK|PRAGMA (?!user_version =))/i;

/**
 * Counts the writes to files and to the database, and makes one of them go wrong. A failing append gets half of its
 * bytes in first. A crash is a copy of the folder at that moment.
 */
export class Faults {
  writes = 0;
  plan = null;

  /** `code` fails write `at`, and with `lasting` all that follow. `crashInto` names the folder for the copy. */
  constructor(folder) {
    this.folder = folder;
  }

  arm(plan) {
    this.writes = 0;
    this.plan = plan;
  }

  async write(whole, half = async () => {}, rest = whole) {
    const { at = Infinity, code, lasting, crashInto } = this.plan ?? {};
    const index = this.writes++;
    if (index !== at && !(lasting && index > at)) return whole();
    if (index === at) await half();
    if (code) throw new AppError(code, 'injected');
    cpSync(this.folder, crashInto, { recursive: true });
    return rest();
  }

  adapt = (platform) => ({
    ...platform,
    files: {
      ...platform.files,
      create: async (path) => this.writer(await this.write(() => platform.files.create(path))),
      remove: (path) => this.write(() => platform.files.remove(path)),
      move: (from, to) => this.write(() => platform.files.move(from, to)),
    },
    database: {
      setAside: () => this.write(() => platform.database.setAside()),
      open: async () => {
        const database = await platform.database.open();
        const query = (...statement) =>
          READS.test(statement[0]) ? database.query(...statement) : this.write(() => database.query(...statement));
        return { ...database, query };
      },
    },
  });

  writer(writer) {
    return {
      append: (bytes) =>
        this.write(
          () => writer.append(bytes),
          () => writer.append(bytes.subarray(0, bytes.length >> 1)),
          () => writer.append(bytes.subarray(bytes.length >> 1)),
        ),
      patch: (position, bytes) => this.write(() => writer.patch(position, bytes)),
      close: () => writer.close().then(() => this.write(async () => {})),
    };
  }
}
