import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';

export const recorderPath = (dictationId: string) => `/dictation/${dictationId}`;
export const QUEUE_PATH = '/queue';
export const PRESETS_PATH = '/presets';
export const presetPath = (presetId: string) => `${PRESETS_PATH}/${presetId}`;

/** Shows a screen directly over the list, wherever the user is now. */
export function useOpenOverList(): (path: string) => void {
  const atList = usePathname() === '/';
  return useCallback((path) => (atList ? router.push(path) : router.dismissTo(path)), [atList]);
}
