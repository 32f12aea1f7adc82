import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common, useMessages } from '@/i18n';
import type { Action } from './banner';
import { Button, IconButton } from './button';
import { Curtain, useCovered } from './curtain';
import type { Glyph } from './icon';
import { useReturnFocus } from './return-focus';
import { Column, Line } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { GUTTER, HEAVY_RULE, space } from './tokens';
import type { Tone } from './touchable';

const SHEET_WIDTH = 480;
/** On a phone that lies on its side, the keyboard leaves no room for margins. */
const LOW_WINDOW = 480;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  /** For content that begins with rows, which bring their own space. */
  flush?: boolean;
  children?: ReactNode;
}

/**
 * Covers the screen for as long as it is rendered: at the bottom on a phone, centred in a wide window.
 * iOS shows one at a time, so change a sheet's content instead of opening a second one.
 */
export function Sheet({ title, onClose, footer, flush, children }: SheetProps) {
  const styles = useStyles();
  const t = useMessages(common);
  const insets = useSafeAreaInsets();
  const covered = useCovered();
  const { width, height } = useWindowDimensions();
  const centred = width > SHEET_WIDTH + 2 * space.huge;
  const margin = height < LOW_WINDOW ? 0 : space.xl;
  const margins = { paddingTop: insets.top + margin, paddingBottom: centred ? margin : 0 };
  useReturnFocus();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={covered ? t.appName : title}
      onRequestClose={covered ? () => {} : onClose}
    >
      <Curtain style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View style={[styles.place, centred && styles.centred, margins]}>
            <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
            <View
              onAccessibilityEscape={onClose}
              style={[styles.sheet, centred ? styles.framed : { paddingBottom: insets.bottom }]}
            >
              <Line style={styles.header}>
                <Text variant="heading" level={2} numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <IconButton label={t.close} icon={X} onPress={onClose} style={styles.close} />
              </Line>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, flush && styles.flush]}
              >
                {children}
              </ScrollView>
              {footer && (
                <Column gap="xs" style={styles.footer}>
                  {footer}
                </Column>
              )}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Curtain>
    </Modal>
  );
}

interface ExplanationProps {
  /** The name of what a question is about. In the title, a long one would crowd out the question. */
  subject?: string;
  message: string;
}

export function Explanation({ subject, message }: ExplanationProps) {
  return (
    <Column gap="sm">
      {!!subject && (
        <Text variant="strong" numberOfLines={3}>
          {subject}
        </Text>
      )}
      <Text>{message}</Text>
    </Column>
  );
}

interface DialogProps extends ExplanationProps {
  title: string;
  /** Cancel is added after these. */
  actions: readonly (Action & { tone?: Tone; icon?: Glyph })[];
  onClose(): void;
}

/** A question with its answers. */
export function Dialog({ title, actions, onClose, ...explanation }: DialogProps) {
  const t = useMessages(common);
  return (
    <Sheet title={title} onClose={onClose}>
      <Explanation {...explanation} />
      <Column gap="xs">
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button label={t.cancel} onPress={onClose} />
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: { flexShrink: 1, backgroundColor: colors.ground, borderTopWidth: 1, borderColor: colors.rule },
  framed: { width: SHEET_WIDTH, borderWidth: 1 },
  header: {
    marginHorizontal: GUTTER,
    paddingVertical: space.sm,
    borderBottomWidth: HEAVY_RULE,
    borderColor: colors.ink,
  },
  title: { flex: 1 },
  close: { marginRight: -space.sm },
  content: { padding: GUTTER, gap: space.lg },
  flush: { paddingTop: 0 },
  footer: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, paddingTop: space.xs },
}));
