import { Kernel, type Complex } from './split-radix';

// A unary plus tells Hermes that a value is a number, which makes all arithmetic on it cheaper.

const arrays = (...names: string[]) => names.map((name) => `${name}: Float32Array`);
const numbers = (...names: string[]) => names.map((name) => `${name}: number`);
const FROM = [...arrays('re', 'im'), ...numbers('at', 'step')];
const TO = [...arrays('toRe', 'toIm'), ...numbers('to', 'toStep')];
const WINDOW = 'window: Float64Array';
const ANGLE = numbers('cos', 'sin');

/** Sines of evenly growing angles follow from the two before them, for less than a table's access costs. */
const nextSine = (name: string, k: number, factor: string) =>
  `${name}${k} = ${factor} * ${name}${k - 1} - ${name}${k - 2}`;

const loadPlain = (index: number): Complex => [index === 0 ? '+re[at]!' : '+re[(at += step)]!', '+im[at]!'];

const storePlain = (output: Complex[]): string[] =>
  output.map(([re, im], k) => `toRe[${k === 0 ? 'to' : '(to += toStep)'}] = ${re}; toIm[to] = ${im};`);

/** Output k is turned by k times the angle. */
const storeTurned = (output: Complex[]): string[] => [
  'const c0 = 1, s0 = 0, c1 = +cos, s1 = +sin, twice = c1 + c1;',
  ...output.map(([re, im], k) => {
    if (k === 0) return storePlain(output)[0]!;
    const next = k > 1 ? `const ${nextSine('c', k, 'twice')}, ${nextSine('s', k, 'twice')}; ` : '';
    return `${next}toRe[(to += toStep)] = ${re} * c${k} + ${im} * s${k}; toIm[to] = ${im} * c${k} - ${re} * s${k};`;
  }),
];

const storeEither = (output: Complex[]): string[] => [
  'if (sin === 0) {',
  ...[...storePlain(output), 'return;'].map((line) => `  ${line}`),
  '}',
  ...storeTurned(output),
];

/** The sine window's weights for the even and the odd sample of 32 points, which lie 64 samples apart. */
const windowFrom = (first: string): string[] => [
  `const even0 = +window[${first}]!, odd0 = +window[${first} + 1]!, even1 = +window[${first} + 64]!, odd1 = +window[${first} + 65]!;`,
  `const swing = ${(2 * Math.cos(Math.PI / 32)).toFixed(12)};`,
  ...Array.from(
    { length: 30 },
    (_, k) => `const ${nextSine('even', k + 2, 'swing')}, ${nextSine('odd', k + 2, 'swing')};`,
  ),
];

const loadWindowed = (index: number): Complex => [
  `samples[${index === 0 ? 'at' : '(at += 64)'}]! * even${index}`,
  `samples[at + 1]! * odd${index}`,
];

/** The inverse transform swaps the real and the imaginary parts, so the even samples are the latter. */
const storeOverlapped = (output: Complex[]): string[] => [
  ...windowFrom('to'),
  ...output.slice(0, 16).map((_, k) => {
    const half = (to: string, part: 0 | 1, weight: string) =>
      `output[${to}] = +overlap[to]! + ${output[k]![part]} * ${weight}${k}; overlap[to] = ${output[k + 16]![part]} * ${weight}${k + 16};`;
    return `${half(k === 0 ? 'to' : '(to += 63)', 1, 'even')} ${half('++to', 0, 'odd')}`;
  }),
];

function dft(
  name: string,
  size: number,
  parameters: string[],
  load: (index: number) => Complex,
  store: (output: Complex[]) => string[],
  first: string[] = [],
): string {
  const kernel = new Kernel();
  const output = kernel.transform(kernel.load(size, load));
  const indexes = parameters.flatMap((parameter) => /^(at|step|to|toStep):/.exec(parameter)?.[1] ?? []);
  const body = [indexes.map((index) => `${index} = +${index};`).join(' '), ...first, ...kernel.lines, ...store(output)];
  const lines = body.map((line) => `  ${line}\n`).join('');
  return `\n// prettier-ignore\nexport function ${name}(${parameters.join(', ')}): void {\n${lines}}\n`;
}

export const PLAIN_KERNELS =
  dft('dft16', 16, [...FROM, ...TO], loadPlain, storePlain) +
  dft('dft32', 32, [...FROM, ...TO, ...ANGLE], loadPlain, storeEither);

export const WINDOWED_KERNELS =
  dft(
    'dftWindowed',
    32,
    [...arrays('samples'), WINDOW, ...numbers('at'), ...TO, ...ANGLE],
    loadWindowed,
    storeTurned,
    windowFrom('at'),
  ) +
  dft(
    'dftOverlapped',
    32,
    [...FROM, WINDOW, ...arrays('overlap', 'output'), ...numbers('to')],
    loadPlain,
    storeOverlapped,
  );
