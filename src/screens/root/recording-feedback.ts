import { useEffect } from 'react';
import type { RecorderState } from '@/core/recording/recorder';
import { haptic, muteAnnouncements } from '@/ui';
import { useEngine } from '../shared/engine';
import { useSlidToRewind } from '../shared/start-recording';

function feel(now: RecorderState, before: RecorderState): void {
  if ((now.microphoneDead && !before.microphoneDead) || (now.nearLimit && !before.nearLimit)) haptic('warning');
  if (now.status === before.status) return;
  if (now.status === 'recording') haptic('start');
  else if (now.status === 'paused') haptic(now.autoPaused ? 'warning' : 'pause');
  // Sliding to Rewind ends the take too, and has a feel of its own.
  else if (now.status === 'idle' && before.frames > 0 && !useSlidToRewind.getState()) haptic('stop');
}

/** Lets the hand feel what the recorder does, and keeps a screen reader's announcements out of the take. */
export function useRecordingFeedback(): void {
  const { recorder } = useEngine();
  useEffect(
    () =>
      recorder.state.subscribe((now, before) => {
        muteAnnouncements(now.status === 'starting' || now.status === 'recording');
        feel(now, before);
      }),
    [recorder],
  );
}
