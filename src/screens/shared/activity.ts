import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PlayRequest } from '@/core/playback/player';
import type { RecorderState } from '@/core/recording/recorder';
import { useEngine } from './engine';

export type TakePhase = 'starting' | 'recording' | 'waiting' | 'paused' | 'autoPaused' | 'saving';

/** What the microphone or the speaker is doing. At most one of the two is set. */
export interface Activity {
  take: { dictationId: string; phase: TakePhase } | null;
  playing: PlayRequest | null;
}

function phaseOf({ status, reading, autoPaused }: RecorderState): TakePhase | null {
  if (status === 'recording' && reading?.waitingForVoice) return 'waiting';
  if (status === 'paused' && autoPaused) return 'autoPaused';
  return status === 'idle' ? null : status;
}

/** Whether sound that reaches the microphone now may be kept. */
export const isCapturing = (phase: TakePhase | undefined): boolean =>
  phase === 'starting' || phase === 'recording' || phase === 'waiting';

/** In the given dictation, or in any. */
export function useActivity(only?: string): Activity {
  const { recorder, player } = useEngine();
  const phase = useStore(recorder.state, phaseOf);
  const dictationId = useStore(recorder.state, ({ take }) => take?.dictationId);
  const playing = useStore(player.state, (state) => state.playing);
  const counts = (id: string) => only === undefined || id === only;
  return {
    take: phase && dictationId && counts(dictationId) ? { dictationId, phase } : null,
    playing: playing && counts(playing.dictationId) ? playing : null,
  };
}

/** Reads a value at every drawn frame while it moves, and renders again only when it has changed. */
export function useMovingValue(read: () => number, moving: boolean): number {
  const [, setSeen] = useState(0);
  useEffect(() => {
    if (!moving) return;
    let request = requestAnimationFrame(function tick() {
      setSeen(read());
      request = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(request);
  }, [read, moving]);
  return read();
}
