import { useEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeCoverProps } from './swipe-cover-props';

export function SwipeCover({ beneath, threshold, open, onOpenChange, enabled, style, children }: SwipeCoverProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => {
    const methods = swipeable.current;
    return open ? () => methods?.reset() : undefined;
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
