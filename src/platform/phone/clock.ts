import type { Clock } from '@/core/ports/clock';
import { timerClock } from '../shared/timer-clock';

export const clock: Clock = {
  ...timerClock,
  // Android stops timers in the background. Idle callbacks come from React Native's own scheduler, which runs on.
  breathe: () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 50 })),
};
