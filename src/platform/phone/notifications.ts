import { AppState, Platform } from 'react-native';
import type { Engine } from '@/core/engine';
import { defineMessages, translate } from '@/i18n';

/** The drawable that expo-notifications' plugin makes. */
export const NOTIFICATION_ICON = 'notification_icon';
const CHANNEL = 'problems';

type Problem = 'delivery' | 'take';

/** Never a dictation's or a preset's name: these show on a locked screen. */
const messages = defineMessages({
  channel: { en: 'Problems', de: 'Probleme' },
  delivery: { en: 'A dictation was not sent', de: 'Ein Diktat wurde nicht gesendet' },
  deliveryBody: {
    en: 'Open the app to see why and to try again.',
    de: 'Öffnen Sie die App, um den Grund zu sehen und es erneut zu versuchen.',
  },
  take: { en: 'The recording has stopped', de: 'Die Aufnahme wurde beendet' },
  takeBody: { en: 'Open the app to go on.', de: 'Öffnen Sie die App, um fortzufahren.' },
});

/** Loaded at first use, so that it costs nothing at launch. */
const library = () => import('expo-notifications');

async function askOnce(): Promise<void> {
  const { getPermissionsAsync, requestPermissionsAsync } = await library();
  // Android's status is "denied" before it has ever asked.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** A later one of the same kind replaces it. Without the permission the system drops it. */
async function show(kind: Problem): Promise<void> {
  const { AndroidImportance, scheduleNotificationAsync, setNotificationChannelAsync } = await library();
  const words = translate(messages);
  const isAndroid = Platform.OS === 'android';
  if (isAndroid)
    await setNotificationChannelAsync(CHANNEL, { name: words.channel, importance: AndroidImportance.HIGH });
  await scheduleNotificationAsync({
    identifier: kind,
    content: { title: words[kind], body: words[`${kind}Body`], sound: true },
    trigger: isAndroid ? { channelId: CHANNEL } : null,
  });
}

/** Tells of what goes wrong while the app is away. In front, its banners do. */
export function notifyOfProblems(engine: Engine): void {
  const { deliveries, notices, recorder } = engine;
  const isInFront = () => AppState.currentState === 'active';
  function tell(kind: Problem): void {
    if (!isInFront()) engine.inBackground(show(kind).catch(() => {}));
  }
  deliveries.onFailed(() => tell('delivery'));
  notices.state.subscribe((now, before) => {
    const added = now.notices.filter((notice) => !before.notices.includes(notice));
    if (added.some(({ kind }) => kind === 'take-ended' || kind === 'take-cut-short' || kind === 'take-unsaved'))
      tell('take');
  });

  // Asked after a take or as a dictation is sent, so that the question never delays a recording.
  let asked = false;
  function ask(): void {
    if (asked || !isInFront()) return;
    asked = true;
    askOnce().catch(() => {});
  }
  recorder.state.subscribe(({ status }, before) => status === 'idle' && before.reading && ask());
  deliveries.state.subscribe(
    ({ jobs }, before) => jobs.length > before.jobs.length && jobs.some((job) => job.needsNetwork) && ask(),
  );
}
