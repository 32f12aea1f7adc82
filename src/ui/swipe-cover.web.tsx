import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import type { SwipeCoverProps } from './swipe-cover-props';

const SLOP = 10;

/** In a browser, Gesture Handler's Swipeable keeps a finger from scrolling the list, and is slow to mount. */
export function SwipeCover(props: SwipeCoverProps) {
  const { beneath, width, threshold, open, onOpenChange, enabled, style, children } = props;
  const start = useRef({ x: 0, y: 0, shift: 0 });
  const [dragged, setDragged] = useState<number | null>(null);
  const shift = dragged ?? (open ? width : 0);
  const leftward = ({ nativeEvent }: GestureResponderEvent) => start.current.x - nativeEvent.pageX;
  const shiftAt = (event: GestureResponderEvent) => Math.max(0, Math.min(width, start.current.shift + leftward(event)));

  function noteStart({ nativeEvent }: GestureResponderEvent) {
    start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, shift };
    return false;
  }

  const isSwipe = (event: GestureResponderEvent) =>
    enabled && Math.abs(shiftAt(event) - shift) > SLOP + Math.abs(event.nativeEvent.pageY - start.current.y);

  function settle(staysOpen: boolean) {
    setDragged(null);
    onOpenChange(staysOpen);
  }

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderGrant={() => onOpenChange(true)}
      onResponderMove={(event) => setDragged(shiftAt(event))}
      onResponderRelease={(event) => settle(leftward(event) > (start.current.shift > 0 ? -threshold : threshold))}
      onResponderTerminate={() => settle(false)}
    >
      {open && <View style={styles.beneath}>{beneath}</View>}
      <View style={[style, dragged === null && styles.gliding, shift > 0 && { transform: [{ translateX: -shift }] }]}>
        {children}
        {open && <Pressable aria-hidden tabIndex={-1} style={styles.catcher} onPress={() => onOpenChange(false)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', touchAction: 'pan-y pinch-zoom' } as ViewStyle,
  beneath: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  gliding: { transitionProperty: 'transform', transitionDuration: '120ms' } as ViewStyle,
  catcher: StyleSheet.absoluteFill,
});
