import { getLocales } from 'expo-localization';
import { openEngine, type Engine } from '@/core/engine';
import { chooseLanguage, translate } from '@/i18n';
import { holdWhileWorking } from './phone/background-time';
import { followInputSetting } from './phone/inputs';
import { followPlayback, followRecording } from './phone/lock-screen';
import { notifyOfProblems } from './phone/notifications';
import { createPhonePlatform } from './phone/platform';
import { followAwake, guardBattery } from './phone/power';
import { offerQuickAction } from './phone/quick-action';
import { clearSharedCopies } from './phone/shell';
import { WakeUps } from './phone/wake-ups';
import { launchMessages } from './shared/launch-messages';
import { onceItSucceeds } from './shared/once-it-succeeds';

/** Needs no screen, so that a wake-up of the closed app gets the same, single engine. */
export const launchEngine = onceItSucceeds(async (): Promise<Engine> => {
  const engine = await openEngine(createPhonePlatform(), translate(launchMessages));
  chooseLanguage(
    engine.settings.values.language,
    getLocales().map(({ languageTag }) => languageTag),
  );
  followAwake(engine);
  guardBattery(engine);
  followRecording(engine);
  followPlayback(engine);
  followInputSetting(engine);
  notifyOfProblems(engine);
  holdWhileWorking(engine);
  wakeUps.follow(engine);
  offerQuickAction();
  engine.inBackground(Promise.resolve().then(clearSharedCopies));
  return engine;
});

const wakeUps = new WakeUps(launchEngine);
