import { createContext, use } from 'react';
import type { AppLock } from './app-lock';

export const LockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const lock = use(LockContext);
  if (!lock) throw new Error('Screens are rendered inside LockGate');
  return lock;
}
