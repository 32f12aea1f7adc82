import { openEngine, type Engine } from '@/core/engine';
import { translate } from '@/i18n';
import { launchMessages } from './shared/launch-messages';
import { onceItSucceeds } from './shared/once-it-succeeds';
import { followPlayback } from './web/media-keys';
import { keepForOffline, takeUpdate } from './web/offline';
import { createWebPlatform } from './web/platform';
import { claimLibrary } from './web/single-tab';
import { guardTakes } from './web/take-guards';
import { followAwake } from './web/wake-lock';

const preparePage = onceItSucceeds(async () => {
  await claimLibrary();
  // Its workers load while the server is asked.
  const platform = createWebPlatform();
  await takeUpdate().catch(() => {});
  return platform;
});

/** Rejects with `open-elsewhere` while another tab has the library. A later call tries again. */
export const launchEngine = onceItSucceeds(async (): Promise<Engine> => {
  const engine = await openEngine(await preparePage(), translate(launchMessages));
  followAwake(engine);
  guardTakes(engine);
  followPlayback(engine);
  if (!__DEV__) keepForOffline();
  return engine;
});
