/** The names of the two variables that hold a complex number. */
type Complex = readonly [re: string, im: string];

/** Writes a split-radix DFT as straight-line code, in which every value is a variable of its own. */
class Kernel {
  readonly lines: string[] = [];
  private declarations: string[] = [];
  private count = 0;

  constructor(private readonly size: number) {}

  load(): Complex[] {
    return Array.from({ length: this.size }, (_, index) => {
      const value = this.define(index === 0 ? '+re[at]!' : '+re[(at += step)]!', '+im[at]!');
      if (index % 2) this.endLine();
      return value;
    });
  }

  transform(input: Complex[]): Complex[] {
    const { length } = input;
    if (length === 1) return input;
    if (length === 2) return this.butterfly(input[0]!, input[1]!);
    const part = (step: number, first: number) => this.transform(input.filter((_, index) => index % step === first));
    const [even, first, third] = [part(2, 0), part(4, 1), part(4, 3)];
    const output: Complex[] = [];
    for (let k = 0, quarter = length / 4; k < quarter; k++) {
      const [sum, [lessRe, lessIm]] = this.butterfly(
        this.turn(first[k]!, k / length),
        this.turn(third[k]!, (3 * k) / length),
      );
      const [re, im] = even[k + quarter]!;
      output[k + quarter] = this.define(`${re} + ${lessIm}`, `${im} - ${lessRe}`);
      output[k + 3 * quarter] = this.define(`${re} - ${lessIm}`, `${im} + ${lessRe}`);
      [output[k], output[k + 2 * quarter]] = this.butterfly(even[k]!, sum);
    }
    return output;
  }

  private butterfly([aRe, aIm]: Complex, [bRe, bIm]: Complex): [Complex, Complex] {
    const sum = this.define(`${aRe} + ${bRe}`, `${aIm} + ${bIm}`);
    const difference = this.define(`${aRe} - ${bRe}`, `${aIm} - ${bIm}`);
    this.endLine();
    return [sum, difference];
  }

  /** Turns a value clockwise by a share of the circle. */
  private turn([re, im]: Complex, share: number): Complex {
    if (share === 0) return [re, im];
    const [cos, sin] = [Math.cos, Math.sin].map((wave) => wave(2 * Math.PI * share).toFixed(12));
    if (share === 1 / 8) return this.define(`(${re} + ${im}) * ${sin}`, `(${im} - ${re}) * ${sin}`);
    if (share === 3 / 8) return this.define(`(${im} - ${re}) * ${sin}`, `(${re} + ${im}) * ${cos}`);
    return this.define(`${re} * ${cos} + ${im} * ${sin}`, `${im} * ${cos} - ${re} * ${sin}`);
  }

  private define(re: string, im: string): Complex {
    const names = [`r${this.count}`, `i${this.count++}`] as const;
    this.declarations.push(`${names[0]} = ${re}`, `${names[1]} = ${im}`);
    return names;
  }

  private endLine(): void {
    this.lines.push(`const ${this.declarations.splice(0).join(', ')};`);
  }
}

const storePlain = (output: Complex[]): string[] =>
  output.map(([re, im], k) => `toRe[${k === 0 ? 'to' : '(to += toStep)'}] = ${re}; toIm[to] = ${im};`);

/** Output k is turned by k times the angle. Each cosine and sine follows from the two before it. */
function storeTurned(output: Complex[]): string[] {
  return [
    'const c0 = 1, s0 = 0, c1 = +cos, s1 = +sin, twice = c1 + c1;',
    ...storePlain(output.slice(0, 1)),
    ...output.slice(1).map(([re, im], index) => {
      const k = index + 1;
      const next = k > 1 ? `const c${k} = twice * c${k - 1} - c${k - 2}, s${k} = twice * s${k - 1} - s${k - 2}; ` : '';
      return `${next}toRe[(to += toStep)] = ${re} * c${k} + ${im} * s${k}; toIm[to] = ${im} * c${k} - ${re} * s${k};`;
    }),
  ];
}

function kernelSource(size: number, turning: boolean): string {
  const kernel = new Kernel(size);
  const output = kernel.transform(kernel.load());
  const common = 're: Float32Array, im: Float32Array, at: number, step: number, toRe: Float32Array, toIm: Float32Array';
  const parameters = `${common}, to: number, toStep: number${turning ? ', cos: number, sin: number' : ''}`;
  const plain = storePlain(output);
  const stores = turning
    ? ['if (sin === 0) {', ...plain.map((line) => `  ${line}`), '  return;', '}', ...storeTurned(output)]
    : plain;
  const body = ['at = +at; step = +step; to = +to; toStep = +toStep;', ...kernel.lines, ...stores];
  return `// prettier-ignore\nexport function dft${size}(${parameters}): void {\n${body.map((line) => `  ${line}\n`).join('')}}\n`;
}

export const KERNELS_FILE = 'src/core/audio/fft-kernels.ts';

export const kernelsSource = (): string =>
  [
    '// Written by `npm run generate:fft`. Change tools/fft-kernels/source.ts instead.\n',
    kernelSource(16, false),
    kernelSource(32, true),
  ].join('\n');
