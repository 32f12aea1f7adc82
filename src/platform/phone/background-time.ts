import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { createStore } from 'zustand/vanilla';
import { isActive } from '@/core/delivery/queue/job';
import type { Engine } from '@/core/engine';
import { common, defineMessages, translate } from '@/i18n';
import { clock } from './clock';
import { NOTIFICATION_ICON } from './notifications';

const messages = defineMessages({
  sending: { en: 'Sending dictations', de: 'Diktate werden gesendet' },
});

/** A service that has not begun by then was refused. The library reports that only for the request itself. */
const BEGINS_WITHIN_MS = 10_000;

let held = false;

/** The library's own `isRunning` stays true after a late refusal. */
export const isHeld = (): boolean => held;

export const hasUploads = ({ deliveries }: Engine): boolean =>
  deliveries.state.getState().jobs.some((job) => job.needsNetwork && isActive(job));

/** iOS may suspend the app as soon as the microphone closes. On Android the recording's service outlasts the save. */
function hasWork(engine: Engine): boolean {
  const isSaving = Platform.OS === 'ios' && engine.recorder.state.getState().status === 'saving';
  return isSaving || (engine.deliveries.state.getState().busy && hasUploads(engine));
}

/**
 * Keeps the app running while it uploads or saves. On Android this is a service with a headless task, which also keeps
 * the watchdogs' timers going. iOS grants about half a minute, after which the uploads stop at no cost.
 */
export function holdWhileWorking(engine: Engine): void {
  const { deliveries, recorder } = engine;
  const working = createStore(() => false);
  let requestedAt = -Infinity;

  const nextChange = () =>
    new Promise<void>((resolve) => {
      const unsubscribe = working.subscribe(() => resolve(unsubscribe()));
    });

  // The library ends the service when this resolves. Ending it before its task has begun would crash the app.
  async function untilDone(): Promise<void> {
    held = true;
    requestedAt = -Infinity;
    do {
      if (working.getState()) await nextChange();
      // Such as the notification of a failure.
      await engine.backgroundDone();
    } while (working.getState());
    held = false;
  }

  function hold(): void {
    if (held || !working.getState() || Math.abs(clock.now() - requestedAt) < BEGINS_WITHIN_MS) return;
    requestedAt = clock.now();
    // Android may refuse it from the background. An upload then has the time of the wake-up that began it.
    BackgroundService.start(untilDone, {
      taskName: 'uploads',
      taskTitle: translate(messages).sending,
      taskDesc: translate(common).appName,
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      foregroundServiceType: ['dataSync'],
    }).catch(() => (requestedAt = -Infinity));
  }

  const look = () => working.setState(hasWork(engine));
  working.subscribe(hold);
  deliveries.state.subscribe(look);
  recorder.state.subscribe(look);
  look();

  AppState.addEventListener('change', (state) => {
    if (state === 'active') deliveries.runDue().catch(engine.notices.failed);
    hold();
  });
  BackgroundService.on('expiration', () => {
    if (AppState.currentState !== 'active') deliveries.pause().catch(engine.notices.failed);
  });
}
