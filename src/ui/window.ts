import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from './tokens';

export const useWideWindow = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
