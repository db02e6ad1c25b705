import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findSettingErrors } from '../../../scripts/release/settings';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../../support/contentDirectory';

const VALID_SETTINGS = {
  EXPO_PUBLIC_YANDEX_MAPS_KEY: '00000000-0000-4000-8000-000000000000',
  EXPO_PUBLIC_YANDEX_MAPS_REFERER: 'https://maps.example.org',
  EXPO_PUBLIC_GUIDE_URL: 'https://media.example.org/guide/',
};

afterAll(removeTemporaryDirectories);

describe('findSettingErrors', () => {
  test('accepts the three required settings', () => {
    expect(findSettingErrors(VALID_SETTINGS)).toEqual([]);
  });

  test.each([
    ['EXPO_PUBLIC_SHARE_URL', 'https://share.example.org/'],
    ['EXPO_PUBLIC_YANDEX_MAPS_REFERER', 'http://app.meltem.guide.ymapapp'],
  ])('accepts %s=%s', (name, value) => {
    expect(findSettingErrors({ ...VALID_SETTINGS, [name]: value })).toEqual([]);
  });

  test.each(Object.keys(VALID_SETTINGS))('reports a blank %s as missing', (name) => {
    expect(findSettingErrors({ ...VALID_SETTINGS, [name]: ' ' })).toEqual([`${name}: Missing`]);
  });

  test.each([
    ['EXPO_PUBLIC_YANDEX_MAPS_KEY', '<your key>', 'only letters'],
    ['EXPO_PUBLIC_YANDEX_MAPS_REFERER', 'maps.example.org', 'absolute URL'],
    ['EXPO_PUBLIC_GUIDE_URL', 'http://media.example.org', 'protocol https:'],
    ['EXPO_PUBLIC_GUIDE_URL', 'https://media.example.org/guide?version=1', 'a query'],
    ['EXPO_PUBLIC_GUIDE_URL', 'https://user:password@media.example.org', 'credentials'],
    ['EXPO_PUBLIC_GUIDE_URL', 'https://media.example.org/manifest.json', 'the directory'],
    ['EXPO_PUBLIC_SHARE_URL', 'https://share.example.org/plan', 'without a path'],
    ['EXPO_PUBLIC_SHARE_URL', 'https://share.example.org:8443', 'or port'],
  ])('rejects %s=%s', (name, value, reason) => {
    expect(findSettingErrors({ ...VALID_SETTINGS, [name]: value })).toEqual([
      expect.stringMatching(`^${name}: .*${reason}`),
    ]);
  });
});

describe('release:check', () => {
  function runReleaseCheck(files: Record<string, string>, environment = {}) {
    const projectDirectory = createTemporaryDirectory();
    for (const [file, text] of Object.entries(files)) writeFileSync(path.join(projectDirectory, file), text);
    return spawnSync(process.execPath, [require.resolve('tsx/cli'), path.resolve('scripts/release/checkSettings.ts')], {
      cwd: projectDirectory,
      env: environment,
      encoding: 'utf8',
    });
  }

  const validDotenv = Object.entries(VALID_SETTINGS)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');

  test('fails on a copy of .env.example and names each required setting', () => {
    const { status, stderr } = runReleaseCheck({ '.env': readFileSync('.env.example', 'utf8') });

    expect(status).toBe(1);
    expect(stderr.match(/^\w+(?=: Missing)/gm)).toEqual(Object.keys(VALID_SETTINGS));
  });

  test('passes on a complete .env', () => {
    expect(runReleaseCheck({ '.env': validDotenv }).status).toBe(0);
  });

  test('prefers .env.production to .env', () => {
    const { stderr } = runReleaseCheck({ '.env': validDotenv, '.env.production': 'EXPO_PUBLIC_GUIDE_URL=guide' });

    expect(stderr).toContain('EXPO_PUBLIC_GUIDE_URL: Expected an absolute URL');
  });

  test('prefers the environment to .env', () => {
    expect(runReleaseCheck({ '.env': 'EXPO_PUBLIC_GUIDE_URL=guide' }, VALID_SETTINGS).status).toBe(0);
  });
});
