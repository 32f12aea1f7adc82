/** The names of the two variables that hold a complex number. */
export type Complex = readonly [re: string, im: string];

/** Writes a split-radix DFT as straight-line code, in which every value is a variable of its own. */
export class Kernel {
  readonly lines: string[] = [];
  private declarations: string[] = [];
  private count = 0;

  /** `valueAt` gives the expressions for one input. */
  load(size: number, valueAt: (index: number) => Complex): Complex[] {
    return Array.from({ length: size }, (_, index) => {
      const value = this.define(...valueAt(index));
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
