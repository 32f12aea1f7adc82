import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Dictation } from '@/core/library/dictation';
import { common, describeError, useMessages } from '@/i18n';
import { Button, Chip, IconButton, Line, TextField } from '@/ui';
import { useEngine } from '../engine';
import { messages } from '../messages';

const SUGGESTIONS = 24;

export function TagForm({ dictation, onDone }: { dictation: Dictation; onDone(): void }) {
  const { tags, library } = useEngine();
  const t = useMessages(messages);
  const { done } = useMessages(common);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  const suggested = new Set(tags.suggest(typed, dictation.tagIds).slice(0, SUGGESTIONS));
  const isOn = (id: string) => dictation.tagIds.includes(id);
  const shown = useStore(library.state, (state) => state.tags).filter((tag) => isOn(tag.id) || suggested.has(tag));

  function type(text: string) {
    setTyped(text);
    setError(null);
  }
  const showFailure = (cause: unknown) => setError(describeError(cause));
  const add = (label: string, then = () => type('')) => void tags.add([dictation.id], label).then(then, showFailure);

  return (
    <>
      <TextField
        autoFocus={shown.length === 0}
        label={t.newTag}
        value={typed}
        error={error}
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
              icon={isOn(id) ? Check : Plus}
              selected={isOn(id)}
              onPress={() => (isOn(id) ? void tags.takeOff(dictation.id, id).catch(showFailure) : add(label))}
            />
          ))}
        </Line>
      )}
      <Button tone="primary" label={done} onPress={() => (typed.trim() ? add(typed, onDone) : onDone())} />
    </>
  );
}
