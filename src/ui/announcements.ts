import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

const useMuted = create(() => false);

/** While the microphone is open, a screen reader's voice would end up in the recording. */
export const muteAnnouncements = (muted: boolean): void => useMuted.setState(muted, true);

/** Props for the view that shows `text`, so that a screen reader speaks it when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): { 'aria-live': 'off' | 'polite' } {
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios' && !useMuted.getState()) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return { 'aria-live': useMuted() ? 'off' : 'polite' };
}
