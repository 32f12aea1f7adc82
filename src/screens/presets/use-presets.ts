import { useStore } from 'zustand';
import type { Preset } from '@/core/delivery/presets/preset';
import { useEngine } from '../shared/engine';

export const usePresets = (): readonly Preset[] => useStore(useEngine().presets.state, (state) => state.presets);

export function useDefaultPreset(): Preset | undefined {
  const { presets } = useEngine();
  return useStore(presets.state, () => presets.default);
}
