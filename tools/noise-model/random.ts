import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const generator = xoroshiro128plus(1);

export const between = (low: number, high: number): number => low + (high - low) * uniformFloat64(generator);
export const logBetween = (low: number, high: number): number => low * (high / low) ** between(0, 1);
export const below = (count: number): number => Math.floor(between(0, count));
export const chance = (probability: number): boolean => between(0, 1) < probability;
export const pick = <Item>(items: readonly Item[]): Item => items[below(items.length)]!;
export const fromDb = (decibels: number): number => 10 ** (decibels / 20);

/** A smooth random line within ±1, with a new turn about every `span` steps. */
export function wander(length: number, span: number): Float32Array {
  const turns = Array.from({ length: Math.ceil(length / span) + 2 }, () => between(-1, 1));
  const shift = between(0, 1);
  return new Float32Array(length).map((_, i) => {
    const turn = Math.floor(i / span + shift);
    return turns[turn]! + (turns[turn + 1]! - turns[turn]!) * (i / span + shift - turn);
  });
}
