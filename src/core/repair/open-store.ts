import { AppError, hasCode } from '../errors';
import type { Platform } from '../ports/platform';
import { Store } from '../store/store';
import { RepairFolder } from './repair-folder';
import { rescueRows } from './rescue';

/** Opens the store and loads from it. A damaged database is set aside, and what it still gives goes into a new one. */
export async function openStore<Loaded>(platform: Platform, load: (store: Store) => Promise<Loaded>) {
  const repair = new RepairFolder(platform.files);

  async function open() {
    const store = await Store.open(platform.database);
    try {
      const { isDamageNoted, hasRescuedRows } = await repair.contents();
      if (isDamageNoted) throw new AppError('database-damaged');
      if (hasRescuedRows) {
        await store.commit(await repair.keptRows());
        // Before anything can change, since the next launch would put these rows back.
        await repair.clear();
      }
      const loaded = await load(store);
      // Damage that shows only in use is repaired at the next launch.
      store.onDamage = () => repair.noteDamage().catch(() => {});
      return { loaded, repaired: hasRescuedRows };
    } catch (error) {
      await store.close().catch(() => {});
      throw error;
    }
  }

  try {
    return await open();
  } catch (error) {
    if (!hasCode(error, 'database-damaged')) throw error;
  }
  if (!(await repair.contents()).hasRescuedRows) await repair.keepRows(await rescueRows(platform));
  await platform.database.setAside();
  await repair.dropNote();
  return open();
}
