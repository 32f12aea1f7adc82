import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { usePathname } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { defaultName } from '@/core/library/names';
import { common, useMessages } from '@/i18n';
import { Button, EmptyState, GUTTER, IconButton, Screen, space, Text, useAnnouncement } from '@/ui';
import { attempt } from '../shared/attempt';
import { DictationSheet, type DictationStep } from '../shared/dictation-sheet/dictation-sheet';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { DictationRow } from './dictation-row';
import { FilterBar } from './filter-bar';
import { messages } from './messages';
import { useFilter } from './use-filter';

const idOf = ({ id }: Dictation) => id;

/** Otherwise a new first row would appear above the view. */
const STAY_AT_OFFSET = { disabled: true };

/** The start screen, or with `aside` the pane that stays beside the other screens. */
export function DictationList({ aside }: { aside?: boolean }) {
  const { dictations } = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  const open = useOpenOverList();
  const pathname = usePathname();
  const { filter, tags, found, total, change, clear } = useFilter();
  const list = useRef<FlashListRef<Dictation>>(null);
  const creating = useRef(false);
  const [sheet, setSheet] = useState<{ dictationId: string; firstStep: DictationStep } | null>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const onSwipe = useCallback(
    (id: string, swiped: boolean) => setSwipedId((before) => (swiped ? id : before === id ? null : before)),
    [],
  );
  const isOpen = (id: string) => !!aside && pathname.startsWith(recorderPath(id));
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  async function create() {
    // A double tap makes one dictation.
    if (creating.current) return;
    creating.current = true;
    const { id } = await dictations
      .create(defaultName(shared.dictation, Date.now()))
      .finally(() => (creating.current = false));
    clear();
    toTop();
    open(recorderPath(id));
  }

  return (
    <Screen
      title={t.title}
      onBack={null}
      aside={aside}
      scroll={total === 0}
      fullWidth
      actions={<IconButton label={words.settings} icon={Settings} onPress={() => open('/settings')} />}
      footer={<Button tone="primary" icon={Plus} label={t.newDictation} onPress={() => attempt(create())} />}
    >
      {total === 0 ? (
        <EmptyState icon={AudioLines} title={t.empty} message={t.emptyDetail} />
      ) : (
        <>
          <FilterBar
            filter={filter}
            tags={tags}
            onChange={(changes) => {
              change(changes);
              toTop();
            }}
          />
          <MatchCount count={found.length > 0 && found.length < total ? found.length : null} />
          <FlashList
            ref={list}
            data={found}
            keyExtractor={idOf}
            maintainVisibleContentPosition={STAY_AT_OFFSET}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onScrollBeginDrag={() => setSwipedId(null)}
            renderItem={({ item }) => (
              <DictationRow
                dictation={item}
                current={isOpen(item.id)}
                swiped={item.id === swipedId}
                onSwipe={onSwipe}
                onOpen={open}
                onSheet={setSheet}
              />
            )}
            ListEmptyComponent={
              <View style={styles.gutter}>
                <EmptyState
                  icon={SearchX}
                  title={t.noMatches}
                  message={t.noMatchesDetail}
                  action={{ label: t.showAll, onPress: clear }}
                />
              </View>
            }
          />
        </>
      )}
      {sheet && (
        <DictationSheet
          {...sheet}
          onClose={() => setSheet(null)}
          onDelete={() => isOpen(sheet.dictationId) && open('/')}
        />
      )}
    </Screen>
  );
}

function MatchCount({ count }: { count: number | null }) {
  const t = useMessages(messages);
  const text = count === null ? null : t.matches(count);
  return (
    <View style={styles.gutter} {...useAnnouncement(text)}>
      {text && (
        <Text variant="label" color="quiet" style={styles.count}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: GUTTER }, count: { paddingTop: space.xs } });
