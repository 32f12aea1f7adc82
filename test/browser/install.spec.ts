import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { startCommand } from '../support/command';
import { expect, test } from './support/fixtures';
import { newDictation, record, rows } from './support/screens';

const NAME = 'voice-dictation-recorder';
const NOT_COPIED = ['node_modules', '.git', '.cache', '.expo', 'test-results', 'ios', 'android'];

let folder: string;
test.beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'install-'))));
test.afterEach(() => rmSync(folder, { recursive: true }));

const run = async (program, args, cwd = folder) =>
  (await promisify(execFile)(program, args, { cwd, maxBuffer: Infinity })).stdout.trim();

/** Packing edits package.json for a moment, so it is done in a copy, which reuses the build. */
async function packedCopy() {
  const copy = join(folder, 'checkout');
  cpSync('.', copy, { recursive: true, filter: (path) => !NOT_COPIED.includes(path) });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  const tarball = await run('npm', ['pack', '--silent', '--pack-destination', folder], copy);
  expect(readFileSync(join(copy, 'package.json'), 'utf8')).toBe(readFileSync('package.json', 'utf8'));
  rmSync(copy, { recursive: true });
  return join(folder, tarball);
}

async function expectInstalls(source: string, page) {
  await run('npm', ['install', '--global', '--prefix', folder, '--no-audit', source]);
  expect(existsSync(join(folder, 'lib/node_modules', NAME, 'node_modules/react-native'))).toBe(false);
  const command = join(folder, 'bin', NAME);
  expect(await run(command, ['--help'])).toMatch(/PORT[^]*--no-open[^]*bucket/);

  const [server, backend, token] = await Promise.all([
    startCommand(command, ['--no-open'], { cwd: folder }),
    startCommand(command, ['bucket'], { cwd: folder }),
    run(command, ['bucket', 'token', 'office']),
  ]);
  try {
    await page.goto(server.url);
    await newDictation(page);
    await record(page, 1);
    await page.goto(server.url);
    await expect(rows(page)).toHaveText([/0:0[12]/]);

    const request = { method: 'PUT', headers: { Authorization: `Bearer ${token}` }, body: 'Dear Sir' };
    await fetch(`${backend.url}/buckets/office/objects/Letter.txt`, request);
    expect(readFileSync(join(folder, 'bucket-data/buckets/office/Letter.txt'), 'utf8')).toBe('Dear Sir');
  } finally {
    await Promise.all([server.stop(), backend.stop()]);
  }
}

test('installed from the tarball, the command serves an app that records, and runs the backend', async ({ page }) => {
  await expectInstalls(await packedCopy(), page);
});

test('so it does when the last commit is installed from its git URL', async ({ page }) => {
  test.skip(!process.env.THOROUGH, 'It installs and builds everything again. THOROUGH=1 runs it.');
  test.setTimeout(900_000);
  await expectInstalls(`git+${pathToFileURL('.')}`, page);
});
