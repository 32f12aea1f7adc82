import { type Language, localeStore } from './locale';

type Message = string | ((...values: never[]) => string);
export type Catalogue = Record<string, Record<Language, Message>>;

type ValuesOf<M> = M extends (...values: infer Values) => string ? Values : null;
type SameValues<M extends Record<Language, Message>> = [ValuesOf<M['en']>, ValuesOf<M['de']>] extends [
  ValuesOf<M['de']>,
  ValuesOf<M['en']>,
]
  ? unknown
  : { de: 'must take the same values as the English message' };

export type Messages<C extends Catalogue> = { readonly [Key in keyof C]: C[Key]['en'] };

/** Pairs each English message with its German one. A missing language or value fails the type check. */
export function defineMessages<C extends Catalogue>(catalogue: C & { [Key in keyof C]: SameValues<C[Key]> }): C {
  return catalogue;
}

const translated: Record<Language, WeakMap<Catalogue, unknown>> = { en: new WeakMap(), de: new WeakMap() };

/** For code outside React. Components call `useMessages`, so that they follow a change of language. */
export function translate<C extends Catalogue>(catalogue: C, language = localeStore.getState().language): Messages<C> {
  const cache = translated[language];
  if (!cache.has(catalogue)) {
    cache.set(catalogue, Object.fromEntries(Object.entries(catalogue).map(([key, pair]) => [key, pair[language]])));
  }
  return cache.get(catalogue) as Messages<C>;
}
