import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Editor } from '@/core/editing/editor';
import { useEngine } from '../../shared/engine';
import { useDrawn } from '../../shared/use-drawn';

/** The editor's state with a picture of its sound, which is renewed when an open take has grown by `unit` frames. */
export function useWaveform(editor: Editor, unit: number) {
  // Without the playhead, whose moves must not redraw the bars.
  const state = useDrawn(
    editor.state,
    useShallow(({ frames, mode, selection, gaps, marks }) => ({
      frames,
      mode,
      selection,
      gaps,
      marks,
      peaks: editor.savedPeaks(),
    })),
  );
  const takeUnits = useDrawn(useEngine().recorder.state, ({ take, frames }) =>
    take?.dictationId === editor.dictationId ? Math.floor(frames / unit) : null,
  );
  return useMemo(() => {
    const waveform = editor.waveform();
    const marks = editor.marks.withOpenTake(state.marks);
    return { state, waveform, marks, take: takeUnits === null ? null : waveform.recording };
  }, [editor, state, takeUnits]);
}
