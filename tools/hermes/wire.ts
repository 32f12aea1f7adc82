const ARRAYS = { Uint8Array, Uint16Array, Int16Array, Float32Array };
/** Fewer than a call may have arguments. */
const CHUNK_BYTES = 8192;

interface PackedArray {
  typedArray: keyof typeof ARRAYS;
  /** One character a byte, which the VM converts far faster than Base64. */
  bytes: string;
}

function toText(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(at, at + CHUNK_BYTES) as unknown as number[]));
  }
  return chunks.join('');
}

function toBytes(text: string): ArrayBuffer {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes.buffer;
}

/** JSON that also carries typed arrays at any depth. The VM can read no files. */
export function pack(value: unknown): string {
  return JSON.stringify({ value }, function (this: Record<string, unknown>, key, plain: unknown) {
    // `plain` has been through toJSON, which turns a Buffer into a list of numbers.
    const original = this[key];
    for (const [typedArray, kind] of Object.entries(ARRAYS)) {
      if (!(original instanceof kind)) continue;
      return { typedArray, bytes: toText(new Uint8Array(original.buffer, original.byteOffset, original.byteLength)) };
    }
    return plain;
  });
}

export function unpack<Value>(text: string): Value {
  const revive = (_key: string, value: Partial<PackedArray> | null): unknown =>
    value?.typedArray ? new ARRAYS[value.typedArray](toBytes(value.bytes ?? '')) : value;
  return (JSON.parse(text, revive) as { value: Value }).value;
}
