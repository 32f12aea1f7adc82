import { useEffect, useState } from 'react';
import type { Editor, EditorState } from '@/core/editing/editor';
import type { PlacedMark } from '@/core/editing/marks';
import { useMessages } from '@/i18n';
import type { BannerProps } from '@/ui';
import { useTakeIs } from '../../shared/activity';
import { attempt } from '../../shared/attempt';
import { messages } from './messages';

function notesOverwritten({ versions, current, marks }: EditorState, before: EditorState): PlacedMark[] {
  if (versions.length <= before.versions.length || current?.cause !== 'overwrite') return [];
  return before.marks.filter(({ id, note }) => note && !marks.some((mark) => mark.id === id));
}

/** Overwriting moves nothing, so each mark's old position is still the right one. */
const setAgain = ({ transport, marks }: Editor, lost: readonly PlacedMark[]) =>
  transport.atRest(async () => {
    const playhead = transport.position();
    try {
      for (const { at, note } of lost) {
        transport.place(at);
        await marks.add(note);
      }
    } finally {
      transport.place(playhead);
    }
  });

/** A mark goes with the words that are overwritten, though its note often holds for the new ones. This offers it back. */
export function useLostNotes(editor: Editor): BannerProps | null {
  const t = useMessages(messages);
  const takeOpen = useTakeIs(editor.dictationId, 'open');
  const [lost, setLost] = useState<readonly PlacedMark[]>([]);
  useEffect(
    () =>
      editor.state.subscribe((now, before) => {
        if (now.current !== before.current) setLost(notesOverwritten(now, before));
      }),
    [editor],
  );
  if (lost.length === 0 || takeOpen) return null;

  const dismiss = () => setLost([]);
  return {
    tone: 'warning',
    title: t.overwritten(lost.length),
    message: lost.map(({ note }) => note).join(' · '),
    actions: [{ label: t.bringBack, onPress: () => attempt(setAgain(editor, lost).then(dismiss)) }],
    onDismiss: dismiss,
  };
}
