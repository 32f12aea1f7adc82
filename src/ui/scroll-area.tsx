import { createContext, type ReactNode, use, useCallback, useRef, type ComponentRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from './reduced-motion';
import { space } from './tokens';

type Box = ComponentRef<typeof View>;

const RevealContext = createContext<(box: Box) => void>(() => {});

/** A scroll view that makes room for what `Revealed` holds. */
export function ScrollArea(props: ScrollViewProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const animated = !useReducedMotion();

  const reveal = useCallback(
    (box: Box) =>
      scroller.current?.getNativeScrollRef()?.measureInWindow((_x, areaTop, _width, areaHeight) =>
        box.measureInWindow((_x, top, _width, height) => {
          // What is taller than the area is shown from its top.
          const hidden = Math.min(top + height + space.sm - (areaTop + areaHeight), top - areaTop);
          if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden, animated });
        }),
      ),
    [animated],
  );

  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
        {...props}
      />
    </RevealContext>
  );
}

/** Scrolls up into view when it appears or grows at the lower edge of a screen. */
export function Revealed({ children }: { children: ReactNode }) {
  const reveal = use(RevealContext);
  const box = useRef<Box>(null);
  const shownHeight = useRef(0);
  return (
    <View
      ref={box}
      onLayout={({ nativeEvent: { layout } }) => {
        // On a phone a mere move is a layout too, which must not pull the user away from a field above.
        if (box.current && layout.height > shownHeight.current) reveal(box.current);
        shownHeight.current = layout.height;
      }}
    >
      {children}
    </View>
  );
}
