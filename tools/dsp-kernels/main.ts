import { writeFileSync } from 'node:fs';
import { KERNEL_FILES } from './files';

for (const [file, text] of Object.entries(KERNEL_FILES)) writeFileSync(file, text);
