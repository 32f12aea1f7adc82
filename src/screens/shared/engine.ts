import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Engine } from '@/core/engine';
import type { Dictation } from '@/core/library/dictation';
import type { SettingValues } from '@/core/library/settings';
import { useDrawn } from './use-drawn';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('Screens are rendered inside AppRoot');
  return engine;
}

export function useSetting<Key extends keyof SettingValues>(key: Key): SettingValues[Key] {
  return useStore(useEngine().settings.state, (values) => values[key]);
}

/** Undefined if there is none, or it has been deleted. */
export function useDictation(id: string): Dictation | undefined {
  const { library } = useEngine();
  const dictation = useDrawn(library.state, () => library.find(id));
  return dictation?.deletedAt === null ? dictation : undefined;
}
