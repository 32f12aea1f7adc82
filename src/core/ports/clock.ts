export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Returns the function that cancels the call. */
  after(ms: number, run: () => void): () => void;
  /** Lets input, drawing and audio have their turn in the middle of long work. */
  breathe(): Promise<void>;
}
