import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColors } from './theme';

/** Themes what lies outside the app's own views: the status bar and the window behind them. */
export function PageStyle() {
  const { ground } = useColors();
  useEffect(() => void setBackgroundColorAsync(ground), [ground]);
  return <StatusBar style="auto" />;
}
