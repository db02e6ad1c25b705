import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';

// Expo evaluates this file without transpiling its imports, so these repeat values from src/. A test compares them.
const LANGUAGES = ['en', 'de', 'tr', 'ru', 'zh-Hans'];
const PRIMARY_COLOR = '#0a6aa6';
const DARK_BACKGROUND_COLOR = '#0b1826';

const APPLICATION_ID = 'app.meltem.guide';

const shareHost = getShareHost(process.env.EXPO_PUBLIC_SHARE_URL?.trim());

function getShareHost(shareUrl: string | undefined): string | undefined {
  if (!shareUrl) return undefined;
  if (!URL.canParse(shareUrl)) throw new Error(`EXPO_PUBLIC_SHARE_URL is not a URL: "${shareUrl}"`);
  return new URL(shareUrl).hostname;
}

const config: ExpoConfig = {
  name: 'Meltem',
  slug: 'meltem',
  scheme: 'meltem',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    associatedDomains: shareHost ? [`applinks:${shareHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build loads its bundle from the local network over HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    allowBackup: false,
    // Sheets and the plan editor handle the back action through BackHandler.
    predictiveBackGestureEnabled: false,
    // Expo's template and the libraries' manifests request these.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: shareHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: shareHost, path: '/plan' }],
          },
        ]
      : undefined,
  },
  plugins: [
    './plugins/withoutAndroidDataTransfer',
    // A development build opens through the app's own scheme, so a release needs no `exp+meltem`.
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: PRIMARY_COLOR,
        dark: { image: './assets/icons/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default config;
