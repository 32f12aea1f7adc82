// Writes the modules in src/generated. metro.config.js runs this, so that every kind of build has them.
import { renameSync, writeFileSync } from 'node:fs';
import { whenChanged } from '../build/when-changed';

async function generate(name: string, inputs: string[], exportsOf: () => Promise<object>): Promise<void> {
  const path = `src/generated/${name}.js`;
  const step = { inputs: ['tools/generate/*', 'package-lock.json', ...inputs], outputs: [path] };
  await whenChanged({ ...step, stamp: `.cache/${name}.inputs` }, async () => {
    const exports = Object.entries(await exportsOf());
    // Builds run side by side, and none may read a half-written module.
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, exports.map(([key, value]) => `export const ${key} = ${JSON.stringify(value)};\n`).join(''));
    renameSync(draft, path);
  });
}

void generate('licences', [], async () => (await import('./licences')).collectLicences());

void generate('manual-pdf', ['src/i18n/manual/**', 'src/ui/tokens.ts'], async () => {
  const { setManual } = await import('./manual-pdf');
  const [en, de] = await Promise.all([setManual('en'), setManual('de')]);
  return { pdfs: { en: en.toString('base64'), de: de.toString('base64') } };
});
