import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { common, translate } from '@/i18n';
import type { DeviceGuard } from './device-guard-type';
import { messages } from './messages';

const FULL_BLUR = 1;

export const deviceGuard: DeviceGuard = {
  async ask() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'impossible';
    // By default the system offers the passcode whenever biometrics fail or are not allowed.
    const { success } = await authenticateAsync({
      promptMessage: translate(messages).prompt,
      cancelLabel: translate(common).cancel,
      requireConfirmation: false,
    });
    return success ? 'confirmed' : 'refused';
  },

  hideInSwitcher(hidden) {
    // Android's one flag for the switcher also forbids screenshots.
    if (Platform.OS === 'android') return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  },
};
