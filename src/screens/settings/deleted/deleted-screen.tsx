import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Dictation } from '@/core/library/dictation';
import { useMessages } from '@/i18n';
import { Button, Column, Dialog, EmptyState, GUTTER, LongList, Screen, showToast, space, Text } from '@/ui';
import { attempt } from '../../shared/attempt';
import { useEngine } from '../../shared/engine';
import { messages as sharedMessages } from '../../shared/messages';
import { messages as settingsMessages } from '../messages';
import { DeletedRow } from './deleted-row';
import { messages } from './messages';

const idOf = ({ id }: Dictation) => id;

export function DeletedScreen() {
  const { library, dictations } = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const title = useMessages(settingsMessages).deleted;
  const deleted = useStore(library.state, (state) => state.deleted);
  const lastDeletedFirst = useMemo(() => [...deleted].sort((a, b) => b.deletedAt! - a.deletedAt!), [deleted]);
  const [doomed, setDoomed] = useState<readonly Dictation[] | null>(null);

  const putBack = (chosen: readonly Dictation[]) =>
    attempt(dictations.undelete(chosen.map(idOf)).then(() => showToast(t.isBack(chosen.length))));

  function deleteForGood(chosen: readonly Dictation[]) {
    setDoomed(null);
    attempt(dictations.deleteForGood(chosen.map(idOf)));
  }

  if (deleted.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon={Trash} title={t.none} message={t.note} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      footer={<Button tone="danger" icon={Trash} label={t.empty} onPress={() => setDoomed(deleted)} />}
    >
      <LongList
        data={lastDeletedFirst}
        keyExtractor={idOf}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <Text variant="small" color="quiet">
              {t.note}
            </Text>
            {deleted.length > 1 && <Button compact icon={Undo} label={t.putBackAll} onPress={() => putBack(deleted)} />}
          </Column>
        }
        renderItem={({ item }) => (
          <DeletedRow dictation={item} onPutBack={() => putBack([item])} onDelete={() => setDoomed([item])} />
        )}
      />
      {doomed && (
        <Dialog
          title={shared.deleteTitle(doomed.length)}
          subject={doomed.length === 1 ? doomed[0]!.name : undefined}
          message={t.cannotBeUndone}
          actions={[{ tone: 'danger', icon: X, label: shared.deleteForGood, onPress: () => deleteForGood(doomed) }]}
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  header: { paddingTop: space.md, paddingBottom: space.xs },
});
