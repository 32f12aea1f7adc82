import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { isActive } from '@/core/delivery/queue/job';
import type { Engine } from '@/core/engine';
import { common, defineMessages, translate } from '@/i18n';
import { NOTIFICATION_ICON } from './notifications';

const messages = defineMessages({
  sending: { en: 'Sending dictations', de: 'Diktate werden gesendet' },
});

export const hasUploads = ({ deliveries }: Engine): boolean =>
  deliveries.state.getState().jobs.some((job) => job.needsNetwork && isActive(job));

/**
 * Keeps the app running while it uploads. On Android this is a service with a headless task, which also keeps the
 * watchdogs' timers going. iOS grants about half a minute, after which the uploads stop at no cost.
 */
export function holdWhileUploading(engine: Engine): void {
  const { deliveries } = engine;
  const isUploading = () => deliveries.state.getState().busy && hasUploads(engine);
  let held = false;

  // The library ends the service when this resolves. Ending it before its task has begun would crash the app.
  async function untilUploaded(): Promise<void> {
    while (isUploading()) {
      await new Promise<void>((resolve) => {
        const unsubscribe = deliveries.state.subscribe(() => resolve(unsubscribe()));
      });
    }
    held = false;
  }

  function hold(): void {
    if (held || !isUploading()) return;
    held = true;
    BackgroundService.start(untilUploaded, {
      taskName: 'uploads',
      taskTitle: translate(messages).sending,
      taskDesc: translate(common).appName,
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      foregroundServiceType: ['dataSync'],
      // Android may refuse it from the background. The upload then has the time of the wake-up that began it.
    }).catch(() => (held = false));
  }

  let wasUploading = false;
  deliveries.state.subscribe(() => {
    if (!wasUploading) hold();
    wasUploading = isUploading();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') engine.inBackground(deliveries.runDue());
    hold();
  });
  BackgroundService.on('expiration', () => {
    if (AppState.currentState !== 'active') engine.inBackground(deliveries.pause());
  });
  hold();
}
