import { type ReactNode, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { CoverContext, Curtain } from '@/ui';
import { useEngine, useSetting } from '../shared/engine';
import { AppLock } from './app-lock';
import { deviceGuard } from './device-guard';
import { LockContext } from './lock-context';
import { LockedScreen } from './locked-screen';

const COVER = <LockedScreen />;

/** Every screen and sheet lies inside it, however it was reached. */
export function LockGate({ children }: { children: ReactNode }) {
  const { settings, platform, notices } = useEngine();
  const [lock] = useState(() => new AppLock(settings, deviceGuard.ask, () => platform.clock.now()));
  const locked = useStore(lock.state, (state) => state.locked);
  const enabled = useSetting('appLock');

  useEffect(() => {
    // iOS is "inactive" under its own dialogs, the question of this lock among them.
    const follow = (state: typeof AppState.currentState) => {
      if (state === 'background') lock.leave();
      else if (state === 'active') void lock.enter();
    };
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => {
    if (!enabled) return;
    deviceGuard.hideInSwitcher(true).catch(notices.failed);
    // This fails only if the window is gone, and its protection with it.
    return () => void deviceGuard.hideInSwitcher(false).catch(() => {});
  }, [enabled, notices]);

  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <LockContext value={lock}>
      <CoverContext value={locked ? COVER : null}>
        <Curtain role="main">{children}</Curtain>
      </CoverContext>
    </LockContext>
  );
}
