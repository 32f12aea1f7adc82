import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { KERNEL_FILES } from '../../../tools/dsp-kernels/files';
import { Fft } from './fft';

test.each([512, 1024])('%i points agree with the definition, and come back', (size) => {
  const inRe = new Float32Array(size).map((_, n) => Math.sin(n * n + 1));
  const inIm = new Float32Array(size).map((_, n) => Math.cos(3 * n * n));
  const [re, im] = [inRe.slice(), inIm.slice()];
  const fft = new Fft(size);

  fft.transform(re, im);
  for (let k = 0; k < size; k++) {
    const angle = (n) => (-2 * Math.PI * n * k) / size;
    const sum = (term) => inRe.reduce((total, _, n) => total + term(n, Math.cos(angle(n)), Math.sin(angle(n))), 0);
    expect(re[k]).toBeCloseTo(
      sum((n, cos, sin) => inRe[n] * cos - inIm[n] * sin),
      3,
    );
    expect(im[k]).toBeCloseTo(
      sum((n, cos, sin) => inRe[n] * sin + inIm[n] * cos),
      3,
    );
  }

  fft.transform(im, re);
  inRe.forEach((value, n) => expect(re[n] / size).toBeCloseTo(value, 5));
});

test.each(Object.keys(KERNEL_FILES))('%s is what its generator writes', (file) => {
  expect(readFileSync(file, 'utf8')).toBe(KERNEL_FILES[file]);
});
