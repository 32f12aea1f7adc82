import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Voice Dictation Recorder',
  slug: 'voice-dictation-recorder',
  scheme: 'dictation',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: false }]],
};

export default config;
