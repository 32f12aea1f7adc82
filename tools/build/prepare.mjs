// npm runs `prepare` after a plain install in a checkout, and before it packs a checkout or a git URL's clone.
// Only packing needs the build.
import { execSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import { relative } from 'node:path';

const { INIT_CWD = '.', npm_command } = process.env;
const packing = ['pack', 'publish'].includes(npm_command);
const installedFromGit = relative('.', INIT_CWD).startsWith('..');

// What `npm pack` prints is read by scripts.
const run = (command) => execSync(command, { stdio: ['ignore', 2, 2] });

if (packing || installedFromGit) run('npm run -s build');

if (packing) {
  // The build holds all that the command needs, so the tarball asks for no packages. `postpack` undoes this.
  mkdirSync('.cache', { recursive: true });
  copyFileSync('package.json', '.cache/whole-package.json');
  run('npm pkg delete dependencies');
}
