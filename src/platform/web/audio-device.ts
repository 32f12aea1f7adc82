/** A browser that refuses to start audio says nothing: its promise just stays pending. */
const START_TIMEOUT_MS = 5000;
/** A seek closes one session and opens the next, and should not wait for the device to wake. */
const IDLE_MS = 3000;
/** Making a context takes long, so it is done before the first tap, and out of the launch's way. */
const PREPARE_AFTER_MS = 1000;

/** One audio context that sessions share, asleep while none needs it. */
export class AudioDevice {
  private created?: AudioContext;
  private users = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly options: AudioContextOptions,
    prepare?: () => Promise<unknown>,
  ) {
    const getReady = async () => {
      if (!this.created) await Promise.all([this.context.suspend(), prepare?.()]);
    };
    // A failure is met again at the first use.
    setTimeout(() => getReady().catch(() => {}), PREPARE_AFTER_MS);
  }

  get context(): AudioContext {
    return (this.created ??= new AudioContext(this.options));
  }

  /** For a session that is about to begin. */
  wake(): void {
    this.context.resume().catch(() => {});
    this.sleepWhenIdle();
  }

  /** Runs the context until `session` is aborted. `onLost` is called if the system stops it before that. */
  async use(session: AbortSignal, onLost: () => void): Promise<void> {
    const { context } = this;
    this.users++;
    clearTimeout(this.idleTimer);
    session.addEventListener('abort', () => {
      this.users--;
      this.sleepWhenIdle();
    });
    await new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error('The browser did not start its audio')), START_TIMEOUT_MS);
      context.resume().then(resolve, reject);
    });
    context.addEventListener('statechange', () => context.state !== 'running' && onLost(), { signal: session });
  }

  private sleepWhenIdle(): void {
    clearTimeout(this.idleTimer);
    if (this.users === 0) this.idleTimer = setTimeout(() => void this.context.suspend(), IDLE_MS);
  }
}
