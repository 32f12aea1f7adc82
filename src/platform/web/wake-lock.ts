import pLimit from 'p-limit';
import type { Engine } from '@/core/engine';

/** Keeps the screen on exactly while the engine asks for it. */
export function followAwake({ awake }: Engine): void {
  let lock: WakeLockSentinel | undefined;
  const inTurn = pLimit(1);

  async function match(): Promise<void> {
    if (!awake.state.getState().awake) await lock?.release();
    else if (!lock || lock.released) lock = await navigator.wakeLock.request('screen');
  }

  // A hidden page or a battery saver is refused, and recording goes on without the lock.
  const update = () => void inTurn(match).catch(() => {});
  awake.state.subscribe(update);
  // The browser takes the lock back whenever the page is hidden.
  document.addEventListener('visibilitychange', update);
  update();
}
