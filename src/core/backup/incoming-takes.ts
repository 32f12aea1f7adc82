import { writeWhole } from '../file-access';
import type { Parts } from '../parts';
import type { Statement } from '../ports/database';
import { discardTakes } from '../takes/sweep';
import { newTakeFile, type TakeFile } from '../takes/take';
import type { Archive } from './archive';
import { mendTake } from './mending';
import { familyOf } from './records';
import type { ListedTake } from './take-index';
import { damaged } from './zip/directory';

interface Copy {
  /** Its position in the volume's list. */
  index: number;
  file: TakeFile;
}

interface StoredTake {
  id: string;
  state: string;
  frames: number | null;
  sizeBytes: number | null;
}

type Count = (bytes: number) => Promise<void>;

const WITH_IDS = 'id IN (SELECT value FROM json_each(?))';

/** Decides which of a backup's takes are needed here, and copies them. They count only once `save` is committed. */
export class IncomingTakes {
  newBytes = 0;
  /** Of the takes that are here already, and are read through for damage. */
  presentBytes = 0;
  incomplete = 0;
  mended = 0;
  private readonly volumes: { takes: readonly ListedTake[]; copies: Copy[] }[] = [];
  /** By their id in the backup. */
  private readonly placed = new Map<string, { id: string; frames: number }>();
  /** By their id here. */
  private readonly added = new Set<string>();
  private readonly present = new Map<string, ListedTake>();
  private stored = new Map<string, StoredTake>();

  constructor(
    private readonly parts: Parts,
    private readonly archive: Archive,
  ) {}

  /** Looks at the next volume's takes. One that is here but is damaged is mended, whoever uses it. */
  async enter(takes: readonly ListedTake[]): Promise<void> {
    this.volumes.push({ takes, copies: [] });
    const rows = await this.parts.store.read<StoredTake>(
      `SELECT id, state, frames, sizeBytes FROM takes WHERE ${WITH_IDS}`,
      JSON.stringify(takes.flatMap((take) => [take.id, secondId(take)])),
    );
    this.stored = new Map(rows.map((row) => [row.id, row]));
    for (const take of takes) {
      const twin = this.twinOf(take);
      if (!twin || this.present.has(twin.id)) continue;
      this.present.set(twin.id, take);
      this.presentBytes += take.sizeBytes;
    }
  }

  /** The id under which the entered volume's take will be found here. */
  need(index: number): string {
    const { takes, copies } = this.volumes[this.volumes.length - 1]!;
    const take = takes[index]!;
    const placed = this.placed.get(take.id);
    if (placed && placed.frames !== take.frames) throw damaged(`take ${take.id} has two lengths`);
    if (placed) return placed.id;
    let id = this.twinOf(take)?.id;
    if (!id) {
      const isTaken = (candidate: string) => this.stored.has(candidate) || this.added.has(candidate);
      id =
        [take.id, secondId(take)].find((candidate) => !isTaken(candidate)) ??
        `${familyOf(take.id)}-${this.parts.platform.newId()}`;
      copies.push({ index, file: newTakeFile(id, take.dictationId, take.format, take.createdAt) });
      this.added.add(id);
      const size = this.archive.audioOf(take)?.size ?? 0;
      this.newBytes += size;
      if (size < take.sizeBytes) this.incomplete++;
    }
    this.placed.set(take.id, { id, frames: take.frames });
    return id;
  }

  /** Each row is stored before its file, open and without an intent, so the launch after a kill removes both. */
  async copy(count: Count): Promise<void> {
    for (const [number, { takes, copies }] of this.volumes.entries()) {
      if (copies.length === 0) continue;
      const indexes = await this.archive.indexes(number, takes);
      const insert = ({ index, file: { id, path, format, createdAt } }: Copy): Statement => {
        const { frames, sizeBytes, packetSizes, peaks } = { ...takes[index]!, ...indexes[index]! };
        const sql = `INSERT INTO takes VALUES (?, 'open', ?, ?, ?, ?, ?, NULL, ?, ?)`;
        return [sql, id, path, format, createdAt, frames, sizeBytes, packetSizes, peaks];
      };
      await this.parts.store.commit(copies.map(insert));
      for (const { index, file } of copies) await this.extract(takes[index]!, file.path, count);
    }
    const rest = () => count(0);
    for (const [id, take] of this.present) {
      if (await mendTake(this.parts, id, (path) => this.extract(take, path, rest), rest)) this.mended++;
      await count(take.sizeBytes);
    }
  }

  save(): Statement {
    return [`UPDATE takes SET state = 'saved' WHERE state = 'open' AND ${WITH_IDS}`, JSON.stringify([...this.added])];
  }

  async discard(): Promise<void> {
    if (this.added.size > 0) await discardTakes(this.parts.store, this.parts.platform.files, [...this.added]);
  }

  /** A take never changes, so one of the same id and length is the same. A rebuild may have shortened it. */
  private twinOf(take: ListedTake): StoredTake | undefined {
    return [this.stored.get(take.id), this.stored.get(secondId(take))].find(
      (row) => row?.state === 'saved' && row.frames === take.frames && row.sizeBytes === take.sizeBytes,
    );
  }

  private extract(take: ListedTake, path: string, count: Count): Promise<void> {
    const entry = this.archive.audioOf(take);
    return writeWhole(this.parts.platform.files, path, async (output) => {
      if (entry)
        await this.archive.extractor.extract(entry, (bytes) => output.append(bytes).then(() => count(bytes.length)));
    });
  }
}

/** For a take whose own id is in use here. It is the same at every restore, so the audio comes in only once. */
const secondId = ({ id, frames }: ListedTake): string => `${familyOf(id)}-${frames}`;
