import { runExpo } from './expo';
import { whenChanged } from './when-changed';

const OUTPUT = 'dist/web';
const INPUTS = [
  '{src,public,assets,tools/build,tools/generate}/**',
  '*.config.{js,ts}',
  'package-lock.json',
  'tsconfig.json',
  '.env*',
];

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

export function buildWebApp(): Promise<void> {
  const settings = Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  return whenChanged({ inputs: INPUTS, settings, outputs: [OUTPUT], stamp: 'dist/web.inputs' }, () => {
    runExpo('export', '--platform', 'web', '--output-dir', OUTPUT);
    return writeServiceWorker();
  });
}
