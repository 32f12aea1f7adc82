import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';

export const ROOT = path.resolve(__dirname, '../..');
const CACHE = path.join(ROOT, '.cache/hermes');
const PRESET = '@react-native/babel-preset';
const PRESET_OPTIONS = {
  dev: false,
  disableImportExportTransform: true,
  enableBabelRuntime: false,
  unstable_transformProfile: 'default',
};

async function transform(filename: string, salt: string): Promise<string> {
  const source = await readFile(filename, 'utf8');
  const cached = path.join(CACHE, createHash('sha1').update([salt, filename, source].join('\0')).digest('hex'));
  if (existsSync(cached)) return readFile(cached, 'utf8');

  const babel = await import('@babel/core');
  const presets = [[PRESET, PRESET_OPTIONS]];
  const output = await babel.transformAsync(source, {
    filename,
    presets,
    cwd: ROOT,
    babelrc: false,
    configFile: false,
  });
  const code = output?.code ?? '';
  // Tests run side by side, and none may read a half-written file.
  const draft = `${cached}.${randomUUID()}`;
  await writeFile(draft, code);
  await rename(draft, cached);
  return code;
}

const reactNativeBabel: Plugin = {
  name: PRESET,
  async setup(bundler) {
    await mkdir(CACHE, { recursive: true });
    const manifest = await readFile(path.join(ROOT, 'node_modules', PRESET, 'package.json'), 'utf8');
    const salt = manifest + JSON.stringify(PRESET_OPTIONS);
    bundler.onLoad({ filter: /\.[cm]?[jt]sx?$/ }, async (file) => ({ contents: await transform(file.path, salt) }));
  },
};

/** A script for the VM that calls the default export of `entry` with the global `packedInput`. */
export async function bundle(entry: string, alias: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `import entry from ${JSON.stringify(path.resolve(ROOT, entry))};
        import { callEntry } from './guest';
        callEntry(entry, packedInput);`,
      resolveDir: __dirname,
    },
    absWorkingDir: ROOT,
    alias,
    bundle: true,
    write: false,
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    // This VM reads `let` as `var`, which breaks the closures in esbuild's own helpers.
    supported: { arrow: false, 'const-and-let': false },
    logLevel: 'silent',
    plugins: [reactNativeBabel],
  });
  return outputFiles.map((file) => file.text).join('');
}
