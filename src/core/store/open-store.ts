import { AppError, hasCode } from '../errors';
import { writeWhole } from '../file-access';
import type { Platform } from '../ports/platform';
import { rescueRows } from './rescue';
import { Store } from './store';

/** Damage that shows only in use leaves this note, and the next launch repairs it. */
const NOTES_FOLDER = 'repair';
const DAMAGE_NOTE = `${NOTES_FOLDER}/database-damaged`;

/** Opens the store and loads from it. A damaged database is set aside, and what it still gives goes into a new one. */
export async function openStore<Loaded>(platform: Platform, load: (store: Store) => Promise<Loaded>) {
  const { database, files } = platform;
  const noteDamage = () => writeWhole(files, DAMAGE_NOTE, async () => {}).catch(() => {});

  async function open(fill: (store: Store) => Promise<void>): Promise<Loaded> {
    const store = await Store.open(database);
    try {
      await fill(store);
      const loaded = await load(store);
      store.onDamage = noteDamage;
      return loaded;
    } catch (error) {
      await store.close().catch(() => {});
      throw error;
    }
  }

  try {
    return { loaded: await open(refuseIfNoted), repaired: false };
  } catch (error) {
    if (!hasCode(error, 'database-damaged')) throw error;
  }
  const rescued = await rescueRows(database);
  await files.remove(NOTES_FOLDER);
  await database.setAside();
  // If even these rows do not fit together, the rebuild from the takes still brings back all the audio.
  return { loaded: await open((store) => store.commit(rescued).catch(() => {})), repaired: true };

  async function refuseIfNoted(): Promise<void> {
    if ((await files.list(NOTES_FOLDER)).length > 0) throw new AppError('database-damaged');
  }
}
