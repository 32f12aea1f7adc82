// Installs the npm packages unless they already match the lock file. Plain JavaScript, because it runs before them.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED_LOCK = 'node_modules/.package-lock.json';

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;

function matchesLock() {
  const installed = packagesIn(INSTALLED_LOCK);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

function npm(command) {
  console.error('Installing npm packages…');
  // Standard input and output belong to the command that follows.
  const { status } = spawnSync(`npm ${command} --include=dev --global=false --no-audit --no-fund --loglevel=error`, {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (!existsSync(INSTALLED_LOCK)) npm('ci');
else if (!matchesLock()) npm('install --no-save');
