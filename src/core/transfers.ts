import { backUp, type Backup } from './backup/back-up';
import { restore, type Restored } from './backup/restore';
import type { Presets } from './delivery/presets/presets';
import { AppError } from './errors';
import { importAudio } from './import/import-audio';
import type { Dictation } from './library/dictation';
import type { Dictations } from './library/dictations';
import type { LongWork } from './pace';
import type { Parts } from './parts';
import type { PickedFile } from './ports/shell';

/** Moves audio and whole libraries in and out, one job at a time. A file that it is given is closed afterwards. */
export class Transfers {
  private running = false;

  constructor(
    private readonly parts: Parts,
    private readonly dictations: Dictations,
    private readonly presets: Presets,
  ) {}

  importAudio(file: PickedFile, work?: LongWork): Promise<Dictation> {
    return this.alone(() => importAudio(this.parts, file, work)).finally(() => closeQuietly(file));
  }

  restore(file: PickedFile, work?: LongWork): Promise<Restored> {
    return this.alone(() => restore(this.parts, this.presets, file, work)).finally(() => closeQuietly(file));
  }

  /** Saves an open take, and hands the backup to `shell.save`. Null if the user chooses no place for it. */
  backUp(word: string, work?: LongWork): Promise<Backup | null> {
    const { platform, recorder, notices } = this.parts;
    return this.alone(async () => {
      await this.dictations.closeTakes([recorder.live()?.dictationId ?? []].flat());
      const backup = await backUp(this.parts, this.presets, word, work);
      try {
        return (await platform.shell.save(backup)) ? backup : null;
      } finally {
        // It is as large as the library, so it does not wait for the next launch.
        await platform.files.remove(backup.path).catch(notices.failed);
      }
    });
  }

  private async alone<Result>(job: () => Promise<Result>): Promise<Result> {
    if (this.running) throw new AppError('busy', 'An import, a backup or a restore is running');
    this.parts.awake.hold('transferring', (this.running = true));
    try {
      return await job();
    } finally {
      this.parts.awake.hold('transferring', (this.running = false));
    }
  }
}

/** The file was only read, so the job's own outcome stands. */
const closeQuietly = (file: PickedFile): Promise<void> => file.close().catch(() => {});
