// npm runs `prepare` after a plain install in a checkout, and before it packs or links one, or a git URL's clone.
// A plain install needs no build.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

const { INIT_CWD = '.', npm_command, npm_config_cache = '.', npm_package_name = '' } = process.env;
const isInside = (folder, path) => !relative(realpathSync(folder), realpathSync(path)).startsWith('..');

const installedElsewhere = !isInside('.', INIT_CWD);
const clonedByNpm = installedElsewhere && isInside(npm_config_cache, '.');
const packing = clonedByNpm || ['pack', 'publish'].includes(npm_command);

/**
 * The build holds all that the command needs, so the package asks for no others; `postpack` undoes this. For a git
 * URL npm plans from the committed manifest, where `bundleDependencies` keeps it from fetching the phone's libraries.
 */
function dropDependencies() {
  const whole = readFileSync('package.json', 'utf8');
  mkdirSync('.cache', { recursive: true });
  writeFileSync('.cache/whole-package.json', whole);
  const manifest = { ...JSON.parse(whole), dependencies: undefined, bundleDependencies: undefined };
  writeFileSync('package.json', JSON.stringify(manifest, null, 2));
}

/** With `--global`, npm links its temporary clone into place, unpacks through that link and deletes the clone. */
function unlinkClone() {
  const place = join(String(execSync('npm root --global')).trim(), npm_package_name);
  if (!existsSync(place) || realpathSync(place) !== realpathSync('.')) return;
  unlinkSync(place);
  mkdirSync(place);
}

// What `npm pack` prints is read by scripts.
if (packing || installedElsewhere) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
if (packing) dropDependencies();
if (clonedByNpm) unlinkClone();
