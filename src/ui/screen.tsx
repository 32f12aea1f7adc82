import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { common, useMessages } from '@/i18n';
import { IconButton } from './button';
import { ScrollArea } from './scroll-area';
import { Column, Line } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { ToastHost } from './toast';
import { GUTTER, HEAVY_RULE, READING_WIDTH, space } from './tokens';
import { useLargeText } from './typography';

/** Also from a screen that was opened by its address, with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export interface ScreenProps {
  /** A string becomes the screen's heading; anything else stands in its place. */
  title: ReactNode;
  /** Null on a screen with no way back. */
  onBack?: (() => void) | null;
  /** Icon buttons at the end of the title. */
  actions?: ReactNode;
  /** The main action, which stays at the bottom under the thumb. */
  footer?: ReactNode;
  /** False if the content is a list or scrolls by itself. It then gets no gutter either. */
  scroll?: boolean;
  /** Uses all of a wide window, where text and forms would stop at a width that is easy to read. */
  fullWidth?: boolean;
  /** A pane beside the navigator and outside it. */
  aside?: boolean;
  /** For content that ends in keys, which must keep their places. */
  toastOnTop?: boolean;
  children: ReactNode;
}

/** The frame of every screen. `AppFrame` around it keeps it clear of system bars and the keyboard. */
export function Screen(props: ScreenProps) {
  const { title, onBack = goBack, actions, footer, scroll = true, fullWidth, aside, children } = props;
  const styles = useStyles();
  const t = useMessages(common);
  const { width } = useWindowDimensions();
  const crowded = useLargeText() ? width < 600 : width < 360;
  const limit = !fullWidth && styles.readable;

  return (
    <View style={styles.screen}>
      <Line gap="xs" style={styles.header}>
        {onBack && <IconButton label={t.back} icon={ArrowLeft} onPress={onBack} style={styles.back} />}
        <View style={styles.fill}>
          {typeof title === 'string' ? (
            <Text
              variant={crowded && onBack ? 'heading' : 'title'}
              maxScale={crowded && onBack && width >= 360 ? 1.4 : 1.2}
              level={aside ? 2 : 1}
              numberOfLines={2}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </Line>
      <View style={styles.fill}>
        {props.toastOnTop && <FrontToast />}
        {scroll ? (
          <ScrollArea
            // Text with no control in it could not be scrolled by keyboard otherwise.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, limit]}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, limit]}>{children}</View>
        )}
        {!aside && !props.toastOnTop && <FrontToast />}
      </View>
      {footer && (
        <View style={[styles.footer, limit]}>
          <Column gap="xs" style={styles.keys}>
            {footer}
          </Column>
        </View>
      )}
    </View>
  );
}

function FrontToast() {
  return useIsFocused() && <ToastHost />;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: READING_WIDTH },
  header: {
    minHeight: 60,
    marginHorizontal: GUTTER,
    paddingVertical: space.xs,
    borderBottomWidth: HEAVY_RULE,
    borderColor: colors.ink,
  },
  back: { marginLeft: -space.md },
  actions: { flexDirection: 'row', marginRight: -space.sm },
  content: { flexGrow: 1, padding: GUTTER, gap: space.md },
  footer: { paddingHorizontal: GUTTER, paddingBottom: space.md },
  // The rule shows where the content scrolls away.
  keys: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
}));
