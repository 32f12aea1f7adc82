import type { FileInfo } from '../audio/file-info';
import { factsOf, type Facts } from '../delivery/pattern';
import { loadMarks, placeMarks, type PlacedMark } from '../editing/marks';
import { AppError } from '../errors';
import { writeWhole } from '../file-access';
import type { Dictations } from '../library/dictations';
import { paceOf, type LongWork } from '../pace';
import type { Parts } from '../parts';
import type { NamedFile } from '../ports/shell';
import { TakeReader, type OnDamage } from '../takes/take-reader';
import { safeFileName } from './file-name';
import { FORMATS, type ExportFormat } from './formats';

export interface RenderRequest extends LongWork {
  dictationId: string;
  version: number;
  format: ExportFormat;
  /** For the file's tags. */
  facts: Facts;
  /** In the app's folder. */
  path: string;
}

/** For files on their way to the system's sheets. Another app may read one late, so it is emptied only at launch. */
export const EXPORTS_FOLDER = 'exports';

export class Exporter {
  constructor(
    private readonly parts: Parts,
    private readonly dictations: Dictations,
  ) {}

  /** Closes an open take and gives the version that would go out now. Rejects if it has no audio. */
  async versionToSend(dictationId: string): Promise<number> {
    await this.dictations.closeTakes([dictationId]);
    const { version, frames } = this.parts.library.get(dictationId);
    if (version === null || frames === 0) throw new AppError('empty-dictation', 'The dictation has no audio');
    return version;
  }

  /** The current version as a file for `shell.share` or `shell.save`. */
  async toFile(dictationId: string, format: ExportFormat, work: LongWork = {}): Promise<NamedFile> {
    const version = await this.versionToSend(dictationId);
    const path = `${EXPORTS_FOLDER}/${dictationId}.${format}`;
    const facts = factsOf(this.parts.library.get(dictationId), this.parts.library);
    await this.render({ ...work, dictationId, version, format, facts, path });
    const name = safeFileName(facts.name, format);
    return { path, name, mimeType: FORMATS[format].mimeType };
  }

  /** Writes the whole file or none. Audio with a gap is refused, so that nothing goes out as whole that is not. */
  async render({ dictationId, version, format, facts, path, ...work }: RenderRequest): Promise<void> {
    const { platform, histories, store, damage } = this.parts;
    const history = await histories.read(dictationId);
    const sound = history.soundOf(history.version(version));
    const info = fileInfoOf(facts, placeMarks(await loadMarks(store, dictationId), sound));
    const refuse: OnDamage = (take, frames) => {
      damage.note(take, frames);
      this.parts.inBackground(damage.inspect(sound.takes.values(), 'thorough'));
      throw new AppError('audio-damaged', 'Part of the audio is missing or damaged');
    };
    const pace = paceOf(platform.clock, work);
    await writeWhole(platform.files, path, (output) =>
      TakeReader.use(platform.files, refuse, (reader) =>
        FORMATS[format].write({ sound, info, reader, decoder: platform.decoder, output, pace }),
      ),
    );
    work.onProgress?.(1);
  }

  /** Opens the share sheet with a file that is no dictation, such as the manual. */
  async shareBytes(bytes: Uint8Array, name: string, mimeType: string): Promise<void> {
    const { files, shell, newId } = this.parts.platform;
    const path = `${EXPORTS_FOLDER}/${newId()}`;
    await writeWhole(files, path, (writer) => writer.append(bytes));
    await shell.share({ path, name, mimeType });
  }

  clear(): Promise<void> {
    return this.parts.platform.files.remove(EXPORTS_FOLDER);
  }
}

function fileInfoOf({ name, createdAt, details, tags }: Facts, marks: PlacedMark[]): FileInfo {
  const chapters = new Map<number, string>();
  marks.forEach(({ at, note }, index) =>
    chapters.set(at, [chapters.get(at), note || index + 1].filter(Boolean).join('; ')),
  );
  return {
    title: name,
    author: details.author,
    genre: details.workType,
    collection: details.reference,
    comment: [details.priority === 'urgent' && '[urgent]', details.note].filter(Boolean).join(' '),
    keywords: tags.join('; '),
    createdAt,
    chapters: [...chapters].map(([frame, title]) => ({ frame, title })),
  };
}
