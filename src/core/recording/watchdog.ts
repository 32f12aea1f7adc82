import type { Clock } from '../ports/clock';

const CHECK_MS = 1200;

/** A microphone can stop delivering without any event. This notices within two checks. */
export function watchForSilence(clock: Clock, onSilent: () => void) {
  let fed = true;
  let cancel: () => void;
  const check = (): void => {
    if (!fed) onSilent();
    fed = false;
    cancel = clock.after(CHECK_MS, check);
  };
  cancel = clock.after(CHECK_MS, check);
  return {
    feed(): void {
      fed = true;
    },
    cancel: (): void => cancel(),
  };
}
