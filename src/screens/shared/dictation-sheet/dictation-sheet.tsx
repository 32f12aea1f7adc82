import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import type { Engine } from '@/core/engine';
import { common, useMessages } from '@/i18n';
import { Row } from '@/ui';
import { SendRows } from '../../send/send-rows';
import { attempt } from '../attempt';
import { DoneButton, DraftSheet } from '../draft-sheet';
import { DetailsForm } from '../job-details/details-form';
import { messages as detailMessages } from '../job-details/messages';
import { TextForm } from '../text-form';
import { useDictation, useEngine } from '../engine';
import { messages } from '../messages';
import { duplicate } from './actions';
import { DeleteChoices } from './delete-choices';
import { ExportChoices } from './export-choices';
import { TagForm } from './tag-form';

export type DictationStep = 'menu' | 'rename' | 'tags' | 'details' | 'export' | 'delete';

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
  const details = useMessages(detailMessages);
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
    details: details.title,
    export: t.exportFile,
    delete: t.deleteTitle(1),
  };

  return (
    <DraftSheet
      title={titles[step]}
      flush={step === 'menu' || step === 'export'}
      footer={step === 'details' && <DoneButton />}
      onClose={onClose}
    >
      {step === 'menu' && (
        <View>
          <SendRows handler={closeAnd} />
          <Row icon={Download} title={t.exportFile} onPress={() => setStep('export')} />
          <Row icon={Pencil} title={t.rename} onPress={() => setStep('rename')} />
          <Row icon={Tag} title={t.tags} onPress={() => setStep('tags')} />
          <Row icon={ClipboardList} title={details.title} onPress={() => setStep('details')} />
          <Row icon={Copy} title={t.duplicate} onPress={closeAnd(duplicate)} />
          <Row icon={Trash} color="danger" title={words.delete} onPress={() => setStep('delete')} />
        </View>
      )}
      {step === 'rename' && (
        <TextForm
          label={t.name}
          initial={dictation.name}
          save={(name) => engine.dictations.rename(dictationId, name)}
          onDone={onClose}
        />
      )}
      {step === 'tags' && <TagForm dictations={[dictation]} onDone={onClose} />}
      {step === 'details' && (
        <DetailsForm
          details={dictation.details}
          dictationId={dictationId}
          save={(changes) => engine.dictations.setDetails(dictationId, changes)}
        />
      )}
      {step === 'export' && <ExportChoices dictationId={dictationId} onDone={onClose} />}
      {step === 'delete' && (
        <DeleteChoices
          ids={[dictationId]}
          subject={dictation.name}
          onCancel={onClose}
          onDelete={() => {
            onClose();
            onDelete?.();
          }}
        />
      )}
    </DraftSheet>
  );
}
