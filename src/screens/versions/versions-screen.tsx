import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { useMessages } from '@/i18n';
import { Button, EmptyState, GUTTER, LongList, Screen, showToast, space, Text } from '@/ui';
import { usePlaying } from '../shared/activity';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { recorderPath } from '../shared/routes';
import { useDrawn } from '../shared/use-drawn';
import { WithEditor } from '../shared/with-editor';
import { ClearHistory } from './clear-history';
import { messages } from './messages';
import { VersionRow } from './version-row';

export function VersionsScreen({ dictationId }: { dictationId: string }) {
  return (
    <WithEditor dictationId={dictationId} via="get">
      {(editor) => <Versions editor={editor} />}
    </WithEditor>
  );
}

function Versions({ editor }: { editor: Editor }) {
  const { player } = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const versions = useDrawn(editor.state, (state) => state.versions);
  const current = useDrawn(editor.state, (state) => state.current?.number);
  const newestFirst = useMemo(() => [...versions].reverse(), [versions]);
  const [chosen, setChosen] = useState<number | null>(null);
  const playing = usePlaying(editor.dictationId);
  const previewed = playing?.kind === 'preview' ? playing.version : null;

  useEffect(
    () => () => {
      if (player.state.getState().playing?.kind === 'preview') player.stop();
    },
    [player],
  );

  const preview = useCallback(
    (number: number) => {
      const heard = player.state.getState().playing;
      const isHeard = heard?.kind === 'preview' && heard.version === number;
      setChosen(number);
      attempt(isHeard ? editor.transport.pause() : editor.transport.preview(number));
    },
    [editor, player],
  );

  async function restore(number: number) {
    setChosen(null);
    await editor.restore(number);
    router.dismissTo(recorderPath(editor.dictationId));
    showToast(t.restored(number + 1));
  }

  if (versions.length === 0) {
    return (
      <Screen title={shared.versions}>
        <EmptyState icon={History} title={t.empty} message={t.emptyDetail} />
      </Screen>
    );
  }

  return (
    <Screen
      title={shared.versions}
      scroll={false}
      footer={
        <Button
          tone="primary"
          icon={History}
          label={t.restore}
          disabled={chosen === current || !versions.some(({ number }) => number === chosen)}
          onPress={() => chosen !== null && attempt(restore(chosen))}
        />
      }
    >
      <LongList
        data={newestFirst}
        keyExtractor={({ number }) => String(number)}
        ListHeaderComponent={
          <Text variant="small" color="quiet" maxScale={1.4} style={styles.aside}>
            {t.hint}
          </Text>
        }
        ListFooterComponent={
          versions.length > 1 ? (
            <View style={styles.aside}>
              <ClearHistory dictationId={editor.dictationId} />
            </View>
          ) : undefined
        }
        renderItem={({ item }) => (
          <VersionRow
            version={item}
            current={item.number === current}
            chosen={item.number === chosen}
            playing={item.number === previewed}
            onPress={preview}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ aside: { paddingHorizontal: GUTTER, paddingVertical: space.md } });
