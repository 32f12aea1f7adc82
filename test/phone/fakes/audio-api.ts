import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { nodeDecoder } from '@/platform/node/decoder';

// react-native-audio-api in real time, with ffmpeg as its decoder and a tone as its microphone.
export const system = Object.assign(new EventEmitter(), {
  permission: 'Granted',
  sessionActive: false,
  observed: false,
});

function addEventListener(name, listener) {
  system.on(name, listener);
  return { remove: () => system.off(name, listener) };
}

const bufferOf = (samples, sampleRate) => ({ numberOfChannels: 1, sampleRate, getChannelData: () => samples });

export const RecordingNotificationManager = { addEventListener };

export const AudioManager = {
  addSystemEventListener: addEventListener,
  checkRecordingPermissions: async () => system.permission,
  requestRecordingPermissions: async () => system.permission,
  setAudioSessionOptions: ({ iosCategory }) => (system.category = iosCategory),
  setAudioSessionActivity: async (active) => (system.sessionActive = active),
  observeAudioInterruptions: (focus) => (system.observed = Boolean(focus)),
};

export const decodeAudioData = async (file, rate) =>
  bufferOf(await nodeDecoder.decode(new Uint8Array(file), rate), rate);

export class AudioRecorder {
  onAudioReady(format, listener) {
    Object.assign(this, { format, listener });
    return { status: 'success' };
  }
  clearOnAudioReady() {
    this.listener = null;
  }
  onError() {}
  clearOnError() {}
  send(numFrames) {
    const tone = Float32Array.from({ length: numFrames }, (_, i) => 0.2 * Math.sin((i * Math.PI) / 32));
    this.listener?.({ buffer: bufferOf(tone, this.format.sampleRate), numFrames });
  }
  async start() {
    if (system.category !== 'playAndRecord') return { status: 'error', message: 'The session cannot record' };
    const { bufferLength, sampleRate } = this.format;
    this.timer = setInterval(() => this.send(bufferLength), (1000 * bufferLength) / sampleRate);
    return { status: 'success' };
  }
  async stop() {
    clearInterval(this.timer);
    void nextTurn().then(() => this.send(100));
    return { status: 'success' };
  }
}

class QueueSource {
  endsAt = 0;
  connect() {}
  disconnect() {}
  start(when = 0, offset = -1) {
    if (when < 0 || offset < 0) throw new RangeError('offset must be a finite non-negative number');
  }
  stop() {}
  enqueueBuffer(buffer) {
    this.endsAt = Math.max(this.endsAt, Date.now()) + (1000 * buffer.getChannelData(0).length) / buffer.sampleRate;
    setTimeout(() => this.onBufferEnded?.(), this.endsAt - Date.now());
  }
}

export class AudioContext {
  get currentTime() {
    return performance.now() / 1000;
  }
  async resume() {}
  async suspend() {}
  createBuffer = (_channels, length, rate) => bufferOf(new Float32Array(length), rate);
  createBufferQueueSource = () => new QueueSource();
}
