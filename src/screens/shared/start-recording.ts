import { create } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import { type ErrorCode, toAppError } from '@/core/errors';
import { haptic } from '@/ui';

/** Why the last attempt to record failed. The Recorder shows it until the next attempt. */
export const useRecordRefusal = create<ErrorCode | null>(() => null);

export const clearRecordRefusal = (): void => useRecordRefusal.setState(null, true);

/** Starts a take, or resumes the paused one. */
export function startRecording(editor: Editor): void {
  clearRecordRefusal();
  editor.transport.record().catch((error: unknown) => {
    haptic('error');
    useRecordRefusal.setState(toAppError(error).code, true);
  });
}

/** True while the hold-to-talk switch is down at Rewind. */
export const useSlidToRewind = create(() => false);
