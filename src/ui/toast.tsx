import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { common, useMessages } from '@/i18n';
import { useAnnouncement } from './announcements';
import type { Action } from './banner';
import { Button, IconButton } from './button';
import { haptic } from './haptics';
import { Line } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { GUTTER, RADIUS, space } from './tokens';

const SHOWN_MS = 6000;

interface Toast {
  message: string;
  /** An error stays until it is dismissed or replaced. */
  tone?: 'error';
  action?: Action;
}

const useToast = create<Toast | null>(() => null);
const hideToast = () => useToast.setState(null, true);

export const useToastShown = (): boolean => useToast((toast) => toast !== null);

/** Says briefly what just happened, on whichever screen is in front. */
export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  if (options.tone === 'error') haptic('error');
  useToast.setState({ message, ...options }, true);
}

/** Withdraws a toast whose key could be taken for one of the screen that opens. */
export function withdrawOffer(): void {
  if (useToast.getState()?.action) hideToast();
}

/** Takes its own room, so that it never covers a control. */
export function ToastHost() {
  const styles = useStyles();
  const t = useMessages(common);
  const toast = useToast();
  const announcement = useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || toast.tone === 'error') return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const failed = toast?.tone === 'error';
  const tone = failed ? 'record' : 'inverse';
  return (
    <View style={toast && styles.host} {...announcement}>
      {toast && (
        <Line gap="xs" role={failed ? 'alert' : 'status'} style={[styles.toast, failed && styles.failed]}>
          <Line wrap gap="xs" style={styles.content}>
            <Text variant="label" color={failed ? 'onRecord' : 'ground'} maxScale={1.5} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Button
                compact
                style={styles.action}
                tone="primary"
                label={toast.action.label}
                onPress={() => {
                  hideToast();
                  toast.action?.onPress();
                }}
              />
            )}
          </Line>
          <IconButton label={t.dismiss} icon={X} tone={tone} onPress={hideToast} />
        </Line>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
  toast: { maxWidth: 520, padding: space.xs, paddingLeft: space.md, borderRadius: RADIUS, backgroundColor: colors.ink },
  failed: { backgroundColor: colors.record },
  content: { flex: 1 },
  action: { alignSelf: 'center' },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: space.xs },
}));
