import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { PlaybackNotificationManager, RecordingNotificationManager } from 'react-native-audio-api';
import type { Transport } from '@/core/editing/transport';
import type { Engine } from '@/core/engine';
import { common, defineMessages, translate } from '@/i18n';
import { NOTIFICATION_ICON } from './notifications';

/** Never a dictation's name: these show on a locked screen. */
const messages = defineMessages({
  recording: { en: 'Recording', de: 'Aufnahme läuft' },
  paused: { en: 'Recording paused', de: 'Aufnahme pausiert' },
  pause: { en: 'Pause', de: 'Pause' },
  resume: { en: 'Resume', de: 'Fortsetzen' },
});

const CONTROLS = ['play', 'pause', 'skipBackward', 'skipForward', 'previousTrack', 'nextTrack'] as const;

/** What the system's skip keys show. */
const SKIP_SECONDS = 15;

const inTurn = pLimit(1);

function showRecording(paused: boolean): Promise<void> {
  const words = translate(messages);
  return RecordingNotificationManager.show({
    title: translate(common).appName,
    contentText: paused ? words.paused : words.recording,
    pauseActionTitle: words.pause,
    resumeActionTitle: words.resume,
    smallIconResourceName: NOTIFICATION_ICON,
    paused,
  });
}

/** On Android this notification starts the service that keeps the microphone alive. iOS shows its own indicator. */
export function followRecording(engine: Engine): void {
  if (Platform.OS !== 'android') return;
  const { recorder } = engine;
  RecordingNotificationManager.addEventListener('recordingNotificationPause', () => recorder.pause());
  RecordingNotificationManager.addEventListener('recordingNotificationResume', () => recorder.resume());
  recorder.state.subscribe(({ status, reading }, before) => {
    // The service may start only once the microphone is permitted, which the first reading proves.
    if (reading && (status !== before.status || !before.reading) && status !== 'saving') {
      engine.inBackground(inTurn(() => showRecording(status === 'paused')));
    } else if (!reading && before.reading) engine.inBackground(inTurn(() => RecordingNotificationManager.hide()));
  });
}

async function showPlayback(playing: boolean, isNew: boolean): Promise<void> {
  // Android goes by the state, iOS by the speed.
  const state = playing ? 'playing' : 'paused';
  await PlaybackNotificationManager.show({ title: translate(common).appName, state, speed: Number(playing) });
  if (!isNew) return;
  for (const control of CONTROLS) await PlaybackNotificationManager.enableControl(control, true);
  await PlaybackNotificationManager.enableControl('seekTo', false);
}

/** Lock-screen and headset keys act on the dictation that was last listened to. */
export function followPlayback(engine: Engine): void {
  let dictationId: string | null = null;

  const key = (press: (transport: Transport) => Promise<void>) => () => {
    if (dictationId) engine.inBackground(engine.editors.get(dictationId).then(({ transport }) => press(transport)));
  };
  const keys = [
    ['playbackNotificationPlay', key((transport) => transport.play())],
    ['playbackNotificationPause', key((transport) => transport.pause())],
    ['playbackNotificationSkipBackward', key((transport) => transport.seekBy(-SKIP_SECONDS))],
    ['playbackNotificationPreviousTrack', key((transport) => transport.skip(-1))],
    ['playbackNotificationNextTrack', key((transport) => transport.skip(1))],
    ['playbackNotificationSkipForward', key((transport) => transport.seekBy(SKIP_SECONDS))],
  ] as const;
  for (const [event, onKey] of keys) PlaybackNotificationManager.addEventListener(event, onKey);

  engine.player.state.subscribe(({ playing }) => {
    const isNew = !dictationId;
    dictationId = playing?.dictationId ?? dictationId;
    if (dictationId) engine.inBackground(inTurn(() => showPlayback(playing !== null, isNew)));
  });

  function withdrawKeys(): void {
    if (!dictationId) return;
    dictationId = null;
    engine.inBackground(inTurn(() => PlaybackNotificationManager.hide()));
  }
  // Some headsets send "play" as they connect, which would close the take.
  engine.recorder.state.subscribe(({ status }) => status === 'starting' && withdrawKeys());
  // Android's service would outlive a notification that was swiped away. Playback still needs it.
  PlaybackNotificationManager.addEventListener('playbackNotificationDismissed', () => {
    if (!engine.player.state.getState().playing) withdrawKeys();
  });
}
