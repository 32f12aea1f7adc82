// A plain `useStore` renders at once, between two steps of the engine, which then waits for each of those renders.
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

function pacedStoreHook(schedule: (render: () => void) => void) {
  const due = new Set<() => void>();

  function renderDue() {
    const listeners = [...due];
    due.clear();
    for (const listener of listeners) listener();
  }

  return function usePacedStore<State, Value>(store: StoreApi<State>, select: (state: State) => Value): Value {
    const subscribe = useCallback(
      (listener: () => void) => {
        const unsubscribe = store.subscribe(() => {
          if (due.size === 0) schedule(renderDue);
          due.add(listener);
        });
        return () => {
          unsubscribe();
          due.delete(listener);
        };
      },
      [store],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
  };
}

/** Like `useStore`, but all changes are rendered together for the next frame. Only for what is shown: a hidden app has no frames. */
export const useDrawn = pacedStoreHook((render) => requestAnimationFrame(render));

/** The same just after that frame, for what is mostly out of sight when it changes. */
export const useDrawnLater = pacedStoreHook((render) => requestAnimationFrame(() => setTimeout(render)));
