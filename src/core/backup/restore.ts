import type { Presets } from '../delivery/presets/presets';
import { paceOf, type LongWork } from '../pace';
import type { Parts } from '../parts';
import type { FileReader } from '../ports/files';
import { Archive } from './archive';
import { IncomingDictations } from './incoming-dictations';
import { IncomingTakes } from './incoming-takes';
import { settingsToAdd } from './preferences';
import { byteCounter, ensureRoom } from './progress';

export interface Restored {
  /** Dictations that were not here. */
  added: number;
  /** Dictations that are here in another state, and now stand beside it. */
  copies: number;
  /** Dictations that were here already. */
  present: number;
  /** Presets that came in, and lack their password, key or sign-in. */
  presetsToSignIn: number;
  /** Takes that were missing or damaged here, and are back. */
  mendedTakes: number;
  /** Takes that the backup itself lacks in part. They show as gaps. */
  incompleteTakes: number;
}

/** Adds what a backup has and the library lacks: checks all its rows, copies the audio, and commits once. */
export async function restore(
  parts: Parts,
  presets: Presets,
  file: FileReader,
  work: LongWork = {},
): Promise<Restored> {
  const { platform, store, library, settings, storage } = parts;
  const pace = paceOf(platform.clock, work);
  const archive = await Archive.open(file, pace);
  const manifest = await archive.manifest();
  const takes = new IncomingTakes(parts, archive);
  const dictations = new IncomingDictations(parts, takes);
  for (let index = 0; index < manifest.volumes; index++) {
    await dictations.enter(await archive.volume(index));
    await pace(0);
  }
  await ensureRoom(platform.files, takes.newBytes);

  const knownPresets = new Set(presets.all.map(({ id }) => id));
  try {
    await takes.copy(byteCounter(takes.newBytes + takes.presentBytes, pace));
    const unset = await settingsToAdd(store, manifest.settings);
    await pace(1);
    await presets.restore(manifest.presets, (ofPresets) =>
      library.change(
        () => {
          const change = dictations.change(manifest.tags);
          return { ...change, statements: [takes.save(), ...change.statements, ...unset.statements, ...ofPresets] };
        },
        () => pace(1),
      ),
    );
    settings.state.setState(unset.values);
  } catch (error) {
    // What cannot be removed now goes at the next launch.
    await takes.discard().catch(() => {});
    throw error;
  }
  await storage.checkRoom();
  const loggedOut = presets.all.filter((preset) => !knownPresets.has(preset.id) && presets.needsLogin(preset));
  return {
    ...dictations.counts,
    presetsToSignIn: loggedOut.length,
    mendedTakes: takes.mended,
    incompleteTakes: takes.incomplete,
  };
}
