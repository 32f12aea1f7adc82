/** A browser that refuses to start audio says nothing: its promise just stays pending. */
const START_TIMEOUT_MS = 5000;
/** A seek closes one session and opens the next, and should not wait for the device to wake. */
const IDLE_MS = 3000;

/** One audio context that sessions share, asleep while none needs it. */
export class AudioDevice {
  private created?: AudioContext;
  private users = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: AudioContextOptions) {}

  get context(): AudioContext {
    return (this.created ??= new AudioContext(this.options));
  }

  /** Runs the context until `session` is aborted. `onLost` is called if the system stops it before that. */
  async use(session: AbortSignal, onLost: () => void): Promise<void> {
    const { context } = this;
    this.users++;
    clearTimeout(this.idleTimer);
    session.addEventListener('abort', () => {
      if (--this.users === 0) this.idleTimer = setTimeout(() => void context.suspend(), IDLE_MS);
    });
    await new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error('The browser did not start its audio')), START_TIMEOUT_MS);
      context.resume().then(resolve, reject);
    });
    context.addEventListener('statechange', () => context.state !== 'running' && onLost(), { signal: session });
  }
}
