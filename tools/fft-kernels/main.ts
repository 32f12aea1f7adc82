import { writeFileSync } from 'node:fs';
import { KERNEL_FILES } from './source';

for (const [file, text] of Object.entries(KERNEL_FILES)) writeFileSync(file, text);
