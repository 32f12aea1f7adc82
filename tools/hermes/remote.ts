// Runs inside the VM: calls on objects that live in Node.
import { AppError, type ErrorCode } from '@/core/errors';
import { pack, unpack } from './wire';

declare function print(line: string): void;

export const CALL_MARK = '@call ';

/** An object with methods, as it travels. */
export interface Handle {
  handle: number;
  methods: string[];
  fields: object;
}

export interface Call {
  id: number;
  handle: number;
  method: string;
  args: unknown[];
}

export type Answer = { id: number; nativeMs: number } & ({ result: unknown } | { code: ErrorCode; message: string });

const waiting = new Map<number, (answer: Answer) => void>();
let calls = 0;

/** Time that a phone would not spend in JavaScript: on the way to Node and back, and in Node's adapters. */
export const away = { totalMs: 0, nativeMs: 0, since: 0 };

function call(handle: number, method: string, args: unknown[]): Promise<unknown> {
  const id = calls++;
  const start = Date.now();
  print(CALL_MARK + pack({ id, handle, method, args } satisfies Call));
  away.totalMs += Date.now() - start;
  return new Promise((resolve, reject) =>
    waiting.set(id, (answer) =>
      'code' in answer ? reject(new AppError(answer.code, answer.message)) : resolve(revive(answer.result)),
    ),
  );
}

export function revive(value: unknown): unknown {
  const { handle, methods, fields } = (value ?? {}) as Partial<Handle>;
  if (handle === undefined || !methods) return value;
  const entries = methods.map((method) => [method, (...args: unknown[]) => call(handle, method, args)]);
  return { ...fields, ...Object.fromEntries(entries) };
}

Object.assign(globalThis, {
  answer(packed: string) {
    const answer = unpack<Answer>(packed);
    away.totalMs += Date.now() - away.since;
    away.nativeMs += answer.nativeMs;
    waiting.get(answer.id)?.(answer);
    waiting.delete(answer.id);
  },
  /** Node sends this after each line, so it runs when the VM has nothing left to do. */
  idle() {
    away.since = Date.now();
    print(IDLE_MARK);
  },
});

export const IDLE_MARK = '@idle';
