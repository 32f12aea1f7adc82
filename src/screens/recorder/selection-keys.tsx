import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import type { Editor } from '@/core/editing/editor';
import { useMessages } from '@/i18n';
import { IconButton } from '@/ui';
import { attempt } from '../shared/attempt';
import { formatFrames } from '../shared/time';
import { useDrawn } from '../shared/use-drawn';
import { CaptionKey } from './caption-key';
import { messages } from './messages';

/** Stands in for Undo and Redo while a range is selected. */
export function SelectionKeys({ editor }: { editor: Editor }) {
  const t = useMessages(messages);
  const selection = useDrawn(editor.state, (state) => state.selection);
  return (
    <>
      <CaptionKey
        tone="danger"
        icon={Scissors}
        label={t.deleteSelection}
        caption={selection ? `${formatFrames(selection.from)} – ${formatFrames(selection.to)}` : undefined}
        onPress={() => attempt(editor.deleteSelection())}
      />
      <IconButton icon={X} label={t.clearSelection} onPress={() => editor.select(null)} />
    </>
  );
}
