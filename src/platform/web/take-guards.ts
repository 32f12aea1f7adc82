import type { Engine } from '@/core/engine';

/** Keeps the browser from discarding recordings, and the user from closing the page on one by accident. */
export function guardTakes({ recorder }: Engine): void {
  const askFirst = (event: BeforeUnloadEvent) => event.preventDefault();
  let askedToPersist = false;

  recorder.state.subscribe(({ status }, before) => {
    if (status === before.status) return;
    if (status === 'idle') removeEventListener('beforeunload', askFirst);
    else addEventListener('beforeunload', askFirst);

    // Some browsers put this question to the user, to whom it makes sense once there is something to keep.
    if (status === 'saving' && !askedToPersist) {
      askedToPersist = true;
      navigator.storage.persist().catch(() => {});
    }
  });
}
