import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { toAppError } from '@/core/errors';
import { nodePlatform } from '@/platform/node/platform';
import { bundle } from './bundle';
import { OUTCOME_MARK } from './guest';
import { type Answer, type Call, CALL_MARK, type Handle, IDLE_MARK } from './remote';
import { HERMES, readOutcome } from './run';
import { pack, unpack } from './wire';

/** The objects that the VM may call. */
class Handles {
  private readonly objects: Record<string, (...args: unknown[]) => unknown>[] = [];

  describe(value: unknown): unknown {
    if (!value || typeof value !== 'object' || Array.isArray(value) || ArrayBuffer.isView(value)) return value;
    const methods = Object.entries(value).flatMap(([name, member]) => (typeof member === 'function' ? [name] : []));
    if (methods.length === 0) return value;
    return { handle: this.objects.push(value as never) - 1, methods, fields: value } satisfies Handle;
  }

  async answer({ id, handle, method, args }: Call): Promise<Answer> {
    const start = performance.now();
    try {
      const result = this.describe(await this.objects[handle]![method]!(...args));
      return { id, result, nativeMs: performance.now() - start };
    } catch (error) {
      const { code, message } = toAppError(error);
      return { id, code, message, nativeMs: performance.now() - start };
    }
  }
}

/**
 * Like `runOnHermes`, but the entry also gets real files, SQLite and a decoder in `folder`: see `guestPlatform`.
 * Only the VM's interactive mode reads input, and that mode does not optimise, so times are upper bounds.
 */
export async function runWithPorts<Result>(entry: string, folder: string, input?: unknown): Promise<Result> {
  const handles = new Handles();
  const { files, database, decoder } = nodePlatform(folder);
  const ports = [files, database, decoder].map((port) => handles.describe(port));
  const script = `var packedInput = ${JSON.stringify(pack({ ports, input }))}; ${await bundle(entry, {})}`;

  const vm = spawn(HERMES, ['-w', '-prompt='], { stdio: ['pipe', 'pipe', 'inherit'] });
  const send = (code: string) => vm.stdin.write(`void ${code}\nidle()\n`);
  const calls: Call[] = [];
  try {
    send(`(0, eval)(${JSON.stringify(script)})`);
    for await (const line of createInterface(vm.stdout)) {
      if (line.startsWith(OUTCOME_MARK)) return readOutcome<Result>(line);
      if (line.startsWith(CALL_MARK)) calls.push(unpack(line.slice(CALL_MARK.length)));
      else if (line === IDLE_MARK) {
        const call = calls.shift();
        if (!call) break;
        send(`answer(${JSON.stringify(pack(await handles.answer(call)))})`);
      } else if (line.startsWith('Uncaught')) throw new Error(`On Hermes: ${line}`);
      else if (line !== 'undefined') console.log(line);
    }
    return readOutcome<Result>('');
  } finally {
    vm.stdin.destroy();
    vm.kill();
  }
}
