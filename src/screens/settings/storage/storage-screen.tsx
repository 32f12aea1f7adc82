import { router, useIsFocused } from 'expo-router';
import { type ComponentProps, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { listSavedFiles } from '@/core/delivery/saved-files';
import { type ErrorCode, toAppError } from '@/core/errors';
import type { StorageUse } from '@/core/library/storage';
import { errorMessages, useFormats, useMessages } from '@/i18n';
import { Banner, type ColorName, Row, Screen, Section, space, Text, useColors } from '@/ui';
import { useEngine } from '../../shared/engine';
import { recorderPath } from '../../shared/routes';
import { LinkRow } from '../controls';
import { messages as settingsMessages } from '../messages';
import { messages } from './messages';

const MOST_HISTORY = 5;

type Share = ComponentProps<typeof Row> & { bytes: number; color: ColorName };

interface Measured {
  use?: StorageUse;
  savedBytes?: number;
  mostHistory?: { id: string; bytes: number }[];
  failure?: ErrorCode;
}

/** Measured again whenever the screen comes to the front or a dictation changes. */
function useMeasured(): Measured {
  const { storage, library, platform } = useEngine();
  const dictations = useStore(library.state);
  const focused = useIsFocused();
  const [measured, setMeasured] = useState<Measured>({});
  useEffect(() => {
    if (!focused) return;
    Promise.all([storage.use(), storage.mostHistory(MOST_HISTORY), listSavedFiles(platform.files)]).then(
      ([use, mostHistory, saved]) =>
        setMeasured({ use, mostHistory, savedBytes: saved.reduce((sum, { size }) => sum + size, 0) }),
      (error: unknown) => setMeasured({ failure: toAppError(error).code }),
    );
  }, [storage, platform, dictations, focused]);
  return measured;
}

export function StorageScreen() {
  const { library } = useEngine();
  const t = useMessages(messages);
  const errors = useMessages(errorMessages);
  const format = useFormats();
  const { use, savedBytes = 0, mostHistory = [], failure } = useMeasured();

  return (
    <Screen title={useMessages(settingsMessages).storage}>
      {failure && <Banner tone="error" message={errors[failure]} />}
      {use && <Shares use={use} savedBytes={savedBytes} />}
      {mostHistory.length > 0 && (
        <Section title={t.mostHistory} note={t.mostHistoryNote}>
          {mostHistory.map(({ id, bytes }) => (
            <LinkRow
              key={id}
              href={`${recorderPath(id)}/versions`}
              title={library.find(id)?.name ?? ''}
              value={format.size(bytes)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function Shares({ use, savedBytes }: { use: StorageUse; savedBytes: number }) {
  const t = useMessages(messages);
  const { deleted } = useMessages(settingsMessages);
  const format = useFormats();
  const colors = useColors();
  const shares: Share[] = [
    { title: t.current, bytes: use.currentBytes, color: 'ink' },
    { title: t.history, detail: t.historyDetail, bytes: use.historyBytes, color: 'info' },
    { title: deleted, bytes: use.deletedBytes, color: 'faint' },
  ];
  if (savedBytes > 0) {
    const onPress = () => router.navigate('/settings/saved');
    shares.push({ title: t.saved, bytes: savedBytes, color: 'done', chevron: true, onPress });
  }
  const total = shares.reduce((sum, { bytes }) => sum + bytes, 0);

  return (
    <View testID="storage-use">
      <Text variant="clock" tabular>
        {format.size(total)}
      </Text>
      <Text color="quiet">{t.used}</Text>
      <View style={[styles.bar, total === 0 && { backgroundColor: colors.panel }]}>
        {shares.map(
          ({ title, bytes, color }) =>
            bytes > 0 && (
              <View key={title} style={[styles.share, { flexGrow: bytes / total, backgroundColor: colors[color] }]} />
            ),
        )}
      </View>
      {shares.map(({ bytes, color, ...words }) => (
        <Row
          key={words.title}
          value={format.size(bytes)}
          indicator={<View style={[styles.key, { backgroundColor: colors[color] }]} />}
          {...words}
        />
      ))}
      <Row title={t.free} value={format.size(use.freeBytes)} indicator={<View style={styles.key} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: space.xl, marginTop: space.lg, marginBottom: space.sm },
  share: { minWidth: space.xs },
  key: { width: space.lg, height: space.lg },
});
