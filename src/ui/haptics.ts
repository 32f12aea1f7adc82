import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const patterns = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  pause: () => impactAsync(ImpactFeedbackStyle.Light),
  rewind: () => impactAsync(ImpactFeedbackStyle.Rigid),
  listen: () => impactAsync(ImpactFeedbackStyle.Soft),
  mark: () => impactAsync(ImpactFeedbackStyle.Medium),
  stop: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  tick: selectionAsync,
};

export function haptic(pattern: keyof typeof patterns): void {
  // A device without a motor refuses, and nothing depends on it.
  if (Platform.OS !== 'web') patterns[pattern]().catch(() => undefined);
}
