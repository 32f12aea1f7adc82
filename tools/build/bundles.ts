import { build } from 'esbuild';
import { copyFile } from 'node:fs/promises';

/** Metro cannot bundle an audio worklet or a module worker, so these go into the public folder ready made. */
export async function bundleWorkers(): Promise<void> {
  const outdir = 'public/workers';
  await build({
    entryPoints: ['files', 'database', 'capture'].map((name) => `src/platform/web/workers/${name}.ts`),
    outdir,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
  });
  await copyFile(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'), `${outdir}/sqlite3.wasm`);
}

/** The command with all its libraries in one file, so that the installed package needs no others. */
export async function bundleCommand(outfile = 'dist/command.mjs'): Promise<void> {
  await build({
    entryPoints: ['server/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Optional native add-ons of ssh2, which works without them.
    external: ['*.node', 'cpu-features'],
    define: { __dirname: 'import.meta.dirname' },
    banner: {
      js: [
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
  });
}
