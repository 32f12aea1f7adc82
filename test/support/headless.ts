import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The headless command as one process, so that a signal reaches the engine itself. */
export function startHeadless(folder) {
  const cwd = path.resolve(__dirname, '../..');
  const child = spawn(process.execPath, ['tools/headless/run.mjs', folder], { cwd });
  const exited = once(child, 'close');
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const next = async () => JSON.parse((await lines.next()).value);
  return {
    next,
    /** Gives the next line that is printed. */
    send(step) {
      child.stdin.write(`${typeof step === 'string' ? step : JSON.stringify(step)}\n`);
      return next();
    },
    async end() {
      child.stdin.end();
      return (await exited)[0];
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
