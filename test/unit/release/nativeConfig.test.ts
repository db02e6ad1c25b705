import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

import withoutAndroidDataTransfer from '../../../plugins/withoutAndroidDataTransfer';
import { LANGUAGES } from '../../../src/lib/text/languages';
import { darkColors, lightColors } from '../../../src/theme/palettes';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../../support/contentDirectory';

/** Returns the app config with the native files that its plugins produce. */
function introspectConfig(shareUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_SHARE_URL: shareUrl,
      },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, android, ios, manifest, application: manifest.application[0] };
}

function listIntentData(application) {
  return application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []).map((data) => data.$);
}

afterAll(removeTemporaryDirectories);

describe('without a share URL', () => {
  const { config, android, ios, manifest, application } = introspectConfig('');

  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('Android requests only the network, vibration and foreground location', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android removes the unused permissions that libraries request', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS asks only for location while in use', () => {
    // A build phase of expo-dev-launcher deletes its local network text from every build but Debug.
    const usageKeys = Object.keys(ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !ios.infoPlist[key].startsWith('Expo Dev Launcher'),
    );

    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('iOS refuses HTTP outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('neither platform backs up stored plans', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('the Android back action reaches BackHandler', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test("both platforms declare the app's languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
  });

  test('each language has a location text of its own', () => {
    const texts = LANGUAGES.map(
      (language) => JSON.parse(readFileSync(config.locales[language], 'utf8')).ios.NSLocationWhenInUseUsageDescription,
    );

    expect(texts).toEqual(LANGUAGES.map(() => expect.stringContaining('Meltem')));
    expect(new Set(texts).size).toBe(LANGUAGES.length);
  });

  test("the splash screen has the theme's colours in light and dark", () => {
    const getSplashColor = ({ resources }) =>
      resources.color.find((color) => color.$.name === 'splashscreen_background')._;

    expect(getSplashColor(android.colors)).toBe(lightColors.primary);
    expect(getSplashColor(android.colorsNight)).toBe(darkColors.background);
  });

  test('every icon file exists', () => {
    const iconPaths = [config.icon, ...Object.values(config.android.adaptiveIcon)];

    expect(iconPaths.filter((iconPath) => existsSync(iconPath))).toHaveLength(4);
  });

  test("only the app's own scheme opens the app", () => {
    expect(listIntentData(application)).toEqual([{ 'android:scheme': 'meltem' }]);
    expect(ios.infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['meltem', 'app.meltem.guide'] }]);
    expect(ios.entitlements).toEqual({});
  });
});

describe('with a share URL', () => {
  const { ios, application } = introspectConfig('https://share.example.org/');

  test('iOS associates the app with the host', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:share.example.org']);
  });

  test('Android verifies links to /plan on the host', () => {
    const filter = application.activity[0]['intent-filter'].find(({ $ }) => $?.['android:autoVerify'] === 'true');

    expect(filter.data).toEqual([
      { $: { 'android:scheme': 'https', 'android:host': 'share.example.org', 'android:path': '/plan' } },
    ]);
  });
});

test('a malformed share URL stops the build and is named', () => {
  expect(() => introspectConfig('share.example.org')).toThrow('EXPO_PUBLIC_SHARE_URL is not a URL');
});

test.each(['cloud-backup', 'device-transfer'])('the Android %s rules exclude the plan database', async (section) => {
  const projectRoot = createTemporaryDirectory();
  const config = withoutAndroidDataTransfer({ name: 'Meltem', slug: 'meltem' });

  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot: projectRoot } });

  const xml = readFileSync(path.join(projectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'), 'utf8');
  const rules = new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(section)[0];
  const domains = [...rules.getElementsByTagName('exclude')].map((rule) => rule.getAttribute('domain'));
  expect(domains).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
});
