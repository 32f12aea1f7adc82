import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Engine } from '@/core/engine';
import { hasUploads, isHeld } from './background-time';

const SCHEDULE = {
  minimumFetchInterval: 15,
  // Android only: wake with a network, also after the app was closed or the phone restarted.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the system wake the app for as long as an upload waits. `launch` gives the app's one engine. */
export class WakeUps {
  /** Null until this process has told the system. */
  private scheduled: boolean | null = null;
  private running = 0;

  constructor(private readonly launch: () => Promise<Engine>) {
    BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
      timeout ? this.timeIsUp(taskId) : this.wake(taskId),
    );
  }

  follow(engine: Engine): void {
    engine.deliveries.state.subscribe(() => this.schedule(engine));
    this.schedule(engine);
  }

  private schedule(engine: Engine): void {
    const wanted = hasUploads(engine);
    // A change in the middle of a wake-up would end it on Android, and leave it unanswered on iOS.
    if (this.running > 0 || wanted === this.scheduled) return;
    this.scheduled = wanted;
    const change = wanted
      ? BackgroundFetch.configure(
          SCHEDULE,
          (taskId) => void this.wake(taskId),
          (taskId) => void this.timeIsUp(taskId),
        )
      : BackgroundFetch.stop();
    // iOS refuses if the user has switched background refresh off.
    change.catch(() => {});
  }

  private async wake(taskId: string): Promise<void> {
    this.running++;
    // A failure here shows when the user next opens the app.
    const engine = await this.launch().catch(() => null);
    await engine?.deliveries.runDue().catch(engine.notices.failed);
    // Such as the notification of a failure.
    await engine?.backgroundDone();
    BackgroundFetch.finish(taskId);
    this.running--;
    if (engine) this.schedule(engine);
  }

  private async timeIsUp(taskId: string): Promise<void> {
    const goesOn = AppState.currentState === 'active' || isHeld();
    if (!goesOn)
      await this.launch().then(
        ({ deliveries }) => deliveries.pause(),
        () => {},
      );
    BackgroundFetch.finish(taskId);
  }
}
