import { AudioManager, AudioRecorder, RecordingNotificationManager } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/core/audio/grid';
import { AppError, toAppError } from '@/core/errors';
import type { Microphone, MicrophoneListener, MicrophoneSession } from '@/core/ports/audio';
import { claimAudio } from './audio-session';
import { clock } from './clock';
import { listInputs, selectPreferredInput, watchPluggedInput } from './inputs';

const FORMAT = { sampleRate: SAMPLE_RATE, bufferLength: 2048, channelCount: 1 };
const LAST_BUFFER_MS = 60;

let sharedRecorder: AudioRecorder | undefined;

async function ensurePermission(): Promise<void> {
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') return;
  if ((await AudioManager.requestRecordingPermissions()) !== 'Granted') throw new AppError('microphone-denied');
}

/**
 * Stopping sends what is left as one short buffer, if anything is. Events take a longer way than the answer to `stop`,
 * and no timer can be waited for in Android's background. A stall of this thread does not count as waiting.
 */
async function awaitLastBuffer(hasArrived: () => boolean): Promise<void> {
  for (let waitedMs = 0; waitedMs < LAST_BUFFER_MS && !hasArrived();) {
    const before = clock.now();
    await clock.breathe();
    waitedMs += Math.min(Math.abs(clock.now() - before), LAST_BUFFER_MS / 10);
  }
}

async function capture(listener: MicrophoneListener): Promise<MicrophoneSession> {
  const recorder = (sharedRecorder ??= new AudioRecorder());
  const release = await claimAudio('recording', () => listener.onInterrupted());
  // Android's notification pauses the native recorder itself. The engine does its own pausing and needs the buffers.
  const pauses = RecordingNotificationManager.addEventListener('recordingNotificationPause', () => recorder.resume());

  let lastFrames = 0;
  let isOpen = true;

  // Android moves to a new microphone, but converts from the old one's rate and channels until it is listened to anew.
  const checkInput = watchPluggedInput(() => isOpen && listen());
  const listen = () =>
    recorder.onAudioReady(FORMAT, ({ buffer, numFrames }) => {
      lastFrames = numFrames;
      checkInput();
      listener.onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate);
    });

  async function close(): Promise<void> {
    isOpen = false;
    pauses.remove();
    try {
      lastFrames = FORMAT.bufferLength;
      await recorder.stop();
      await awaitLastBuffer(() => lastFrames < FORMAT.bufferLength);
    } finally {
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      await release();
    }
  }

  try {
    await selectPreferredInput().catch(() => {});
    recorder.onError(() => listener.onInterrupted());
    const listening = listen();
    const result = listening.status === 'error' ? listening : await recorder.start();
    if (result.status === 'error') throw new Error(result.message);
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}

export const microphone: Microphone = {
  listInputs,
  async open(listener) {
    try {
      await ensurePermission();
      return await capture(listener);
    } catch (error) {
      throw toAppError(error, 'microphone-missing');
    }
  },
};
