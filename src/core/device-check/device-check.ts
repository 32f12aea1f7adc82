import { AppError, toAppError } from '../errors';
import type { LongWork } from '../pace';
import type { Parts } from '../parts';
import type { CheckBench } from '../ports/check-bench';
import { contracts, type Contract } from '../ports/contracts';
import { ensure } from '../ports/contracts/contract';
import { measureCaptureLoad } from './capture-speed';

const AREAS = ['microphone', 'speaker', 'decoder', 'files', 'database', 'secrets', 'ciphers', 'speed'] as const;
export type CheckArea = (typeof AREAS)[number];

export interface AreaResult {
  area: CheckArea;
  checks: { name: string; error: AppError | null }[];
  /** Of `speed`: from 0 to 1. */
  load?: number;
}

/** The screen needs the rest. */
const HIGHEST_LOAD = 0.5;

export const areasOf = (bench: CheckBench): CheckArea[] =>
  AREAS.filter((area) => area !== 'ciphers' || bench.loadCipherContract);

export const firstErrorOf = ({ checks }: AreaResult): AppError | null =>
  checks.find(({ error }) => error)?.error ?? null;

/** Runs the ports' contracts on this device, on scratch data only. Rejects with `busy` once a take is open. */
export async function checkDevice(
  { platform, recorder, player, monitor }: Parts,
  bench: CheckBench,
  onResult: (result: AreaResult) => void,
  { signal, onProgress }: LongWork = {},
): Promise<void> {
  const ports = { ...platform, database: bench.database };
  let load: number | undefined;
  const ciphers = await bench
    .loadCipherContract?.()
    .catch((error: unknown) => ({ loads: () => Promise.reject(error) }));
  const speed: Contract = {
    async 'keeps up with the microphone'({ clock }) {
      load = await measureCaptureLoad(clock);
      ensure(load <= HIGHEST_LOAD, `Recording takes ${Math.round(load * 100)}% of the app's time`);
    },
  };
  const byArea: Record<CheckArea, Contract> = { ...contracts, ciphers: ciphers ?? {}, speed };

  player.stop();
  await monitor.stop();
  const areas = areasOf(bench);
  for (const [index, area] of areas.entries()) {
    const checks: AreaResult['checks'] = [];
    for (const [name, check] of Object.entries(byArea[area])) {
      if (signal?.aborted) throw new AppError('cancelled');
      if (recorder.live()) throw new AppError('busy', 'A take is open');
      checks.push({ name, error: await check(ports).then(() => null, toAppError) });
    }
    onResult({ area, checks, load });
    onProgress?.((index + 1) / areas.length);
  }
}

/** For a bug report, and so in English. It holds nothing of the user's. */
export function reportOf(heading: readonly string[], results: readonly AreaResult[]): string {
  const sections = results.map(({ area, checks, load }) => [
    load === undefined ? area : `${area}: ${(load * 100).toFixed(1)}% of the app's time`,
    ...checks.map(({ name, error }) => (error ? `  FAILED  ${name}: ${error.message}` : `  ok      ${name}`)),
  ]);
  return `${[heading, ...sections].map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
