import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';

export const PLATFORMS = ['ios', 'android'] as const;
export type Os = (typeof PLATFORMS)[number];

export const root = resolve(import.meta.dirname, '../../..');
const OUTPUT = join(root, '.cache/phone');

export async function runExpo(cwd: string, ...args: string[]) {
  const env = { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd, env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(join(root, 'node_modules/.bin/expo'), args, options)).stdout;
}

/** Vitest's global set-up: the release bundles, as text. `SAME_BUNDLES=1` keeps the last ones while tests are written. */
export async function setup() {
  if (process.env.SAME_BUNDLES) return;
  const platforms = PLATFORMS.flatMap((os) => ['-p', os]);
  await runExpo(root, 'export', ...platforms, '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT);
}

export const bundlePath = (os: Os) => globSync(`_expo/static/js/${os}/*.js`, { cwd: OUTPUT, absolute: true })[0];

export const bundleText = (os: Os) => readFileSync(bundlePath(os), 'utf8');
