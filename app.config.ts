import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Meltem',
  slug: 'meltem',
  scheme: 'meltem',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.meltem.guide', supportsTablet: true },
  android: { package: 'app.meltem.guide', allowBackup: false },
};

export default config;
