import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { runExpo } from './expo';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.inputs';
const INPUTS = [
  '{src,public,assets,tools/build}/**',
  '*.config.{js,ts}',
  'package-lock.json',
  'tsconfig.json',
  '.env*',
];

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const path of globSync(INPUTS, { ignore: ['**/*.test.*'] }).sort()) hash.update(path).update(readFileSync(path));
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // The default skips node_modules, which is where Expo puts the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    navigateFallback: '/index.html',
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: `${OUTPUT}/service-worker.js`,
  });
  if (warnings.length > 0) throw new Error(`The app would not be whole offline: ${warnings.join(' ')}`);
}

/** Does nothing if the last build had the same inputs. */
export async function buildWebApp(): Promise<void> {
  const inputs = hashInputs();
  if (existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === inputs) return;
  rmSync(STAMP, { force: true });
  runExpo('export', '--platform', 'web', '--output-dir', OUTPUT);
  await writeServiceWorker();
  writeFileSync(STAMP, inputs);
}
