// npm runs `prepare` after a plain install in a checkout, and before it packs a checkout or a git URL's clone.
// Only packing needs the build.
import { execSync } from 'node:child_process';
import { relative } from 'node:path';

const { INIT_CWD = '.', npm_command } = process.env;
const installingInCheckout = !relative('.', INIT_CWD).startsWith('..') && !['pack', 'publish'].includes(npm_command);

// What `npm pack` prints is read by scripts.
if (!installingInCheckout) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
