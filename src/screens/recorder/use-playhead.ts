import { useIsFocused } from 'expo-router';
import type { Editor } from '@/core/editing/editor';
import { useActivity, useMovingValue } from '../shared/activity';
import { useDrawn } from '../shared/use-drawn';

/** The playhead in whole `unit`s of frames. The component renders again only when that number changes. */
export function usePlayhead(editor: Editor, unit: number): number {
  const { take, playing } = useActivity(editor.dictationId);
  const visible = useIsFocused();
  useDrawn(editor.state, ({ playhead }) => Math.round(playhead / unit));
  return useMovingValue(() => Math.round(editor.transport.position() / unit), visible && (take ?? playing) !== null);
}
