import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { common, useMessages } from '@/i18n';
import { Button, Column, showToast, Text } from '@/ui';
import { attempt } from '../attempt';
import { useEngine } from '../engine';
import { messages } from '../messages';

interface DeleteChoicesProps {
  ids: readonly string[];
  /** Called as soon as the user has decided to delete. */
  onDelete(): void;
  onCancel(): void;
}

/** The content of a sheet that confirms a deletion. */
export function DeleteChoices({ ids, onDelete, onCancel }: DeleteChoicesProps) {
  const { dictations } = useEngine();
  const t = useMessages(messages);
  const { cancel } = useMessages(common);

  async function moveToDeleted() {
    onDelete();
    await dictations.delete(ids);
    showToast(t.movedToDeleted(ids.length), {
      action: { label: t.undo, onPress: () => attempt(dictations.undelete(ids)) },
    });
  }

  async function deleteForGood() {
    onDelete();
    await dictations.deleteForGood(ids);
  }

  return (
    <>
      <Text>{t.deleteMessage}</Text>
      <Column gap="xs">
        <Button tone="primary" icon={Trash} label={t.moveToDeleted} onPress={() => attempt(moveToDeleted())} />
        <Button tone="danger" icon={X} label={t.deleteForGood} onPress={() => attempt(deleteForGood())} />
        <Button label={cancel} onPress={onCancel} />
      </Column>
    </>
  );
}
