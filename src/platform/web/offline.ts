/** A launch never waits long for the server. */
const CHECK_MS = 300;
const INSTALL_MS = 5000;

/** Private windows may have none; the app then simply needs its server. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
const loadedFrom = workers?.controller;

const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Keeps a copy of the app for use without the server. */
export function keepForOffline(): void {
  workers?.register('/service-worker.js').catch(() => {});
}

function activate(worker: ServiceWorker): Promise<void> {
  worker.postMessage({ type: 'SKIP_WAITING' });
  return new Promise((resolve) =>
    worker.addEventListener('statechange', () => ['activated', 'redundant'].includes(worker.state) && resolve()),
  );
}

/**
 * Reloads the page if the server has a newer app. Nothing else ever replaces a running version, and this is
 * called only by the tab that holds the library, before it opens it.
 */
export async function takeUpdate(): Promise<void> {
  const registration = loadedFrom && (await workers?.getRegistration());
  if (!registration) return;
  await Promise.race([registration.update().catch(() => {}), pause(CHECK_MS)]);
  const newer = registration.installing ?? registration.waiting;
  if (newer) await Promise.race([activate(newer), pause(INSTALL_MS)]);
  if (registration.active !== loadedFrom) await new Promise(() => location.reload());
}
