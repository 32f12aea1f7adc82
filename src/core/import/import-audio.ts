import { Framer } from '../audio/dsp/framer';
import { limit } from '../audio/dsp/levels';
import { MAX_RATE, MIN_RATE, Resampler } from '../audio/dsp/resampler';
import { FRAMES_PER_SECOND } from '../audio/grid';
import { updateTakeUses } from '../editing/history';
import { versionTable } from '../editing/version';
import { AppError } from '../errors';
import { blankDictation, type Dictation } from '../library/dictation';
import { fittedName } from '../library/names';
import type { Quality } from '../library/settings';
import { paceOf, type LongWork, type Pace } from '../pace';
import type { Parts } from '../parts';
import type { PickedFile } from '../ports/shell';
import { discardTakes } from '../takes/sweep';
import { MAX_DICTATION_FRAMES, newTakeFile, openTake, saveTake, type Take, type TakeFile } from '../takes/take';
import { takeFormatOf, TakeWriter } from '../takes/take-writer';
import { openSource } from './open-source';
import { ImportRefusal, refuseAs, type ImportSource } from './source';

/** Encoded between two chances to breathe. */
const STEP_SECONDS = 0.25;
const FRAMES_BETWEEN_ROOM_CHECKS = 2048;

/**
 * Makes a dictation of a file, as one take in the quality that is set. The take is opened without an intent, so
 * the launch after a kill throws it away.
 */
export async function importAudio(parts: Parts, picked: PickedFile, work: LongWork = {}): Promise<Dictation> {
  const { platform, store, library, settings } = parts;
  const { quality, defaultDetails } = settings.values;
  const pace = paceOf(platform.clock, work);
  const dictation = blankDictation(platform.newId(), nameOf(picked), platform.clock.now());
  const file = newTakeFile(platform.newId(), dictation.id, takeFormatOf(quality), dictation.createdAt);
  // A demuxer may scan the whole file before the first sample.
  let fraction = 0;
  const read: PickedFile['read'] = (position, length) => pace(fraction).then(() => picked.read(position, length));
  try {
    const source = await openSource({ ...picked, read }, platform.decoder);
    refuseIfPastLimits(source);
    await store.commit([openTake(file, null)]);
    const take = await encode(parts, source, file, quality, (done) => pace((fraction = done)));
    await pace(1);
    await library.change(() => firstVersion({ ...dictation, details: defaultDetails }, take));
  } catch (error) {
    // What cannot be removed now goes at the next launch.
    await discardTakes(store, platform.files, [file.id]).catch(() => {});
    throw error;
  }
  return library.get(dictation.id);
}

const nameOf = ({ name }: PickedFile): string => fittedName(name.replace(/(\S)\.(?!\d+$)[a-z\d]{1,5}$/i, '$1')) || '?';

function refuseIfPastLimits({ format, sampleRate, seconds }: ImportSource): void {
  if (sampleRate < MIN_RATE || sampleRate > MAX_RATE)
    throw new ImportRefusal('unsupported', `${format} (${sampleRate} Hz)`);
  if (seconds * FRAMES_PER_SECOND > MAX_DICTATION_FRAMES + 1) throw new ImportRefusal('too-long', format);
}

async function encode(
  { platform, storage }: Parts,
  source: ImportSource,
  file: TakeFile,
  quality: Quality,
  pace: Pace,
): Promise<Take> {
  const { format, sampleRate, seconds } = source;
  const output = await platform.files.create(file.path);
  const writer = new TakeWriter(file, quality, async () => output, undefined, MAX_DICTATION_FRAMES + 1);
  const framer = new Framer((frame) => {
    if (writer.full) throw new ImportRefusal('too-long', format);
    writer.write(frame);
  });
  const resampler = new Resampler(sampleRate, (samples) => framer.push(samples));
  const step = Math.ceil(sampleRate * STEP_SECONDS);
  let roomCheckAt = 0;

  async function sink(samples: Float32Array): Promise<void> {
    for (let at = 0; at < samples.length; at += step) {
      const piece = samples.subarray(at, at + step);
      limit(piece);
      resampler.push(piece);
      await pace(Math.min(1, writer.frames / (seconds * FRAMES_PER_SECOND || 1)));
      if (writer.frames < roomCheckAt) continue;
      roomCheckAt += FRAMES_BETWEEN_ROOM_CHECKS;
      await writer.drained();
      // The last of the disk is kept for recording.
      if ((await storage.checkRoom()) === 'full') throw new AppError('storage-full', 'There is no room for the import');
    }
  }

  try {
    await source.decode(sink).catch(refuseAs('damaged', format));
    resampler.flush();
    framer.flush();
    if (writer.frames === 0) throw new ImportRefusal('no-sound', format);
  } catch (error) {
    await writer.drained().catch(() => {});
    await output.close().catch(() => {});
    throw error;
  }
  return (await writer.finish())!;
}

export function firstVersion(dictation: Dictation, take: Take) {
  const { id: dictationId, createdAt } = dictation;
  const slice = { takeId: take.id, offset: 0, frames: take.frames };
  const edit = { cause: 'import', at: 0, removed: 0, added: [slice], restoredFrom: null } as const;
  return {
    put: [{ ...dictation, version: 0, nextVersion: 1, frames: take.frames }],
    statements: [
      versionTable.put([{ ...edit, dictationId, number: 0, parent: null, createdAt }]),
      ...saveTake(take, dictationId),
      updateTakeUses(dictationId, [], [slice]),
    ],
  };
}
