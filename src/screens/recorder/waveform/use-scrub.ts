import { useRef } from 'react';
import type { Editor } from '@/core/editing/editor';
import { attempt } from '../../shared/attempt';
import { useEngine } from '../../shared/engine';

/** Moves the playhead with a finger. Listening stops for the drag and goes on afterwards. */
export function useScrub({ transport, dictationId, state }: Editor) {
  const { player } = useEngine();
  const wasListening = useRef(false);
  return {
    begin() {
      const { playing } = player.state.getState();
      wasListening.current = playing?.dictationId === dictationId && playing.kind === 'listen';
      attempt(transport.stop());
    },
    moveTo: (frame: number) => attempt(transport.seek(frame)),
    end() {
      const { playhead, frames } = state.getState();
      if (wasListening.current && playhead < frames) attempt(transport.play());
    },
  };
}
