import { usePathname } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import type { Dictation } from '@/core/library/dictation';
import { common, useMessages } from '@/i18n';
import { Button, IconButton, LongList, type LongListHandle, Screen, Text } from '@/ui';
import { ImportButton } from '../import/imports';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { DictationRow } from './dictation-row';
import { FilterBar } from './filter-bar';
import { DeletedLink, MatchCount, NoDictations, NoMatches } from './list-notes';
import { messages } from './messages';
import { NewDictationKey } from './new-dictation-key';
import { SelectionKeys } from './selection-keys';
import { useFilter } from './use-filter';
import { type Selection, useSelection } from './use-selection';

const idOf = ({ id }: Dictation) => id;

/** The start screen, or with `aside` the pane that stays beside the other screens. */
export function DictationList({ aside }: { aside?: boolean }) {
  const t = useMessages(messages);
  const words = useMessages(common);
  const open = useOpenOverList();
  const pathname = usePathname();
  const { filter, filtering, found, total, change, clear, ...choices } = useFilter();
  const selection = useSelection(found, !!aside || pathname === '/');
  const list = useRef<LongListHandle>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const onSwipe = useCallback(
    (id: string, swiped: boolean) => setSwipedId((before) => (swiped ? id : before === id ? null : before)),
    [],
  );
  const isOpen = (id: string) => !!aside && pathname.startsWith(recorderPath(id));
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  function showNew(id: string) {
    clear();
    toTop();
    open(recorderPath(id));
  }

  const actions = (
    <>
      <ImportButton />
      <IconButton label={words.settings} icon={Settings} onPress={() => open('/settings')} />
    </>
  );

  return (
    <Screen
      title={selection.active ? <SelectionTitle count={selection.chosen.length} aside={aside} /> : t.title}
      onBack={null}
      aside={aside}
      scroll={total === 0}
      fullWidth
      actions={selection.active ? <SelectionActions selection={selection} /> : actions}
      footer={selection.active ? <SelectionKeys selection={selection} /> : <NewDictationKey onCreated={showNew} />}
    >
      {total === 0 ? (
        <>
          <NoDictations />
          <DeletedLink />
        </>
      ) : (
        <>
          <FilterBar
            filter={filter}
            {...choices}
            onSelect={selection.active ? undefined : selection.start}
            onChange={(changes) => {
              change(changes);
              toTop();
            }}
          />
          <MatchCount count={filtering ? found.length : null} onClear={clear} />
          <LongList
            ref={list}
            data={found}
            keyExtractor={idOf}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onScrollBeginDrag={() => setSwipedId(null)}
            renderItem={({ item }) => (
              <DictationRow
                dictation={item}
                current={isOpen(item.id)}
                swiped={item.id === swipedId && !selection.active}
                ticked={selection.has(item.id)}
                onTick={selection.toggle}
                onSwipe={onSwipe}
                onOpen={open}
              />
            )}
            ListEmptyComponent={<NoMatches onClear={clear} />}
            ListFooterComponent={selection.active ? undefined : <DeletedLink inset />}
          />
        </>
      )}
    </Screen>
  );
}

function SelectionTitle({ count, aside }: { count: number; aside?: boolean }) {
  const t = useMessages(messages);
  return (
    <Text variant="heading" maxScale={1.1} level={aside ? 2 : 1} aria-live="polite">
      {t.selected(count)}
    </Text>
  );
}

function SelectionActions({ selection: { all, toggleAll, end } }: { selection: Selection }) {
  const t = useMessages(messages);
  return (
    <>
      <Button
        compact
        tone="link"
        label={all ? t.none : t.all}
        aria-label={all ? t.selectNone : t.selectAll}
        onPress={toggleAll}
      />
      <IconButton label={t.endSelection} icon={X} onPress={end} />
    </>
  );
}
