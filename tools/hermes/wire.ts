import { fromByteArray, toByteArray } from 'base64-js';

const ARRAYS = { Uint8Array, Int16Array, Float32Array };

interface PackedArray {
  typedArray: keyof typeof ARRAYS;
  base64: string;
}

/** JSON that also carries a Uint8Array, Int16Array or Float32Array at any depth. The VM can read no files. */
export function pack(value: unknown): string {
  return JSON.stringify({ value }, function (this: Record<string, unknown>, key, plain: unknown) {
    // `plain` has been through toJSON, which turns a Buffer into a list of numbers.
    const original = this[key];
    for (const [typedArray, kind] of Object.entries(ARRAYS)) {
      if (!(original instanceof kind)) continue;
      const bytes = new Uint8Array(original.buffer, original.byteOffset, original.byteLength);
      return { typedArray, base64: fromByteArray(bytes) };
    }
    return plain;
  });
}

export function unpack<Value>(text: string): Value {
  const revive = (_key: string, value: Partial<PackedArray> | null): unknown =>
    value?.typedArray ? new ARRAYS[value.typedArray](toByteArray(value.base64 ?? '').buffer as ArrayBuffer) : value;
  return (JSON.parse(text, revive) as { value: Value }).value;
}
