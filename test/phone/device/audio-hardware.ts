import type { Phone } from './phone';

export const RATE = 44_100;

/** The air pressure at a moment, in seconds. */
export type Sound = (time: number) => number;

export const tone =
  (hertz: number, level = 0.3): Sound =>
  (time) =>
    level * Math.sin(2 * Math.PI * hertz * time);

/** A quiet room: a real microphone never gives zeros. */
export const quiet = tone(300, 0.0005);

export const BUILT_IN = { id: '1', name: 'Built-in microphone', ios: 'MicrophoneBuiltIn', android: 'Built-in Mic' };
export const WIRED = { id: '2', name: 'Headset microphone', ios: 'MicrophoneWired', android: 'Wired Headset' };

/** The microphone, the loudspeaker, a headset, and what the lock screen shows of them. */
export class AudioHardware {
  /** Set while the app's recorder runs. */
  microphone: ((samples: Float32Array) => void) | null = null;
  /** The buffers that the speaker has played to their end. */
  readonly played: Float32Array[] = [];
  playing = false;
  outputOpen = false;
  throughEarpiece = false;
  /** iOS's active session, or Android's focus. */
  claimed = false;
  inCall = false;
  inputs = [BUILT_IN];
  input = BUILT_IN;
  /** The audio library's notifications, by their type. */
  readonly shown: { recording?: Record<string, unknown>; playback?: Record<string, unknown> } = {};
  private heardSamples = 0;

  constructor(private readonly phone: Phone) {}

  hear(seconds: number, sound: Sound) {
    const samples = new Float32Array(Math.round(seconds * RATE));
    for (let i = 0; i < samples.length; i++) samples[i] = sound(this.heardSamples++ / RATE);
    this.microphone?.(samples);
  }

  /** From now on the microphone hears `sound` at the clock's own pace. */
  keepHearing(sound: Sound) {
    let last = this.phone.now();
    this.phone.on('tick', () => {
      const now = this.phone.now();
      this.hear((now - last) / 1000, sound);
      last = now;
    });
  }

  setCall(inCall: boolean) {
    this.inCall = inCall;
    this.phone.emit('call');
  }

  setHeadset(plugged: boolean) {
    this.inputs = plugged ? [BUILT_IN, WIRED] : [BUILT_IN];
    this.input = this.inputs.at(-1)!;
    this.phone.emit('headset', plugged);
  }

  /** A key on the lock screen or a headset, such as `play` or `skipBackward`. */
  pressMediaKey(control: string) {
    this.phone.emit('mediaKey', control);
  }

  pressInRecordingNotification(action: 'Pause' | 'Resume') {
    this.phone.emit('recordingAction', action);
  }
}
