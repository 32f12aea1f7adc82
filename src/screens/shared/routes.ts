import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';

export const recorderPath = (dictationId: string) => `/dictation/${dictationId}`;

/** Shows a screen directly over the list, wherever the user is now. */
export function useOpenOverList(): (path: string) => void {
  const atList = usePathname() === '/';
  return useCallback((path) => (atList ? router.push(path) : router.dismissTo(path)), [atList]);
}
