export interface Microphone {
  /** Asks for permission if need be. Rejects with `microphone-denied` or `microphone-missing`. */
  open(listener: MicrophoneListener): Promise<MicrophoneSession>;
  /** Complete only while a session is open. Absent where the system shows the choice itself, as a browser does. */
  listInputs?: () => Promise<MicrophoneInputs>;
}

export interface MicrophoneInput {
  id: string;
  /** Null for the device's own. */
  name: string | null;
}

export interface MicrophoneInputs {
  current: MicrophoneInput | null;
  /** What the setting `microphoneId` may name. Empty where only the system chooses. */
  choices: MicrophoneInput[];
}

export interface MicrophoneListener {
  /** Mono samples, valid during the call only. Length and rate may differ from one buffer to the next. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** A call, another app or a lost device has ended the session. It never resumes by itself. */
  onInterrupted(): void;
}

export interface MicrophoneSession {
  /** Hands over the samples that are still on their way, then resolves. No buffer follows. */
  close(): Promise<void>;
}

export interface Speaker {
  /** Rejects with `speaker-failed`. */
  open(listener: SpeakerListener): Promise<SpeakerSession>;
}

export interface SpeakerListener {
  /** Once for each buffer, in order. Playback refills from this, because timers stop in the background. */
  onBufferEnded(): void;
  /** A call has begun or the headset is gone. */
  onInterrupted(): void;
}

export interface SpeakerSession {
  /** Plays mono samples at 44.1 kHz right after the last buffer, with no gap. */
  enqueue(samples: Float32Array): void;
  /** How many of the enqueued samples have been heard. */
  playedSamples(): number;
  /** Falls silent at once. The listener hears nothing more. */
  close(): void;
}

export interface Decoder {
  /**
   * Decodes a small, whole file to mono samples at `sampleRate`. ADTS at its own rate gives exactly 1,024 samples
   * a packet, the first packet included. Leaves `file` usable. Rejects with `undecodable`.
   */
  decode(file: Uint8Array, sampleRate: number): Promise<Float32Array>;
}
