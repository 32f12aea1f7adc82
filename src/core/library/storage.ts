import { createStore } from 'zustand/vanilla';
import type { Files } from '../ports/files';
import type { Store } from '../store/store';

const WARN_BELOW_BYTES = 50_000_000;
export const STOP_BELOW_BYTES = 10_000_000;

export type Room = 'enough' | 'low' | 'full';

export interface StorageUse {
  /** The audio of the current versions. */
  currentBytes: number;
  /** Audio that only earlier versions use. */
  historyBytes: number;
  /** Audio that only Recently deleted uses. */
  deletedBytes: number;
  freeBytes: number;
}

export class Storage {
  /** Screens warn before recording unless there is enough room. */
  readonly state = createStore<{ room: Room }>(() => ({ room: 'enough' }));

  constructor(
    private readonly store: Store,
    private readonly files: Files,
  ) {}

  /** A disk that cannot be asked keeps its last answer: that is no reason to stop a recording. */
  async checkRoom(): Promise<Room> {
    const free = await this.files.freeBytes().catch(() => null);
    if (free !== null) {
      const room = free < STOP_BELOW_BYTES ? 'full' : free < WARN_BELOW_BYTES ? 'low' : 'enough';
      if (room !== this.state.getState().room) this.state.setState({ room });
    }
    return this.state.getState().room;
  }

  /** The dictations in the list whose earlier versions hold the most audio. */
  mostHistory(limit: number): Promise<{ id: string; bytes: number }[]> {
    return this.store.read(
      `SELECT dictationId AS id, round(total(sizeBytes * (1 - currentFrames * 1.0 / takes.frames))) AS bytes
      FROM takeUses JOIN takes ON takeId = takes.id JOIN dictations ON dictations.id = dictationId
      WHERE deletedAt IS NULL GROUP BY dictationId
      HAVING bytes > 0 AND (SELECT count(*) FROM versions WHERE versions.dictationId = dictations.id) > 1
      ORDER BY bytes DESC LIMIT ?`,
      limit,
    );
  }

  async use(): Promise<StorageUse> {
    const [sums] = await this.store.read<{ total: number; kept: number; current: number }>(`
      SELECT total(sizeBytes) AS total, total(sizeBytes * kept) AS kept, round(total(sizeBytes * share)) AS current
      FROM (
        SELECT sizeBytes, max(deletedAt IS NULL) AS kept,
          max((deletedAt IS NULL) * currentFrames) * 1.0 / takes.frames AS share
        FROM takes JOIN takeUses ON takeId = takes.id JOIN dictations ON dictations.id = dictationId GROUP BY takes.id
      )`);
    const { total, kept, current } = sums!;
    const freeBytes = await this.files.freeBytes();
    return { currentBytes: current, historyBytes: kept - current, deletedBytes: total - kept, freeBytes };
  }
}
