import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import type { Engine } from '@/core/engine';
import { common, useMessages } from '@/i18n';
import { Row, Sheet } from '@/ui';
import { attempt } from '../attempt';
import { useDictation, useEngine } from '../engine';
import { messages } from '../messages';
import { duplicate, openSendSheet } from './actions';
import { DeleteChoices } from './delete-choices';
import { ExportChoices } from './export-choices';
import { RenameForm } from './rename-form';
import { TagForm } from './tag-form';

export type DictationStep = 'menu' | 'rename' | 'tags' | 'export' | 'delete';

interface DictationSheetProps {
  dictationId: string;
  firstStep: DictationStep;
  onClose(): void;
  onDelete?: () => void;
}

/** All that can be done to a whole dictation, from the list and from the Recorder. */
export function DictationSheet({ dictationId, firstStep, onClose, onDelete }: DictationSheetProps) {
  const engine = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const dictation = useDictation(dictationId);
  const [step, setStep] = useState(firstStep);
  if (!dictation) return null;

  const closeAnd = (action: (engine: Engine, id: string) => Promise<void>) => () => {
    onClose();
    attempt(action(engine, dictationId));
  };
  const titles: Record<DictationStep, string> = {
    menu: dictation.name,
    rename: t.rename,
    tags: t.tags,
    export: t.exportFile,
    delete: t.deleteTitle(dictation.name),
  };

  return (
    <Sheet title={titles[step]} flush={step === 'menu' || step === 'export'} onClose={onClose}>
      {step === 'menu' && (
        <View>
          <Row icon={Send} title={words.send} onPress={closeAnd(openSendSheet)} />
          <Row icon={Download} title={t.exportFile} onPress={() => setStep('export')} />
          <Row icon={Pencil} title={t.rename} onPress={() => setStep('rename')} />
          <Row icon={Tag} title={t.tags} onPress={() => setStep('tags')} />
          <Row icon={Copy} title={t.duplicate} onPress={closeAnd(duplicate)} />
          <Row icon={Trash} color="danger" title={words.delete} onPress={() => setStep('delete')} />
        </View>
      )}
      {step === 'rename' && <RenameForm dictation={dictation} onDone={onClose} />}
      {step === 'tags' && <TagForm dictation={dictation} onDone={onClose} />}
      {step === 'export' && <ExportChoices dictationId={dictationId} onDone={onClose} />}
      {step === 'delete' && (
        <DeleteChoices
          ids={[dictationId]}
          onCancel={onClose}
          onDelete={() => {
            onClose();
            onDelete?.();
          }}
        />
      )}
    </Sheet>
  );
}
