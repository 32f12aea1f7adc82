import { useDeferredValue, useMemo } from 'react';
import { type Filter, filterDictations, isUrgent } from '@/core/library/search';
import { countTags } from '@/core/library/tags';
import { useEngine } from '../shared/engine';
import { useDrawnLater } from '../shared/use-drawn';
import { useListState } from './list-state';

/** The list's filter and the dictations that pass it. Typing never waits for the rows. */
export function useFilter() {
  const { dictations, tags } = useDrawnLater(useEngine().library.state, (state) => state);
  const chosen = useListState((state) => state.filter);
  // A tag that was removed in Settings has no chip left that could switch it off.
  const filter = useMemo(
    () => ({ ...chosen, tagIds: chosen.tagIds?.filter((id) => tags.some((tag) => tag.id === id)) }),
    [chosen, tags],
  );
  const applied = useDeferredValue(filter);
  const found = useMemo(() => filterDictations(dictations, applied, tags), [dictations, applied, tags]);
  const used = useMemo(() => ({ tags: countTags(dictations), urgent: dictations.some(isUrgent) }), [dictations]);

  return {
    filter,
    /** Only chips that can find something are offered, and those that are on. */
    tags: tags.filter(({ id }) => used.tags.has(id) || filter.tagIds?.includes(id)),
    offerUrgent: used.urgent || !!filter.urgent,
    found,
    filtering: found !== dictations,
    total: dictations.length,
    change: (changes: Filter) => useListState.setState((before) => ({ filter: { ...before.filter, ...changes } })),
    clear: () => useListState.setState({ filter: {} }),
  };
}
