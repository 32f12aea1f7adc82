import { AppError, messageOf } from '@/core/errors';
import type { Microphone, MicrophoneListener, MicrophoneSession } from '@/core/ports/audio';
import { onceItSucceeds } from '../shared/once-it-succeeds';
import { AudioDevice } from './audio-device';
import type { CaptureMessage } from './workers/capture';

/** The engine cleans the sound itself, the same way on every platform. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
/**
 * Nobody listens to the microphone's context, so it trades a little delay for safety from dropouts. With the hint
 * `playback`, Chromium leaves a gap in the take after 30 s of silent output.
 */
const LATENCY_SECONDS = 0.02;
/** An audio thread that the system has stopped never sends its last buffer. */
const TAIL_TIMEOUT_MS = 1000;

function microphoneError(error: unknown): AppError {
  const denied = ['NotAllowedError', 'SecurityError'].includes((error as Error).name);
  return new AppError(denied ? 'microphone-denied' : 'microphone-missing', messageOf(error), { cause: error });
}

function capture(context: AudioContext, stream: MediaStream, listener: MicrophoneListener): () => Promise<void> {
  const source = context.createMediaStreamSource(stream);
  const mixedToMono = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' } as const;
  const worklet = new AudioWorkletNode(context, 'capture', mixedToMono);
  let onTail = () => {};
  worklet.port.onmessage = ({ data }: MessageEvent<CaptureMessage>) => {
    if (data.samples.length > 0) listener.onSamples(data.samples, context.sampleRate);
    if (data.last) onTail();
  };
  source.connect(worklet);

  return async () => {
    await new Promise<void>((resolve) => {
      onTail = resolve;
      worklet.port.postMessage('stop');
      setTimeout(resolve, TAIL_TIMEOUT_MS);
    });
    worklet.port.onmessage = null;
    source.disconnect();
  };
}

export function createMicrophone(): Microphone {
  const device: AudioDevice = new AudioDevice({ latencyHint: LATENCY_SECONDS }, () => loadWorklet());
  const loadWorklet = onceItSucceeds(() => device.context.audioWorklet.addModule('/workers/capture.js'));

  return {
    async open(listener): Promise<MicrophoneSession> {
      const session = new AbortController();
      let stopCapture: (() => Promise<void>) | undefined;
      let closing: Promise<void> | undefined;

      const close = () => (closing ??= Promise.resolve(stopCapture?.()).then(() => session.abort()));
      const interrupt = () => {
        if (stopCapture && !closing) void close().then(() => listener.onInterrupted());
      };

      try {
        // The context starts while the browser opens the microphone. A failure is met again below.
        const asked = navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
        device.wake();
        const loading = loadWorklet();
        loading.catch(() => {});
        const stream = await asked;
        for (const track of stream.getTracks()) {
          track.addEventListener('ended', interrupt);
          session.signal.addEventListener('abort', () => track.stop());
        }
        await Promise.all([loading, device.use(session.signal, interrupt)]);
        stopCapture = capture(device.context, stream, listener);
        return { close };
      } catch (error) {
        session.abort();
        throw microphoneError(error);
      }
    },
  };
}
