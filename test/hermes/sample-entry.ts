import { z } from 'zod';
import * as grid from '@/core/audio/grid';

const Input = z.object({ name: z.string(), samples: z.instanceof(Float32Array), hang: z.boolean().optional() });

export default async function describeInput(input) {
  const { name, samples, hang } = Input.parse(input);
  await new Promise((resolve) => hang || setTimeout(resolve, 0));
  return { name, doubled: samples.map((sample) => sample * 2), grid: { ...grid }, engine: typeof HermesInternal };
}
