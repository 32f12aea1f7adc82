import { useWindowDimensions } from 'react-native';
import { LIST_PANE_WIDTH, WIDE_WINDOW } from './tokens';

export const useWideWindow = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;

/** What is left for a screen beside the list. */
export const useScreenWidth = (): number => useWindowDimensions().width - (useWideWindow() ? LIST_PANE_WIDTH : 0);
