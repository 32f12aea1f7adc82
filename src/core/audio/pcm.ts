/** Little-endian 16-bit samples, which is every supported machine's own order. */
export function toPcm16(samples: Float32Array): Uint8Array {
  const pcm = new Int16Array(samples.length);
  for (let index = 0, length = samples.length; index < length; index++) {
    // The offset makes the truncation round to nearest, without a call for each sample.
    const shifted = samples[index]! * 32768 + 32768.5;
    pcm[index] = shifted >= 65535 ? 32767 : shifted < 0 ? -32768 : (shifted | 0) - 32768;
  }
  return new Uint8Array(pcm.buffer);
}

export function fromPcm16(bytes: Uint8Array): Float32Array {
  const aligned = bytes.byteOffset % 2 ? new Uint8Array(bytes) : bytes;
  const pcm = new Int16Array(aligned.buffer, aligned.byteOffset, aligned.length >> 1);
  const samples = new Float32Array(pcm.length);
  for (let index = 0, length = pcm.length; index < length; index++) samples[index] = pcm[index]! / 32768;
  return samples;
}
