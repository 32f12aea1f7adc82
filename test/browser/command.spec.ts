import { spawnSync } from 'node:child_process';
import { expect, test } from './support/fixtures';

const run = (args: string[], PORT = '0') =>
  spawnSync(process.execPath, ['dist/command.mjs', '--no-open', ...args], {
    // Beside Playwright's FORCE_COLOR, NO_COLOR would make Node warn first.
    env: { ...process.env, PORT, NO_COLOR: undefined },
    encoding: 'utf8',
    timeout: 30_000,
  });

test('the command explains itself, a bad port, a taken port and a mistyped subcommand', ({ server }) => {
  expect(run(['--help'])).toMatchObject({ status: 0, stdout: expect.stringMatching(/PORT[^]*--no-open/) });
  expect(run([], 'eighty')).toMatchObject({ status: 1, stderr: expect.stringMatching(/PORT.*up to 65535/) });
  expect(run([], new URL(server.url).port)).toMatchObject({ status: 1, stderr: expect.stringMatching(/is taken/) });
  expect(run(['buckit'])).toMatchObject({ status: 1, stderr: expect.stringMatching(/^error/) });
});
