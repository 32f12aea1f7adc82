import concurrently from 'concurrently';
import { availableParallelism } from 'node:os';

/** Scripts in a stage run side by side. Browser tests record in real time, so only light work runs beside them. */
const STAGES = [['build', 'typecheck', 'test:phone'], ['test:node'], ['test:browser', 'lint']];

async function runStage(scripts: string[]): Promise<string[]> {
  const commands = scripts.map((name) => ({ name, command: `npm run -s ${name}` }));
  const { result } = concurrently(commands, { maxProcesses: availableParallelism(), group: true, timings: true });
  const ends = await result.catch((ends: Awaited<typeof result>) => ends);
  return ends.filter(({ exitCode }) => exitCode !== 0).map(({ command }) => command.name);
}

async function main(): Promise<void> {
  const failed: string[] = [];
  for (const stage of STAGES) failed.push(...(await runStage(stage)));
  console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nAll checks passed.');
  process.exitCode = failed.length > 0 ? 1 : 0;
}

void main();
