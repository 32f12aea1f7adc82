import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { AppError } from '../errors';
import type { Pace } from '../pace';
import type { FileReader } from '../ports/files';
import { parseTakePath } from '../takes/take';
import {
  BACKUP_FORMAT,
  formatSchema,
  MANIFEST_NAME,
  manifestSchema,
  volumeName,
  volumeSchema,
  type Manifest,
  type Volume,
} from './contents';
import { unpackIndexes, type ListedTake } from './take-index';
import { damaged, readDirectory, type ZipEntry } from './zip/directory';
import { Extractor } from './zip/extract';

const MAX_JSON_BYTES = 32_000_000;
const MAX_INDEX_BYTES = 128_000_000;

/** A backup file, read with distrust. */
export class Archive {
  private constructor(
    readonly extractor: Extractor,
    private readonly entries: ReadonlyMap<string, ZipEntry>,
    /** A desktop that zips a folder puts the folder's name before every entry. */
    private readonly prefix: string,
  ) {}

  static async open(file: FileReader, pace: Pace): Promise<Archive> {
    const entries = await readDirectory(file, pace);
    const manifests = [...entries.keys()].filter((name) => `/${name}`.endsWith(`/${MANIFEST_NAME}`));
    if (manifests.length !== 1)
      throw new AppError('not-a-backup', `The zip file holds ${manifests.length} backups, not one`);
    return new Archive(new Extractor(file), entries, manifests[0]!.slice(0, -MANIFEST_NAME.length));
  }

  async manifest(): Promise<Manifest> {
    const json = await this.json(MANIFEST_NAME);
    const { format } = parsed(formatSchema, json, MANIFEST_NAME);
    if (format > BACKUP_FORMAT) {
      throw new AppError('newer-format', `The backup has format ${format}; this app reads up to ${BACKUP_FORMAT}`);
    }
    return parsed(manifestSchema, json, MANIFEST_NAME);
  }

  async volume(index: number): Promise<Omit<Volume, 'takes'> & { takes: ListedTake[] }> {
    const name = volumeName(index, 'json');
    const volume = parsed(volumeSchema, await this.json(name), name);
    const takes = volume.takes.map((take) => {
      const file = parseTakePath(take.path);
      if (file?.path !== take.path || file.id !== take.id) throw damaged(`take ${take.id} has a wrong path`);
      if (!Number.isSafeInteger(file.createdAt)) throw damaged(`take ${take.id} has a wrong time`);
      return { ...take, ...file };
    });
    return { ...volume, takes };
  }

  async indexes(index: number, takes: readonly ListedTake[]) {
    return unpackIndexes(takes, await this.extractor.whole(this.entry(volumeName(index, 'index')), MAX_INDEX_BYTES));
  }

  /** It may be short or missing, if the take was damaged before the backup. */
  audioOf({ path, sizeBytes }: ListedTake): ZipEntry | undefined {
    const entry = this.entries.get(this.prefix + path);
    if (entry && entry.size > sizeBytes) throw damaged(`${path} is longer than its take`);
    return entry;
  }

  private entry(name: string): ZipEntry {
    const entry = this.entries.get(this.prefix + name);
    if (!entry) throw damaged(`${name} is missing`);
    return entry;
  }

  private async json(name: string): Promise<unknown> {
    const bytes = await this.extractor.whole(this.entry(name), MAX_JSON_BYTES);
    try {
      return JSON.parse(strFromU8(bytes));
    } catch {
      throw damaged(`${name} is not JSON`);
    }
  }
}

function parsed<Schema extends z.ZodType>(schema: Schema, json: unknown, name: string): z.output<Schema> {
  const { data, error } = schema.safeParse(json);
  if (error) throw damaged(`${name} has a wrong value at ${z.core.toDotPath(error.issues[0]!.path)}`);
  return data;
}
