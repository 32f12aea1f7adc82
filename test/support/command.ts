import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { bareEnv } from './bare-env';

/** Starts the command that users run, as `program` with `args`, on a free port unless `env` names one. */
export async function startCommand(program: string, args: string[], { env, cwd }: { env?: object; cwd?: string } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: bareEnv({ PORT: '0', ...env }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
  const url = /https?:\S+/.exec(String(line))?.[0];
  if (!url) throw new Error(`The server did not start: ${line}`);
  return {
    url,
    pid: child.pid,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
