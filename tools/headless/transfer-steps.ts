import { z } from 'zod';
import type { PickedFile } from '@/core/ports/shell';
import { step, type Session } from './session';

const fromFile = z.strictObject({ file: z.string().min(1) });

async function picked({ platform }: Session, file: string): Promise<PickedFile> {
  platform.shell.choice = file;
  return (await platform.shell.pick())!;
}

export const transferSteps = {
  import: step(fromFile, async (session, { file }) =>
    session.open((await session.engine.transfers.importAudio(await picked(session, file))).id),
  ),
  backup: step(z.strictObject({ to: z.string().min(1) }), async ({ engine, platform }, { to }) => {
    platform.shell.choice = to;
    const { dictations, incompleteTakes } = (await engine.transfers.backUp('Backup'))!;
    return { dictations, incompleteTakes };
  }),
  restoreBackup: step(fromFile, async (session, { file }) =>
    session.engine.transfers.restore(await picked(session, file)),
  ),
};
