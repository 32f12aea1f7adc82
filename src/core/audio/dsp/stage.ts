/** Receives samples that are valid during the call only. */
export type SampleSink = (samples: Float32Array) => void;

/** A streaming step whose output lines up with its input, however the input is cut into buffers. */
export interface Stage {
  push(samples: Float32Array): void;
  /** Hands on all that is still inside. The next sample starts a new stream. */
  flush(): void;
}
