import { pack, unpack } from './wire';

declare function print(line: string): void;

export type Outcome<Result> = { result: Result } | { error: string };

export const OUTCOME_MARK = '@outcome ';

/** Runs inside the VM: calls the entry and prints how it ended. */
export async function callEntry(entry: (input: unknown) => unknown, packedInput: string): Promise<void> {
  let outcome: Outcome<unknown>;
  try {
    outcome = { result: await entry(unpack(packedInput)) };
  } catch (error) {
    outcome = { error: (error instanceof Error && error.stack) || String(error) };
  }
  print(OUTCOME_MARK + pack(outcome));
}
