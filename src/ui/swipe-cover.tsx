import { useEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeCoverProps } from './swipe-cover-props';

export function SwipeCover({ beneath, threshold, open, onOpenChange, enabled, style, children }: SwipeCoverProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => {
    const methods = swipeable.current;
    if (!open) return;
    return () => {
      methods?.reset();
      // Only this switches off the handler that waits for a tap on the open row, and takes it from the row's keys.
      methods?.close();
    };
  }, [open]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      overshootRight={false}
      rightThreshold={threshold}
      renderRightActions={() => beneath}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={style}
    >
      {children}
    </Swipeable>
  );
}
