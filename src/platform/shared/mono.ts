interface Channels {
  readonly numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}

/** Averages the channels of a Web Audio buffer into its first. */
export function mixToMono(buffer: Channels): Float32Array {
  const mono = buffer.getChannelData(0);
  for (let channel = 1; channel < buffer.numberOfChannels; channel++) {
    const samples = buffer.getChannelData(channel);
    for (let i = 0; i < mono.length; i++) mono[i] = (mono[i]! * channel + samples[i]!) / (channel + 1);
  }
  return mono;
}
