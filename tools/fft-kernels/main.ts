import { writeFileSync } from 'node:fs';
import { KERNELS_FILE, kernelsSource } from './source';

writeFileSync(KERNELS_FILE, kernelsSource());
