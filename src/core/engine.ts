import { Editors } from './editing/editors';
import { AppError } from './errors';
import { Exporter } from './export/exporter';
import { Dictations } from './library/dictations';
import { Library } from './library/library';
import { rebuildLibrary } from './library/rebuild';
import { Settings } from './library/settings';
import { Tags } from './library/tags';
import { Parts } from './parts';
import type { Platform } from './ports/platform';
import { Store } from './store/store';
import { sweepTakes } from './takes/sweep';

export interface EngineOptions {
  /** Names the dictations that are rebuilt from their audio, in the device's language. */
  recoveredWord?: string;
}

/** The whole product without a screen. */
export class Engine extends Parts {
  readonly editors: Editors = new Editors(this);
  readonly dictations: Dictations = new Dictations(this, this.editors);
  readonly tags = new Tags(this.library, () => this.platform.newId());
  readonly exporter: Exporter = new Exporter(this, this.dictations);

  async close(): Promise<void> {
    await this.turn(async () => {
      this.player.stop();
      await Promise.all([this.recorder.stop(), this.monitor.stop()]);
    });
    await this.backgroundDone();
    await this.store.close();
  }
}

/** Opening is recovery: whatever a crash left unfinished is finished here. */
export async function openEngine(platform: Platform, { recoveredWord = 'Recovered' }: EngineOptions = {}) {
  const engine = await load(platform).catch(async (error: unknown) => {
    if (!(error instanceof AppError && error.code === 'database-damaged')) throw error;
    await platform.database.setAside();
    const fresh = await load(platform);
    fresh.notices.failed(error);
    return fresh;
  });
  // On a full disk these fail, and the user must still get in to make room.
  await rebuildLibrary(engine, recoveredWord).catch(engine.notices.failed);
  await engine.recovery.retry().catch(engine.notices.failed);
  await tidyUp(engine).catch(engine.notices.failed);
  return engine;
}

async function load(platform: Platform): Promise<Engine> {
  const store = await Store.open(platform.database);
  try {
    return new Engine(platform, store, await Library.load(store), await Settings.load(store));
  } catch (error) {
    await store.close().catch(() => {});
    throw error;
  }
}

/** Only after a complete, good load. */
async function tidyUp({ store, platform, dictations, exporter }: Engine): Promise<void> {
  const abandoned = `state <> 'saved' AND state = 'open' AND intent IS NULL`;
  if ((await store.read(`SELECT 1 FROM takes WHERE ${abandoned}`)).length > 0) {
    await store.commit([[`UPDATE takes SET state = 'unused' WHERE ${abandoned}`]]);
  }
  await exporter.clear();
  await dictations.deleteExpired();
  await sweepTakes(store, platform.files);
}
