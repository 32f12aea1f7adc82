import { useState } from 'react';
import { PATTERN_TOKENS, type PatternToken } from '@/core/delivery/pattern';
import { useMessages } from '@/i18n';
import { Chip, Column, Line, Text, TextField } from '@/ui';
import { fieldMessages, tokenWords } from './field-messages';
import type { PresetEditor } from './use-editor';

/** A pattern with its example, and keys that put a token at the cursor. The subject shows them only once it is used. */
export function PatternField({ editor, name }: { editor: PresetEditor; name: 'filenamePattern' | 'subject' }) {
  const t = useMessages(fieldMessages);
  const words = useMessages(tokenWords);
  const [selection, setSelection] = useState<{ start: number; end: number } | null>(null);
  const [used, setUsed] = useState(false);
  const field = editor.field(name);
  const isFileName = name === 'filenamePattern';

  function insert(token: PatternToken) {
    const { value } = field;
    const { start, end } = selection ?? { start: value.length, end: value.length };
    const before = value.slice(0, start);
    const head = `${before}${before.endsWith('}') ? ' ' : ''}{${token}}`;
    field.onChangeText(head + value.slice(end));
    setSelection({ start: head.length, end: head.length });
  }

  return (
    <Column gap="sm">
      <TextField
        {...field}
        label={t[name]}
        hint={t.example(editor.preview[isFileName ? 'fileName' : 'subject'])}
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setUsed(true)}
        onChangeText={(text) => {
          setSelection(null);
          field.onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      />
      {(isFileName || used || field.error) && (
        <>
          <Line wrap gap="xs">
            {PATTERN_TOKENS.map((token) => (
              <Chip
                key={token}
                label={words[token]}
                aria-label={t.insert(words[token])}
                onPress={() => insert(token)}
              />
            ))}
          </Line>
          <Text variant="small" color="quiet">
            {t.formatsHint}
          </Text>
        </>
      )}
    </Column>
  );
}
