import { cpSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import appConfig from '../../../app.config';
import type { AppProcess } from '../device/app-process';
import { codedError, defineExpoModule } from './expo';
import { inert } from './react-native';

const UNPLUGGED = 1;
const BIOMETRIC = 3;

/** Expo's small modules. */
export function installServices(app: AppProcess) {
  const { phone } = app;
  const define = (name: string, members?: object) => defineExpoModule(app, name, members);
  const definePromised = (name: string, functions: object) => define(name, app.promised(functions));

  define('ExponentConstants', { executionEnvironment: 'bare', manifest: JSON.stringify(appConfig) });
  definePromised('ExpoAsset', { downloadAsync: (url) => url });
  definePromised('ExpoSystemUI', inert('setBackgroundColorAsync'));
  const feel = (kind = 'selection') => void phone.emit('haptic', kind);
  definePromised('ExpoHaptics', { impactAsync: feel, notificationAsync: feel, selectionAsync: feel });
  for (const name of ['ExpoFontUtils', 'ExpoRouter', 'ExpoGlassEffect', 'ExpoStatusBar']) define(name);

  const fonts: string[] = [];
  define('ExpoFontLoader', {
    getLoadedFonts: () => fonts,
    ...app.promised({ loadAsync: (name) => void fonts.push(name) }),
  });

  const emitLink = define('ExpoLinking', { getLinkingURL: () => phone.launchUrl, ...inert('clearInitialURL') });
  phone.follow(app, 'link', (url) => emitLink('onURLReceived', { url }));

  define('ExpoLocalization', {
    getLocales: () => [{ languageTag: phone.language, languageCode: phone.language.slice(0, 2) }],
    getCalendars: () => [{ calendar: 'gregory', uses24hourClock: true }],
  });

  definePromised('ExpoBattery', {
    getBatteryLevelAsync: () => phone.battery,
    getBatteryStateAsync: () => UNPLUGGED,
    isLowPowerModeEnabledAsync: () => false,
  });

  // ExpoKeepAwakeManager.kt sets the window's flag only for its first tag, and its tags outlive the window.
  const tags = new Set<string>();
  definePromised('ExpoKeepAwake', {
    activate(tag) {
      if (tags.size === 0) phone.awakeTags.add(tag);
      tags.add(tag);
    },
    deactivate: (tag) => void (tags.delete(tag), phone.awakeTags.delete(tag)),
  });
  phone.follow(app, 'newWindow', () => phone.awakeTags.clear());
  app.onKill(() => phone.awakeTags.clear());

  definePromised('ExpoLocalAuthentication', {
    getEnrolledLevelAsync: () => BIOMETRIC,
    authenticateAsync: () =>
      phone.answers.identity && phone.inFront ? { success: true } : { success: false, error: 'user_cancel' },
  });
  const [hide, show] = [true, false].map((hidden) => () => void (phone.hiddenInSwitcher = hidden));
  definePromised(
    'ExpoScreenCapture',
    phone.os === 'ios'
      ? { enableAppSwitcherProtection: hide, disableAppSwitcherProtection: show }
      : { preventScreenCapture: hide, allowScreenCapture: show },
  );

  if (phone.os === 'ios') {
    const emitAction = definePromised('ExpoQuickActions', { setItems: (items) => void (phone.quickActions = items) });
    phone.follow(app, 'quickAction', (action) => emitAction('onQuickAction', action));
  }

  definePromised('ExpoSharing', {
    shareAsync(url, { mimeType }) {
      const path = fileURLToPath(url);
      if (!path.startsWith(phone.folder)) throw codedError('ERR_SHARING_INVALID_ARGS', 'Not allowed to read the file');
      // SharingModule.swift adds the extension that iOS prefers for a declared type.
      const added = phone.os === 'ios' && mimeType === 'audio/mp4' ? '.mp4' : '';
      phone.shared.push({ name: basename(path) + added, mimeType, bytes: readFileSync(path) });
    },
  });

  definePromised('ExpoDocumentPicker', {
    getDocumentAsync() {
      if (!phone.picks) return { canceled: true, assets: null };
      const copy = join(phone.cache, 'DocumentPicker', crypto.randomUUID());
      cpSync(phone.picks, copy);
      return { canceled: false, assets: [{ uri: pathToFileURL(copy).href, name: basename(phone.picks) }] };
    },
  });
}
