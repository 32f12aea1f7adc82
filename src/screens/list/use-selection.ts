import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Dictation } from '@/core/library/dictation';

export type Selection = ReturnType<typeof useSelection>;

/** Which of the listed dictations are ticked. What a filter hides is never acted on. */
export function useSelection(listed: readonly Dictation[]) {
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  const active = ticked !== null;
  const chosen = useMemo(() => (ticked ? listed.filter(({ id }) => ticked.has(id)) : []), [listed, ticked]);
  const all = chosen.length > 0 && chosen.length === listed.length;

  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setTicked(null);
      return true;
    });
    return () => subscription.remove();
  }, [active]);

  const toggle = useCallback(
    (id: string) =>
      setTicked((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );

  return {
    active,
    chosen,
    all,
    /** Undefined outside a selection. */
    has: (id: string) => ticked?.has(id),
    /** Also starts a selection. */
    toggle,
    toggleAll: () => setTicked(new Set(all ? [] : listed.map(({ id }) => id))),
    start: () => setTicked(new Set()),
    end: () => setTicked(null),
  };
}
