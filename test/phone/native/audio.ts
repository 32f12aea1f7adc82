import type { AppProcess } from '../device/app-process';
import { decodeWithMemoryBlock } from './audio-decoder';
import { audioEvents, bufferOf } from './audio-events';
import { createContext } from './audio-output';
import { createRecorder } from './audio-recorder';
import { createAudioSession } from './audio-session';

/** react-native-audio-api: its module, and the globals that the module installs. */
export function installAudio(app: AppProcess) {
  const events = audioEvents(app);
  const { module, session } = createAudioSession(app, events);
  app.turboModules.AudioAPIModule = {
    ...module,
    install: () =>
      Object.assign(app.realm, {
        AudioEventEmitter: events,
        createAudioRecorder: () => createRecorder(app, events, session),
        createAudioContext: (rate) => createContext(app, events, rate),
        createAudioBuffer: (_channels, length, rate) => bufferOf(new Float32Array(length), rate),
        createAudioDecoder: () => app.promised({ decodeWithMemoryBlock }),
      }),
  };
}
