import { openEngine, type Engine } from '@/core/engine';
import { translate } from '@/i18n';
import { followPlayback, followRecording } from './phone/lock-screen';
import { createPhonePlatform } from './phone/platform';
import { followAwake, guardBattery } from './phone/power';
import { clearSharedCopies } from './phone/shell';
import { launchMessages } from './shared/launch-messages';
import { onceItSucceeds } from './shared/once-it-succeeds';

/** Needs no screen, so that a headless task can call it too. */
export const launchEngine = onceItSucceeds(async (): Promise<Engine> => {
  const engine = await openEngine(createPhonePlatform(), translate(launchMessages));
  followAwake(engine);
  guardBattery(engine);
  followRecording(engine);
  followPlayback(engine);
  engine.inBackground(Promise.resolve().then(clearSharedCopies));
  return engine;
});
