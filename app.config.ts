import type { ExpoConfig } from 'expo/config';

/** The one place for the iOS bundle id, the Android package and the iCloud container. */
const APP_ID = process.env.APP_ID ?? 'org.example.dictation';

const permissionTexts = {
  en: {
    NSMicrophoneUsageDescription: 'The microphone records your dictations.',
    NSLocalNetworkUsageDescription: 'Dictations can be sent to a server in your own network.',
    NSFaceIDUsageDescription: 'Face ID unlocks your dictations.',
  },
  de: {
    NSMicrophoneUsageDescription: 'Das Mikrofon nimmt Ihre Diktate auf.',
    NSLocalNetworkUsageDescription: 'Diktate können an einen Server in Ihrem eigenen Netzwerk gesendet werden.',
    NSFaceIDUsageDescription: 'Face ID entsperrt Ihre Diktate.',
  },
};

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const accessed = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: 'Voice Dictation Recorder',
  slug: 'voice-dictation-recorder',
  scheme: 'dictation',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...permissionTexts.en, CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        accessed('DiskSpace', 'E174.1'),
        accessed('FileTimestamp', 'C617.1'),
        accessed('SystemBootTime', '35F9.1'),
        accessed('UserDefaults', 'CA92.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFD400',
    },
    blockedPermissions: permissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: false }],
    [
      'react-native-audio-api',
      {
        androidFSTypes: ['microphone', 'mediaPlayback'],
        androidPermissions: permissions(
          'RECORD_AUDIO',
          'POST_NOTIFICATIONS',
          'FOREGROUND_SERVICE',
          'FOREGROUND_SERVICE_MICROPHONE',
          'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        ),
      },
    ],
    'react-native-cloud-storage',
  ],
};

export default config;
