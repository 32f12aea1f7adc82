import { useEffect, useState } from 'react';
import type { PlayRequest } from '@/core/playback/player';
import type { RecorderState } from '@/core/recording/recorder';
import { useEngine } from './engine';
import { useDrawn } from './use-drawn';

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
export const isCapturing = (phase: TakePhase | null | undefined): boolean =>
  phase === 'starting' || phase === 'recording' || phase === 'waiting';

const counts = (dictationId: string, only?: string) => only === undefined || dictationId === only;

/** In the given dictation, or in any. */
export function useActivity(only?: string): Activity {
  const { recorder } = useEngine();
  const phase = useDrawn(recorder.state, phaseOf);
  const dictationId = useDrawn(recorder.state, ({ take }) => take?.dictationId);
  return {
    take: phase && dictationId && counts(dictationId, only) ? { dictationId, phase } : null,
    playing: usePlaying(only),
  };
}

export function usePlaying(only?: string): PlayRequest | null {
  return useDrawn(useEngine().player.state, ({ playing }) =>
    playing && counts(playing.dictationId, only) ? playing : null,
  );
}

/** For those that need not render at every change of phase. */
export function useTakeIs(dictationId: string, wanted: 'open' | 'capturing'): boolean {
  return useDrawn(
    useEngine().recorder.state,
    (state) => state.take?.dictationId === dictationId && (wanted === 'open' || isCapturing(phaseOf(state))),
  );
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
