import type { Clock } from '@/core/ports/clock';
import { timerClock } from '../shared/timer-clock';

export const clock: Clock = {
  ...timerClock,
  // A hidden tab runs one timer a second at best, but gets its messages at once.
  breathe: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        resolve();
      };
      port2.postMessage(null);
    }),
};
