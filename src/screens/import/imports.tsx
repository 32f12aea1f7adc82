import Import from 'lucide-react-native/icons/import';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ImportRefusal } from '@/core/import/source';
import type { PickedFile } from '@/core/ports/shell';
import { describeError, useMessages } from '@/i18n';
import { Banner, Button, EmptyState, IconButton, Sheet, Text, useCovered } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { LongTaskStatus } from '../shared/long-task';
import { messages } from './messages';
import { useImport } from './use-import';

const PickContext = createContext(() => {});

export function ImportButton() {
  return <IconButton label={useMessages(messages).importAudio} icon={Import} onPress={use(PickContext)} />;
}

/** Stands around all screens, so that a file can be dropped on any of them and an import outlives a change of layout. */
export function Imports({ children }: { children: ReactNode }) {
  const { shell } = useEngine().platform;
  const t = useMessages(messages);
  const { task, current, failures, start, dismiss } = useImport();
  const [over, setOver] = useState(false);
  const pick = () => attempt(shell.pick('audio').then((file) => file && start([file])));
  const covered = useCovered();
  const onDrop = useEffectEvent((files: PickedFile[]) => void (covered || start(files)));
  useEffect(() => shell.listenForDrops?.({ onOver: setOver, onDrop }), [shell]);

  return (
    <PickContext value={pick}>
      {children}
      {task.fraction !== null ? (
        <Sheet title={t.importAudio} onClose={task.cancel}>
          <Text variant="strong" numberOfLines={3}>
            {current.name}
          </Text>
          <LongTaskStatus
            task={task}
            label={current.count > 1 ? t.fileOf(current.number, current.count) : t.importing}
          />
        </Sheet>
      ) : over ? (
        <Sheet title={t.importAudio} onClose={() => setOver(false)}>
          <EmptyState icon={Import} title={t.dropHere} message={t.dropDetail} />
        </Sheet>
      ) : (
        failures.length > 0 && (
          <Sheet
            title={t.importAudio}
            onClose={dismiss}
            footer={<Button icon={Import} label={t.anotherFile} onPress={pick} />}
          >
            {failures.map(({ name, error }, index) => (
              <Banner
                key={index}
                tone="error"
                title={name}
                message={error instanceof ImportRefusal ? t[error.reason](error.format) : describeError(error)}
              />
            ))}
          </Sheet>
        )
      )}
    </PickContext>
  );
}
