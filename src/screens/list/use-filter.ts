import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { type Filter, filterDictations } from '@/core/library/search';
import { useEngine } from '../shared/engine';

/** The list's filter and the dictations that pass it. Typing never waits for the rows. */
export function useFilter() {
  const { dictations, tags } = useStore(useEngine().library.state);
  const [chosen, setChosen] = useState<Filter>({});
  // A tag that was removed in Settings has no chip left that could switch it off.
  const filter = useMemo(
    () => ({ ...chosen, tagIds: chosen.tagIds?.filter((id) => tags.some((tag) => tag.id === id)) }),
    [chosen, tags],
  );
  const applied = useDeferredValue(filter);
  const found = useMemo(() => filterDictations(dictations, applied), [dictations, applied]);

  return {
    filter,
    tags,
    found,
    total: dictations.length,
    change: (changes: Filter) => setChosen((before) => ({ ...before, ...changes })),
    clear: () => setChosen({}),
  };
}
