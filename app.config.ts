import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The one place for the iOS bundle id, the Android package and the iCloud container. */
const APP_ID = process.env.APP_ID ?? 'org.example.dictation';
const NAME = 'Voice Dictation Recorder';
const SCHEME = 'dictation';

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

const NEW_DICTATION = { en: 'New dictation', de: 'Neues Diktat' };

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

/** Libraries ask for these, for parts that the app does not call: push, badges, alarms, the gallery, choosing a network. */
const UNUSED_PERMISSIONS = [
  ...permissions('READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW'),
  ...permissions('ACCESS_WIFI_STATE', 'CHANGE_NETWORK_STATE', 'READ_APP_BADGE'),
  ...permissions('GET_TASKS', 'SCHEDULE_EXACT_ALARM'),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...Object.entries({
    'com.anddoes.launcher': ['UPDATE_COUNT'],
    'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
    'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.majeur.launcher': ['UPDATE_BADGE'],
    'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.sec.android.provider.badge': ['READ', 'WRITE'],
    'com.sonyericsson.home': ['BROADCAST_BADGE'],
    'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
    'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
  }).flatMap(([launcher, names]) => names.map((name) => `${launcher}.permission.${name}`)),
];

const accessed = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: NAME,
  slug: 'voice-dictation-recorder',
  scheme: SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: permissionTexts.en, android: { new_dictation: NEW_DICTATION.en } },
    de: { ios: permissionTexts.de, android: { new_dictation: NEW_DICTATION.de } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      ...permissionTexts.en,
      CFBundleAllowMixedLocalizations: true,
      UIBackgroundModes: ['audio', 'fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    },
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
    // The service for uploads holds a wake lock.
    permissions: permissions('FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'),
    blockedPermissions: UNUSED_PERMISSIONS,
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
    'react-native-quick-crypto',
    ['expo-notifications', { icon: './assets/notification-icon.png', enableRemoteNotifications: false }],
  ],
};

/** react-native-background-actions declares its service without the type that Android demands. */
const withUploadService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    const others = application.service?.filter(({ $ }) => $['android:name'] !== name) ?? [];
    application.service = [...others, { $: { 'android:name': name, 'android:foregroundServiceType': 'dataSync' } }];
    return config;
  });

/** react-native-audio-api's build overwrites its own list of what to leave out, so it can bring this a second time. */
const withOneWorkletsLibrary: ConfigPlugin = (config) =>
  withGradleProperties(config, (config) => {
    const key = 'android.packagingOptions.pickFirsts';
    const others = config.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    config.modResults = [...others, { type: 'property', key, value: '**/libworklets.so' }];
    return config;
  });

/** react-native-cloud-storage would show the slug as the folder's name in iCloud Drive. */
const withICloudFolderName: ConfigPlugin = (config) =>
  withInfoPlist(config, (config) => {
    const containers = Object.values(config.modResults.NSUbiquitousContainers as Record<string, object>);
    for (const container of containers) Object.assign(container, { NSUbiquitousContainerName: NAME });
    return config;
  });

const SHORTCUTS = `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut android:shortcutId="new" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/new_dictation">
    <intent android:action="android.intent.action.VIEW" android:data="${SCHEME}://new"
      android:targetPackage="${APP_ID}" android:targetClass="${APP_ID}.MainActivity" />
  </shortcut>
</shortcuts>
`;

/** Android's home-screen shortcut is the link to a new dictation. */
const withShortcut: ConfigPlugin = (config) => {
  withAndroidManifest(config, (config) => {
    const entry = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults), { 'meta-data': [entry] });
    return config;
  });
  withStringsXml(config, (config) => {
    AndroidConfig.Strings.setStringItem([{ $: { name: 'new_dictation' }, _: NEW_DICTATION.en }], config.modResults);
    return config;
  });
  return withDangerousMod(config, [
    'android',
    async (config) => {
      const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'shortcuts.xml'), SHORTCUTS);
      return config;
    },
  ]);
};

export default withShortcut(withUploadService(withOneWorkletsLibrary(withICloudFolderName(config))));
