// Runs on the audio thread. Its messages queue up while the page is busy, so no buffer is dropped.

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

export interface CaptureMessage {
  samples: Float32Array;
  last: boolean;
}

const BUFFER_SAMPLES = 1024;

class Capture extends AudioWorkletProcessor {
  private readonly buffer = new Float32Array(BUFFER_SAMPLES);
  private filled = 0;
  private running = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.running = false;
      this.handOver();
    };
  }

  process([channels]: Float32Array[][]): boolean {
    const samples = channels?.[0];
    if (this.running && samples) {
      this.buffer.set(samples, this.filled);
      this.filled += samples.length;
      if (this.filled + samples.length > BUFFER_SAMPLES) this.handOver();
    }
    return this.running;
  }

  private handOver(): void {
    const message: CaptureMessage = { samples: this.buffer.slice(0, this.filled), last: !this.running };
    this.port.postMessage(message, [message.samples.buffer]);
    this.filled = 0;
  }
}

registerProcessor('capture', Capture);
