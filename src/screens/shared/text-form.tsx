import { useState } from 'react';
import { type ErrorCode, toAppError } from '@/core/errors';
import { common, errorMessages, useMessages } from '@/i18n';
import { Button, TextField } from '@/ui';
import { useUnsaved } from './draft-sheet';

interface TextFormProps {
  label: string;
  initial: string;
  hintFor?: (typed: string) => string | undefined;
  /** A refusal is shown beside the field. */
  save(typed: string): Promise<void>;
  onDone(): void;
}

/** The content of a sheet that changes one line of text. */
export function TextForm({ label, initial, hintFor, save, onDone }: TextFormProps) {
  const words = useMessages(common);
  const errors = useMessages(errorMessages);
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<ErrorCode | null>(null);
  const submit = () => void save(typed).then(onDone, (cause) => setError(toAppError(cause).code));
  useUnsaved(typed.trim() !== '' && typed.trim() !== initial);

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={typed}
        hint={hintFor?.(typed)}
        error={error && errors[error]}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        enterKeyHint="done"
      />
      <Button tone="primary" label={words.save} onPress={submit} />
    </>
  );
}
