import { createStore } from 'zustand/vanilla';
import { merged, placedSlices, type Range, type Timeline } from '../editing/timeline';
import type { Files } from '../ports/files';
import type { Take } from './take';
import { TakeReader, type OnDamage } from './take-reader';

const INSPECTED_FRAMES = 1024;

async function readThrough(reader: TakeReader, take: Take, rest?: () => Promise<void>): Promise<void> {
  for (let first = 0; first < take.frames; first += INSPECTED_FRAMES) {
    const count = Math.min(INSPECTED_FRAMES, take.frames - first);
    await reader.bytes(take, first, take.format === 'aac' ? count + 1 : count);
    await rest?.();
  }
}

export async function countDamagedFrames(files: Files, take: Take, rest: () => Promise<void>): Promise<number> {
  const damaged: Range[] = [];
  const note: OnDamage = (_, frames) => damaged.push(frames);
  await TakeReader.use(files, note, (reader) => readThrough(reader, take, rest));
  return merged(damaged).reduce((sum, { from, to }) => sum + to - from, 0);
}

/** The stretches of takes that have turned out to be missing or damaged. */
export class Damage {
  readonly state = createStore<{ byTake: ReadonlyMap<string, readonly Range[]> }>(() => ({ byTake: new Map() }));

  constructor(private readonly files: Files) {}

  readonly note: OnDamage = (take, frames) => {
    const byTake = new Map(this.state.getState().byTake);
    byTake.set(take.id, merged([...(byTake.get(take.id) ?? []), frames]));
    this.state.setState({ byTake });
  };

  forget(takeId: string): void {
    this.state.setState(({ byTake }) => ({ byTake: new Map([...byTake].filter(([id]) => id !== takeId)) }));
  }

  /** `quick` reads only the takes whose size is wrong. */
  inspect(takes: Iterable<Take>, depth: 'quick' | 'thorough'): Promise<void> {
    return TakeReader.use(this.files, this.note, async (reader) => {
      for (const take of takes) {
        if (depth === 'quick' && (await reader.hasAllBytes(take))) continue;
        await readThrough(reader, take);
      }
    });
  }

  gapsIn(timeline: Timeline): Range[] {
    const { byTake } = this.state.getState();
    if (byTake.size === 0) return [];
    const gaps = placedSlices(timeline).flatMap(({ slice: { takeId, offset, frames }, at }) =>
      (byTake.get(takeId) ?? []).map(({ from, to }) => ({
        from: at + Math.max(0, from - offset),
        to: at + Math.min(frames, to - offset),
      })),
    );
    return merged(gaps.filter(({ from, to }) => from < to));
  }
}
