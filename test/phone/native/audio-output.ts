import type { AppProcess } from '../device/app-process';
import type { AudioEvents } from './audio-events';
import { inert } from './react-native';

const parameter = (value: number) => ({
  value,
  checkCurveExclusion: () => ({ status: 'success' }),
  setValueAtTime() {},
});

/** An audio context with the one kind of source that the app uses. It plays by the phone's clock. */
export function createContext(app: AppProcess, events: AudioEvents, sampleRate: number) {
  const { phone } = app;
  const { audio } = phone;
  const sources = new Set<(seconds: number) => void>();
  let running = false;
  let disconnected = false;
  let lastTick = phone.now();

  // A paused stream of Android's gets no callback when its output changes, and cannot be started again.
  phone.follow(app, 'headset', () => (disconnected ||= phone.os === 'android' && !running));
  phone.follow(app, 'call', () => (running &&= !(phone.os === 'ios' && audio.inCall)));

  function setRunning(value: boolean) {
    if (value && disconnected) throw new Error('Failed to resume audio context.');
    running = audio.outputOpen = value;
    if (phone.os === 'ios') app.keptAliveBy[running ? 'add' : 'delete']('speaker');
  }

  function createBufferQueueSource() {
    const queue: { id: string; samples: Float32Array; left: number }[] = [];
    let lastId = 0;
    function play(seconds: number) {
      while (queue.length > 0 && seconds >= queue[0].left) {
        const { id, samples, left } = queue.shift()!;
        seconds -= left;
        audio.played.push(samples);
        events.dispatch('bufferEnded', { bufferId: id, isLastBufferInQueue: !queue.length }, source.onBufferEnded);
      }
      if (queue[0]) queue[0].left -= seconds;
      audio.playing ||= queue.length > 0;
    }
    const source = {
      onBufferEnded: '0',
      detune: parameter(0),
      playbackRate: parameter(1),
      ...inert('connect', 'disconnect'),
      start: () => void sources.add(play),
      stop() {
        sources.delete(play);
        audio.playing = false;
      },
      enqueueBuffer(buffer) {
        queue.push({ id: String(lastId), samples: buffer.getChannelData(0).slice(), left: buffer.duration });
        return String(lastId++);
      },
    };
    return source;
  }

  const context = {
    sampleRate,
    currentTime: 0,
    destination: {},
    createBufferQueueSource,
    get state() {
      return running ? 'running' : 'suspended';
    },
    ...app.promised({
      resume: () => setRunning(true),
      // AudioContext.cpp takes one that the system has stopped for suspended already, and leaves its output open.
      suspend: () => running && setRunning(false),
      close: () => setRunning(false),
    }),
  };
  phone.follow(app, 'tick', () => {
    const now = phone.now();
    const seconds = (now - lastTick) / 1000;
    lastTick = now;
    if (!running) return;
    audio.playing = false;
    context.currentTime += seconds;
    for (const play of sources) play(seconds);
  });
  return context;
}
