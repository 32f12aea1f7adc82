import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SwipeCoverProps {
  /** What a swipe to the left uncovers, and its width. */
  beneath: ReactElement;
  width: number;
  /** How far a swipe must go to count. */
  threshold: number;
  /** True from the start of the swipe. */
  open: boolean;
  onOpenChange(open: boolean): void;
  enabled: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
