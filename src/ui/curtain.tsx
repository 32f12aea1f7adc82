import { createContext, type ReactNode, use } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from './theme';

/** What is shown in place of the whole app, or null. */
export const CoverContext = createContext<ReactNode>(null);

/** While this is true nobody may see, hear or work what is behind the cover. */
export const useCovered = (): boolean => use(CoverContext) !== null;

/**
 * Hides its children behind the cover and keeps them mounted, so that no typed text or running work is lost.
 * A sheet lies above everything else and so needs one of its own. The props are the cover's.
 */
export function Curtain({ children, style, ...props }: ViewProps) {
  const cover = use(CoverContext);
  const covered = cover !== null;
  const { ground } = useColors();
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={covered} style={[styles.fill, covered && hidden]}>
        {children}
      </View>
      {covered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: ground }, style]} {...props}>
          {cover}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Only `visibility` also takes a browser's controls out of the keyboard's reach. */
const hidden = (Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' }) as ViewStyle;
