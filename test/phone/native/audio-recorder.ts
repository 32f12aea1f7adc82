import type { AppProcess } from '../device/app-process';
import { RATE } from '../device/audio-hardware';
import { bufferOf, type AudioEvents } from './audio-events';
import type { AudioSession } from './audio-session';
import { inert } from './react-native';

const SUCCESS = { status: 'success' };
const failure = (message: string) => ({ status: 'error', message });

/** After AndroidAudioRecorder.cpp, IOSAudioRecorder.mm and AudioRecorderCallback.cpp. */
export function createRecorder(app: AppProcess, events: AudioEvents, session: AudioSession) {
  const { phone } = app;
  const { audio } = phone;
  let state: 'idle' | 'recording' | 'paused' = 'idle';
  let callback: { bufferLength: number; callbackId: string } | null = null;
  let waiting = new Float32Array(0);
  let emitted = 0;
  /** Android reopens the stream on another microphone, but goes on converting from the first one's format. */
  let preparedFor = audio.input;

  function emit(numFrames: number) {
    const event = { buffer: bufferOf(waiting.slice(0, numFrames), RATE), numFrames, when: emitted / RATE };
    waiting = waiting.subarray(numFrames);
    emitted += numFrames;
    events.dispatch('audioReady', event, callback!.callbackId);
  }

  function receive(samples: Float32Array) {
    if (state !== 'recording' || !callback || (phone.os === 'ios' && audio.inCall)) return;
    // Android hands zeros to an app that is in the background with no microphone service, or during a call.
    const muted = phone.os === 'android' && (audio.inCall || !(phone.inFront || app.keptAliveBy.has('recording')));
    if (phone.os === 'android' && preparedFor !== audio.input) samples = samples.filter((_, i) => i % 2 === 0);
    const joined = new Float32Array(waiting.length + samples.length);
    joined.set(waiting);
    if (!muted) joined.set(samples, waiting.length);
    waiting = joined;
    while (waiting.length >= callback.bufferLength) emit(callback.bufferLength);
  }

  function become(next: typeof state) {
    state = next;
    audio.microphone = state === 'idle' ? null : receive;
    if (phone.os === 'ios') app.keptAliveBy[state === 'recording' ? 'add' : 'delete']('microphone');
  }
  const pause = () => state === 'recording' && become('paused');
  const resume = () => state === 'paused' && become('recording');

  // RecordingNotificationReceiver.kt acts on the recorder first, and tells JavaScript if it is then in that state.
  phone.follow(app, 'recordingAction', (action) => {
    (action === 'Pause' ? pause : resume)();
    audio.shown.recording!.paused = state === 'paused';
    if (state === (action === 'Pause' ? 'paused' : 'recording')) events.dispatch(`recordingNotification${action}`);
  });
  app.onKill(() => become('idle'));

  return {
    pause,
    resume,
    ...inert('setOnError', 'clearOnError'),
    setOnAudioReady(options) {
      callback = options;
      preparedFor = audio.input;
      waiting = new Float32Array(0);
      return SUCCESS;
    },
    clearOnAudioReady: () => (callback = null),
    ...app.promised({
      start() {
        if (state !== 'idle') return failure('Recorder is already recording');
        if (!phone.granted.microphone) return failure('Microphone permissions are not granted');
        if (phone.os === 'ios' && session.category !== 'playAndRecord') return failure('The session cannot record');
        emitted = 0;
        become('recording');
        return SUCCESS;
      },
      stop() {
        if (state === 'idle') return failure('Recorder is not in recording state.');
        become('idle');
        if (waiting.length > 0) emit(waiting.length);
        return SUCCESS;
      },
    }),
  };
}
