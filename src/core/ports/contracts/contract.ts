import { AppError, messageOf, type ErrorCode } from '../../errors';
import type { Platform } from '@/core/ports/platform';

/** `database` must be a scratch file, because the checks set it aside. Of `files` they touch only their own folder. */
export type ContractPorts = Pick<
  Platform,
  'files' | 'database' | 'secrets' | 'decoder' | 'microphone' | 'speaker' | 'clock'
>;

/** Checks by name. Each rejects with what it found, and needs no test runner, so that a phone can run it too. */
export type Contract = Record<string, (ports: ContractPorts) => Promise<void>>;

export function ensure(condition: boolean, failure: string): void {
  if (!condition) throw new Error(failure);
}

const shown = (value: unknown): string =>
  JSON.stringify(value, (_, part: unknown) => (part instanceof Uint8Array ? { bytes: Array.from(part) } : part));

export function ensureEqual(actual: unknown, expected: unknown): void {
  const [found, wanted] = [shown(actual) ?? 'undefined', shown(expected)];
  ensure(found === wanted, `Expected ${wanted.slice(0, 200)}, found ${found.slice(0, 200)}`);
}

export async function ensureRejects(work: Promise<unknown>, code: ErrorCode): Promise<void> {
  const describe = (error: unknown) => (error instanceof AppError ? error.code : messageOf(error));
  ensureEqual(await work.then(() => 'success', describe), code);
}

export const wait = ({ clock }: ContractPorts, ms: number): Promise<void> =>
  new Promise((resolve) => clock.after(ms, resolve));

const PATIENCE_MS = 15_000;

export async function waitUntil(ports: ContractPorts, what: string, happened: () => boolean): Promise<void> {
  const deadline = ports.clock.now() + PATIENCE_MS;
  while (!happened()) {
    ensure(ports.clock.now() < deadline, `Gave up waiting for ${what}`);
    await wait(ports, 10);
  }
}
