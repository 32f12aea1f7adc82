import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the command that users run, on a free port unless `env` names one. */
export async function startServer(command = 'dist/command.mjs', env = {}) {
  const child = spawn(process.execPath, [command, '--no-open'], {
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
  const url = /http:\S+/.exec(String(line))?.[0];
  if (!url) throw new Error(`The server did not start: ${line}`);
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
