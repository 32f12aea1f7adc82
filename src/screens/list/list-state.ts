import { create } from 'zustand';
import type { Filter } from '@/core/library/search';
import type { DictationStep } from '../shared/dictation-sheet/dictation-sheet';

export type ListSheet =
  { dictationId: string; firstStep: DictationStep } | { ids: readonly string[]; step: 'tags' | 'delete' };

interface ListState {
  filter: Filter;
  /** Null outside a selection. */
  ticked: ReadonlySet<string> | null;
  sheet: ListSheet | null;
  openFilter: 'date' | 'status' | null;
}

/** Outside the list, which is mounted anew when a tablet is turned or a window crosses the width for two panes. */
export const useListState = create<ListState>(() => ({ filter: {}, ticked: null, sheet: null, openFilter: null }));

export const showSheet = (sheet: ListSheet | null): void => useListState.setState({ sheet });
export const showFilter = (openFilter: ListState['openFilter']): void => useListState.setState({ openFilter });
export const endSelection = (): void => useListState.setState({ ticked: null });
