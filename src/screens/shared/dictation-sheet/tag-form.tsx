import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'zustand';
import { type ErrorCode, toAppError } from '@/core/errors';
import type { Dictation } from '@/core/library/dictation';
import { countTags } from '@/core/library/tags';
import { common, errorMessages, useMessages } from '@/i18n';
import { Button, Chip, IconButton, Line, TextField } from '@/ui';
import { useUnsaved } from '../draft-sheet';
import { useEngine } from '../engine';
import { messages } from '../messages';

const SUGGESTIONS = 24;

/** The content of a sheet that puts tags on one dictation or several, and takes them off. */
export function TagForm({ dictations, onDone }: { dictations: readonly Dictation[]; onDone(): void }) {
  const { tags, library } = useEngine();
  const t = useMessages(messages);
  const { done } = useMessages(common);
  const errors = useMessages(errorMessages);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<ErrorCode | null>(null);
  useUnsaved(typed.trim() !== '');
  const ids = dictations.map(({ id }) => id);
  const carried = countTags(dictations);
  const suggested = new Set(tags.suggest(typed, [...carried.keys()]).slice(0, SUGGESTIONS));
  const isOn = (id: string) => carried.get(id) === ids.length;
  const shown = useStore(library.state, (state) => state.tags).filter(
    (tag) => carried.has(tag.id) || suggested.has(tag),
  );

  function type(text: string) {
    setTyped(text);
    setError(null);
  }
  const showFailure = (cause: unknown) => setError(toAppError(cause).code);
  const add = (label: string, then = () => type('')) => void tags.add(ids, label).then(then, showFailure);

  return (
    <>
      <TextField
        autoFocus={shown.length === 0}
        label={t.newTag}
        value={typed}
        error={error && errors[error]}
        onChangeText={type}
        onSubmitEditing={() => add(typed)}
        blurOnSubmit={false}
        enterKeyHint="enter"
        trailing={<IconButton label={t.addTag} icon={Plus} onPress={() => add(typed)} />}
      />
      {shown.length > 0 && (
        <Line wrap gap="xs">
          {shown.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              icon={isOn(id) ? Check : carried.has(id) ? Minus : Plus}
              selected={isOn(id)}
              aria-checked={isOn(id) || (carried.has(id) && 'mixed')}
              onPress={() => (isOn(id) ? void tags.takeOff(ids, id).catch(showFailure) : add(label))}
            />
          ))}
        </Line>
      )}
      <Button tone="primary" label={done} onPress={() => (typed.trim() ? add(typed, onDone) : onDone())} />
    </>
  );
}
