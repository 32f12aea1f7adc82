import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { type ReactNode, useEffect, useState } from 'react';
import type { Editor } from '@/core/editing/editor';
import { type ErrorCode, toAppError } from '@/core/errors';
import type { Dictation } from '@/core/library/dictation';
import { errorMessages, useMessages } from '@/i18n';
import { EmptyState, Screen } from '@/ui';
import { useDictation, useEngine } from './engine';
import { messages } from './messages';

interface WithEditorProps {
  dictationId: string;
  /** `open` puts the playhead at the end, as the Recorder does; `get` leaves the editor as it is. */
  via: 'open' | 'get';
  children(editor: Editor, dictation: Dictation): ReactNode;
}

/** Loads a dictation's history for a screen, or shows why it cannot. */
export function WithEditor({ dictationId, via, children }: WithEditorProps) {
  const { editors } = useEngine();
  const t = useMessages(messages);
  const errors = useMessages(errorMessages);
  const dictation = useDictation(dictationId);
  const [loaded, setLoaded] = useState<{ id: string; editor?: Editor; error?: ErrorCode }>();

  useEffect(() => {
    let wanted = true;
    editors[via](dictationId).then(
      (editor) => wanted && setLoaded({ id: dictationId, editor }),
      (error: unknown) => wanted && setLoaded({ id: dictationId, error: toAppError(error).code }),
    );
    return () => {
      wanted = false;
    };
  }, [editors, via, dictationId]);

  const { editor, error } = loaded?.id === dictationId ? loaded : {};
  if (dictation && editor) return children(editor, dictation);
  if (dictation && !error) return null;
  return (
    <Screen title={t.dictation}>
      <EmptyState icon={FileQuestionMark} title={t.cannotOpen} message={errors[error ?? 'not-found']} />
    </Screen>
  );
}
