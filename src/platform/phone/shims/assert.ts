// All that asn1, which ssh2 reads and writes keys with, uses of Node's `assert`.
export function ok(condition: unknown, message = 'Assertion failed'): void {
  if (!condition) throw new Error(message);
}

export function equal(actual: unknown, expected: unknown, message?: string): void {
  ok(actual === expected, message);
}
