import { strToU8 } from 'fflate';
import type { Presets } from '../delivery/presets/presets';
import { markTable } from '../editing/marks';
import { versionTable } from '../editing/version';
import { AppError, nullIfNotFound } from '../errors';
import { EXPORTS_FOLDER } from '../export/exporter';
import { safeFileName } from '../export/file-name';
import { writeWhole } from '../file-access';
import { dictationTable } from '../library/dictation';
import { defaultName } from '../library/names';
import { paceOf, type LongWork } from '../pace';
import type { Parts } from '../parts';
import type { NamedFile } from '../ports/shell';
import type { Store } from '../store/store';
import type { TakeRow } from '../takes/take';
import { BACKUP_FORMAT, MANIFEST_NAME, volumeName, type Manifest, type Volume } from './contents';
import { portableSettings } from './preferences';
import { byteCounter, ensureRoom } from './progress';
import { packIndexes } from './take-index';
import { ZipWriter } from './zip/writer';

export interface Backup extends NamedFile {
  dictations: number;
  /** Takes that were missing, cut short or known to be damaged. They come back as the same gaps. */
  incompleteTakes: number;
}

/** Of rows and indexes. */
const VOLUME_BYTES = 500_000;
const IN_VOLUME = 'IN (SELECT value FROM json_each(?))';

/** The whole library as a zip file for `shell.save`. It leaves the whole file or none. */
export async function backUp(parts: Parts, presets: Presets, word: string, work: LongWork = {}): Promise<Backup> {
  const { platform, store, library } = parts;
  const { files, clock } = platform;
  const createdAt = clock.now();
  const path = `${EXPORTS_FOLDER}/backup.zip`;
  await files.remove(path);
  const { volumes, bytes } = await planVolumes(store);
  await ensureRoom(files, bytes);
  const count = byteCounter(bytes, paceOf(clock, work));
  const written = new Set<string>();
  let [dictations, incompleteTakes] = [0, 0];

  async function addAudio(zip: ZipWriter, take: TakeRow): Promise<void> {
    const file = await files.open(take.path).catch(nullIfNotFound);
    const size = Math.min(file?.size ?? 0, take.sizeBytes);
    try {
      await zip.add(take.path, size, (at, length, scratch) =>
        count(length).then(() => file!.read(at, length, scratch)),
      );
    } finally {
      await file?.close();
    }
    if (size === take.sizeBytes && !parts.damage.state.getState().byTake.has(take.id)) return;
    const stillUsed = await store.read(`SELECT 1 FROM takes WHERE id = ? AND state = 'saved'`, take.id);
    if (stillUsed.length === 0) throw new AppError('busy', 'Audio was deleted while the backup was being written');
    incompleteTakes++;
  }

  await writeWhole(files, path, async (output) => {
    const zip = new ZipWriter(output, createdAt);
    const addJson = (name: string, content: Volume | Manifest) => zip.addBytes(name, strToU8(JSON.stringify(content)));
    for (const [index, ids] of volumes.entries()) {
      const { takes, ...rows } = await readVolume(store, ids);
      const listed = takes.map(({ id, path, frames, sizeBytes, peaks }) => ({
        id,
        path,
        frames,
        sizeBytes,
        hasPeaks: !!peaks,
      }));
      await addJson(volumeName(index, 'json'), { ...rows, takes: listed });
      await zip.addBytes(volumeName(index, 'index'), packIndexes(takes));
      dictations += rows.dictations.length;
      for (const take of takes.filter(({ id }) => !written.has(id))) {
        written.add(take.id);
        await addAudio(zip, take);
      }
      await count(0);
    }
    await addJson(MANIFEST_NAME, {
      format: BACKUP_FORMAT,
      createdAt,
      volumes: volumes.length,
      tags: [...library.state.getState().tags],
      settings: await portableSettings(store),
      presets: presets.portable(),
    });
    await zip.finish();
  });
  const name = safeFileName(defaultName(word, createdAt), 'zip');
  return { path, name, mimeType: 'application/zip', dictations, incompleteTakes };
}

/** In the order in which they were made, so that a restore lists those of one moment the same way. */
async function planVolumes(store: Store): Promise<{ volumes: string[][]; bytes: number }> {
  const weights = await store.readJson<[id: string, bytes: number][]>(`
    SELECT json_group_array(json_array(id, 500 + 250 * nextVersion
      + 3 * (SELECT total(frames) FROM takeUses JOIN takes ON takes.id = takeId WHERE dictationId = own.id)))
    FROM (SELECT id, nextVersion FROM dictations ORDER BY rowid) AS own`);
  const volumes: string[][] = [];
  let filled = Infinity;
  for (const [id, bytes] of weights) {
    if (filled >= VOLUME_BYTES) {
      volumes.push([]);
      filled = 0;
    }
    volumes[volumes.length - 1]!.push(id);
    filled += bytes;
  }
  const [audio] = await store.read<{ bytes: number }>(
    `SELECT total(sizeBytes) AS bytes FROM takes WHERE state = 'saved'`,
  );
  return { volumes, bytes: audio!.bytes };
}

/** The reads are queued together, so no change comes between them. */
async function readVolume(store: Store, dictationIds: readonly string[]) {
  const ids = JSON.stringify(dictationIds);
  const [dictations, { versions, marks }, takes] = await Promise.all([
    store.readJson<Volume['dictations']>(dictationTable.select(`WHERE id ${IN_VOLUME} ORDER BY rowid`), ids),
    readHistories(store, dictationIds),
    store.read<TakeRow>(
      `SELECT * FROM takes WHERE id IN (SELECT takeId FROM takeUses WHERE dictationId ${IN_VOLUME})`,
      ids,
    ),
  ]);
  return { dictations, versions, marks, takes };
}

export async function readHistories(
  store: Store,
  dictationIds: readonly string[],
): Promise<Pick<Volume, 'versions' | 'marks'>> {
  const ids = JSON.stringify(dictationIds);
  const [versions, marks] = await Promise.all([
    store.readJson<Volume['versions']>(
      versionTable.select(`WHERE dictationId ${IN_VOLUME} ORDER BY dictationId, number`),
      ids,
    ),
    store.readJson<Volume['marks']>(markTable.select(`WHERE dictationId ${IN_VOLUME}`), ids),
  ]);
  return { versions, marks };
}
