import fc from 'fast-check';

const EDGES = [0, 1, 2, 7, 8, 0x7f, 0x80, 0xff, 0x100, 0x7fff, 0xfffe, 0xffff, 0x7fffffff, 0x80000000, 0xffffffff];

const EDITS = {
  flip: (bytes, at, value) => ((bytes[at] ^= 1 << (value % 8)), bytes),
  byte: (bytes, at, value) => ((bytes[at] = value), bytes),
  little: (bytes, at, value) => (at + 4 <= bytes.length && bytes.writeUInt32LE(value, at), bytes),
  big: (bytes, at, value) => (at + 4 <= bytes.length && bytes.writeUInt32BE(value, at), bytes),
  zeros: (bytes, at, value) => bytes.fill(0, at, Math.min(bytes.length, at + (value % 999))),
  cut: (bytes, at) => bytes.subarray(0, at),
  double: (bytes, at, value) => Buffer.concat([bytes.subarray(0, at + (value % 99)), bytes.subarray(at)]),
};

/** Headers and directories stand at the ends of a file, so most edits go there. */
const place = fc.oneof(fc.nat(90), fc.nat(900), fc.integer({ min: -900, max: -1 }), fc.nat(99_999));
const edit = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), place, fc.oneof(fc.constantFrom(...EDGES), fc.nat()));

export const byteEdits = fc.array(edit, { minLength: 1, maxLength: 4 });

export function withByteEdits(original, edits) {
  return edits.reduce(
    (bytes, [kind, at, value]) =>
      bytes.length ? EDITS[kind](bytes, ((at % bytes.length) + bytes.length) % bytes.length, value) : bytes,
    Buffer.from(original),
  );
}

const HOSTILE = [
  '',
  '..',
  '../../escaped',
  '/escaped',
  'takes/../../escaped.pcm',
  'C:\\escaped',
  '__proto__',
  'x'.repeat(300),
];

/** A number says which value of the document is replaced; `undefined` removes it. */
export const jsonEdits = fc.array(
  fc.tuple(
    fc.nat(),
    fc.oneof(
      fc.constantFrom(...EDGES, -1, 0.5, 1e300, null, undefined),
      fc.nat(12),
      fc.constantFrom(...HOSTILE),
      fc.jsonValue({ maxDepth: 1 }),
    ),
  ),
  { minLength: 1, maxLength: 2 },
);

export function withJsonEdits(text, edits) {
  const root = { document: JSON.parse(text) };
  const slotsOf = (node) =>
    node && typeof node === 'object' ? Object.keys(node).flatMap((key) => [[node, key], ...slotsOf(node[key])]) : [];
  for (const [index, value] of edits) {
    const slots = slotsOf(root);
    const [node, key] = slots[index % slots.length];
    node[key] = structuredClone(value);
  }
  return JSON.stringify(root.document) ?? '';
}
