import { Presets } from './delivery/presets/presets';
import { Deliveries } from './delivery/queue/deliveries';
import { Editors } from './editing/editors';
import { Exporter } from './export/exporter';
import { Dictations } from './library/dictations';
import { Library } from './library/library';
import { Settings } from './library/settings';
import { Tags } from './library/tags';
import { Parts } from './parts';
import type { Platform } from './ports/platform';
import { openStore } from './repair/open-store';
import { rebuildLibrary } from './repair/rebuild';
import { sweepTakes } from './takes/sweep';
import { Transfers } from './transfers';

export interface EngineOptions {
  /** Names and tags the dictations that are rebuilt from their audio, in the device's language. */
  recoveredWord?: string;
}

/** The whole product without a screen. */
export class Engine extends Parts {
  readonly editors: Editors = new Editors(this);
  readonly dictations: Dictations = new Dictations(this, this.editors, () => this.deliveries);
  readonly tags = new Tags(this.library, () => this.platform.newId());
  readonly exporter: Exporter = new Exporter(this, this.dictations);
  readonly presets: Presets = new Presets(this);
  readonly deliveries: Deliveries = new Deliveries(this, this.presets, this.exporter);
  readonly transfers: Transfers = new Transfers(this, this.dictations, this.presets);

  async close(): Promise<void> {
    await this.turn(async () => {
      this.player.stop();
      await Promise.all([this.recorder.stop(), this.monitor.stop()]);
    });
    await this.deliveries.close();
    await this.backgroundDone();
    await this.store.close();
  }
}

/** Opening is recovery: whatever a crash left unfinished is finished here. */
export async function openEngine(platform: Platform, { recoveredWord = 'Recovered' }: EngineOptions = {}) {
  const { loaded: engine, repaired } = await openStore(platform, async (store) => {
    const loaded = new Engine(platform, store, await Library.load(store), await Settings.load(store));
    await loaded.presets.load();
    await loaded.deliveries.load();
    return loaded;
  });
  // On a full disk these fail, and the user must still get in to make room.
  await rebuildLibrary(engine, recoveredWord, repaired).catch(engine.notices.failed);
  await engine.recovery.retry().catch(engine.notices.failed);
  await tidyUp(engine).catch(engine.notices.failed);
  await engine.deliveries.start();
  return engine;
}

/** Only after a complete, good load. */
async function tidyUp({ store, platform, dictations, exporter, presets }: Engine): Promise<void> {
  const abandoned = `state <> 'saved' AND state = 'open' AND intent IS NULL`;
  if ((await store.read(`SELECT 1 FROM takes WHERE ${abandoned}`)).length > 0) {
    await store.commit([[`UPDATE takes SET state = 'unused' WHERE ${abandoned}`]]);
  }
  await exporter.clear();
  await dictations.deleteExpired();
  await sweepTakes(store, platform.files);
  await presets.tidyUp();
}
