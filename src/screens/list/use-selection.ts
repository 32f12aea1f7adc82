import { useEffect, useMemo } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { endSelection, useListState } from './list-state';

export type Selection = ReturnType<typeof useSelection>;

const tick = (ids: Iterable<string>) => useListState.setState({ ticked: new Set(ids) });

function toggle(id: string) {
  const ticked = new Set(useListState.getState().ticked);
  if (!ticked.delete(id)) ticked.add(id);
  useListState.setState({ ticked });
}

/** Which of the listed dictations are ticked. What a filter hides is never acted on. */
export function useSelection(listed: readonly Dictation[], inView: boolean) {
  const ticked = useListState((state) => state.ticked);
  const active = ticked !== null;
  const chosen = useMemo(() => (ticked ? listed.filter(({ id }) => ticked.has(id)) : []), [listed, ticked]);
  const all = chosen.length > 0 && chosen.length === listed.length;

  useEffect(() => {
    // This listener comes before the navigator's, also under another screen.
    if (!active || !inView || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [active, inView]);

  return {
    active,
    chosen,
    all,
    /** Undefined outside a selection. */
    has: (id: string) => ticked?.has(id),
    /** Also starts a selection. */
    toggle,
    toggleAll: () => tick(all ? [] : listed.map(({ id }) => id)),
    start: () => tick([]),
    end: endSelection,
  };
}
