import { createInterface } from 'node:readline';
import { program } from 'commander';
import { z } from 'zod';
import { checked } from '@/core/checked';
import { openEngine } from '@/core/engine';
import { AppError, messageOf } from '@/core/errors';
import { nodePlatform } from '@/platform/node/platform';
import { deliverySteps } from './delivery-steps';
import { editingSteps } from './editing-steps';
import { librarySteps } from './library-steps';
import { Session, type Step } from './session';
import { transferSteps } from './transfer-steps';

const steps: Record<string, Step> = { ...librarySteps, ...editingSteps, ...deliverySteps, ...transferSteps };
const lineSchema = z.looseObject({ do: z.enum(Object.keys(steps)) });

const print = (line: object): void => console.log(JSON.stringify(line));

function failure(error: unknown): object {
  return { ok: false, error: (error as { code?: string }).code ?? 'unexpected', message: messageOf(error) };
}

async function answer(session: Session, line: string): Promise<object> {
  try {
    const { do: name, ...fields } = checked(lineSchema, parseLine(line));
    return { ok: true, ...(await steps[name]!(session, fields)) };
  } catch (error) {
    return failure(error);
  }
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line.trim());
  } catch {
    // The parser's own message quotes the line, which may hold a password.
    throw new AppError('invalid-input', 'The line is not JSON');
  }
}

async function run(folder: string): Promise<void> {
  const platform = nodePlatform(folder);
  const engine = await openEngine(platform);
  const session = new Session(engine, platform, print);
  for (const notice of engine.notices.state.getState().notices) {
    console.error(notice.kind + ('error' in notice ? `: ${notice.error.message}` : ''));
  }
  for await (const line of createInterface({ input: process.stdin })) {
    if (!line.trim()) continue;
    const start = performance.now();
    const result = await answer(session, line);
    const elapsedMs = Math.round((performance.now() - start) * 100) / 100;
    print({ ...result, elapsedMs, ...session.summary() });
  }
  await engine.close();
}

program
  .name('npm run -s headless --')
  .description('Runs the engine without a screen, one JSON step a line from standard input. See docs/headless.md.')
  .argument('<data-dir>', 'the folder that stands in for the device')
  .action(run)
  .parseAsync()
  .catch((error: unknown) => {
    print(failure(error));
    process.exitCode = 1;
  });
