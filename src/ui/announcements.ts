import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { useCovered } from './curtain';

const useMuted = create(() => false);

/** While the microphone is open, a screen reader's voice would end up in the recording. */
export const muteAnnouncements = (muted: boolean): void => useMuted.setState(muted, true);

/** Props for the view that shows `text`, so that a screen reader speaks it when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): { 'aria-live': 'off' | 'polite' } {
  const covered = useCovered();
  useEffect(() => {
    // iOS has no live regions.
    if (text && !covered && Platform.OS === 'ios' && !useMuted.getState())
      AccessibilityInfo.announceForAccessibility(text);
  }, [text, covered]);
  return { 'aria-live': useMuted() ? 'off' : 'polite' };
}
