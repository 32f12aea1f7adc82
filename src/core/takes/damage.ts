import { createStore } from 'zustand/vanilla';
import { merged, placedSlices, type Range, type Timeline } from '../editing/timeline';
import type { Files } from '../ports/files';
import type { Take } from './take';
import { TakeReader, type OnDamage } from './take-reader';

const INSPECTED_FRAMES = 1024;

/** The stretches of takes that have turned out to be missing or damaged. */
export class Damage {
  readonly state = createStore<{ byTake: ReadonlyMap<string, readonly Range[]> }>(() => ({ byTake: new Map() }));

  constructor(private readonly files: Files) {}

  readonly note: OnDamage = (take, frames) => {
    const byTake = new Map(this.state.getState().byTake);
    byTake.set(take.id, merged([...(byTake.get(take.id) ?? []), frames]));
    this.state.setState({ byTake });
  };

  /** `quick` reads only the takes whose size is wrong. */
  inspect(takes: Iterable<Take>, depth: 'quick' | 'thorough'): Promise<void> {
    return TakeReader.use(this.files, this.note, async (reader) => {
      for (const take of takes) {
        if (depth === 'quick' && (await reader.hasAllBytes(take))) continue;
        for (let first = 0; first < take.frames; first += INSPECTED_FRAMES) {
          const count = Math.min(INSPECTED_FRAMES, take.frames - first);
          await reader.bytes(take, first, take.format === 'aac' ? count + 1 : count);
        }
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
