import { loadMarks, placeMarks, type PlacedMark } from '../../editing/marks';
import { AppError, nullIfNotFound } from '../../errors';
import type { Exporter } from '../../export/exporter';
import { EXPORT_FORMATS, FORMATS } from '../../export/formats';
import { viaDraft, withReader, writeText } from '../../file-access';
import type { LongWork } from '../../pace';
import type { Parts } from '../../parts';
import type { NamedFile } from '../../ports/shell';
import { sheetName } from '../target';
import { isFinished, type Job } from './job';
import type { JobList } from './job-list';
import { jobSheetText } from './job-sheet';

const OUTBOX_FOLDER = 'outbox';

const jobIdOf = (fileName: string): string => fileName.split('.')[0]!;

export const audioOf = ({ id, format, fileName }: Job): NamedFile => ({
  path: `${OUTBOX_FOLDER}/${id}.${format}`,
  name: fileName,
  mimeType: FORMATS[format].mimeType,
});

/** Has the name that the audio got, so that the two stay a pair after a collision. */
export function sheetOf({ id, jobSheet, fileName, receipt }: Job): NamedFile | null {
  if (jobSheet === 'none') return null;
  const name = sheetName(receipt?.remoteName ?? fileName);
  return { path: `${OUTBOX_FOLDER}/${id}.${jobSheet}.txt`, name, mimeType: 'text/plain' };
}

export const filesOf = (job: Job): NamedFile[] => [audioOf(job), sheetOf(job)].filter((file) => file !== null);

/** Half an upload can be finished only with the same bytes. Others are rendered again, so a long queue fills no disk. */
const keepsFiles = (job: Job): boolean => !isFinished(job) && (job.isOnlyCopy || job.checkpoints.audio !== undefined);

/** The jobs' rendered files. */
export class Outbox {
  /** By job, the end of the line of those who work on its files. */
  private readonly lines = new Map<string, Promise<unknown>>();
  private readonly readers = new Map<string, number>();

  constructor(
    private readonly parts: Parts,
    private readonly exporter: Exporter,
    private readonly jobs: JobList,
  ) {}

  /** Renders what is missing, and keeps the files until `use` ends. */
  async with<Result>(id: string, work: LongWork, use: (job: Job) => Promise<Result>): Promise<Result> {
    this.readers.set(id, (this.readers.get(id) ?? 0) + 1);
    try {
      await this.inLine(id, () => this.render(this.jobs.get(id), work));
      return await use(this.jobs.get(id));
    } finally {
      const left = this.readers.get(id)! - 1;
      if (left > 0) this.readers.set(id, left);
      else this.readers.delete(id);
    }
  }

  /** Removes every file that no job needs. */
  async sweep(): Promise<void> {
    const { files } = this.parts.platform;
    for (const { name } of await files.list(OUTBOX_FOLDER)) {
      const [id, path] = [jobIdOf(name), `${OUTBOX_FOLDER}/${name}`];
      const isNeeded = () => {
        const job = this.jobs.find(id);
        return this.readers.has(id) || (!!job && keepsFiles(job) && filesOf(job).some((file) => file.path === path));
      };
      if (!isNeeded()) await this.inLine(id, async () => isNeeded() || files.remove(path));
    }
  }

  /** Audio whose job is lost may be the only copy of a dictation that was deleted while it waited. */
  async moveStraysTo(folder: string): Promise<number> {
    const { files } = this.parts.platform;
    const strays = (await files.list(OUTBOX_FOLDER)).filter(
      ({ name }) => EXPORT_FORMATS.some((format) => name.endsWith(format)) && !this.jobs.find(jobIdOf(name)),
    );
    for (const { name } of strays) await files.move(`${OUTBOX_FOLDER}/${name}`, `${folder}/${name}`);
    return strays.length;
  }

  async marksOf({ dictationId, version }: Pick<Job, 'dictationId' | 'version'>): Promise<PlacedMark[]> {
    const marks = await loadMarks(this.parts.store, dictationId);
    if (marks.length === 0) return [];
    const history = await this.parts.histories.read(dictationId);
    return placeMarks(marks, history.soundOf(history.version(version)));
  }

  private inLine(id: string, step: () => Promise<unknown>): Promise<unknown> {
    const done = (this.lines.get(id) ?? Promise.resolve()).then(step);
    const end: Promise<unknown> = done.catch(() => {}).then(() => this.lines.get(id) === end && this.lines.delete(id));
    this.lines.set(id, end);
    return done;
  }

  private async render(job: Job, work: LongWork): Promise<void> {
    const { files } = this.parts.platform;
    const { path } = audioOf(job);
    const isMissing = !job.rendered || job.rendered.size !== (await this.sizeOf(path));
    if (isMissing) {
      if (job.isOnlyCopy) throw new AppError('not-found', 'The audio has been deleted');
      const { dictationId, version, format, facts } = job;
      await viaDraft(files, path, (draft) =>
        this.exporter.render({ ...work, dictationId, version, format, facts, path: draft }),
      );
      const rendered = { size: (await this.sizeOf(path))!, md5: await files.digest(path, 'md5') };
      const isSame = rendered.md5 === job.rendered?.md5;
      await this.jobs.update(job.id, ({ checkpoints: { audio, sheet } }) => ({
        rendered,
        checkpoints: { audio: isSame ? audio : undefined, sheet },
      }));
    }
    const sheet = sheetOf(job);
    if (sheet && job.jobSheet !== 'none' && (isMissing || !(await this.sizeOf(sheet.path)))) {
      const marks = job.isOnlyCopy ? [] : await this.marksOf(job);
      const text = jobSheetText(job.facts, marks, this.sentBeforeAs(job), job.jobSheet);
      await writeText(files, sheet.path, text);
      await this.jobs.update(
        job.id,
        ({ checkpoints }) => !!checkpoints.sheet && { checkpoints: { audio: checkpoints.audio } },
      );
    }
  }

  private sentBeforeAs({ id, dictationId, route }: Job): string[] {
    const earlier = this.jobs.stored.filter(
      (job) => job.id !== id && job.dictationId === dictationId && job.route === route,
    );
    return earlier.flatMap(({ receipt }) => receipt?.remoteName ?? []);
  }

  private sizeOf(path: string): Promise<number | null> {
    return withReader(this.parts.platform.files, path, async ({ size }) => size).catch(nullIfNotFound);
  }
}
