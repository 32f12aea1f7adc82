import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIST_PANE_WIDTH, WIDE_WINDOW } from './tokens';

/** A phone's window also holds its bars and cut-outs. */
export function useSafeSize(): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}

export const useWideWindow = (): boolean => useSafeSize().width >= WIDE_WINDOW;

/** What is left for a screen beside the list. */
export const useScreenWidth = (): number => useWindowDimensions().width - (useWideWindow() ? LIST_PANE_WIDTH : 0);
