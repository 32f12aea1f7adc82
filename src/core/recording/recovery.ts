import { z } from 'zod';
import { toAppError } from '../errors';
import { MODES } from '../library/settings';
import type { Parts } from '../parts';
import { parsedCell } from '../store/intact';
import { salvageTake } from '../takes/salvage';
import { discardTakes } from '../takes/sweep';
import { parseTakePath, type Intent, type TakeFile } from '../takes/take';

type OpenTake = TakeFile & { intent: string };

const placeShape = z.object({ version: z.int().nullable(), at: z.int().min(0), mode: z.enum(MODES) });

/** The file's name tells the dictation too, so a take whose intent is damaged still goes to that one's end. */
function intentOf({ path, intent }: OpenTake): Intent {
  const place = placeShape.safeParse(parsedCell(intent)).data ?? { version: null, at: Infinity, mode: 'insert' };
  return { ...place, dictationId: parseTakePath(path)!.dictationId };
}

/** Turns each take that was never closed into the version that it was meant to be. Safe to interrupt and repeat. */
export class Recovery {
  private owed = true;

  constructor(private readonly parts: Omit<Parts, 'recovery'>) {}

  owe(): void {
    this.owed = true;
  }

  /** For "Try again", once the user has made room. */
  retry(): Promise<void> {
    return this.parts.turn(() => this.retryIfOwed());
  }

  /** The caller holds the turn. A take that still cannot be saved stays on the disk, and becomes a notice. */
  async retryIfOwed(): Promise<void> {
    if (!this.owed) return;
    const { store, notices, recorder } = this.parts;
    const takes = await store.read<OpenTake>(
      `SELECT id, path, format, createdAt, intent FROM takes
        WHERE state <> 'saved' AND state = 'open' AND intent IS NOT NULL ORDER BY createdAt`,
    );
    this.owed = false;
    notices.dismissWhere(({ kind }) => kind === 'take-unsaved');
    for (const file of takes.filter(({ id }) => id !== recorder.state.getState().take?.id)) {
      const intent = intentOf(file);
      await this.recover(file, intent).catch((error: unknown) => {
        this.owe();
        notices.post({ kind: 'take-unsaved', dictationId: intent.dictationId, error: toAppError(error) });
      });
    }
  }

  private async recover(file: TakeFile, intent: Intent): Promise<void> {
    const { platform, store, library, histories, notices, player, recorder } = this.parts;
    const { dictationId } = intent;
    // A new version must not move the ground under a take that is being recorded into the same dictation.
    if (recorder.live()?.dictationId === dictationId) return this.owe();
    const take = library.find(dictationId) && (await salvageTake(platform.files, file));
    if (!take) return discardTakes(store, platform.files, [file.id]);
    player.stop();
    await (await histories.open(dictationId)).addTake(take, intent);
    notices.post({ kind: 'take-recovered', dictationId, frames: take.frames });
  }
}
