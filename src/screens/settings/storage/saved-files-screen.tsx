import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { listSavedFiles, type SavedFile } from '@/core/delivery/saved-files';
import { useFormats, useMessages } from '@/i18n';
import { Button, Dialog, EmptyState, GUTTER, IconButton, Line, LongList, makeStyles, Screen, space, Text } from '@/ui';
import { attempt } from '../../shared/attempt';
import { useEngine } from '../../shared/engine';
import { messages as sharedMessages } from '../../shared/messages';
import { messages as deletedMessages } from '../deleted/messages';
import { messages } from './messages';

const pathOf = ({ path }: SavedFile) => path;

export function SavedFilesScreen() {
  const { platform, storage } = useEngine();
  const styles = useStyles();
  const t = useMessages(messages);
  const { deleteForGood } = useMessages(sharedMessages);
  const deleteAll = useMessages(deletedMessages).empty;
  const format = useFormats();
  const [saved, setSaved] = useState<readonly SavedFile[] | null>(null);
  const [doomed, setDoomed] = useState<readonly SavedFile[] | null>(null);
  const reload = useCallback(() => listSavedFiles(platform.files).then(setSaved), [platform]);
  useEffect(() => attempt(reload()), [reload]);

  async function remove(chosen: readonly SavedFile[]) {
    setDoomed(null);
    for (const { path } of chosen) await platform.files.remove(path);
    await storage.checkRoom();
  }

  if (!saved?.length) {
    return (
      <Screen title={t.saved}>
        {saved && <EmptyState icon={FolderOpen} title={t.noneSaved} message={t.savedNote} />}
      </Screen>
    );
  }

  return (
    <Screen
      title={t.saved}
      scroll={false}
      footer={<Button tone="danger" icon={Trash} label={deleteAll} onPress={() => setDoomed(saved)} />}
    >
      <LongList
        data={saved}
        keyExtractor={pathOf}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="small" color="quiet" style={styles.note}>
            {t.savedNote}
          </Text>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <Text variant="strong">{item.name}</Text>
            <Line gap="xs">
              <Text variant="small" color="quiet" style={styles.facts}>
                {item.place} · {format.size(item.size)}
              </Text>
              <IconButton
                icon={Share}
                label={`${t.share}: ${item.name}`}
                onPress={() => attempt(platform.shell.share(item))}
              />
              <IconButton
                tone="danger"
                icon={Trash}
                label={`${deleteForGood}: ${item.name}`}
                onPress={() => setDoomed([item])}
              />
            </Line>
          </View>
        )}
      />
      {doomed && (
        <Dialog
          title={t.deleteFiles(doomed.length)}
          subject={doomed.length === 1 ? doomed[0]!.name : undefined}
          message={t.dictationsStay}
          actions={[
            {
              tone: 'danger',
              icon: Trash,
              label: deleteForGood,
              onPress: () => attempt(remove(doomed).finally(reload)),
            },
          ]}
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { paddingHorizontal: GUTTER },
  note: { paddingTop: space.md, paddingBottom: space.xs },
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  facts: { flex: 1 },
}));
