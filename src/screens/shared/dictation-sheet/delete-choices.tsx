import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { isActive } from '@/core/delivery/queue/job';
import { common, useMessages } from '@/i18n';
import { Button, Column, Explanation, showToast, space, SwitchRow } from '@/ui';
import { attempt } from '../attempt';
import { useEngine } from '../engine';
import { messages } from '../messages';

interface DeleteChoicesProps {
  ids: readonly string[];
  /** The name of a single dictation. */
  subject?: string;
  /** Called as soon as the user has decided to delete. */
  onDelete(): void;
  onCancel(): void;
}

/** The content of a sheet that confirms a deletion. */
export function DeleteChoices({ ids, subject, onDelete, onCancel }: DeleteChoicesProps) {
  const { dictations, deliveries } = useEngine();
  const t = useMessages(messages);
  const { cancel } = useMessages(common);
  const [stillSends, setStillSends] = useState(true);
  const chosen = new Set(ids);
  const waiting = useStore(deliveries.state, (queue) => queue.jobs).filter(
    (job) => isActive(job) && chosen.has(job.dictationId),
  );

  async function begin() {
    onDelete();
    if (!stillSends) await deliveries.cancel(...waiting.map(({ id }) => id));
  }

  async function moveToDeleted() {
    await begin();
    await dictations.delete(ids);
    showToast(t.movedToDeleted(ids.length), {
      action: { label: t.undo, onPress: () => attempt(dictations.undelete(ids)) },
    });
  }

  async function deleteForGood() {
    await begin();
    await dictations.deleteForGood(ids);
  }

  return (
    <>
      <Explanation subject={subject} message={t.deleteMessage} />
      {waiting.length > 0 && (
        <SwitchRow
          title={t.stillSend}
          detail={stillSends ? t.stillGoesOut(waiting.length) : t.staysUnsent(waiting.length)}
          value={stillSends}
          onChange={setStillSends}
        />
      )}
      {/* Small and apart, because nothing asks again and a thumb can miss the harmless keys. */}
      <Button compact tone="danger" icon={X} label={t.deleteForGood} onPress={() => attempt(deleteForGood())} />
      <Column gap="xs" style={styles.harmless}>
        <Button tone="primary" icon={Trash} label={t.moveToDeleted} onPress={() => attempt(moveToDeleted())} />
        <Button label={cancel} onPress={onCancel} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ harmless: { marginTop: space.sm } });
