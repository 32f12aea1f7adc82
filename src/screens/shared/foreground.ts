import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while another app or tab is in front. A system dialog over the app does not count on iOS. */
export const useInForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
