import { Redirect, usePreventRemove } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { PresetForm } from '@/core/delivery/presets/preset-form';
import { common, useMessages } from '@/i18n';
import { Button, Dialog, goBack, Screen, showToast, TextField } from '@/ui';
import { useSingleAttempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { PRESETS_PATH } from '../shared/routes';
import { Destination } from './destination';
import { FileSection } from './file-section';
import { messages } from './messages';
import { useEditor } from './use-editor';

/** Without an id, it makes a new preset. */
export function PresetEditorScreen({ presetId }: { presetId?: string }) {
  const { presets } = useEngine();
  const [form] = useState(() => (presetId === undefined || presets.find(presetId) ? presets.edit(presetId) : null));
  return form ? <Editor form={form} isNew={presetId === undefined} /> : <Redirect href={PRESETS_PATH} />;
}

function Editor({ form, isNew }: { form: PresetForm; isNew: boolean }) {
  const { presets } = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  const editor = useEditor(form);
  const [leaving, setLeaving] = useState<{ goOn(): void } | null>(null);
  const [removing, setRemoving] = useState(false);
  const [isOver, setOver] = useState(false);
  const attempt = useSingleAttempt();
  const allowLeaving = usePreventRemove(editor.isChanged && !isOver, ({ repeat }) => setLeaving({ goOn: repeat }));
  const isUsable = presets.isAvailable(editor.draft.targetType);

  function leave(goOn = goBack) {
    setOver(true);
    setLeaving(null);
    allowLeaving();
    goOn();
  }

  async function save(goOn?: () => void) {
    setLeaving(null);
    if (!editor.accepts(['name', ...editor.fields, 'filenamePattern'])) return;
    const { name } = await form.save();
    showToast(t.saved(name));
    leave(goOn);
  }

  async function remove() {
    setRemoving(false);
    await presets.remove(form.id);
    leave();
  }

  return (
    <Screen
      title={isNew ? t.newPreset : t.editPreset}
      footer={isUsable && <Button tone="primary" label={words.save} onPress={() => attempt(save)} />}
    >
      <TextField label={t.name} placeholder={t.nameExample} {...editor.field('name')} />
      <Destination editor={editor} />
      {isUsable && <FileSection editor={editor} />}
      {!isNew && <Button tone="danger" icon={Trash} label={t.remove} onPress={() => setRemoving(true)} />}
      {leaving && (
        <Dialog
          title={t.unsavedTitle}
          message={shared.unsaved}
          actions={[
            ...(isUsable
              ? [{ label: words.save, tone: 'primary', onPress: () => attempt(() => save(leaving.goOn)) } as const]
              : []),
            { label: shared.discard, tone: 'danger', onPress: () => leave(leaving.goOn) },
          ]}
          onClose={() => setLeaving(null)}
        />
      )}
      {removing && (
        <Dialog
          title={t.removeTitle}
          subject={presets.find(form.id)?.name}
          message={t.removeDetail}
          actions={[{ label: words.delete, tone: 'danger', icon: Trash, onPress: () => attempt(remove) }]}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}
