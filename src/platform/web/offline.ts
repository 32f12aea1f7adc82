/** Keeps a copy of the app for use without the server. A newer version is fetched, and then waits. */
export function keepForOffline(): void {
  // Private windows may have no service workers; the app then simply needs its server.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

/** Moves to a version that is waiting. It reloads the page, so it is called before the library opens. */
export async function takeWaitingUpdate(): Promise<void> {
  const waiting = (await navigator.serviceWorker?.getRegistration().catch(() => undefined))?.waiting;
  if (!waiting) return;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise(() => waiting.addEventListener('statechange', () => location.reload(), { once: true }));
}
