import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { common, useMessages } from '@/i18n';
import { Button, Column, EmptyState, FieldError, GUTTER, space, Text } from '@/ui';
import { ActivityBar } from '../root/activity-bar';
import { deviceGuard } from './device-guard';
import { useAppLock } from './lock-context';
import { messages } from './messages';

/** It is no `Screen`, because that shows toasts, and those can name a dictation. */
export function LockedScreen() {
  const t = useMessages(messages);
  const { appName } = useMessages(common);
  const lock = useAppLock();
  const refused = useStore(lock.state, (state) => state.refused);
  const { askAfresh } = deviceGuard;

  return (
    <>
      <ActivityBar />
      <ScrollView contentContainerStyle={[styles.column, styles.page]}>
        <Column gap="xs" style={styles.words}>
          <Text variant="label" color="quiet" level={1}>
            {appName}
          </Text>
          <EmptyState icon={Lock} title={t.locked} message={t.carriesOn} />
        </Column>
        {refused && <FieldError message={t.refused} />}
        {refused && askAfresh && <Button label={t.unlockAfresh} onPress={() => void lock.unlock(askAfresh)} />}
      </ScrollView>
      <Column style={[styles.column, styles.footer]}>
        <Button tone="primary" icon={LockOpen} label={t.unlock} onPress={() => void lock.unlock()} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: GUTTER },
  page: { flexGrow: 1, paddingTop: GUTTER, gap: space.sm },
  footer: { paddingTop: space.xs, paddingBottom: space.md },
  words: { flexGrow: 1, justifyContent: 'center' },
});
