import { useState } from 'react';
import type { Dictation } from '@/core/library/dictation';
import { common, describeError, useMessages } from '@/i18n';
import { Button, TextField } from '@/ui';
import { useEngine } from '../engine';
import { messages } from '../messages';

export function RenameForm({ dictation, onDone }: { dictation: Dictation; onDone(): void }) {
  const { dictations } = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const [name, setName] = useState(dictation.name);
  const [error, setError] = useState<string | null>(null);
  const save = () => void dictations.rename(dictation.id, name).then(onDone, (cause) => setError(describeError(cause)));

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t.name}
        value={name}
        error={error}
        onChangeText={(typed) => {
          setName(typed);
          setError(null);
        }}
        onSubmitEditing={save}
        enterKeyHint="done"
      />
      <Button tone="primary" label={words.save} onPress={save} />
    </>
  );
}
