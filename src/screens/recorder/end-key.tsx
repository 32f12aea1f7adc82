import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { Editor } from '@/core/editing/editor';
import { useMessages } from '@/i18n';
import { usePlaying, useTakeIs } from '../shared/activity';
import { attempt } from '../shared/attempt';
import { useDrawn } from '../shared/use-drawn';
import { messages } from './messages';
import { ToolKey } from './tool-key';

/** The way back from a correction to where the dictation goes on. */
export function EndKey({ editor }: { editor: Editor }) {
  const t = useMessages(messages);
  const playing = usePlaying(editor.dictationId);
  const restsAtEnd = useDrawn(editor.state, ({ playhead, frames }) => playhead === frames) && !playing;
  // A jump would end the take, which a slip of the thumb must not do in mid-sentence.
  const capturing = useTakeIs(editor.dictationId, 'capturing');
  return (
    <ToolKey
      icon={SkipForward}
      label={t.toEnd}
      disabled={restsAtEnd || capturing}
      onPress={() => attempt(editor.transport.seek(Infinity))}
    />
  );
}
