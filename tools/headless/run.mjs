// Starts the command from a bundle. Module by module, tsx takes longer to start and makes the encoder's loops slower.
import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, stop } from 'esbuild';

const bundle = join(import.meta.dirname, '../../.cache/headless.cjs');
// Several may start at once, and none must load a half-written file.
const outfile = `${bundle}.${process.pid}`;
await build({
  entryPoints: [join(import.meta.dirname, 'main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  packages: 'external',
});
await stop();
renameSync(outfile, bundle);
await import(pathToFileURL(bundle).href);
